from porchlight.core.errors import ConflictError, RateLimitError


class AlreadyInCallError(ConflictError):
    code = "already_in_call"


class CallAttemptLimitError(RateLimitError):
    code = "call_attempt_limit"

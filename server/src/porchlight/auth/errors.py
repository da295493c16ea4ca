from porchlight.core.errors import InvalidInputError, RateLimitError, UnavailableError


class WrongCodeError(InvalidInputError):
    code = "wrong_code"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"


class SignInLockedError(RateLimitError):
    code = "sign_in_locked"


class CodeLimitError(RateLimitError):
    code = "code_limit"


class ClientCodeLimitError(RateLimitError):
    code = "client_code_limit"


class CodeNotSentError(UnavailableError):
    code = "code_not_sent"

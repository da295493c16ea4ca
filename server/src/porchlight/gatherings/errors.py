from porchlight.core.errors import ConflictError, InvalidInputError, RateLimitError


class StartInPastError(InvalidInputError):
    code = "start_in_past"


class NonexistentTimeError(InvalidInputError):
    code = "nonexistent_time"


class CapacityBelowTakenError(InvalidInputError):
    code = "capacity_below_taken"


class GatheringFullError(ConflictError):
    code = "gathering_full"


class GatheringClosedError(ConflictError):
    code = "gathering_closed"


class GatheringStartedError(ConflictError):
    code = "gathering_started"


class RulesChangedError(ConflictError):
    code = "rules_changed"


class InviteDeclinedError(ConflictError):
    code = "invite_declined"


class InviteStateError(ConflictError):
    code = "invite_state_changed"


class CheckInClosedError(ConflictError):
    code = "check_in_closed"


class HostedGatheringLimitError(RateLimitError):
    code = "hosted_gathering_limit"


class InviteRequestLimitError(RateLimitError):
    code = "invite_request_limit"


class RulesNotAcceptedError(ConflictError):
    code = "rules_not_accepted"


class SeatAvailableError(ConflictError):
    code = "seat_available"


class InvalidInviteCodeError(InvalidInputError):
    code = "invalid_invite_code"


class InviteCodeLimitError(RateLimitError):
    code = "invite_code_limit"


class InvitationLimitError(RateLimitError):
    code = "invitation_limit"


class AnnouncementLimitError(RateLimitError):
    code = "announcement_limit"


class GatheringChangeLimitError(RateLimitError):
    code = "gathering_change_limit"

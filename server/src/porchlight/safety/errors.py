from porchlight.core.errors import ConflictError, InvalidInputError, RateLimitError


class CheckInTimeInPastError(InvalidInputError):
    code = "check_in_time_in_past"


class CheckInTimeTooLateError(InvalidInputError):
    code = "check_in_time_too_late"


class SafetyPlanExistsError(ConflictError):
    code = "safety_plan_exists"


class SafetyPlanAlertedError(ConflictError):
    code = "safety_plan_alerted"


class SafetyPlanClosedError(ConflictError):
    code = "safety_plan_closed"


class SafetyPlanLimitError(RateLimitError):
    code = "safety_plan_limit"

from porchlight.core.errors import ConflictError, InvalidInputError, RateLimitError


class AppointmentInPastError(InvalidInputError):
    code = "appointment_in_past"


class AppointmentTooDistantError(InvalidInputError):
    code = "appointment_too_distant"


class AppointmentClosedError(ConflictError):
    code = "appointment_closed"


class AppointmentLimitError(RateLimitError):
    code = "appointment_limit"

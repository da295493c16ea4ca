"""The error hierarchy. Features add subclasses in their own `errors.py`.

Every subclass's `code` is published in the OpenAPI `ErrorCode` enum, and the app maps each code to
a sentence. `message` is for programmers, and holds no personal data.
"""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self, message: str, *, field: str | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.retry_after_seconds = retry_after_seconds


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """Also raised for a row that exists but is hidden from the caller."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    codes: set[str] = set()
    for subclass in error_class.__subclasses__():
        codes |= {subclass.code} | collect_error_codes(subclass)
    return codes

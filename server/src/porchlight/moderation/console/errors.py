"""Errors that reach staff as a page. `templates/error.html` has a sentence for each `code`."""

from typing import ClassVar


class ConsoleError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]


class CsrfTokenError(ConsoleError):
    status_code = 403
    code = "csrf_token"


class OwnAccountError(ConsoleError):
    status_code = 403
    code = "own_account"


class MissingRecordError(ConsoleError):
    status_code = 404
    code = "missing_record"


class AlreadyResolvedError(ConsoleError):
    status_code = 409
    code = "already_resolved"


class NotSuspendedError(ConsoleError):
    status_code = 409
    code = "not_suspended"


class MessageRequiredError(ConsoleError):
    status_code = 422
    code = "message_required"

"""JSON logs that hold no personal data.

An exception's text, and the values that a library passes to its logger, can quote a URL, an
address, a code or a token. So an exception is logged as its type and stack, and a library's record
as its message template.
"""

import json
import logging
import sys
import traceback
from datetime import UTC, datetime

PACKAGE_LOGGER = "porchlight"


def describe_exception(error: BaseException) -> dict[str, object]:
    details = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "errno": getattr(error, "errno", None),
        "sqlstate": getattr(error, "sqlstate", None),
        "stack": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
        "cause": describe_exception(error.__cause__) if error.__cause__ else None,
    }
    return {name: value for name, value in details.items() if value is not None}


def get_safe_message(record: logging.LogRecord) -> str:
    if record.name.partition(".")[0] == PACKAGE_LOGGER:
        return record.getMessage()
    if not isinstance(record.msg, str):
        return type(record.msg).__name__
    # asyncio appends the repr of a failed task, with its exception's text, on further lines.
    return record.msg.partition("\n")[0]


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": get_safe_message(record),
        }
        error = record.exc_info[1] if record.exc_info else record.msg
        if isinstance(error, BaseException):
            entry["exception"] = describe_exception(error)
        return json.dumps(entry)


def configure_logging() -> None:
    """Write one JSON object per line to stdout. Libraries log URLs below WARNING."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger(PACKAGE_LOGGER).setLevel(logging.INFO)
    logging.captureWarnings(True)

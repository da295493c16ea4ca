"""Separates the failures that a retry can overcome from defects."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from porchlight.core.errors import UnavailableError

logger = logging.getLogger(__name__)

# Connection failure, deadlock or serialization failure, exhausted resources, and shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def has_transient_sqlstate(error: BaseException | None) -> bool:
    return str(getattr(error, "sqlstate", None)).startswith(TRANSIENT_SQLSTATE_CLASSES)


def is_outage(error: BaseException | None) -> bool:
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or has_transient_sqlstate(error.orig)
    if isinstance(error, PostgresError):
        return has_transient_sqlstate(error)
    # OSError covers a refused connection, a timeout and a full disk.
    return isinstance(error, OSError | PoolTimeoutError)


@contextmanager
def translate_outages() -> Iterator[None]:
    """Raise UnavailableError in place of a database or disk outage."""
    try:
        yield
    except Exception as error:
        if not is_outage(error):
            raise
        logger.warning("database or disk is unavailable", exc_info=error)
        raise UnavailableError("database or disk is unavailable") from error

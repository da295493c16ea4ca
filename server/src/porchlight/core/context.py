"""The per-process runtime and the per-transaction context that every service function takes."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from porchlight.adapters.interfaces import Adapters
from porchlight.core.database import create_engine
from porchlight.core.outages import translate_outages
from porchlight.core.settings import Settings

logger = logging.getLogger(__name__)

Callback = Callable[[], Awaitable[object]]


class Context:
    """One transaction, and the side effects that wait for its commit."""

    def __init__(self, session: AsyncSession, settings: Settings, adapters: Adapters) -> None:
        self.session = session
        self.settings = settings
        self.adapters = adapters
        self.now = adapters.clock.now()
        self._commit_callbacks: list[Callback] = []

    def run_after_commit(self, callback: Callback) -> None:
        """Queue a best-effort side effect, such as a socket event. A rollback discards it."""
        self._commit_callbacks.append(callback)

    async def acquire_lock(self, name: str) -> None:
        """Serialize all transactions that pass the same `name`, until this one ends."""
        await self.session.execute(
            select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0)))
        )

    async def try_acquire_lock(self, name: str) -> bool:
        """Like `acquire_lock`, but return False at once if another transaction holds `name`."""
        is_acquired = await self.session.scalar(
            select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
        )
        return bool(is_acquired)

    async def commit(self) -> None:
        """Commit now. Only needed for a write that must survive an error raised after it."""
        await self.session.commit()
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                logger.exception("after-commit callback failed")


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = create_engine(settings.database_url, settings.database_timeout_seconds)
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.job_deadlines: dict[str, float] = {}
        """By job name, the monotonic time at which a scheduled job counts as stalled."""

    @asynccontextmanager
    async def open_context(self) -> AsyncIterator[Context]:
        """Commit when the block exits normally, and roll back when it raises.

        Raises UnavailableError for a database or disk outage.
        """
        with translate_outages():
            async with self._create_session() as session:
                context = Context(session, self.settings, self.adapters)
                yield context
                await context.commit()


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.open_context() as context:
        yield context


# scope="function" commits before the response starts, so a 2xx always means "stored".
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]

"""Background jobs. A job reads its deadlines from rows, so a late or repeated run is harmless."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from time import monotonic
from typing import TypeVar

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import Select

from porchlight.core.context import Context, Runtime
from porchlight.core.errors import UnavailableError

logger = logging.getLogger(__name__)

STALL_GRACE_SECONDS = 60

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class Job:
    run: Callable[[Context], Awaitable[None]]
    interval_seconds: int

    @property
    def name(self) -> str:
        return self.run.__name__


async def claim_next_row(context: Context, statement: Select[RowT]) -> RowT | None:
    """Lock the first row of `statement` that no other process has locked, until the next commit."""
    return await context.session.scalar(statement.limit(1).with_for_update(skip_locked=True))


async def run_job(runtime: Runtime, job: Job) -> None:
    async with runtime.open_context() as context:
        await job.run(context)


def renew_deadline(runtime: Runtime, job: Job) -> None:
    """Two intervals, so that one failed run is not a stall."""
    runtime.job_deadlines[job.name] = monotonic() + 2 * job.interval_seconds + STALL_GRACE_SECONDS


def list_stalled_jobs(runtime: Runtime) -> list[str]:
    """Name the jobs that hang, keep failing, or are no longer started."""
    return [name for name, deadline in runtime.job_deadlines.items() if deadline < monotonic()]


async def run_scheduled_job(runtime: Runtime, job: Job) -> None:
    try:
        await run_job(runtime, job)
    except asyncio.CancelledError:
        # APScheduler would log it as a failure. The transaction has been rolled back.
        logger.info("job=%s was interrupted by the shutdown", job.name)
    except UnavailableError:
        logger.warning("job=%s was interrupted by an outage", job.name)
    except Exception:
        logger.exception("job=%s failed", job.name)
    else:
        renew_deadline(runtime, job)


def create_scheduler(runtime: Runtime, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        renew_deadline(runtime, job)
        scheduler.add_job(
            run_scheduled_job,
            "interval",
            args=(runtime, job),
            name=job.name,
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    return scheduler

"""Background jobs. A job reads its deadlines from rows, so a late or repeated run is harmless."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from porchlight.core.context import Context, Runtime


@dataclass(frozen=True)
class Job:
    run: Callable[[Context], Awaitable[None]]
    interval_seconds: int


async def run_job(runtime: Runtime, job: Job) -> None:
    async with runtime.open_context() as context:
        await job.run(context)


def create_scheduler(runtime: Runtime, jobs: Sequence[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(runtime, job),
            name=job.run.__name__,
            seconds=job.interval_seconds,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    return scheduler

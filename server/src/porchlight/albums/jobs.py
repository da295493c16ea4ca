from sqlalchemy import delete

from porchlight.albums.limits import SELECTION_WINDOW
from porchlight.albums.models import AttendeeOptIn
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.gatherings.models import Gathering


async def delete_expired_opt_ins(context: Context) -> None:
    """The deletion cascades to each opt-in's selections."""
    await context.session.execute(
        delete(AttendeeOptIn).where(
            AttendeeOptIn.gathering_id == Gathering.id,
            Gathering.end_at <= context.now - SELECTION_WINDOW,
        )
    )


JOBS = [Job(delete_expired_opt_ins, interval_seconds=600)]

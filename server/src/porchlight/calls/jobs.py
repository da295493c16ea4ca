from sqlalchemy import func, select

from porchlight.calls.models import IS_LIVE, Call
from porchlight.calls.service import finish_call
from porchlight.calls.sockets import renew_leases
from porchlight.core.context import Context
from porchlight.core.jobs import Job


async def expire_calls(context: Context) -> None:
    """Renew first, so that a late run cannot end a call whose sockets are connected."""
    await renew_leases(context)
    deadline = func.least(Call.caller_expires_at, Call.callee_expires_at)
    calls = await context.session.scalars(
        select(Call).where(IS_LIVE, deadline <= context.now).with_for_update(skip_locked=True)
    )
    for call in calls.all():
        await finish_call(context, call)


JOBS = [Job(expire_calls, interval_seconds=1)]

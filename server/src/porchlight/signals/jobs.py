from datetime import timedelta

from sqlalchemy import delete, select

from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.signals.models import Signal, Wave
from porchlight.signals.service import deactivate_signal
from porchlight.signals.subscriptions import delete_expired_subscriptions

# Long enough to report or block someone whose signal has just ended.
RETENTION_AFTER_EXPIRY = timedelta(hours=1)


async def expire_signals(context: Context) -> None:
    signals = await context.session.scalars(
        select(Signal)
        .where(Signal.active, Signal.expires_at <= context.now)
        .with_for_update(skip_locked=True)
    )
    for signal in signals.all():
        await deactivate_signal(context, signal)


async def delete_signal_history(context: Context) -> None:
    cutoff = context.now - RETENTION_AFTER_EXPIRY
    await context.session.execute(delete(Signal).where(~Signal.active, Signal.expires_at <= cutoff))
    await context.session.execute(delete(Wave).where(Wave.expires_at <= cutoff))


JOBS = [
    Job(expire_signals, interval_seconds=10),
    Job(delete_expired_subscriptions, interval_seconds=60),
    Job(delete_signal_history, interval_seconds=300),
]

from uuid import UUID

from sqlalchemy import delete, update

from porchlight.core.context import Context
from porchlight.signals.models import Signal, Wave


async def end_signal(context: Context, user_id: UUID) -> None:
    await context.session.execute(
        update(Signal).where(Signal.user_id == user_id).values(active=False, geohash6=None)
    )


async def delete_waves_between(context: Context, first_id: UUID, second_id: UUID) -> None:
    user_ids = (first_id, second_id)
    await context.session.execute(
        delete(Wave).where(Wave.from_id.in_(user_ids), Wave.to_id.in_(user_ids))
    )

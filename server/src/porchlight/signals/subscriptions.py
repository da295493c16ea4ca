"""A lookup subscribes the member to `signal:nearby` for its cell.

Subscriptions are rows, and events go to the subscribers' user rooms. One query therefore applies
the visibility predicate to all recipients, in whichever process their sockets are.
"""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.core.context import Context
from porchlight.core.hashing import compute_keyed_hash
from porchlight.core.rate_limits import RateLimit
from porchlight.realtime.events import emit_to_room, get_user_room
from porchlight.signals.cells import map_nearby_cells
from porchlight.signals.errors import CellChangeLimitError
from porchlight.signals.events import SignalNearbyEvent
from porchlight.signals.models import CellSubscription, DistanceBand, Signal
from porchlight.signals.queries import build_relation_column
from porchlight.signals.schemas import SignalRelation, serialize_signal
from porchlight.users.models import User
from porchlight.users.visibility import is_visible_to

SUBSCRIPTION_DURATION = timedelta(minutes=10)
CELL_CHANGE_LIMIT = RateLimit(20, timedelta(hours=1), CellChangeLimitError)

SubscriberGroups = dict[tuple[DistanceBand, SignalRelation], list[str]]
"""The rooms of the subscribers that get the same payload. No list is empty."""


def hash_cell(context: Context, geohash: str) -> str:
    return compute_keyed_hash(context.settings, f"signal_cell:{geohash}")


async def count_cell_change(context: Context, user_id: UUID, geohash: str) -> None:
    """Count toward `CELL_CHANGE_LIMIT`, unless the member is already subscribed to `geohash`."""
    await context.acquire_lock(f"cell_subscription:{user_id}")
    cell_hash = await context.session.scalar(
        select(CellSubscription.cell_hash).where(CellSubscription.user_id == user_id)
    )
    if cell_hash != hash_cell(context, geohash):
        await CELL_CHANGE_LIMIT.consume(context, user_id)


async def subscribe_to_cell(context: Context, user_id: UUID, geohash: str) -> None:
    """Replace the member's subscription, so that nobody watches two cells at once."""
    values = {
        "cell_hash": hash_cell(context, geohash),
        "expires_at": context.now + SUBSCRIPTION_DURATION,
    }
    await context.session.execute(
        insert(CellSubscription)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[CellSubscription.user_id], set_=values)
    )


async def delete_expired_subscriptions(context: Context) -> None:
    await context.session.execute(
        delete(CellSubscription).where(CellSubscription.expires_at <= context.now)
    )


async def group_subscribers(context: Context, owner_id: UUID, geohash: str) -> SubscriberGroups:
    bands = {hash_cell(context, cell): band for cell, band in map_nearby_cells(geohash).items()}
    rows = await context.session.execute(
        select(
            User.id,
            CellSubscription.cell_hash,
            build_relation_column(User.id, owner_id, context.now),
        )
        .join(CellSubscription, CellSubscription.user_id == User.id)
        .where(
            CellSubscription.cell_hash.in_(bands),
            CellSubscription.expires_at > context.now,
            User.id != owner_id,
            is_visible_to(owner_id),
        )
    )
    groups: SubscriberGroups = defaultdict(list)
    for user_id, cell_hash, relation in rows:
        groups[bands[cell_hash], SignalRelation(relation)].append(get_user_room(user_id))
    return groups


async def publish_signal_start(context: Context, signal: Signal, owner: User, geohash: str) -> None:
    for (band, relation), rooms in (await group_subscribers(context, owner.id, geohash)).items():
        nearby_signal = serialize_signal(signal, owner, band, relation)
        emit_to_room(context, rooms, SignalNearbyEvent(signal_id=signal.id, signal=nearby_signal))


async def publish_signal_end(context: Context, signal: Signal, geohash: str) -> None:
    for rooms in (await group_subscribers(context, signal.user_id, geohash)).values():
        emit_to_room(context, rooms, SignalNearbyEvent(signal_id=signal.id, signal=None))

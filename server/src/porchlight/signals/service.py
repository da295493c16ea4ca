from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from porchlight.core.context import Context
from porchlight.core.pagination import Page, PageRequest
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.signals.cells import map_nearby_cells
from porchlight.signals.models import Signal, Wave, WaveState
from porchlight.signals.queries import (
    build_relation_column,
    is_signal_active,
    select_visible_signals,
)
from porchlight.signals.schemas import NearbySignal, SignalRelation, serialize_signal
from porchlight.signals.subscriptions import (
    count_cell_change,
    publish_signal_end,
    publish_signal_start,
    subscribe_to_cell,
)
from porchlight.users.models import User

SIGNAL_DURATION = timedelta(minutes=60)


async def lock_signal(context: Context, user_id: UUID) -> None:
    """Serialize starting and ending the member's signal with the waves that it sends."""
    await context.acquire_lock(f"signal:{user_id}")


async def find_active_signal(context: Context, user_id: UUID) -> Signal | None:
    return await context.session.scalar(
        select(Signal).where(Signal.user_id == user_id, is_signal_active(context.now))
    )


async def lock_active_signal(context: Context, user_id: UUID) -> Signal | None:
    """Also lock the row, which the expiry job then skips until its next run."""
    await lock_signal(context, user_id)
    return await context.session.scalar(
        select(Signal)
        .where(Signal.user_id == user_id, is_signal_active(context.now))
        .with_for_update()
    )


async def start_signal(context: Context, user: User, geohash: str) -> Signal:
    """Switch the signal on. A repeated call changes neither its cell nor its deadline."""
    if signal := await lock_active_signal(context, user.id):
        return signal
    await count_cell_change(context, user.id, geohash)
    # The previous activation may have expired since the job last ran.
    await end_signal(context, user.id)
    await context.session.execute(delete(Signal).where(Signal.user_id == user.id))

    signal = Signal(
        id=uuid4(),
        user_id=user.id,
        geohash6=geohash,
        started_at=context.now,
        expires_at=context.now + SIGNAL_DURATION,
    )
    context.session.add(signal)
    await subscribe_to_cell(context, user.id, geohash)
    await publish_signal_start(context, signal, user, geohash)
    emit_to_user(context, user.id, StateChangedEvent())
    return signal


async def end_signal(context: Context, user_id: UUID) -> None:
    """Switch the member's signal off, if it is on."""
    await lock_signal(context, user_id)
    signal = await context.session.scalar(
        select(Signal).where(Signal.user_id == user_id, Signal.active).with_for_update()
    )
    if signal:
        await deactivate_signal(context, signal)


async def deactivate_signal(context: Context, signal: Signal) -> None:
    """Erase the cell and expire the unanswered waves. The caller holds the row's lock."""
    if signal.geohash6:
        await publish_signal_end(context, signal, signal.geohash6)
    signal.active = False
    signal.geohash6 = None
    recipient_ids = await context.session.scalars(
        update(Wave)
        .where(Wave.from_id == signal.user_id, Wave.state == WaveState.SENT)
        .values(state=WaveState.EXPIRED)
        .returning(Wave.to_id)
    )
    for user_id in (signal.user_id, *recipient_ids):
        emit_to_user(context, user_id, StateChangedEvent())


async def list_nearby_signals(
    context: Context, viewer: User, geohash: str, page: PageRequest
) -> Page[NearbySignal]:
    """List the newest first, and subscribe. An active signal's cell overrides `geohash`."""
    own_signal = await find_active_signal(context, viewer.id)
    if own_signal and own_signal.geohash6:
        geohash = own_signal.geohash6
    else:
        await count_cell_change(context, viewer.id, geohash)
    await subscribe_to_cell(context, viewer.id, geohash)

    bands = map_nearby_cells(geohash)
    statement = (
        select_visible_signals(viewer.id, context.now)
        .add_columns(build_relation_column(viewer.id, User.id, context.now))
        .where(Signal.geohash6.in_(bands))
    )
    rows = await context.session.execute(
        page.apply(statement, Signal.started_at, Signal.id, descending=True)
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.Signal.started_at, row.Signal.id),
        lambda row: serialize_signal(
            row.Signal, row.User, bands[row.Signal.geohash6], SignalRelation(row.relation)
        ),
    )


async def delete_waves_between(context: Context, first_id: UUID, second_id: UUID) -> None:
    user_ids = (first_id, second_id)
    await context.session.execute(
        delete(Wave).where(Wave.from_id.in_(user_ids), Wave.to_id.in_(user_ids))
    )

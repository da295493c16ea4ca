from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from porchlight.connections.models import Connection, ConnectionSource
from porchlight.connections.service import (
    connect_users,
    find_connection_between,
    has_connection_between,
)
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.core.pagination import Page, PageRequest
from porchlight.core.rate_limits import RateLimit
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from porchlight.realtime.events import emit_to_user
from porchlight.signals.cells import map_nearby_cells
from porchlight.signals.errors import SignalInactiveError, WaveLimitError
from porchlight.signals.events import WaveNewEvent, WaveReturnedEvent
from porchlight.signals.models import Signal, Wave, WaveLine, WaveState
from porchlight.signals.queries import is_wave_pending, select_visible_signals
from porchlight.signals.schemas import ReceivedWave, serialize_wave
from porchlight.signals.service import lock_active_signal
from porchlight.users.models import User
from porchlight.users.visibility import lock_user_pair

WAVE_LIMIT = RateLimit(10, timedelta(hours=1), WaveLimitError)


async def get_visible_signal(context: Context, viewer: User, signal_id: UUID) -> Signal:
    signal: Signal | None = await context.session.scalar(
        select_visible_signals(viewer.id, context.now).where(Signal.id == signal_id)
    )
    if signal is None:
        raise NotFoundError(f"signal_id={signal_id} not found")
    return signal


async def find_pending_wave(context: Context, from_id: UUID, to_id: UUID) -> Wave | None:
    return await context.session.scalar(
        select(Wave).where(is_wave_pending(from_id, to_id, context.now))
    )


async def send_wave(
    context: Context, sender: User, signal_id: UUID, line: WaveLine
) -> Connection | None:
    """Wave at a signal, and return the pair's connection if it now has one. Safe to repeat."""
    own_signal = await lock_active_signal(context, sender.id)
    if own_signal is None or own_signal.geohash6 is None:
        raise SignalInactiveError("the sender has no active signal")
    recipient_id = (await get_visible_signal(context, sender, signal_id)).user_id
    await lock_user_pair(context, sender.id, recipient_id)
    # Read again: a block may have committed while this transaction waited for the lock.
    target_signal = await get_visible_signal(context, sender, signal_id)

    if connection := await find_connection_between(context, sender.id, recipient_id):
        return connection
    if received_wave := await find_pending_wave(context, recipient_id, sender.id):
        return await return_wave(context, sender, received_wave)
    if await find_pending_wave(context, sender.id, recipient_id):
        return None

    bands = map_nearby_cells(own_signal.geohash6)
    if target_signal.geohash6 not in bands:
        raise NotFoundError(f"signal_id={signal_id} not found")
    await WAVE_LIMIT.consume(context, sender.id)
    wave = Wave(
        id=uuid4(),
        from_id=sender.id,
        to_id=recipient_id,
        line=line,
        distance_band=bands[target_signal.geohash6],
        created_at=context.now,
        expires_at=own_signal.expires_at,
    )
    context.session.add(wave)
    announce_wave(context, wave, own_signal, sender)
    return None


def announce_wave(context: Context, wave: Wave, signal: Signal, sender: User) -> None:
    emit_to_user(context, wave.to_id, WaveNewEvent(wave=serialize_wave(wave, signal, sender)))
    content = NotificationContent(
        title="Someone said hello",
        body=f"{sender.alias} waved at you.",
        target=NotificationTarget.SIGNAL,
        actor_id=sender.id,
    )
    notify_user(context, wave.to_id, content)


async def return_wave(context: Context, user: User, wave: Wave) -> Connection:
    await WAVE_LIMIT.consume(context, user.id)
    wave.state = WaveState.RETURNED
    connection = await connect_users(context, user, wave.from_id, ConnectionSource.WAVE)
    event = WaveReturnedEvent(alias=user.alias, connection_id=connection.id)
    emit_to_user(context, wave.from_id, event)
    return connection


async def list_received_waves(
    context: Context, viewer: User, page: PageRequest
) -> Page[ReceivedWave]:
    """List the waves that the viewer can still return, newest first."""
    statement = (
        select_visible_signals(viewer.id, context.now)
        .add_columns(Wave)
        .join(Wave, is_wave_pending(User.id, viewer.id, context.now))
        .where(~has_connection_between(viewer.id, User.id))
    )
    rows = await context.session.execute(
        page.apply(statement, Wave.created_at, Wave.id, descending=True)
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.Wave.created_at, row.Wave.id),
        lambda row: serialize_wave(row.Wave, row.Signal, row.User),
    )

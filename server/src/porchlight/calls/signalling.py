"""The call state machine: one handler per client event.

    ringing -> active -> ended
    ringing -> missed | declined

Each handler locks the call's row, so concurrent events apply in some order and the first wins. A
late event is not an error: its sender is told how the call finished.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select

from porchlight.calls.errors import AlreadyInCallError, CallAttemptLimitError
from porchlight.calls.events import (
    AcceptCallRequest,
    CallAcceptedEvent,
    CallEndedEvent,
    CallMissedEvent,
    CallPeerEvent,
    CallRingEvent,
    DeclineCallRequest,
    EndCallRequest,
    PlaceCallRequest,
    SyncCallRequest,
)
from porchlight.calls.models import UNANSWERED_STATES, Call, CallState
from porchlight.calls.service import (
    finish_call,
    finish_unanswered_call,
    has_participant,
    lock_live_calls,
    lock_participants,
)
from porchlight.calls.slots import is_accepting_calls
from porchlight.calls.sockets import (
    attach_socket,
    enter_call_room,
    get_own_socket_id,
    get_peer_socket_id,
    get_socket_ids,
    notify_peer,
)
from porchlight.connections.service import get_connection
from porchlight.core.context import Context
from porchlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from porchlight.core.rate_limits import RateLimit
from porchlight.realtime.events import emit_to_room, emit_to_user, get_user_room
from porchlight.users.models import User
from porchlight.users.visibility import lock_user_pair

RING_TIMEOUT = timedelta(seconds=30)
ATTEMPT_LIMIT = RateLimit(6, timedelta(hours=1), CallAttemptLimitError)


async def place_call(context: Context, user: User, socket_id: str, event: PlaceCallRequest) -> None:
    callee = await lock_connection(context, user, event.connection_id)
    live_calls = await lock_unexpired_calls(context, user.id, callee.id)
    for call in live_calls:
        is_crossing = (call.caller_id, call.callee_id) == (callee.id, user.id)
        if is_crossing and call.state == CallState.RINGING:
            await activate_call(context, call, socket_id)
            return
    if any(is_occupied_by(call, user.id) for call in live_calls):
        raise AlreadyInCallError("the caller has a live call")
    if await context.session.get(Call, event.call_id):
        raise ConflictError(f"call_id={event.call_id} is in use")
    await ATTEMPT_LIMIT.consume(context, f"{user.id}:{callee.id}")

    for call in live_calls:
        if call.callee_id == user.id:
            await finish_unanswered_call(context, call, CallState.MISSED)
    call = Call(
        id=event.call_id,
        connection_id=event.connection_id,
        caller_id=user.id,
        callee_id=callee.id,
        state=CallState.RINGING,
        started_at=context.now,
        callee_expires_at=context.now + RING_TIMEOUT,
    )
    context.session.add(call)
    is_callee_busy = any(other_call.is_live for other_call in live_calls)
    if is_callee_busy or not await is_accepting_calls(context, callee, event.connection_id):
        await finish_unanswered_call(context, call, CallState.MISSED)
        return
    attach_socket(context, call, user.id, socket_id)
    emit_to_user(context, callee.id, create_ring_event(call, event.connection_id, user))


async def accept_call(
    context: Context, user: User, socket_id: str, event: AcceptCallRequest
) -> None:
    call = await lock_call(context, user, event.call_id)
    check_is_callee(call, user)
    if call.state == CallState.RINGING:
        await activate_call(context, call, socket_id)
    elif socket_id != call.callee_socket_id:
        emit_outcome(context, call, user, socket_id)


async def decline_call(
    context: Context, user: User, _socket_id: str, event: DeclineCallRequest
) -> None:
    call = await lock_call(context, user, event.call_id)
    check_is_callee(call, user)
    if call.state == CallState.RINGING:
        state = CallState.MISSED if event.is_automatic else CallState.DECLINED
        await finish_unanswered_call(context, call, state)


async def end_call(context: Context, user: User, _socket_id: str, event: EndCallRequest) -> None:
    call = await lock_call(context, user, event.call_id)
    if call.state == CallState.RINGING and user.id == call.callee_id:
        await finish_unanswered_call(context, call, CallState.DECLINED)
    elif call.is_live:
        await finish_call(context, call)


async def sync_call(context: Context, user: User, socket_id: str, event: SyncCallRequest) -> None:
    if event.call_id is None:
        await repeat_ring(context, user, socket_id)
        return
    call = await lock_call(context, user, event.call_id)
    if not call.is_live:
        emit_outcome(context, call, user, socket_id)
    elif call.state == CallState.ACTIVE:
        await resume_call(context, call, user, socket_id)
    elif user.id == call.caller_id:
        attach_socket(context, call, user.id, socket_id)
    else:
        # The callee's `call:accept` was lost with its previous socket.
        await activate_call(context, call, socket_id)


async def lock_connection(context: Context, user: User, connection_id: UUID) -> User:
    """Return the other member, with blocks, suspensions and their other new calls held off."""
    _, other_user = await get_connection(context, user, connection_id)
    await lock_user_pair(context, user.id, other_user.id)
    await lock_participants(context, user.id, other_user.id)
    # A block, or a suspension of either member, may have committed during the wait for the locks.
    for viewer in (user, other_user):
        await get_connection(context, viewer, connection_id)
    return other_user


async def lock_unexpired_calls(context: Context, *user_ids: UUID) -> list[Call]:
    calls = await lock_live_calls(context, or_(*map(has_participant, user_ids)))
    for call in calls:
        if call.is_expired(context.now):
            await finish_call(context, call)
    return [call for call in calls if call.is_live]


async def lock_call(context: Context, user: User, call_id: UUID) -> Call:
    call = await context.session.scalar(
        select(Call).where(Call.id == call_id, has_participant(user.id)).with_for_update()
    )
    if call is None:
        raise NotFoundError(f"call_id={call_id} not found")
    if call.is_live and call.is_expired(context.now):
        await finish_call(context, call)
    return call


def is_occupied_by(call: Call, user_id: UUID) -> bool:
    """Whether the member placed or accepted `call`. A member who is being rung can dial."""
    is_in_call = call.callee_id == user_id and call.state == CallState.ACTIVE
    return call.caller_id == user_id or is_in_call


def check_is_callee(call: Call, user: User) -> None:
    if user.id != call.callee_id:
        raise ForbiddenError(f"only the callee can answer call_id={call.id}")


def create_ring_event(call: Call, connection_id: UUID, caller: User) -> CallRingEvent:
    return CallRingEvent(
        call_id=call.id, connection_id=connection_id, caller_id=caller.id, caller_alias=caller.alias
    )


async def repeat_ring(context: Context, user: User, socket_id: str) -> None:
    """Ring a device that connected after the call was placed."""
    for call in await lock_unexpired_calls(context, user.id):
        if call.state == CallState.RINGING and call.callee_id == user.id and call.connection_id:
            caller = await context.session.get_one(User, call.caller_id)
            emit_to_room(context, socket_id, create_ring_event(call, call.connection_id, caller))


async def activate_call(context: Context, call: Call, callee_socket_id: str) -> None:
    call.state = CallState.ACTIVE
    call.accepted_at = context.now
    attach_socket(context, call, call.callee_id, callee_socket_id)
    for socket_id in get_socket_ids(call):
        await enter_call_room(context, call, socket_id)
    emit_accepted(context, call, call.callee_id)
    emit_accepted(context, call, call.caller_id)

    emit_to_room(
        context,
        get_user_room(call.callee_id),
        CallEndedEvent(call_id=call.id),
        skipped_socket_id=callee_socket_id,
    )


async def resume_call(context: Context, call: Call, user: User, socket_id: str) -> None:
    # The app can reconnect before the server has noticed that its previous socket is dead.
    previous_socket_id = get_own_socket_id(call, user.id)
    if previous_socket_id and previous_socket_id != socket_id:
        await context.adapters.socket_server.leave_room(previous_socket_id, call.channel)
        emit_to_room(context, previous_socket_id, CallEndedEvent(call_id=call.id))
    attach_socket(context, call, user.id, socket_id)
    await enter_call_room(context, call, socket_id)
    emit_accepted(context, call, user.id)
    notify_peer(context, call, user.id, is_connected=True)


def emit_accepted(context: Context, call: Call, user_id: UUID) -> None:
    socket_id = get_own_socket_id(call, user_id)
    if socket_id is None:
        return
    event = CallAcceptedEvent(call_id=call.id, connection_id=call.connection_id)
    emit_to_room(context, socket_id, event)
    if get_peer_socket_id(call, user_id) is None:
        emit_to_room(context, socket_id, CallPeerEvent(call_id=call.id, is_connected=False))


def emit_outcome(context: Context, call: Call, user: User, socket_id: str) -> None:
    is_unanswered = call.state in UNANSWERED_STATES and user.id == call.caller_id
    event_class = CallMissedEvent if is_unanswered and call.connection_id else CallEndedEvent
    emit_to_room(context, socket_id, event_class(call_id=call.id))

"""Ties each side of a call to one socket.

Each side holds a lease in the call's row. The process that has the socket renews it, so the calls
of a process that crashes expire without any help from it.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, or_, select

from porchlight.calls.events import CallPeerEvent
from porchlight.calls.models import IS_LIVE, Call, CallState
from porchlight.calls.relay import find_audio_socket
from porchlight.calls.service import lock_live_calls
from porchlight.core.context import Context
from porchlight.realtime.events import emit_to_room

RECONNECT_TIMEOUT = timedelta(seconds=15)
LEASE_DURATION = RECONNECT_TIMEOUT + timedelta(seconds=5)


def get_socket_ids(call: Call) -> list[str]:
    return [socket_id for socket_id in (call.caller_socket_id, call.callee_socket_id) if socket_id]


def get_own_socket_id(call: Call, user_id: UUID) -> str | None:
    return call.caller_socket_id if user_id == call.caller_id else call.callee_socket_id


def get_peer_socket_id(call: Call, user_id: UUID) -> str | None:
    return call.callee_socket_id if user_id == call.caller_id else call.caller_socket_id


def store_lease(context: Context, call: Call, user_id: UUID, socket_id: str | None) -> None:
    expires_at = context.now + (LEASE_DURATION if socket_id else RECONNECT_TIMEOUT)
    if user_id == call.caller_id:
        call.caller_socket_id, call.caller_expires_at = socket_id, expires_at
    else:
        call.callee_socket_id, call.callee_expires_at = socket_id, expires_at


def attach_socket(context: Context, call: Call, user_id: UUID, socket_id: str) -> None:
    """Make `socket_id`, which is connected to this process, the member's side of `call`."""
    store_lease(context, call, user_id, socket_id)
    if audio_socket := find_audio_socket(context.adapters.socket_server, socket_id):
        audio_socket.select_room(socket_id, call.channel)


async def enter_call_room(context: Context, call: Call, socket_id: str) -> None:
    """Start relaying. This runs under the row lock, so it precedes the room's closing."""
    await context.adapters.socket_server.enter_room(socket_id, call.channel)


def notify_peer(context: Context, call: Call, user_id: UUID, *, is_connected: bool) -> None:
    peer_socket_id = get_peer_socket_id(call, user_id)
    if call.state == CallState.ACTIVE and peer_socket_id:
        event = CallPeerEvent(call_id=call.id, is_connected=is_connected)
        emit_to_room(context, peer_socket_id, event)


async def detach_socket(context: Context, socket_id: str) -> None:
    """Start the reconnect timeout of the call that `socket_id` carried, if there is one."""
    has_socket = or_(Call.caller_socket_id == socket_id, Call.callee_socket_id == socket_id)
    for call in await lock_live_calls(context, has_socket):
        user_id = call.caller_id if socket_id == call.caller_socket_id else call.callee_id
        store_lease(context, call, user_id, None)
        notify_peer(context, call, user_id, is_connected=False)


def is_local_socket(context: Context, socket_id: str | None) -> bool:
    return bool(socket_id and context.adapters.socket_server.manager.is_connected(socket_id, "/"))


async def renew_leases(context: Context) -> None:
    """Renew the lease of each socket of this process that has less than RECONNECT_TIMEOUT left."""
    deadline = func.least(Call.caller_expires_at, Call.callee_expires_at)
    rows = await context.session.execute(
        select(Call.id, Call.caller_socket_id, Call.callee_socket_id).where(
            IS_LIVE, deadline <= context.now + RECONNECT_TIMEOUT
        )
    )
    call_ids = [
        call_id
        for call_id, *socket_ids in rows
        if any(is_local_socket(context, socket_id) for socket_id in socket_ids)
    ]
    if not call_ids:
        return
    for call in await lock_live_calls(context, Call.id.in_(call_ids)):
        for user_id in (call.caller_id, call.callee_id):
            socket_id = get_own_socket_id(call, user_id)
            if is_local_socket(context, socket_id):
                store_lease(context, call, user_id, socket_id)

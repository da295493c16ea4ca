from functools import partial

from socketio import AsyncServer
from sqlalchemy import ColumnElement, delete

from porchlight.core.context import Context
from porchlight.realtime.events import SessionEndedEvent, emit_to_room, get_session_room
from porchlight.users.models import AuthSession


async def revoke_sessions(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match `conditions` and close their sockets."""
    session_ids = await context.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    for session_id in session_ids:
        room = get_session_room(session_id)
        emit_to_room(context, room, SessionEndedEvent())
        context.run_after_commit(partial(disconnect_room, context.adapters.socket_server, room))


async def disconnect_room(socket_server: AsyncServer, room: str) -> None:
    for socket_id, _ in list(socket_server.manager.get_participants("/", room)):
        await socket_server.disconnect(socket_id)

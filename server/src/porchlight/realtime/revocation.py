from functools import partial

from sqlalchemy import ColumnElement, delete

from porchlight.core.context import Context
from porchlight.realtime.events import SessionEndedEvent, emit_to_room, get_session_room
from porchlight.users.models import AuthSession


async def revoke_sessions(context: Context, *conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match `conditions`, and disconnect their sockets everywhere."""
    session_ids = await context.session.scalars(
        delete(AuthSession).where(*conditions).returning(AuthSession.id)
    )
    for session_id in session_ids:
        room = get_session_room(session_id)
        emit_to_room(context, room, SessionEndedEvent())
        context.run_after_commit(partial(context.adapters.socket_server.close_room, room))

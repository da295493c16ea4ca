"""Typed socket events. Each subclass of ServerEvent or ClientEvent is published in OpenAPI."""

from functools import partial
from typing import ClassVar
from uuid import UUID

from porchlight.core.context import Context
from porchlight.core.schemas import Schema

SESSION_ROOM_PREFIX = "session:"


class ServerEvent(Schema):
    event_name: ClassVar[str]


class ClientEvent(Schema):
    event_name: ClassVar[str]


class StateChangedEvent(ServerEvent):
    """Tells the app to refetch what it shows. It gives no reason, so it cannot reveal a block."""

    event_name = "state:changed"


class SessionEndedEvent(ServerEvent):
    event_name = "session:ended"


class PushEvent(ServerEvent):
    event_name = "notification:new"

    title: str
    body: str
    data: dict[str, str | None]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"{SESSION_ROOM_PREFIX}{session_id}"


def emit_to_room(
    context: Context,
    room: str | list[str],
    event: ServerEvent,
    *,
    skipped_socket_id: str | None = None,
) -> None:
    """Emit `event` once the transaction has committed.

    `room` can also be a socket id, or a list of rooms. An empty list would reach every socket.
    """
    emit = context.adapters.socket_server.emit
    payload = event.model_dump(mode="json")
    context.run_after_commit(
        partial(emit, event.event_name, payload, to=room, skip_sid=skipped_socket_id)
    )


def emit_to_user(context: Context, user_id: UUID, event: ServerEvent) -> None:
    emit_to_room(context, get_user_room(user_id), event)

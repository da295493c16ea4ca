"""The socket handshake, and the registration of features' handlers for client events."""

from collections.abc import Awaitable, Callable
from typing import TypeVar

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from porchlight.core.context import Context, Runtime
from porchlight.core.errors import (
    ApiError,
    InvalidInputError,
    UnauthenticatedError,
    UnavailableError,
)
from porchlight.core.schemas import Schema
from porchlight.realtime.events import ClientEvent, get_session_room, get_user_room
from porchlight.users.dependencies import get_active_user, get_user_of_any_status
from porchlight.users.models import User
from porchlight.users.sessions import authenticate_token, decode_session_id

EventT = TypeVar("EventT", bound=ClientEvent)
EventHandler = Callable[[Context, User, str, EventT], Awaitable[None]]
"""Takes the context, the sender, the sender's socket id and the event."""


class Handshake(Schema):
    token: str


async def authenticate_socket(runtime: Runtime, socket_id: str, token: str) -> User:
    """Put the socket in its session's room, and return the session's member.

    A revocation cannot disconnect a socket in its handshake, but it does empty the room. So the
    socket enters the room before the query, and must still be in it afterwards.
    """
    socket_server = runtime.adapters.socket_server
    async with runtime.open_context() as context:
        session_room = get_session_room(decode_session_id(context, token))
        await socket_server.enter_room(socket_id, session_room)
        user = await get_user_of_any_status(await authenticate_token(context, token))
    if socket_id not in dict(socket_server.manager.get_participants("/", session_room)):
        raise UnauthenticatedError("session was revoked during the handshake")
    return user


def register_handshake(runtime: Runtime) -> None:
    socket_server = runtime.adapters.socket_server

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = Handshake.model_validate(auth).token
            user = await authenticate_socket(runtime, socket_id, token)
        except UnavailableError as error:
            raise HandshakeRefusedError(error.code) from error
        except (ValidationError, ApiError) as error:
            raise HandshakeRefusedError(UnauthenticatedError.code) from error
        await socket_server.save_session(socket_id, {"token": token})
        await socket_server.enter_room(socket_id, get_user_room(user.id))

    socket_server.on("connect", handle_connect)


def register_event_handler(
    runtime: Runtime, event_class: type[EventT], handler: EventHandler[EventT]
) -> None:
    """Run `handler` like a route: validated, authenticated and in one transaction.

    The acknowledgement is `{"errorCode": <code or null>}`.
    """
    socket_server = runtime.adapters.socket_server

    async def handle_event(socket_id: str, payload: object = None) -> dict[str, str | None]:
        try:
            event = event_class.model_validate(payload)
        except ValidationError:
            return {"errorCode": InvalidInputError.code}
        socket_session = await socket_server.get_session(socket_id)
        try:
            async with runtime.open_context() as context:
                principal = await authenticate_token(context, socket_session["token"])
                user = await get_active_user(await get_user_of_any_status(principal))
                await handler(context, user, socket_id, event)
        except ApiError as error:
            return {"errorCode": error.code}
        return {"errorCode": None}

    socket_server.on(event_class.event_name, handle_event)

from collections.abc import Mapping
from uuid import UUID

from socketio import AsyncServer

from porchlight.realtime.events import PushEvent, get_user_room


class SocketPushSender:
    """Reaches the member's running apps. Others find the notice in the inbox when they open."""

    def __init__(self, socket_server: AsyncServer) -> None:
        self._socket_server = socket_server

    async def send(
        self, user_id: UUID, title: str, body: str, data: Mapping[str, str | None]
    ) -> None:
        event = PushEvent(title=title, body=body, data=dict(data))
        await self._socket_server.emit(
            event.event_name, event.model_dump(), to=get_user_room(user_id)
        )

"""Client managers for which closing a session's room also disconnects its sockets."""

from socketio import AsyncManager, AsyncRedisManager

from porchlight.realtime.events import SESSION_ROOM_PREFIX


class SessionManager(AsyncManager):  # type: ignore[misc]  # python-socketio has no type hints.
    async def close_room(self, room: str, namespace: str) -> None:
        if room.startswith(SESSION_ROOM_PREFIX):
            for socket_id, _ in list(self.get_participants(namespace, room)):
                await self.server.disconnect(socket_id, namespace, ignore_queue=True)
        await super().close_room(room, namespace)


class RedisSessionManager(AsyncRedisManager, SessionManager):  # type: ignore[misc]  # As above.
    """AsyncRedisManager publishes `close_room`, then calls the next class in every process."""

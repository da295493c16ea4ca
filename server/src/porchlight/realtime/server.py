import socketio

from porchlight.core.settings import Settings

MAX_MESSAGE_BYTES = 16 * 1024


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(settings.redis_url)
        if settings.redis_url
        else None,
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so its Origin proves nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Detects a silent network loss within 20 s. The defaults take 45 s, which a call notices.
        ping_interval=10,
        ping_timeout=10,
        # Handles each socket's events in the order they were sent.
        async_handlers=False,
    )

import logging

import socketio

from porchlight.core.settings import Settings
from porchlight.realtime.managers import RedisSessionManager, SessionManager

MAX_MESSAGE_BYTES = 16 * 1024


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=RedisSessionManager(settings.redis_url)
        if settings.redis_url
        else SessionManager(),
        transports=["websocket"],
        # The handshake carries a bearer token and no cookie, so its Origin proves nothing.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        # Detects a silent network loss within 20 s. The defaults take 45 s, which a call notices.
        ping_interval=10,
        ping_timeout=10,
        # Handles each socket's events in the order they were sent.
        async_handlers=False,
        # By default each library attaches a plain-text handler of its own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )

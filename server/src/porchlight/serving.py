import logging

import uvicorn
from starlette.types import ASGIApp

from porchlight.realtime.server import MAX_MESSAGE_BYTES


def create_server_config(app: ASGIApp, host: str, port: int) -> uvicorn.Config:
    """X-Forwarded-For is trusted from loopback, or from the addresses in FORWARDED_ALLOW_IPS."""
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        # URLs hold geohashes and link tokens. At INFO, uvicorn logs the URL and client address of
        # each WebSocket, and of each request once any handler is attached, despite `access_log`.
        log_level=logging.WARNING,
        log_config=None,
        access_log=False,
        # Call audio does not compress, and each deflate context costs memory.
        ws_per_message_deflate=False,
        # Engine.IO has its own heartbeat.
        ws_ping_interval=None,
        ws_max_size=MAX_MESSAGE_BYTES,
        server_header=False,
        timeout_graceful_shutdown=5,
    )

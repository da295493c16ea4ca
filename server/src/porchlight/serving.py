import uvicorn
from starlette.types import ASGIApp

from porchlight.realtime.server import MAX_MESSAGE_BYTES


def create_server_config(app: ASGIApp, host: str, port: int) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        # URLs hold geohashes and link tokens, so they are never logged.
        access_log=False,
        # Call audio does not compress, and each deflate context costs memory.
        ws_per_message_deflate=False,
        ws_max_size=MAX_MESSAGE_BYTES,
        server_header=False,
        timeout_graceful_shutdown=5,
    )

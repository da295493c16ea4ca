"""An in-memory socket.io server that replays a script to each client. It needs no database."""

import argparse
import asyncio
from datetime import UTC, datetime

import socketio
import uvicorn

from dev.replay.proxy import create_proxy_app
from dev.replay.script import create_script
from porchlight.realtime.events import ClientEvent
from porchlight.serving import create_server_config

HOST = "127.0.0.1"


def create_replay_app(interval_seconds: float, api_url: str | None = None) -> socketio.ASGIApp:
    """Accept any handshake, and acknowledge each client event without acting on it."""
    socket_server = socketio.AsyncServer(
        async_mode="asgi", transports=["websocket"], cors_allowed_origins=[]
    )
    replays: dict[str, asyncio.Task[None]] = {}

    async def replay_script(socket_id: str) -> None:
        for event in create_script(datetime.now(UTC)):
            await asyncio.sleep(interval_seconds)
            await socket_server.emit(event.event_name, event.model_dump(mode="json"), to=socket_id)

    async def handle_connect(socket_id: str, _environ: object, _auth: object = None) -> None:
        replays[socket_id] = asyncio.create_task(replay_script(socket_id))

    async def handle_disconnect(socket_id: str, _reason: object) -> None:
        replays.pop(socket_id).cancel()

    async def acknowledge_event(_socket_id: str, _payload: object = None) -> dict[str, None]:
        return {"errorCode": None}

    socket_server.on("connect", handle_connect)
    socket_server.on("disconnect", handle_disconnect)
    for event_class in ClientEvent.__subclasses__():
        socket_server.on(event_class.event_name, acknowledge_event)
    return socketio.ASGIApp(socket_server, create_proxy_app(api_url) if api_url else None)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8001)
    parser.add_argument("--interval", type=float, default=3, help="seconds between two events")
    parser.add_argument("--api-url", help="forward HTTP requests to the dev server at this URL")
    return parser.parse_args()


if __name__ == "__main__":
    arguments = parse_arguments()
    print(f"Replay server: ws://{HOST}:{arguments.port}/socket.io", flush=True)
    app = create_replay_app(arguments.interval, arguments.api_url)
    uvicorn.Server(create_server_config(app, HOST, arguments.port)).run()

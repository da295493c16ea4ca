"""Two servers that share only PostgreSQL and Redis, with one member on each."""

import asyncio
import shutil
import socket
from contextlib import asynccontextmanager

import pytest
import uvicorn

from dev.environment import DevEnvironment
from porchlight.serving import create_server_config
from tests.support.harness import Harness
from tests.support.live_calls import CallParties, flush_socket, send_audio

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="needs redis-server")


@pytest.fixture
async def redis_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    arguments = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    process = await asyncio.create_subprocess_exec(
        "redis-server", *arguments, stdout=asyncio.subprocess.PIPE
    )
    await process.stdout.readuntil(b"Ready to accept connections")
    yield f"redis://127.0.0.1:{port}"
    process.terminate()
    await process.wait()


@asynccontextmanager
async def start_server(harness, redis_url):
    listener = socket.create_server(("127.0.0.1", 0))
    host, port = listener.getsockname()
    overrides = {"redis_url": redis_url, "public_url": f"http://{host}:{port}"}
    settings = harness.runtime.settings.model_copy(update=overrides)
    environment = DevEnvironment(settings, harness.environment.clock)
    config = create_server_config(environment.app, host, port)
    config.lifespan = "off"
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listener]))
    server_harness = Harness(environment)
    yield server_harness
    await server_harness.exit_stack.aclose()
    server.should_exit = True
    await serving
    environment.runtime.adapters.socket_server.manager.thread.cancel()
    await environment.runtime.engine.dispose()


@pytest.fixture
async def parties(harness, redis_url, wren, otto):
    connection_id = await harness.create_connection(wren, otto)
    async with (
        start_server(harness, redis_url) as first_server,
        start_server(harness, redis_url) as second_server,
    ):
        caller = await first_server.open_socket(wren)
        yield CallParties(connection_id, caller, await second_server.open_socket(otto))


async def test_audio_crosses_processes_in_both_directions(parties):
    await parties.start_call()

    await send_audio(parties.caller, sequence=1)
    await send_audio(parties.callee, sequence=2)

    assert (await parties.callee.receive("call:audio"))["sequence"] == 1
    assert (await parties.caller.receive("call:audio"))["sequence"] == 2


async def test_hanging_up_stops_the_relay_in_the_other_process(parties):
    await parties.callee.send("call:end", await parties.start_call())
    await parties.caller.receive("call:end")

    await send_audio(parties.caller)
    await flush_socket(parties.caller)

    assert await parties.callee.list_received("call:audio") == []

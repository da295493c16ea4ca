"""Loopback stand-ins for the services around the server, each of which can be made to fail."""

import asyncio
import socket
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from typing import NamedTuple

from aiohttp import web
from sqlalchemy import make_url, text

TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(predicate):
    """For a state that another process reaches. `predicate` is an async function."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await predicate():  # noqa: ASYNC110 - no event crosses the process boundary.
            await asyncio.sleep(0.05)


class DatabaseProxy:
    """A TCP proxy in front of the test database."""

    def __init__(self, database_url, socket_path):
        self._target = make_url(database_url)
        self._socket_path = socket_path
        self._port = find_free_port()
        self._writers = []
        self._is_forwarding = asyncio.Event()
        self._server = None
        self.url = self._target.set(host="127.0.0.1", port=self._port).render_as_string(False)

    async def start(self):
        self._is_forwarding.set()
        self._server = await asyncio.start_server(self._handle_client, "127.0.0.1", self._port)

    def stop(self):
        """Reset the open connections, and refuse new ones."""
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()
        self._is_forwarding.set()

    def pause(self):
        """Keep every connection open but forward nothing, like a network partition."""
        self._is_forwarding.clear()

    async def _connect_upstream(self):
        if self._target.host:
            return await asyncio.open_connection(self._target.host, self._target.port or 5432)
        return await asyncio.open_unix_connection(self._socket_path)

    async def _handle_client(self, reader, writer):
        self._writers.append(writer)
        upstream_reader, upstream_writer = await self._connect_upstream()
        await asyncio.gather(
            self._forward_bytes(reader, upstream_writer),
            self._forward_bytes(upstream_reader, writer),
        )

    async def _forward_bytes(self, reader, writer):
        with suppress(OSError):
            while data := await reader.read(65_536):
                await self._is_forwarding.wait()
                writer.write(data)
        writer.close()


async def create_database_proxy(runtime):
    async with runtime.open_context() as context:
        port = await context.session.scalar(text("SHOW port"))
    # The directories that asyncpg tries for a URL without a host.
    directories = ["/run/postgresql", "/var/run/postgresql", "/tmp", "/private/tmp"]
    paths = (Path(directory, f".s.PGSQL.{port}") for directory in directories)
    return DatabaseProxy(runtime.settings.database_url, next(filter(Path.exists, paths), None))


class SmsRequest(NamedTuple):
    authorization: str
    idempotency_key: str
    payload: dict


class FakeSmsGateway:
    """Queues each request, and replies with `status_code` while `is_replying` is set."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}/"
        self.status_code = 202
        self.requests = asyncio.Queue()
        self.is_replying = asyncio.Event()
        self.is_replying.set()

    async def handle_request(self, request):
        headers = request.headers
        self.requests.put_nowait(
            SmsRequest(headers["Authorization"], headers["Idempotency-Key"], await request.json())
        )
        await self.is_replying.wait()
        return web.Response(status=self.status_code)

    async def receive_request(self):
        return await asyncio.wait_for(self.requests.get(), TIMEOUT_SECONDS)


@asynccontextmanager
async def run_sms_gateway():
    gateway = FakeSmsGateway()
    app = web.Application()
    app.router.add_post("/", gateway.handle_request)
    runner = web.AppRunner(app)
    await runner.setup()
    await web.TCPSite(runner, "127.0.0.1", gateway.port).start()
    try:
        yield gateway
    finally:
        gateway.is_replying.set()
        await runner.cleanup()

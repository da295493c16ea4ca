"""Starts servers: in this process, or as the production entry."""

import asyncio
import json
import os
import socket
import sys
from asyncio.subprocess import PIPE, STDOUT
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import httpx
import uvicorn

from dev.environment import DevEnvironment
from porchlight.serving import create_server_config
from tests.support.harness import START_TIME, Harness
from tests.support.network import find_free_port, wait_until
from tests.support.sockets import RecordingSocket


def create_listener():
    """Return a socket that listens on a free loopback port, and its URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    host, port = listener.getsockname()
    return listener, f"http://{host}:{port}"


@asynccontextmanager
async def serve_app(app, listener):
    config = create_server_config(app, *listener.getsockname())
    # Without the lifespan no scheduler starts: jobs run only when a test advances the clock.
    config.lifespan = "off"
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listener]))
    try:
        yield
    finally:
        server.should_exit = True
        await serving


@asynccontextmanager
async def run_local_server(harness, **setting_overrides):
    """Yield the Harness of a second server in this process."""
    listener, url = create_listener()
    settings = harness.runtime.settings.model_copy(update={"public_url": url, **setting_overrides})
    environment = DevEnvironment(settings, harness.environment.clock)
    server_harness = Harness(environment)
    async with serve_app(environment.app, listener), server_harness.exit_stack:
        yield server_harness
    await environment.runtime.engine.dispose()


def adopt_system_time(harness):
    """Date the harness's rows so that a production process finds them current."""
    harness.environment.clock.offset = datetime.now(UTC) - START_TIME


async def spawn_production_entry(variables):
    environment = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return await asyncio.create_subprocess_exec(
        sys.executable,
        *("-m", "porchlight.main"),
        env={**environment, "PYTHONPATH": os.pathsep.join(sys.path), **variables},
        stdout=PIPE,
        stderr=STDOUT,
    )


class ServerProcess:
    """`python -m porchlight.main`, with a real scheduler and real senders."""

    def __init__(self, settings, sms_gateway, **variables):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.variables = {
            "API_PORT": str(port),
            "PUBLIC_URL": self.url,
            "DATABASE_URL": settings.database_url,
            "DATABASE_TIMEOUT_SECONDS": "60",
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "OPERATOR_NAME": settings.operator_name,
            "OPERATOR_ADDRESS": settings.operator_address,
            "SUPPORT_EMAIL": settings.support_email,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(find_free_port()),
            "SMTP_SENDER": "porchlight@example.com",
            "SMS_GATEWAY_URL": sms_gateway.url,
            "SMS_GATEWAY_TOKEN": "gateway-token",
            **variables,
        }

    async def start(self):
        self._process = await spawn_production_entry(self.variables)
        self._output = asyncio.create_task(self._process.stdout.read())
        await wait_until(self._is_healthy)

    async def _is_healthy(self):
        assert not self._output.done(), self._output.result().decode()
        async with httpx.AsyncClient(verify=False, trust_env=False, timeout=30) as client:
            try:
                return (await client.get(f"{self.url}/health")).is_success
            except httpx.ConnectError:
                return False

    async def kill(self):
        """Send SIGKILL."""
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()

    async def read_log(self):
        """Stop the process, and parse each line that it wrote."""
        self._process.terminate()
        return [json.loads(line) for line in (await self._output).splitlines()]

    def create_client(self, harness, token=None):
        client = harness.create_client(token)
        client.base_url = self.url
        return client

    async def open_socket(self, harness, member):
        member_socket = RecordingSocket(harness.runtime)
        harness.exit_stack.push_async_callback(member_socket.client.disconnect)
        await member_socket.client.connect(
            self.url, auth={"token": member.token}, transports=["websocket"], wait_timeout=30
        )
        return member_socket

"""Two production processes that share PostgreSQL, a media directory and their own Redis."""

import asyncio

import pytest

from tests.support.network import find_free_port, run_sms_gateway
from tests.support.servers import ServerProcess, adopt_system_time


@pytest.fixture(scope="session")
async def redis_url():
    port = find_free_port()
    arguments = ["--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    process = await asyncio.create_subprocess_exec(
        "redis-server", *arguments, stdout=asyncio.subprocess.PIPE
    )
    await process.stdout.readuntil(b"Ready to accept connections")
    yield f"redis://127.0.0.1:{port}"
    process.terminate()
    await process.wait()


@pytest.fixture(scope="session")
async def sms_gateway():
    async with run_sms_gateway() as gateway:
        yield gateway


@pytest.fixture(scope="session")
async def processes(environment, redis_url, sms_gateway):
    settings = environment.runtime.settings
    processes = [ServerProcess(settings, sms_gateway, REDIS_URL=redis_url) for _ in range(2)]
    try:
        await asyncio.gather(*(process.start() for process in processes))
        yield processes
    finally:
        await asyncio.gather(*(process.kill() for process in processes))


@pytest.fixture(autouse=True)
def use_system_time(harness):
    adopt_system_time(harness)

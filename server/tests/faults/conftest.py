import pytest

from tests.support.network import run_sms_gateway
from tests.support.servers import ServerProcess, adopt_system_time


@pytest.fixture
async def sms_gateway():
    async with run_sms_gateway() as gateway:
        yield gateway


@pytest.fixture
async def process(harness, sms_gateway):
    adopt_system_time(harness)
    process = ServerProcess(harness.runtime.settings, sms_gateway)
    await process.start()
    yield process
    await process.kill()

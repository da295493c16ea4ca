import pytest

from tests.support.servers import ServerProcess, adopt_system_time


@pytest.fixture
async def process(harness, sms_gateway):
    adopt_system_time(harness)
    process = ServerProcess(harness.runtime.settings, sms_gateway)
    await process.start()
    yield process
    await process.kill()

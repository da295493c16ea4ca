import pytest

from tests.support.scenario import create_scenario


@pytest.fixture
async def scenario(harness):
    return await create_scenario(harness)

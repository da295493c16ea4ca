import pytest

from tests.support.safety import create_safety_plan


@pytest.fixture
async def plan(wren):
    return await create_safety_plan(wren)

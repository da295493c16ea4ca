import pytest

from tests.support.live_calls import connect_parties


@pytest.fixture
async def parties(harness, wren, otto):
    """wren calls otto."""
    return await connect_parties(harness, wren, otto)

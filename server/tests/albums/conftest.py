import pytest

from tests.support.albums import create_attended_gathering


@pytest.fixture
async def gathering_id(wren, otto, sable):
    """Hosted by wren, with otto and sable checked in."""
    return await create_attended_gathering(wren, otto, sable)

import pytest

from tests.support.gatherings import create_gathering, seat_guest


@pytest.fixture
async def host(harness):
    return await harness.create_member("marigold")


@pytest.fixture
async def gathering_id(host):
    return await create_gathering(host, capacity=2)


@pytest.fixture
async def private_gathering_id(host):
    return await create_gathering(host, capacity=2, visibility="invite")


@pytest.fixture
async def full_gathering_id(host, gathering_id, otto, sable):
    await seat_guest(host, otto, gathering_id)
    await seat_guest(host, sable, gathering_id)
    return gathering_id

import asyncio

import pytest
import socketio
from sqlalchemy import text

from porchlight.core.errors import UnavailableError
from tests.support.harness import get_error
from tests.support.network import create_database_proxy, wait_until
from tests.support.servers import run_local_server
from tests.support.sockets import RecordingSocket

DATABASE_TIMEOUT_SECONDS = 2
MAX_RESPONSE_SECONDS = 10


@pytest.fixture
async def proxy(harness):
    proxy = await create_database_proxy(harness.runtime)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def server(harness, proxy):
    async with run_local_server(
        harness, database_url=proxy.url, database_timeout_seconds=DATABASE_TIMEOUT_SECONDS
    ) as server:
        yield server
        proxy.stop()


@pytest.fixture
async def client(server, wren):
    """Its first request leaves a connection in the server's pool."""
    client = server.create_client(wren.token)
    await client.get_json("/me")
    return client


@pytest.mark.parametrize("fault", ["stop", "pause"])
async def test_requests_get_a_quick_503(client, proxy, fault):
    getattr(proxy, fault)()

    # More requests than the pool holds, so that some wait for it.
    async with asyncio.timeout(MAX_RESPONSE_SECONDS):
        responses = await asyncio.gather(*(client.get("/me") for _ in range(20)))

    assert {get_error(response) for response in responses} == {(503, "unavailable")}


async def test_health_check_fails(client, proxy):
    proxy.stop()

    assert get_error(await client.get("/health")) == (503, "unavailable")


async def test_server_recovers_when_the_database_returns(client, proxy):
    proxy.stop()
    await client.get("/me")

    await proxy.start()

    assert (await client.get("/me")).status_code == 200


async def test_socket_event_is_acknowledged_as_unavailable(server, proxy, wren):
    socket = await server.open_socket(wren)

    proxy.stop()

    assert await socket.send("call:sync", {"callId": None}) == "unavailable"


async def test_handshake_is_refused_as_unavailable(server, proxy, wren):
    socket = RecordingSocket(server.runtime)
    refusals = []
    socket.client.on("connect_error", refusals.append)
    proxy.stop()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(wren.token)

    assert refusals == [{"message": "unavailable"}]


async def test_socket_that_disconnects_during_the_outage_leaves_its_rooms(server, proxy, wren):
    socket = await server.open_socket(wren)
    socket_id = socket.client.get_sid()
    proxy.stop()

    await socket.client.disconnect()

    async def has_no_rooms():
        return not server.runtime.adapters.socket_server.rooms(socket_id)

    await wait_until(has_no_rooms)


async def test_deadlock_is_reported_as_unavailable(harness):
    barrier = asyncio.Barrier(2)

    async def acquire_locks(first_name, second_name):
        async with harness.runtime.open_context() as context:
            await context.acquire_lock(first_name)
            await barrier.wait()
            await context.acquire_lock(second_name)

    results = await asyncio.gather(
        acquire_locks("a", "b"), acquire_locks("b", "a"), return_exceptions=True
    )

    assert [type(result) for result in results if result] == [UnavailableError]


@pytest.mark.parametrize("condition", ["serialization_failure", "disk_full"])
async def test_transient_database_error_is_reported_as_unavailable(harness, condition):
    with pytest.raises(UnavailableError):
        async with harness.runtime.open_context() as context:
            await context.session.execute(text(f"DO $$ BEGIN RAISE {condition}; END $$"))

import pytest
from sqlalchemy import update

from porchlight.calls.models import Call
from tests.support.live_calls import flush_socket, list_call_states, send_audio


@pytest.fixture
async def dropped_call(parties):
    call = await parties.start_call()
    await parties.callee.client.disconnect()
    assert await parties.caller.receive("call:peer") == {**call, "isConnected": False}
    return call


async def test_call_with_connected_sockets_does_not_expire(harness, parties):
    await parties.start_call()

    await harness.advance_clock(hours=1)

    assert await list_call_states(harness) == ["active"]


async def test_call_resumes_without_stale_audio(harness, parties, otto, dropped_call):
    await send_audio(parties.caller, sequence=1)
    await flush_socket(parties.caller)
    await harness.advance_clock(seconds=5)
    new_socket = await harness.open_socket(otto)

    await new_socket.send("call:sync", dropped_call)
    await send_audio(parties.caller, sequence=2)

    assert (await new_socket.receive("call:audio"))["sequence"] == 2
    assert await parties.caller.receive("call:peer") == {**dropped_call, "isConnected": True}


async def test_drop_of_15_seconds_ends_the_call(harness, parties, dropped_call):
    await harness.advance_clock(seconds=15)

    assert await parties.caller.receive("call:end") == dropped_call


async def test_late_reconnect_learns_that_the_call_ended(harness, otto, dropped_call):
    await harness.advance_clock(seconds=16)
    new_socket = await harness.open_socket(otto)

    await new_socket.send("call:sync", dropped_call)

    assert await new_socket.receive("call:end") == dropped_call


async def test_new_socket_replaces_one_that_is_still_open(harness, parties, otto):
    call = await parties.start_call()
    new_socket = await harness.open_socket(otto)

    await new_socket.send("call:sync", call)
    await send_audio(parties.caller)

    await new_socket.receive("call:audio")
    assert await parties.callee.list_received("call:audio") == []


async def test_device_that_connects_during_the_ring_is_rung(harness, parties, otto):
    call = await parties.place_call()
    new_socket = await harness.open_socket(otto)

    await new_socket.send("call:sync", {"callId": None})

    assert (await new_socket.receive("call:ring"))["callId"] == call["callId"]


async def test_calls_of_a_crashed_process_expire(harness, parties):
    await parties.start_call()
    async with harness.runtime.open_context() as context:
        await context.session.execute(
            update(Call).values(caller_socket_id="unknown-1", callee_socket_id="unknown-2")
        )

    await harness.advance_clock(seconds=20)

    assert await list_call_states(harness) == ["ended"]


async def test_closing_a_socket_without_a_call_needs_no_query(harness, parties):
    socket_server = harness.runtime.adapters.socket_server

    with harness.record_statements() as statements:
        await socket_server.disconnect(parties.caller.client.get_sid())

    assert statements == []

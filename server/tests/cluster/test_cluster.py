"""wren is on the first process, and otto on the second."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from porchlight.outbox.models import OutboxMessage
from porchlight.safety.models import SafetyPlan
from tests.support.live_calls import CallParties, flush_socket, send_audio
from tests.support.moderation import create_block
from tests.support.network import wait_until
from tests.support.safety import create_safety_plan
from tests.support.signals import create_wave
from tests.support.sockets import TIMEOUT_SECONDS

PLAN_COUNT = 10


@pytest.fixture
def first_client(harness, processes, wren):
    return processes[0].create_client(harness, wren.token)


@pytest.fixture
async def second_socket(harness, processes, otto):
    return await processes[1].open_socket(harness, otto)


@pytest.fixture
async def parties(harness, processes, wren, otto, second_socket):
    connection_id = await harness.create_connection(wren, otto)
    return CallParties(connection_id, await processes[0].open_socket(harness, wren), second_socket)


async def list_relayed_audio(harness, parties, first_client, otto):
    """Send a chunk, then a wave as a barrier: both travel through the same Redis channel."""
    await send_audio(parties.caller)
    await flush_socket(parties.caller)
    waver = await harness.create_member("waver")
    waver.base_url = first_client.base_url
    await create_wave(waver, otto)
    await parties.callee.receive("wave:new")
    return [payload for name, payload in parties.callee.history if name == "call:audio"]


async def test_call_rings_in_the_other_process(parties):
    call = await parties.place_call()

    assert (await parties.callee.receive("call:ring"))["callId"] == call["callId"]


async def test_audio_crosses_processes_in_both_directions(parties):
    await parties.start_call()

    await send_audio(parties.caller, sequence=1)
    await send_audio(parties.callee, sequence=2)

    assert (await parties.callee.receive("call:audio"))["sequence"] == 1
    assert (await parties.caller.receive("call:audio"))["sequence"] == 2


async def test_hanging_up_stops_the_relay(harness, parties, first_client, otto):
    await parties.callee.send("call:end", await parties.start_call())
    await parties.caller.receive("call:end")

    assert await list_relayed_audio(harness, parties, first_client, otto) == []


async def test_block_ends_the_call_and_its_audio(harness, parties, first_client, otto):
    await parties.start_call()

    await create_block(first_client, otto.id)

    await parties.callee.receive("call:end")
    assert await list_relayed_audio(harness, parties, first_client, otto) == []


async def test_wave_reaches_the_other_process(first_client, second_socket, otto):
    await create_wave(first_client, otto)

    assert (await second_socket.receive("wave:new"))["wave"]["line"] == "hello"


async def test_sign_out_disconnects_the_socket_in_the_other_process(
    harness, processes, second_socket, otto
):
    await processes[0].create_client(harness, otto.token).delete("/auth/session")

    await second_socket.receive("session:ended")
    await asyncio.wait_for(second_socket.disconnected.wait(), TIMEOUT_SECONDS)


@pytest.mark.usefixtures("processes")
async def test_each_overdue_plan_alerts_its_contact_once(harness, sms_gateway):
    check_in_at = (harness.now + timedelta(hours=1)).isoformat()
    for index in range(PLAN_COUNT):
        member = await harness.create_member(f"member{index}")
        await create_safety_plan(member, startAt=harness.now.isoformat(), checkInAt=check_in_at)
    sms_gateway.is_replying.clear()

    async with harness.runtime.open_context() as context:
        start_at, overdue_at = harness.now - timedelta(hours=2), harness.now - timedelta(hours=1)
        await context.session.execute(
            update(SafetyPlan).values(start_at=start_at, check_in_at=overdue_at)
        )

    async def are_both_processes_sending():
        return sms_gateway.requests.qsize() >= 2

    async def are_all_sent():
        return (
            sum(bool(row.sent_at) for row in await harness.list_rows(OutboxMessage)) >= PLAN_COUNT
        )

    await wait_until(are_both_processes_sending)
    sms_gateway.is_replying.set()
    await wait_until(are_all_sent)
    assert len(await harness.list_rows(OutboxMessage)) == sms_gateway.requests.qsize() == PLAN_COUNT

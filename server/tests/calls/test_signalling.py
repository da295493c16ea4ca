import asyncio
from uuid import UUID, uuid4

import pytest

from porchlight.calls.models import ScheduleSlot
from porchlight.calls.service import end_calls_between, end_calls_of
from porchlight.notifications.models import Notification
from porchlight.users.models import CallMode
from tests.support.harness import INACTIVE_STATUSES
from tests.support.live_calls import connect_parties, list_call_states, send_ring


async def insert_slot(harness, member, **values):
    async with harness.runtime.open_context() as context:
        context.session.add(ScheduleSlot(user_id=UUID(member.id), **values))
    await harness.update_user(member, call_mode=CallMode.SCHEDULED)


async def list_missed_call_recipients(harness):
    notifications = await harness.list_rows(Notification)
    return [str(row.user_id) for row in notifications if row.target == "voicemail"]


async def test_callee_is_rung_with_the_callers_alias(parties, wren):
    call = await parties.place_call()

    assert await parties.callee.receive("call:ring") == {
        **call,
        "connectionId": parties.connection_id,
        "callerId": wren.id,
        "callerAlias": "wren",
    }


async def test_accepting_makes_the_call_active(harness, parties):
    await parties.start_call()

    assert await list_call_states(harness) == ["active"]


async def test_hanging_up_ends_the_call_for_the_other_side(harness, parties):
    call = await parties.start_call()

    await parties.callee.send("call:end", call)

    assert await parties.caller.receive("call:end") == call
    assert await list_call_states(harness) == ["ended"]


async def test_call_still_rings_after_29_seconds(harness, parties):
    await parties.place_call()

    await harness.advance_clock(seconds=29)

    assert await list_call_states(harness) == ["ringing"]


async def test_call_is_missed_after_30_seconds(harness, parties, otto):
    call = await parties.place_call()

    await harness.advance_clock(seconds=30)

    assert await parties.caller.receive("call:missed") == call
    assert await parties.callee.receive("call:end") == call
    assert await list_missed_call_recipients(harness) == [otto.id]


@pytest.mark.parametrize(("is_automatic", "state"), [(False, "declined"), (True, "missed")])
async def test_declined_call_looks_missed_to_the_caller(harness, parties, is_automatic, state):
    call = await parties.place_call()

    await parties.callee.send("call:decline", {**call, "isAutomatic": is_automatic})

    assert await parties.caller.receive("call:missed") == call
    assert await list_call_states(harness) == [state]


async def test_cancelled_call_is_a_missed_call_for_the_callee(harness, parties, otto):
    await parties.caller.send("call:end", await parties.place_call())

    assert await list_missed_call_recipients(harness) == [otto.id]


@pytest.mark.parametrize("call_mode", [CallMode.MACHINE, CallMode.SCHEDULED])
async def test_unavailable_callee_is_not_rung(harness, parties, otto, call_mode):
    await harness.update_user(otto, call_mode=call_mode)

    call = await parties.place_call()

    assert await parties.caller.receive("call:missed") == call
    assert await parties.callee.list_received("call:ring") == []


async def test_weekly_slot_rings_in_the_callees_time_zone(harness, parties, otto):
    await harness.update_user(otto, time_zone="Asia/Tokyo")
    await insert_slot(harness, otto, weekday=4, start_min=21 * 60, end_min=22 * 60)

    await parties.place_call()

    assert await list_call_states(harness) == ["ringing"]


async def test_one_off_slot_rings_only_for_its_connection(harness, parties, otto, sable):
    other_parties = await connect_parties(harness, sable, otto)
    await insert_slot(
        harness, otto, connection_id=UUID(parties.connection_id), starts_at=harness.now
    )

    await other_parties.place_call()
    await parties.place_call()

    rings = await parties.callee.list_received("call:ring")
    assert [ring["callerAlias"] for ring in rings] == ["wren"]


async def test_busy_callee_misses_a_second_call(harness, parties, otto, sable):
    await parties.start_call()

    await (await connect_parties(harness, sable, otto)).place_call()

    assert await list_call_states(harness) == ["active", "missed"]


async def test_member_in_a_call_cannot_place_another(harness, parties, otto, sable):
    await parties.start_call()
    connection_id = await harness.create_connection(otto, sable)

    assert await send_ring(parties.callee, connection_id) == "already_in_call"


async def test_crossing_calls_become_one_active_call(harness, parties):
    await asyncio.gather(
        send_ring(parties.caller, parties.connection_id),
        send_ring(parties.callee, parties.connection_id),
    )

    assert await list_call_states(harness) == ["active"]


async def test_only_one_of_two_devices_gets_the_call(harness, parties, otto):
    devices = [parties.callee, await harness.open_socket(otto)]
    call = await parties.place_call()

    await asyncio.gather(*(device.send("call:accept", call) for device in devices))

    outcomes = [
        (
            bool(await device.list_received("call:accept")),
            bool(await device.list_received("call:end")),
        )
        for device in devices
    ]
    assert sorted(outcomes) == [(False, True), (True, False)]


async def test_accepting_after_the_caller_hung_up_changes_nothing(harness, parties):
    call = await parties.place_call()
    await parties.caller.send("call:end", call)

    assert await parties.callee.send("call:accept", call) is None
    assert await list_call_states(harness) == ["missed"]


async def test_declining_after_accepting_changes_nothing(harness, parties):
    call = await parties.start_call()

    await parties.callee.send("call:decline", {**call, "isAutomatic": False})

    assert await list_call_states(harness) == ["active"]


async def test_caller_cannot_accept_their_own_call(parties):
    assert await parties.caller.send("call:accept", await parties.place_call()) == "forbidden"


@pytest.mark.parametrize("event_name", ["call:accept", "call:end", "call:sync"])
async def test_third_member_cannot_act_on_a_call(harness, parties, sable, event_name):
    call = await parties.place_call()

    assert await (await harness.open_socket(sable)).send(event_name, call) == "not_found"


async def test_member_outside_the_connection_cannot_call(harness, parties, sable):
    assert await send_ring(await harness.open_socket(sable), parties.connection_id) == "not_found"


async def test_blocked_member_cannot_call(harness, parties, wren, otto):
    await harness.insert_block(otto, wren)

    assert await send_ring(parties.caller, parties.connection_id) == "not_found"


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_member_cannot_be_called(harness, parties, otto, status):
    await harness.update_user(otto, status=status)

    assert await send_ring(parties.caller, parties.connection_id) == "not_found"


async def test_seventh_attempt_in_an_hour_is_refused(harness, parties, otto):
    await harness.update_user(otto, call_mode=CallMode.MACHINE)

    error_codes = [await send_ring(parties.caller, parties.connection_id) for _ in range(7)]

    assert error_codes == [None] * 6 + ["call_attempt_limit"]


async def test_ending_a_pairs_calls_offers_no_message(harness, parties, wren, otto):
    call = await parties.place_call()

    async with harness.runtime.open_context() as context:
        await end_calls_between(context, UUID(otto.id), UUID(wren.id))

    assert await parties.caller.receive("call:end") == call
    assert await parties.caller.list_received("call:missed") == []


async def test_ending_a_members_calls_leaves_other_calls(harness, parties):
    await parties.start_call()

    async with harness.runtime.open_context() as context:
        await end_calls_of(context, uuid4())

    assert await list_call_states(harness) == ["active"]

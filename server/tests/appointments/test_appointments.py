from datetime import timedelta

import pytest

from porchlight.appointments.models import Appointment
from porchlight.calls.models import ScheduleSlot
from porchlight.connections.models import Connection
from porchlight.users.models import CallMode
from tests.support.appointments import (
    APPOINTMENT_TIME,
    MEETING,
    create_appointment,
    post_appointment,
)
from tests.support.harness import (
    INACTIVE_STATUSES,
    START_TIME,
    create_idempotency_header,
    get_error,
)


@pytest.fixture
async def connection_id(harness, otto, wren):
    return await harness.create_connection(otto, wren)


@pytest.fixture
async def appointment_id(otto, connection_id):
    return await create_appointment(otto, connection_id)


async def post_action(member, appointment_id, action):
    return await member.post(f"/appointments/{appointment_id}/{action}")


async def list_states(member, **params):
    return [item["state"] for item in await member.get_items("/appointments", **params)]


async def test_invitee_sees_the_proposal(otto, wren, connection_id):
    await create_appointment(otto, connection_id, **MEETING, note="Bring the map")

    [item] = await wren.get_items("/appointments")
    assert (item["otherMember"]["alias"], item["isProposer"]) == ("otto", False)
    assert (item["location"], item["note"]) == ("Café Goldberg", "Bring the map")


async def test_notification_names_no_location(harness, otto, wren, connection_id):
    await create_appointment(otto, connection_id, **MEETING)

    assert harness.list_messages(wren.id)[0].endswith("otto suggested a time for a meeting.")


async def test_retried_proposal_makes_one_appointment(otto, connection_id):
    headers = create_idempotency_header()

    for _ in range(2):
        await create_appointment(otto, connection_id, headers=headers)

    assert await list_states(otto) == ["proposed"]


async def test_stranger_cannot_propose(sable, connection_id):
    assert get_error(await post_appointment(sable, connection_id)) == (404, "not_found")


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"startAt": START_TIME.isoformat()}, "appointment_in_past"),
        ({"startAt": (START_TIME + timedelta(days=366)).isoformat()}, "appointment_too_distant"),
        ({"kind": "meeting"}, "invalid_input"),
        ({"location": "The park"}, "invalid_input"),
        ({"note": "x" * 281}, "invalid_input"),
    ],
)
async def test_invalid_proposal_is_refused(otto, connection_id, overrides, expected_code):
    response = await post_appointment(otto, connection_id, **overrides)

    assert get_error(response) == (422, expected_code)


async def test_proposals_are_limited_to_twenty_a_day(otto, connection_id):
    for _ in range(20):
        await create_appointment(otto, connection_id)

    assert get_error(await post_appointment(otto, connection_id)) == (429, "appointment_limit")


async def test_list_filters_by_connection(harness, wren, sable, appointment_id):
    other_connection_id = await harness.create_connection(sable, wren)

    assert await list_states(wren, connectionId=other_connection_id) == []


async def test_acceptance_shows_for_both(otto, wren, appointment_id):
    await post_action(wren, appointment_id, "accept")

    assert await list_states(otto) == await list_states(wren) == ["accepted"]


async def test_proposer_cannot_accept(otto, appointment_id):
    assert get_error(await post_action(otto, appointment_id, "accept")) == (403, "forbidden")


@pytest.mark.parametrize("action", ["accept", "decline", "cancel"])
async def test_stranger_cannot_act(sable, appointment_id, action):
    assert get_error(await post_action(sable, appointment_id, action)) == (404, "not_found")


async def test_declined_proposal_leaves_the_list(otto, wren, appointment_id):
    await post_action(wren, appointment_id, "decline")

    assert await list_states(otto) == []


async def test_cancelled_proposal_cannot_be_accepted(otto, wren, appointment_id):
    await post_action(otto, appointment_id, "cancel")

    response = await post_action(wren, appointment_id, "accept")

    assert get_error(response) == (409, "appointment_closed")


async def test_proposal_lapses_at_its_start(harness, wren, appointment_id):
    await harness.advance_clock(days=1)

    response = await post_action(wren, appointment_id, "accept")

    assert get_error(response) == (409, "appointment_closed")
    assert await list_states(wren) == []


async def test_accepted_call_is_listed_until_it_ends(harness, wren, appointment_id):
    await post_action(wren, appointment_id, "accept")

    await harness.advance_clock(days=1, minutes=29)
    assert await list_states(wren) == ["accepted"]
    await harness.advance_clock(minutes=1)
    assert await list_states(wren) == []


async def test_cancelling_an_accepted_appointment_sends_an_email(
    harness, otto, wren, appointment_id
):
    await post_action(wren, appointment_id, "accept")

    await post_action(wren, appointment_id, "cancel")
    await harness.advance_clock()

    assert "wren cancelled a call" in harness.list_messages(otto.identifier)[0]


async def test_only_a_member_in_scheduled_mode_gets_a_one_off_slot(harness, wren, appointment_id):
    await harness.update_user(wren, call_mode=CallMode.SCHEDULED)

    await post_action(wren, appointment_id, "accept")

    [slot] = await harness.list_rows(ScheduleSlot)
    assert (str(slot.user_id), slot.starts_at) == (wren.id, APPOINTMENT_TIME)


async def test_meeting_adds_no_slot(harness, otto, wren, connection_id):
    await harness.update_user(wren, call_mode=CallMode.SCHEDULED)

    await post_action(wren, await create_appointment(otto, connection_id, **MEETING), "accept")

    assert await harness.list_rows(ScheduleSlot) == []


async def test_cancelling_removes_only_its_own_slot(harness, otto, wren, connection_id):
    await harness.update_user(wren, call_mode=CallMode.SCHEDULED)
    appointment_ids = [await create_appointment(otto, connection_id) for _ in range(2)]
    for appointment_id in appointment_ids:
        await post_action(wren, appointment_id, "accept")

    await post_action(otto, appointment_ids[0], "cancel")

    assert len(await harness.list_rows(ScheduleSlot)) == 1


async def test_block_hides_the_appointment(harness, otto, wren, appointment_id):
    await harness.insert_block(wren, otto)

    assert await list_states(otto) == await list_states(wren) == []


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_proposer_is_hidden(harness, otto, wren, appointment_id, status):
    await harness.update_user(otto, status=status)

    assert await list_states(wren) == []


async def test_appointment_is_deleted_with_its_connection(harness, appointment_id):
    await harness.delete_rows(Connection)

    assert await harness.list_rows(Appointment) == []


async def test_appointment_is_deleted_thirty_days_after_it_ends(harness, appointment_id):
    await harness.advance_clock(days=31, minutes=30)

    assert await harness.list_rows(Appointment) == []

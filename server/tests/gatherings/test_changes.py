import pytest

from tests.support.gatherings import list_pushes, request_invite, seat_guest, update_gathering
from tests.support.harness import get_error

NOTICE_TITLE = "A change of plan"


async def test_new_start_notifies_each_seated_guest_once(
    harness, host, otto, sable, full_gathering_id
):
    await update_gathering(host, full_gathering_id, startTime="20:00", address="Oranienstraße 25")

    assert [len(list_pushes(harness, guest, NOTICE_TITLE)) for guest in (otto, sable)] == [1, 1]


async def test_new_start_is_sent_by_sms(harness, host, gathering_id):
    guest = await harness.create_member("lark", "+447400123456")
    await seat_guest(host, guest, gathering_id)

    await update_gathering(host, gathering_id, startTime="20:00")
    await harness.advance_clock()

    [message] = harness.list_messages(guest.identifier)
    assert "Thursday 14 January, 20:00 to 22:30" in message


async def test_new_address_is_announced_without_being_named(harness, host, otto, full_gathering_id):
    await update_gathering(host, full_gathering_id, address="Oranienstraße 25")
    await harness.advance_clock()

    [message] = harness.list_messages(otto.identifier)
    assert "new address" in message
    assert "Oranienstraße" not in message


async def test_requester_is_not_notified(harness, host, wren, gathering_id):
    await request_invite(wren, gathering_id)

    await update_gathering(host, gathering_id, startTime="20:00")

    assert list_pushes(harness, wren, NOTICE_TITLE) == []


async def test_new_description_notifies_nobody(harness, host, otto, full_gathering_id):
    await update_gathering(host, full_gathering_id, description="Two big pots.")

    assert list_pushes(harness, otto, NOTICE_TITLE) == []


@pytest.mark.parametrize("overrides", [{"rules": ["Shoes off"]}, {"arrivalInstructions": "Knock"}])
async def test_minor_change_reaches_the_inbox_only(
    harness, host, otto, full_gathering_id, overrides
):
    await update_gathering(host, full_gathering_id, **overrides)
    await harness.advance_clock()

    assert len(list_pushes(harness, otto, NOTICE_TITLE)) == 1
    assert harness.list_messages(otto.identifier) == []


async def test_eleventh_change_of_time_in_a_day_is_refused(host, full_gathering_id):
    for minute in range(10):
        await update_gathering(host, full_gathering_id, startTime=f"20:0{minute}")

    response = await update_gathering(host, full_gathering_id, startTime="21:00")

    assert get_error(response) == (429, "gathering_change_limit")


async def test_arrival_instructions_reach_seated_guests_only(host, wren, otto, gathering_id):
    await update_gathering(host, gathering_id, arrivalInstructions="Door code 4711")
    await seat_guest(host, otto, gathering_id)
    await request_invite(wren, gathering_id)

    path = f"/gatherings/{gathering_id}"
    assert (await otto.get_json(path))["venue"]["arrivalInstructions"] == "Door code 4711"
    assert "Door code" not in (await wren.get(path)).text

from datetime import UTC, datetime

from icalendar import Calendar

from tests.support.gatherings import (
    MARKUP_TITLE,
    create_gathering,
    request_invite,
    update_gathering,
)
from tests.support.harness import get_error


async def download_event(member, gathering_id):
    response = await member.get(f"/gatherings/{gathering_id}/calendar.ics")
    [event] = Calendar.from_ical(response.raise_for_status().content).events
    return event


async def test_event_has_the_gathering_times(host, gathering_id):
    event = await download_event(host, gathering_id)

    assert event.start == datetime(2027, 1, 14, 18, 30, tzinfo=UTC)
    assert event.end == datetime(2027, 1, 14, 21, 30, tzinfo=UTC)


async def test_seated_guest_gets_the_address(otto, full_gathering_id):
    event = await download_event(otto, full_gathering_id)

    assert event["location"] == "Graefestraße 71, Kreuzberg"


async def test_requester_gets_the_neighbourhood_only(wren, gathering_id):
    await request_invite(wren, gathering_id)

    assert (await download_event(wren, gathering_id))["location"] == "Kreuzberg"


async def test_edit_keeps_the_uid_and_raises_the_sequence(host, gathering_id):
    original = await download_event(host, gathering_id)

    await update_gathering(host, gathering_id, startTime="20:00")

    edited = await download_event(host, gathering_id)
    assert edited["uid"] == original["uid"]
    assert edited["sequence"] > original["sequence"]


async def test_cancelled_gathering_is_a_cancelled_event(host, gathering_id):
    await host.post(f"/gatherings/{gathering_id}/cancel")

    assert (await download_event(host, gathering_id))["status"] == "CANCELLED"


async def test_title_is_literal(host):
    gathering_id = await create_gathering(host, title=MARKUP_TITLE)

    assert (await download_event(host, gathering_id))["summary"] == MARKUP_TITLE


async def test_invite_only_gathering_is_not_found(wren, private_gathering_id):
    response = await wren.get(f"/gatherings/{private_gathering_id}/calendar.ics")

    assert get_error(response) == (404, "not_found")

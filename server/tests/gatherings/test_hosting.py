import pytest

from tests.support.gatherings import (
    GATHERING,
    LONDON_ID,
    MARKUP_TITLE,
    create_gathering,
    list_guests,
    list_pushes,
    post_gathering,
    request_invite,
    seat_guest,
    update_gathering,
)
from tests.support.harness import create_idempotency_header, get_error


async def test_times_are_read_in_the_locality_time_zone(harness):
    host = await harness.create_member("lark", timeZone="America/New_York")

    gathering = (await post_gathering(host, startDate="2027-07-10", startTime="19:00")).json()

    assert (gathering["startAt"], gathering["timeZone"]) == (
        "2027-07-10T17:00:00Z",
        "Europe/Berlin",
    )


async def test_overnight_gathering_spans_the_end_of_summer_time(host):
    response = await post_gathering(
        host, localityId=LONDON_ID, startDate="2027-10-30", startTime="22:00", endTime="03:00"
    )

    assert response.json()["startAt"] == "2027-10-30T21:00:00Z"
    assert response.json()["endAt"] == "2027-10-31T03:00:00Z"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"startDate": "2027-03-28", "startTime": "02:30"}, "nonexistent_time"),
        ({"startTime": "12:59"}, "start_in_past"),
        ({"capacity": 1}, "invalid_input"),
        ({"capacity": 51}, "invalid_input"),
        ({"rules": ["Be kind"] * 11}, "invalid_input"),
        ({"rules": ["x" * 121]}, "invalid_input"),
        ({"title": "Soup\x00night"}, "invalid_input"),
        ({"arrivalInstructions": "x" * 501}, "invalid_input"),
    ],
)
async def test_invalid_gathering_is_refused(host, overrides, expected_code):
    assert get_error(await post_gathering(host, **overrides)) == (422, expected_code)


@pytest.mark.parametrize("title", [MARKUP_TITLE, "🍲" * 80])
async def test_title_is_stored_literally(host, title):
    assert (await post_gathering(host, title=title)).json()["title"] == title


async def test_retried_creation_makes_one_gathering(host):
    headers = create_idempotency_header()

    await host.post("/gatherings", json=GATHERING, headers=headers)
    await host.post("/gatherings", json=GATHERING, headers=headers)

    assert len(await host.get_items("/agenda", section="hosting")) == 1


async def test_host_has_at_most_30_upcoming_gatherings(host):
    for _ in range(30):
        await create_gathering(host)

    assert get_error(await post_gathering(host)) == (429, "hosted_gathering_limit")


async def test_only_the_host_edits(wren, gathering_id):
    assert get_error(await update_gathering(wren, gathering_id)) == (403, "forbidden")


async def test_capacity_cannot_drop_below_the_taken_seats(host, wren, otto, sable):
    gathering_id = await create_gathering(host, capacity=3)
    for guest in (wren, otto, sable):
        await seat_guest(host, guest, gathering_id)

    response = await update_gathering(host, gathering_id, capacity=2)

    assert get_error(response) == (422, "capacity_below_taken")


async def test_running_gathering_can_be_edited(harness, host, gathering_id):
    await harness.advance_clock(hours=7)

    assert (await update_gathering(host, gathering_id, endTime="23:30")).status_code == 200


async def test_ended_gathering_cannot_be_edited(harness, host, gathering_id):
    await harness.advance_clock(hours=10)

    assert get_error(await update_gathering(host, gathering_id)) == (409, "gathering_closed")


async def test_only_the_host_cancels(wren, gathering_id):
    assert get_error(await wren.post(f"/gatherings/{gathering_id}/cancel")) == (403, "forbidden")


async def test_cancelling_closes_at_the_start(harness, host, gathering_id):
    await harness.advance_clock(minutes=390)

    response = await host.post(f"/gatherings/{gathering_id}/cancel")

    assert get_error(response) == (409, "gathering_started")


async def test_cancellation_withdraws_every_invite(host, wren, otto, gathering_id):
    await seat_guest(host, wren, gathering_id)
    await request_invite(otto, gathering_id)

    await host.post(f"/gatherings/{gathering_id}/cancel")

    assert await list_guests(host, gathering_id, is_seated=True) == []
    assert await list_guests(host, gathering_id, is_seated=False) == []


async def test_repeated_cancellation_notifies_a_guest_once(harness, host, wren, gathering_id):
    await seat_guest(host, wren, gathering_id)

    await host.post(f"/gatherings/{gathering_id}/cancel")
    await host.post(f"/gatherings/{gathering_id}/cancel")

    assert len(list_pushes(harness, wren, "Gathering cancelled")) == 1


async def test_cancellation_is_emailed_literally_to_seated_guests_only(harness, host, wren, otto):
    gathering_id = await create_gathering(host, title=MARKUP_TITLE)
    await seat_guest(host, wren, gathering_id)
    await request_invite(otto, gathering_id)

    await host.post(f"/gatherings/{gathering_id}/cancel")
    await harness.advance_clock()

    assert harness.list_messages(wren.identifier) == [f"Porchlight: “{MARKUP_TITLE}” is cancelled."]
    assert harness.list_messages(otto.identifier) == []

import asyncio

import pytest

from porchlight.gatherings.invites import REQUEST_LIMIT
from tests.support.gatherings import (
    GATHERING,
    create_request,
    list_guests,
    request_invite,
    seat_guest,
    update_gathering,
)
from tests.support.harness import get_error


async def test_request_needs_accepted_rules(wren, gathering_id):
    response = await request_invite(wren, gathering_id, rulesAccepted=False)

    assert get_error(response) == (422, "invalid_input")


async def test_request_for_outdated_rules_is_refused(host, wren, gathering_id):
    await update_gathering(host, gathering_id, rules=["Shoes off"])

    assert get_error(await request_invite(wren, gathering_id)) == (409, "rules_changed")


async def test_host_cannot_request_a_seat(host, gathering_id):
    assert get_error(await request_invite(host, gathering_id)) == (403, "forbidden")


async def test_repeated_request_notifies_the_host_once(harness, host, wren, gathering_id):
    await request_invite(wren, gathering_id)
    await request_invite(wren, gathering_id)

    assert len(harness.list_messages(host.id)) == 1


async def test_requester_does_not_see_the_address(wren, gathering_id):
    await request_invite(wren, gathering_id)

    assert GATHERING["address"] not in (await wren.get(f"/gatherings/{gathering_id}")).text


async def test_approved_guest_sees_the_address(host, wren, gathering_id):
    await seat_guest(host, wren, gathering_id)

    detail = await wren.get_json(f"/gatherings/{gathering_id}")
    assert detail["venue"]["address"] == GATHERING["address"]


async def test_approval_reaches_the_guest_live(harness, host, wren, gathering_id):
    socket = await harness.open_socket(wren)

    await seat_guest(host, wren, gathering_id)

    [push] = await socket.list_received("notification:new")
    assert push["data"] == {"target": "gathering", "targetId": gathering_id}


async def test_withdrawal_takes_the_address_away(host, wren, gathering_id):
    await seat_guest(host, wren, gathering_id)

    await wren.delete(f"/gatherings/{gathering_id}/invite")

    assert (await wren.get_json(f"/gatherings/{gathering_id}"))["venue"] is None


async def test_only_the_host_approves(host, wren, gathering_id):
    invite_path = await create_request(host, wren, gathering_id)

    assert get_error(await wren.post(f"{invite_path}/approve")) == (403, "forbidden")


async def test_only_the_host_lists_guests(wren, gathering_id):
    response = await wren.get(f"/gatherings/{gathering_id}/guests", params={"isSeated": True})

    assert get_error(response) == (403, "forbidden")


async def test_full_gathering_takes_no_request(wren, full_gathering_id):
    assert get_error(await request_invite(wren, full_gathering_id)) == (409, "gathering_full")


async def test_withdrawal_reopens_the_seat(otto, full_gathering_id):
    await otto.delete(f"/gatherings/{full_gathering_id}/invite")

    assert (await otto.get_json(f"/gatherings/{full_gathering_id}"))["state"] == "open"


async def test_ten_concurrent_approvals_fill_exactly_two_seats(harness, host, gathering_id):
    guests = [await harness.create_member(f"guest{index}") for index in range(10)]
    invite_paths = [await create_request(host, guest, gathering_id) for guest in guests]

    responses = await asyncio.gather(*(host.post(f"{path}/approve") for path in invite_paths))

    assert sorted(response.status_code for response in responses) == [204] * 2 + [409] * 8
    assert len(await list_guests(host, gathering_id, is_seated=True)) == 2
    assert len(await list_guests(host, gathering_id, is_seated=False)) == 8


async def test_concurrent_approvals_of_one_guest_take_one_seat(host, wren, gathering_id):
    invite_path = await create_request(host, wren, gathering_id)

    await asyncio.gather(*(host.post(f"{invite_path}/approve") for _ in range(5)))

    assert (await host.get_json(f"/gatherings/{gathering_id}"))["availableSeatCount"] == 1


async def test_guest_who_withdrew_may_ask_again(wren, gathering_id):
    await request_invite(wren, gathering_id)
    await wren.delete(f"/gatherings/{gathering_id}/invite")

    assert (await request_invite(wren, gathering_id)).status_code == 204


async def test_declined_guest_may_not_ask_again(host, wren, gathering_id):
    await host.post(f"{await create_request(host, wren, gathering_id)}/decline")
    await wren.delete(f"/gatherings/{gathering_id}/invite")

    assert get_error(await request_invite(wren, gathering_id)) == (409, "invite_declined")


async def test_host_is_warned_of_a_block_between_guests(
    harness, host, wren, otto, sable, gathering_id
):
    await seat_guest(host, otto, gathering_id)
    await harness.insert_block(otto, wren)
    await request_invite(wren, gathering_id)
    await request_invite(sable, gathering_id)

    requests = await list_guests(host, gathering_id, is_seated=False)

    warnings = {row["profile"]["alias"]: row["hasBlockWithGuest"] for row in requests}
    assert warnings == {"wren": True, "sable": False}


@pytest.mark.parametrize(
    ("minutes", "expected_status"), [(329, 409), (330, 204), (569, 204), (570, 409)]
)
async def test_check_in_runs_from_an_hour_before_until_the_end(
    harness, host, wren, gathering_id, minutes, expected_status
):
    await seat_guest(host, wren, gathering_id)
    await harness.advance_clock(minutes=minutes)

    assert (await wren.post(f"/gatherings/{gathering_id}/check-in")).status_code == expected_status


@pytest.mark.parametrize(("earlier_request_count", "status_code"), [(29, 204), (30, 429)])
async def test_requests_are_limited_to_30_a_day(
    harness, wren, gathering_id, earlier_request_count, status_code
):
    async with harness.runtime.open_context() as context:
        for _ in range(earlier_request_count):
            REQUEST_LIMIT.record(context, wren.id)

    assert (await request_invite(wren, gathering_id)).status_code == status_code

import asyncio
from uuid import UUID

import pytest

from porchlight.gatherings.departures import release_seats
from tests.support.gatherings import (
    HIDDEN_REASONS,
    hide_member,
    list_guests,
    list_pushes,
    subscribe_to_seat,
    update_gathering,
)
from tests.support.harness import get_error


@pytest.fixture
async def count_notices(harness, wren, full_gathering_id):
    """Subscribe wren, and return a function that counts the notices that this produced."""
    (await subscribe_to_seat(wren, full_gathering_id)).raise_for_status()
    return lambda: len(list_pushes(harness, wren, "A seat has opened"))


async def test_subscription_is_not_a_request(wren, gathering_id, count_notices):
    detail = await wren.get_json(f"/gatherings/{gathering_id}")

    assert (detail["hasSeatSubscription"], detail["inviteState"]) == (True, None)


async def test_open_gathering_takes_no_subscription(wren, gathering_id):
    assert get_error(await subscribe_to_seat(wren, gathering_id)) == (409, "seat_available")


async def test_seated_guest_cannot_subscribe(otto, full_gathering_id):
    assert get_error(await subscribe_to_seat(otto, full_gathering_id)) == (403, "forbidden")


async def test_added_seats_reopen_and_notify_once(host, gathering_id, count_notices):
    response = await update_gathering(host, gathering_id, capacity=3)
    await update_gathering(host, gathering_id, capacity=4)

    assert response.json()["state"] == "open"
    assert count_notices() == 1


async def test_concurrent_withdrawals_notify_once(otto, sable, gathering_id, count_notices):
    path = f"/gatherings/{gathering_id}/invite"

    await asyncio.gather(otto.delete(path), sable.delete(path))

    assert count_notices() == 1


async def test_removal_notifies(host, gathering_id, count_notices):
    guest, _ = await list_guests(host, gathering_id, is_seated=True)

    await host.post(f"/gatherings/{gathering_id}/guests/{guest['inviteId']}/decline")

    assert count_notices() == 1


async def test_released_seat_notifies(harness, otto, count_notices):
    async with harness.runtime.open_context() as context:
        await release_seats(context, UUID(otto.id))

    assert count_notices() == 1


async def test_edit_that_frees_no_seat_does_not_notify(host, gathering_id, count_notices):
    await update_gathering(host, gathering_id, capacity=2, title="Stew night")

    assert count_notices() == 0


async def test_cancellation_does_not_notify(host, gathering_id, count_notices):
    await host.post(f"/gatherings/{gathering_id}/cancel")

    assert count_notices() == 0


async def test_unsubscribed_member_is_not_notified(host, wren, gathering_id, count_notices):
    await wren.delete(f"/gatherings/{gathering_id}/seat-subscription")

    await update_gathering(host, gathering_id, capacity=3)

    assert count_notices() == 0


async def test_subscriber_without_access_is_not_notified(host, gathering_id, count_notices):
    await update_gathering(host, gathering_id, capacity=3, visibility="invite")

    assert count_notices() == 0


@pytest.mark.parametrize("reason", HIDDEN_REASONS)
async def test_hidden_subscriber_is_not_notified(
    harness, host, wren, gathering_id, count_notices, reason
):
    await hide_member(harness, wren, host, reason)

    await update_gathering(host, gathering_id, capacity=3)

    assert count_notices() == 0

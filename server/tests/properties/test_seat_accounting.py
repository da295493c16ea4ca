import asyncio

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.core.rate_limits import RateLimitHit
from porchlight.gatherings.models import SEATED_STATES, Gathering, Invite
from porchlight.users.models import Block
from tests.support.gatherings import (
    create_gathering,
    create_request,
    request_invite,
    update_gathering,
)
from tests.support.moderation import post_block

GUEST_COUNT = 4
# Check-in is open from the start of the test.
TIMES = {"startTime": "13:30", "endTime": "16:30"}
ACTION_NAMES = ["approve"] * 4 + ["request", "withdraw", "decline", "check-in", "block", "resize"]

actions = st.tuples(st.sampled_from(ACTION_NAMES), st.integers(0, GUEST_COUNT - 1))
concurrent_batches = st.lists(st.lists(actions, min_size=2, max_size=4), min_size=2, max_size=4)


@pytest.fixture
async def guests(harness):
    return [await harness.create_member(f"guest{index}") for index in range(GUEST_COUNT)]


@settings(max_examples=12)
@given(batches=concurrent_batches)
async def test_seat_count_equals_the_seated_guests(harness, wren, guests, batches):
    await harness.delete_rows(Gathering, Block, RateLimitHit)
    gathering_id = await create_gathering(wren, capacity=2, **TIMES)
    invite_paths = [await create_request(wren, guest, gathering_id) for guest in guests]

    def send_action(name, index):
        match name:
            case "request":
                return request_invite(guests[index], gathering_id)
            case "withdraw":
                return guests[index].delete(f"/gatherings/{gathering_id}/invite")
            case "block":
                return post_block(guests[index], wren.id)
            case "resize":
                return update_gathering(wren, gathering_id, capacity=2 + index % 2, **TIMES)
            case _:
                return wren.post(f"{invite_paths[index]}/{name}")

    for batch in batches:
        responses = await asyncio.gather(*(send_action(*action) for action in batch))

        [gathering] = await harness.list_rows(Gathering)
        invites = await harness.list_rows(Invite)
        assert [response.text for response in responses if response.is_server_error] == []
        assert gathering.taken_seat_count == sum(row.state in SEATED_STATES for row in invites)
        assert gathering.taken_seat_count <= gathering.capacity

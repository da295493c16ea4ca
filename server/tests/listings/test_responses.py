import asyncio

import pytest

from porchlight.connections.models import Connection, ConnectionSource
from porchlight.listings.responses import RESPONSE_LIMIT
from tests.support.harness import INACTIVE_STATUSES, PROFILE, get_error
from tests.support.listings import create_listing, create_response, send_response


@pytest.fixture
async def listing_id(wren):
    return await create_listing(wren, kind="friend", isGroup=True)


@pytest.fixture
async def response_path(wren, otto, listing_id):
    return f"/listing-responses/{await create_response(wren, otto, listing_id)}"


async def get_pending_count(owner):
    return (await owner.get_json("/listing-responses/pending-count"))["count"]


@pytest.mark.usefixtures("response_path")
async def test_owner_sees_the_senders_bio(wren):
    [response] = await wren.get_items("/listing-responses")

    assert response["sender"]["bio"] == PROFILE["bio"]


@pytest.mark.usefixtures("response_path")
async def test_notification_names_no_listing(harness, wren):
    assert harness.list_messages(wren.id) == ["You have a reply: otto wrote to you."]


@pytest.mark.usefixtures("response_path")
async def test_own_listing_counts_its_pending_responses(wren):
    [listing] = await wren.get_items("/me/listings")

    assert listing["pendingResponseCount"] == 1


@pytest.mark.usefixtures("response_path")
async def test_third_member_sees_no_response(sable, listing_id):
    assert (await sable.get_json(f"/listings/{listing_id}"))["sentResponse"] is None
    assert await sable.get_items("/listing-responses") == []


@pytest.mark.parametrize("text", [" ", "x" * 501])
async def test_invalid_text_is_refused(otto, listing_id, text):
    assert get_error(await send_response(otto, listing_id, text)) == (422, "invalid_input")


async def test_owner_cannot_respond(wren, listing_id):
    assert get_error(await send_response(wren, listing_id)) == (403, "forbidden")


async def test_paused_listing_takes_no_response(wren, otto, listing_id):
    await wren.post(f"/listings/{listing_id}/pause")

    assert get_error(await send_response(otto, listing_id)) == (404, "not_found")


async def test_blocked_member_cannot_respond(harness, wren, otto, listing_id):
    await harness.insert_block(wren, otto)

    assert get_error(await send_response(otto, listing_id)) == (404, "not_found")


async def test_concurrent_retries_notify_once(harness, wren, otto, listing_id):
    responses = await asyncio.gather(*(send_response(otto, listing_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [204] * 3
    assert len(harness.list_messages(wren.id)) == 1


@pytest.mark.usefixtures("response_path")
async def test_second_response_is_refused(otto, listing_id):
    response = await send_response(otto, listing_id, "One more thing.")

    assert get_error(response) == (409, "already_responded")


async def test_responses_are_limited_to_30_a_day(harness, otto, listing_id):
    async with harness.runtime.open_context() as context:
        for _ in range(30):
            RESPONSE_LIMIT.record(context, otto.id)

    assert get_error(await send_response(otto, listing_id)) == (429, "listing_response_limit")


async def test_accepting_forms_a_connection(harness, wren, response_path):
    response = await wren.post(f"{response_path}/accept")

    [connection] = await harness.list_rows(Connection)
    assert response.json() == {"connectionId": str(connection.id)}
    assert connection.source == ConnectionSource.LISTING


async def test_sender_sees_the_acceptance(wren, otto, listing_id, response_path):
    await wren.post(f"{response_path}/accept")

    assert (await otto.get_json(f"/listings/{listing_id}"))["sentResponse"]["isAccepted"]


async def test_owner_can_accept_many_responses(wren, sable, listing_id, response_path):
    second_id = await create_response(wren, sable, listing_id)

    await wren.post(f"{response_path}/accept")
    await wren.post(f"/listing-responses/{second_id}/accept")

    assert len(await wren.get_items("/connections")) == 2


async def test_connected_pair_keeps_its_connection(harness, wren, otto, response_path):
    connection_id = await harness.create_connection(wren, otto)

    assert (await wren.post(f"{response_path}/accept")).json() == {"connectionId": connection_id}


async def test_retried_acceptance_returns_the_same_connection(wren, response_path):
    first, second = await asyncio.gather(*(wren.post(f"{response_path}/accept") for _ in range(2)))

    assert first.raise_for_status().json() == second.json()


async def test_accepting_again_does_not_restore_a_removed_connection(harness, wren, response_path):
    await wren.post(f"{response_path}/accept")
    await harness.delete_rows(Connection)

    assert get_error(await wren.post(f"{response_path}/accept")) == (409, "conflict")


async def test_accepted_response_cannot_be_ignored(wren, response_path):
    await wren.post(f"{response_path}/accept")

    assert get_error(await wren.post(f"{response_path}/ignore")) == (409, "conflict")


@pytest.mark.parametrize("action", ["accept", "ignore"])
async def test_only_the_owner_can_decide(otto, response_path, action):
    assert get_error(await otto.post(f"{response_path}/{action}")) == (404, "not_found")


async def test_ignored_response_looks_pending_to_its_sender(
    harness, wren, otto, listing_id, response_path
):
    expected_listing = await otto.get_json(f"/listings/{listing_id}")

    await wren.post(f"{response_path}/ignore")

    assert await otto.get_json(f"/listings/{listing_id}") == expected_listing
    assert harness.list_messages(otto.id) == []


async def test_ignoring_moves_the_response_out_of_pending(wren, response_path):
    await wren.post(f"{response_path}/ignore")

    assert await get_pending_count(wren) == 0
    assert len(await wren.get_items("/listing-responses", state="ignored")) == 1


async def test_ignored_response_cannot_be_accepted(wren, response_path):
    await wren.post(f"{response_path}/ignore")

    assert get_error(await wren.post(f"{response_path}/accept")) == (409, "conflict")


async def assert_response_is_hidden(owner, response_path):
    assert await owner.get_items("/listing-responses") == []
    assert await get_pending_count(owner) == 0
    assert get_error(await owner.post(f"{response_path}/accept")) == (404, "not_found")


async def test_response_is_hidden_after_a_block(harness, wren, otto, response_path):
    await harness.insert_block(otto, wren)

    await assert_response_is_hidden(wren, response_path)


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_response_of_an_inactive_member_is_hidden(harness, wren, otto, response_path, status):
    await harness.update_user(otto, status=status)

    await assert_response_is_hidden(wren, response_path)

import asyncio
from uuid import UUID

import pytest

from porchlight.listings.models import Listing, ListingResponse
from porchlight.listings.service import MAX_ACTIVE_LISTING_COUNT, remove_listing
from tests.support.gatherings import KREUZBERG_CELL
from tests.support.harness import create_idempotency_header, get_error
from tests.support.listings import (
    LISTING,
    create_listing,
    create_response,
    list_listing_ids,
    post_listing,
)


@pytest.fixture
async def listing_id(wren):
    return await create_listing(wren)


async def get_state(owner):
    [listing] = await owner.get_items("/me/listings")
    return listing["state"]


async def fill_active_limit(owner):
    for _ in range(MAX_ACTIVE_LISTING_COUNT):
        await create_listing(owner)


@pytest.mark.parametrize(
    "overrides",
    [
        {"headline": " "},
        {"headline": "x" * 81},
        {"body": "x" * 1001},
        {"body": "a\x00b"},
        {"interests": ["alchemy"]},
        {"geohash5": KREUZBERG_CELL},
        {"kind": "date", "isGroup": True},
    ],
)
async def test_invalid_listing_is_refused(wren, overrides):
    assert get_error(await post_listing(wren, **overrides)) == (422, "invalid_input")


async def test_body_length_counts_code_points(wren):
    assert (await post_listing(wren, body="🍞" * 1000)).status_code == 201


async def test_retried_create_makes_one_listing(wren):
    headers = create_idempotency_header()

    for _ in range(2):
        (await wren.post("/listings", json=LISTING, headers=headers)).raise_for_status()

    assert len(await wren.get_items("/me/listings")) == 1


async def test_concurrent_creates_stop_at_the_active_limit(wren):
    responses = await asyncio.gather(*(post_listing(wren) for _ in range(8)))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(429, "active_listing_limit")] * 3


async def test_edit_changes_what_others_read(wren, otto, listing_id):
    await wren.put(f"/listings/{listing_id}", json={**LISTING, "headline": "Second draft"})

    assert (await otto.get_json(f"/listings/{listing_id}"))["headline"] == "Second draft"


async def test_edit_sets_updated_at(harness, wren, listing_id):
    await harness.advance_clock(hours=1)

    await wren.put(f"/listings/{listing_id}", json=LISTING)

    [listing] = await harness.list_rows(Listing)
    assert listing.updated_at == harness.now


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PUT", ""), ("DELETE", ""), ("POST", "/pause"), ("POST", "/resume"), ("POST", "/renew")],
)
async def test_only_the_owner_can_change_a_listing(otto, listing_id, method, suffix):
    response = await otto.request(method, f"/listings/{listing_id}{suffix}", json=LISTING)

    assert get_error(response) == (404, "not_found")


async def test_paused_listing_is_visible_only_to_its_owner(wren, otto, listing_id):
    await wren.post(f"/listings/{listing_id}/pause")

    assert await list_listing_ids(otto) == []
    assert (await otto.get(f"/listings/{listing_id}")).status_code == 404
    assert (await wren.get(f"/listings/{listing_id}")).status_code == 200


async def test_resumed_listing_is_listed_again(wren, otto, listing_id):
    await wren.post(f"/listings/{listing_id}/pause")

    await wren.post(f"/listings/{listing_id}/resume")

    assert await list_listing_ids(otto) == [listing_id]


async def test_resuming_respects_the_active_limit(wren, listing_id):
    await wren.post(f"/listings/{listing_id}/pause")
    await fill_active_limit(wren)

    response = await wren.post(f"/listings/{listing_id}/resume")

    assert get_error(response) == (429, "active_listing_limit")


async def test_listing_expires_after_30_days_without_the_job(harness, wren, otto, listing_id):
    harness.advance_clock_without_jobs(days=30)

    assert await list_listing_ids(otto) == []
    assert await get_state(wren) == "expired"


async def test_expired_listing_cannot_be_resumed(harness, wren, listing_id):
    await harness.advance_clock(days=30)

    assert get_error(await wren.post(f"/listings/{listing_id}/resume")) == (409, "listing_expired")


async def test_renewing_restarts_the_lifetime(harness, wren, listing_id):
    await harness.advance_clock(days=20)

    await wren.post(f"/listings/{listing_id}/renew")
    await harness.advance_clock(days=20)

    assert await get_state(wren) == "active"


async def test_renewing_an_active_listing_keeps_its_position(harness, wren, listing_id):
    await harness.advance_clock(hours=1)
    newer_id = await create_listing(wren)
    await harness.advance_clock(hours=1)

    await wren.post(f"/listings/{listing_id}/renew")

    assert await list_listing_ids(wren) == [newer_id, listing_id]


async def test_renewing_publishes_an_expired_listing(harness, wren, listing_id):
    await harness.advance_clock(days=30)

    await wren.post(f"/listings/{listing_id}/renew")

    assert await list_listing_ids(wren) == [listing_id]


async def test_renewing_an_expired_listing_respects_the_active_limit(harness, wren, listing_id):
    await harness.advance_clock(days=30)
    await fill_active_limit(wren)

    response = await wren.post(f"/listings/{listing_id}/renew")

    assert get_error(response) == (429, "active_listing_limit")


@pytest.mark.usefixtures("listing_id")
@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (90, 0)])
async def test_listing_is_deleted_60_days_after_expiry(harness, age_days, expected_count):
    await harness.advance_clock(days=age_days)

    assert len(await harness.list_rows(Listing)) == expected_count


async def test_deleting_a_listing_deletes_its_responses(harness, wren, otto, listing_id):
    await create_response(wren, otto, listing_id)

    await wren.delete(f"/listings/{listing_id}")

    assert await harness.list_rows(ListingResponse) == []


async def test_remove_listing_needs_no_owner(harness, wren, listing_id):
    async with harness.runtime.open_context() as context:
        await remove_listing(context, UUID(listing_id))

    assert await wren.get_items("/me/listings") == []

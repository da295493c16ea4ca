from uuid import uuid4

import pytest
from sqlalchemy import text

from porchlight.listings.schemas import NewListing
from porchlight.listings.service import build_listing
from porchlight.users.models import User
from tests.support.harness import INACTIVE_STATUSES, get_error
from tests.support.listings import LISTING, create_listing, get_listing_page, list_listing_ids

# The centre of this cell is about 15 km north of Kreuzberg.
NORTHERN_CELL = "u33e9"


async def test_listing_shows_the_public_profile_and_no_location(wren, otto):
    await create_listing(otto)

    [listing] = (await get_listing_page(wren))["items"]

    assert set(listing["owner"]) == {"id", "alias", "publicInterests"}
    assert set(listing) == {
        *("id", "kind", "isGroup", "headline", "body", "interests"),
        *("publishedAt", "owner", "isOwner", "sentResponse"),
    }


async def test_kinds_are_listed_separately(wren, otto):
    await create_listing(otto, kind="date")
    friend_id = await create_listing(otto, kind="friend")

    assert await list_listing_ids(wren, kind="friend") == [friend_id]


@pytest.mark.parametrize(("radius_km", "expected_count"), [(5, 0), (10, 0), (25, 1)])
async def test_radius_is_measured_to_the_cell_centre(wren, otto, radius_km, expected_count):
    await create_listing(otto, geohash5=NORTHERN_CELL)

    assert len(await list_listing_ids(wren, radiusKm=radius_km)) == expected_count


async def test_interest_filter_matches_any_interest(wren, otto):
    tea_id = await create_listing(otto, interests=["tea", "art"])
    dogs_id = await create_listing(otto, interests=["dogs"])
    await create_listing(otto, interests=["yoga"])

    assert set(await list_listing_ids(wren, interests=["tea", "dogs"])) == {tea_id, dogs_id}


async def test_pages_merge_cells_newest_first(harness, wren, otto):
    listing_ids = []
    for geohash5 in (LISTING["geohash5"], NORTHERN_CELL, LISTING["geohash5"]):
        listing_ids.append(await create_listing(otto, geohash5=geohash5))
        await harness.advance_clock(minutes=1)

    first_page = await get_listing_page(wren, radiusKm=25, limit=2)
    second_page_ids = await list_listing_ids(wren, radiusKm=25, cursor=first_page["nextCursor"])

    assert [listing["id"] for listing in first_page["items"]] + second_page_ids == listing_ids[::-1]


async def test_block_hides_listings_in_both_directions(harness, wren, otto):
    wren_listing_id = await create_listing(wren)
    otto_listing_id = await create_listing(otto)

    await harness.insert_block(wren, otto)

    assert await list_listing_ids(wren) == [wren_listing_id]
    assert await list_listing_ids(otto) == [otto_listing_id]


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_listing_of_an_inactive_member_is_hidden(harness, wren, otto, status):
    listing_id = await create_listing(otto)

    await harness.update_user(otto, status=status)

    assert await list_listing_ids(wren) == []
    assert get_error(await wren.get(f"/listings/{listing_id}")) == (404, "not_found")


async def insert_listings(harness, owner, listing_count):
    async with harness.runtime.open_context() as context:
        user = await context.session.get(User, owner.id)
        values = NewListing.model_validate(LISTING)
        context.session.add_all(
            build_listing(uuid4(), user, values, context.now) for _ in range(listing_count)
        )
        await context.session.flush()
        await context.session.execute(text("ANALYZE listings"))


async def explain_listing_page(harness, viewer):
    """Return the executed plan of the statement that reads one page."""
    with harness.record_statements() as statements:
        await get_listing_page(viewer)

    [(statement, parameters)] = [row for row in statements if "FROM listings" in row[0]]
    async with harness.runtime.engine.connect() as connection:
        result = await connection.exec_driver_sql(
            f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}", parameters
        )
    return result.scalar_one()[0]["Plan"]


def count_listing_rows_read(plan):
    row_count = sum(count_listing_rows_read(child) for child in plan.get("Plans", []))
    if plan.get("Relation Name") == "listings":
        rows_per_loop = plan["Actual Rows"] + plan.get("Rows Removed by Filter", 0)
        row_count += rows_per_loop * plan["Actual Loops"]
    return row_count


async def test_page_reads_few_rows_of_a_crowded_cell(harness, wren, otto):
    await insert_listings(harness, otto, 5000)

    plan = await explain_listing_page(harness, wren)

    assert count_listing_rows_read(plan) < 100

import pytest

from porchlight.core.geohash import Point, encode_cell, get_cell_centre
from porchlight.gatherings.models import Gathering
from porchlight.users.models import UserStatus
from tests.support.gatherings import GATHERING, KREUZBERG_CELL, create_gathering, list_feed
from tests.support.harness import get_error

# Due north of Kreuzberg: one degree of latitude is 111.2 km.
PIN_AT_8_KM = {"lat": 52.5717, "lng": 13.4034}


async def list_titles(viewer, **search):
    return [gathering["title"] for gathering in await list_feed(viewer, **search)]


async def test_feed_is_sorted_by_start_time(wren, otto):
    await create_gathering(otto, title="Later", startDate="2027-01-16")
    await create_gathering(otto, title="Sooner", startDate="2027-01-15")

    assert await list_titles(wren) == ["Sooner", "Later"]


@pytest.mark.parametrize(("radius_km", "expected_count"), [(5, 0), (10, 1), (25, 1)])
async def test_feed_keeps_to_the_radius(wren, otto, radius_km, expected_count):
    await create_gathering(otto, pin=PIN_AT_8_KM)

    assert len(await list_feed(wren, radius_km=radius_km)) == expected_count


async def test_feed_reaches_across_the_antimeridian(wren, otto):
    await create_gathering(otto, pin={"lat": -16.8, "lng": -179.99})

    assert len(await list_feed(wren, encode_cell(Point(-16.8, 179.99), 6))) == 1


async def test_feed_holds_no_address_or_pin(wren, otto):
    await create_gathering(otto, pin={"lat": 52.49871, "lng": 13.40412})

    feed = str(await list_feed(wren))

    assert GATHERING["title"] in feed
    assert GATHERING["address"] not in feed
    assert "52.49" not in feed


async def test_search_position_is_the_centre_of_the_pins_cell(harness, otto):
    pin = {"lat": 52.49871, "lng": 13.40412}

    await create_gathering(otto, pin=pin)

    [gathering] = await harness.list_rows(Gathering)
    expected_position = get_cell_centre(encode_cell(Point(**pin), 6))
    assert Point(gathering.search_lat, gathering.search_lng) == expected_position


async def test_feed_refuses_a_cell_finer_than_six_characters(wren):
    response = await wren.get("/feed", params={"geohash": f"{KREUZBERG_CELL}0", "radiusKm": 5})

    assert get_error(response) == (422, "invalid_input")


async def test_invite_only_gathering_is_left_out(wren, otto):
    await create_gathering(otto, visibility="invite")

    assert await list_feed(wren) == []


async def test_cancelled_gathering_is_left_out(wren, otto):
    await otto.post(f"/gatherings/{await create_gathering(otto)}/cancel")

    assert await list_feed(wren) == []


async def test_started_gathering_is_left_out(harness, wren, otto):
    await create_gathering(otto)
    await harness.advance_clock(hours=6.5)

    assert await list_feed(wren) == []


async def test_hidden_hosts_do_not_shorten_a_page(harness, wren, otto, sable):
    await create_gathering(otto, startDate="2027-01-15")
    await create_gathering(otto, startDate="2027-01-15")
    await create_gathering(sable, title="Visible", startDate="2027-01-16")
    await harness.update_user(otto, status=UserStatus.SUSPENDED)

    items = await wren.get_items("/feed", geohash=KREUZBERG_CELL, radiusKm=5, limit=1)

    assert [item["title"] for item in items] == ["Visible"]


async def test_pages_cover_equal_start_times_once(wren, otto):
    expected_ids = sorted([await create_gathering(otto) for _ in range(5)])

    pages = await wren.get_pages("/feed", geohash=KREUZBERG_CELL, radiusKm=5, limit=2)

    assert [item["id"] for page in pages for item in page] == expected_ids


async def test_query_count_does_not_grow_with_the_page(harness, wren, otto):
    await create_gathering(otto)
    with harness.record_statements() as statements_for_one:
        await list_feed(wren)
    for _ in range(9):
        await create_gathering(otto)

    with harness.record_statements() as statements_for_ten:
        await list_feed(wren)

    assert len(statements_for_ten) == len(statements_for_one)

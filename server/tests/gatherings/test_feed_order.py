"""The feed reads cell by cell. Its pages must equal one plain filter and sort of all the rows."""

import math
from datetime import timedelta
from random import Random
from uuid import UUID

import pytest

from porchlight.core.geohash import EARTH_RADIUS_KM, Point, RadiusKm, get_cell_centre
from porchlight.core.grid import get_grid_cell
from porchlight.gatherings.models import Gathering
from tests.support.gatherings import KREUZBERG_CELL, create_gathering

CENTRE = get_cell_centre(KREUZBERG_CELL)


def get_distance_km(gathering):
    """Use the haversine formula, which the server does not."""
    lat, centre_lat = math.radians(gathering.search_lat), math.radians(CENTRE.lat)
    lng_difference = math.radians(gathering.search_lng - CENTRE.lng)
    haversine = (
        math.sin((lat - centre_lat) / 2) ** 2
        + math.cos(lat) * math.cos(centre_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


async def insert_scattered_gatherings(harness, host, row_count):
    """Copy one gathering to random positions and to few start times, so that many times tie."""
    await create_gathering(host, visibility="invite")
    [original] = await harness.list_rows(Gathering)
    values = {column.name: getattr(original, column.name) for column in Gathering.__table__.c}
    random = Random(0)
    gatherings = []
    for index in range(row_count):
        point = Point(random.gauss(CENTRE.lat, 0.08), random.gauss(CENTRE.lng, 0.13))
        overrides = {
            "id": UUID(int=random.getrandbits(128)),
            "invite_code": str(index),
            "visibility": "public",
            "start_at": original.start_at - timedelta(minutes=5 * random.randrange(30)),
            "search_lat": point.lat,
            "search_lng": point.lng,
            "feed_cell": get_grid_cell(point),
        }
        gatherings.append(Gathering(**values | overrides))
    async with harness.runtime.open_context() as context:
        context.session.add_all(gatherings)
    return gatherings


@pytest.mark.parametrize("radius_km", [radius.value for radius in RadiusKm])
@pytest.mark.parametrize("page_size", [7, 50])
async def test_pages_list_the_area_in_order(harness, wren, otto, radius_km, page_size):
    gatherings = await insert_scattered_gatherings(harness, otto, row_count=300)
    gatherings.sort(key=lambda gathering: (gathering.start_at, gathering.id))

    pages = await wren.get_pages(
        "/feed", geohash=KREUZBERG_CELL, radiusKm=radius_km, limit=page_size
    )

    listed_ids = [item["id"] for page in pages for item in page]
    assert listed_ids == [str(row.id) for row in gatherings if get_distance_km(row) <= radius_km]

"""Geohash cells, and the search areas that requests name with them."""

from dataclasses import dataclass
from enum import IntEnum
from typing import Annotated

import pygeohash
from fastapi import Depends, Query
from pydantic import StringConstraints

EARTH_RADIUS_KM = 6371.0

GEOHASH_CHARACTER = "[0-9b-hjkmnp-z]"

# At most 6 characters: the server refuses to learn a member's position more precisely.
Geohash = Annotated[str, StringConstraints(pattern=f"^{GEOHASH_CHARACTER}{{5,6}}$")]
Geohash5 = Annotated[str, StringConstraints(pattern=f"^{GEOHASH_CHARACTER}{{5}}$")]
Geohash6 = Annotated[str, StringConstraints(pattern=f"^{GEOHASH_CHARACTER}{{6}}$")]


class RadiusKm(IntEnum):
    SMALL = 5
    MEDIUM = 10
    LARGE = 25


@dataclass(frozen=True)
class Point:
    lat: float
    lng: float


def encode_cell(point: Point, length: int) -> str:
    return pygeohash.encode(point.lat, point.lng, length)


def get_cell_centre(geohash: str) -> Point:
    cell = pygeohash.decode_exactly(geohash)
    return Point(cell.latitude, cell.longitude)


@dataclass(frozen=True)
class SearchArea:
    centre: Point
    radius_km: int


async def parse_search_area(
    geohash: Annotated[Geohash, Query()], radius_km: Annotated[RadiusKm, Query(alias="radiusKm")]
) -> SearchArea:
    return SearchArea(get_cell_centre(geohash), radius_km)


RequestedArea = Annotated[SearchArea, Depends(parse_search_area)]

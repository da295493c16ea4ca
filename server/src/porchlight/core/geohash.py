"""Geohash cells and distances on a spherical Earth."""

import math
from dataclasses import dataclass
from enum import IntEnum
from typing import Annotated

import pygeohash
from fastapi import Depends, Query
from pydantic import StringConstraints
from sqlalchemy import ColumnElement, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0

# At most 6 characters: the server refuses to learn a member's position more precisely.
Geohash = Annotated[str, StringConstraints(pattern=r"^[0-9b-hjkmnp-z]{5,6}$")]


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

    def list_covering_cells(self, length: int) -> list[str]:
        """List the cells of `length` characters that cover the area's bounding box."""
        row_count = 2 ** (5 * length // 2)
        column_count = 2 ** (5 * length) // row_count
        cell_height, cell_width = 180 / row_count, 360 / column_count
        lat_span, lng_span = self._get_half_spans()

        first_row = max(0, math.floor((self.centre.lat - lat_span + 90) / cell_height))
        last_row = min(row_count - 1, math.floor((self.centre.lat + lat_span + 90) / cell_height))
        first_column = math.floor((self.centre.lng - lng_span + 180) / cell_width)
        last_column = math.floor((self.centre.lng + lng_span + 180) / cell_width)
        # The modulo wraps columns around the antimeridian.
        columns = {column % column_count for column in range(first_column, last_column + 1)}
        return [
            encode_cell(
                Point((row + 0.5) * cell_height - 90, (column + 0.5) * cell_width - 180), length
            )
            for row in range(first_row, last_row + 1)
            for column in columns
        ]

    def contains(
        self, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
    ) -> ColumnElement[bool]:
        """Build the SQL predicate for a great-circle distance of at most `radius_km`."""
        centre_lat = math.radians(self.centre.lat)
        cosine_of_distance = func.sind(lat) * math.sin(centre_lat) + func.cosd(lat) * func.cosd(
            lng - self.centre.lng
        ) * math.cos(centre_lat)
        return cosine_of_distance >= math.cos(self.radius_km / EARTH_RADIUS_KM)

    def _get_half_spans(self) -> tuple[float, float]:
        """Return half the bounding box's height and width, in degrees."""
        angular_radius = self.radius_km / EARTH_RADIUS_KM
        lat_span = math.degrees(angular_radius)
        if abs(self.centre.lat) + lat_span >= 90:
            return lat_span, 180
        sine = math.sin(angular_radius) / math.cos(math.radians(self.centre.lat))
        return lat_span, math.degrees(math.asin(sine))


async def parse_search_area(
    geohash: Annotated[Geohash, Query()], radius_km: Annotated[RadiusKm, Query(alias="radiusKm")]
) -> SearchArea:
    return SearchArea(get_cell_centre(geohash), radius_km)


RequestedArea = Annotated[SearchArea, Depends(parse_search_area)]

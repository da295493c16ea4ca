"""The cells that index gatherings and listings by position: about 5 km square everywhere.

Geohash cells narrow towards the poles, where one search would need tens of thousands of them.
"""

import math
from functools import lru_cache

from porchlight.core.geohash import EARTH_RADIUS_KM, Point, SearchArea

ROW_COUNT = 4096
ROW_HEIGHT = math.pi / ROW_COUNT
MAX_COLUMN_COUNT = 2 * ROW_COUNT


def get_row(lat: float) -> int:
    """`lat` is in radians, as is every angle in this module."""
    return min(max(math.floor((lat + math.pi / 2) / ROW_HEIGHT), 0), ROW_COUNT - 1)


def list_row_cells(row: int, west_lng: float, east_lng: float) -> set[int]:
    column_count = math.ceil(MAX_COLUMN_COUNT * math.sin((row + 0.5) * ROW_HEIGHT))
    first, last = (math.floor(lng / math.tau * column_count) for lng in (west_lng, east_lng))
    # The modulo wraps columns around the globe.
    return {row * MAX_COLUMN_COUNT + column % column_count for column in range(first, last + 1)}


def get_grid_cell(point: Point) -> int:
    lng = math.radians(point.lng)
    [cell] = list_row_cells(get_row(math.radians(point.lat)), lng, lng)
    return cell


def get_half_width(centre_lat: float, radius: float, row: int) -> float:
    """Return the greatest difference in longitude that the circle reaches within `row`."""
    widest_lat = math.asin(min(max(math.sin(centre_lat) / math.cos(radius), -1), 1))
    south_lat = row * ROW_HEIGHT - math.pi / 2
    lat = min(max(widest_lat, south_lat), south_lat + ROW_HEIGHT)
    cosine = (math.cos(radius) - math.sin(centre_lat) * math.sin(lat)) / (
        math.cos(centre_lat) * math.cos(lat)
    )
    return math.acos(min(max(cosine, -1), 1))


@lru_cache(maxsize=1024)
def list_covering_cells(area: SearchArea) -> tuple[int, ...]:
    """List the cells that intersect `area`: about 8 at a radius of 5 km, and 100 at 25 km."""
    lat, lng = math.radians(area.centre.lat), math.radians(area.centre.lng)
    radius = area.radius_km / EARTH_RADIUS_KM
    cells: list[int] = []
    for row in range(get_row(lat - radius), get_row(lat + radius) + 1):
        half_width = get_half_width(lat, radius, row)
        cells += list_row_cells(row, lng - half_width, lng + half_width)
    return tuple(cells)

"""The bundled list of cities and neighbourhoods, from GeoNames (CC BY 4.0)."""

import gzip
import heapq
import json
import math
import re
from functools import cache
from pathlib import Path
from typing import NamedTuple

from anyascii import anyascii

from porchlight.core.errors import InvalidInputError
from porchlight.core.geohash import Point

DATA_PATH = Path(__file__).with_name("localities.json.gz")
MAX_RESULT_COUNT = 12


class LocalityRow(NamedTuple):
    id: int
    name: str
    region: str
    country: str
    country_code: str
    lat: float
    lng: float
    time_zone: str
    search_names: str
    """Each folded name between bars, main name first: `|munich|munchen|`."""


def fold_name(name: str) -> str:
    """Drop what people type inconsistently: letter case, accents, spaces and punctuation."""
    return re.sub(r"[^a-z0-9]", "", anyascii(name).lower())


@cache
def load_localities() -> dict[int, LocalityRow]:
    """Return the rows by id, most populous first."""
    rows = json.loads(gzip.decompress(DATA_PATH.read_bytes()))
    return {row[0]: LocalityRow(*row) for row in rows}


def get_locality(locality_id: int) -> LocalityRow:
    locality = load_localities().get(locality_id)
    if locality is None:
        raise InvalidInputError(f"localityId={locality_id} is unknown", field="localityId")
    return locality


def search_localities(query: str) -> list[LocalityRow]:
    """Match a name's prefix. Text after a comma narrows by region or country."""
    name_text, _, qualifier_text = query.partition(",")
    name, qualifier = fold_name(name_text), fold_name(qualifier_text.partition(",")[0])
    if not name:
        return []
    prefix = f"|{name}"
    matches = [row for row in load_localities().values() if prefix in row.search_names]

    def get_rank(row: LocalityRow) -> tuple[bool, bool, bool]:
        areas = (row.region, row.country, row.country_code)
        is_in_area = not qualifier or any(fold_name(area).startswith(qualifier) for area in areas)
        is_exact = f"{prefix}|" in row.search_names
        return not is_in_area, not is_exact, not row.search_names.startswith(prefix)

    # The sort is stable, so equal ranks stay in order of population.
    return heapq.nsmallest(MAX_RESULT_COUNT, matches, key=get_rank)


def find_nearest_locality(point: Point) -> LocalityRow:
    lng_scale = math.cos(math.radians(point.lat))

    def get_distance(row: LocalityRow) -> float:
        return math.hypot(row.lat - point.lat, math.remainder(row.lng - point.lng, 360) * lng_scale)

    return min(load_localities().values(), key=get_distance)

"""Which geohash cells count as nearby."""

import pygeohash

from porchlight.core.geohash import Point, encode_cell
from porchlight.signals.models import DistanceBand


def map_nearby_cells(geohash: str) -> dict[str, DistanceBand]:
    """Map the cell and its neighbours to their bands. Columns wrap; rows stop at the poles."""
    cell = pygeohash.decode_exactly(geohash)
    latitudes = [cell.latitude + step * 2 * cell.latitude_error for step in (-1, 0, 1)]
    longitudes = [cell.longitude + step * 2 * cell.longitude_error for step in (-1, 0, 1)]
    bands = {
        encode_cell(Point(lat, (lng + 180) % 360 - 180), len(geohash)): DistanceBand.ADJACENT_CELL
        for lat in latitudes
        for lng in longitudes
        if abs(lat) < 90
    }
    return bands | {geohash: DistanceBand.SAME_CELL}

import math

from hypothesis import example, given, settings
from hypothesis import strategies as st

from porchlight.core.geohash import EARTH_RADIUS_KM, Point, RadiusKm, SearchArea, encode_cell
from porchlight.core.grid import get_grid_cell, list_covering_cells
from porchlight.signals.cells import map_nearby_cells

points = st.builds(Point, st.floats(-90, 90), st.floats(-180, 180))
bearings = st.floats(0, 2 * math.pi)


def move_point(origin, bearing, distance_km):
    """Follow a great circle. Vectors stay accurate at the poles, where the usual formula fails."""
    lat, lng = math.radians(origin.lat), math.radians(origin.lng)
    up = (math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat))
    north = (-math.sin(lat) * math.cos(lng), -math.sin(lat) * math.sin(lng), math.cos(lat))
    east = (-math.sin(lng), math.cos(lng), 0)
    angle = distance_km / EARTH_RADIUS_KM
    x, y, z = (
        up[axis] * math.cos(angle)
        + (north[axis] * math.cos(bearing) + east[axis] * math.sin(bearing)) * math.sin(angle)
        for axis in range(3)
    )
    return Point(math.degrees(math.atan2(z, math.hypot(x, y))), math.degrees(math.atan2(y, x)))


@settings(max_examples=300)
@given(points, st.sampled_from(RadiusKm), bearings, st.floats(0, 0.9999))
@example(Point(-16.8, 179.99), RadiusKm.LARGE, math.pi / 2, 0.9999)
@example(Point(89.99, 0), RadiusKm.SMALL, 0, 0.9999)
def test_covering_cells_hold_every_point_within_the_radius(
    centre, radius_km, bearing, radius_fraction
):
    point = move_point(centre, bearing, radius_km * radius_fraction)

    assert get_grid_cell(point) in list_covering_cells(SearchArea(centre, radius_km))


@given(points)
@example(Point(90, 0))
def test_largest_area_needs_few_cells_at_any_latitude(centre):
    assert len(list_covering_cells(SearchArea(centre, RadiusKm.LARGE))) < 150


@settings(max_examples=300)
@given(points)
def test_signal_cells_see_each_other_in_the_same_band(point):
    cell = encode_cell(point, 6)

    for neighbour, band in map_nearby_cells(cell).items():
        assert map_nearby_cells(neighbour)[cell] == band


# Beyond 85 degrees of latitude a cell is narrower than 100 m.
@settings(max_examples=300)
@given(st.builds(Point, st.floats(-85, 85), st.floats(-180, 180)), bearings)
def test_signal_within_100_metres_is_nearby(point, bearing):
    other_point = move_point(point, bearing, 0.1)

    assert encode_cell(other_point, 6) in map_nearby_cells(encode_cell(point, 6))

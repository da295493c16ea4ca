from porchlight.core.geohash import Point, encode_cell
from porchlight.signals.cells import map_nearby_cells


def test_cell_has_eight_neighbours():
    neighbours = {"u33d8m", "u33d8q", "u33d8r", "u33d8t", "u33d8v", "u33d8x", "u33d8y", "u33d8z"}

    assert map_nearby_cells("u33d8w") == {
        "u33d8w": "sameCell",
        **dict.fromkeys(neighbours, "adjacentCell"),
    }


def test_neighbours_wrap_around_the_antimeridian():
    eastern_cell = encode_cell(Point(-16.8, 179.999), 6)

    assert encode_cell(Point(-16.8, -179.999), 6) in map_nearby_cells(eastern_cell)


def test_polar_cell_has_no_row_beyond_the_pole():
    assert len(map_nearby_cells("zzzzzz")) == 6

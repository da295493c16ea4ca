"""Finds one page of the rows in a search area, without reading the whole area.

The table has an index on (grid cell, time, id). Reading a whole page from each cell would read
many times the rows that the page keeps, so the statement works in two steps:

1. Sample the first few rows of each cell. If the sample fills a page, that page's last time is a
   bound: the true page cannot end later.
2. Read each cell that starts within the bound, up to the bound, and merge.
"""

import math
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Double,
    FromClause,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    asc,
    bindparam,
    desc,
    func,
    literal_column,
    select,
    true,
    tuple_,
)

from porchlight.core.geohash import EARTH_RADIUS_KM, SearchArea
from porchlight.core.grid import list_covering_cells
from porchlight.core.pagination import SortKey

SAMPLE_ROWS_PER_CELL = 3
MAX_ID = UUID(int=2**128 - 1)


class SearchColumns(NamedTuple):
    cell: SQLColumnExpression[int]
    time: SQLColumnExpression[datetime]
    id: SQLColumnExpression[UUID]
    lat: SQLColumnExpression[float]
    lng: SQLColumnExpression[float]


def get_search_parameters(area: SearchArea, after: SortKey) -> dict[str, object]:
    """Return the bind values for a statement that contains `select_page_ids`."""
    return {
        "after_time": after[0],
        "after_id": after[1],
        "cells": list(list_covering_cells(area)),
        "centre_lat_sine": math.sin(math.radians(area.centre.lat)),
        "centre_lat_cosine": math.cos(math.radians(area.centre.lat)),
        "centre_lng": area.centre.lng,
        "radius_cosine": math.cos(area.radius_km / EARTH_RADIUS_KM),
    }


def is_within_radius(columns: SearchColumns) -> ColumnElement[bool]:
    """Compare great-circle distances by the spherical law of cosines."""
    lat = func.radians(columns.lat)
    lng_difference = func.radians(columns.lng - bindparam("centre_lng", type_=Double))
    sines = func.sin(lat) * bindparam("centre_lat_sine", type_=Double)
    cosines = func.cos(lat) * bindparam("centre_lat_cosine", type_=Double)
    return sines + cosines * func.cos(lng_difference) >= bindparam("radius_cosine", type_=Double)


def inline_integer(value: int) -> ColumnElement[int]:
    """With a bound LIMIT, PostgreSQL plans the statement again for every execution."""
    return literal_column(f"{value:d}", Integer)


def select_page_ids(
    columns: SearchColumns,
    condition: ColumnElement[bool],
    *,
    page_size: int,
    descending: bool = False,
) -> Select[UUID]:
    """Select ids in (time, id) order, with the one extra row that `create_page` expects."""
    row_limit = page_size + 1
    direction = desc if descending else asc
    sort_key = tuple_(columns.time, columns.id)
    after = tuple_(
        bindparam("after_time", type_=DateTime(timezone=True)), bindparam("after_id", type_=Uuid)
    )
    is_after = sort_key < after if descending else sort_key > after
    is_match = and_(is_after, is_within_radius(columns), condition)

    def read_cells(
        cells: FromClause, extra_condition: ColumnElement[bool], limit: int
    ) -> FromClause:
        rows = (
            select(columns.time.label("time"), columns.id.label("id"))
            .where(columns.cell == cells.c.cell, is_match, extra_condition)
            .order_by(direction(columns.time), direction(columns.id))
            .limit(inline_integer(limit))
            .correlate(cells)
            .lateral()
        )
        return select(cells.c.cell, rows).select_from(cells).join(rows, true()).subquery()

    cell_list = bindparam("cells", type_=ARRAY(Integer))
    all_cells = func.unnest(cell_list).table_valued("cell").render_derived()
    sample = select(read_cells(all_cells, true(), SAMPLE_ROWS_PER_CELL)).cte("sample")
    last_time = (
        select(sample.c.time)
        .order_by(direction(sample.c.time))
        .offset(inline_integer(row_limit - 1))
        .limit(inline_integer(1))
        .correlate(None)
        .scalar_subquery()
    )
    bound = func.coalesce(last_time, literal_column("'-infinity'" if descending else "'infinity'"))

    def is_within_bound(time: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        return time >= bound if descending else time <= bound

    early_cells = select(sample.c.cell).where(is_within_bound(sample.c.time)).distinct().subquery()
    rows = read_cells(early_cells, is_within_bound(columns.time), row_limit)
    return (
        select(rows.c.id)
        .order_by(direction(rows.c.time), direction(rows.c.id))
        .limit(inline_integer(row_limit))
    )

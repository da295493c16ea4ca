"""Keyset pagination over a (timestamp, id) sort key."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import Select, SQLColumnExpression, tuple_

from porchlight.core.errors import InvalidInputError
from porchlight.core.schemas import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

SortKey = tuple[datetime, UUID]
ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[AwareDatetime, UUID])


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    size: int
    after: SortKey | None

    def apply(
        self,
        statement: SelectT,
        time_column: SQLColumnExpression[datetime],
        id_column: SQLColumnExpression[UUID],
        *,
        descending: bool = False,
    ) -> SelectT:
        """Order and limit `statement`. One extra row tells `create_page` that more follow."""
        sort_key = tuple_(time_column, id_column)
        if self.after:
            statement = statement.where(
                sort_key < self.after if descending else sort_key > self.after
            )
        order = (time_column.desc(), id_column.desc()) if descending else (time_column, id_column)
        return statement.order_by(*order).limit(self.size + 1)

    def create_page(
        self,
        rows: Sequence[RowT],
        get_sort_key: Callable[[RowT], SortKey],
        serialize: Callable[[RowT], ItemT],
    ) -> Page[ItemT]:
        page_rows = rows[: self.size]
        has_more = len(rows) > self.size
        return Page(
            items=[serialize(row) for row in page_rows],
            next_cursor=encode_cursor(get_sort_key(page_rows[-1])) if has_more else None,
        )


def encode_cursor(sort_key: SortKey) -> str:
    return base64.urlsafe_b64encode(sort_key_adapter.dump_json(sort_key)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        instant, row_id = sort_key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
        return instant.astimezone(UTC), row_id
    except (ValueError, OverflowError) as error:
        raise InvalidInputError("cursor is not a nextCursor value", field="cursor") from error


async def parse_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(size=limit, after=decode_cursor(cursor) if cursor else None)


Pagination = Annotated[PageRequest, Depends(parse_page_request)]

"""The feed. It is the busiest read, so its statement is built once and takes bind values."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, and_, bindparam

from porchlight.core.area_search import (
    MAX_ID,
    SearchColumns,
    get_search_parameters,
    select_page_ids,
)
from porchlight.core.context import Context
from porchlight.core.geohash import SearchArea
from porchlight.core.pagination import Page, PageRequest
from porchlight.gatherings.access import GatheringView, select_gatherings
from porchlight.gatherings.models import IS_LISTED, Gathering, Invite
from porchlight.gatherings.schemas import PublicGathering
from porchlight.gatherings.serializers import get_sort_key, serialize_public
from porchlight.users.models import User
from porchlight.users.visibility import has_visible_owner

SEARCH_COLUMNS = SearchColumns(
    Gathering.feed_cell,
    Gathering.start_at,
    Gathering.id,
    Gathering.search_lat,
    Gathering.search_lng,
)


@cache
def select_feed_page(page_size: int) -> Select[Gathering, User, Invite]:
    viewer_id = bindparam("viewer_id", type_=Uuid[UUID])
    is_candidate = and_(IS_LISTED, has_visible_owner(Gathering.host_id, viewer_id))
    page_ids = select_page_ids(SEARCH_COLUMNS, is_candidate, page_size=page_size)
    return (
        select_gatherings(viewer_id)
        .where(Gathering.id.in_(page_ids))
        .order_by(Gathering.start_at, Gathering.id)
    )


async def list_feed(
    context: Context, viewer: User, area: SearchArea, page: PageRequest
) -> Page[PublicGathering]:
    # Every gathering that has started sorts at or before this key.
    started_key = (context.now, MAX_ID)
    after = max(page.after or started_key, started_key)
    rows = await context.session.execute(
        select_feed_page(page.size), {**get_search_parameters(area, after), "viewer_id": viewer.id}
    )
    views = [GatheringView(*row) for row in rows]
    return page.create_page(
        views, get_sort_key, lambda view: serialize_public(context, viewer, view)
    )

"""One-way messages from a host to the seated guests."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.core.errors import ForbiddenError
from porchlight.core.pagination import Page, PageRequest
from porchlight.core.rate_limits import RateLimit
from porchlight.gatherings import notices
from porchlight.gatherings.access import (
    check_not_closed,
    get_gathering_view,
    list_seated_guests,
    lock_hosted_gathering,
)
from porchlight.gatherings.errors import AnnouncementLimitError
from porchlight.gatherings.models import Announcement
from porchlight.gatherings.schemas import AnnouncementDetail
from porchlight.gatherings.serializers import can_see_venue
from porchlight.notifications.service import notify_user_on_all_channels
from porchlight.users.models import User

ANNOUNCEMENT_LIMIT = RateLimit(5, timedelta(days=1), AnnouncementLimitError)


async def create_announcement(
    context: Context, host: User, gathering_id: UUID, announcement_id: UUID, body: str
) -> None:
    if await context.session.get(Announcement, announcement_id):
        return
    gathering = await lock_hosted_gathering(context, host, gathering_id)
    check_not_closed(context, gathering)
    await ANNOUNCEMENT_LIMIT.consume(context, gathering.id)
    context.session.add(
        Announcement(
            id=announcement_id,
            gathering_id=gathering.id,
            author_id=host.id,
            body=body,
            created_at=context.now,
        )
    )
    notice = notices.create_announcement_notice(gathering)
    for guest in await list_seated_guests(context, host, gathering.id):
        notify_user_on_all_channels(context, guest, notice)


async def list_announcements(
    context: Context, viewer: User, gathering_id: UUID, page: PageRequest
) -> Page[AnnouncementDetail]:
    """An announcement may contain the address, so it has the same audience as the venue."""
    if not can_see_venue(viewer, await get_gathering_view(context, viewer, gathering_id)):
        raise ForbiddenError(f"caller has no seat at gathering_id={gathering_id}")
    statement = select(Announcement).where(Announcement.gathering_id == gathering_id)
    announcements = await context.session.scalars(
        page.apply(statement, Announcement.created_at, Announcement.id, descending=True)
    )
    return page.create_page(
        announcements.all(),
        lambda announcement: (announcement.created_at, announcement.id),
        AnnouncementDetail.model_validate,
    )

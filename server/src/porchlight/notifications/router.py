from fastapi import APIRouter

from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.notifications import inbox
from porchlight.notifications.schemas import (
    InboxNotification,
    NotificationLink,
    UnreadNotificationCount,
)
from porchlight.users.dependencies import CurrentUser

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[InboxNotification]:
    return await inbox.list_notifications(context, user, page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    context: RequestContext, user: CurrentUser
) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=await inbox.count_unread(context, user))


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: NotificationLink, context: RequestContext, user: CurrentUser
) -> None:
    """Mark every notification that opens the same screen: opening it shows what each reported."""
    await inbox.mark_read(context, user, body)


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(context: RequestContext, user: CurrentUser) -> None:
    await inbox.mark_read(context, user)

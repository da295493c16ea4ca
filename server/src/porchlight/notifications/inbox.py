"""Reading the inbox, and marking its rows as read."""

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, update

from porchlight.core.context import Context
from porchlight.core.pagination import Page, PageRequest
from porchlight.notifications.models import Notification
from porchlight.notifications.schemas import InboxNotification, NotificationLink
from porchlight.users.models import User
from porchlight.users.visibility import is_visible_to


def is_in_inbox(user: User) -> ColumnElement[bool]:
    has_visible_actor = exists().where(User.id == Notification.actor_id, is_visible_to(user.id))
    return and_(
        Notification.user_id == user.id, or_(Notification.actor_id.is_(None), has_visible_actor)
    )


async def list_notifications(
    context: Context, user: User, page: PageRequest
) -> Page[InboxNotification]:
    statement = select(Notification).where(is_in_inbox(user))
    notifications = await context.session.scalars(
        page.apply(statement, Notification.created_at, Notification.id, descending=True)
    )
    return page.create_page(
        notifications.all(),
        lambda notification: (notification.created_at, notification.id),
        InboxNotification.model_validate,
    )


async def count_unread(context: Context, user: User) -> int:
    result = await context.session.execute(
        select(func.count(Notification.id)).where(is_in_inbox(user), Notification.read_at.is_(None))
    )
    return result.scalar_one()


async def mark_read(context: Context, user: User, link: NotificationLink | None = None) -> None:
    """Mark the notifications that open `link`, or all of them when `link` is None."""
    statement = update(Notification).where(
        Notification.user_id == user.id, Notification.read_at.is_(None)
    )
    if link:
        statement = statement.where(
            Notification.target == link.target, Notification.target_id == link.target_id
        )
    await context.session.execute(statement.values(read_at=context.now))

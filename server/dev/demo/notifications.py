from datetime import timedelta

from sqlalchemy import select

from dev.demo.members import Members
from porchlight.core.context import Context
from porchlight.notifications.models import Notification, NotificationTarget

CONNECTION_AGE = timedelta(days=2)
INTERVAL = timedelta(minutes=97)


async def backdate_notifications(context: Context, members: Members) -> None:
    """Spread out wren's notifications, which the other seeders create at one instant."""
    notifications = await context.session.scalars(
        select(Notification)
        .where(Notification.user_id == members["wren"].id)
        .order_by(Notification.body)
    )
    for index, notification in enumerate(notifications):
        notification.created_at = context.now - index * INTERVAL
        if notification.target == NotificationTarget.CONNECTION:
            notification.created_at -= CONNECTION_AGE
            notification.read_at = notification.created_at

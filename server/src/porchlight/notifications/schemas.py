from datetime import datetime
from uuid import UUID

from porchlight.core.schemas import Schema
from porchlight.notifications.models import NotificationTarget


class NotificationLink(Schema):
    """The screen that a notification opens, and the row that the screen shows."""

    target: NotificationTarget
    target_id: UUID | None


class InboxNotification(NotificationLink):
    id: UUID
    title: str
    body: str
    read_at: datetime | None
    created_at: datetime


class UnreadNotificationCount(Schema):
    count: int

from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.notifications.models import Notification

NOTIFICATION_RETENTION = timedelta(days=30)


async def delete_old_notifications(context: Context) -> None:
    await context.session.execute(
        delete(Notification).where(Notification.created_at <= context.now - NOTIFICATION_RETENTION)
    )


JOBS = [Job(delete_old_notifications, interval_seconds=3600)]

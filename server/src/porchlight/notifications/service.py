from dataclasses import dataclass
from functools import partial
from uuid import UUID

from porchlight.core.context import Context
from porchlight.notifications.models import Notification, NotificationTarget
from porchlight.outbox.service import enqueue_message
from porchlight.users.models import User


@dataclass(frozen=True)
class NotificationContent:
    """`title` and `body` appear on the lock screen, so they name no address or listing."""

    title: str
    body: str
    target: NotificationTarget
    target_id: UUID | None = None
    actor_id: UUID | None = None


def notify_user(context: Context, user_id: UUID, content: NotificationContent) -> None:
    """Add a row to the member's inbox, and push it once the transaction has committed."""
    context.session.add(
        Notification(
            user_id=user_id,
            actor_id=content.actor_id,
            title=content.title,
            body=content.body,
            target=content.target,
            target_id=content.target_id,
            created_at=context.now,
        )
    )
    data = {
        "target": content.target.value,
        "targetId": str(content.target_id) if content.target_id else None,
    }
    context.run_after_commit(
        partial(context.adapters.push_sender.send, user_id, content.title, content.body, data)
    )


def notify_user_on_all_channels(context: Context, user: User, content: NotificationContent) -> None:
    """Also send an e-mail or SMS, for news that cannot wait until the app is next opened."""
    notify_user(context, user.id, content)
    enqueue_message(
        context,
        user.id,
        recipient=user.identifier,
        subject=content.title,
        body=f"Porchlight: {content.body}",
    )

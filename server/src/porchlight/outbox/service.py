from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.core.identifiers import is_email
from porchlight.outbox.models import OutboxMessage

DEFAULT_RETRY_WINDOW = timedelta(days=7)


def enqueue_message(
    context: Context,
    user_id: UUID,
    *,
    recipient: str,
    subject: str,
    body: str,
    retry_window: timedelta | None = DEFAULT_RETRY_WINDOW,
) -> OutboxMessage:
    """Queue an e-mail or SMS, by the form of `recipient`. An SMS carries `body` alone."""
    message = OutboxMessage(
        id=uuid4(),
        user_id=user_id,
        recipient=recipient,
        subject=subject,
        body=body,
        next_attempt_at=context.now,
        expires_at=context.now + retry_window if retry_window else None,
        created_at=context.now,
    )
    context.session.add(message)
    return message


async def discard_unsent_messages(context: Context, message_ids: Sequence[UUID]) -> None:
    await context.session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.id.in_(message_ids), OutboxMessage.sent_at.is_(None)
        )
    )


async def deliver_message(
    context: Context, *, recipient: str, subject: str, body: str, idempotency_key: UUID
) -> None:
    """Send now, without storing anything. Raises DeliveryError."""
    if is_email(recipient):
        await context.adapters.email_sender.send(recipient, subject, body)
    else:
        await context.adapters.sms_sender.send(recipient, body, str(idempotency_key))

from uuid import UUID, uuid4

from porchlight.core.context import Context
from porchlight.core.identifiers import is_email
from porchlight.outbox.models import OutboxMessage


def enqueue_message(
    context: Context, user_id: UUID, *, recipient: str, subject: str, body: str
) -> OutboxMessage:
    """Queue an e-mail or SMS, by the form of `recipient`. An SMS carries `body` alone."""
    message = OutboxMessage(
        id=uuid4(),
        user_id=user_id,
        recipient=recipient,
        subject=subject,
        body=body,
        next_attempt_at=context.now,
        created_at=context.now,
    )
    context.session.add(message)
    return message


async def deliver_message(
    context: Context, *, recipient: str, subject: str, body: str, idempotency_key: UUID
) -> None:
    """Send now, without storing anything. Raises DeliveryError."""
    if is_email(recipient):
        await context.adapters.email_sender.send(recipient, subject, body)
    else:
        await context.adapters.sms_sender.send(recipient, body, str(idempotency_key))

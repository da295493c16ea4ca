import logging
from datetime import timedelta

from sqlalchemy import delete, select

from porchlight.adapters.interfaces import DeliveryError
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.outbox.models import OutboxMessage
from porchlight.outbox.service import deliver_message

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=2)
RETENTION = timedelta(days=3)


async def claim_due_message(context: Context) -> OutboxMessage | None:
    return await context.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.sent_at.is_(None), OutboxMessage.next_attempt_at <= context.now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def send_due_messages(context: Context) -> None:
    """Commit after each message, so that a crash repeats at most the one in flight."""
    while message := await claim_due_message(context):
        try:
            await deliver_message(
                context,
                recipient=message.recipient,
                subject=message.subject,
                body=message.body,
                idempotency_key=message.id,
            )
        except DeliveryError as error:
            logger.warning("message_id=%s was not delivered: %s", message.id, error)
            message.failure_count += 1
            retry_delay = min(RETRY_DELAY_STEP * message.failure_count, MAX_RETRY_DELAY)
            message.next_attempt_at = context.now + retry_delay
        else:
            message.sent_at = context.now
        await context.commit()


async def delete_sent_messages(context: Context) -> None:
    await context.session.execute(
        delete(OutboxMessage).where(OutboxMessage.sent_at < context.now - RETENTION)
    )


JOBS = [
    Job(send_due_messages, interval_seconds=2),
    Job(delete_sent_messages, interval_seconds=3600),
]

import logging
from datetime import timedelta
from time import monotonic

from sqlalchemy import ColumnElement, delete, or_, select

from porchlight.adapters.interfaces import DeliveryError
from porchlight.core.context import Context
from porchlight.core.jobs import Job, claim_next_row
from porchlight.outbox.models import OutboxMessage
from porchlight.outbox.service import deliver_message

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=2)
SENT_RETENTION = timedelta(days=3)
# Ends a run behind a hanging server before the health check counts it as stalled.
MAX_RUN_SECONDS = 20

IS_EMAIL = OutboxMessage.recipient.contains("@")


async def claim_due_message(
    context: Context, has_channel: ColumnElement[bool]
) -> OutboxMessage | None:
    """New messages come first, so that a backlog of retries cannot delay an alert."""
    return await claim_next_row(
        context,
        select(OutboxMessage)
        .where(
            has_channel,
            OutboxMessage.sent_at.is_(None),
            OutboxMessage.next_attempt_at <= context.now,
            or_(OutboxMessage.expires_at.is_(None), OutboxMessage.expires_at > context.now),
        )
        .order_by(OutboxMessage.failure_count, OutboxMessage.next_attempt_at),
    )


async def send_due_messages(context: Context, has_channel: ColumnElement[bool]) -> None:
    """Commit after each message, so that a crash repeats at most the one in flight."""
    deadline = monotonic() + MAX_RUN_SECONDS
    while monotonic() < deadline and (message := await claim_due_message(context, has_channel)):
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


async def send_due_emails(context: Context) -> None:
    await send_due_messages(context, IS_EMAIL)


async def send_due_sms(context: Context) -> None:
    await send_due_messages(context, ~IS_EMAIL)


async def delete_expired_messages(context: Context) -> None:
    message_ids = await context.session.scalars(
        delete(OutboxMessage)
        .where(OutboxMessage.sent_at.is_(None), OutboxMessage.expires_at <= context.now)
        .returning(OutboxMessage.id)
    )
    for message_id in message_ids:
        logger.error("message_id=%s expired before it was delivered", message_id)


async def delete_sent_messages(context: Context) -> None:
    await context.session.execute(
        delete(OutboxMessage).where(OutboxMessage.sent_at < context.now - SENT_RETENTION)
    )


# One job per channel, so that a hanging mail server cannot delay a safety alert's SMS.
JOBS = [
    Job(send_due_sms, interval_seconds=2),
    Job(send_due_emails, interval_seconds=2),
    Job(delete_expired_messages, interval_seconds=3600),
    Job(delete_sent_messages, interval_seconds=3600),
]

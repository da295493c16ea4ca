import asyncio

from porchlight.outbox.models import OutboxMessage
from porchlight.outbox.service import enqueue_message


async def queue_greeting(harness, member):
    async with harness.runtime.open_context() as context:
        enqueue_message(context, member.id, recipient=member.identifier, subject="Hi", body="Hello")


async def test_message_is_retried_until_the_mail_server_recovers(harness, wren):
    await queue_greeting(harness, wren)
    harness.environment.email_sender.is_down = True
    await harness.advance_clock()
    harness.environment.email_sender.is_down = False

    await harness.advance_clock(seconds=10)

    assert harness.list_messages(wren.identifier) == ["Hello"]


async def test_concurrent_jobs_send_a_message_once(harness, wren):
    await queue_greeting(harness, wren)

    await asyncio.gather(harness.advance_clock(), harness.advance_clock())

    assert harness.list_messages(wren.identifier) == ["Hello"]


async def test_sent_message_is_deleted_after_three_days(harness, wren):
    await queue_greeting(harness, wren)
    await harness.advance_clock()

    await harness.advance_clock(days=3, seconds=1)

    assert await harness.list_rows(OutboxMessage) == []


async def test_undelivered_message_is_deleted_unsent_after_seven_days(harness, wren):
    await queue_greeting(harness, wren)

    await harness.advance_clock(days=7)

    assert await harness.list_rows(OutboxMessage) == []
    assert harness.list_messages(wren.identifier) == []

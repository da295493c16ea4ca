import asyncio

import pytest

from porchlight.core.jobs import create_scheduler
from porchlight.features import JOBS
from porchlight.outbox.models import OutboxMessage
from porchlight.outbox.service import enqueue_message
from tests.support.network import wait_until
from tests.support.safety import CONTACT_PHONE, create_safety_plan, get_open_plan, post_plan_action


@pytest.fixture
async def undelivered_alert(harness, wren):
    harness.environment.sms_sender.is_down = True
    await post_plan_action(wren, await create_safety_plan(wren), "alert")
    await harness.advance_clock()


async def test_hanging_mail_server_does_not_delay_an_alert(harness, wren, monkeypatch):
    is_sending, is_released = asyncio.Event(), asyncio.Event()

    async def hang_until_released(*_arguments):
        is_sending.set()
        await is_released.wait()

    async def has_sent_alert():
        return harness.list_messages(CONTACT_PHONE)

    monkeypatch.setattr(harness.environment.email_sender, "send", hang_until_released)
    async with harness.runtime.open_context() as context:
        enqueue_message(context, wren.id, recipient=wren.identifier, subject="Hi", body="Hello")
    scheduler = create_scheduler(harness.runtime, JOBS)
    scheduler.start()
    try:
        await is_sending.wait()
        await post_plan_action(wren, await create_safety_plan(wren), "alert")

        await wait_until(has_sent_alert)
    finally:
        scheduler.shutdown()
        is_released.set()
        harness.runtime.job_deadlines.clear()


@pytest.mark.usefixtures("undelivered_alert")
async def test_new_message_is_sent_before_retries(harness, wren):
    harness.environment.sms_sender.is_down = False
    harness.advance_clock_without_jobs(minutes=5)
    async with harness.runtime.open_context() as context:
        enqueue_message(context, wren.id, recipient=CONTACT_PHONE, subject="", body="New")

    await harness.advance_clock()

    assert harness.list_messages(CONTACT_PHONE)[-1] == "New"


@pytest.mark.usefixtures("undelivered_alert")
async def test_alert_is_retried_for_as_long_as_its_plan_exists(harness):
    await harness.advance_clock(days=29)
    harness.environment.sms_sender.is_down = False

    await harness.advance_clock(minutes=2)

    assert len(harness.list_messages(CONTACT_PHONE)) == 1


@pytest.mark.usefixtures("undelivered_alert")
async def test_undelivered_alert_is_never_shown_as_sent(harness, wren):
    await harness.advance_clock(days=29)

    assert (await get_open_plan(wren))["alertDelivery"] == "failing"


@pytest.mark.usefixtures("undelivered_alert")
async def test_undelivered_alert_is_deleted_with_its_plan(harness):
    await harness.advance_clock(days=30)

    assert await harness.list_rows(OutboxMessage) == []

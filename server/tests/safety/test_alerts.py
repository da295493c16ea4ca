import asyncio

import pytest

from porchlight.core.context import Runtime
from porchlight.core.jobs import run_job
from porchlight.features import JOBS
from porchlight.outbox.models import OutboxMessage
from porchlight.safety.jobs import alert_overdue_plans, claim_overdue_plan
from porchlight.safety.models import SafetyPlan
from porchlight.safety.service import alert_contact, check_in_plan, lock_plan
from porchlight.users.models import User, UserStatus
from tests.support.network import wait_until
from tests.support.safety import (
    CONTACT_PHONE,
    MINUTES_UNTIL_ALERT,
    create_safety_plan,
    get_open_plan,
    post_plan_action,
)

ALL_CLEAR = "Porchlight: all clear. Renate has now checked in as safe. Thank you for being there."


def pass_deadline_without_jobs(harness):
    harness.advance_clock_without_jobs(minutes=MINUTES_UNTIL_ALERT)


def create_runtime(harness):
    """Return what another server process has: its own connection pool on the same database."""
    runtime = Runtime(harness.runtime.settings, harness.runtime.adapters)
    harness.exit_stack.push_async_callback(runtime.engine.dispose)
    return runtime


async def run_all_jobs(runtime):
    for job in JOBS:
        await run_job(runtime, job)


async def test_no_alert_is_sent_within_the_grace_period(harness, plan):
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT, seconds=-1)

    assert harness.list_messages(CONTACT_PHONE) == []


async def test_missed_check_in_texts_the_plan(harness, plan):
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert harness.list_messages(CONTACT_PHONE) == [
        "Porchlight: Renate has missed a safety check-in. The plan: Coffee with juniper, "
        "at Corner café by the bridge, Thu 14 Jan, 13:15 CET. "
        f"Please call Renate now. What to do: {plan['url']}"
    ]


async def test_missed_check_in_notifies_the_member(harness, wren, plan):
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert harness.list_messages(wren.id)[0].startswith("You missed your check-in")


async def test_suspension_does_not_stop_the_alert(harness, wren, plan):
    await harness.update_user(wren, status=UserStatus.SUSPENDED)

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert len(harness.list_messages(CONTACT_PHONE)) == 1


async def test_repeated_manual_alert_sends_one_text(harness, wren, plan):
    await post_plan_action(wren, plan, "alert")
    await post_plan_action(wren, plan, "alert")

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    [message] = harness.list_messages(CONTACT_PHONE)
    assert "Renate is asking for your help" in message


@pytest.mark.parametrize("url", ["https://example.com", "www.example.com", "example.com/prize"])
async def test_alert_omits_urls_that_the_member_typed(harness, wren, url):
    await create_safety_plan(wren, location=f"See {url}")

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert "at See (link), " in harness.list_messages(CONTACT_PHONE)[0]


@pytest.mark.parametrize(
    ("location", "expected"),
    [("example.com", "example. com"), ("St.Pauli", "St. Pauli"), ("Gate 2.10", "Gate 2.10")],
)
async def test_alert_splits_a_bare_domain_and_keeps_its_words(harness, wren, location, expected):
    await create_safety_plan(wren, location=location)

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert f"at {expected}, " in harness.list_messages(CONTACT_PHONE)[0]


async def test_restart_across_the_deadline_sends_one_text(harness, plan):
    pass_deadline_without_jobs(harness)

    await run_all_jobs(create_runtime(harness))
    await run_all_jobs(create_runtime(harness))

    assert len(harness.list_messages(CONTACT_PHONE)) == 1


async def test_restart_between_alerting_and_sending_loses_nothing(harness, plan):
    pass_deadline_without_jobs(harness)
    async with harness.runtime.open_context() as context:
        await alert_overdue_plans(context)

    await run_all_jobs(create_runtime(harness))

    assert len(harness.list_messages(CONTACT_PHONE)) == 1


async def test_rollback_discards_both_the_state_change_and_the_text(harness, wren, plan):
    pass_deadline_without_jobs(harness)

    async with harness.runtime.open_context() as context:
        await alert_contact(context, await claim_overdue_plan(context), is_manual=False)
        await context.session.rollback()

    assert (await get_open_plan(wren))["state"] == "armed"
    assert await harness.list_rows(OutboxMessage) == []


async def test_two_runtimes_send_one_text_per_plan(harness, wren, otto, sable):
    plans = [await create_safety_plan(member) for member in (wren, otto, sable)]
    pass_deadline_without_jobs(harness)

    await asyncio.gather(*(run_all_jobs(create_runtime(harness)) for _ in range(2)))

    sent_urls = [message.split()[-1] for message in harness.list_messages(CONTACT_PHONE)]
    assert sorted(sent_urls) == sorted(plan["url"] for plan in plans)


async def test_member_sees_a_gateway_failure(harness, wren, plan):
    harness.environment.sms_sender.is_down = True

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert (await get_open_plan(wren))["alertDelivery"] == "failing"


async def test_alert_is_sent_once_the_gateway_recovers(harness, wren, plan):
    harness.environment.sms_sender.is_down = True
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)
    await harness.advance_clock(hours=1)

    harness.environment.sms_sender.is_down = False
    await harness.advance_clock(minutes=2)

    assert len(harness.list_messages(CONTACT_PHONE)) == 1
    assert (await get_open_plan(wren))["alertDelivery"] == "sent"


async def test_delivery_stays_sent_after_the_outbox_deletes_the_text(harness, wren, plan):
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    await harness.advance_clock(days=4)

    assert (await get_open_plan(wren))["alertDelivery"] == "sent"


async def test_repeated_late_check_in_sends_one_all_clear(harness, wren, plan):
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    await post_plan_action(wren, plan, "check-in")
    await post_plan_action(wren, plan, "check-in")
    await harness.advance_clock()

    all_clear, _alert = harness.list_messages(CONTACT_PHONE)
    assert all_clear == ALL_CLEAR


async def test_undelivered_alert_does_not_follow_the_all_clear(harness, wren, plan):
    harness.environment.sms_sender.is_down = True
    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    await post_plan_action(wren, plan, "check-in")
    harness.environment.sms_sender.is_down = False
    await harness.advance_clock(minutes=5)

    assert harness.list_messages(CONTACT_PHONE) == [ALL_CLEAR]


async def test_check_in_that_locks_the_plan_first_prevents_the_alert(harness, wren, plan):
    pass_deadline_without_jobs(harness)

    async with harness.runtime.open_context() as context:
        locked_plan = await lock_plan(context, await context.session.get(User, wren.id), plan["id"])
        await harness.advance_clock()
        await check_in_plan(context, locked_plan)
    await harness.advance_clock()

    assert harness.list_messages(CONTACT_PHONE) == []


async def test_check_in_that_waits_for_the_alert_ends_with_an_all_clear(harness, wren, plan):
    pass_deadline_without_jobs(harness)

    async with harness.runtime.open_context() as context:
        locked_plan = await claim_overdue_plan(context)
        check_in = asyncio.create_task(post_plan_action(wren, plan, "check-in"))
        await wait_until(harness.count_lock_waiters)
        await alert_contact(context, locked_plan, is_manual=False)
    await check_in
    await harness.advance_clock()

    [stored_plan] = await harness.list_rows(SafetyPlan)
    assert stored_plan.state == "checkedIn"
    assert harness.list_messages(CONTACT_PHONE)[0] == ALL_CLEAR

import asyncio

import pytest

from porchlight.safety.models import SafetyPlan
from porchlight.users.models import UserStatus
from tests.support.gatherings import LONDON_ID
from tests.support.harness import INACTIVE_STATUSES, create_idempotency_header, get_error
from tests.support.safety import (
    CONTACT_PHONE,
    MINUTES_UNTIL_ALERT,
    SAFETY_PLAN,
    create_safety_plan,
    get_open_plan,
    post_plan_action,
    post_safety_plan,
)

LATER_CHECK_IN = "2027-01-14T13:30:00Z"


async def test_new_plan_is_armed_with_a_ten_minute_grace_period(plan):
    assert (plan["state"], plan["alertAt"]) == ("armed", "2027-01-14T13:10:00Z")


async def test_creating_a_plan_sends_no_text(harness, plan):
    await harness.advance_clock()

    assert harness.list_messages(CONTACT_PHONE) == []


async def test_national_phone_number_is_normalized(wren):
    plan = await create_safety_plan(wren, contactPhone="0151 2345 6789")

    assert plan["contactPhone"] == CONTACT_PHONE


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"contactPhone": "12"}, "invalid_phone"),
        ({"contactPhone": "sam@example.com"}, "invalid_phone"),
        ({"checkInAt": "2027-01-14T11:59:00Z"}, "check_in_time_in_past"),
        ({"checkInAt": "2027-03-14T12:00:00Z"}, "check_in_time_too_late"),
        ({"checkInAt": "2027-01-14T13:00:00"}, "invalid_input"),
        ({"startAt": "9999-12-31T23:59:59Z"}, "invalid_input"),
        ({"localityId": 1}, "invalid_input"),
        ({"description": " "}, "invalid_input"),
    ],
)
async def test_invalid_plan_is_refused(wren, overrides, expected_code):
    assert get_error(await post_safety_plan(wren, **overrides)) == (422, expected_code)


@pytest.mark.parametrize(
    ("locality_id", "region", "expected_number"),
    [(LONDON_ID, "DE", "999"), (None, "US", "911"), (None, None, "112")],
)
async def test_emergency_number_follows_locality_then_region(
    wren, locality_id, region, expected_number
):
    plan = await create_safety_plan(wren, localityId=locality_id, region=region)

    assert plan["emergencyNumber"] == expected_number


async def test_retried_create_returns_the_same_plan(wren):
    headers = create_idempotency_header()

    first = await wren.post("/safety-plans", json=SAFETY_PLAN, headers=headers)
    second = await wren.post("/safety-plans", json=SAFETY_PLAN, headers=headers)

    assert first.json() == second.json()


async def test_concurrent_creates_arm_one_plan(wren):
    responses = await asyncio.gather(post_safety_plan(wren), post_safety_plan(wren))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_eleventh_plan_in_a_day_is_refused(wren):
    for _ in range(10):
        await post_plan_action(wren, await create_safety_plan(wren), "cancel")

    assert get_error(await post_safety_plan(wren)) == (429, "safety_plan_limit")


@pytest.mark.parametrize("action", ["check-in", "cancel"])
async def test_closed_plan_never_alerts(harness, wren, plan, action):
    await post_plan_action(wren, plan, action)

    await harness.advance_clock(hours=2)

    assert await get_open_plan(wren) is None
    assert harness.list_messages(CONTACT_PHONE) == []


async def test_extension_postpones_the_alert(harness, wren, plan):
    await post_plan_action(wren, plan, "extend", checkInAt=LATER_CHECK_IN)

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT + 29)

    assert (await get_open_plan(wren))["state"] == "armed"


async def test_extension_never_moves_the_deadline_earlier(wren, plan):
    response = await post_plan_action(wren, plan, "extend", checkInAt="2027-01-14T12:30:00Z")

    assert response.json()["checkInAt"] == plan["checkInAt"]


@pytest.mark.parametrize("action", ["extend", "cancel"])
async def test_alerted_plan_is_closed_only_by_a_check_in(wren, plan, action):
    await post_plan_action(wren, plan, "alert")

    response = await post_plan_action(wren, plan, action, checkInAt=LATER_CHECK_IN)

    assert get_error(response) == (409, "safety_plan_alerted")


async def test_closed_plan_cannot_be_alerted(wren, plan):
    await post_plan_action(wren, plan, "cancel")

    assert get_error(await post_plan_action(wren, plan, "alert")) == (409, "safety_plan_closed")


@pytest.mark.parametrize("action", ["check-in", "extend", "cancel", "alert"])
async def test_plan_is_hidden_from_other_members(otto, plan, action):
    response = await post_plan_action(otto, plan, action, checkInAt=LATER_CHECK_IN)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
@pytest.mark.parametrize("action", ["check-in", "extend", "cancel", "alert"])
async def test_restricted_member_can_act_on_an_open_plan(harness, wren, plan, status, action):
    await harness.update_user(wren, status=status)

    open_plan = await get_open_plan(wren)
    response = await post_plan_action(wren, open_plan, action, checkInAt=LATER_CHECK_IN)

    assert response.status_code == 200


async def test_suspended_member_cannot_create_a_plan(harness, wren):
    await harness.update_user(wren, status=UserStatus.SUSPENDED)

    assert (await post_safety_plan(wren)).status_code == 403


async def test_closed_plan_is_deleted_after_48_hours(harness, wren, plan):
    await post_plan_action(wren, plan, "check-in")

    await harness.advance_clock(hours=48)

    assert await harness.list_rows(SafetyPlan) == []


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(29, 1), (30, 0)])
async def test_unanswered_alert_is_kept_for_30_days(
    harness, wren, plan, day_count, expected_row_count
):
    await post_plan_action(wren, plan, "alert")

    await harness.advance_clock(days=day_count)

    assert len(await harness.list_rows(SafetyPlan)) == expected_row_count

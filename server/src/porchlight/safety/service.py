"""State changes of a safety plan. Each one holds the plan's row lock, as the alert job does."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.core.identifiers import normalize_phone
from porchlight.core.rate_limits import RateLimit
from porchlight.localities.catalogue import get_locality
from porchlight.localities.emergency_numbers import get_emergency_number
from porchlight.outbox.service import discard_unsent_messages, enqueue_message
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.safety.errors import (
    CheckInTimeInPastError,
    CheckInTimeTooLateError,
    SafetyPlanAlertedError,
    SafetyPlanClosedError,
    SafetyPlanExistsError,
    SafetyPlanLimitError,
)
from porchlight.safety.messages import format_alert, format_all_clear
from porchlight.safety.models import SafetyPlan, SafetyPlanState
from porchlight.safety.schemas import SafetyPlanInput
from porchlight.users.models import User

PLAN_LIMIT = RateLimit(10, timedelta(days=1), SafetyPlanLimitError)
MAX_CHECK_IN_DELAY = timedelta(days=30)
# A time picker drops the seconds, so the current minute is accepted.
PICKER_RESOLUTION = timedelta(minutes=1)


async def find_open_plan(context: Context, user_id: UUID) -> SafetyPlan | None:
    return await context.session.scalar(
        select(SafetyPlan).where(SafetyPlan.user_id == user_id, SafetyPlan.closed_at.is_(None))
    )


async def has_open_plan(context: Context, user_id: UUID) -> bool:
    return await find_open_plan(context, user_id) is not None


async def lock_plan(context: Context, user: User, plan_id: UUID) -> SafetyPlan:
    plan = await context.session.scalar(
        select(SafetyPlan)
        .where(SafetyPlan.id == plan_id, SafetyPlan.user_id == user.id)
        .with_for_update()
    )
    if plan is None:
        raise NotFoundError(f"plan_id={plan_id} not found")
    return plan


def validate_check_in_time(context: Context, check_in_at: datetime) -> None:
    if check_in_at <= context.now - PICKER_RESOLUTION:
        raise CheckInTimeInPastError(f"check_in_at={check_in_at} has passed", field="checkInAt")
    if check_in_at > context.now + MAX_CHECK_IN_DELAY:
        raise CheckInTimeTooLateError(
            f"check_in_at={check_in_at} exceeds max_delay={MAX_CHECK_IN_DELAY}", field="checkInAt"
        )


def check_is_armed(plan: SafetyPlan) -> None:
    if plan.closed_at:
        raise SafetyPlanClosedError(f"plan has state={plan.state}")
    if plan.state == SafetyPlanState.ALERTED:
        raise SafetyPlanAlertedError("plan has state=alerted, which only a check-in closes")


async def create_plan(
    context: Context, user: User, plan_id: UUID, values: SafetyPlanInput
) -> SafetyPlan:
    if existing_plan := await context.session.get(SafetyPlan, plan_id):
        return existing_plan
    validate_check_in_time(context, values.check_in_at)
    # The limit's lock also serializes the open-plan check for this member.
    await PLAN_LIMIT.consume(context, user.id)
    if await has_open_plan(context, user.id):
        raise SafetyPlanExistsError("member already has an open plan")
    country_code = (
        get_locality(values.locality_id).country_code if values.locality_id else values.region
    )
    plan = SafetyPlan(
        id=plan_id,
        user_id=user.id,
        description=values.description,
        location=values.location,
        start_at=values.start_at,
        check_in_at=values.check_in_at,
        time_zone=user.time_zone,
        emergency_number=get_emergency_number(country_code or ""),
        member_name=values.member_name,
        contact_name=values.contact_name,
        contact_phone=normalize_phone(values.contact_phone, values.region, field="contactPhone"),
        link_token=secrets.token_urlsafe(16),
        state=SafetyPlanState.ARMED,
        created_at=context.now,
    )
    context.session.add(plan)
    emit_to_user(context, user.id, StateChangedEvent())
    return plan


def extend_plan(context: Context, plan: SafetyPlan, check_in_at: datetime) -> None:
    """Never move the deadline earlier, so that a delayed request cannot undo a later one."""
    check_is_armed(plan)
    validate_check_in_time(context, check_in_at)
    plan.check_in_at = max(plan.check_in_at, check_in_at)
    emit_to_user(context, plan.user_id, StateChangedEvent())


async def alert_contact(context: Context, plan: SafetyPlan, *, is_manual: bool) -> None:
    if plan.state == SafetyPlanState.ALERTED:
        return
    check_is_armed(plan)
    plan.state = SafetyPlanState.ALERTED
    plan.alerted_at = context.now
    plan.is_manual_alert = is_manual
    message = enqueue_message(
        context,
        plan.user_id,
        recipient=plan.contact_phone,
        subject="Safety alert",
        body=format_alert(context, plan),
        # Only a check-in or the plan's deletion stops the retries.
        retry_window=None,
    )
    await context.session.flush()
    plan.alert_message_id = message.id
    emit_to_user(context, plan.user_id, StateChangedEvent())


def close_plan(context: Context, plan: SafetyPlan, state: SafetyPlanState) -> None:
    plan.state = state
    plan.closed_at = context.now
    emit_to_user(context, plan.user_id, StateChangedEvent())


async def check_in_plan(context: Context, plan: SafetyPlan) -> None:
    if plan.closed_at:
        return
    if plan.state == SafetyPlanState.ALERTED:
        # An alert that is still being retried would otherwise arrive after the all-clear. The
        # all-clear is sent regardless, because an attempt that timed out may have been delivered.
        if plan.alert_message_id:
            await discard_unsent_messages(context, [plan.alert_message_id])
        enqueue_message(
            context,
            plan.user_id,
            recipient=plan.contact_phone,
            subject="All clear",
            body=format_all_clear(plan),
        )
    close_plan(context, plan, SafetyPlanState.CHECKED_IN)


def cancel_plan(context: Context, plan: SafetyPlan) -> None:
    if plan.closed_at:
        return
    check_is_armed(plan)
    close_plan(context, plan, SafetyPlanState.CANCELLED)

from datetime import timedelta

from sqlalchemy import and_, delete, or_, select

from porchlight.core.context import Context
from porchlight.core.jobs import Job, claim_next_row
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from porchlight.outbox.service import discard_unsent_messages
from porchlight.safety.models import (
    CLOSED_PLAN_RETENTION,
    GRACE_PERIOD,
    SafetyPlan,
    SafetyPlanState,
)
from porchlight.safety.service import alert_contact

# The contact or the police may need a plan whose member never checked in.
ALERTED_PLAN_RETENTION = timedelta(days=30)

MISSED_CHECK_IN_NOTICE = NotificationContent(
    title="You missed your check-in",
    body="We’re texting your contact. If you’re safe, check in and we’ll tell them.",
    target=NotificationTarget.SAFETY_KIT,
)


async def claim_overdue_plan(context: Context) -> SafetyPlan | None:
    return await claim_next_row(
        context,
        select(SafetyPlan)
        .where(
            SafetyPlan.state == SafetyPlanState.ARMED,
            SafetyPlan.check_in_at <= context.now - GRACE_PERIOD,
        )
        .order_by(SafetyPlan.check_in_at),
    )


async def alert_overdue_plans(context: Context) -> None:
    while plan := await claim_overdue_plan(context):
        await alert_contact(context, plan, is_manual=False)
        notify_user(context, plan.user_id, MISSED_CHECK_IN_NOTICE)
        await context.commit()


async def delete_expired_plans(context: Context) -> None:
    """An undelivered alert goes with its plan: it quotes the plan, and links to its page."""
    alert_message_ids = await context.session.scalars(
        delete(SafetyPlan)
        .where(
            or_(
                SafetyPlan.closed_at <= context.now - CLOSED_PLAN_RETENTION,
                and_(
                    SafetyPlan.state == SafetyPlanState.ALERTED,
                    SafetyPlan.alerted_at <= context.now - ALERTED_PLAN_RETENTION,
                ),
            )
        )
        .returning(SafetyPlan.alert_message_id)
    )
    await discard_unsent_messages(context, list(filter(None, alert_message_ids)))


JOBS = [
    Job(alert_overdue_plans, interval_seconds=5),
    Job(delete_expired_plans, interval_seconds=3600),
]

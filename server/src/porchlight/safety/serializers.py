from porchlight.core.context import Context
from porchlight.outbox.models import OutboxMessage
from porchlight.safety.messages import get_plan_url
from porchlight.safety.models import SafetyPlan, SafetyPlanState
from porchlight.safety.schemas import AlertDelivery, SafetyPlanDetail


async def get_alert_delivery(context: Context, plan: SafetyPlan) -> AlertDelivery | None:
    if plan.state != SafetyPlanState.ALERTED:
        return None
    message_id = plan.alert_message_id
    message = await context.session.get(OutboxMessage, message_id) if message_id else None
    # While the plan is alerted, its message is deleted only after it was sent.
    if message is None or message.sent_at:
        return AlertDelivery.SENT
    return AlertDelivery.FAILING if message.failure_count else AlertDelivery.PENDING


async def serialize_plan(context: Context, plan: SafetyPlan) -> SafetyPlanDetail:
    return SafetyPlanDetail(
        id=plan.id,
        state=plan.state,
        description=plan.description,
        location=plan.location,
        start_at=plan.start_at,
        check_in_at=plan.check_in_at,
        alert_at=plan.alert_at,
        created_at=plan.created_at,
        emergency_number=plan.emergency_number,
        member_name=plan.member_name,
        contact_name=plan.contact_name,
        contact_phone=plan.contact_phone,
        url=get_plan_url(context, plan),
        alert_delivery=await get_alert_delivery(context, plan),
    )

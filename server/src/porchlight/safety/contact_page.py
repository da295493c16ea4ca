"""The trusted contact's page. It is read-only, so nothing on it can stop an alert."""

import re
from datetime import datetime
from functools import partial
from typing import Literal

from fastapi.responses import HTMLResponse
from sqlalchemy import or_, select

from porchlight.core.context import Context
from porchlight.safety.messages import format_plan_time
from porchlight.safety.models import CLOSED_PLAN_RETENTION, SafetyPlan, SafetyPlanState
from porchlight.web.templating import render_page

PageStatus = Literal["armed", "due", "missed", "help_requested", "checked_in", "cancelled"]

TOKEN_PATTERN = re.compile(r"[\w-]+", re.ASCII)


def get_page_status(plan: SafetyPlan, now: datetime) -> PageStatus:
    if plan.state == SafetyPlanState.CHECKED_IN:
        return "checked_in"
    if plan.state == SafetyPlanState.CANCELLED:
        return "cancelled"
    if plan.is_manual_alert:
        return "help_requested"
    if now >= plan.alert_at:
        return "missed"
    return "due" if now >= plan.check_in_at else "armed"


async def find_linked_plan(context: Context, link_token: str) -> SafetyPlan | None:
    if not TOKEN_PATTERN.fullmatch(link_token):
        return None
    return await context.session.scalar(
        select(SafetyPlan).where(
            SafetyPlan.link_token == link_token,
            or_(
                SafetyPlan.closed_at.is_(None),
                SafetyPlan.closed_at > context.now - CLOSED_PLAN_RETENTION,
            ),
        )
    )


async def render_contact_page(context: Context, link_token: str) -> HTMLResponse:
    plan = await find_linked_plan(context, link_token)
    if plan is None:
        return render_page(context, "safety/templates/expired.html", {}, status_code=404)
    values = {
        "plan": plan,
        "status": get_page_status(plan, context.now),
        "now": context.now,
        "format_time": partial(format_plan_time, plan),
    }
    return render_page(context, "safety/templates/plan.html", values)

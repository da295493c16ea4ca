"""The fixed templates of the texts that a trusted contact receives."""

import re
from datetime import datetime
from zoneinfo import ZoneInfo

from porchlight.core.context import Context
from porchlight.safety.models import SafetyPlan
from porchlight.web.urls import create_public_url

URL_PATTERN = re.compile(r"\S*(?:://|www\.|\.[a-z]{2,}/)\S*", re.IGNORECASE)
# Phones also link a bare `example.com`, which cannot be told from a name such as `St.Pauli`.
DOMAIN_DOT_PATTERN = re.compile(r"(?<=\w)\.(?=[^\W\d]{2})")


def get_plan_url(context: Context, plan: SafetyPlan) -> str:
    return create_public_url(context, f"/plan/{plan.link_token}")


def format_plan_time(plan: SafetyPlan, instant: datetime) -> str:
    """Return a time such as `Thu 14 Jan, 19:30 CET`. The contact may be in another time zone."""
    local = instant.astimezone(ZoneInfo(plan.time_zone))
    return f"{local:%a} {local.day} {local:%b, %H:%M %Z}"


def sanitize_member_text(text: str) -> str:
    """Remove URLs and line breaks, so that a member cannot send a link in the operator's name."""
    unlinked_text = DOMAIN_DOT_PATTERN.sub(". ", URL_PATTERN.sub("(link)", text))
    return " ".join(unlinked_text.split())


def format_alert(context: Context, plan: SafetyPlan) -> str:
    name = sanitize_member_text(plan.member_name)
    reason = "is asking for your help" if plan.is_manual_alert else "has missed a safety check-in"
    return (
        f"Porchlight: {name} {reason}. "
        f"The plan: {sanitize_member_text(plan.description)}, "
        f"at {sanitize_member_text(plan.location)}, {format_plan_time(plan, plan.start_at)}. "
        f"Please call {name} now. What to do: {get_plan_url(context, plan)}"
    )


def format_all_clear(plan: SafetyPlan) -> str:
    name = sanitize_member_text(plan.member_name)
    return f"Porchlight: all clear. {name} has now checked in as safe. Thank you for being there."

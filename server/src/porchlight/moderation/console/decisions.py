"""What staff can do about a report or a member."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import update

from porchlight.account_lifecycle.restrictions import reinstate_user, suspend_user, warn_user
from porchlight.core.context import Context
from porchlight.moderation.audit import record_action
from porchlight.moderation.console.errors import (
    AlreadyResolvedError,
    MessageRequiredError,
    NotSuspendedError,
)
from porchlight.moderation.console.queries import get_member, get_report, is_in_same_group
from porchlight.moderation.models import AuditAction, Report, ReportState, StaffMember
from porchlight.moderation.removal import CONTENT_REMOVERS
from porchlight.realtime.events import StateChangedEvent, emit_to_user


class Outcome(StrEnum):
    DISMISS = "dismiss"
    REMOVE_CONTENT = "removeContent"
    WARN = "warn"
    SUSPEND = "suspend"


RESTRICTIONS = {Outcome.WARN: warn_user, Outcome.SUSPEND: suspend_user}


@dataclass(frozen=True)
class Decision:
    outcome: Outcome
    message: str
    """Shown to a warned or suspended member."""
    should_remove_content: bool
    """Adds the removal to a warning or a suspension."""


async def close_reports(context: Context, newest: Report, state: ReportState) -> None:
    """Close the target's open reports up to `newest`. A later one has not been read yet."""
    await context.acquire_lock(f"reports:{newest.target_type}:{newest.target_id}")
    await context.session.refresh(newest)
    if newest.state != ReportState.OPEN:
        raise AlreadyResolvedError(f"report_id={newest.id} has state={newest.state}")
    await context.session.execute(
        update(Report)
        .where(is_in_same_group(newest), Report.number <= newest.number)
        .values(state=state, resolved_at=context.now)
    )


def record_outcome(
    context: Context, staff: StaffMember, report: Report, action: AuditAction, note: str = ""
) -> None:
    record_action(
        context, staff, action, user_id=report.reported_user_id, report_id=report.id, note=note
    )


async def remove_content(context: Context, staff: StaffMember, report: Report) -> None:
    await CONTENT_REMOVERS[report.target_type](context, report.target_id)
    record_outcome(context, staff, report, AuditAction.REMOVE_CONTENT)
    for user_id in (report.reported_user_id, report.reporter_id):
        if user_id:
            emit_to_user(context, user_id, StateChangedEvent())


async def restrict_member(
    context: Context, staff: StaffMember, report: Report, decision: Decision
) -> None:
    if not decision.message:
        raise MessageRequiredError(f"message is empty for outcome={decision.outcome}")
    member = await get_member(context, staff, report.reported_user_id)
    await RESTRICTIONS[decision.outcome](context, member, decision.message)
    record_outcome(context, staff, report, AuditAction(decision.outcome), decision.message)
    if decision.should_remove_content:
        await remove_content(context, staff, report)


async def resolve_reports(
    context: Context, staff: StaffMember, newest_report_id: UUID, decision: Decision
) -> None:
    report = await get_report(context, staff, newest_report_id)
    is_dismissal = decision.outcome == Outcome.DISMISS
    await close_reports(
        context, report, ReportState.DISMISSED if is_dismissal else ReportState.ACTIONED
    )

    if is_dismissal:
        record_outcome(context, staff, report, AuditAction.DISMISS)
    elif decision.outcome == Outcome.REMOVE_CONTENT:
        await remove_content(context, staff, report)
    else:
        await restrict_member(context, staff, report, decision)


async def reinstate_member(context: Context, staff: StaffMember, user_id: UUID) -> None:
    await context.acquire_lock(f"reinstatement:{user_id}")
    member = await get_member(context, staff, user_id)
    if member.suspension_reason is None:
        raise NotSuspendedError(f"user_id={user_id} is not suspended")
    await reinstate_user(context, member)
    record_action(context, staff, AuditAction.REINSTATE, user_id=user_id)

from datetime import timedelta
from uuid import UUID

from porchlight.core.context import Context
from porchlight.core.rate_limits import RateLimit
from porchlight.moderation.errors import ReportLimitError
from porchlight.moderation.evidence import capture_text, copy_media
from porchlight.moderation.models import Report, ReportReason, Severity
from porchlight.moderation.schemas import ReportInput
from porchlight.relationships.schemas import TargetReference, TargetType
from porchlight.relationships.service import block_user
from porchlight.relationships.targets import get_target_owner_id
from porchlight.users.models import User
from porchlight.users.visibility import lock_user_pair

REPORT_LIMIT = RateLimit(30, timedelta(days=1), ReportLimitError)

SEVERITIES = {
    ReportReason.THREAT: Severity.URGENT,
    ReportReason.CHILD_SAFETY: Severity.URGENT,
    ReportReason.HARASSMENT: Severity.HIGH,
    ReportReason.HATE: Severity.HIGH,
    ReportReason.SEXUAL_CONTENT: Severity.HIGH,
    ReportReason.SCAM: Severity.NORMAL,
    ReportReason.OTHER: Severity.NORMAL,
}


async def create_report(
    context: Context, reporter: User, report_id: UUID, values: ReportInput
) -> None:
    if await context.session.get(Report, report_id):
        return
    await REPORT_LIMIT.consume(context, reporter.id)
    owner_id = await get_target_owner_id(context, reporter, values)
    owner = await context.session.get_one(User, owner_id)
    # Taken before the row lock in copy_media, which is the order that a block uses.
    await lock_user_pair(context, reporter.id, owner.id)

    target: TargetReference = values
    if values.target_type == TargetType.SIGNAL:
        # A signal has no content and keeps no history, so the report is about its member.
        target = TargetReference(target_type=TargetType.USER, target_id=owner.id)

    context.session.add(
        Report(
            id=report_id,
            reporter_id=reporter.id,
            reported_user_id=owner.id,
            target_type=target.target_type,
            target_id=target.target_id,
            reason=values.reason,
            severity=SEVERITIES[values.reason],
            details=values.details,
            evidence_alias=owner.alias,
            evidence_text=await capture_text(context, target, reporter.id),
            evidence_key=await copy_media(context, target, report_id),
            created_at=context.now,
        )
    )
    if values.should_block:
        await block_user(context, reporter, owner.id)

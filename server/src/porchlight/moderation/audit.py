from uuid import UUID

from porchlight.core.context import Context
from porchlight.moderation.models import AuditAction, AuditEntry, StaffMember


def record_action(
    context: Context,
    staff: StaffMember,
    action: AuditAction,
    *,
    user_id: UUID | None = None,
    report_id: UUID | None = None,
    note: str = "",
) -> None:
    context.session.add(
        AuditEntry(
            staff_id=staff.id,
            action=action,
            user_id=user_id,
            report_id=report_id,
            note=note,
            created_at=context.now,
        )
    )

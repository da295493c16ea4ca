from datetime import timedelta

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.core.media import delete_files_after_commit
from porchlight.moderation.models import AuditEntry, Report, StaffSession
from porchlight.moderation.sweep import sweep_public_text

# The privacy page states both periods. An open report is kept until it is resolved.
REPORT_RETENTION = timedelta(days=180)
AUDIT_RETENTION = timedelta(days=365)


async def delete_expired_moderation_records(context: Context) -> None:
    evidence_keys = await context.session.scalars(
        delete(Report)
        .where(Report.resolved_at <= context.now - REPORT_RETENTION)
        .returning(Report.evidence_key)
    )
    delete_files_after_commit(context, filter(None, evidence_keys))
    await context.session.execute(
        delete(AuditEntry).where(AuditEntry.created_at <= context.now - AUDIT_RETENTION)
    )
    await context.session.execute(
        delete(StaffSession).where(StaffSession.expires_at <= context.now)
    )


JOBS = [
    Job(sweep_public_text, interval_seconds=300),
    Job(delete_expired_moderation_records, interval_seconds=3600),
]

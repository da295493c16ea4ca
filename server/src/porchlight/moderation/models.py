from datetime import datetime
from enum import IntEnum, StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, MediaKey, PrimaryKey
from porchlight.relationships.schemas import TargetType
from porchlight.users.models import User

# Moderation records outlive the purge of the members whom they name.
RetainedUserReference = Annotated[
    UUID | None, mapped_column(ForeignKey(User.id, ondelete="SET NULL"), index=True)
]


class ReportReason(StrEnum):
    THREAT = "threat"
    CHILD_SAFETY = "childSafety"
    HARASSMENT = "harassment"
    HATE = "hate"
    SEXUAL_CONTENT = "sexualContent"
    SCAM = "scam"
    OTHER = "other"


class Severity(IntEnum):
    NORMAL = 1
    HIGH = 2
    URGENT = 3


class ReportState(StrEnum):
    OPEN = "open"
    DISMISSED = "dismissed"
    ACTIONED = "actioned"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "target_id", "target_type"),)

    id: Mapped[PrimaryKey]
    number: Mapped[int] = mapped_column(Identity(), unique=True)
    """The order of arrival. Staff also use it to refer to a report."""
    reporter_id: Mapped[RetainedUserReference]
    reported_user_id: Mapped[RetainedUserReference]
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason | None]
    """None for a report that the sweep filed."""
    severity: Mapped[int]
    """A `Severity`, stored as a number so that it sorts."""
    details: Mapped[str]
    evidence_alias: Mapped[str]
    evidence_text: Mapped[str]
    evidence_key: Mapped[MediaKey | None]
    """The report's own copy of the photo or the audio."""
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN, index=True)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)


class SweepCheckpoint(Base):
    """When the sweep last ran with one term list. A new list has no row, and reads all text."""

    __tablename__ = "sweep_checkpoints"

    terms_hash: Mapped[str] = mapped_column(primary_key=True)
    swept_at: Mapped[datetime]


class StaffMember(Base):
    """Independent of `User`: staff need no member account."""

    __tablename__ = "staff_members"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    is_active: Mapped[bool]
    """False once revoked. The row is kept because audit entries name it."""


StaffReference = Annotated[UUID, mapped_column(ForeignKey("staff_members.id"), index=True)]


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_id: Mapped[StaffReference]
    expires_at: Mapped[datetime]


class AuditAction(StrEnum):
    DISMISS = "dismiss"
    WARN = "warn"
    SUSPEND = "suspend"
    REMOVE_CONTENT = "removeContent"
    REINSTATE = "reinstate"
    SIGN_IN = "signIn"
    GRANT_ACCESS = "grantAccess"
    REVOKE_ACCESS = "revokeAccess"


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    staff_id: Mapped[StaffReference]
    """Who acted or, for a change of access, whose access changed."""
    action: Mapped[AuditAction]
    user_id: Mapped[RetainedUserReference]
    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)

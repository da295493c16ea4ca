from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference

GRACE_PERIOD = timedelta(minutes=10)
CLOSED_PLAN_RETENTION = timedelta(hours=48)


class SafetyPlanState(StrEnum):
    ARMED = "armed"
    CHECKED_IN = "checkedIn"
    ALERTED = "alerted"
    CANCELLED = "cancelled"


class SafetyPlan(Base):
    """A plan is open while it is armed or alerted. A member has at most one open plan."""

    __tablename__ = "safety_plans"
    __table_args__ = (
        CheckConstraint(
            "(closed_at IS NULL) = (state IN ('armed', 'alerted'))", name="closed_at_matches_state"
        ),
        Index(
            "uq_safety_plans_open",
            "user_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "check_in_at", postgresql_where=text("state = 'armed'")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    description: Mapped[str]
    """Whom the member is meeting."""
    location: Mapped[str]
    start_at: Mapped[datetime]
    check_in_at: Mapped[datetime]
    time_zone: Mapped[str]
    emergency_number: Mapped[str]
    member_name: Mapped[str]
    """The name by which the contact knows the member."""
    contact_name: Mapped[str]
    contact_phone: Mapped[str]
    link_token: Mapped[str] = mapped_column(unique=True)
    state: Mapped[SafetyPlanState]
    alerted_at: Mapped[datetime | None]
    is_manual_alert: Mapped[bool] = mapped_column(default=False)
    alert_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )
    closed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def alert_at(self) -> datetime:
        return self.check_in_at + GRACE_PERIOD

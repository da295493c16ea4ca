from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class AppointmentKind(StrEnum):
    CALL = "call"
    MEETING = "meeting"


class AppointmentState(StrEnum):
    PROPOSED = "proposed"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class Appointment(Base):
    """A call or meeting that one member of a connection proposes to the other."""

    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint("(kind = 'meeting') = (location IS NOT NULL)", name="meeting_has_location"),
    )

    id: Mapped[PrimaryKey]
    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("connections.id", ondelete="CASCADE"), index=True
    )
    proposer_id: Mapped[UserReference] = mapped_column(index=True)
    kind: Mapped[AppointmentKind]
    state: Mapped[AppointmentState]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime] = mapped_column(index=True)
    location: Mapped[str | None]
    note: Mapped[str]
    created_at: Mapped[datetime]

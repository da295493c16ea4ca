from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference

MINUTES_PER_DAY = 24 * 60
ONE_OFF_SLOT_DURATION = timedelta(minutes=30)


class CallState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    ENDED = "ended"
    MISSED = "missed"
    DECLINED = "declined"


UNANSWERED_STATES = (CallState.MISSED, CallState.DECLINED)
"""No response or event may tell the caller which of the two a call is in."""

# Literal SQL, because PostgreSQL matches a partial index only against constants.
IS_LIVE = text("state IN ('ringing', 'active')")


class Call(Base):
    __tablename__ = "calls"
    __table_args__ = (
        Index(None, "callee_id", "started_at", "id"),
        Index(None, "caller_socket_id", postgresql_where=IS_LIVE),
        Index(None, "callee_socket_id", postgresql_where=IS_LIVE),
    )

    id: Mapped[PrimaryKey]
    connection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("connections.id", ondelete="SET NULL"), index=True
    )
    caller_id: Mapped[UserReference] = mapped_column(index=True)
    callee_id: Mapped[UserReference]
    state: Mapped[CallState]
    started_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    caller_socket_id: Mapped[str | None]
    callee_socket_id: Mapped[str | None]
    """The socket that carries each side's audio. None while that side is disconnected."""
    caller_expires_at: Mapped[datetime | None]
    callee_expires_at: Mapped[datetime | None]
    """A live call finishes at the earlier of the two. A connected socket's deadline is renewed.

    While the call rings, `callee_expires_at` is the ring timeout.
    """

    @property
    def is_live(self) -> bool:
        return self.state in (CallState.RINGING, CallState.ACTIVE)

    @property
    def channel(self) -> str:
        """The socket room that holds the two sockets of an active call."""
        return f"call:{self.id}"

    def is_expired(self, now: datetime) -> bool:
        deadlines = (self.caller_expires_at, self.callee_expires_at)
        return any(deadline is not None and deadline <= now for deadline in deadlines)


class ScheduleSlot(Base):
    """When a member in scheduled mode can be rung: weekly, or once by one connection."""

    __tablename__ = "schedule_slots"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(weekday, start_min, end_min) = 3 * num_nulls(starts_at)",
            name="weekly_or_one_off",
        ),
        CheckConstraint("(connection_id IS NULL) = (starts_at IS NULL)", name="one_off_complete"),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday_range"),
        CheckConstraint(
            "start_min BETWEEN 0 AND 1439 AND end_min BETWEEN 0 AND 1440", name="minute_range"
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    weekday: Mapped[int | None]
    """0 is Sunday."""
    start_min: Mapped[int | None]
    end_min: Mapped[int | None]
    """Exclusive, in the member's time zone. `end_min <= start_min` runs past midnight."""
    connection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("connections.id", ondelete="CASCADE"), index=True
    )
    starts_at: Mapped[datetime | None]
    """The start of a one-off slot, which lasts ONE_OFF_SLOT_DURATION."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class DistanceBand(StrEnum):
    SAME_CELL = "sameCell"
    ADJACENT_CELL = "adjacentCell"


class WaveLine(StrEnum):
    HELLO = "hello"
    COFFEE = "coffee"
    WALK = "walk"
    INTERESTS = "interests"


class WaveState(StrEnum):
    SENT = "sent"
    RETURNED = "returned"
    EXPIRED = "expired"


class Signal(Base):
    """A member's latest activation. Each activation replaces the row, and so has a new `id`."""

    __tablename__ = "signals"
    __table_args__ = (
        CheckConstraint("active = (geohash6 IS NOT NULL)", name="cell_only_while_active"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(unique=True)
    geohash6: Mapped[str | None] = mapped_column(index=True)
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    active: Mapped[bool] = mapped_column(default=True)


class Wave(Base):
    __tablename__ = "waves"
    __table_args__ = (
        Index(None, "from_id", "to_id", unique=True, postgresql_where=text("state = 'sent'")),
    )

    id: Mapped[PrimaryKey]
    from_id: Mapped[UserReference] = mapped_column(index=True)
    to_id: Mapped[UserReference] = mapped_column(index=True)
    line: Mapped[WaveLine]
    distance_band: Mapped[DistanceBand]
    state: Mapped[WaveState] = mapped_column(default=WaveState.SENT)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    """The `expires_at` of the sender's signal."""


class CellSubscription(Base):
    """The cell of a member's latest lookup. It selects the recipients of `signal:nearby`."""

    __tablename__ = "cell_subscriptions"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    cell_hash: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]

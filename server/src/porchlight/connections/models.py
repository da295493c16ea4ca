from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class ConnectionSource(StrEnum):
    WAVE = "wave"
    LISTING = "listing"
    GATHERING = "gathering"


class Connection(Base):
    """Mutual consent between two members. The ids are ordered, so each pair has one row."""

    __tablename__ = "connections"
    __table_args__ = (
        UniqueConstraint("user_a_id", "user_b_id"),
        CheckConstraint("user_a_id < user_b_id", name="ordered_pair"),
    )

    id: Mapped[PrimaryKey]
    user_a_id: Mapped[UserReference]
    user_b_id: Mapped[UserReference] = mapped_column(index=True)
    source: Mapped[ConnectionSource]
    created_at: Mapped[datetime]

    def get_other_user_id(self, user_id: UUID) -> UUID:
        return self.user_b_id if user_id == self.user_a_id else self.user_a_id

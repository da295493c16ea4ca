from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class NotificationTarget(StrEnum):
    """The screen that a notification opens."""

    GATHERING = "gathering"
    GUEST_LIST = "guestList"
    CONNECTION = "connection"
    LISTING_RESPONSES = "listingResponses"
    SIGNAL = "signal"
    VOICEMAIL = "voicemail"
    SAFETY_KIT = "safetyKit"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    """The member whom the text names. The inbox hides the row while that member is hidden."""
    title: Mapped[str]
    body: Mapped[str]
    target: Mapped[NotificationTarget]
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, MediaKey, PrimaryKey, UserReference
from porchlight.gatherings.models import GatheringReference


class AlbumPhoto(Base):
    __tablename__ = "album_photos"
    __table_args__ = (
        Index(None, "gathering_id", "created_at", "id"),
        Index(None, "uploader_id", "gathering_id"),
    )

    id: Mapped[PrimaryKey]
    gathering_id: Mapped[GatheringReference]
    uploader_id: Mapped[UserReference]
    image_key: Mapped[MediaKey]
    thumbnail_key: Mapped[MediaKey]
    created_at: Mapped[datetime]


class AttendeeOptIn(Base):
    """An attendee's consent to be listed for selection by the others who gave theirs."""

    __tablename__ = "attendee_opt_ins"
    __table_args__ = (UniqueConstraint("gathering_id", "user_id"),)

    id: Mapped[PrimaryKey]
    gathering_id: Mapped[GatheringReference]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[datetime]


class AttendeeSelection(Base):
    """One attendee's private choice of another. It is deleted with the selector's opt-in."""

    __tablename__ = "attendee_selections"
    __table_args__ = (
        ForeignKeyConstraint(
            ["gathering_id", "selector_id"],
            ["attendee_opt_ins.gathering_id", "attendee_opt_ins.user_id"],
            ondelete="CASCADE",
        ),
    )

    gathering_id: Mapped[UUID] = mapped_column(primary_key=True)
    selector_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    selected_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]

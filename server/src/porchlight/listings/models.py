from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class ListingKind(StrEnum):
    DATE = "date"
    FRIEND = "friend"


class ListingState(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    EXPIRED = "expired"


class ListingResponseState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    IGNORED = "ignored"


class Listing(Base):
    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("kind = 'friend' OR NOT is_group", name="group_is_friend_kind"),
        Index(None, "kind", "feed_cell", "published_at", "id", postgresql_where=text("active")),
        Index(None, "owner_id", "created_at"),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserReference]
    kind: Mapped[ListingKind]
    is_group: Mapped[bool]
    headline: Mapped[str]
    body: Mapped[str]
    interests: Mapped[list[str]]
    geohash5: Mapped[str]
    search_lat: Mapped[float]
    search_lng: Mapped[float]
    """The centre of the `geohash5` cell. Nothing more precise is stored."""
    feed_cell: Mapped[int]
    """The grid cell of the search position."""
    active: Mapped[bool] = mapped_column(default=True)
    """False while paused, and once the expiry job has passed `expires_at`."""
    published_at: Mapped[datetime]
    """The feed's sort key. Only renewing an expired listing changes it."""
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)
    """When the owner last saved the content. The moderation sweep selects by it."""

    def get_state(self, now: datetime) -> ListingState:
        if self.expires_at <= now:
            return ListingState.EXPIRED
        return ListingState.ACTIVE if self.active else ListingState.PAUSED


class ListingResponse(Base):
    __tablename__ = "listing_responses"
    __table_args__ = (UniqueConstraint("listing_id", "from_id"),)

    id: Mapped[PrimaryKey]
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))
    from_id: Mapped[UserReference] = mapped_column(index=True)
    text: Mapped[str]
    state: Mapped[ListingResponseState] = mapped_column(default=ListingResponseState.PENDING)
    created_at: Mapped[datetime]

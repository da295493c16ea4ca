from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference
from porchlight.gatherings.invite_codes import generate_invite_code

SEARCH_CELL_LENGTH = 6

GatheringReference = Annotated[UUID, mapped_column(ForeignKey("gatherings.id", ondelete="CASCADE"))]


class GatheringType(StrEnum):
    DINNER = "dinner"
    COFFEE = "coffee"
    WALK = "walk"
    GAMES = "games"
    BOOKS = "books"
    MUSIC = "music"
    CRAFT = "craft"
    SPORT = "sport"
    TALK = "talk"
    OTHER = "other"


class GatheringVisibility(StrEnum):
    PUBLIC = "public"
    INVITE = "invite"


class GatheringState(StrEnum):
    OPEN = "open"
    FULL = "full"
    CANCELLED = "cancelled"
    ENDED = "ended"


class InviteState(StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    CHECKED_IN = "checkedIn"


class AccessGrantSource(StrEnum):
    CODE = "code"
    HOST = "host"


SEATED_STATES = (InviteState.APPROVED, InviteState.CHECKED_IN)
LIVE_STATES = (InviteState.REQUESTED, *SEATED_STATES)

# Literal SQL, because PostgreSQL matches a partial index only against constants.
IS_LISTED = text("visibility = 'public' AND cancelled_at IS NULL")


class Gathering(Base):
    __tablename__ = "gatherings"
    __table_args__ = (
        CheckConstraint("taken_seat_count BETWEEN 0 AND capacity", name="seats_within_capacity"),
        CheckConstraint("start_at < end_at", name="start_before_end"),
        Index(
            None,
            "feed_cell",
            "start_at",
            "id",
            postgresql_include=["search_lat", "search_lng", "host_id"],
            postgresql_where=IS_LISTED,
        ),
        Index(None, "host_id", "start_at"),
    )

    id: Mapped[PrimaryKey]
    host_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    """None once the host's account is purged: the album outlives it."""
    title: Mapped[str]
    type: Mapped[GatheringType]
    description: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    time_zone: Mapped[str]
    locality_id: Mapped[int]
    neighbourhood: Mapped[str]
    address: Mapped[str]
    arrival_instructions: Mapped[str] = mapped_column(server_default="", default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    """The host's exact pin, if there is one. No public query reads it."""
    search_lat: Mapped[float]
    search_lng: Mapped[float]
    """The centre of the pin's geohash-6 cell, or of the locality's."""
    feed_cell: Mapped[int]
    """The grid cell of the search position."""
    capacity: Mapped[int]
    taken_seat_count: Mapped[int] = mapped_column(default=0)
    rules: Mapped[list[str]]
    rules_version: Mapped[int] = mapped_column(default=1)
    phones_away_suggested: Mapped[bool]
    visibility: Mapped[GatheringVisibility]
    invite_code: Mapped[str] = mapped_column(unique=True, default=generate_invite_code)
    revision: Mapped[int] = mapped_column(server_default="0", default=0)
    """Counts edits and the cancellation, for the iCalendar SEQUENCE."""
    cancelled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)
    """When the host last saved it. The moderation sweep selects by it."""

    @property
    def available_seat_count(self) -> int:
        return self.capacity - self.taken_seat_count

    def get_state(self, now: datetime) -> GatheringState:
        if self.cancelled_at:
            return GatheringState.CANCELLED
        if self.end_at <= now:
            return GatheringState.ENDED
        return GatheringState.OPEN if self.available_seat_count else GatheringState.FULL


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (UniqueConstraint("gathering_id", "user_id"),)

    id: Mapped[PrimaryKey]
    gathering_id: Mapped[GatheringReference]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    state: Mapped[InviteState]
    note: Mapped[str]
    accepted_rules_version: Mapped[int]
    rules_accepted_at: Mapped[datetime]
    requested_at: Mapped[datetime]

    def needs_rules_acceptance(self, gathering: Gathering) -> bool:
        is_outdated = self.accepted_rules_version != gathering.rules_version
        return is_outdated and self.state in (InviteState.REQUESTED, InviteState.APPROVED)


class AccessGrant(Base):
    """Lets a member see a gathering and request a seat. It never reveals the venue."""

    __tablename__ = "gathering_access_grants"
    __table_args__ = (UniqueConstraint("gathering_id", "user_id"),)

    id: Mapped[PrimaryKey]
    gathering_id: Mapped[GatheringReference]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    source: Mapped[AccessGrantSource]
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    """The member removed it from their agenda. The host is not told."""
    created_at: Mapped[datetime]


class SeatSubscription(Base):
    __tablename__ = "seat_subscriptions"
    __table_args__ = (UniqueConstraint("gathering_id", "user_id"),)

    id: Mapped[PrimaryKey]
    gathering_id: Mapped[GatheringReference]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[datetime]


class Announcement(Base):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "gathering_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    gathering_id: Mapped[GatheringReference]
    author_id: Mapped[UserReference] = mapped_column(index=True)
    body: Mapped[str]
    created_at: Mapped[datetime]

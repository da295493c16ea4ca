from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETION_PENDING = "deletionPending"


class CallMode(StrEnum):
    ANYTIME = "anytime"
    SCHEDULED = "scheduled"
    MACHINE = "machine"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    identifier: Mapped[str] = mapped_column(unique=True)
    """A normalized e-mail address or phone number."""
    alias: Mapped[str]
    alias_key: Mapped[str] = mapped_column(unique=True)
    birth_date: Mapped[date]
    bio: Mapped[str]
    interests: Mapped[list[str]]
    public_interests: Mapped[list[str]]
    time_zone: Mapped[str]
    call_mode: Mapped[CallMode] = mapped_column(default=CallMode.ANYTIME)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    warning_reason: Mapped[str | None]
    """Set by a moderator, and cleared when the member acknowledges it."""
    suspension_reason: Mapped[str | None]
    """Kept while deletion is pending, so that restoring the account restores the suspension."""
    purge_at: Mapped[datetime | None] = mapped_column(index=True)
    terms_accepted_at: Mapped[datetime]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)
    """When the member last saved the profile. The moderation sweep selects by it."""


class AuthSession(Base):
    """A signed-in device. It names an identifier because it exists before the profile does."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    identifier: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]


class BanReason(StrEnum):
    UNDERAGE = "underage"
    SUSPENDED = "suspended"


class IdentifierBan(Base):
    """Keeps an identifier from signing up, without storing the identifier."""

    __tablename__ = "identifier_bans"

    identifier_hash: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[BanReason]
    expires_at: Mapped[datetime | None]

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from porchlight.core.schemas import Schema


class TargetType(StrEnum):
    USER = "user"
    LISTING = "listing"
    LISTING_RESPONSE = "listingResponse"
    GATHERING = "gathering"
    PHOTO = "photo"
    VOICEMAIL = "voicemail"
    SIGNAL = "signal"


class TargetReference(Schema):
    """A member, or something that a member made."""

    target_type: TargetType
    target_id: UUID


class BlockedMember(Schema):
    user_id: UUID
    alias: str | None
    """None while that member is not active, or blocks the caller. The two look the same."""
    blocked_at: datetime

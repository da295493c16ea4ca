"""One schema per audience, so that a field cannot reach the wrong reader by accident."""

from datetime import datetime
from uuid import UUID

from porchlight.core.schemas import Schema
from porchlight.users.interests import Interest
from porchlight.users.models import CallMode, UserStatus


class PublicProfile(Schema):
    """What any member sees."""

    id: UUID
    alias: str
    public_interests: list[Interest]


class FullProfile(PublicProfile):
    """What a connection, a host reviewing a request, or a listing's owner sees."""

    bio: str
    interests: list[Interest]


class OwnProfile(FullProfile):
    identifier: str
    time_zone: str
    call_mode: CallMode
    status: UserStatus
    warning_reason: str | None
    suspension_reason: str | None
    purge_at: datetime | None

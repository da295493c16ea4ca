from datetime import datetime
from enum import StrEnum
from uuid import UUID

from porchlight.core.schemas import Schema
from porchlight.users.schemas import PublicProfile


class AlbumSummary(Schema):
    photo_count: int
    """Of the photos that the viewer can see."""
    remaining_upload_count: int


class Photo(Schema):
    id: UUID
    uploader: PublicProfile
    is_own: bool
    can_delete: bool
    image_url: str
    thumbnail_url: str
    """Both URLs are relative to the API's address, and need the Authorization header."""
    created_at: datetime


class SelectionPhase(StrEnum):
    PENDING = "pending"
    OPEN = "open"
    CLOSED = "closed"


class SelectionCandidate(Schema):
    profile: PublicProfile
    is_selected: bool
    """By the viewer. A selection in the other direction is never disclosed."""
    is_connected: bool


class SelectionOverview(Schema):
    phase: SelectionPhase
    closes_at: datetime
    is_opted_in: bool
    candidates: list[SelectionCandidate]
    """Empty until the viewer opts in. A gathering's capacity bounds it, so it is not paged."""

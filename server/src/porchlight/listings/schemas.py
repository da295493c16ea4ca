from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.core.geohash import Geohash5
from porchlight.core.schemas import Schema, limit_text
from porchlight.listings.models import ListingKind, ListingResponseState, ListingState
from porchlight.users.interests import Interest
from porchlight.users.schemas import FullProfile, PublicProfile


class ListingContent(Schema):
    """What an edit can change. `kind` is fixed, so that a response keeps its meaning."""

    is_group: bool
    headline: Annotated[str, limit_text(80)]
    body: Annotated[str, limit_text(1000)]
    interests: list[Interest] = Field(max_length=6)


class NewListing(ListingContent):
    kind: ListingKind
    geohash5: Geohash5


class ListingSummary(ListingContent):
    id: UUID
    kind: ListingKind
    published_at: datetime


class SentListingResponse(Schema):
    """The sender's view, in which an ignored response and a pending one are identical."""

    text: str
    is_accepted: bool


class PublicListing(ListingSummary):
    owner: PublicProfile
    is_owner: bool
    sent_response: SentListingResponse | None


class OwnListing(ListingSummary):
    state: ListingState
    expires_at: datetime
    pending_response_count: int


class ListingResponseInput(Schema):
    text: Annotated[str, limit_text(500)]


class ReceivedListingResponse(Schema):
    id: UUID
    listing_id: UUID
    listing_headline: str
    sender: FullProfile
    text: str
    state: ListingResponseState
    created_at: datetime


class PendingResponseCount(Schema):
    count: int


class AcceptedListingResponse(Schema):
    connection_id: UUID

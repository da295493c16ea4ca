from datetime import datetime

from porchlight.listings.models import Listing, ListingResponse, ListingResponseState
from porchlight.listings.schemas import (
    ListingSummary,
    OwnListing,
    PublicListing,
    ReceivedListingResponse,
    SentListingResponse,
)
from porchlight.users.models import User
from porchlight.users.schemas import FullProfile, PublicProfile


def serialize_sent(response: ListingResponse) -> SentListingResponse:
    return SentListingResponse(
        text=response.text, is_accepted=response.state == ListingResponseState.ACCEPTED
    )


def serialize_public(
    viewer: User, listing: Listing, owner: User, sent_response: ListingResponse | None
) -> PublicListing:
    return PublicListing(
        **dict(ListingSummary.model_validate(listing)),
        owner=PublicProfile.model_validate(owner),
        is_owner=owner.id == viewer.id,
        sent_response=serialize_sent(sent_response) if sent_response else None,
    )


def serialize_own(listing: Listing, now: datetime, pending_response_count: int) -> OwnListing:
    return OwnListing(
        **dict(ListingSummary.model_validate(listing)),
        state=listing.get_state(now),
        expires_at=listing.expires_at,
        pending_response_count=pending_response_count,
    )


def serialize_received(
    response: ListingResponse, listing: Listing, sender: User
) -> ReceivedListingResponse:
    return ReceivedListingResponse(
        id=response.id,
        listing_id=listing.id,
        listing_headline=listing.headline,
        sender=FullProfile.model_validate(sender),
        text=response.text,
        state=response.state,
        created_at=response.created_at,
    )

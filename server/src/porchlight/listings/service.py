"""Writes to listings."""

from uuid import UUID

from sqlalchemy import delete

from porchlight.core.context import Context
from porchlight.listings.models import Listing
from porchlight.realtime.events import StateChangedEvent, emit_to_user


async def remove_listing(context: Context, listing_id: UUID) -> None:
    """Delete the listing and its responses, whoever owns it. A missing listing is not an error."""
    owner_id = await context.session.scalar(
        delete(Listing).where(Listing.id == listing_id).returning(Listing.owner_id)
    )
    if owner_id:
        emit_to_user(context, owner_id, StateChangedEvent())

"""Writes to listings."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from porchlight.core.context import Context
from porchlight.core.errors import InvalidInputError, NotFoundError
from porchlight.core.geohash import get_cell_centre
from porchlight.core.grid import get_grid_cell
from porchlight.listings.errors import ActiveListingLimitError, ListingExpiredError
from porchlight.listings.models import Listing, ListingKind, ListingState
from porchlight.listings.queries import is_published
from porchlight.listings.schemas import ListingContent, NewListing
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User

LISTING_LIFETIME = timedelta(days=30)
MAX_ACTIVE_LISTING_COUNT = 5


def apply_content(listing: Listing, content: ListingContent, now: datetime) -> None:
    if content.is_group and listing.kind != ListingKind.FRIEND:
        raise InvalidInputError(f"is_group=True is invalid for kind={listing.kind}")
    listing.is_group = content.is_group
    listing.headline = content.headline
    listing.body = content.body
    listing.interests = list(dict.fromkeys(content.interests))
    listing.updated_at = now


def build_listing(listing_id: UUID, owner: User, values: NewListing, now: datetime) -> Listing:
    centre = get_cell_centre(values.geohash5)
    listing = Listing(
        id=listing_id,
        owner_id=owner.id,
        kind=values.kind,
        geohash5=values.geohash5,
        search_lat=centre.lat,
        search_lng=centre.lng,
        feed_cell=get_grid_cell(centre),
        published_at=now,
        expires_at=now + LISTING_LIFETIME,
        created_at=now,
    )
    apply_content(listing, values, now)
    return listing


async def check_active_limit(context: Context, owner: User) -> None:
    """Raise if `owner` cannot publish one more. Holds a lock until the transaction ends."""
    await context.acquire_lock(f"active_listings:{owner.id}")
    result = await context.session.execute(
        select(func.count()).where(Listing.owner_id == owner.id, is_published(context.now))
    )
    if result.scalar_one() >= MAX_ACTIVE_LISTING_COUNT:
        raise ActiveListingLimitError(f"max_count={MAX_ACTIVE_LISTING_COUNT} listings are active")


async def lock_own_listing(context: Context, owner: User, listing_id: UUID) -> Listing:
    listing = await context.session.scalar(
        select(Listing)
        .where(Listing.id == listing_id, Listing.owner_id == owner.id)
        .with_for_update()
    )
    if listing is None:
        raise NotFoundError(f"listing_id={listing_id} not found")
    return listing


async def create_listing(
    context: Context, owner: User, listing_id: UUID, values: NewListing
) -> None:
    if await context.session.get(Listing, listing_id):
        return
    await check_active_limit(context, owner)
    context.session.add(build_listing(listing_id, owner, values, context.now))


async def update_listing(
    context: Context, owner: User, listing_id: UUID, content: ListingContent
) -> None:
    apply_content(await lock_own_listing(context, owner, listing_id), content, context.now)


async def pause_listing(context: Context, owner: User, listing_id: UUID) -> None:
    listing = await lock_own_listing(context, owner, listing_id)
    listing.active = False


async def resume_listing(context: Context, owner: User, listing_id: UUID) -> None:
    listing = await lock_own_listing(context, owner, listing_id)
    state = listing.get_state(context.now)
    if state == ListingState.EXPIRED:
        raise ListingExpiredError(f"listing_id={listing_id} has state={state}")
    if state == ListingState.PAUSED:
        await check_active_limit(context, owner)
        listing.active = True


async def renew_listing(context: Context, owner: User, listing_id: UUID) -> None:
    """Restart the lifetime. Only an expired listing moves to the top of the feed."""
    listing = await lock_own_listing(context, owner, listing_id)
    if listing.get_state(context.now) == ListingState.EXPIRED:
        await check_active_limit(context, owner)
        listing.active = True
        listing.published_at = context.now
    listing.expires_at = context.now + LISTING_LIFETIME


async def delete_own_listing(context: Context, owner: User, listing_id: UUID) -> None:
    await context.session.delete(await lock_own_listing(context, owner, listing_id))


async def remove_listing(context: Context, listing_id: UUID) -> None:
    """Delete the listing and its responses, whoever owns it. A missing listing is not an error."""
    owner_id = await context.session.scalar(
        delete(Listing).where(Listing.id == listing_id).returning(Listing.owner_id)
    )
    if owner_id:
        emit_to_user(context, owner_id, StateChangedEvent())

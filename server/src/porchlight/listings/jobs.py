from datetime import timedelta

from sqlalchemy import delete, select, update

from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.listings.models import Listing

EXPIRED_LISTING_RETENTION = timedelta(days=60)


async def deactivate_expired_listings(context: Context) -> None:
    """Take expired listings out of the feed's partial index. Reads already hide them."""
    due_ids = (
        select(Listing.id)
        .where(Listing.active, Listing.expires_at <= context.now)
        .with_for_update(skip_locked=True)
    )
    await context.session.execute(
        update(Listing).where(Listing.id.in_(due_ids)).values(active=False)
    )


async def delete_abandoned_listings(context: Context) -> None:
    """Delete the listings, with their responses, that were not renewed in the retention period."""
    due_ids = (
        select(Listing.id)
        .where(Listing.expires_at <= context.now - EXPIRED_LISTING_RETENTION)
        .with_for_update(skip_locked=True)
    )
    await context.session.execute(delete(Listing).where(Listing.id.in_(due_ids)))


JOBS = [
    Job(deactivate_expired_listings, interval_seconds=3600),
    Job(delete_abandoned_listings, interval_seconds=3600),
]

import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from dev.demo.members import Members
from porchlight.core.context import Context
from porchlight.listings.models import ListingResponse, ListingResponseState
from porchlight.listings.responses import create_response_notice
from porchlight.listings.schemas import NewListing
from porchlight.listings.service import build_listing
from porchlight.notifications.service import notify_user

DEFAULT_VALUES = {"geohash5": "u33d9", "is_group": False}


async def seed_listings(context: Context, members: Members) -> None:
    entries = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))["listings"]
    responses = []
    for entry in entries:
        owner = members[entry["owner"]]
        values = NewListing.model_validate(DEFAULT_VALUES | entry)
        published_at = context.now - timedelta(hours=entry["age_hours"])
        listing = build_listing(uuid4(), owner, values, published_at)
        context.session.add(listing)

        for response in entry.get("responses", []):
            sender = members[response["sender"]]
            state = ListingResponseState(response.get("state", "pending"))
            responses.append(
                ListingResponse(
                    listing_id=listing.id,
                    from_id=sender.id,
                    text=response["text"],
                    state=state,
                    created_at=context.now - timedelta(hours=response["age_hours"]),
                )
            )
            if state == ListingResponseState.PENDING:
                notify_user(context, owner.id, create_response_notice(sender))
    await context.session.flush()
    context.session.add_all(responses)

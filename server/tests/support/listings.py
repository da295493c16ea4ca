from tests.support.gatherings import KREUZBERG_CELL
from tests.support.harness import create_idempotency_header

LISTING = {
    "kind": "date",
    "isGroup": False,
    "headline": "Reads the last page first",
    "body": "Night-shift baker, mornings free.",
    "interests": ["books", "baking"],
    "geohash5": KREUZBERG_CELL[:5],
}


async def post_listing(owner, **overrides):
    return await owner.post(
        "/listings", json={**LISTING, **overrides}, headers=create_idempotency_header()
    )


async def create_listing(owner, **overrides):
    return (await post_listing(owner, **overrides)).raise_for_status().json()["id"]


async def get_listing_page(viewer, **overrides):
    query = {"kind": "date", "geohash": KREUZBERG_CELL, "radiusKm": 5, **overrides}
    return await viewer.get_json("/listings", **query)


async def list_listing_ids(viewer, **overrides):
    return [listing["id"] for listing in (await get_listing_page(viewer, **overrides))["items"]]


async def send_response(sender, listing_id, text="I bring the coffee."):
    return await sender.put(f"/listings/{listing_id}/response", json={"text": text})


async def create_response(owner, sender, listing_id):
    """Return the id of the new response."""
    (await send_response(sender, listing_id)).raise_for_status()
    responses = await owner.get_items("/listing-responses", limit=50)
    return next(
        response["id"]
        for response in responses
        if (response["sender"]["id"], response["listingId"]) == (sender.id, listing_id)
    )

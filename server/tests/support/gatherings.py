from tests.support.harness import INACTIVE_STATUSES, create_idempotency_header

KREUZBERG_ID = 2884161
LONDON_ID = 2643743
KREUZBERG_CELL = "u33d9j"
HIDDEN_REASONS = ["blocked", *INACTIVE_STATUSES]
MARKUP_TITLE = '<b>Soup</b>, "bread";\nand more'

# Starts 6.5 hours after START_TIME, and ends 3 hours later.
GATHERING = {
    "title": "Soup night",
    "type": "dinner",
    "description": "One big pot.",
    "startDate": "2027-01-14",
    "startTime": "19:30",
    "endTime": "22:30",
    "localityId": KREUZBERG_ID,
    "neighbourhood": "Kreuzberg",
    "address": "Graefestraße 71",
    "pin": None,
    "capacity": 4,
    "rules": ["Phones in the basket"],
    "phonesAwaySuggested": True,
    "visibility": "public",
}


async def post_gathering(host, **overrides):
    return await host.post(
        "/gatherings", json={**GATHERING, **overrides}, headers=create_idempotency_header()
    )


async def create_gathering(host, **overrides):
    return (await post_gathering(host, **overrides)).raise_for_status().json()["id"]


async def update_gathering(host, gathering_id, **overrides):
    return await host.put(f"/gatherings/{gathering_id}", json={**GATHERING, **overrides})


async def request_invite(guest, gathering_id, **overrides):
    body = {"rulesAccepted": True, "rulesVersion": 1, **overrides}
    return await guest.put(f"/gatherings/{gathering_id}/invite", json=body)


async def list_guests(host, gathering_id, *, is_seated):
    return await host.get_items(f"/gatherings/{gathering_id}/guests", isSeated=is_seated, limit=50)


async def create_request(host, guest, gathering_id):
    """Return the path of the new request's host actions."""
    (await request_invite(guest, gathering_id)).raise_for_status()
    requests = await list_guests(host, gathering_id, is_seated=False)
    invite_id = next(row["inviteId"] for row in requests if row["profile"]["id"] == guest.id)
    return f"/gatherings/{gathering_id}/guests/{invite_id}"


async def seat_guest(host, guest, gathering_id):
    invite_path = await create_request(host, guest, gathering_id)
    (await host.post(f"{invite_path}/approve")).raise_for_status()
    return invite_path


async def list_feed(viewer, geohash=KREUZBERG_CELL, radius_km=5):
    return await viewer.get_items("/feed", geohash=geohash, radiusKm=radius_km)


async def get_invite_code(member, gathering_id):
    return (await member.get_json(f"/gatherings/{gathering_id}/invite-link"))["code"]


async def redeem_code(member, code):
    return await member.post("/invite-codes/redeem", json={"code": code})


async def grant_access(host, member, gathering_id):
    (await redeem_code(member, await get_invite_code(host, gathering_id))).raise_for_status()


async def subscribe_to_seat(member, gathering_id):
    return await member.put(f"/gatherings/{gathering_id}/seat-subscription")


async def post_announcement(host, gathering_id, body="Bring a bowl."):
    return await host.post(
        f"/gatherings/{gathering_id}/announcements",
        json={"body": body},
        headers=create_idempotency_header(),
    )


def list_pushes(harness, member, title):
    return [body for body in harness.list_messages(member.id) if body.startswith(title)]


async def hide_member(harness, member, viewer, reason):
    """`reason` is one of HIDDEN_REASONS."""
    if reason == "blocked":
        await harness.insert_block(viewer, member)
    else:
        await harness.update_user(member, status=reason)

from tests.support.gatherings import KREUZBERG_ID
from tests.support.harness import create_idempotency_header

CONTACT_PHONE = "+4915123456789"

# The check-in is due one hour after START_TIME, and the alert ten minutes after that.
SAFETY_PLAN = {
    "description": "Coffee with juniper",
    "location": "Corner café by the bridge",
    "startAt": "2027-01-14T12:15:00Z",
    "checkInAt": "2027-01-14T13:00:00Z",
    "memberName": "Renate",
    "contactName": "Sam",
    "contactPhone": CONTACT_PHONE,
    "region": "DE",
    "localityId": KREUZBERG_ID,
}
MINUTES_UNTIL_ALERT = 70


async def post_safety_plan(member, **overrides):
    return await member.post(
        "/safety-plans", json={**SAFETY_PLAN, **overrides}, headers=create_idempotency_header()
    )


async def create_safety_plan(member, **overrides):
    return (await post_safety_plan(member, **overrides)).raise_for_status().json()


async def post_plan_action(member, plan, action, **body):
    return await member.post(f"/safety-plans/{plan['id']}/{action}", json=body or None)


async def get_open_plan(member):
    return (await member.get_json("/safety-plans/open"))["plan"]

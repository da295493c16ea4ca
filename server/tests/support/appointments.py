from datetime import timedelta

from tests.support.harness import START_TIME, create_idempotency_header

APPOINTMENT_TIME = START_TIME + timedelta(days=1)
CALL = {"kind": "call", "startAt": APPOINTMENT_TIME.isoformat(), "location": None, "note": ""}
MEETING = {"kind": "meeting", "location": "Café Goldberg"}


async def post_appointment(proposer, connection_id, headers=None, **overrides):
    return await proposer.post(
        "/appointments",
        json={**CALL, "connectionId": connection_id, **overrides},
        headers=headers or create_idempotency_header(),
    )


async def create_appointment(proposer, connection_id, **overrides):
    response = await post_appointment(proposer, connection_id, **overrides)
    return response.raise_for_status().json()["id"]

from datetime import timedelta
from uuid import uuid4

from tests.support.harness import START_TIME

APPOINTMENT_TIME = START_TIME + timedelta(days=1)
CALL = {"kind": "call", "startAt": APPOINTMENT_TIME.isoformat(), "location": None, "note": ""}
MEETING = {"kind": "meeting", "location": "Café Goldberg"}


async def propose_appointment(proposer, connection_id, idempotency_key=None, **overrides):
    return await proposer.post(
        "/appointments",
        json={**CALL, "connectionId": connection_id, **overrides},
        headers={"Idempotency-Key": str(idempotency_key or uuid4())},
    )


async def create_appointment(proposer, connection_id, **overrides):
    response = await propose_appointment(proposer, connection_id, **overrides)
    return response.raise_for_status().json()["id"]

"""Factories for unanswered calls, audio and voicemail."""

import math
import wave
from array import array
from io import BytesIO
from uuid import uuid4

from porchlight.calls.models import Call, CallState
from tests.support.harness import create_idempotency_header

SAMPLE_RATE = 8000


def create_wav(tone_seconds=2, silence_seconds=0):
    """Return a 400 Hz tone followed by silence."""
    period = array("h", (round(8000 * math.sin(2 * math.pi * index / 20)) for index in range(20)))
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        file.writeframes(period.tobytes() * round(tone_seconds * SAMPLE_RATE / len(period)))
        file.writeframes(bytes(2 * silence_seconds * SAMPLE_RATE))
    return output.getvalue()


async def insert_call(harness, caller, callee, state=CallState.MISSED):
    """Connect the pair if needed, and store a finished call."""
    call = Call(
        id=uuid4(),
        connection_id=await harness.create_connection(caller, callee),
        caller_id=caller.id,
        callee_id=callee.id,
        state=state,
        started_at=harness.now,
        ended_at=harness.now,
    )
    async with harness.runtime.open_context() as context:
        context.session.add(call)
    return str(call.id)


async def post_voicemail(caller, call_id, content=None, headers=None):
    return await caller.post(
        "/voicemails",
        data={"callId": call_id},
        files={"audio": ("message.m4a", create_wav() if content is None else content)},
        headers=headers or create_idempotency_header(),
    )


async def create_voicemail(harness, caller, callee):
    """Return the voicemail's id."""
    call_id = await insert_call(harness, caller, callee)
    (await post_voicemail(caller, call_id)).raise_for_status()
    calls = await callee.get_items("/missed-calls")
    return next(call["voicemail"]["id"] for call in calls if call["id"] == call_id)

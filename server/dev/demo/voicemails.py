"""wren's answering machine, with synthesized tunes for messages, and weekly call times."""

import math
import random
from array import array
from datetime import timedelta
from uuid import uuid4

from dev.demo.members import Members
from porchlight.calls.models import Call, CallState, ScheduleSlot
from porchlight.connections.service import find_connection_between
from porchlight.core.context import Context
from porchlight.voicemails.audio import SAMPLE_RATE, encode_voicemail
from porchlight.voicemails.service import store_voicemail

PENTATONIC_FREQUENCIES = [262, 294, 330, 392, 440]
NOTE_AMPLITUDES = [1200, 3500, 7000]
NOTES_PER_SECOND = 3

# Caller, age, message duration in seconds, heard.
MISSED_CALLS = [
    ("juniper", timedelta(minutes=50), 14, False),
    ("otto_b", timedelta(days=1, hours=3), 9, True),
    ("marigold", timedelta(days=3, hours=1), None, False),
]

# Weekday, start hour, end hour.
WEEKLY_SLOTS = [(2, 18, 21), (4, 18, 21), (5, 22, 1), (6, 10, 20), (0, 10, 20)]


def synthesize_note(frequency: int, amplitude: int) -> bytes:
    sample_count = SAMPLE_RATE // NOTES_PER_SECOND
    step = 2 * math.pi * frequency / SAMPLE_RATE
    samples = (
        round(amplitude * math.sin(math.pi * index / sample_count) * math.sin(step * index))
        for index in range(sample_count)
    )
    return array("h", samples).tobytes()


async def seed_voicemails(context: Context, members: Members) -> None:
    wren = members["wren"]
    notes = [
        synthesize_note(frequency, amplitude)
        for frequency in PENTATONIC_FREQUENCIES
        for amplitude in NOTE_AMPLITUDES
    ]
    for alias, age, duration_sec, heard in MISSED_CALLS:
        connection = await find_connection_between(context, wren.id, members[alias].id)
        assert connection
        call = Call(
            id=uuid4(),
            connection_id=connection.id,
            caller_id=members[alias].id,
            callee_id=wren.id,
            state=CallState.MISSED,
            started_at=context.now - age,
            ended_at=context.now - age + timedelta(seconds=30),
        )
        context.session.add(call)
        await context.session.flush()
        if duration_sec:
            tune = random.Random(alias).choices(notes, k=duration_sec * NOTES_PER_SECOND)
            audio = encode_voicemail(b"".join(tune))
            voicemail = await store_voicemail(context, call, uuid4(), audio)
            voicemail.heard = heard
            voicemail.created_at = call.started_at

    context.session.add_all(
        ScheduleSlot(user_id=wren.id, weekday=weekday, start_min=start * 60, end_min=end * 60)
        for weekday, start, end in WEEKLY_SLOTS
    )

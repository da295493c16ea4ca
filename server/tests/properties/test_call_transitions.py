from datetime import timedelta
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.calls.jobs import expire_calls
from porchlight.calls.models import Call
from porchlight.core.rate_limits import RateLimitHit
from tests.support.live_calls import flush_socket, send_audio, send_ring

NEXT_STATES = {
    None: {"ringing", "missed"},
    "ringing": {"ringing", "active", "missed", "declined", "ended"},
    "active": {"active", "ended"},
    "missed": {"missed"},
    "declined": {"declined"},
    "ended": {"ended"},
}

steps = st.tuples(
    st.sampled_from(["accept", "accept", "ring", "decline", "end", "sync", "wait"]),
    st.sampled_from(["callee", "caller"]),
)


async def reset_calls(harness, parties):
    for call in await harness.list_rows(Call):
        await parties.caller.send("call:end", {"callId": str(call.id)})
    await harness.delete_rows(Call, RateLimitHit)


async def apply_step(harness, parties, name, side):
    """Events name the live call, or else a finished one."""
    socket = getattr(parties, side)
    if name == "wait":
        harness.environment.clock.offset += timedelta(seconds=16)
        async with harness.runtime.open_context() as context:
            await expire_calls(context)
    elif name == "ring":
        await send_ring(socket, parties.connection_id, str(uuid4()))
    else:
        call = max(await harness.list_rows(Call), key=lambda call: call.is_live)
        await socket.send(f"call:{name}", {"callId": str(call.id), "isAutomatic": False})


async def is_audio_relayed(parties):
    chunk_count = len(await parties.callee.list_received("call:audio"))
    await send_audio(parties.caller)
    await flush_socket(parties.caller)
    return len(await parties.callee.list_received("call:audio")) > chunk_count


@settings(max_examples=15)
@given(steps=st.lists(steps, min_size=3, max_size=8))
async def test_calls_make_only_valid_transitions(harness, parties, steps):
    await reset_calls(harness, parties)
    await parties.place_call()
    states = {call.id: call.state for call in await harness.list_rows(Call)}

    for step in steps:
        await apply_step(harness, parties, *step)

        calls = await harness.list_rows(Call)
        assert all(call.state in NEXT_STATES[states.get(call.id)] for call in calls)
        assert sum(call.is_live for call in calls) <= 1
        states = {call.id: call.state for call in calls}

    assert await is_audio_relayed(parties) == ("active" in states.values())

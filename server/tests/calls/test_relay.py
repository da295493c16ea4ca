import asyncio
import json

import pytest

from porchlight.calls import relay
from porchlight.calls.relay import MAX_CHUNKS_PER_SECOND, MAX_QUEUED_CHUNKS, AudioSocket
from tests.support.live_calls import CHUNK_DATA, flush_socket, send_audio


async def list_relayed_audio(sender, receiver):
    await flush_socket(sender)
    return await receiver.list_received("call:audio")


async def test_audio_is_relayed_in_both_directions(parties):
    await parties.start_call()

    await send_audio(parties.caller, sequence=1)
    await send_audio(parties.callee, sequence=2)

    assert await parties.callee.receive("call:audio") == {"sequence": 1, "data": CHUNK_DATA}
    assert await parties.caller.receive("call:audio") == {"sequence": 2, "data": CHUNK_DATA}


async def test_chunk_needs_no_query(harness, parties):
    await parties.start_call()

    with harness.record_statements() as statements:
        await send_audio(parties.caller)
        await parties.callee.receive("call:audio")

    assert statements == []


async def test_no_audio_is_relayed_before_the_call_is_accepted(parties):
    await parties.place_call()

    await send_audio(parties.caller)

    assert await list_relayed_audio(parties.caller, parties.callee) == []


async def test_no_audio_is_relayed_after_the_call_has_ended(parties):
    await parties.callee.send("call:end", await parties.start_call())

    await send_audio(parties.caller)

    assert await list_relayed_audio(parties.caller, parties.callee) == []


async def test_members_other_device_hears_nothing(harness, parties, otto):
    other_device = await harness.open_socket(otto)
    await parties.start_call()

    await send_audio(parties.caller)

    assert await list_relayed_audio(parties.caller, other_device) == []


async def test_members_other_device_cannot_send_audio(harness, parties, wren):
    other_device = await harness.open_socket(wren)
    await parties.start_call()

    await send_audio(other_device)

    assert await list_relayed_audio(other_device, parties.callee) == []


@pytest.mark.parametrize("data", [CHUNK_DATA + "AAAA", "not base64", "", None])
async def test_oversized_or_malformed_chunk_is_dropped(parties, data):
    await parties.start_call()

    await send_audio(parties.caller, data=data)

    assert await list_relayed_audio(parties.caller, parties.callee) == []


async def test_chunks_over_the_rate_limit_are_dropped(parties, monkeypatch):
    monkeypatch.setattr(relay, "monotonic", lambda: 1.0)
    await parties.start_call()

    for sequence in range(MAX_CHUNKS_PER_SECOND + 5):
        await send_audio(parties.caller, sequence)

    chunks = await list_relayed_audio(parties.caller, parties.callee)
    assert chunks[-1]["sequence"] == MAX_CHUNKS_PER_SECOND - 1


async def test_stalled_receiver_keeps_only_the_newest_chunks():
    is_writable = asyncio.Event()
    sent_frames = asyncio.Queue()

    async def send(message):
        await is_writable.wait()
        sent_frames.put_nowait(message["text"])

    socket = AudioSocket(socket_server=None, receive=None, send=send)
    writer = asyncio.create_task(socket.write_queued_frames())
    for sequence in range(1000):
        packet = ["call:audio", {"sequence": sequence, "data": CHUNK_DATA}]
        await socket.send({"text": "42" + json.dumps(packet, separators=(",", ":"))})

    is_writable.set()
    first_frame = await sent_frames.get()
    writer.cancel()

    assert json.loads(first_frame[2:])[1]["sequence"] == 1000 - MAX_QUEUED_CHUNKS

"""Places calls and sends audio over real sockets."""

import base64
from dataclasses import dataclass
from uuid import uuid4

from porchlight.calls.models import Call
from tests.support.sockets import RecordingSocket

CHUNK_DATA = base64.b64encode(bytes(range(160)) * 4).decode()


@dataclass
class CallParties:
    connection_id: str
    caller: RecordingSocket
    callee: RecordingSocket

    async def place_call(self):
        """Return the payload that names the call in later events."""
        call_id = str(uuid4())
        assert await send_ring(self.caller, self.connection_id, call_id) is None
        return {"callId": call_id}

    async def start_call(self):
        call = await self.place_call()
        assert await self.callee.send("call:accept", call) is None
        await self.caller.receive("call:accept")
        return call


async def connect_parties(harness, caller, callee):
    connection_id = await harness.create_connection(caller, callee)
    return CallParties(
        connection_id, await harness.open_socket(caller), await harness.open_socket(callee)
    )


async def send_ring(socket, connection_id, call_id=None):
    payload = {"callId": call_id or str(uuid4()), "connectionId": connection_id}
    return await socket.send("call:ring", payload)


async def send_audio(socket, sequence=0, data=CHUNK_DATA):
    await socket.client.emit("call:audio", {"sequence": sequence, "data": data})


async def flush_socket(socket):
    """Return once the server has handled everything that `socket` sent earlier."""
    await socket.send("call:end", {})


async def list_call_states(harness):
    return sorted(call.state for call in await harness.list_rows(Call))

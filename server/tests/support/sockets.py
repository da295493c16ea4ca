import asyncio
from collections import defaultdict

import socketio

TIMEOUT_SECONDS = 10
BARRIER_EVENT = "test:barrier"


class RecordingSocket:
    """A real socket.io client that queues what it receives, by event name."""

    def __init__(self, runtime):
        self.runtime = runtime
        self.queues = defaultdict(asyncio.Queue)
        self.history = []
        self.disconnected = asyncio.Event()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", self.record_event)
        self.client.on("disconnect", lambda _reason: self.disconnected.set())

    def record_event(self, event_name, payload=None):
        self.history.append((event_name, payload))
        self.queues[event_name].put_nowait(payload)

    async def connect(self, token):
        await self.client.connect(
            self.runtime.settings.public_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    async def send(self, event_name, payload):
        """Return the acknowledgement's error code, or None."""
        acknowledgement = await self.client.call(event_name, payload, timeout=TIMEOUT_SECONDS)
        return acknowledgement["errorCode"]

    async def receive(self, event_name):
        return await asyncio.wait_for(self.queues[event_name].get(), TIMEOUT_SECONDS)

    async def list_received(self, event_name):
        """Return every payload emitted so far. The barrier proves that none is still in flight."""
        await self.runtime.adapters.socket_server.emit(BARRIER_EVENT, to=self.client.get_sid())
        await self.receive(BARRIER_EVENT)
        return [payload for name, payload in self.history if name == event_name]

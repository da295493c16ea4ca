"""Forwards call audio between two sockets at the ASGI layer, in front of python-socketio.

A call sends 50 chunks a second. Decoding, dispatching and re-encoding each one would be most of
the server's work, and python-socketio queues without limit for a receiver that stops reading. So
this module takes audio frames off the WebSocket, and passes every other frame through.

Permission is room membership: `signalling.py` puts the two sockets of an active call in the call's
room, and `service.py` closes the room. The Redis manager replicates both operations to the other
processes, so no chunk needs a query.
"""

import asyncio
import json
import re
from collections import deque
from contextlib import suppress
from time import monotonic

from socketio import ASGIApp, AsyncServer
from starlette.types import Message, Receive, Scope, Send

from porchlight.calls.events import CallAudioEvent

# The app sends 25 chunks a second. The rest is headroom for a burst after a network stall.
MAX_CHUNKS_PER_SECOND = 75
MAX_QUEUED_CHUNKS = 10
SCOPE_KEY = "porchlight.audio_socket"

# The Socket.IO encoding of a CallAudioEvent. 856 characters of base64 hold one 640-byte chunk.
# A frame that does not match reaches python-socketio, which has no handler for it.
EVENT_PACKET_PREFIX = "42"
AUDIO_FRAME = re.compile(
    r'42\["call:audio",\{"sequence":(?:0|[1-9][0-9]{0,8}),"data":"[A-Za-z0-9+/=]{1,856}"\}\]'
)


class AudioSocket:
    """The audio side of one WebSocket. It wraps the ASGI `receive` and `send` callables."""

    def __init__(self, socket_server: AsyncServer, receive: Receive, send: Send) -> None:
        self._socket_server = socket_server
        self._receive = receive
        self._send = send
        self._socket_id: str | None = None
        self._room: str | None = None
        self._window_end = 0.0
        self._window_chunk_count = 0
        self._queue: deque[str] = deque(maxlen=MAX_QUEUED_CHUNKS)
        self._has_queued_frames = asyncio.Event()

    @property
    def has_carried_call(self) -> bool:
        return self._room is not None

    def select_room(self, socket_id: str, room: str) -> None:
        """Address this socket's audio to `room`. It is forwarded only while it is a member."""
        self._socket_id = socket_id
        self._room = room

    async def receive(self) -> Message:
        """Return the next message that is not audio, and forward the audio before it."""
        while True:
            message = await self._receive()
            frame = message.get("text")
            if not frame or not AUDIO_FRAME.fullmatch(frame):
                return message
            if self._room is not None and self._consume_rate_limit():
                await self._forward_frame(frame)

    async def send(self, message: Message) -> None:
        """Queue audio that another process has published, and send anything else directly."""
        frame = message.get("text")
        if frame and AUDIO_FRAME.fullmatch(frame):
            self.enqueue_frame(frame)
        else:
            await self._send(message)

    def enqueue_frame(self, frame: str) -> None:
        """Never blocks the sender: a full queue drops its oldest frame."""
        self._queue.append(frame)
        self._has_queued_frames.set()

    async def write_queued_frames(self) -> None:
        # ASGI servers raise OSError, or RuntimeError after a close frame, once the socket is gone.
        with suppress(OSError, RuntimeError):
            while await self._has_queued_frames.wait():
                while self._queue:
                    await self._send({"type": "websocket.send", "text": self._queue.popleft()})
                self._has_queued_frames.clear()

    def _consume_rate_limit(self) -> bool:
        now = monotonic()
        if now >= self._window_end:
            self._window_end = now + 1
            self._window_chunk_count = 0
        self._window_chunk_count += 1
        return self._window_chunk_count <= MAX_CHUNKS_PER_SECOND

    async def _forward_frame(self, frame: str) -> None:
        local_members = dict(self._socket_server.manager.get_participants("/", self._room))
        if local_members.pop(self._socket_id, None) is None:
            return
        for peer_id in local_members:
            if peer := find_audio_socket(self._socket_server, peer_id):
                peer.enqueue_frame(frame)
        if not local_members:
            _, payload = json.loads(frame.removeprefix(EVENT_PACKET_PREFIX))
            await self._socket_server.emit(
                CallAudioEvent.event_name, payload, to=self._room, skip_sid=self._socket_id
            )


def find_audio_socket(socket_server: AsyncServer, socket_id: str) -> AudioSocket | None:
    """Return None unless `socket_id` is connected to this process."""
    environ = socket_server.get_environ(socket_id)
    return environ["asgi.scope"][SCOPE_KEY] if environ else None


class AudioRelay:
    """The ASGI app that serves `socket_server`, with an AudioSocket around each WebSocket."""

    def __init__(self, socket_server: AsyncServer) -> None:
        self._socket_server = socket_server
        self._app = ASGIApp(socket_server)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "websocket":
            await self._app(scope, receive, send)
            return
        socket = AudioSocket(self._socket_server, receive, send)
        writer = asyncio.create_task(socket.write_queued_frames())
        try:
            await self._app({**scope, SCOPE_KEY: socket}, socket.receive, socket.send)
        finally:
            writer.cancel()

from contextlib import suppress

from porchlight.calls import signalling
from porchlight.calls.events import (
    AcceptCallRequest,
    DeclineCallRequest,
    EndCallRequest,
    PlaceCallRequest,
    SyncCallRequest,
)
from porchlight.calls.relay import find_audio_socket
from porchlight.calls.sockets import detach_socket
from porchlight.core.context import Runtime
from porchlight.core.errors import UnavailableError
from porchlight.realtime.handlers import register_event_handler


def register_handlers(runtime: Runtime) -> None:
    register_event_handler(runtime, PlaceCallRequest, signalling.place_call)
    register_event_handler(runtime, AcceptCallRequest, signalling.accept_call)
    register_event_handler(runtime, DeclineCallRequest, signalling.decline_call)
    register_event_handler(runtime, EndCallRequest, signalling.end_call)
    register_event_handler(runtime, SyncCallRequest, signalling.sync_call)

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        # A restart closes thousands of sockets at once, and few of them need a query.
        audio_socket = find_audio_socket(runtime.adapters.socket_server, socket_id)
        if audio_socket and not audio_socket.has_carried_call:
            return
        # An exception would leave the socket in its rooms. The lease expires in any case.
        with suppress(UnavailableError):
            async with runtime.open_context() as context:
                await detach_socket(context, socket_id)

    runtime.adapters.socket_server.on("disconnect", handle_disconnect)

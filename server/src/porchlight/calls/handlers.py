from contextlib import suppress

from porchlight.calls import signalling
from porchlight.calls.events import (
    AcceptCallRequest,
    DeclineCallRequest,
    EndCallRequest,
    PlaceCallRequest,
    SyncCallRequest,
)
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
        # An exception would leave the socket in its rooms. The lease expires in any case.
        with suppress(UnavailableError):
            async with runtime.open_context() as context:
                await detach_socket(context, socket_id)

    runtime.adapters.socket_server.on("disconnect", handle_disconnect)

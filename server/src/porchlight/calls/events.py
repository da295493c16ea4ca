"""The call protocol. docs/calls.md describes the sequences."""

from uuid import UUID

from porchlight.realtime.events import ClientEvent, ServerEvent


class PlaceCallRequest(ClientEvent):
    event_name = "call:ring"

    call_id: UUID
    """Chosen by the app, so that it can hang up before the acknowledgement arrives."""
    connection_id: UUID


class AcceptCallRequest(ClientEvent):
    event_name = "call:accept"

    call_id: UUID


class DeclineCallRequest(ClientEvent):
    event_name = "call:decline"

    call_id: UUID
    is_automatic: bool
    """True when the app declined without ringing. The callee then gets a missed call."""


class EndCallRequest(ClientEvent):
    event_name = "call:end"

    call_id: UUID


class SyncCallRequest(ClientEvent):
    """Sent after each connect. The server replies with the events that the app has missed."""

    event_name = "call:sync"

    call_id: UUID | None
    """The call that this device placed or accepted, if it has one."""


class CallRingEvent(ServerEvent):
    event_name = "call:ring"

    call_id: UUID
    connection_id: UUID
    caller_id: UUID
    caller_alias: str


class CallAcceptedEvent(ServerEvent):
    """Sent to the two sockets that carry the audio."""

    event_name = "call:accept"

    call_id: UUID
    connection_id: UUID | None


class CallPeerEvent(ServerEvent):
    """The other side's socket dropped, or came back."""

    event_name = "call:peer"

    call_id: UUID
    is_connected: bool


class CallEndedEvent(ServerEvent):
    """The call is over for this device. That includes an answer on another device."""

    event_name = "call:end"

    call_id: UUID


class CallMissedEvent(ServerEvent):
    """Tells the caller that nobody answered. It gives no reason."""

    event_name = "call:missed"

    call_id: UUID


class CallAudioEvent(ClientEvent, ServerEvent):
    """One chunk of audio. `relay.py` forwards it without parsing it."""

    event_name = "call:audio"

    sequence: int
    data: str
    """40 ms of 16 kHz G.711 mu-law, in base64."""

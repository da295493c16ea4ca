from uuid import UUID

from porchlight.realtime.events import ServerEvent
from porchlight.signals.schemas import NearbySignal, ReceivedWave


class SignalNearbyEvent(ServerEvent):
    """One change to the nearby list. `signal` is null when the signal has ended."""

    event_name = "signal:nearby"

    signal_id: UUID
    signal: NearbySignal | None


class WaveNewEvent(ServerEvent):
    event_name = "wave:new"

    wave: ReceivedWave


class WaveReturnedEvent(ServerEvent):
    event_name = "wave:returned"

    alias: str
    connection_id: UUID

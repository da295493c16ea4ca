"""The replayed events. They are the server's own classes, so a payload cannot drift."""

from datetime import datetime
from uuid import uuid4

from porchlight.calls.events import (
    CallAcceptedEvent,
    CallEndedEvent,
    CallMissedEvent,
    CallRingEvent,
)
from porchlight.realtime.events import ServerEvent
from porchlight.signals.events import SignalNearbyEvent, WaveNewEvent, WaveReturnedEvent
from porchlight.signals.models import DistanceBand, WaveLine
from porchlight.signals.schemas import NearbySignal, ReceivedWave, SignalRelation
from porchlight.signals.service import SIGNAL_DURATION
from porchlight.users.interests import Interest


def create_signal_events(now: datetime) -> list[ServerEvent]:
    """A signal starts, waves and ends; then another member returns a wave."""
    signal = NearbySignal(
        id=uuid4(),
        alias="sable",
        public_interests=[Interest.MUSIC, Interest.TEA],
        distance_band=DistanceBand.SAME_CELL,
        relation=SignalRelation.NONE,
        expires_at=now + SIGNAL_DURATION,
    )
    waving_signal = signal.model_copy(update={"relation": SignalRelation.WAVE_RECEIVED})
    return [
        SignalNearbyEvent(signal_id=signal.id, signal=signal),
        WaveNewEvent(wave=ReceivedWave(id=uuid4(), line=WaveLine.COFFEE, signal=waving_signal)),
        SignalNearbyEvent(signal_id=signal.id, signal=None),
        WaveReturnedEvent(alias="finch", connection_id=uuid4()),
    ]


def create_call_events() -> list[ServerEvent]:
    """An incoming call is accepted and ends; then an outgoing call is missed."""
    call_id, connection_id = uuid4(), uuid4()
    return [
        CallRingEvent(
            call_id=call_id, connection_id=connection_id, caller_id=uuid4(), caller_alias="finch"
        ),
        CallAcceptedEvent(call_id=call_id, connection_id=connection_id),
        CallEndedEvent(call_id=call_id),
        CallMissedEvent(call_id=uuid4()),
    ]


def create_script(now: datetime) -> list[ServerEvent]:
    return [*create_signal_events(now), *create_call_events()]

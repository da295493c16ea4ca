"""No response schema here has a cell, coordinates or a user id."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from porchlight.core.geohash import Geohash6
from porchlight.core.schemas import Schema
from porchlight.signals.models import DistanceBand, Signal, Wave, WaveLine
from porchlight.users.interests import Interest
from porchlight.users.models import User


class SignalRelation(StrEnum):
    """What has passed between the viewer and a signal's owner."""

    NONE = "none"
    WAVE_SENT = "waveSent"
    WAVE_RECEIVED = "waveReceived"
    CONNECTED = "connected"


class SignalInput(Schema):
    geohash: Geohash6


class OwnSignal(Schema):
    id: UUID
    started_at: datetime
    expires_at: datetime


class SignalStatus(Schema):
    signal: OwnSignal | None


class NearbySignal(Schema):
    id: UUID
    alias: str
    public_interests: list[Interest]
    distance_band: DistanceBand
    relation: SignalRelation
    expires_at: datetime


class WaveInput(Schema):
    line: WaveLine


class WaveResult(Schema):
    connection_id: UUID | None
    """Set when the two members are now connected."""


class ReceivedWave(Schema):
    id: UUID
    line: WaveLine
    signal: NearbySignal


def serialize_signal(
    signal: Signal, owner: User, distance_band: DistanceBand, relation: SignalRelation
) -> NearbySignal:
    return NearbySignal(
        id=signal.id,
        alias=owner.alias,
        public_interests=[Interest(name) for name in owner.public_interests],
        distance_band=distance_band,
        relation=relation,
        expires_at=signal.expires_at,
    )


def serialize_wave(wave: Wave, signal: Signal, sender: User) -> ReceivedWave:
    return ReceivedWave(
        id=wave.id,
        line=wave.line,
        signal=serialize_signal(signal, sender, wave.distance_band, SignalRelation.WAVE_RECEIVED),
    )

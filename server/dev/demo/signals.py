"""Signals around the preview's position. wren's is off; noor has waved at her."""

from datetime import timedelta

from dev.demo.members import Members
from porchlight.core.context import Context
from porchlight.core.geohash import Point, encode_cell
from porchlight.signals.models import DistanceBand, Signal, Wave, WaveLine
from porchlight.signals.service import SIGNAL_DURATION

PREVIEW_CELL = encode_cell(Point(52.4997, 13.4034), 6)
ADJACENT_CELL = encode_cell(Point(52.4997, 13.4144), 6)

# Alias, cell, minutes since the activation.
SIGNALS = [
    ("noor", PREVIEW_CELL, 3),
    ("linnea", PREVIEW_CELL, 6),
    ("mateo", ADJACENT_CELL, 11),
    ("yuki", ADJACENT_CELL, 18),
]


async def seed_signals(context: Context, members: Members) -> None:
    signals = {}
    for alias, geohash, elapsed_minutes in SIGNALS:
        started_at = context.now - timedelta(minutes=elapsed_minutes)
        signals[alias] = Signal(
            user_id=members[alias].id,
            geohash6=geohash,
            started_at=started_at,
            expires_at=started_at + SIGNAL_DURATION,
        )
    context.session.add_all(signals.values())
    context.session.add(
        Wave(
            from_id=members["noor"].id,
            to_id=members["wren"].id,
            line=WaveLine.COFFEE,
            distance_band=DistanceBand.SAME_CELL,
            created_at=context.now,
            expires_at=signals["noor"].expires_at,
        )
    )

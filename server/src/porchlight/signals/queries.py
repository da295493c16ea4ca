"""Predicates compare with the clock, so a late expiry job exposes nothing."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, exists, select

from porchlight.connections.service import has_connection_between
from porchlight.signals.models import Signal, Wave, WaveState
from porchlight.signals.schemas import SignalRelation
from porchlight.users.models import User
from porchlight.users.visibility import UserIdExpression, is_visible_to


def is_signal_active(now: datetime) -> ColumnElement[bool]:
    return and_(Signal.active, Signal.expires_at > now)


def is_wave_pending(
    from_id: UserIdExpression, to_id: UserIdExpression, now: datetime
) -> ColumnElement[bool]:
    return and_(
        Wave.from_id == from_id,
        Wave.to_id == to_id,
        Wave.state == WaveState.SENT,
        Wave.expires_at > now,
    )


def select_visible_signals(viewer_id: UUID, now: datetime) -> Select[Signal, User]:
    """Select other members' active signals, each with its owner."""
    return (
        select(Signal, User)
        .join(User, User.id == Signal.user_id)
        .where(is_signal_active(now), User.id != viewer_id, is_visible_to(viewer_id))
    )


def build_relation_column(
    viewer_id: UserIdExpression, owner_id: UserIdExpression, now: datetime
) -> ColumnElement[str]:
    """Build the SQL expression for a `SignalRelation` value."""
    has_received_wave = exists().where(is_wave_pending(owner_id, viewer_id, now))
    has_sent_wave = exists().where(is_wave_pending(viewer_id, owner_id, now))
    return case(
        (has_connection_between(viewer_id, owner_id), SignalRelation.CONNECTED.value),
        (has_received_wave, SignalRelation.WAVE_RECEIVED.value),
        (has_sent_wave, SignalRelation.WAVE_SENT.value),
        else_=SignalRelation.NONE.value,
    ).label("relation")

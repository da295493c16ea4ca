from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, MediaKey, PrimaryKey, UserReference


class Voicemail(Base):
    __tablename__ = "voicemails"

    id: Mapped[PrimaryKey]
    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id", ondelete="CASCADE"), unique=True)
    from_id: Mapped[UserReference] = mapped_column(index=True)
    to_id: Mapped[UserReference] = mapped_column(index=True)
    audio_key: Mapped[MediaKey]
    duration_sec: Mapped[int]
    waveform: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    """Levels from 0 to 100, evenly spaced over the audio."""
    heard: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class CallDismissal(Base):
    """Removes an unanswered call from the callee's list, unless a voicemail arrives afterwards."""

    __tablename__ = "call_dismissals"

    call_id: Mapped[UUID] = mapped_column(
        ForeignKey("calls.id", ondelete="CASCADE"), primary_key=True
    )
    had_voicemail: Mapped[bool]
    """Keeps the caller from replacing a deleted voicemail."""

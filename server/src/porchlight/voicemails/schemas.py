from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from porchlight.core.schemas import Schema
from porchlight.users.schemas import PublicProfile
from porchlight.voicemails.limits import MAX_DURATION_SECONDS, MIN_DURATION_SECONDS


class VoicemailUpload(Schema):
    call_id: UUID
    audio: UploadFile


class VoicemailDetail(Schema):
    """For the recipient only: the sender never learns whether a message was heard."""

    id: UUID
    duration_sec: int = Field(ge=MIN_DURATION_SECONDS, le=MAX_DURATION_SECONDS)
    waveform: list[int]
    heard: bool


class MissedCall(Schema):
    id: UUID
    caller: PublicProfile
    connection_id: UUID | None
    started_at: datetime
    voicemail: VoicemailDetail | None


class UnheardVoicemailCount(Schema):
    count: int

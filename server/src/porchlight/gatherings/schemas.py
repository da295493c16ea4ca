from datetime import date, datetime, time
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import Schema, limit_text
from porchlight.gatherings.models import (
    GatheringState,
    GatheringType,
    GatheringVisibility,
    InviteState,
)
from porchlight.localities.schemas import Locality
from porchlight.users.schemas import FullProfile, PublicProfile


class Pin(Schema):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class GatheringInput(Schema):
    """Times are wall-clock times in the locality. An end at or before the start is the next day."""

    title: Annotated[str, limit_text(80)]
    type: GatheringType
    description: Annotated[str, limit_text(2000, min_length=0)]
    start_date: date = Field(gt=date(2000, 1, 1), lt=date(2100, 1, 1))
    start_time: time
    end_time: time
    locality_id: int
    neighbourhood: Annotated[str, limit_text(60)]
    address: Annotated[str, limit_text(200)]
    arrival_instructions: Annotated[str, limit_text(500, min_length=0)] = ""
    pin: Pin | None
    capacity: int = Field(ge=2, le=50)
    rules: list[Annotated[str, limit_text(120)]] = Field(max_length=10)
    phones_away_suggested: bool
    visibility: GatheringVisibility


class GatheringDuplicateInput(Schema):
    gathering: GatheringInput
    invites_past_guests: bool


class PublicGathering(Schema):
    """What anyone who can find the gathering sees. Without a `host`, the host's text is empty."""

    id: UUID
    host: PublicProfile | None
    is_host: bool
    invite_state: InviteState | None
    title: str
    type: GatheringType
    description: str
    start_at: datetime
    end_at: datetime
    time_zone: str
    neighbourhood: str
    capacity: int
    available_seat_count: int
    rules: list[str]
    rules_version: int
    phones_away_suggested: bool
    visibility: GatheringVisibility
    state: GatheringState


class Venue(Schema):
    """For the host and seated guests only."""

    address: str
    arrival_instructions: str
    pin: Pin | None
    locality: Locality


class GatheringDetail(PublicGathering):
    venue: Venue | None
    pending_request_count: int
    """0 for anyone but the host."""
    is_invited: bool
    """The viewer was invited or used the code, and has not dismissed the invitation."""
    has_seat_subscription: bool
    needs_rules_acceptance: bool


class AgendaSection(StrEnum):
    GOING = "going"
    HOSTING = "hosting"
    PAST = "past"


class RulesAcceptance(Schema):
    rules_accepted: Literal[True]
    rules_version: int


class InviteRequest(RulesAcceptance):
    note: Annotated[str, limit_text(200, min_length=0)] = ""


class Guest(Schema):
    invite_id: UUID
    profile: FullProfile
    state: InviteState
    note: str
    needs_rules_acceptance: bool
    has_block_with_guest: bool
    """A block exists between this requester and a seated guest, who is deliberately not named."""


class AnnouncementInput(Schema):
    body: Annotated[str, limit_text(500)]


class AnnouncementDetail(Schema):
    id: UUID
    body: str
    created_at: datetime


class InviteLink(Schema):
    code: str
    url: str


class InviteCodeInput(Schema):
    code: Annotated[str, limit_text(400)]
    """The code as typed, or a pasted message that contains the link."""


class Invitee(Schema):
    """One of the host's connections."""

    profile: PublicProfile
    is_invited: bool

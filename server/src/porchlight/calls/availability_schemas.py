from pydantic import Field

from porchlight.calls.models import MINUTES_PER_DAY
from porchlight.core.schemas import Schema
from porchlight.users.models import CallMode

MAX_WEEKLY_SLOT_COUNT = 28


class WeeklySlot(Schema):
    """Half-open, in the member's time zone. Weekday 0 is Sunday.

    `endMin <= startMin` runs past midnight.
    """

    weekday: int = Field(ge=0, le=6)
    start_min: int = Field(ge=0, lt=MINUTES_PER_DAY)
    end_min: int = Field(ge=0, le=MINUTES_PER_DAY)


class CallModeInput(Schema):
    call_mode: CallMode


class WeeklySlotsInput(Schema):
    slots: list[WeeklySlot] = Field(max_length=MAX_WEEKLY_SLOT_COUNT)


class Availability(Schema):
    """For its owner only."""

    call_mode: CallMode
    slots: list[WeeklySlot]

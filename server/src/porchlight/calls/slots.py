"""Whether a member's call mode and schedule let a call ring."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from porchlight.calls.models import MINUTES_PER_DAY, ONE_OFF_SLOT_DURATION, ScheduleSlot
from porchlight.core.context import Context
from porchlight.users.models import CallMode, User

DAYS_PER_WEEK = 7
MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY


def is_within_slot(slot: ScheduleSlot, now: datetime, time_zone: str) -> bool:
    """Weekly slots follow the wall clock in `time_zone`, across daylight saving changes too."""
    if slot.starts_at is not None:
        return slot.starts_at <= now < slot.starts_at + ONE_OFF_SLOT_DURATION
    if slot.weekday is None or slot.start_min is None or slot.end_min is None:
        raise ValueError(f"slot_id={slot.id} has neither starts_at nor a weekly range")

    local_time = now.astimezone(ZoneInfo(time_zone))
    weekday = local_time.isoweekday() % DAYS_PER_WEEK
    minute_of_week = weekday * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
    start_minute_of_week = slot.weekday * MINUTES_PER_DAY + slot.start_min
    duration_min = (slot.end_min - slot.start_min) % MINUTES_PER_DAY or MINUTES_PER_DAY
    return (minute_of_week - start_minute_of_week) % MINUTES_PER_WEEK < duration_min


async def list_slots(context: Context, user: User, connection_id: UUID) -> Iterable[ScheduleSlot]:
    return await context.session.scalars(
        select(ScheduleSlot).where(
            ScheduleSlot.user_id == user.id,
            or_(ScheduleSlot.connection_id.is_(None), ScheduleSlot.connection_id == connection_id),
        )
    )


async def is_accepting_calls(context: Context, callee: User, connection_id: UUID) -> bool:
    if callee.call_mode != CallMode.SCHEDULED:
        return callee.call_mode == CallMode.ANYTIME
    slots = await list_slots(context, callee, connection_id)
    return any(is_within_slot(slot, context.now, callee.time_zone) for slot in slots)

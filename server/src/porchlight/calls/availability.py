"""Reads and replaces a member's weekly slots."""

from sqlalchemy import ColumnElement, and_, delete, select

from porchlight.calls.availability_schemas import (
    WeeklySlot,
)
from porchlight.calls.models import ScheduleSlot
from porchlight.core.context import Context
from porchlight.users.models import User


def is_weekly_slot_of(user: User) -> ColumnElement[bool]:
    return and_(ScheduleSlot.user_id == user.id, ScheduleSlot.weekday.is_not(None))


async def list_weekly_slots(context: Context, user: User) -> list[WeeklySlot]:
    slots = await context.session.scalars(
        select(ScheduleSlot)
        .where(is_weekly_slot_of(user))
        .order_by(ScheduleSlot.weekday, ScheduleSlot.start_min, ScheduleSlot.end_min)
    )
    return [WeeklySlot.model_validate(slot) for slot in slots]


async def replace_weekly_slots(context: Context, user: User, slots: list[WeeklySlot]) -> None:
    await context.acquire_lock(f"weekly_slots:{user.id}")
    await context.session.execute(delete(ScheduleSlot).where(is_weekly_slot_of(user)))
    distinct_slots = {(slot.weekday, slot.start_min, slot.end_min) for slot in slots}
    context.session.add_all(
        ScheduleSlot(user_id=user.id, weekday=weekday, start_min=start_min, end_min=end_min)
        for weekday, start_min, end_min in distinct_slots
    )

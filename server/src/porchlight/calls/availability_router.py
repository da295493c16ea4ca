"""A member's own call mode and weekly slots."""

from fastapi import APIRouter
from sqlalchemy import ColumnElement, and_, delete, select

from porchlight.calls.availability_schemas import (
    Availability,
    CallModeInput,
    WeeklySlot,
    WeeklySlotsInput,
)
from porchlight.calls.models import ScheduleSlot
from porchlight.core.context import RequestContext
from porchlight.users.dependencies import CurrentUser
from porchlight.users.models import User

router = APIRouter(prefix="/me/availability", tags=["calls"])


def is_weekly_slot_of(user: User) -> ColumnElement[bool]:
    return and_(ScheduleSlot.user_id == user.id, ScheduleSlot.weekday.is_not(None))


@router.get("")
async def get_availability(context: RequestContext, user: CurrentUser) -> Availability:
    slots = await context.session.scalars(
        select(ScheduleSlot)
        .where(is_weekly_slot_of(user))
        .order_by(ScheduleSlot.weekday, ScheduleSlot.start_min, ScheduleSlot.end_min)
    )
    return Availability(
        call_mode=user.call_mode, slots=[WeeklySlot.model_validate(slot) for slot in slots]
    )


@router.put("/mode", status_code=204)
async def update_call_mode(body: CallModeInput, user: CurrentUser) -> None:
    user.call_mode = body.call_mode


@router.put("/slots", status_code=204)
async def replace_weekly_slots(
    body: WeeklySlotsInput, context: RequestContext, user: CurrentUser
) -> None:
    """Replace the weekly slots. One-off slots stay, and a repeated slot is stored once."""
    await context.acquire_lock(f"weekly_slots:{user.id}")
    await context.session.execute(delete(ScheduleSlot).where(is_weekly_slot_of(user)))
    distinct_slots = {(slot.weekday, slot.start_min, slot.end_min) for slot in body.slots}
    context.session.add_all(
        ScheduleSlot(user_id=user.id, weekday=weekday, start_min=start_min, end_min=end_min)
        for weekday, start_min, end_min in distinct_slots
    )

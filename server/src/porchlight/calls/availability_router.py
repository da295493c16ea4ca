"""A member's own call mode and weekly slots."""

from fastapi import APIRouter

from porchlight.calls import availability
from porchlight.calls.availability_schemas import (
    Availability,
    CallModeInput,
    WeeklySlotsInput,
)
from porchlight.core.context import RequestContext
from porchlight.users.dependencies import CurrentUser

router = APIRouter(prefix="/me/availability", tags=["calls"])


@router.get("")
async def get_availability(context: RequestContext, user: CurrentUser) -> Availability:
    slots = await availability.list_weekly_slots(context, user)
    return Availability(call_mode=user.call_mode, slots=slots)


@router.put("/mode", status_code=204)
async def update_call_mode(body: CallModeInput, user: CurrentUser) -> None:
    user.call_mode = body.call_mode


@router.put("/slots", status_code=204)
async def replace_weekly_slots(
    body: WeeklySlotsInput, context: RequestContext, user: CurrentUser
) -> None:
    """Replace the weekly slots. One-off slots stay, and a repeated slot is stored once."""
    await availability.replace_weekly_slots(context, user, body.slots)

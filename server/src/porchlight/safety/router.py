from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from porchlight.core.context import RequestContext
from porchlight.safety import service
from porchlight.safety.contact_page import render_contact_page
from porchlight.safety.models import SafetyPlan
from porchlight.safety.schemas import (
    OpenSafetyPlan,
    SafetyPlanDetail,
    SafetyPlanExtension,
    SafetyPlanInput,
)
from porchlight.safety.serializers import serialize_plan
from porchlight.users.dependencies import CurrentUser, IdempotentRowId, UserOfAnyStatus

router = APIRouter(tags=["safety"])


async def lock_requested_plan(
    plan_id: UUID, context: RequestContext, user: UserOfAnyStatus
) -> SafetyPlan:
    return await service.lock_plan(context, user, plan_id)


LockedPlan = Annotated[SafetyPlan, Depends(lock_requested_plan)]


@router.get("/safety-plans/open")
async def get_open_safety_plan(context: RequestContext, user: UserOfAnyStatus) -> OpenSafetyPlan:
    plan = await service.find_open_plan(context, user.id)
    return OpenSafetyPlan(plan=await serialize_plan(context, plan) if plan else None)


@router.post("/safety-plans", status_code=201)
async def create_safety_plan(
    body: SafetyPlanInput, context: RequestContext, user: CurrentUser, row_id: IdempotentRowId
) -> SafetyPlanDetail:
    return await serialize_plan(context, await service.create_plan(context, user, row_id, body))


@router.post("/safety-plans/{plan_id}/check-in")
async def check_in_safety_plan(context: RequestContext, plan: LockedPlan) -> SafetyPlanDetail:
    await service.check_in_plan(context, plan)
    return await serialize_plan(context, plan)


@router.post("/safety-plans/{plan_id}/extend")
async def extend_safety_plan(
    body: SafetyPlanExtension, context: RequestContext, plan: LockedPlan
) -> SafetyPlanDetail:
    service.extend_plan(context, plan, body.check_in_at)
    return await serialize_plan(context, plan)


@router.post("/safety-plans/{plan_id}/cancel")
async def cancel_safety_plan(context: RequestContext, plan: LockedPlan) -> SafetyPlanDetail:
    service.cancel_plan(context, plan)
    return await serialize_plan(context, plan)


@router.post("/safety-plans/{plan_id}/alert")
async def alert_safety_contact(context: RequestContext, plan: LockedPlan) -> SafetyPlanDetail:
    await service.alert_contact(context, plan, is_manual=True)
    return await serialize_plan(context, plan)


@router.get("/plan/{link_token}", include_in_schema=False)
async def get_contact_page(link_token: str, context: RequestContext) -> HTMLResponse:
    return await render_contact_page(context, link_token)

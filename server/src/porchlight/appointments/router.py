from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from porchlight.appointments import service
from porchlight.appointments.schemas import AppointmentDetail, AppointmentInput
from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.users.dependencies import CurrentUser, IdempotentRowId

router = APIRouter(prefix="/appointments", tags=["appointments"])


@router.get("")
async def list_appointments(
    context: RequestContext,
    user: CurrentUser,
    page: Pagination,
    connection_id: Annotated[UUID | None, Query(alias="connectionId")] = None,
) -> Page[AppointmentDetail]:
    """List the open proposals and the accepted appointments that have not ended, soonest first."""
    return await service.list_appointments(context, user, connection_id, page)


@router.post("", status_code=201)
async def propose_appointment(
    body: AppointmentInput, context: RequestContext, user: CurrentUser, row_id: IdempotentRowId
) -> AppointmentDetail:
    return await service.propose_appointment(context, user, row_id, body)


@router.post("/{appointment_id}/accept", status_code=204)
async def accept_appointment(
    appointment_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await service.accept_appointment(context, user, appointment_id)


@router.post("/{appointment_id}/decline", status_code=204)
async def decline_appointment(
    appointment_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await service.decline_appointment(context, user, appointment_id)


@router.post("/{appointment_id}/cancel", status_code=204)
async def cancel_appointment(
    appointment_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await service.cancel_appointment(context, user, appointment_id)

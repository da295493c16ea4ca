from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from porchlight.core.context import RequestContext
from porchlight.core.geohash import RequestedArea
from porchlight.core.pagination import Page, Pagination
from porchlight.gatherings import (
    announcements,
    attendance,
    calendar_export,
    feed,
    invitation_router,
    invites,
    queries,
    seat_subscriptions,
    service,
)
from porchlight.gatherings.access import lock_hosted_gathering
from porchlight.gatherings.schemas import (
    AgendaSection,
    AnnouncementDetail,
    AnnouncementInput,
    GatheringDetail,
    GatheringInput,
    Guest,
    InviteRequest,
    PublicGathering,
    RulesAcceptance,
)
from porchlight.users.dependencies import CurrentUser, IdempotentRowId

router = APIRouter(tags=["gatherings"])
router.include_router(invitation_router.router)


@router.get("/feed")
async def list_feed(
    context: RequestContext, user: CurrentUser, area: RequestedArea, page: Pagination
) -> Page[PublicGathering]:
    return await feed.list_feed(context, user, area, page)


@router.get("/agenda")
async def list_agenda(
    section: AgendaSection, context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[GatheringDetail]:
    return await queries.list_agenda(context, user, section, page)


@router.post("/gatherings", status_code=201)
async def create_gathering(
    body: GatheringInput, context: RequestContext, user: CurrentUser, row_id: IdempotentRowId
) -> GatheringDetail:
    await service.create_gathering(context, user, row_id, body)
    return await queries.get_gathering_detail(context, user, row_id)


@router.get("/gatherings/{gathering_id}")
async def get_gathering(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> GatheringDetail:
    return await queries.get_gathering_detail(context, user, gathering_id)


@router.put("/gatherings/{gathering_id}")
async def update_gathering(
    gathering_id: UUID, body: GatheringInput, context: RequestContext, user: CurrentUser
) -> GatheringDetail:
    await service.update_gathering(context, user, gathering_id, body)
    return await queries.get_gathering_detail(context, user, gathering_id)


@router.post("/gatherings/{gathering_id}/cancel", status_code=204)
async def cancel_gathering(gathering_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await service.cancel_gathering(
        context, await lock_hosted_gathering(context, user, gathering_id)
    )


@router.put("/gatherings/{gathering_id}/invite", status_code=204)
async def request_invite(
    gathering_id: UUID, body: InviteRequest, context: RequestContext, user: CurrentUser
) -> None:
    await invites.request_invite(context, user, gathering_id, body)


@router.delete("/gatherings/{gathering_id}/invite", status_code=204)
async def withdraw_invite(gathering_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await invites.withdraw_invite(context, user, gathering_id)


@router.post("/gatherings/{gathering_id}/check-in", status_code=204)
async def check_in(gathering_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await attendance.check_in(context, user, gathering_id)


@router.get("/gatherings/{gathering_id}/guests")
async def list_guests(
    gathering_id: UUID,
    is_seated: Annotated[bool, Query(alias="isSeated")],
    context: RequestContext,
    user: CurrentUser,
    page: Pagination,
) -> Page[Guest]:
    return await queries.list_guests(context, user, gathering_id, page, is_seated=is_seated)


@router.post("/gatherings/{gathering_id}/guests/{invite_id}/approve", status_code=204)
async def approve_invite(
    gathering_id: UUID, invite_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await invites.approve_invite(context, user, gathering_id, invite_id)


@router.post("/gatherings/{gathering_id}/guests/{invite_id}/decline", status_code=204)
async def decline_invite(
    gathering_id: UUID, invite_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await invites.decline_invite(context, user, gathering_id, invite_id)


@router.post("/gatherings/{gathering_id}/guests/{invite_id}/check-in", status_code=204)
async def check_in_guest(
    gathering_id: UUID, invite_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await attendance.check_in_guest(context, user, gathering_id, invite_id)


@router.put("/gatherings/{gathering_id}/rules-acceptance", status_code=204)
async def accept_rules(
    gathering_id: UUID, body: RulesAcceptance, context: RequestContext, user: CurrentUser
) -> None:
    await attendance.accept_rules(context, user, gathering_id, body.rules_version)


@router.put("/gatherings/{gathering_id}/seat-subscription", status_code=204)
async def subscribe_to_seat(gathering_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await seat_subscriptions.subscribe_to_seat(context, user, gathering_id)


@router.delete("/gatherings/{gathering_id}/seat-subscription", status_code=204)
async def unsubscribe_from_seat(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await seat_subscriptions.unsubscribe_from_seat(context, user, gathering_id)


@router.get("/gatherings/{gathering_id}/announcements")
async def list_announcements(
    gathering_id: UUID, context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[AnnouncementDetail]:
    return await announcements.list_announcements(context, user, gathering_id, page)


@router.post("/gatherings/{gathering_id}/announcements", status_code=204)
async def create_announcement(
    gathering_id: UUID,
    body: AnnouncementInput,
    context: RequestContext,
    user: CurrentUser,
    row_id: IdempotentRowId,
) -> None:
    await announcements.create_announcement(context, user, gathering_id, row_id, body.body)


@router.get(
    "/gatherings/{gathering_id}/calendar.ics",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {"schema": {"type": "string"}}}}},
)
async def export_calendar(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> Response:
    content = await calendar_export.export_calendar(context, user, gathering_id)
    return Response(content, media_type="text/calendar")

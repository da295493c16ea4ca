"""Routes that bring members to a gathering: links, codes and invitations."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.gatherings import invitations, invite_links, queries
from porchlight.gatherings.invite_codes import (
    CODE_LENGTH,
    format_invite_code,
    normalize_invite_code,
)
from porchlight.gatherings.notices import format_schedule
from porchlight.gatherings.schemas import (
    GatheringDetail,
    GatheringDuplicateInput,
    InviteCodeInput,
    Invitee,
    InviteLink,
)
from porchlight.users.dependencies import CurrentUser, IdempotentRowId
from porchlight.web.templating import render_page

router = APIRouter()


@router.get("/gatherings/{gathering_id}/invite-link")
async def get_invite_link(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> InviteLink:
    return await invite_links.get_invite_link(context, user, gathering_id)


@router.post("/gatherings/{gathering_id}/invite-link/reset", status_code=204)
async def reset_invite_link(gathering_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await invite_links.reset_invite_link(context, user, gathering_id)


@router.post("/invite-codes/redeem")
async def redeem_invite_code(
    body: InviteCodeInput, context: RequestContext, user: CurrentUser
) -> GatheringDetail:
    gathering_id = await invite_links.redeem_invite_code(context, user, body.code)
    return await queries.get_gathering_detail(context, user, gathering_id)


@router.get("/invite/{code}", include_in_schema=False)
async def render_invite_page(code: str, context: RequestContext) -> HTMLResponse:
    code = normalize_invite_code(code)
    if len(code) != CODE_LENGTH:
        return render_page(context, "gatherings/templates/invalid_invite.html", {}, status_code=404)
    gathering = await invite_links.find_listed_gathering(context, code)
    summary = gathering and {
        "title": gathering.title,
        "schedule": format_schedule(gathering),
        "neighbourhood": gathering.neighbourhood,
    }
    values = {"code": format_invite_code(code), "summary": summary}
    return render_page(context, "gatherings/templates/invite.html", values)


@router.get("/gatherings/{gathering_id}/invitees")
async def list_invitees(
    gathering_id: UUID, context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[Invitee]:
    return await invitations.list_invitees(context, user, gathering_id, page)


@router.put("/gatherings/{gathering_id}/invitees/{user_id}", status_code=204)
async def invite_connection(
    gathering_id: UUID, user_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await invitations.invite_connection(context, user, gathering_id, user_id)


@router.post("/gatherings/{gathering_id}/duplicate", status_code=201)
async def duplicate_gathering(
    gathering_id: UUID,
    body: GatheringDuplicateInput,
    context: RequestContext,
    user: CurrentUser,
    row_id: IdempotentRowId,
) -> GatheringDetail:
    await invitations.duplicate_gathering(context, user, gathering_id, row_id, body)
    return await queries.get_gathering_detail(context, user, row_id)

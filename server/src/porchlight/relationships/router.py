from uuid import UUID

from fastapi import APIRouter

from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.relationships import service
from porchlight.relationships.schemas import BlockedMember, TargetReference
from porchlight.relationships.targets import get_target_owner_id
from porchlight.users.dependencies import CurrentUser

router = APIRouter(tags=["relationships"])


@router.delete("/connections/{connection_id}", status_code=204)
async def remove_connection(
    connection_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await service.remove_connection(context, user, connection_id)


@router.post("/blocks", status_code=204)
async def block_member(body: TargetReference, context: RequestContext, user: CurrentUser) -> None:
    await service.block_user(context, user, await get_target_owner_id(context, user, body))


@router.delete("/blocks/{user_id}", status_code=204)
async def unblock_member(user_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await service.unblock_user(context, user, user_id)


@router.get("/blocks")
async def list_blocked_members(
    context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[BlockedMember]:
    return await service.list_blocked_members(context, user, page)

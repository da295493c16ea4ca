from uuid import UUID

from fastapi import APIRouter

from porchlight.connections import service
from porchlight.connections.schemas import ConnectionDetail, serialize_connection
from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.users.dependencies import CurrentUser

router = APIRouter(prefix="/connections", tags=["connections"])


@router.get("")
async def list_connections(
    context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[ConnectionDetail]:
    return await service.list_connections(context, user, page)


@router.get("/{connection_id}")
async def get_connection(
    connection_id: UUID, context: RequestContext, user: CurrentUser
) -> ConnectionDetail:
    return serialize_connection(*await service.get_connection(context, user, connection_id))

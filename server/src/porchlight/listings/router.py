from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from porchlight.core.context import RequestContext
from porchlight.core.geohash import RequestedArea
from porchlight.core.pagination import Page, Pagination
from porchlight.listings import queries, responses, service
from porchlight.listings.models import ListingKind, ListingResponseState
from porchlight.listings.schemas import (
    AcceptedListingResponse,
    ListingContent,
    ListingResponseInput,
    NewListing,
    OwnListing,
    PendingResponseCount,
    PublicListing,
    ReceivedListingResponse,
)
from porchlight.users.dependencies import CurrentUser, IdempotentRowId
from porchlight.users.interests import Interest

router = APIRouter(tags=["listings"])


@router.get("/listings")
async def list_listings(
    kind: ListingKind,
    context: RequestContext,
    user: CurrentUser,
    area: RequestedArea,
    page: Pagination,
    interests: Annotated[list[Interest] | None, Query()] = None,
) -> Page[PublicListing]:
    return await queries.list_listings(
        context, user, area, page, kind=kind, interests=interests or []
    )


@router.post("/listings", status_code=201)
async def create_listing(
    body: NewListing, context: RequestContext, user: CurrentUser, row_id: IdempotentRowId
) -> PublicListing:
    await service.create_listing(context, user, row_id, body)
    return await queries.get_listing(context, user, row_id)


@router.get("/listings/{listing_id}")
async def get_listing(
    listing_id: UUID, context: RequestContext, user: CurrentUser
) -> PublicListing:
    return await queries.get_listing(context, user, listing_id)


@router.put("/listings/{listing_id}")
async def update_listing(
    listing_id: UUID, body: ListingContent, context: RequestContext, user: CurrentUser
) -> PublicListing:
    await service.update_listing(context, user, listing_id, body)
    return await queries.get_listing(context, user, listing_id)


@router.delete("/listings/{listing_id}", status_code=204)
async def delete_listing(listing_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await service.delete_own_listing(context, user, listing_id)


@router.post("/listings/{listing_id}/pause", status_code=204)
async def pause_listing(listing_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await service.pause_listing(context, user, listing_id)


@router.post("/listings/{listing_id}/resume", status_code=204)
async def resume_listing(listing_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await service.resume_listing(context, user, listing_id)


@router.post("/listings/{listing_id}/renew", status_code=204)
async def renew_listing(listing_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    await service.renew_listing(context, user, listing_id)


@router.put("/listings/{listing_id}/response", status_code=204)
async def send_listing_response(
    listing_id: UUID, body: ListingResponseInput, context: RequestContext, user: CurrentUser
) -> None:
    await responses.send_response(context, user, listing_id, body.text)


@router.get("/me/listings")
async def list_own_listings(
    context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[OwnListing]:
    return await queries.list_own_listings(context, user, page)


@router.get("/listing-responses")
async def list_listing_responses(
    context: RequestContext,
    user: CurrentUser,
    page: Pagination,
    state: ListingResponseState = ListingResponseState.PENDING,
) -> Page[ReceivedListingResponse]:
    return await queries.list_received_responses(context, user, state, page)


@router.get("/listing-responses/pending-count")
async def count_pending_listing_responses(
    context: RequestContext, user: CurrentUser
) -> PendingResponseCount:
    pending_counts = await queries.count_pending_responses(context, user)
    return PendingResponseCount(count=sum(pending_counts.values()))


@router.post("/listing-responses/{response_id}/accept")
async def accept_listing_response(
    response_id: UUID, context: RequestContext, user: CurrentUser
) -> AcceptedListingResponse:
    connection = await responses.accept_response(context, user, response_id)
    return AcceptedListingResponse(connection_id=connection.id)


@router.post("/listing-responses/{response_id}/ignore", status_code=204)
async def ignore_listing_response(
    response_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await responses.ignore_response(context, user, response_id)

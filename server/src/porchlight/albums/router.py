from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from porchlight.albums import selections, service
from porchlight.albums.limits import MAX_PHOTO_BYTES
from porchlight.albums.schemas import AlbumSummary, Photo, SelectionOverview
from porchlight.core.body_limit import check_file_size
from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.users.dependencies import CurrentUser, IdempotentRowId
from porchlight.web.media import create_media_response

router = APIRouter(tags=["albums"])


@router.get("/albums/{gathering_id}")
async def get_album(gathering_id: UUID, context: RequestContext, user: CurrentUser) -> AlbumSummary:
    return await service.get_album_summary(context, user, gathering_id)


@router.get("/albums/{gathering_id}/photos")
async def list_photos(
    gathering_id: UUID, context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[Photo]:
    return await service.list_photos(context, user, gathering_id, page)


@router.post("/albums/{gathering_id}/photos", status_code=201)
async def upload_photo(
    gathering_id: UUID,
    file: UploadFile,
    context: RequestContext,
    user: CurrentUser,
    row_id: IdempotentRowId,
) -> Photo:
    check_file_size(file, MAX_PHOTO_BYTES)
    return await service.add_photo(context, user, gathering_id, row_id, file.file)


@router.get("/albums/{gathering_id}/photos/{photo_id}/image", response_class=FileResponse)
async def download_photo(
    gathering_id: UUID, photo_id: UUID, context: RequestContext, user: CurrentUser
) -> FileResponse:
    _, photo = await service.get_photo(context, user, gathering_id, photo_id)
    return create_media_response(context, photo.image_key)


@router.get("/albums/{gathering_id}/photos/{photo_id}/thumbnail", response_class=FileResponse)
async def download_thumbnail(
    gathering_id: UUID, photo_id: UUID, context: RequestContext, user: CurrentUser
) -> FileResponse:
    _, photo = await service.get_photo(context, user, gathering_id, photo_id)
    return create_media_response(context, photo.thumbnail_key)


@router.delete("/albums/{gathering_id}/photos/{photo_id}", status_code=204)
async def delete_photo(
    gathering_id: UUID, photo_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await service.delete_photo(context, user, gathering_id, photo_id)


@router.get("/gatherings/{gathering_id}/selections")
async def get_attendee_selections(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> SelectionOverview:
    return await selections.get_overview(context, user, gathering_id)


@router.put("/gatherings/{gathering_id}/selection-opt-in", status_code=204)
async def add_selection_opt_in(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await selections.add_opt_in(context, user, gathering_id)


@router.delete("/gatherings/{gathering_id}/selection-opt-in", status_code=204)
async def remove_selection_opt_in(
    gathering_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await selections.remove_opt_in(context, user, gathering_id)


@router.put("/gatherings/{gathering_id}/selections/{user_id}", status_code=204)
async def add_attendee_selection(
    gathering_id: UUID, user_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await selections.add_selection(context, user, gathering_id, user_id)


@router.delete("/gatherings/{gathering_id}/selections/{user_id}", status_code=204)
async def remove_attendee_selection(
    gathering_id: UUID, user_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await selections.remove_selection(context, user, gathering_id, user_id)

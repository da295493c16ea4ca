from typing import BinaryIO
from uuid import UUID

from sqlalchemy import Select, delete, func, select

from porchlight.albums.access import get_attended_gathering
from porchlight.albums.errors import PhotoLimitError
from porchlight.albums.images import EncodedPhoto, transcode_photo
from porchlight.albums.limits import MAX_PHOTOS_PER_MEMBER
from porchlight.albums.models import AlbumPhoto
from porchlight.albums.schemas import AlbumSummary, Photo
from porchlight.core.context import Context
from porchlight.core.errors import ConflictError, ForbiddenError, NotFoundError
from porchlight.core.media import add_row_with_files, convert_upload, delete_files_after_commit
from porchlight.core.pagination import Page, PageRequest
from porchlight.gatherings.models import Gathering
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile
from porchlight.users.visibility import is_visible_to


def select_photos(viewer_id: UUID, gathering_id: UUID) -> Select[AlbumPhoto, User]:
    """Select the album's photos that the viewer may see, each with its uploader."""
    return (
        select(AlbumPhoto, User)
        .join(User, User.id == AlbumPhoto.uploader_id)
        .where(AlbumPhoto.gathering_id == gathering_id, is_visible_to(viewer_id))
    )


def can_delete_photo(viewer: User, gathering: Gathering, photo: AlbumPhoto) -> bool:
    return viewer.id in (photo.uploader_id, gathering.host_id)


def serialize_photo(viewer: User, gathering: Gathering, photo: AlbumPhoto, uploader: User) -> Photo:
    path = f"/albums/{gathering.id}/photos/{photo.id}"
    return Photo(
        id=photo.id,
        uploader=PublicProfile.model_validate(uploader),
        is_own=uploader.id == viewer.id,
        can_delete=can_delete_photo(viewer, gathering, photo),
        image_url=f"{path}/image",
        thumbnail_url=f"{path}/thumbnail",
        created_at=photo.created_at,
    )


async def count_remaining_uploads(context: Context, uploader: User, gathering_id: UUID) -> int:
    result = await context.session.execute(
        select(func.count()).where(
            AlbumPhoto.uploader_id == uploader.id, AlbumPhoto.gathering_id == gathering_id
        )
    )
    return MAX_PHOTOS_PER_MEMBER - result.scalar_one()


async def get_album_summary(context: Context, viewer: User, gathering_id: UUID) -> AlbumSummary:
    await get_attended_gathering(context, viewer, gathering_id)
    result = await context.session.execute(
        select_photos(viewer.id, gathering_id).with_only_columns(func.count(AlbumPhoto.id))
    )
    return AlbumSummary(
        photo_count=result.scalar_one(),
        remaining_upload_count=await count_remaining_uploads(context, viewer, gathering_id),
    )


async def list_photos(
    context: Context, viewer: User, gathering_id: UUID, page: PageRequest
) -> Page[Photo]:
    gathering = await get_attended_gathering(context, viewer, gathering_id)
    statement = select_photos(viewer.id, gathering_id)
    rows = await context.session.execute(
        page.apply(statement, AlbumPhoto.created_at, AlbumPhoto.id, descending=True)
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.AlbumPhoto.created_at, row.AlbumPhoto.id),
        lambda row: serialize_photo(viewer, gathering, row.AlbumPhoto, row.User),
    )


async def get_photo(
    context: Context, viewer: User, gathering_id: UUID, photo_id: UUID
) -> tuple[Gathering, AlbumPhoto]:
    gathering = await get_attended_gathering(context, viewer, gathering_id)
    photo = await context.session.scalar(
        select_photos(viewer.id, gathering_id).where(AlbumPhoto.id == photo_id)
    )
    if photo is None:
        raise NotFoundError(f"photo_id={photo_id} not found")
    return gathering, photo


async def store_photo(
    context: Context, uploader: User, gathering_id: UUID, photo_id: UUID, encoded: EncodedPhoto
) -> AlbumPhoto:
    photo = AlbumPhoto(
        id=photo_id,
        gathering_id=gathering_id,
        uploader_id=uploader.id,
        image_key=f"photos/{photo_id}.jpg",
        thumbnail_key=f"thumbnails/{photo_id}.jpg",
        created_at=context.now,
    )
    files = {photo.image_key: encoded.image, photo.thumbnail_key: encoded.thumbnail}
    await add_row_with_files(context, photo, files)
    return photo


async def add_photo(
    context: Context, uploader: User, gathering_id: UUID, photo_id: UUID, file: BinaryIO
) -> Photo:
    """Store `file` as `photo_id`, unless an earlier attempt already did."""
    await get_attended_gathering(context, uploader, gathering_id)
    encoded = await convert_upload(context, transcode_photo, file)

    # The lock makes the limit and the idempotency check hold for concurrent uploads.
    await context.acquire_lock(f"photo_upload:{uploader.id}")
    gathering = await get_attended_gathering(context, uploader, gathering_id)
    if photo := await context.session.get(AlbumPhoto, photo_id):
        if photo.gathering_id != gathering_id:
            raise ConflictError("Idempotency-Key was used for another gathering_id")
        return serialize_photo(uploader, gathering, photo, uploader)
    if await count_remaining_uploads(context, uploader, gathering_id) <= 0:
        raise PhotoLimitError(f"caller has max_photo_count={MAX_PHOTOS_PER_MEMBER} in this album")

    photo = await store_photo(context, uploader, gathering_id, photo_id, encoded)
    return serialize_photo(uploader, gathering, photo, uploader)


async def delete_photo(context: Context, user: User, gathering_id: UUID, photo_id: UUID) -> None:
    gathering, photo = await get_photo(context, user, gathering_id, photo_id)
    if not can_delete_photo(user, gathering, photo):
        raise ForbiddenError(f"caller is neither the uploader of photo_id={photo_id} nor the host")
    await remove_photo(context, photo_id)


async def remove_photo(context: Context, photo_id: UUID) -> None:
    """Delete the row, if there is one, and its files after the commit. Checks no permission."""
    result = await context.session.execute(
        delete(AlbumPhoto)
        .where(AlbumPhoto.id == photo_id)
        .returning(AlbumPhoto.image_key, AlbumPhoto.thumbnail_key)
    )
    delete_files_after_commit(context, result.one_or_none() or ())

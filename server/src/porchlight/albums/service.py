from functools import partial
from uuid import UUID

from sqlalchemy import delete

from porchlight.albums.models import AlbumPhoto
from porchlight.core.context import Context


async def remove_photo(context: Context, photo_id: UUID) -> None:
    """Delete the row, if there is one, and its files after the commit. Checks no permission."""
    result = await context.session.execute(
        delete(AlbumPhoto)
        .where(AlbumPhoto.id == photo_id)
        .returning(AlbumPhoto.image_key, AlbumPhoto.thumbnail_key)
    )
    for key in result.one_or_none() or ():
        context.run_after_commit(partial(context.adapters.media_storage.delete, key))

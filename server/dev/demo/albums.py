from datetime import timedelta
from functools import cache
from uuid import uuid4

from sqlalchemy import select

from dev.demo import pictures
from dev.demo.members import Members
from porchlight.albums.images import EncodedPhoto, encode_photo
from porchlight.albums.models import AlbumPhoto
from porchlight.albums.selections import add_opt_in
from porchlight.core.context import Context
from porchlight.gatherings.models import Gathering

# Uploader and drawing by gathering title, newest first.
ALBUMS: dict[str, list[tuple[str, pictures.Drawing]]] = {
    "Harvest supper": [
        ("marigold", pictures.draw_table),
        ("kofi", pictures.draw_lights),
        ("wren", pictures.draw_candles),
        ("hazel", pictures.draw_flowers),
        ("otto_b", pictures.draw_skyline),
        ("noor", pictures.draw_table),
        ("idris", pictures.draw_books),
        ("marigold", pictures.draw_candles),
        ("hazel", pictures.draw_flowers),
        ("wren", pictures.draw_skyline),
        ("kofi", pictures.draw_lights),
        ("noor", pictures.draw_table),
    ],
    "Short stories, long lunch": [
        ("juniper", pictures.draw_books),
        ("clem", pictures.draw_flowers),
        ("wren", pictures.draw_table),
    ],
}
OPTED_IN_ALIASES = ["marigold", "hazel", "kofi", "noor", "idris"]


async def get_gathering(context: Context, title: str) -> Gathering:
    return (await context.session.scalars(select(Gathering).where(Gathering.title == title))).one()


@cache
def encode_picture(drawing: pictures.Drawing, seed: int) -> EncodedPhoto:
    """Cached, because the end-to-end tests seed the demo once for each test."""
    return encode_photo(pictures.draw_picture(drawing, seed))


async def seed_photos(context: Context, members: Members, title: str) -> None:
    gathering = await get_gathering(context, title)
    for index, (alias, drawing) in enumerate(ALBUMS[title]):
        photo_id = uuid4()
        photo = AlbumPhoto(
            id=photo_id,
            gathering_id=gathering.id,
            uploader_id=members[alias].id,
            image_key=f"photos/{photo_id}.jpg",
            thumbnail_key=f"thumbnails/{photo_id}.jpg",
            created_at=gathering.end_at + timedelta(minutes=70 - 6 * index),
        )
        encoded = encode_picture(drawing, index)
        await context.adapters.media_storage.write(photo.image_key, encoded.image)
        await context.adapters.media_storage.write(photo.thumbnail_key, encoded.thumbnail)
        context.session.add(photo)


async def seed_albums(context: Context, members: Members) -> None:
    for title in ALBUMS:
        await seed_photos(context, members, title)

    supper = await get_gathering(context, "Harvest supper")
    for alias in OPTED_IN_ALIASES:
        await add_opt_in(context, members[alias], supper.id)

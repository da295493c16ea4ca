from io import BytesIO
from uuid import uuid4

from PIL import Image

from porchlight.albums.models import AlbumPhoto
from tests.support.gatherings import create_gathering, seat_guest
from tests.support.harness import create_idempotency_header


def create_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).convert(mode).save(output, image_format, **options)
    return output.getvalue()


async def create_attended_gathering(host, *guests, **overrides):
    """Create a gathering from 30 to 210 minutes after START_TIME, and check `guests` in."""
    gathering_id = await create_gathering(host, startTime="13:30", endTime="16:30", **overrides)
    for guest in guests:
        await seat_guest(host, guest, gathering_id)
        (await guest.post(f"/gatherings/{gathering_id}/check-in")).raise_for_status()
    return gathering_id


async def post_photo(member, gathering_id, content=None, headers=None):
    return await member.post(
        f"/albums/{gathering_id}/photos",
        files={"file": ("photo.jpg", create_image() if content is None else content, "image/jpeg")},
        headers=headers or create_idempotency_header(),
    )


async def upload_photo(member, gathering_id, content=None):
    return (await post_photo(member, gathering_id, content)).raise_for_status().json()


async def list_photos(member, gathering_id):
    return await member.get_items(f"/albums/{gathering_id}/photos")


async def insert_photo_rows(harness, member, gathering_id, row_count):
    """Store rows without files."""
    async with harness.runtime.open_context() as context:
        context.session.add_all(
            AlbumPhoto(
                gathering_id=gathering_id,
                uploader_id=member.id,
                image_key=f"photos/{uuid4()}.jpg",
                thumbnail_key=f"thumbnails/{uuid4()}.jpg",
                created_at=harness.now,
            )
            for _ in range(row_count)
        )


async def add_opt_in(member, gathering_id):
    return await member.put(f"/gatherings/{gathering_id}/selection-opt-in")


async def select_attendee(member, gathering_id, selected):
    return await member.put(f"/gatherings/{gathering_id}/selections/{selected.id}")

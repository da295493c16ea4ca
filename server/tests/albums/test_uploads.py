import asyncio
import struct
from io import BytesIO

import pytest
from anyio import to_process
from PIL import ExifTags, Image, ImageCms

from porchlight.albums import images
from porchlight.albums.limits import MAX_PHOTO_BYTES, MAX_PHOTOS_PER_MEMBER
from porchlight.albums.models import AlbumPhoto
from porchlight.core.media import MAX_CONCURRENT_CONVERSIONS
from tests.support.albums import (
    create_attended_gathering,
    create_image,
    insert_photo_rows,
    list_photos,
    post_photo,
    upload_photo,
)
from tests.support.harness import create_idempotency_header, get_error

START_OF_FRAME_MARKER = b"\xff\xc0"


async def download_image(member, url):
    return Image.open(BytesIO((await member.get(url)).raise_for_status().content))


def create_jpeg_header(width, height):
    """Declare the size, and end the file before its pixels: decoding it would fail."""
    content = bytearray(create_image())
    struct.pack_into(">HH", content, content.index(START_OF_FRAME_MARKER) + 5, height, width)
    return bytes(content[:-20])


async def test_rotated_photo_is_stored_upright_at_2048_pixels(otto, gathering_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = await upload_photo(otto, gathering_id, create_image((4032, 3024), exif=exif))

    image = (await download_image(otto, photo["imageUrl"])).convert("L")

    assert image.size == (1536, 2048)
    # The gradient's bright bottom edge is on the left after a clockwise turn.
    assert image.getpixel((0, 1000)) > image.getpixel((1535, 1000)) + 200


@pytest.mark.parametrize("url_field", ["imageUrl", "thumbnailUrl"])
async def test_metadata_is_removed(otto, gathering_id, url_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 30.0, 0.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = create_image(exif=exif, comment="At home", xmp=b"<gps/>", icc_profile=profile)
    photo = await upload_photo(otto, gathering_id, content)

    image = await download_image(otto, photo[url_field])

    assert [name for name, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    "options",
    [
        {"mode": "L"},
        {"mode": "CMYK"},
        {"progressive": True},
        {"icc_profile": b"not a profile"},
        {"size": (5000, 1)},
    ],
    ids=str,
)
async def test_unusual_jpeg_is_accepted(otto, gathering_id, options):
    photo = await upload_photo(otto, gathering_id, create_image(**options))

    assert (await download_image(otto, photo["thumbnailUrl"])).size == images.THUMBNAIL_SIZE


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_photo"), id="empty"),
        pytest.param(b"Soup, bread, butter", (422, "invalid_photo"), id="text"),
        pytest.param(create_image(image_format="PNG"), (422, "invalid_photo"), id="png"),
        pytest.param(create_image((800, 600))[:4000], (422, "invalid_photo"), id="truncated"),
        pytest.param(create_jpeg_header(8000, 6251), (422, "photo_pixel_limit"), id="50MP"),
        pytest.param(create_jpeg_header(60000, 60000), (422, "photo_pixel_limit"), id="3600MP"),
        pytest.param(bytes(MAX_PHOTO_BYTES + 1), (413, "payload_too_large"), id="15MB"),
    ],
)
async def test_bad_file_is_refused_and_not_stored(
    harness, otto, gathering_id, content, expected_error
):
    response = await post_photo(otto, gathering_id, content)

    assert get_error(response) == expected_error
    assert harness.list_media_files() == []


async def test_photo_of_exactly_15_megabytes_is_accepted(otto, gathering_id):
    content = create_image().ljust(MAX_PHOTO_BYTES, b"\0")

    assert (await post_photo(otto, gathering_id, content)).status_code == 201


async def test_failed_write_leaves_no_file_or_row(harness, otto, gathering_id, monkeypatch):
    storage = harness.runtime.adapters.media_storage
    write_file = storage.write

    async def fail_on_thumbnail(key, content):
        if key.startswith("thumbnails/"):
            raise OSError("No space left on device")
        await write_file(key, content)

    monkeypatch.setattr(storage, "write", fail_on_thumbnail)

    response = await post_photo(otto, gathering_id)

    assert response.is_server_error
    assert harness.list_media_files() == []
    assert await harness.list_rows(AlbumPhoto) == []


async def test_concurrent_retries_store_one_photo(otto, gathering_id):
    headers = create_idempotency_header()

    responses = await asyncio.gather(
        *(post_photo(otto, gathering_id, headers=headers) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [201] * 3
    assert len(await list_photos(otto, gathering_id)) == 1


async def test_idempotency_key_of_another_album_is_refused(wren, otto, gathering_id):
    headers = create_idempotency_header()
    await post_photo(otto, gathering_id, headers=headers)

    response = await post_photo(otto, await create_attended_gathering(wren, otto), headers=headers)

    assert get_error(response) == (409, "conflict")


async def test_concurrent_uploads_stop_at_the_limit(harness, otto, gathering_id):
    await insert_photo_rows(harness, otto, gathering_id, MAX_PHOTOS_PER_MEMBER - 2)

    responses = await asyncio.gather(*(post_photo(otto, gathering_id) for _ in range(8)))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(429, "album_photo_limit")] * 6
    assert len(harness.list_media_files()) == 4


async def test_limit_is_per_member(harness, otto, sable, gathering_id):
    await insert_photo_rows(harness, otto, gathering_id, MAX_PHOTOS_PER_MEMBER)

    assert (await post_photo(sable, gathering_id)).status_code == 201


async def test_queued_conversions_do_not_block_other_requests(otto, gathering_id, monkeypatch):
    release_event = asyncio.Event()
    started_files = []
    run_sync = to_process.run_sync

    async def run_after_release(convert, content):
        started_files.append(content)
        await release_event.wait()
        return await run_sync(convert, content)

    monkeypatch.setattr(to_process, "run_sync", run_after_release)
    # More uploads than the connection pool has connections.
    uploads = asyncio.gather(*(upload_photo(otto, gathering_id) for _ in range(20)))
    try:
        while len(started_files) < MAX_CONCURRENT_CONVERSIONS:
            assert await list_photos(otto, gathering_id) == []
        assert await list_photos(otto, gathering_id) == []
        assert len(started_files) == MAX_CONCURRENT_CONVERSIONS
    finally:
        release_event.set()
        await uploads

"""Turns an untrusted upload into an upright JPEG without metadata, and its thumbnail."""

from contextlib import suppress
from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageCms, ImageOps

from porchlight.albums.errors import InvalidPhotoError, PixelLimitError
from porchlight.albums.limits import MAX_PIXEL_COUNT

MAX_EDGE_PIXELS = 2048
THUMBNAIL_SIZE = (400, 400)
JPEG_QUALITY = 82


class EncodedPhoto(NamedTuple):
    image: bytes
    thumbnail: bytes


def compute_output_size(width: int, height: int) -> tuple[int, int]:
    scale = min(1, MAX_EDGE_PIXELS / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def decode_photo(content: bytes) -> Image.Image:
    """Return the pixels upright, and at most MAX_EDGE_PIXELS on the long edge."""
    try:
        # Opening reads only the header, so the size is checked before any pixel is decoded.
        image = Image.open(BytesIO(content), formats=["JPEG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            # Image.open raises the same error at Pillow's own, higher limit.
            raise Image.DecompressionBombError
        size = compute_output_size(image.width, image.height)
        # Lets the decoder scale down, so that a large photo is never in memory at full size.
        image.draft(None, size)
        return ImageOps.exif_transpose(image.resize(size))
    except Image.DecompressionBombError as error:
        message = f"file exceeds max_pixel_count={MAX_PIXEL_COUNT}"
        raise PixelLimitError(message, field="file") from error
    # Pillow has no common exception class for a malformed file or EXIF block.
    except Exception as error:
        raise InvalidPhotoError("file is not a complete JPEG", field="file") from error


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded colour profile, because it is dropped with the other metadata."""
    converted = image.convert("RGB")
    if profile := image.info.get("icc_profile"):
        # With an unreadable or non-RGB profile, the plain conversion is the best available.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(converted, BytesIO(profile), srgb, inPlace=True)
    return converted


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow would copy some entries of `info`, such as the comment, into the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_photo(image: Image.Image) -> EncodedPhoto:
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(ImageOps.fit(image, THUMBNAIL_SIZE)))


def transcode_photo(content: bytes) -> EncodedPhoto:
    return encode_photo(convert_to_srgb(decode_photo(content)))

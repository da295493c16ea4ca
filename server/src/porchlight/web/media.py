"""Responses that carry a stored photo or recording."""

from fastapi.responses import FileResponse

from porchlight.core.context import Context

MEDIA_TYPES = {".jpg": "image/jpeg", ".m4a": "audio/mp4"}

# Access can end at any time, so no HTTP cache may answer instead of the server.
MEDIA_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}


def create_media_response(context: Context, key: str) -> FileResponse:
    """The caller has checked that the requester may read `key`."""
    path = context.adapters.media_storage.get_path(key)
    return FileResponse(path, media_type=MEDIA_TYPES[path.suffix], headers=MEDIA_HEADERS)

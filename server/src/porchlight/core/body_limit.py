"""Refuses an oversized request body before it is buffered.

FastAPI's `max_body_size` answers in plain text, without the error code that the app reads.
"""

from collections.abc import Mapping

from fastapi import UploadFile
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchlight.core.error_handlers import create_error_response
from porchlight.core.errors import PayloadTooLargeError

MAX_JSON_BYTES = 64 * 1024
# The boundaries, part headers and form fields around an uploaded file.
MAX_MULTIPART_OVERHEAD_BYTES = 4 * 1024


def check_file_size(upload: UploadFile, max_bytes: int) -> None:
    """Apply the exact limit, which the middleware cannot tell from the size of the body."""
    if upload.size and upload.size > max_bytes:
        raise PayloadTooLargeError(f"file exceeds max_bytes={max_bytes}")


class BodyLimitMiddleware:
    """`upload_limits` maps a path suffix to its largest file. Other paths get MAX_JSON_BYTES."""

    def __init__(self, app: ASGIApp, upload_limits: Mapping[str, int]) -> None:
        self.app = app
        self.upload_limits = upload_limits

    def get_limit(self, path: str) -> int:
        for suffix, max_file_bytes in self.upload_limits.items():
            if path.endswith(suffix):
                return max_file_bytes + MAX_MULTIPART_OVERHEAD_BYTES
        return MAX_JSON_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = self.get_limit(scope["path"])
        message = f"request body exceeds max_bytes={limit}"
        if int(Headers(scope=scope).get("content-length", 0)) > limit:
            await create_error_response(PayloadTooLargeError(message))(scope, receive, send)
            return

        received_byte_count = 0

        # A chunked request declares no length, so the bytes are counted as they arrive.
        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            chunk = await receive()
            received_byte_count += len(chunk.get("body", b""))
            if received_byte_count > limit:
                # FastAPI turns any other exception raised while reading the body into a 400.
                raise HTTPException(PayloadTooLargeError.status_code, message)
            return chunk

        await self.app(scope, receive_within_limit, send)

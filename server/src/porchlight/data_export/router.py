from collections.abc import Iterator
from typing import IO

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from porchlight.core.context import RequestContext
from porchlight.data_export.service import create_export
from porchlight.users.dependencies import UserOfAnyStatus

router = APIRouter(tags=["account"])

CHUNK_BYTES = 256 * 1024


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_data(context: RequestContext, user: UserOfAnyStatus) -> StreamingResponse:
    return StreamingResponse(
        read_chunks(await create_export(context, user)),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="porchlight-export.zip"'},
    )

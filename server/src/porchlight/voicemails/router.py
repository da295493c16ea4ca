from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File
from fastapi.responses import FileResponse

from porchlight.core.body_limit import check_file_size
from porchlight.core.context import RequestContext
from porchlight.core.pagination import Page, Pagination
from porchlight.users.dependencies import CurrentUser, IdempotentRowId
from porchlight.voicemails import queries, service
from porchlight.voicemails.limits import MAX_VOICEMAIL_BYTES
from porchlight.voicemails.schemas import MissedCall, UnheardVoicemailCount, VoicemailUpload
from porchlight.web.media import create_media_response

router = APIRouter(tags=["voicemails"])


@router.post("/voicemails", status_code=204)
async def create_voicemail(
    body: Annotated[VoicemailUpload, File()],
    context: RequestContext,
    user: CurrentUser,
    row_id: IdempotentRowId,
) -> None:
    check_file_size(body.audio, MAX_VOICEMAIL_BYTES)
    await service.create_voicemail(context, user, row_id, body.call_id, body.audio.file)


@router.get("/voicemails/unheard-count")
async def count_unheard_voicemails(
    context: RequestContext, user: CurrentUser
) -> UnheardVoicemailCount:
    return UnheardVoicemailCount(count=await queries.count_unheard_voicemails(context, user))


@router.get("/voicemails/{voicemail_id}/audio", response_class=FileResponse)
async def download_voicemail(
    voicemail_id: UUID, context: RequestContext, user: CurrentUser
) -> FileResponse:
    voicemail = await queries.get_received_voicemail(context, user, voicemail_id)
    return create_media_response(context, voicemail.audio_key)


@router.post("/voicemails/{voicemail_id}/heard", status_code=204)
async def mark_voicemail_heard(
    voicemail_id: UUID, context: RequestContext, user: CurrentUser
) -> None:
    await service.mark_voicemail_heard(context, user, voicemail_id)


@router.get("/missed-calls")
async def list_missed_calls(
    context: RequestContext, user: CurrentUser, page: Pagination
) -> Page[MissedCall]:
    return await queries.list_missed_calls(context, user, page)


@router.delete("/missed-calls/{call_id}", status_code=204)
async def delete_missed_call(call_id: UUID, context: RequestContext, user: CurrentUser) -> None:
    """Remove the call from the list, together with its voicemail."""
    await service.delete_missed_call(context, user, call_id)

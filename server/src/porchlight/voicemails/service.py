"""Leaving, hearing and deleting voicemail."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete, exists, select, update

from porchlight.calls.models import UNANSWERED_STATES, Call
from porchlight.connections.service import get_connection
from porchlight.core.context import Context
from porchlight.core.errors import ConflictError, NotFoundError
from porchlight.core.media import add_row_with_files, convert_upload, delete_files_after_commit
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User
from porchlight.users.visibility import lock_user_pair
from porchlight.voicemails.audio import EncodedAudio, transcode_voicemail
from porchlight.voicemails.errors import VoicemailClosedError, VoicemailExistsError
from porchlight.voicemails.models import CallDismissal, Voicemail
from porchlight.voicemails.queries import get_received_voicemail

# Long enough for a caller who lost the network to send the recording later.
UPLOAD_WINDOW = timedelta(hours=24)


async def lock_placed_call(context: Context, caller: User, call_id: UUID) -> Call:
    """Return a call that `caller` placed to a member who is still a visible connection."""
    call = await context.session.get(Call, call_id)
    if call is None or call.caller_id != caller.id or call.connection_id is None:
        raise NotFoundError(f"call_id={call_id} not found")
    await lock_user_pair(context, call.caller_id, call.callee_id)
    await get_connection(context, caller, call.connection_id)
    return call


async def is_repeated_upload(context: Context, call: Call, voicemail_id: UUID) -> bool:
    existing = await context.session.get(Voicemail, voicemail_id)
    if existing and existing.call_id != call.id:
        raise ConflictError(f"Idempotency-Key was already used for call_id={existing.call_id}")
    return existing is not None


async def check_accepts_voicemail(context: Context, call: Call) -> None:
    if call.state not in UNANSWERED_STATES:
        raise VoicemailClosedError(f"call_id={call.id} is live or was answered")
    if context.now >= call.started_at + UPLOAD_WINDOW:
        raise VoicemailClosedError(f"call_id={call.id} is older than window={UPLOAD_WINDOW}")
    had_voicemail = await context.session.scalar(
        select(CallDismissal.had_voicemail).where(CallDismissal.call_id == call.id)
    )
    has_voicemail = await context.session.scalar(
        select(exists().where(Voicemail.call_id == call.id))
    )
    if had_voicemail or has_voicemail:
        raise VoicemailExistsError(f"call_id={call.id} already has a voicemail")


async def lock_call_for_upload(
    context: Context, caller: User, voicemail_id: UUID, call_id: UUID
) -> Call | None:
    """Return None if an earlier attempt has stored `voicemail_id`."""
    call = await lock_placed_call(context, caller, call_id)
    if await is_repeated_upload(context, call, voicemail_id):
        return None
    await check_accepts_voicemail(context, call)
    return call


async def store_voicemail(
    context: Context, call: Call, voicemail_id: UUID, audio: EncodedAudio
) -> Voicemail:
    voicemail = Voicemail(
        id=voicemail_id,
        call_id=call.id,
        from_id=call.caller_id,
        to_id=call.callee_id,
        audio_key=f"voicemails/{voicemail_id}.m4a",
        duration_sec=audio.duration_sec,
        waveform=audio.waveform,
        created_at=context.now,
    )
    await add_row_with_files(context, voicemail, {voicemail.audio_key: audio.content})
    return voicemail


async def create_voicemail(
    context: Context, caller: User, voicemail_id: UUID, call_id: UUID, file: BinaryIO
) -> None:
    if await lock_call_for_upload(context, caller, voicemail_id, call_id) is None:
        return

    audio = await convert_upload(context, transcode_voicemail, file)
    call = await lock_call_for_upload(context, caller, voicemail_id, call_id)
    if call is None:
        return

    await store_voicemail(context, call, voicemail_id, audio)
    notice = NotificationContent(
        title="A new message",
        body=f"{caller.alias} left a message on your answering machine.",
        target=NotificationTarget.VOICEMAIL,
        actor_id=caller.id,
    )
    notify_user(context, call.callee_id, notice)


async def mark_voicemail_heard(context: Context, recipient: User, voicemail_id: UUID) -> None:
    await get_received_voicemail(context, recipient, voicemail_id)
    await context.session.execute(
        update(Voicemail).where(Voicemail.id == voicemail_id).values(heard=True)
    )
    emit_to_user(context, recipient.id, StateChangedEvent())


async def dismiss_call(context: Context, call: Call) -> None:
    """Remove `call` from the callee's list, and delete its voicemail's row and file."""
    await lock_user_pair(context, call.caller_id, call.callee_id)
    audio_key = await context.session.scalar(
        delete(Voicemail).where(Voicemail.call_id == call.id).returning(Voicemail.audio_key)
    )
    if audio_key:
        await context.session.merge(CallDismissal(call_id=call.id, had_voicemail=True))
        delete_files_after_commit(context, [audio_key])
    elif await context.session.get(CallDismissal, call.id) is None:
        context.session.add(CallDismissal(call_id=call.id, had_voicemail=False))
    emit_to_user(context, call.callee_id, StateChangedEvent())


async def delete_missed_call(context: Context, callee: User, call_id: UUID) -> None:
    call = await context.session.get(Call, call_id)
    if call is None or call.callee_id != callee.id or call.state not in UNANSWERED_STATES:
        raise NotFoundError(f"call_id={call_id} not found")
    await dismiss_call(context, call)


async def remove_voicemail(context: Context, voicemail_id: UUID) -> None:
    """Delete a voicemail for a moderator. Does nothing if it is already deleted."""
    call = await context.session.scalar(
        select(Call).join(Voicemail).where(Voicemail.id == voicemail_id)
    )
    if call:
        await dismiss_call(context, call)

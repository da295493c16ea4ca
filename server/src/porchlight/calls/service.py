"""Finds, locks and finishes calls. `signalling.py` holds the transitions that the app requests."""

from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from porchlight.calls.events import CallEndedEvent, CallMissedEvent
from porchlight.calls.models import IS_LIVE, Call, CallState
from porchlight.core.context import Context
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from porchlight.realtime.events import emit_to_user
from porchlight.users.models import User


def has_participant(user_id: UUID) -> ColumnElement[bool]:
    return or_(Call.caller_id == user_id, Call.callee_id == user_id)


async def lock_participants(context: Context, *user_ids: UUID) -> None:
    """Serialize new calls that involve any of `user_ids`, so that each has one live call."""
    for user_id in sorted(user_ids):
        await context.acquire_lock(f"calls:{user_id}")


async def lock_live_calls(context: Context, *conditions: ColumnElement[bool]) -> list[Call]:
    calls = await context.session.scalars(
        select(Call).where(IS_LIVE, *conditions).order_by(Call.id).with_for_update()
    )
    return list(calls)


def close_call(context: Context, call: Call, state: CallState) -> None:
    """Store the final `state` and stop the audio relay."""
    call.state = state
    call.ended_at = context.now
    call.caller_socket_id = call.callee_socket_id = None
    call.caller_expires_at = call.callee_expires_at = None
    context.run_after_commit(partial(context.adapters.socket_server.close_room, call.channel))


async def finish_unanswered_call(context: Context, call: Call, state: CallState) -> None:
    """Finish `call` as missed or declined. The caller gets the same event for both."""
    close_call(context, call, state)
    emit_to_user(context, call.caller_id, CallMissedEvent(call_id=call.id))
    emit_to_user(context, call.callee_id, CallEndedEvent(call_id=call.id))
    if state == CallState.MISSED:
        caller = await context.session.get_one(User, call.caller_id)
        content = NotificationContent(
            title="Missed call",
            body=f"{caller.alias} called you.",
            target=NotificationTarget.VOICEMAIL,
            actor_id=caller.id,
        )
        notify_user(context, call.callee_id, content)


def terminate_call(context: Context, call: Call) -> None:
    """End `call` on every device, with no notification and no offer to leave a message."""
    state = CallState.ENDED if call.state == CallState.ACTIVE else CallState.MISSED
    close_call(context, call, state)
    for user_id in (call.caller_id, call.callee_id):
        emit_to_user(context, user_id, CallEndedEvent(call_id=call.id))


async def finish_call(context: Context, call: Call) -> None:
    """Finish a live call that has expired or that the caller has hung up."""
    if call.state == CallState.RINGING:
        await finish_unanswered_call(context, call, CallState.MISSED)
    else:
        terminate_call(context, call)


async def end_calls_between(context: Context, first_id: UUID, second_id: UUID) -> None:
    """End the pair's live call. The caller of this function holds `lock_user_pair`."""
    conditions = (has_participant(first_id), has_participant(second_id))
    for call in await lock_live_calls(context, *conditions):
        terminate_call(context, call)


async def end_calls_of(context: Context, user_id: UUID) -> None:
    await lock_participants(context, user_id)
    for call in await lock_live_calls(context, has_participant(user_id)):
        terminate_call(context, call)

"""Warning, suspension and the deletion request: everything that changes a member's status."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from porchlight.account_lifecycle.errors import OpenSafetyPlanError
from porchlight.calls.service import end_calls_of
from porchlight.connections.models import Connection
from porchlight.connections.service import is_connection_of
from porchlight.core.context import Context
from porchlight.gatherings.departures import cancel_hosted_gatherings, release_seats
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.realtime.revocation import revoke_sessions
from porchlight.safety.service import has_open_plan
from porchlight.signals.service import end_signal
from porchlight.users.models import AuthSession, User, UserStatus

# Leaves 16 days for backups to expire within the promised 30.
DELETION_GRACE_PERIOD = timedelta(days=14)


async def lock_user(context: Context, user: User) -> None:
    """Reload `user` under its row lock, so that a moderator and the member cannot race."""
    await context.session.refresh(user, with_for_update={"key_share": True})


async def update_status(context: Context, user: User) -> None:
    """Derive the status from `purge_at` and `suspension_reason`, and apply what follows from it."""
    if user.purge_at:
        user.status = UserStatus.DELETION_PENDING
    else:
        user.status = UserStatus.SUSPENDED if user.suspension_reason else UserStatus.ACTIVE

    if user.status != UserStatus.ACTIVE:
        await end_calls_of(context, user.id)
        await end_signal(context, user.id)
        await cancel_hosted_gatherings(context, user.id)
        await release_seats(context, user.id)
    for user_id in [user.id, *await list_connected_user_ids(context, user.id)]:
        emit_to_user(context, user_id, StateChangedEvent())


async def list_connected_user_ids(context: Context, user_id: UUID) -> list[UUID]:
    connections = await context.session.scalars(select(Connection).where(is_connection_of(user_id)))
    return [connection.get_other_user_id(user_id) for connection in connections]


async def warn_user(context: Context, user: User, reason: str) -> None:
    await lock_user(context, user)
    user.warning_reason = reason
    emit_to_user(context, user.id, StateChangedEvent())


async def suspend_user(context: Context, user: User, reason: str) -> None:
    """Sessions stay open: the member can still close a safety plan, export, and delete."""
    await lock_user(context, user)
    user.suspension_reason = reason
    await update_status(context, user)


async def reinstate_user(context: Context, user: User) -> None:
    await lock_user(context, user)
    user.suspension_reason = None
    await update_status(context, user)


async def request_deletion(context: Context, user: User) -> None:
    await lock_user(context, user)
    if await has_open_plan(context, user.id):
        raise OpenSafetyPlanError(f"user_id={user.id} has an open safety plan")
    user.purge_at = user.purge_at or context.now + DELETION_GRACE_PERIOD
    await update_status(context, user)
    await revoke_sessions(context, AuthSession.identifier == user.identifier)


async def cancel_deletion(context: Context, user: User) -> None:
    await lock_user(context, user)
    user.purge_at = None
    await update_status(context, user)

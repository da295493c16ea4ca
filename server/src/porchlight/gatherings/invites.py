"""Requests and seats. Every change happens under the gathering's row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from porchlight.core.context import Context
from porchlight.core.errors import ForbiddenError, NotFoundError
from porchlight.core.rate_limits import RateLimit
from porchlight.gatherings import notices
from porchlight.gatherings.access import (
    check_not_closed,
    lock_gathering_view,
    lock_hosted_gathering,
)
from porchlight.gatherings.errors import (
    GatheringFullError,
    InviteDeclinedError,
    InviteRequestLimitError,
    InviteStateError,
    RulesChangedError,
)
from porchlight.gatherings.models import (
    LIVE_STATES,
    SEATED_STATES,
    AccessGrant,
    Gathering,
    Invite,
    InviteState,
)
from porchlight.gatherings.schemas import InviteRequest
from porchlight.gatherings.seat_subscriptions import notify_seat_subscribers
from porchlight.notifications.service import notify_user
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User
from porchlight.users.visibility import is_visible_to

REQUEST_LIMIT = RateLimit(30, timedelta(days=1), InviteRequestLimitError)


def set_invite_state(gathering: Gathering, invite: Invite, state: InviteState) -> None:
    """The only writer of `taken_seat_count`, which keeps it equal to the seated invites."""
    gathering.taken_seat_count += (state in SEATED_STATES) - (invite.state in SEATED_STATES)
    invite.state = state


async def end_invite(
    context: Context, gathering: Gathering, invite: Invite, state: InviteState
) -> None:
    """Withdraw or decline an invite, and announce the seat that this may free."""
    set_invite_state(gathering, invite, state)
    await notify_seat_subscribers(context, gathering)


def check_rules_version(gathering: Gathering, rules_version: int) -> None:
    if rules_version != gathering.rules_version:
        raise RulesChangedError(
            f"rulesVersion={rules_version} is not current={gathering.rules_version}"
        )


def check_has_free_seat(gathering: Gathering) -> None:
    if gathering.available_seat_count == 0:
        raise GatheringFullError(f"all seats of capacity={gathering.capacity} are taken")


async def request_invite(
    context: Context, guest: User, gathering_id: UUID, request: InviteRequest
) -> None:
    gathering, host, invite = await lock_gathering_view(context, guest, gathering_id)
    if invite and invite.state in LIVE_STATES:
        return
    if host is None or host.id == guest.id:
        raise ForbiddenError("a host cannot request a seat")
    if invite and invite.state == InviteState.DECLINED:
        raise InviteDeclinedError("a declined guest cannot request again")
    check_not_closed(context, gathering)
    check_has_free_seat(gathering)
    check_rules_version(gathering, request.rules_version)
    await REQUEST_LIMIT.consume(context, guest.id)

    invite = invite or Invite(gathering_id=gathering.id, user_id=guest.id)
    invite.state = InviteState.REQUESTED
    invite.note = request.note
    invite.accepted_rules_version = gathering.rules_version
    invite.rules_accepted_at = invite.requested_at = context.now
    context.session.add(invite)
    notify_user(context, host.id, notices.create_request_notice(gathering, guest))


async def withdraw_invite(context: Context, guest: User, gathering_id: UUID) -> None:
    """Give up a request or a seat, and dismiss any invitation."""
    gathering, host, invite = await lock_gathering_view(context, guest, gathering_id)
    await context.session.execute(
        update(AccessGrant)
        .where(AccessGrant.gathering_id == gathering_id, AccessGrant.user_id == guest.id)
        .values(is_dismissed=True)
    )
    if invite is None or invite.state not in LIVE_STATES:
        return
    check_not_closed(context, gathering)
    await end_invite(context, gathering, invite, InviteState.WITHDRAWN)
    if host:
        emit_to_user(context, host.id, StateChangedEvent())


async def lock_guest_invite(
    context: Context, host: User, gathering_id: UUID, invite_id: UUID
) -> tuple[Gathering, Invite]:
    """Load an invite for its host to decide on."""
    gathering = await lock_hosted_gathering(context, host, gathering_id)
    check_not_closed(context, gathering)
    invite = await context.session.scalar(
        select(Invite)
        .join(User, User.id == Invite.user_id)
        .where(Invite.id == invite_id, Invite.gathering_id == gathering_id, is_visible_to(host.id))
    )
    if invite is None:
        raise NotFoundError(f"invite_id={invite_id} not found")
    return gathering, invite


async def approve_invite(context: Context, host: User, gathering_id: UUID, invite_id: UUID) -> None:
    gathering, invite = await lock_guest_invite(context, host, gathering_id, invite_id)
    if invite.state in SEATED_STATES:
        return
    if invite.state != InviteState.REQUESTED:
        raise InviteStateError(f"invite has state={invite.state}, expected requested")
    check_has_free_seat(gathering)
    set_invite_state(gathering, invite, InviteState.APPROVED)
    notify_user(context, invite.user_id, notices.create_approval_notice(gathering))


async def decline_invite(context: Context, host: User, gathering_id: UUID, invite_id: UUID) -> None:
    """Decline a request, or remove a seated guest."""
    gathering, invite = await lock_guest_invite(context, host, gathering_id, invite_id)
    if invite.state in LIVE_STATES:
        await end_invite(context, gathering, invite, InviteState.DECLINED)
        notify_user(context, invite.user_id, notices.create_decline_notice(gathering))

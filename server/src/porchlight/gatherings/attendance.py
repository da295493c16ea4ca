"""Check-in, and the acceptance of changed rules that must precede it."""

from datetime import timedelta
from uuid import UUID

from porchlight.core.context import Context
from porchlight.gatherings.access import lock_gathering_view
from porchlight.gatherings.errors import CheckInClosedError, InviteStateError, RulesNotAcceptedError
from porchlight.gatherings.invites import check_rules_version, lock_guest_invite, set_invite_state
from porchlight.gatherings.models import LIVE_STATES, SEATED_STATES, Gathering, Invite, InviteState
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User

CHECK_IN_LEAD_TIME = timedelta(hours=1)


async def accept_rules(
    context: Context, guest: User, gathering_id: UUID, rules_version: int
) -> None:
    gathering, host, invite = await lock_gathering_view(context, guest, gathering_id)
    if invite is None or invite.state not in LIVE_STATES:
        raise InviteStateError("caller has no request or seat")
    check_rules_version(gathering, rules_version)
    invite.accepted_rules_version = rules_version
    invite.rules_accepted_at = context.now
    if host:
        emit_to_user(context, host.id, StateChangedEvent())


def apply_check_in(context: Context, gathering: Gathering, invite: Invite | None) -> None:
    if invite is None or invite.state not in SEATED_STATES:
        raise InviteStateError("guest has no approved invite")
    if not gathering.start_at - CHECK_IN_LEAD_TIME <= context.now < gathering.end_at:
        raise CheckInClosedError(
            f"check-in runs from {CHECK_IN_LEAD_TIME} before start_at to end_at"
        )
    if invite.needs_rules_acceptance(gathering):
        raise RulesNotAcceptedError(
            f"accepted_rules_version={invite.accepted_rules_version} "
            f"is not current={gathering.rules_version}"
        )
    set_invite_state(gathering, invite, InviteState.CHECKED_IN)


async def check_in(context: Context, guest: User, gathering_id: UUID) -> None:
    gathering, host, invite = await lock_gathering_view(context, guest, gathering_id)
    apply_check_in(context, gathering, invite)
    if host:
        emit_to_user(context, host.id, StateChangedEvent())


async def check_in_guest(context: Context, host: User, gathering_id: UUID, invite_id: UUID) -> None:
    gathering, invite = await lock_guest_invite(context, host, gathering_id, invite_id)
    apply_check_in(context, gathering, invite)
    emit_to_user(context, invite.user_id, StateChangedEvent())

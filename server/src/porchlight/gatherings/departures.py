"""What a block, a suspension or a deletion does to gatherings that have not ended."""

from uuid import UUID

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.gatherings.invites import end_invite
from porchlight.gatherings.models import LIVE_STATES, Gathering, Invite, InviteState
from porchlight.gatherings.service import cancel_gathering, is_upcoming
from porchlight.realtime.events import StateChangedEvent, emit_to_user


async def release_seats(context: Context, guest_id: UUID, *, host_id: UUID | None = None) -> None:
    """Withdraw the guest's requests and seats: everywhere, or only at `host_id`'s gatherings.

    A gathering in progress is included, because its host can neither see nor remove a hidden guest.
    """
    live_invites = select(Invite).where(Invite.user_id == guest_id, Invite.state.in_(LIVE_STATES))
    statement = select(Gathering).where(
        Gathering.id.in_(live_invites.with_only_columns(Invite.gathering_id)),
        Gathering.end_at > context.now,
    )
    if host_id:
        statement = statement.where(Gathering.host_id == host_id)
    locked = await context.session.scalars(statement.order_by(Gathering.id).with_for_update())
    gatherings = {gathering.id: gathering for gathering in locked}

    invites = await context.session.scalars(live_invites.where(Invite.gathering_id.in_(gatherings)))
    for invite in invites.all():
        gathering = gatherings[invite.gathering_id]
        await end_invite(context, gathering, invite, InviteState.WITHDRAWN)
        if gathering.host_id:
            emit_to_user(context, gathering.host_id, StateChangedEvent())


async def cancel_hosted_gatherings(context: Context, host_id: UUID) -> None:
    gatherings = await context.session.scalars(
        select(Gathering)
        .where(Gathering.host_id == host_id, is_upcoming(context))
        .order_by(Gathering.id)
        .with_for_update()
    )
    for gathering in gatherings.all():
        await cancel_gathering(context, gathering)

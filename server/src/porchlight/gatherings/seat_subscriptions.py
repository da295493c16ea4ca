"""One notification when a full gathering has a free seat again. It reserves nothing."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.core.context import Context
from porchlight.core.errors import ForbiddenError
from porchlight.gatherings import notices
from porchlight.gatherings.access import check_not_closed, has_access_grant, lock_gathering_view
from porchlight.gatherings.errors import SeatAvailableError
from porchlight.gatherings.models import (
    Gathering,
    GatheringState,
    GatheringVisibility,
    Invite,
    InviteState,
    SeatSubscription,
)
from porchlight.notifications.service import notify_user
from porchlight.users.models import User
from porchlight.users.visibility import is_visible_to


async def subscribe_to_seat(context: Context, user: User, gathering_id: UUID) -> None:
    gathering, _, invite = await lock_gathering_view(context, user, gathering_id)
    if gathering.host_id == user.id or (invite and invite.state != InviteState.WITHDRAWN):
        raise ForbiddenError(f"caller cannot request a seat at gathering_id={gathering_id}")
    check_not_closed(context, gathering)
    if gathering.available_seat_count:
        raise SeatAvailableError(f"available_seat_count={gathering.available_seat_count}")
    await context.session.execute(
        insert(SeatSubscription)
        .values(gathering_id=gathering_id, user_id=user.id, created_at=context.now)
        .on_conflict_do_nothing()
    )


async def unsubscribe_from_seat(context: Context, user: User, gathering_id: UUID) -> None:
    await context.session.execute(
        delete(SeatSubscription).where(
            SeatSubscription.gathering_id == gathering_id, SeatSubscription.user_id == user.id
        )
    )


async def notify_seat_subscribers(context: Context, gathering: Gathering) -> None:
    """End all subscriptions if a seat is free. The caller holds the gathering's row lock."""
    if gathering.get_state(context.now) != GatheringState.OPEN or gathering.host_id is None:
        return
    deleted = await context.session.scalars(
        delete(SeatSubscription)
        .where(SeatSubscription.gathering_id == gathering.id)
        .returning(SeatSubscription.user_id)
    )
    recipients = select(User.id).where(User.id.in_(deleted.all()), is_visible_to(gathering.host_id))
    if gathering.visibility == GatheringVisibility.INVITE:
        has_invite = exists().where(Invite.gathering_id == gathering.id, Invite.user_id == User.id)
        recipients = recipients.where(or_(has_invite, has_access_grant(gathering.id, User.id)))
    for user_id in await context.session.scalars(recipients):
        notify_user(context, user_id, notices.create_free_seat_notice(gathering))

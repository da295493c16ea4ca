"""Who may see a gathering, and the queries that load one for a viewer."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, exists, or_, select

from porchlight.core.context import Context
from porchlight.core.errors import ForbiddenError, NotFoundError
from porchlight.gatherings.errors import GatheringClosedError
from porchlight.gatherings.models import (
    SEATED_STATES,
    AccessGrant,
    Gathering,
    GatheringState,
    GatheringVisibility,
    Invite,
    InviteState,
)
from porchlight.users.models import User
from porchlight.users.visibility import UserIdExpression, is_visible_to


class GatheringView(NamedTuple):
    gathering: Gathering
    host: User | None
    """None when the host is hidden from the viewer, or purged."""
    invite: Invite | None
    """The viewer's own."""


def is_attendee(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the predicate for `select_gatherings`: checked in, as the host always is."""
    return or_(Gathering.host_id == viewer_id, Invite.state == InviteState.CHECKED_IN)


def has_access_grant(
    gathering_id: UUID | SQLColumnExpression[UUID], user_id: UserIdExpression
) -> ColumnElement[bool]:
    return (
        exists()
        .where(AccessGrant.gathering_id == gathering_id, AccessGrant.user_id == user_id)
        .correlate_except(AccessGrant)
    )


def is_own_invite(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the condition of the outer join that `is_attendee` and `is_reachable` read."""
    return and_(Invite.gathering_id == Gathering.id, Invite.user_id == viewer_id)


def is_reachable(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Public, or opened to the viewer by an invite or a grant. It ignores the host's visibility."""
    return or_(
        Gathering.visibility == GatheringVisibility.PUBLIC,
        Invite.id.is_not(None),
        has_access_grant(Gathering.id, viewer_id),
    )


def select_gatherings(viewer_id: UserIdExpression) -> Select[Gathering, User, Invite]:
    """Select the fields of a GatheringView for each gathering that the viewer may see.

    An attendee keeps access when the host becomes hidden, because the album is shared.
    """
    return (
        select(Gathering, User, Invite)
        .select_from(Gathering)
        .outerjoin(User, and_(User.id == Gathering.host_id, is_visible_to(viewer_id)))
        .outerjoin(Invite, is_own_invite(viewer_id))
        .where(or_(is_attendee(viewer_id), and_(User.id.is_not(None), is_reachable(viewer_id))))
    )


async def get_gathering_view(context: Context, viewer: User, gathering_id: UUID) -> GatheringView:
    result = await context.session.execute(
        select_gatherings(viewer.id).where(Gathering.id == gathering_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"gathering_id={gathering_id} not found")
    return GatheringView(*row)


async def lock_gathering_view(context: Context, viewer: User, gathering_id: UUID) -> GatheringView:
    """Take the row lock under which seats and invites change, then load the current view.

    The lock is a statement of its own: a joined one would return invites read before the wait.
    """
    await context.session.execute(
        select(Gathering.id).where(Gathering.id == gathering_id).with_for_update(key_share=True)
    )
    return await get_gathering_view(context, viewer, gathering_id)


async def lock_hosted_gathering(context: Context, host: User, gathering_id: UUID) -> Gathering:
    view = await lock_gathering_view(context, host, gathering_id)
    check_is_host(view.gathering, host)
    return view.gathering


async def list_seated_guests(context: Context, host: User, gathering_id: UUID) -> Sequence[User]:
    guests = await context.session.scalars(
        select(User)
        .join(Invite, Invite.user_id == User.id)
        .where(
            Invite.gathering_id == gathering_id,
            Invite.state.in_(SEATED_STATES),
            is_visible_to(host.id),
        )
    )
    return guests.all()


def check_is_host(gathering: Gathering, user: User) -> None:
    if gathering.host_id != user.id:
        raise ForbiddenError(f"caller does not host gathering_id={gathering.id}")


def check_not_closed(context: Context, gathering: Gathering) -> None:
    state = gathering.get_state(context.now)
    if state in (GatheringState.CANCELLED, GatheringState.ENDED):
        raise GatheringClosedError(f"gathering_id={gathering.id} has state={state}")

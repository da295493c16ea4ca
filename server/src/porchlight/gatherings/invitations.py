"""A host invites connections or past guests, who then request a seat like anyone else."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.connections.models import Connection
from porchlight.connections.service import select_connections
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.core.pagination import Page, PageRequest
from porchlight.core.rate_limits import RateLimit
from porchlight.gatherings import notices
from porchlight.gatherings.access import (
    check_is_host,
    check_not_closed,
    get_gathering_view,
    lock_hosted_gathering,
)
from porchlight.gatherings.errors import InvitationLimitError
from porchlight.gatherings.models import (
    SEATED_STATES,
    AccessGrant,
    AccessGrantSource,
    Gathering,
    Invite,
    InviteState,
)
from porchlight.gatherings.schemas import GatheringDuplicateInput, Invitee
from porchlight.gatherings.service import create_gathering
from porchlight.notifications.service import notify_user
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile
from porchlight.users.visibility import is_visible_to

INVITATION_LIMIT = RateLimit(200, timedelta(days=1), InvitationLimitError)


def is_already_invited(gathering_id: UUID) -> ColumnElement[bool]:
    """Build the predicate for a query that joins `User`: invited by the host, or has requested."""
    has_host_grant = exists().where(
        AccessGrant.gathering_id == gathering_id,
        AccessGrant.user_id == User.id,
        AccessGrant.source == AccessGrantSource.HOST,
    )
    has_invite = exists().where(
        Invite.gathering_id == gathering_id,
        Invite.user_id == User.id,
        Invite.state != InviteState.WITHDRAWN,
    )
    return or_(has_host_grant, has_invite)


async def list_invitees(
    context: Context, host: User, gathering_id: UUID, page: PageRequest
) -> Page[Invitee]:
    check_is_host((await get_gathering_view(context, host, gathering_id)).gathering, host)
    statement = select_connections(host.id).add_columns(
        is_already_invited(gathering_id).label("is_invited")
    )
    rows = await context.session.execute(
        page.apply(statement, Connection.created_at, Connection.id, descending=True)
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.Connection.created_at, row.Connection.id),
        lambda row: Invitee(
            profile=PublicProfile.model_validate(row.User), is_invited=row.is_invited
        ),
    )


async def send_invitations(
    context: Context, host: User, gathering: Gathering, user_ids: Sequence[UUID]
) -> None:
    """Invite each member at most once. The caller holds the gathering's row lock."""
    recipient_ids = await context.session.scalars(
        select(User.id).where(User.id.in_(user_ids), ~is_already_invited(gathering.id))
    )
    grant = {"source": AccessGrantSource.HOST, "is_dismissed": False, "created_at": context.now}
    for user_id in recipient_ids.all():
        await INVITATION_LIMIT.consume(context, host.id)
        await context.session.execute(
            insert(AccessGrant)
            .values(gathering_id=gathering.id, user_id=user_id, **grant)
            .on_conflict_do_update(index_elements=["gathering_id", "user_id"], set_=grant)
        )
        notify_user(context, user_id, notices.create_invitation_notice(gathering, host))


async def invite_connection(
    context: Context, host: User, gathering_id: UUID, user_id: UUID
) -> None:
    gathering = await lock_hosted_gathering(context, host, gathering_id)
    check_not_closed(context, gathering)
    if not await context.session.scalar(select_connections(host.id).where(User.id == user_id)):
        raise NotFoundError(f"user_id={user_id} is not a connection")
    await send_invitations(context, host, gathering, [user_id])


async def duplicate_gathering(
    context: Context, host: User, source_id: UUID, new_id: UUID, body: GatheringDuplicateInput
) -> None:
    """Create a gathering from the host's edited copy of `source_id`."""
    check_is_host((await get_gathering_view(context, host, source_id)).gathering, host)
    await create_gathering(context, host, new_id, body.gathering)
    if not body.invites_past_guests:
        return
    guest_ids = await context.session.scalars(
        select(User.id)
        .join(Invite, and_(Invite.user_id == User.id, Invite.gathering_id == source_id))
        .where(Invite.state.in_(SEATED_STATES), is_visible_to(host.id))
    )
    gathering = await lock_hosted_gathering(context, host, new_id)
    await send_invitations(context, host, gathering, guest_ids.all())

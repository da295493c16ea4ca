"""Loads a viewer's invitations, subscriptions and request counts for a page of gatherings."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select

from porchlight.core.context import Context
from porchlight.gatherings.access import GatheringView
from porchlight.gatherings.models import (
    AccessGrant,
    Invite,
    InviteState,
    SeatSubscription,
)
from porchlight.users.models import User
from porchlight.users.visibility import is_visible_to


@dataclass(frozen=True)
class ViewerState:
    """What a GatheringDetail needs beyond its GatheringView, by gathering id."""

    request_counts: dict[UUID, int]
    invited_ids: set[UUID]
    subscribed_ids: set[UUID]


def select_invited_ids(viewer_id: UUID) -> Select[UUID]:
    return select(AccessGrant.gathering_id).where(
        AccessGrant.user_id == viewer_id, ~AccessGrant.is_dismissed
    )


async def load_viewer_state(
    context: Context, viewer: User, views: Sequence[GatheringView]
) -> ViewerState:
    gathering_ids = [view.gathering.id for view in views]
    invited_ids = await context.session.scalars(
        select_invited_ids(viewer.id).where(AccessGrant.gathering_id.in_(gathering_ids))
    )
    subscribed_ids = await context.session.scalars(
        select(SeatSubscription.gathering_id).where(
            SeatSubscription.user_id == viewer.id, SeatSubscription.gathering_id.in_(gathering_ids)
        )
    )
    request_counts = await count_pending_requests(context, viewer, views)
    return ViewerState(request_counts, set(invited_ids), set(subscribed_ids))


async def count_pending_requests(
    context: Context, viewer: User, views: Sequence[GatheringView]
) -> dict[UUID, int]:
    """Count by gathering id, for those of `views` that the viewer hosts."""
    hosted_ids = [view.gathering.id for view in views if view.gathering.host_id == viewer.id]
    if not hosted_ids:
        return {}
    rows = await context.session.execute(
        select(Invite.gathering_id, func.count())
        .join(User, User.id == Invite.user_id)
        .where(
            Invite.gathering_id.in_(hosted_ids),
            Invite.state == InviteState.REQUESTED,
            is_visible_to(viewer.id),
        )
        .group_by(Invite.gathering_id)
    )
    return dict(rows.all())

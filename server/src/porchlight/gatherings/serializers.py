"""Chooses what each viewer is told about a gathering."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from porchlight.core.context import Context
from porchlight.core.pagination import SortKey
from porchlight.gatherings.access import GatheringView
from porchlight.gatherings.models import SEATED_STATES, Gathering, Invite, InviteState
from porchlight.gatherings.schemas import GatheringDetail, Pin, PublicGathering, Venue
from porchlight.localities.catalogue import get_locality
from porchlight.localities.schemas import serialize_locality
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile
from porchlight.users.visibility import is_visible_to


def get_sort_key(view: GatheringView) -> SortKey:
    return view.gathering.start_at, view.gathering.id


def serialize_public(context: Context, viewer: User, view: GatheringView) -> PublicGathering:
    gathering, host, invite = view
    return PublicGathering(
        id=gathering.id,
        host=PublicProfile.model_validate(host) if host else None,
        is_host=gathering.host_id == viewer.id,
        invite_state=invite.state if invite else None,
        title=gathering.title if host else "",
        type=gathering.type,
        description=gathering.description if host else "",
        start_at=gathering.start_at,
        end_at=gathering.end_at,
        time_zone=gathering.time_zone,
        neighbourhood=gathering.neighbourhood if host else "",
        capacity=gathering.capacity,
        available_seat_count=gathering.available_seat_count,
        rules=gathering.rules if host else [],
        rules_version=gathering.rules_version,
        phones_away_suggested=gathering.phones_away_suggested,
        visibility=gathering.visibility,
        state=gathering.get_state(context.now),
    )


def can_see_venue(viewer: User, view: GatheringView) -> bool:
    is_seated = view.invite is not None and view.invite.state in SEATED_STATES
    return view.host is not None and (view.host.id == viewer.id or is_seated)


def serialize_venue(gathering: Gathering) -> Venue:
    return Venue(
        address=gathering.address,
        pin=None if gathering.lat is None else Pin.model_validate(gathering),
        locality=serialize_locality(get_locality(gathering.locality_id)),
    )


def serialize_detail(
    context: Context, viewer: User, view: GatheringView, request_counts: dict[UUID, int]
) -> GatheringDetail:
    return GatheringDetail(
        **dict(serialize_public(context, viewer, view)),
        venue=serialize_venue(view.gathering) if can_see_venue(viewer, view) else None,
        pending_request_count=request_counts.get(view.gathering.id, 0),
    )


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

"""Chooses what each viewer is told about a gathering."""

from porchlight.core.context import Context
from porchlight.core.pagination import SortKey
from porchlight.gatherings.access import GatheringView
from porchlight.gatherings.models import (
    SEATED_STATES,
    Gathering,
)
from porchlight.gatherings.schemas import GatheringDetail, Pin, PublicGathering, Venue
from porchlight.gatherings.viewer_state import ViewerState
from porchlight.localities.catalogue import get_locality
from porchlight.localities.schemas import serialize_locality
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile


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
        arrival_instructions=gathering.arrival_instructions,
        pin=None if gathering.lat is None else Pin.model_validate(gathering),
        locality=serialize_locality(get_locality(gathering.locality_id)),
    )


def serialize_detail(
    context: Context, viewer: User, view: GatheringView, state: ViewerState
) -> GatheringDetail:
    gathering, _, invite = view
    return GatheringDetail(
        **dict(serialize_public(context, viewer, view)),
        venue=serialize_venue(gathering) if can_see_venue(viewer, view) else None,
        pending_request_count=state.request_counts.get(gathering.id, 0),
        is_invited=gathering.id in state.invited_ids,
        has_seat_subscription=gathering.id in state.subscribed_ids,
        needs_rules_acceptance=invite is not None and invite.needs_rules_acceptance(gathering),
    )

"""Hosting: create, edit and cancel."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, func, select

from porchlight.core.context import Context
from porchlight.core.geohash import Point, encode_cell, get_cell_centre
from porchlight.core.grid import get_grid_cell
from porchlight.gatherings.access import check_not_closed, lock_hosted_gathering
from porchlight.gatherings.changes import create_snapshot, notify_guests_of_changes
from porchlight.gatherings.errors import (
    CapacityBelowTakenError,
    GatheringStartedError,
    HostedGatheringLimitError,
    NonexistentTimeError,
    StartInPastError,
)
from porchlight.gatherings.invite_links import rotate_invite_code
from porchlight.gatherings.invites import set_invite_state
from porchlight.gatherings.models import (
    LIVE_STATES,
    SEARCH_CELL_LENGTH,
    SEATED_STATES,
    Gathering,
    GatheringVisibility,
    Invite,
    InviteState,
)
from porchlight.gatherings.notices import create_cancellation_notice
from porchlight.gatherings.schemas import GatheringInput
from porchlight.gatherings.seat_subscriptions import notify_seat_subscribers
from porchlight.localities.catalogue import get_locality
from porchlight.notifications.service import notify_user, notify_user_on_all_channels
from porchlight.users.models import User

MAX_UPCOMING_HOSTED_COUNT = 30


def convert_to_utc(day: date, wall_time: time, time_zone: str, *, field: str) -> datetime:
    local = datetime.combine(day, wall_time, ZoneInfo(time_zone))
    instant = local.astimezone(UTC)
    if instant.astimezone(local.tzinfo).time() != local.time():
        raise NonexistentTimeError(f"{field}={wall_time} is skipped in {time_zone}", field=field)
    return instant


def apply_schedule(context: Context, gathering: Gathering, values: GatheringInput) -> None:
    time_zone = get_locality(values.locality_id).time_zone
    start_time, end_time = (
        values.start_time.replace(tzinfo=None),
        values.end_time.replace(tzinfo=None),
    )
    end_date = values.start_date + timedelta(days=end_time <= start_time)
    start_at = convert_to_utc(values.start_date, start_time, time_zone, field="startTime")
    if start_at != gathering.start_at and start_at <= context.now:
        raise StartInPastError(f"start_at={start_at} is not in the future", field="startTime")
    gathering.start_at = start_at
    gathering.end_at = convert_to_utc(end_date, end_time, time_zone, field="endTime")
    gathering.time_zone = time_zone


def apply_venue(gathering: Gathering, values: GatheringInput) -> None:
    position = values.pin or get_locality(values.locality_id)
    search_cell = encode_cell(Point(position.lat, position.lng), SEARCH_CELL_LENGTH)
    search_point = get_cell_centre(search_cell)
    gathering.locality_id = values.locality_id
    gathering.neighbourhood = values.neighbourhood
    gathering.address = values.address
    gathering.arrival_instructions = values.arrival_instructions
    gathering.lat = values.pin.lat if values.pin else None
    gathering.lng = values.pin.lng if values.pin else None
    gathering.search_lat = search_point.lat
    gathering.search_lng = search_point.lng
    gathering.feed_cell = get_grid_cell(search_point)


def apply_input(context: Context, gathering: Gathering, values: GatheringInput) -> None:
    apply_schedule(context, gathering, values)
    apply_venue(gathering, values)
    gathering.title = values.title
    gathering.type = values.type
    gathering.description = values.description
    gathering.capacity = values.capacity
    gathering.rules = values.rules
    gathering.phones_away_suggested = values.phones_away_suggested
    gathering.visibility = values.visibility
    gathering.updated_at = context.now


def is_upcoming(context: Context) -> ColumnElement[bool]:
    return and_(Gathering.start_at > context.now, Gathering.cancelled_at.is_(None))


async def create_gathering(
    context: Context, host: User, gathering_id: UUID, values: GatheringInput
) -> None:
    if await context.session.get(Gathering, gathering_id):
        return
    await context.acquire_lock(f"hosted_gatherings:{host.id}")
    result = await context.session.execute(
        select(func.count()).where(Gathering.host_id == host.id, is_upcoming(context))
    )
    if result.scalar_one() >= MAX_UPCOMING_HOSTED_COUNT:
        raise HostedGatheringLimitError(f"host has max_count={MAX_UPCOMING_HOSTED_COUNT} upcoming")

    gathering = Gathering(id=gathering_id, host_id=host.id, created_at=context.now)
    apply_input(context, gathering, values)
    context.session.add(gathering)


async def update_gathering(
    context: Context, host: User, gathering_id: UUID, values: GatheringInput
) -> None:
    gathering = await lock_hosted_gathering(context, host, gathering_id)
    check_not_closed(context, gathering)
    if values.capacity < gathering.taken_seat_count:
        raise CapacityBelowTakenError(
            f"capacity={values.capacity} is below taken_seat_count={gathering.taken_seat_count}",
            field="capacity",
        )
    previous = create_snapshot(gathering)
    if values.rules != gathering.rules:
        gathering.rules_version += 1
    was_public = gathering.visibility == GatheringVisibility.PUBLIC
    if was_public and values.visibility == GatheringVisibility.INVITE:
        # Every member could read the code while the gathering was public.
        await rotate_invite_code(context, gathering)
    apply_input(context, gathering, values)
    gathering.revision += 1
    await notify_guests_of_changes(context, host, gathering, previous)
    await notify_seat_subscribers(context, gathering)


async def cancel_gathering(context: Context, gathering: Gathering) -> None:
    """Withdraw every invite and tell each guest. The caller holds the gathering's row lock."""
    if gathering.cancelled_at:
        return
    if gathering.start_at <= context.now:
        raise GatheringStartedError(f"gathering_id={gathering.id} has started")
    gathering.cancelled_at = context.now
    gathering.revision += 1
    notice = create_cancellation_notice(gathering)
    rows = await context.session.execute(
        select(Invite, User)
        .join(User, User.id == Invite.user_id)
        .where(Invite.gathering_id == gathering.id, Invite.state.in_(LIVE_STATES))
    )
    for invite, guest in rows:
        if invite.state in SEATED_STATES:
            notify_user_on_all_channels(context, guest, notice)
        else:
            notify_user(context, guest.id, notice)
        set_invite_state(gathering, invite, InviteState.WITHDRAWN)

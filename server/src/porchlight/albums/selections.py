"""After a gathering, attendees opt in and select each other. A mutual selection connects them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.albums.access import get_attended_gathering
from porchlight.albums.errors import OptInRequiredError, SelectionClosedError
from porchlight.albums.limits import SELECTION_WINDOW
from porchlight.albums.models import AttendeeOptIn, AttendeeSelection
from porchlight.albums.schemas import SelectionCandidate, SelectionOverview, SelectionPhase
from porchlight.connections.models import ConnectionSource
from porchlight.connections.service import (
    connect_users,
    find_connection_between,
    has_connection_between,
)
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.gatherings.models import Gathering, Invite, InviteState
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile
from porchlight.users.visibility import UserIdExpression, is_visible_to, lock_user_pair


def get_phase(gathering: Gathering, now: datetime) -> SelectionPhase:
    if gathering.cancelled_at or now >= gathering.end_at + SELECTION_WINDOW:
        return SelectionPhase.CLOSED
    return SelectionPhase.OPEN if now >= gathering.end_at else SelectionPhase.PENDING


def match_opt_in(gathering_id: UUID, user_id: UserIdExpression) -> ColumnElement[bool]:
    return and_(AttendeeOptIn.gathering_id == gathering_id, AttendeeOptIn.user_id == user_id)


def match_selection(
    gathering_id: UUID, selector_id: UUID, selected_id: UserIdExpression
) -> ColumnElement[bool]:
    return and_(
        AttendeeSelection.gathering_id == gathering_id,
        AttendeeSelection.selector_id == selector_id,
        AttendeeSelection.selected_id == selected_id,
    )


def select_candidates(viewer_id: UUID, gathering: Gathering) -> Select[User]:
    """Select the other visible attendees who have opted in."""
    is_checked_in = exists().where(
        Invite.gathering_id == gathering.id,
        Invite.user_id == User.id,
        Invite.state == InviteState.CHECKED_IN,
    )
    return (
        select(User)
        .join(AttendeeOptIn, match_opt_in(gathering.id, User.id))
        .where(
            User.id != viewer_id,
            or_(User.id == gathering.host_id, is_checked_in),
            is_visible_to(viewer_id),
        )
    )


async def list_candidates(
    context: Context, viewer: User, gathering: Gathering
) -> list[SelectionCandidate]:
    is_selected = exists().where(match_selection(gathering.id, viewer.id, User.id))
    is_connected = has_connection_between(viewer.id, User.id)
    rows = await context.session.execute(
        select_candidates(viewer.id, gathering)
        .add_columns(is_selected.label("is_selected"), is_connected.label("is_connected"))
        .order_by(User.alias_key)
    )
    return [
        SelectionCandidate(
            profile=PublicProfile.model_validate(row.User),
            is_selected=row.is_selected,
            is_connected=row.is_connected,
        )
        for row in rows
    ]


async def get_overview(context: Context, viewer: User, gathering_id: UUID) -> SelectionOverview:
    gathering = await get_attended_gathering(context, viewer, gathering_id)
    phase = get_phase(gathering, context.now)
    opt_in_id = await context.session.scalar(
        select(AttendeeOptIn.id).where(match_opt_in(gathering_id, viewer.id))
    )
    is_opted_in = phase == SelectionPhase.OPEN and opt_in_id is not None
    return SelectionOverview(
        phase=phase,
        closes_at=gathering.end_at + SELECTION_WINDOW,
        is_opted_in=is_opted_in,
        candidates=await list_candidates(context, viewer, gathering) if is_opted_in else [],
    )


async def get_open_gathering(context: Context, user: User, gathering_id: UUID) -> Gathering:
    gathering = await get_attended_gathering(context, user, gathering_id)
    phase = get_phase(gathering, context.now)
    if phase != SelectionPhase.OPEN:
        raise SelectionClosedError(f"gathering_id={gathering_id} has phase={phase}")
    return gathering


async def add_opt_in(context: Context, user: User, gathering_id: UUID) -> None:
    gathering = await get_open_gathering(context, user, gathering_id)
    opt_in_id = await context.session.scalar(
        insert(AttendeeOptIn)
        .values(gathering_id=gathering_id, user_id=user.id, created_at=context.now)
        .on_conflict_do_nothing()
        .returning(AttendeeOptIn.id)
    )
    if opt_in_id:
        for candidate in await context.session.scalars(select_candidates(user.id, gathering)):
            emit_to_user(context, candidate.id, StateChangedEvent())


async def remove_opt_in(context: Context, user: User, gathering_id: UUID) -> None:
    """The deletion cascades to the member's selections."""
    await context.session.execute(delete(AttendeeOptIn).where(match_opt_in(gathering_id, user.id)))


async def add_selection(
    context: Context, user: User, gathering_id: UUID, selected_id: UUID
) -> None:
    gathering = await get_open_gathering(context, user, gathering_id)
    await lock_user_pair(context, user.id, selected_id)
    # The row lock keeps a concurrent opt-out from deleting the parent of the new selection.
    opt_in_id = await context.session.scalar(
        select(AttendeeOptIn.id).where(match_opt_in(gathering_id, user.id)).with_for_update()
    )
    if opt_in_id is None:
        raise OptInRequiredError(f"caller has no opt-in for gathering_id={gathering_id}")
    candidate = await context.session.scalar(
        select_candidates(user.id, gathering).where(User.id == selected_id)
    )
    if candidate is None:
        raise NotFoundError(f"user_id={selected_id} not found")

    # A match consumes the selection, so a connection that is later removed needs both again.
    matched_id = await context.session.scalar(
        delete(AttendeeSelection)
        .where(match_selection(gathering_id, selected_id, user.id))
        .returning(AttendeeSelection.selector_id)
    )
    if matched_id:
        await connect_users(context, user, selected_id, ConnectionSource.GATHERING)
    elif not await find_connection_between(context, user.id, selected_id):
        await context.session.execute(
            insert(AttendeeSelection)
            .values(
                gathering_id=gathering_id,
                selector_id=user.id,
                selected_id=selected_id,
                created_at=context.now,
            )
            .on_conflict_do_nothing()
        )


async def remove_selection(
    context: Context, user: User, gathering_id: UUID, selected_id: UUID
) -> None:
    await context.session.execute(
        delete(AttendeeSelection).where(match_selection(gathering_id, user.id, selected_id))
    )

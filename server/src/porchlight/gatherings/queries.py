"""Reads: the agenda, one gathering, and its guest list."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select, union
from sqlalchemy.orm import aliased

from porchlight.core.context import Context
from porchlight.core.pagination import Page, PageRequest
from porchlight.gatherings.access import (
    GatheringView,
    check_is_host,
    get_gathering_view,
    select_gatherings,
)
from porchlight.gatherings.models import (
    LIVE_STATES,
    SEATED_STATES,
    Gathering,
    Invite,
    InviteState,
)
from porchlight.gatherings.schemas import AgendaSection, GatheringDetail, Guest
from porchlight.gatherings.serializers import get_sort_key, serialize_detail
from porchlight.gatherings.viewer_state import load_viewer_state, select_invited_ids
from porchlight.users.models import User
from porchlight.users.schemas import FullProfile
from porchlight.users.visibility import has_block_between, is_visible_to


def is_in_agenda_section(
    viewer_id: UUID, section: AgendaSection, now: datetime
) -> ColumnElement[bool]:
    hosted_ids = select(Gathering.id).where(Gathering.host_id == viewer_id)
    requested_ids = select(Invite.gathering_id).where(Invite.user_id == viewer_id)
    match section:
        case AgendaSection.GOING:
            live_ids = requested_ids.where(Invite.state.in_(LIVE_STATES))
            return and_(
                Gathering.id.in_(union(live_ids, select_invited_ids(viewer_id))),
                Invite.state.is_distinct_from(InviteState.DECLINED),
                Gathering.cancelled_at.is_(None),
                Gathering.end_at > now,
            )
        case AgendaSection.HOSTING:
            return and_(Gathering.host_id == viewer_id, Gathering.end_at > now)
        case AgendaSection.PAST:
            seated_ids = requested_ids.where(Invite.state.in_(SEATED_STATES))
            return and_(Gathering.id.in_(union(hosted_ids, seated_ids)), Gathering.end_at <= now)


async def list_agenda(
    context: Context, viewer: User, section: AgendaSection, page: PageRequest
) -> Page[GatheringDetail]:
    statement = select_gatherings(viewer.id).where(
        is_in_agenda_section(viewer.id, section, context.now)
    )
    rows = await context.session.execute(
        page.apply(
            statement, Gathering.start_at, Gathering.id, descending=section == AgendaSection.PAST
        )
    )
    views = [GatheringView(*row) for row in rows]
    state = await load_viewer_state(context, viewer, views)
    return page.create_page(
        views, get_sort_key, lambda view: serialize_detail(context, viewer, view, state)
    )


async def get_gathering_detail(
    context: Context, viewer: User, gathering_id: UUID
) -> GatheringDetail:
    view = await get_gathering_view(context, viewer, gathering_id)
    state = await load_viewer_state(context, viewer, [view])
    return serialize_detail(context, viewer, view, state)


async def list_guests(
    context: Context, host: User, gathering_id: UUID, page: PageRequest, *, is_seated: bool
) -> Page[Guest]:
    """List the seated guests or the pending requests, oldest request first."""
    view = await get_gathering_view(context, host, gathering_id)
    check_is_host(view.gathering, host)

    seated_invite = aliased(Invite)
    has_block_with_guest = exists().where(
        Invite.state == InviteState.REQUESTED,
        seated_invite.gathering_id == gathering_id,
        seated_invite.state.in_(SEATED_STATES),
        has_block_between(Invite.user_id, seated_invite.user_id),
    )
    statement = (
        select(Invite, User, has_block_with_guest.label("has_block_with_guest"))
        .join(User, User.id == Invite.user_id)
        .where(
            Invite.gathering_id == gathering_id,
            Invite.state.in_(SEATED_STATES if is_seated else [InviteState.REQUESTED]),
            is_visible_to(host.id),
        )
    )
    rows = await context.session.execute(page.apply(statement, Invite.requested_at, Invite.id))
    return page.create_page(
        rows.all(),
        lambda row: (row.Invite.requested_at, row.Invite.id),
        lambda row: Guest(
            invite_id=row.Invite.id,
            profile=FullProfile.model_validate(row.User),
            state=row.Invite.state,
            note=row.Invite.note,
            needs_rules_acceptance=row.Invite.needs_rules_acceptance(view.gathering),
            has_block_with_guest=row.has_block_with_guest,
        ),
    )

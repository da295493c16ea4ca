"""Ending what links two members: removing a connection, and blocking."""

from uuid import UUID

from sqlalchemy import and_, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from porchlight.albums.models import AttendeeSelection
from porchlight.calls.service import end_calls_between
from porchlight.connections.service import find_connection_between, get_connection
from porchlight.core.context import Context
from porchlight.core.pagination import Page, PageRequest
from porchlight.gatherings.departures import release_seats
from porchlight.listings.models import Listing, ListingResponse, ListingResponseState
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.relationships.schemas import BlockedMember
from porchlight.signals.service import delete_waves_between
from porchlight.users.models import Block, User, UserStatus
from porchlight.users.visibility import lock_user_pair


async def disconnect_users(context: Context, first_id: UUID, second_id: UUID) -> None:
    """End the connection, and each earlier consent that could restore it from one side alone.

    The caller holds `lock_user_pair`.
    """
    user_ids = (first_id, second_id)
    await end_calls_between(context, first_id, second_id)
    await delete_waves_between(context, first_id, second_id)
    await context.session.execute(
        update(ListingResponse)
        .where(
            ListingResponse.state == ListingResponseState.PENDING,
            ListingResponse.from_id.in_(user_ids),
            ListingResponse.listing_id.in_(
                select(Listing.id).where(Listing.owner_id.in_(user_ids))
            ),
        )
        .values(state=ListingResponseState.IGNORED)
    )
    await context.session.execute(
        delete(AttendeeSelection).where(
            AttendeeSelection.selector_id.in_(user_ids), AttendeeSelection.selected_id.in_(user_ids)
        )
    )
    if connection := await find_connection_between(context, first_id, second_id):
        await context.session.delete(connection)
    emit_state_change(context, first_id, second_id)


def emit_state_change(context: Context, *user_ids: UUID) -> None:
    for user_id in user_ids:
        emit_to_user(context, user_id, StateChangedEvent())


async def remove_connection(context: Context, user: User, connection_id: UUID) -> None:
    _connection, other_user = await get_connection(context, user, connection_id)
    await lock_user_pair(context, user.id, other_user.id)
    await disconnect_users(context, user.id, other_user.id)


async def block_user(context: Context, blocker: User, blocked_id: UUID) -> None:
    await lock_user_pair(context, blocker.id, blocked_id)
    await context.session.execute(
        insert(Block)
        .values(blocker_id=blocker.id, blocked_id=blocked_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
    await disconnect_users(context, blocker.id, blocked_id)
    await release_seats(context, blocked_id, host_id=blocker.id)
    await release_seats(context, blocker.id, host_id=blocked_id)


async def unblock_user(context: Context, blocker: User, blocked_id: UUID) -> None:
    deleted_id = await context.session.scalar(
        delete(Block)
        .where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
        .returning(Block.blocked_id)
    )
    if deleted_id:
        emit_state_change(context, blocker.id, blocked_id)


async def list_blocked_members(
    context: Context, blocker: User, page: PageRequest
) -> Page[BlockedMember]:
    reverse_block = aliased(Block)
    has_reverse_block = exists().where(
        reverse_block.blocker_id == User.id, reverse_block.blocked_id == blocker.id
    )
    is_alias_visible = and_(User.status == UserStatus.ACTIVE, ~has_reverse_block)
    statement = (
        select(Block.blocked_id.label("user_id"), User.alias, Block.created_at.label("blocked_at"))
        .select_from(Block)
        .outerjoin(User, and_(User.id == Block.blocked_id, is_alias_visible))
        .where(Block.blocker_id == blocker.id)
    )
    rows = await context.session.execute(
        page.apply(statement, Block.created_at, Block.blocked_id, descending=True)
    )
    return page.create_page(
        rows.all(), lambda row: (row.blocked_at, row.user_id), BlockedMember.model_validate
    )

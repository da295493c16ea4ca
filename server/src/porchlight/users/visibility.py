"""Whether one member can see another. Every query that returns another member's data uses this."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select

from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.users.models import Block, User, UserStatus

UserIdExpression = UUID | SQLColumnExpression[UUID]


def has_block_between(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    return (
        exists()
        .where(
            or_(
                and_(Block.blocker_id == first_id, Block.blocked_id == second_id),
                and_(Block.blocker_id == second_id, Block.blocked_id == first_id),
            )
        )
        .correlate_except(Block)
    )


def is_visible_to(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Build the predicate for a query that joins `User`: active, and no block either way."""
    return and_(User.status == UserStatus.ACTIVE, ~has_block_between(viewer_id, User.id))


def has_visible_owner(
    owner_id: SQLColumnExpression[UUID | None], viewer_id: UserIdExpression
) -> ColumnElement[bool]:
    """Build `is_visible_to` as one lookup for each row.

    With a join or IN, PostgreSQL may instead scan all users, or give up an index's order.
    """
    return (
        select(is_visible_to(viewer_id))
        .where(User.id == owner_id)
        .correlate_except(User)
        .scalar_subquery()
    )


async def get_visible_user(context: Context, viewer: User, user_id: UUID) -> User:
    user = await context.session.scalar(
        select(User).where(User.id == user_id, is_visible_to(viewer.id))
    )
    if user is None:
        raise NotFoundError(f"user_id={user_id} not found")
    return user


async def lock_user_pair(context: Context, first_id: UUID, second_id: UUID) -> None:
    """Serialize a block with anything that links the pair. Take it before checking visibility."""
    await context.acquire_lock(f"user_pair:{min(first_id, second_id)}:{max(first_id, second_id)}")

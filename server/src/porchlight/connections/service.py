from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, and_, case, exists, func, or_, select

from porchlight.connections.models import Connection, ConnectionSource
from porchlight.connections.schemas import ConnectionDetail, serialize_connection
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.core.pagination import Page, PageRequest
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from porchlight.users.models import User
from porchlight.users.visibility import (
    UserIdExpression,
    get_visible_user,
    is_visible_to,
    lock_user_pair,
)


def is_connection_of(user_id: UUID) -> ColumnElement[bool]:
    return or_(Connection.user_a_id == user_id, Connection.user_b_id == user_id)


def is_connection_between(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    """One id must be a column: PostgreSQL infers the type of the other from it."""
    return and_(
        Connection.user_a_id == func.least(first_id, second_id),
        Connection.user_b_id == func.greatest(first_id, second_id),
    )


def has_connection_between(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    return exists().where(is_connection_between(first_id, second_id))


def select_connections(viewer_id: UUID) -> Select[Connection, User]:
    """Select the viewer's visible connections, each with the other member."""
    other_id = case(
        (Connection.user_a_id == viewer_id, Connection.user_b_id), else_=Connection.user_a_id
    )
    return (
        select(Connection, User)
        .join(User, User.id == other_id)
        .where(is_connection_of(viewer_id), is_visible_to(viewer_id))
    )


async def get_connection(
    context: Context, viewer: User, connection_id: UUID
) -> tuple[Connection, User]:
    """Return the connection and the other member."""
    result = await context.session.execute(
        select_connections(viewer.id).where(Connection.id == connection_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"connection_id={connection_id} not found")
    connection, other_user = row
    return connection, other_user


async def list_connections(
    context: Context, viewer: User, page: PageRequest
) -> Page[ConnectionDetail]:
    rows = await context.session.execute(
        page.apply(
            select_connections(viewer.id), Connection.created_at, Connection.id, descending=True
        )
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.Connection.created_at, row.Connection.id),
        lambda row: serialize_connection(row.Connection, row.User),
    )


async def find_connection_between(
    context: Context, first_id: UUID, second_id: UUID
) -> Connection | None:
    return await context.session.scalar(
        select(Connection).where(
            Connection.user_a_id == min(first_id, second_id),
            Connection.user_b_id == max(first_id, second_id),
        )
    )


async def connect_users(
    context: Context, user: User, other_user_id: UUID, source: ConnectionSource
) -> Connection:
    """Connect the pair once `user` has given the second consent, and tell the other member."""
    await lock_user_pair(context, user.id, other_user_id)
    await get_visible_user(context, user, other_user_id)
    if connection := await find_connection_between(context, user.id, other_user_id):
        return connection

    connection = Connection(
        id=uuid4(),
        user_a_id=min(user.id, other_user_id),
        user_b_id=max(user.id, other_user_id),
        source=source,
        created_at=context.now,
    )
    context.session.add(connection)
    content = NotificationContent(
        title="A new connection",
        body=f"You and {user.alias} can now call each other.",
        target=NotificationTarget.CONNECTION,
        target_id=connection.id,
        actor_id=user.id,
    )
    notify_user(context, other_user_id, content)
    return connection

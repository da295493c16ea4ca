from datetime import datetime
from uuid import UUID

from porchlight.connections.models import Connection, ConnectionSource
from porchlight.core.schemas import Schema
from porchlight.users.models import User
from porchlight.users.schemas import FullProfile


class ConnectionDetail(Schema):
    id: UUID
    profile: FullProfile
    source: ConnectionSource
    created_at: datetime


def serialize_connection(connection: Connection, other_user: User) -> ConnectionDetail:
    return ConnectionDetail(
        id=connection.id,
        profile=FullProfile.model_validate(other_user),
        source=connection.source,
        created_at=connection.created_at,
    )

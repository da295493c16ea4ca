from datetime import timedelta

from dev.demo.members import Members
from porchlight.connections.models import ConnectionSource
from porchlight.connections.service import connect_users
from porchlight.core.context import Context

# Both aliases, the source, and the connection's age in days.
PAIRS = [
    ("juniper", "wren", ConnectionSource.LISTING, 9),
    ("otto_b", "wren", ConnectionSource.WAVE, 16),
    ("marigold", "wren", ConnectionSource.GATHERING, 31),
    ("otto_b", "marigold", ConnectionSource.GATHERING, 31),
]


async def seed_connections(context: Context, members: Members) -> None:
    for first_alias, second_alias, source, age_days in PAIRS:
        first, second = members[first_alias], members[second_alias]
        connection = await connect_users(context, first, second.id, source)
        connection.created_at = context.now - timedelta(days=age_days)

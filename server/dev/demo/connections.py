from dev.demo.members import Members
from porchlight.connections.models import ConnectionSource
from porchlight.connections.service import connect_users
from porchlight.core.context import Context

PAIRS = [
    ("juniper", "wren", ConnectionSource.LISTING),
    ("otto_b", "wren", ConnectionSource.WAVE),
    ("marigold", "wren", ConnectionSource.GATHERING),
    ("otto_b", "marigold", ConnectionSource.GATHERING),
]


async def seed_connections(context: Context, members: Members) -> None:
    for first_alias, second_alias, source in PAIRS:
        await connect_users(context, members[first_alias], members[second_alias].id, source)

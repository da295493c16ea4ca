from dev.demo.members import Members
from porchlight.core.context import Context


async def seed_moderation(context: Context, members: Members) -> None:
    pass

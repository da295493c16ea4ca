from sqlalchemy import select

from dev.demo.albums import seed_albums
from dev.demo.appointments import seed_appointments
from dev.demo.connections import seed_connections
from dev.demo.gatherings import seed_gatherings
from dev.demo.listings import seed_listings
from dev.demo.members import seed_members
from dev.demo.moderation import seed_moderation
from dev.demo.notifications import backdate_notifications
from dev.demo.signals import seed_signals
from dev.demo.voicemails import seed_voicemails
from porchlight.core.context import Runtime
from porchlight.users.models import User

FEATURE_SEEDERS = [
    seed_gatherings,
    seed_connections,
    seed_listings,
    seed_signals,
    seed_voicemails,
    seed_appointments,
    seed_albums,
    seed_moderation,
    backdate_notifications,
]


async def seed_demo_data(runtime: Runtime) -> None:
    """Fill an empty database, with dates relative to today. Existing data is left alone."""
    async with runtime.open_context() as context:
        if await context.session.scalar(select(User.id).limit(1)):
            return
        members = await seed_members(context)
        for seed_feature in FEATURE_SEEDERS:
            await seed_feature(context, members)
            await context.session.flush()

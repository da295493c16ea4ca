"""The deletion purge. Most rows go by cascade when the user's row is deleted."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, union_all, update

from porchlight.albums.models import AlbumPhoto
from porchlight.core.context import Context
from porchlight.core.jobs import Job, claim_next_row
from porchlight.gatherings.models import Gathering, GatheringVisibility
from porchlight.notifications.models import Notification
from porchlight.realtime.revocation import revoke_sessions
from porchlight.users.bans import ban_identifier
from porchlight.users.models import AuthSession, BanReason, User
from porchlight.voicemails.models import Voicemail


async def delete_media(context: Context, user_id: UUID) -> None:
    keys = await context.session.scalars(
        union_all(
            select(AlbumPhoto.image_key).where(AlbumPhoto.uploader_id == user_id),
            select(AlbumPhoto.thumbnail_key).where(AlbumPhoto.uploader_id == user_id),
            select(Voicemail.audio_key).where(
                or_(Voicemail.from_id == user_id, Voicemail.to_id == user_id)
            ),
        )
    )
    for key in keys:
        await context.adapters.media_storage.delete(key)


async def erase_hosted_gatherings(context: Context, host_id: UUID) -> None:
    """Delete the gatherings, except that one with guests' photos is only emptied."""
    is_hosted = Gathering.host_id == host_id
    # A cancellation notice quotes the title, and names no actor from whom it would cascade.
    await context.session.execute(
        delete(Notification).where(
            Notification.target_id.in_(select(Gathering.id).where(is_hosted))
        )
    )
    has_guest_photos = exists().where(
        AlbumPhoto.gathering_id == Gathering.id, AlbumPhoto.uploader_id != host_id
    )
    await context.session.execute(delete(Gathering).where(is_hosted, ~has_guest_photos))
    await context.session.execute(
        update(Gathering)
        .where(is_hosted)
        .values(
            title="",
            description="",
            rules=[],
            neighbourhood="",
            address="",
            arrival_instructions="",
            lat=None,
            lng=None,
            search_lat=0,
            search_lng=0,
            feed_cell=0,
            visibility=GatheringVisibility.INVITE,
        )
    )


async def purge_user(context: Context, user: User) -> None:
    # Files go first: if the process dies here, the rows remain and the next run finds them.
    await delete_media(context, user.id)
    await erase_hosted_gatherings(context, user.id)
    await revoke_sessions(context, AuthSession.identifier == user.identifier)
    if user.suspension_reason:
        await ban_identifier(context, user.identifier, BanReason.SUSPENDED, expires_at=None)
    await context.session.delete(user)


async def purge_due_users(context: Context) -> None:
    due_users = select(User).where(User.purge_at <= context.now)
    while user := await claim_next_row(context, due_users):
        await purge_user(context, user)
        await context.commit()


JOBS = [Job(purge_due_users, interval_seconds=3600)]

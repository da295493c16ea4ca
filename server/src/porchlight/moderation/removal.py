"""What "remove content" does to each type of target. A missing target is not an error."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy import delete, update

from porchlight.albums.service import remove_photo
from porchlight.core.context import Context
from porchlight.gatherings.models import Announcement, Gathering
from porchlight.gatherings.service import cancel_gathering
from porchlight.listings.models import ListingResponse
from porchlight.listings.service import remove_listing
from porchlight.localities.catalogue import get_locality
from porchlight.relationships.schemas import TargetType
from porchlight.users.models import User
from porchlight.voicemails.service import remove_voicemail

REMOVED_TITLE = "Removed by a moderator"
REPLACEMENT_RULE = "Follow the community rules"


async def clear_bio(context: Context, user_id: UUID) -> None:
    await context.session.execute(update(User).where(User.id == user_id).values(bio=""))


async def remove_listing_response(context: Context, response_id: UUID) -> None:
    await context.session.execute(delete(ListingResponse).where(ListingResponse.id == response_id))


async def remove_gathering(context: Context, gathering_id: UUID) -> None:
    """Cancel it unless it has started, and clear its text. The row stays for its album."""
    gathering = await context.session.get(Gathering, gathering_id, with_for_update=True)
    if gathering is None:
        return
    if gathering.start_at > context.now:
        await cancel_gathering(context, gathering)
    gathering.title = REMOVED_TITLE
    gathering.description = ""
    gathering.arrival_instructions = ""
    gathering.rules = [REPLACEMENT_RULE]
    gathering.neighbourhood = get_locality(gathering.locality_id).name
    await context.session.execute(
        delete(Announcement).where(Announcement.gathering_id == gathering_id)
    )


CONTENT_REMOVERS: dict[TargetType, Callable[[Context, UUID], Awaitable[None]]] = {
    TargetType.USER: clear_bio,
    TargetType.LISTING: remove_listing,
    TargetType.LISTING_RESPONSE: remove_listing_response,
    TargetType.GATHERING: remove_gathering,
    TargetType.PHOTO: remove_photo,
    TargetType.VOICEMAIL: remove_voicemail,
}

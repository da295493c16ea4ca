"""Finds the member behind the target of a block or a report.

These queries do not use `is_visible_to`: a member must not escape a block or a report by blocking
first or by requesting deletion. For that reason no response may include the result.
"""

from uuid import UUID

from sqlalchemy import Select, select

from porchlight.albums.models import AlbumPhoto
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.gatherings.access import is_attendee, is_own_invite, is_reachable
from porchlight.gatherings.models import Gathering, Invite
from porchlight.listings.models import Listing, ListingResponse
from porchlight.relationships.errors import OwnTargetError
from porchlight.relationships.schemas import TargetReference, TargetType
from porchlight.signals.models import Signal
from porchlight.users.models import User
from porchlight.voicemails.models import Voicemail


def select_owner_id(viewer_id: UUID, target: TargetReference) -> Select[UUID | None]:
    """Select the owner's id if the viewer belongs to the target's audience."""
    target_id = target.target_id
    match target.target_type:
        case TargetType.USER:
            return select(User.id).where(User.id == target_id)
        case TargetType.SIGNAL:
            return select(Signal.user_id).where(Signal.id == target_id)
        case TargetType.LISTING:
            return select(Listing.owner_id).where(Listing.id == target_id)
        case TargetType.LISTING_RESPONSE:
            return (
                select(ListingResponse.from_id)
                .join(Listing, Listing.id == ListingResponse.listing_id)
                .where(ListingResponse.id == target_id, Listing.owner_id == viewer_id)
            )
        case TargetType.GATHERING:
            return (
                select(Gathering.host_id)
                .outerjoin(Invite, is_own_invite(viewer_id))
                .where(Gathering.id == target_id, is_reachable(viewer_id))
            )
        case TargetType.PHOTO:
            return (
                select(AlbumPhoto.uploader_id)
                .join(Gathering, Gathering.id == AlbumPhoto.gathering_id)
                .outerjoin(Invite, is_own_invite(viewer_id))
                .where(AlbumPhoto.id == target_id, is_attendee(viewer_id))
            )
        case TargetType.VOICEMAIL:
            return select(Voicemail.from_id).where(
                Voicemail.id == target_id, Voicemail.to_id == viewer_id
            )


async def get_target_owner_id(context: Context, viewer: User, target: TargetReference) -> UUID:
    owner_id = await context.session.scalar(select_owner_id(viewer.id, target))
    if owner_id is None:
        raise NotFoundError(f"{target.target_type} with target_id={target.target_id} not found")
    if owner_id == viewer.id:
        raise OwnTargetError(f"target_id={target.target_id} belongs to the caller")
    return owner_id

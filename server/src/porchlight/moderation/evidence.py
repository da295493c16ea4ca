"""Snapshots of a target, which stay as they are when it is edited or deleted."""

import asyncio
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select

from porchlight.albums.models import AlbumPhoto
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.gatherings.models import Gathering, Invite
from porchlight.listings.models import Listing, ListingResponse
from porchlight.relationships.schemas import TargetReference, TargetType
from porchlight.users.models import User
from porchlight.voicemails.models import Voicemail

MAX_REQUEST_NOTE_COUNT = 5


def join_paragraphs(*parts: SQLColumnExpression[str]) -> SQLColumnExpression[str]:
    return func.concat_ws("\n\n", *(func.nullif(part, "") for part in parts))


PROFILE_TEXT = join_paragraphs(User.alias, User.bio)
LISTING_TEXT = join_paragraphs(Listing.headline, Listing.body)
# The address is left out: a report outlives the host's account.
GATHERING_TEXT = join_paragraphs(
    Gathering.title,
    Gathering.description,
    Gathering.neighbourhood,
    func.array_to_string(Gathering.rules, "\n"),
)

# For each type: the id column, and the expression that gives the evidence.
TEXT_SOURCES = {
    TargetType.USER: (User.id, PROFILE_TEXT),
    TargetType.LISTING: (Listing.id, LISTING_TEXT),
    TargetType.LISTING_RESPONSE: (ListingResponse.id, ListingResponse.text),
    TargetType.GATHERING: (Gathering.id, GATHERING_TEXT),
}
MEDIA_SOURCES = {
    TargetType.PHOTO: (AlbumPhoto.id, AlbumPhoto.image_key),
    TargetType.VOICEMAIL: (Voicemail.id, Voicemail.audio_key),
}


def select_request_notes(guest_id: UUID, host_id: UUID) -> Select[str]:
    return (
        select(Invite.note)
        .join(Gathering, Gathering.id == Invite.gathering_id)
        .where(Invite.user_id == guest_id, Gathering.host_id == host_id, Invite.note != "")
        .order_by(Invite.requested_at.desc())
        .limit(MAX_REQUEST_NOTE_COUNT)
    )


async def capture_text(context: Context, target: TargetReference, reporter_id: UUID) -> str:
    """A member's text includes the notes on their requests to the reporter's gatherings."""
    if target.target_type not in TEXT_SOURCES:
        return ""
    id_column, text = TEXT_SOURCES[target.target_type]
    paragraphs = list(
        await context.session.scalars(select(text).where(id_column == target.target_id))
    )
    if target.target_type == TargetType.USER:
        notes = await context.session.scalars(select_request_notes(target.target_id, reporter_id))
        paragraphs += [f"Note on an invite request: {note}" for note in notes]
    return "\n\n".join(paragraphs)


async def copy_media(context: Context, target: TargetReference, report_id: UUID) -> str | None:
    """Return the key of the copy, or None for a type that has no file."""
    if target.target_type not in MEDIA_SOURCES:
        return None
    id_column, key_column = MEDIA_SOURCES[target.target_type]
    # The share lock delays a deletion of the row, and so of its file, until the copy exists.
    source_key = await context.session.scalar(
        select(key_column).where(id_column == target.target_id).with_for_update(read=True)
    )
    if source_key is None:
        raise NotFoundError(f"{target.target_type} with target_id={target.target_id} not found")
    storage = context.adapters.media_storage
    evidence_key = f"evidence/{report_id}{PurePosixPath(source_key).suffix}"
    content = await asyncio.to_thread(storage.get_path(source_key).read_bytes)
    await storage.write(evidence_key, content)
    return evidence_key

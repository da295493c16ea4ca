"""Snapshots of a target, which stay as they are when it is edited or deleted."""

import asyncio
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select

from porchlight.albums.models import AlbumPhoto
from porchlight.appointments.models import Appointment
from porchlight.connections.models import Connection
from porchlight.connections.service import is_connection_of
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.gatherings.models import SEATED_STATES, Announcement, Gathering, Invite
from porchlight.listings.models import Listing, ListingResponse
from porchlight.relationships.schemas import TargetReference, TargetType
from porchlight.users.models import User
from porchlight.voicemails.models import Voicemail

MAX_MESSAGE_COUNT = 5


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
    )


def select_appointment_notes(proposer_id: UUID, recipient_id: UUID) -> Select[str]:
    return (
        select(Appointment.note)
        .join(Connection, Connection.id == Appointment.connection_id)
        .where(
            Appointment.proposer_id == proposer_id,
            is_connection_of(recipient_id),
            Appointment.note != "",
        )
        .order_by(Appointment.created_at.desc())
    )


def select_announcements(gathering_id: UUID, guest_id: UUID) -> Select[str]:
    return (
        select(Announcement.body)
        .join(Invite, Invite.gathering_id == Announcement.gathering_id)
        .where(
            Announcement.gathering_id == gathering_id,
            Invite.user_id == guest_id,
            Invite.state.in_(SEATED_STATES),
        )
        .order_by(Announcement.created_at.desc())
    )


def select_received_messages(target: TargetReference, reporter_id: UUID) -> dict[str, Select[str]]:
    """Select, by label, text sent to the reporter that is not a target type of its own."""
    if target.target_type == TargetType.USER:
        return {
            "Note on an invite request": select_request_notes(target.target_id, reporter_id),
            "Note on a call or meeting": select_appointment_notes(target.target_id, reporter_id),
        }
    if target.target_type == TargetType.GATHERING:
        return {"Announcement": select_announcements(target.target_id, reporter_id)}
    return {}


async def capture_text(context: Context, target: TargetReference, reporter_id: UUID) -> str:
    if target.target_type not in TEXT_SOURCES:
        return ""
    id_column, text = TEXT_SOURCES[target.target_type]
    paragraphs = list(
        await context.session.scalars(select(text).where(id_column == target.target_id))
    )
    for label, statement in select_received_messages(target, reporter_id).items():
        messages = await context.session.scalars(statement.limit(MAX_MESSAGE_COUNT))
        paragraphs += [f"{label}: {message}" for message in messages]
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

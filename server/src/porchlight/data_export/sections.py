"""Which rows and columns are a member's own data."""

from typing import Any

from sqlalchemy import ColumnElement, Select, inspect, or_, select

from porchlight.albums.models import AlbumPhoto, AttendeeOptIn, AttendeeSelection
from porchlight.appointments.models import Appointment
from porchlight.calls.models import Call, ScheduleSlot
from porchlight.calls.service import has_participant
from porchlight.connections.models import Connection
from porchlight.connections.service import is_connection_of
from porchlight.core.database import Base
from porchlight.gatherings.models import (
    AccessGrant,
    Announcement,
    Gathering,
    Invite,
    SeatSubscription,
)
from porchlight.listings.models import Listing, ListingResponse
from porchlight.moderation.models import AuditAction, AuditEntry, Report
from porchlight.notifications.models import Notification
from porchlight.outbox.models import OutboxMessage
from porchlight.safety.models import SafetyPlan
from porchlight.signals.models import CellSubscription, Signal, Wave
from porchlight.users.models import AuthSession, Block, User
from porchlight.users.visibility import has_visible_owner
from porchlight.voicemails.models import CallDismissal, Voicemail

Section = tuple[str, Select[*tuple[Any, ...]]]

DISCLOSED_AUDIT_ACTIONS = (AuditAction.WARN, AuditAction.SUSPEND, AuditAction.REINSTATE)


def select_section(
    model: type[Base], *conditions: ColumnElement[bool], omit: tuple[str, ...] = ()
) -> Section:
    """Select the model's columns, except those in `omit` and those that identify a member."""
    columns = [
        column
        for column in inspect(model).columns
        if column.name not in omit and not column.references(inspect(User).columns.id)
    ]
    return model.__tablename__, select(*columns).where(*conditions)


def list_sections(user: User) -> list[Section]:
    """Columns are omitted where they are secret, or would reveal what another member did."""
    user_id = user.id
    return [
        select_section(User, User.id == user_id),
        select_section(AuthSession, AuthSession.identifier == user.identifier, omit=("id",)),
        select_section(Block, Block.blocker_id == user_id),
        select_section(Connection, is_connection_of(user_id)),
        select_section(Gathering, Gathering.host_id == user_id),
        select_section(Announcement, Announcement.author_id == user_id),
        select_section(Invite, Invite.user_id == user_id),
        select_section(AccessGrant, AccessGrant.user_id == user_id),
        select_section(SeatSubscription, SeatSubscription.user_id == user_id),
        select_section(AlbumPhoto, AlbumPhoto.uploader_id == user_id, omit=("thumbnail_key",)),
        select_section(AttendeeOptIn, AttendeeOptIn.user_id == user_id),
        select_section(AttendeeSelection, AttendeeSelection.selector_id == user_id),
        select_section(Listing, Listing.owner_id == user_id),
        select_section(ListingResponse, ListingResponse.from_id == user_id, omit=("state",)),
        select_section(Signal, Signal.user_id == user_id),
        select_section(CellSubscription, CellSubscription.user_id == user_id),
        select_section(Wave, Wave.from_id == user_id),
        select_section(ScheduleSlot, ScheduleSlot.user_id == user_id),
        select_section(
            Call,
            has_participant(user_id),
            omit=(
                "state",
                "caller_socket_id",
                "callee_socket_id",
                "caller_expires_at",
                "callee_expires_at",
            ),
        ),
        select_section(
            CallDismissal,
            CallDismissal.call_id.in_(select(Call.id).where(Call.callee_id == user_id)),
        ),
        select_section(
            Voicemail,
            or_(
                Voicemail.from_id == user_id,
                (Voicemail.to_id == user_id) & has_visible_owner(Voicemail.from_id, user_id),
            ),
            omit=("heard", "waveform"),
        ),
        select_section(Appointment, Appointment.proposer_id == user_id),
        select_section(SafetyPlan, SafetyPlan.user_id == user_id, omit=("link_token",)),
        select_section(
            Notification,
            Notification.user_id == user_id,
            or_(Notification.actor_id.is_(None), has_visible_owner(Notification.actor_id, user_id)),
        ),
        select_section(OutboxMessage, OutboxMessage.user_id == user_id),
        select_section(
            Report,
            Report.reporter_id == user_id,
            omit=(
                "target_id",
                "evidence_alias",
                "evidence_text",
                "evidence_key",
                "state",
                "resolved_at",
            ),
        ),
        select_section(
            AuditEntry,
            AuditEntry.user_id == user_id,
            AuditEntry.action.in_(DISCLOSED_AUDIT_ACTIONS),
            omit=("staff_id", "report_id"),
        ),
    ]

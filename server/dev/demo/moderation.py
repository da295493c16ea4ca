"""A demo moderator, who signs in at /console, and a short queue."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.demo.members import Members
from porchlight.albums.models import AlbumPhoto
from porchlight.core.context import Context
from porchlight.gatherings.models import Gathering
from porchlight.moderation.models import Report, ReportReason
from porchlight.moderation.reports import create_report
from porchlight.moderation.schemas import ReportInput
from porchlight.moderation.staff import grant_access
from porchlight.relationships.schemas import TargetType
from porchlight.users.models import User

MODERATOR_EMAIL = "moderator@example.com"

# Reporter, reported member, reason, age in hours, details.
PROFILE_REPORTS = [
    ("noor", "pascal", ReportReason.HARASSMENT, 26, "He kept asking where I live after I said no."),
    ("esme", "pascal", ReportReason.HARASSMENT, 5, "Followed me to the tram after the talk."),
    ("hamid", "dara", ReportReason.CHILD_SAFETY, 2, "Mentioned school exams. May be under 18."),
    ("greta", "florian", ReportReason.SCAM, 50, "Tried to sell me a paid walking tour."),
]


async def file_report(context: Context, reporter: User, values: ReportInput, hours: int) -> None:
    report_id = uuid4()
    await create_report(context, reporter, report_id, values)
    report = await context.session.get_one(Report, report_id)
    report.created_at = context.now - timedelta(hours=hours)


async def seed_photo_report(context: Context) -> None:
    result = await context.session.execute(
        select(AlbumPhoto, User)
        .join(Gathering, Gathering.id == AlbumPhoto.gathering_id)
        .join(User, User.id == Gathering.host_id)
        .where(AlbumPhoto.uploader_id != User.id)
        .order_by(AlbumPhoto.created_at)
        .limit(1)
    )
    for photo, host in result:
        values = ReportInput(
            target_type=TargetType.PHOTO,
            target_id=photo.id,
            reason=ReportReason.OTHER,
            details="This shows the inside of my flat, and I’d rather it didn’t.",
        )
        await file_report(context, host, values, hours=9)


async def seed_moderation(context: Context, members: Members) -> None:
    await grant_access(context.session, MODERATOR_EMAIL, context.now)
    for reporter_alias, reported_alias, reason, hours, details in PROFILE_REPORTS:
        values = ReportInput(
            target_type=TargetType.USER,
            target_id=members[reported_alias].id,
            reason=reason,
            details=details,
        )
        await file_report(context, members[reporter_alias], values, hours)
    await seed_photo_report(context)

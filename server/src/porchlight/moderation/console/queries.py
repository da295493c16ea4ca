"""What the console reads. Staff see members of any status, and never an identifier."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, exists, func, select

from porchlight.core.context import Context
from porchlight.moderation.console.errors import MissingRecordError, OwnAccountError
from porchlight.moderation.models import AuditEntry, Report, ReportState, StaffMember
from porchlight.users.models import User

PAGE_SIZE = 25

AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class NumberedPage:
    rows: Sequence[Row[*tuple[Any, ...]]]
    number: int
    page_count: int
    total_count: int


async def load_page(context: Context, statement: AnySelect, number: int = 1) -> NumberedPage:
    """A `number` past the end gives the last page, since the queue shrinks as staff work."""
    result = await context.session.execute(
        select(func.count()).select_from(statement.order_by(None).subquery())
    )
    total_count = result.scalar_one()
    page_count = max(1, math.ceil(total_count / PAGE_SIZE))
    number = min(max(number, 1), page_count)
    rows = await context.session.execute(
        statement.offset((number - 1) * PAGE_SIZE).limit(PAGE_SIZE)
    )
    return NumberedPage(rows.all(), number, page_count, total_count)


async def get_member(context: Context, staff: StaffMember, user_id: UUID | None) -> User:
    """Staff can neither read nor decide anything about their own member account."""
    user = await context.session.get(User, user_id) if user_id else None
    if user is None:
        raise MissingRecordError(f"user_id={user_id} not found")
    if user.identifier == staff.email:
        raise OwnAccountError(f"user_id={user_id} belongs to staff_id={staff.id}")
    return user


async def get_report(context: Context, staff: StaffMember, report_id: UUID) -> Report:
    report = await context.session.get(Report, report_id)
    if report is None:
        raise MissingRecordError(f"report_id={report_id} not found")
    if await context.session.scalar(
        select(Report.id).where(Report.id == report_id, is_about(staff))
    ):
        raise OwnAccountError(f"report_id={report_id} is about staff_id={staff.id}")
    return report


def is_in_same_group(report: Report) -> ColumnElement[bool]:
    """Build the predicate for the open reports on the target, or those resolved with `report`."""
    return and_(
        Report.target_type == report.target_type,
        Report.target_id == report.target_id,
        Report.resolved_at == report.resolved_at,
    )


def is_about(staff: StaffMember) -> ColumnElement[bool]:
    """Build the predicate for the reports on the member account that has `staff.email`."""
    return exists().where(User.id == Report.reported_user_id, User.identifier == staff.email)


def select_queue(staff: StaffMember) -> AnySelect:
    """Select one row per target, with its newest report: most severe first, then oldest first."""
    groups = (
        select(
            func.max(Report.number).label("newest_number"),
            func.max(Report.severity).label("severity"),
            func.min(Report.created_at).label("opened_at"),
            func.count().label("report_count"),
            func.array_agg(Report.reason.distinct()).label("reasons"),
        )
        .where(Report.state == ReportState.OPEN, ~is_about(staff))
        .group_by(Report.target_type, Report.target_id)
        .subquery()
    )
    return (
        select(Report, groups)
        .join(groups, groups.c.newest_number == Report.number)
        .order_by(groups.c.severity.desc(), groups.c.opened_at, Report.number)
    )


def select_group(report: Report) -> AnySelect:
    return (
        select(Report, User.alias.label("reporter_alias"))
        .outerjoin(User, User.id == Report.reporter_id)
        .where(is_in_same_group(report))
        .order_by(Report.severity.desc(), Report.number)
    )


async def get_newest_in_group(context: Context, report: Report) -> Report:
    newest = await context.session.scalar(
        select(Report).where(is_in_same_group(report)).order_by(Report.number.desc()).limit(1)
    )
    return newest or report


def select_reports_about(user_id: UUID) -> AnySelect:
    return select(Report).where(Report.reported_user_id == user_id).order_by(Report.number.desc())


def select_suspended_members() -> AnySelect:
    return select(User).where(User.suspension_reason.is_not(None)).order_by(User.alias_key)


def select_audit_entries() -> AnySelect:
    return (
        select(AuditEntry, StaffMember.email, User.alias, Report.number.label("report_number"))
        .select_from(AuditEntry)
        .join(StaffMember, StaffMember.id == AuditEntry.staff_id)
        .outerjoin(User, User.id == AuditEntry.user_id)
        .outerjoin(Report, Report.id == AuditEntry.report_id)
        .order_by(AuditEntry.id.desc())
    )


@dataclass(frozen=True)
class MemberHistory:
    member: User
    reports: NumberedPage
    actions: NumberedPage


async def load_history(
    context: Context, staff: StaffMember, user_id: UUID, page_number: int = 1
) -> MemberHistory:
    """`page_number` pages through the reports. The actions are the latest ones."""
    actions = select_audit_entries().where(AuditEntry.user_id == user_id)
    return MemberHistory(
        member=await get_member(context, staff, user_id),
        reports=await load_page(context, select_reports_about(user_id), page_number),
        actions=await load_page(context, actions),
    )

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import RedirectResponse

from porchlight.core.context import RequestContext
from porchlight.core.schemas import limit_text
from porchlight.moderation.console import decisions, queries, sign_in
from porchlight.moderation.console.decisions import Decision, Outcome
from porchlight.moderation.console.errors import MissingRecordError
from porchlight.moderation.console.pages import render_staff_page
from porchlight.moderation.console.sessions import CSRF_PROTECTION, CurrentStaff
from porchlight.moderation.models import Severity
from porchlight.web.media import create_media_response

MAX_MESSAGE_LENGTH = 500


# A browser counts a line break as one character and sends it as two.
MessageText = Annotated[str, limit_text(2 * MAX_MESSAGE_LENGTH, min_length=0), Form()]

router = APIRouter(prefix="/console", include_in_schema=False)
router.include_router(sign_in.router)


@router.get("")
async def show_report_queue(
    context: RequestContext, principal: CurrentStaff, page: int = 1, outcome: Outcome | None = None
) -> Response:
    """`outcome` is that of the decision that led here, for a confirmation."""
    queue = await queries.load_page(context, queries.select_queue(principal.staff), page)
    return render_staff_page(
        context, principal, "queue", queue=queue, outcome=outcome, urgent_severity=Severity.URGENT
    )


@router.get("/reports/{report_id}")
async def show_report(
    report_id: UUID, context: RequestContext, principal: CurrentStaff, page: int = 1
) -> Response:
    report = await queries.get_report(context, principal.staff, report_id)
    newest = await queries.get_newest_in_group(context, report)
    user_id = newest.reported_user_id
    history = await queries.load_history(context, principal.staff, user_id) if user_id else None
    return render_staff_page(
        context,
        principal,
        "report",
        newest=newest,
        group=await queries.load_page(context, queries.select_group(report), page),
        history=history,
        max_message_length=MAX_MESSAGE_LENGTH,
    )


@router.get("/reports/{report_id}/evidence")
async def download_evidence(
    report_id: UUID, context: RequestContext, principal: CurrentStaff
) -> Response:
    report = await queries.get_report(context, principal.staff, report_id)
    if report.evidence_key is None:
        raise MissingRecordError(f"report_id={report_id} has no evidence file")
    return create_media_response(context, report.evidence_key)


@router.post("/reports/{report_id}/resolve", dependencies=CSRF_PROTECTION)
async def resolve_report(
    report_id: UUID,
    context: RequestContext,
    principal: CurrentStaff,
    outcome: Annotated[Outcome, Form()],
    message: MessageText = "",
    should_remove_content: Annotated[bool, Form()] = False,
    page: Annotated[int, Form()] = 1,
) -> Response:
    decision = Decision(outcome, message.replace("\r\n", "\n"), should_remove_content)
    await decisions.resolve_reports(context, principal.staff, report_id, decision)
    return RedirectResponse(f"/console?outcome={outcome}&page={page}", status_code=303)


@router.get("/suspended")
async def show_suspended_members(
    context: RequestContext, principal: CurrentStaff, page: int = 1
) -> Response:
    members = await queries.load_page(context, queries.select_suspended_members(), page)
    return render_staff_page(context, principal, "suspended", members=members)


@router.get("/members/{user_id}")
async def show_member_history(
    user_id: UUID, context: RequestContext, principal: CurrentStaff, page: int = 1
) -> Response:
    history = await queries.load_history(context, principal.staff, user_id, page)
    return render_staff_page(context, principal, "member", history=history)


@router.post("/members/{user_id}/reinstate", dependencies=CSRF_PROTECTION)
async def reinstate_member(
    user_id: UUID, context: RequestContext, principal: CurrentStaff
) -> Response:
    await decisions.reinstate_member(context, principal.staff, user_id)
    return RedirectResponse(f"/console/members/{user_id}", status_code=303)


@router.get("/audit")
async def show_audit_log(
    context: RequestContext, principal: CurrentStaff, page: int = 1
) -> Response:
    entries = await queries.load_page(context, queries.select_audit_entries(), page)
    return render_staff_page(context, principal, "audit", entries=entries)

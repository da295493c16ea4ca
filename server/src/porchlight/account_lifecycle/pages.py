"""Account deletion on the web, for someone who no longer has the app."""

from typing import Annotated, Literal

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from porchlight.account_lifecycle.restrictions import DELETION_GRACE_PERIOD, request_deletion
from porchlight.auth import codes
from porchlight.auth.router import ClientAddress
from porchlight.core.context import Context, RequestContext
from porchlight.core.errors import ApiError
from porchlight.core.identifiers import normalize_identifier
from porchlight.users.models import User
from porchlight.web.templating import render_page

router = APIRouter(prefix="/delete-account", include_in_schema=False)

FormText = Annotated[str, Form()]

ERROR_SENTENCES = {
    "invalid_email": "That e-mail address doesn’t look right.",
    "invalid_phone": "Enter an e-mail address, or a phone number with its country code.",
    "wrong_code": "That code isn’t right. Have another look.",
    "code_expired": "That code has expired. Start again for a new one.",
    "sign_in_locked": "Too many wrong codes. Try again in 15 minutes.",
    "code_limit": "That’s five codes in an hour. Please try again later.",
    "client_code_limit": "Too many codes were sent from this network. Please try again later.",
    "code_not_sent": "We couldn’t send your code. Please try again.",
    "deletion_blocked_by_safety_plan": "Check in or cancel your safety plan in the app first.",
}


def render_step(
    context: Context,
    step: Literal["identifier", "code", "done"],
    identifier: str,
    error: ApiError | None = None,
) -> HTMLResponse:
    values = {
        "step": step,
        "identifier": identifier,
        "error": ERROR_SENTENCES[error.code] if error else None,
        "grace_days": DELETION_GRACE_PERIOD.days,
    }
    return render_page(
        context,
        "account_lifecycle/templates/deletion.html",
        values,
        status_code=error.status_code if error else 200,
    )


@router.get("")
async def show_deletion_form(context: RequestContext) -> HTMLResponse:
    return render_step(context, "identifier", "")


@router.post("/code")
async def send_deletion_code(
    context: RequestContext, client_address: ClientAddress, identifier: FormText = ""
) -> HTMLResponse:
    try:
        identifier = normalize_identifier(identifier, None)
        await codes.send_code(context, identifier, client_address)
    except ApiError as error:
        return render_step(context, "identifier", identifier, error)
    return render_step(context, "code", identifier)


@router.post("")
async def confirm_deletion(
    context: RequestContext, identifier: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        identifier = normalize_identifier(identifier, None)
        await codes.consume_code(context, identifier, code)
        if user := await context.session.scalar(select(User).where(User.identifier == identifier)):
            await request_deletion(context, user)
    except ApiError as error:
        return render_step(context, "code", identifier, error)
    return render_step(context, "done", identifier)

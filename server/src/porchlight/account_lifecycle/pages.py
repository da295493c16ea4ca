"""Account deletion on the web, for someone who no longer has the app."""

from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from porchlight.account_lifecycle.errors import OpenSafetyPlanError
from porchlight.account_lifecycle.restrictions import DELETION_GRACE_PERIOD, request_deletion
from porchlight.auth import codes
from porchlight.auth.dependencies import ClientAddress
from porchlight.auth.forms import FormText, describe_code_error
from porchlight.core.context import Context, RequestContext
from porchlight.core.errors import ApiError
from porchlight.core.identifiers import normalize_identifier
from porchlight.users.models import User
from porchlight.web.templating import render_page

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def describe_error(error: ApiError) -> str:
    if isinstance(error, OpenSafetyPlanError):
        return "Check in or cancel your safety plan in the app first."
    return describe_code_error(error)


def render_step(
    context: Context,
    step: Literal["identifier", "code", "done"],
    identifier: str,
    error: ApiError | None = None,
) -> HTMLResponse:
    values = {
        "step": step,
        "identifier": identifier,
        "error": describe_error(error) if error else None,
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
    except OpenSafetyPlanError as error:
        # The code is consumed, so another attempt starts with a new one.
        return render_step(context, "identifier", identifier, error)
    except ApiError as error:
        return render_step(context, "code", identifier, error)
    return render_step(context, "done", identifier)

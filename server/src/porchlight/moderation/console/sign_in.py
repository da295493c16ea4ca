"""Staff sign-in. Every address gets a code, so no reply shows who is staff before it is proved."""

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse, RedirectResponse

from porchlight.auth.codes import consume_code, send_code
from porchlight.auth.dependencies import ClientAddress
from porchlight.auth.forms import FormText, describe_code_error
from porchlight.core.context import Context, RequestContext
from porchlight.core.errors import ApiError, ForbiddenError
from porchlight.moderation.console import sessions
from porchlight.moderation.console.sessions import CSRF_PROTECTION, CookieToken
from porchlight.moderation.staff import find_staff, normalize_email
from porchlight.web.templating import render_page

router = APIRouter()


def describe_error(error: ApiError) -> str:
    if isinstance(error, ForbiddenError):
        return "That address has no access to the console."
    return describe_code_error(error)


def render_form(
    context: Context, name: str, token: str, email: str = "", error: ApiError | None = None
) -> HTMLResponse:
    values = {
        "csrf_token": sessions.derive_csrf_token(context, token),
        "email": email,
        "error": describe_error(error) if error else None,
    }
    status_code = error.status_code if error else 200
    return render_page(
        context, f"moderation/templates/{name}.html", values, status_code=status_code
    )


@router.get("/sign-in")
async def show_console_sign_in(context: RequestContext, token: CookieToken = "") -> Response:
    token = token or sessions.create_token()
    response = render_form(context, "sign_in", token)
    sessions.set_token_cookie(context, response, token)
    return response


@router.post("/sign-in", dependencies=CSRF_PROTECTION)
async def request_console_code(
    context: RequestContext,
    client_address: ClientAddress,
    token: CookieToken = "",
    email: FormText = "",
) -> Response:
    try:
        email = normalize_email(email)
        await send_code(context, email, client_address)
    except ApiError as error:
        return render_form(context, "sign_in", token, email, error)
    return render_form(context, "code", token, email)


@router.post("/verify", dependencies=CSRF_PROTECTION)
async def verify_console_code(
    context: RequestContext, token: CookieToken = "", email: FormText = "", code: FormText = ""
) -> Response:
    try:
        email = normalize_email(email)
        await consume_code(context, email, code)
    except ApiError as error:
        return render_form(context, "code", token, email, error)

    staff = await find_staff(context.session, email)
    if staff is None or not staff.is_active:
        return render_form(context, "sign_in", token, email, ForbiddenError("email is not staff"))
    response = RedirectResponse("/console", status_code=303)
    sessions.set_token_cookie(context, response, sessions.create_staff_session(context, staff))
    return response


@router.post("/sign-out", dependencies=CSRF_PROTECTION)
async def sign_out_of_console(context: RequestContext, token: CookieToken = "") -> Response:
    await sessions.delete_staff_session(context, token)
    response = RedirectResponse("/console/sign-in", status_code=303)
    sessions.set_token_cookie(context, response, sessions.create_token())
    return response

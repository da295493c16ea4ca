"""Renders the console's templates."""

from datetime import datetime
from functools import partial

from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse

from porchlight.core.context import Context, Runtime
from porchlight.moderation.console.errors import ConsoleError
from porchlight.moderation.console.sessions import StaffPrincipal, derive_csrf_token
from porchlight.web.templating import render_page

AGE_UNITS = [("day", 86_400), ("hour", 3_600), ("minute", 60)]


def format_age(now: datetime, instant: datetime) -> str:
    for unit, unit_seconds in AGE_UNITS:
        count = int((now - instant).total_seconds() / unit_seconds)
        if count >= 1:
            return f"{count} {unit}{'' if count == 1 else 's'} ago"
    return "just now"


def render_staff_page(
    context: Context, principal: StaffPrincipal, name: str, **values: object
) -> HTMLResponse:
    shared_values = {
        "staff": principal.staff,
        "csrf_token": derive_csrf_token(context, principal.token),
        "format_age": partial(format_age, context.now),
    }
    return render_page(context, f"moderation/templates/{name}.html", shared_values | values)


def register_console_error_handler(app: FastAPI) -> None:
    @app.exception_handler(ConsoleError)
    async def handle_console_error(request: Request, error: ConsoleError) -> HTMLResponse:
        runtime: Runtime = request.app.state.runtime
        async with runtime.open_context() as context:
            return render_page(
                context,
                "moderation/templates/error.html",
                {"code": error.code},
                status_code=error.status_code,
            )

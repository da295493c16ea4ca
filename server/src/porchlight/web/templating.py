"""Server-rendered pages. Each feature keeps its templates in `<feature>/templates/`."""

from collections.abc import Mapping
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from porchlight.core.context import Context

PACKAGE_DIRECTORY = Path(__file__).parent.parent
STATIC_DIRECTORY = Path(__file__).with_name("static")

# Some pages have a secret in their URL, so none is indexed, framed or sent as a referrer.
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; media-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}

environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY), autoescape=True, undefined=StrictUndefined
)


def render_page(
    context: Context, template_path: str, values: Mapping[str, object], *, status_code: int = 200
) -> HTMLResponse:
    """`template_path` is relative to the package, such as `safety/templates/plan.html`."""
    html = environment.get_template(template_path).render(
        operator_name=context.settings.operator_name,
        operator_address=context.settings.operator_address,
        support_email=context.settings.support_email,
        **values,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)

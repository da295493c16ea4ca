"""The public pages that the app stores require."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from porchlight.core.context import RequestContext
from porchlight.web.templating import render_page

router = APIRouter(include_in_schema=False)


@router.get("/terms")
async def show_terms(context: RequestContext) -> HTMLResponse:
    return render_page(context, "web/templates/terms.html", {})


@router.get("/privacy")
async def show_privacy(context: RequestContext) -> HTMLResponse:
    return render_page(context, "web/templates/privacy.html", {})


@router.get("/child-safety")
async def show_child_safety(context: RequestContext) -> HTMLResponse:
    return render_page(context, "web/templates/child_safety.html", {})


@router.get("/support")
async def show_support(context: RequestContext) -> HTMLResponse:
    return render_page(context, "web/templates/support.html", {})

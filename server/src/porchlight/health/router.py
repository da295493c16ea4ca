from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from porchlight.core.context import RequestContext
from porchlight.core.errors import UnavailableError
from porchlight.core.jobs import list_stalled_jobs
from porchlight.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(request: Request, context: RequestContext) -> Health:
    await context.session.execute(select(1))
    if stalled_jobs := list_stalled_jobs(request.app.state.runtime):
        raise UnavailableError(f"stalled_jobs={','.join(stalled_jobs)}")
    return Health(status="ok")

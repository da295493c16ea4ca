from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from porchlight.core.context import RequestContext
from porchlight.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: RequestContext) -> Health:
    await context.session.execute(select(1))
    return Health(status="ok")

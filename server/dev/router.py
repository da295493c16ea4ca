"""Routes for the dev panel and the end-to-end tests."""

from datetime import datetime, timedelta
from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime, Field

from dev.demo.seed import seed_demo_data
from dev.environment import DevEnvironment
from dev.fakes import SentMessage
from porchlight.core.context import RequestContext
from porchlight.core.errors import NotFoundError
from porchlight.core.schemas import Schema
from porchlight.realtime.events import StateChangedEvent
from porchlight.users.sessions import create_session


class ClockAdvance(Schema):
    advance_seconds: int = Field(ge=0)


class DemoReset(Schema):
    now: AwareDatetime


class SessionRequest(Schema):
    identifier: str


async def check_is_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("/dev routes answer loopback clients only")


def create_dev_router(environment: DevEnvironment) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(check_is_loopback)])

    @router.get("/messages")
    async def list_messages(recipient: str | None = None) -> list[SentMessage]:
        return environment.message_log.list_messages(recipient)

    @router.post("/clock")
    async def advance_clock(body: ClockAdvance) -> dict[str, datetime]:
        await environment.advance_clock(timedelta(seconds=body.advance_seconds))
        # Open apps refetch, and so learn the new server time.
        await environment.runtime.adapters.socket_server.emit(StateChangedEvent.event_name, {})
        return {"now": environment.clock.now()}

    @router.post("/reset", status_code=204)
    async def reset_demo(body: DemoReset) -> None:
        await environment.reset()
        environment.clock.offset = body.now - environment.clock.now()
        await seed_demo_data(environment.runtime)
        environment.message_log.messages.clear()

    @router.post("/sessions")
    async def create_test_session(body: SessionRequest, context: RequestContext) -> dict[str, str]:
        return {"token": create_session(context, body.identifier)}

    return router

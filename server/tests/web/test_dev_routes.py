import httpx
import pytest
from fastapi import FastAPI

from dev.demo.members import PROFILES
from dev.router import create_dev_router
from porchlight.core.error_handlers import register_error_handlers
from porchlight.users.models import User


def create_dev_client(environment, client_host):
    app = FastAPI()
    register_error_handlers(app)
    app.include_router(create_dev_router(environment))
    transport = httpx.ASGITransport(app, client=(client_host, 1234))
    return httpx.AsyncClient(transport=transport, base_url="http://localhost")


@pytest.mark.parametrize(
    ("client_host", "status_code"), [("127.0.0.1", 200), ("::1", 200), ("192.0.2.1", 404)]
)
async def test_dev_routes_answer_loopback_clients_only(environment, client_host, status_code):
    async with create_dev_client(environment, client_host) as client:
        assert (await client.get("/dev/messages")).status_code == status_code


@pytest.mark.parametrize(
    "now",
    ["2027-01-01T00:05+01:00", "2027-03-28T01:55+01:00", "2027-10-30T23:55+02:00"],
    ids=["after midnight", "before the clocks go forward", "before the clocks go back"],
)
async def test_demo_is_seeded_at_any_time(harness, now):
    async with create_dev_client(harness.environment, "127.0.0.1") as client:
        await client.post("/dev/reset", json={"now": now})

    assert len(await harness.list_rows(User)) == len(PROFILES)

import httpx
import pytest
from fastapi import FastAPI

from dev.router import create_dev_router
from porchlight.core.error_handlers import register_error_handlers


@pytest.mark.parametrize(
    ("client_host", "status_code"), [("127.0.0.1", 200), ("::1", 200), ("192.0.2.1", 404)]
)
async def test_dev_routes_answer_loopback_clients_only(environment, client_host, status_code):
    app = FastAPI()
    register_error_handlers(app)
    app.include_router(create_dev_router(environment))
    transport = httpx.ASGITransport(app, client=(client_host, 1234))

    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        assert (await client.get("/dev/messages")).status_code == status_code

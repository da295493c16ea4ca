import pytest
import socketio

from dev.replay.server import create_replay_app
from porchlight.signals.events import SignalNearbyEvent
from tests.support.servers import create_listener, serve_app
from tests.support.signals import CELL
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
async def replay_url(harness):
    listener, url = create_listener()
    async with serve_app(create_replay_app(0.01, harness.runtime.settings.public_url), listener):
        yield url


@pytest.fixture
async def client(replay_url):
    async with socketio.AsyncSimpleClient(handle_sigint=False) as client:
        await client.connect(replay_url, transports=["websocket"])
        yield client


async def test_script_is_replayed_in_order(client):
    expected_names = [
        "signal:nearby",
        "wave:new",
        "signal:nearby",
        "wave:returned",
        "call:ring",
        "call:accept",
        "call:end",
        "call:missed",
    ]

    events = [await client.receive(TIMEOUT_SECONDS) for _ in expected_names]

    assert [name for name, _payload in events] == expected_names


async def test_payload_has_the_real_servers_format(client):
    _name, payload = await client.receive(TIMEOUT_SECONDS)

    assert payload == SignalNearbyEvent.model_validate(payload).model_dump(mode="json")


async def test_client_event_is_acknowledged(client):
    assert await client.call("call:decline", {}, timeout=TIMEOUT_SECONDS) == {"errorCode": None}


async def test_http_requests_are_forwarded_to_the_api(replay_url, wren):
    response = await wren.put(f"{replay_url}/me/signal", json={"geohash": CELL})

    assert response.json() == await wren.get_json("/me/signal")

import asyncio

import jwt
import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from porchlight.realtime import handlers
from porchlight.users.sessions import authenticate_token
from tests.support.harness import get_error


async def test_sign_out_revokes_the_token(wren):
    await wren.delete("/auth/session")

    assert get_error(await wren.get("/me")) == (401, "unauthenticated")


async def test_sign_out_closes_the_socket(harness, wren):
    socket = await harness.open_socket(wren)

    await wren.delete("/auth/session")

    await asyncio.wait_for(socket.disconnected.wait(), 10)
    assert not socket.client.namespaces


async def test_revoked_token_cannot_open_a_socket(harness, wren):
    await wren.delete("/auth/session")

    with pytest.raises(SocketConnectionError):
        await harness.open_socket(wren)


async def test_sign_out_during_the_handshake_refuses_the_socket(harness, wren, monkeypatch):
    async def authenticate_then_sign_out(context, token):
        principal = await authenticate_token(context, token)
        await wren.delete("/auth/session")
        return principal

    monkeypatch.setattr(handlers, "authenticate_token", authenticate_then_sign_out)

    with pytest.raises(SocketConnectionError):
        await harness.open_socket(wren)


async def test_signing_out_other_devices_keeps_this_one(harness, wren):
    tablet = await harness.sign_in(wren.identifier)

    await wren.delete("/auth/other-sessions")

    assert [(await device.get("/me")).status_code for device in (wren, tablet)] == [200, 401]


async def test_session_in_use_does_not_expire(harness, wren):
    for _ in range(3):
        await harness.advance_clock(days=60)
        response = await wren.get("/me")

    assert response.status_code == 200


async def test_idle_session_expires(harness, wren):
    await harness.advance_clock(days=90)

    assert (await wren.get("/me")).status_code == 401


async def test_token_with_another_signature_is_refused(harness, wren):
    claims = jwt.decode(wren.token, options={"verify_signature": False})
    client = harness.create_client(jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256"))

    assert (await client.get("/me")).status_code == 401

import asyncio
from uuid import uuid4

import pytest

from porchlight.albums.limits import MAX_PHOTO_BYTES
from porchlight.core.body_limit import MAX_JSON_BYTES, MAX_MULTIPART_OVERHEAD_BYTES
from porchlight.voicemails.limits import MAX_VOICEMAIL_BYTES

PHOTOS_PATH = f"/albums/{uuid4()}/photos"


async def send_headers_only(client, path, content_length):
    """Return the status of a POST whose body is never sent."""
    reader, writer = await asyncio.open_connection(client.base_url.host, client.base_url.port)
    writer.write(
        f"POST {path} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {client.token}\r\n"
        "Content-Type: multipart/form-data; boundary=x\r\n"
        f"Content-Length: {content_length}\r\n\r\n".encode()
    )
    status_line = await asyncio.wait_for(reader.readline(), 10)
    writer.close()
    return int(status_line.split()[1])


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [
        ("/gatherings", MAX_JSON_BYTES),
        ("/delete-account", MAX_JSON_BYTES),
        (PHOTOS_PATH, MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES),
        ("/voicemails", MAX_VOICEMAIL_BYTES + MAX_MULTIPART_OVERHEAD_BYTES),
    ],
    ids=["json", "form", "photo", "voicemail"],
)
async def test_oversized_body_is_refused_before_it_is_sent(wren, path, max_bytes):
    assert await send_headers_only(wren, path, max_bytes + 1) == 413


@pytest.mark.parametrize("path", [PHOTOS_PATH, "/voicemails"], ids=["photo", "voicemail"])
async def test_upload_with_a_revoked_token_is_refused_before_it_is_sent(wren, path):
    await wren.delete("/auth/session")

    assert await send_headers_only(wren, path, 1_000_000) == 401


@pytest.mark.parametrize("path", ["/me", "/missing"])
async def test_response_is_not_cacheable(wren, path):
    assert (await wren.get(path)).headers["Cache-Control"] == "no-store"


async def test_static_file_stays_cacheable(harness):
    assert "Cache-Control" not in (await harness.anonymous.get("/static/lamp.svg")).headers


@pytest.mark.parametrize(
    ("first_header", "second_header", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "192.0.2.3, 192.0.2.1", 429),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
    ],
)
async def test_code_limit_counts_the_address_that_the_proxy_appended(
    harness, monkeypatch, first_header, second_header, expected_status
):
    monkeypatch.setattr(harness.runtime.settings, "hourly_codes_per_client_address", 1)
    body = {"identifier": "wren@example.com"}
    await harness.anonymous.post("/auth/code", json=body, headers={"X-Forwarded-For": first_header})

    response = await harness.anonymous.post(
        "/auth/code", json=body, headers={"X-Forwarded-For": second_header}
    )

    assert response.status_code == expected_status

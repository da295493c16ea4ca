"""The production senders, against local servers."""

import asyncio
import email
import email.policy

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as GatewayServer
from aiosmtpd.smtp import SMTP

from porchlight.adapters.interfaces import DeliveryError
from porchlight.adapters.sms_gateway import GatewaySmsSender
from porchlight.adapters.smtp import SmtpEmailSender
from porchlight.core.settings import DeliverySettings


def create_settings(**overrides):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_start_tls": False,
        "smtp_sender": "Porchlight <hello@example.com>",
        "sms_gateway_url": "http://127.0.0.1",
        "sms_gateway_token": "gateway-token",
    }
    return DeliverySettings(**{**defaults, **overrides})


class Mailbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.reply


@pytest.fixture
async def mailbox():
    mailbox = Mailbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(mailbox, hostname="test"), "127.0.0.1", 0
    ) as server:
        mailbox.sender = SmtpEmailSender(
            create_settings(smtp_port=server.sockets[0].getsockname()[1])
        )
        yield mailbox


class Gateway:
    def __init__(self):
        self.requests = []
        self.status = 202

    async def handle_request(self, request):
        self.requests.append(
            (
                request.headers["Authorization"],
                request.headers["Idempotency-Key"],
                await request.json(),
            )
        )
        return web.Response(status=self.status)


@pytest.fixture
async def gateway():
    gateway = Gateway()
    app = web.Application()
    app.router.add_post("/", gateway.handle_request)
    async with GatewayServer(app) as server:
        gateway.sender = GatewaySmsSender(
            create_settings(sms_gateway_url=str(server.make_url("/")))
        )
        yield gateway


async def test_email_arrives_as_literal_plain_text(mailbox):
    await mailbox.sender.send("wren@example.com", "Hello", "<b>“Soup”</b>, anyone?")

    [message] = mailbox.messages
    assert message.get_content_type() == "text/plain"
    assert message.get_content().strip() == "<b>“Soup”</b>, anyone?"


async def test_newline_in_a_subject_adds_no_header(mailbox):
    await mailbox.sender.send("wren@example.com", "Soup\r\nBcc: otto@example.com", "Hello")

    assert mailbox.messages[0]["Bcc"] is None


async def test_smtp_refusal_does_not_quote_the_recipient(mailbox):
    mailbox.reply = "550 wren@example.com is unknown"

    with pytest.raises(DeliveryError) as failure:
        await mailbox.sender.send("wren@example.com", "Hello", "Hello")

    assert "wren" not in str(failure.value)


async def test_sms_is_posted_with_its_token_and_idempotency_key(gateway):
    await gateway.sender.send("+447400123456", "Hello", "key-1")

    assert gateway.requests == [
        ("Bearer gateway-token", "key-1", {"to": "+447400123456", "body": "Hello"})
    ]


async def test_gateway_failure_raises(gateway):
    gateway.status = 503

    with pytest.raises(DeliveryError, match="status_code=503"):
        await gateway.sender.send("+447400123456", "Hello", "key-1")

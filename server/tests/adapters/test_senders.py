"""The production senders, against local servers."""

import asyncio
import email
import email.policy

import pytest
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


class FakeMailServer:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.reply


@pytest.fixture
async def mail_server():
    mail_server = FakeMailServer()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(mail_server, hostname="test"), "127.0.0.1", 0
    ) as server:
        mail_server.sender = SmtpEmailSender(
            create_settings(smtp_port=server.sockets[0].getsockname()[1])
        )
        yield mail_server


@pytest.fixture
def sms_sender(sms_gateway):
    return GatewaySmsSender(create_settings(sms_gateway_url=sms_gateway.url))


async def test_email_arrives_as_literal_plain_text(mail_server):
    await mail_server.sender.send("wren@example.com", "Hello", "<b>“Soup”</b>, anyone?")

    [message] = mail_server.messages
    assert message.get_content_type() == "text/plain"
    assert message.get_content().strip() == "<b>“Soup”</b>, anyone?"


async def test_newline_in_a_subject_adds_no_header(mail_server):
    await mail_server.sender.send("wren@example.com", "Soup\r\nBcc: otto@example.com", "Hello")

    assert mail_server.messages[0]["Bcc"] is None


async def test_smtp_refusal_does_not_quote_the_recipient(mail_server):
    mail_server.reply = "550 wren@example.com is unknown"

    with pytest.raises(DeliveryError) as failure:
        await mail_server.sender.send("wren@example.com", "Hello", "Hello")

    assert "wren" not in str(failure.value)


async def test_sms_is_posted_with_its_token_and_idempotency_key(sms_gateway, sms_sender):
    await sms_sender.send("+447400123456", "Hello", "key-1")

    assert await sms_gateway.receive_request() == (
        "Bearer gateway-token",
        "key-1",
        {"to": "+447400123456", "body": "Hello"},
    )


async def test_gateway_failure_raises(sms_gateway, sms_sender):
    sms_gateway.status_code = 503

    with pytest.raises(DeliveryError, match="status_code=503"):
        await sms_sender.send("+447400123456", "Hello", "key-1")

from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from porchlight.adapters.interfaces import DeliveryError
from porchlight.core.settings import DeliverySettings

TIMEOUT_SECONDS = 10
IMPLICIT_TLS_PORT = 465


class SmtpEmailSender:
    def __init__(self, settings: DeliverySettings) -> None:
        self._settings = settings

    async def send(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value()
                if settings.smtp_password
                else None,
                use_tls=uses_implicit_tls,
                start_tls=settings.smtp_start_tls and not uses_implicit_tls,
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The cause is dropped because an SMTP reply can quote the recipient.
            raise DeliveryError(f"SMTP send failed with {type(error).__name__}") from None

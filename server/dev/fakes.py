"""Stand-ins for the clock and the senders, shared by the dev server and the tests."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

from porchlight.adapters.interfaces import DeliveryError, PushSender


@dataclass
class FakeClock:
    """Runs with the system clock, or stands still at `frozen_at`, plus what it was advanced by."""

    frozen_at: datetime | None = None
    offset: timedelta = timedelta()

    def now(self) -> datetime:
        return (self.frozen_at or datetime.now(UTC)) + self.offset


@dataclass(frozen=True)
class SentMessage:
    channel: Literal["email", "sms", "push"]
    recipient: str
    body: str


@dataclass
class MessageLog:
    messages: list[SentMessage] = field(default_factory=list)

    def record(self, message: SentMessage) -> None:
        self.messages.append(message)
        print(f"[{message.channel} to {message.recipient}] {message.body}", flush=True)

    def list_messages(self, recipient: str | None = None) -> list[SentMessage]:
        """Return the newest message first."""
        return [
            message for message in reversed(self.messages) if recipient in (None, message.recipient)
        ]


@dataclass
class FakeEmailSender:
    log: MessageLog
    is_down: bool = False

    async def send(self, recipient: str, subject: str, body: str) -> None:
        if self.is_down:
            raise DeliveryError("FakeEmailSender has is_down=True")
        self.log.record(SentMessage("email", recipient, body))


@dataclass
class FakeSmsSender:
    log: MessageLog
    is_down: bool = False

    async def send(self, recipient: str, body: str, idempotency_key: str) -> None:
        if self.is_down:
            raise DeliveryError("FakeSmsSender has is_down=True")
        self.log.record(SentMessage("sms", recipient, body))


@dataclass
class FakePushSender:
    """Records each push, then passes it on so that an open app still updates."""

    log: MessageLog
    next_sender: PushSender

    async def send(
        self, user_id: UUID, title: str, body: str, data: Mapping[str, str | None]
    ) -> None:
        self.log.record(SentMessage("push", str(user_id), f"{title}: {body}"))
        await self.next_sender.send(user_id, title, body, data)

"""What an entry point hands to `create_app`."""

from collections.abc import Container, Mapping
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import Protocol
from uuid import UUID

from socketio import AsyncServer

from porchlight.core.clock import Clock


class DeliveryError(Exception):
    """The mail server or SMS gateway did not accept a message. Its text names no recipient."""


class EmailSender(Protocol):
    async def send(self, recipient: str, subject: str, body: str) -> None: ...


class SmsSender(Protocol):
    async def send(self, recipient: str, body: str, idempotency_key: str) -> None: ...


class PushSender(Protocol):
    async def send(
        self, user_id: UUID, title: str, body: str, data: Mapping[str, str | None]
    ) -> None: ...


class MediaStorage(Protocol):
    """Files addressed by a relative path that the server chooses, such as `photos/<id>.jpg`."""

    async def write(self, key: str, content: bytes) -> None: ...

    async def delete(self, key: str) -> None: ...

    async def delete_unreferenced(self, referenced_keys: Container[str], min_age: timedelta) -> int:
        """Delete every other file that is at least `min_age` old, and return their count."""

    def get_path(self, key: str) -> Path: ...


@dataclass(frozen=True)
class Adapters:
    clock: Clock
    email_sender: EmailSender
    sms_sender: SmsSender
    push_sender: PushSender
    media_storage: MediaStorage
    socket_server: AsyncServer

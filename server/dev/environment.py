"""The app assembled with stand-ins."""

import shutil
from datetime import timedelta
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import text

from dev.fakes import FakeClock, FakeEmailSender, FakePushSender, FakeSmsSender, MessageLog
from porchlight.adapters.disk_storage import DiskMediaStorage
from porchlight.adapters.interfaces import Adapters
from porchlight.app import create_app
from porchlight.core.context import Runtime
from porchlight.core.database import Base
from porchlight.core.jobs import run_job
from porchlight.core.settings import Settings
from porchlight.features import JOBS
from porchlight.realtime.push import SocketPushSender
from porchlight.realtime.server import create_socket_server

# One round trip, and on nearly empty tables much faster than TRUNCATE.
DELETE_ALL_ROWS = text(
    "DO $$ BEGIN {} END $$".format(
        " ".join(f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables))
    )
)


def create_dev_settings(database_url: str, public_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        # A development machine stalls under builds and parallel tests.
        database_timeout_seconds=120,
        secret_key=SecretStr("development-secret-key-for-local-use-only"),
        public_url=public_url,
        media_directory=media_directory,
        operator_name="Porchlight Demo",
        operator_address="1 Example Street, Berlin",
        support_email="support@example.com",
        moderation_terms=["escort", "crypto giveaway"],
    )


class DevEnvironment:
    def __init__(self, settings: Settings, clock: FakeClock) -> None:
        self.clock = clock
        self.message_log = MessageLog()
        self.email_sender = FakeEmailSender(self.message_log)
        self.sms_sender = FakeSmsSender(self.message_log)
        socket_server = create_socket_server(settings)
        adapters = Adapters(
            clock=clock,
            email_sender=self.email_sender,
            sms_sender=self.sms_sender,
            push_sender=FakePushSender(self.message_log, SocketPushSender(socket_server)),
            media_storage=DiskMediaStorage(settings.media_directory),
            socket_server=socket_server,
        )
        self.app = create_app(settings, adapters)
        self.runtime: Runtime = self.app.state.runtime

    async def advance_clock(self, duration: timedelta) -> None:
        """Move the clock forward, then run every job once."""
        self.clock.offset += duration
        for job in JOBS:
            await run_job(self.runtime, job)

    async def reset(self) -> None:
        """Delete every row, media file and sent message, and restore the clock and the senders."""
        async with self.runtime.open_context() as context:
            await context.session.execute(DELETE_ALL_ROWS)
        shutil.rmtree(self.runtime.settings.media_directory, ignore_errors=True)
        self.clock.offset = timedelta()
        self.message_log.messages.clear()
        self.email_sender.is_down = self.sms_sender.is_down = False

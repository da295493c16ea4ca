"""Each worker runs one real server on its own database. Each test starts with empty tables."""

import asyncio
import shutil
import socket
from datetime import timedelta

import pytest
import uvicorn
from sqlalchemy import text

from dev.database import get_database_url, prepare_database
from dev.environment import DevEnvironment, create_dev_settings
from dev.fakes import FakeClock
from porchlight.core.database import Base
from porchlight.serving import create_server_config
from tests.support.harness import START_TIME, Harness


@pytest.fixture(scope="session")
async def environment(worker_id, tmp_path_factory):
    database_url = get_database_url(f"_test_{worker_id}")
    await prepare_database(database_url, replace=True)
    listener = socket.create_server(("127.0.0.1", 0))
    host, port = listener.getsockname()
    media_directory = tmp_path_factory.mktemp("media")
    settings = create_dev_settings(database_url, f"http://{host}:{port}", media_directory)
    environment = DevEnvironment(settings, FakeClock(frozen_at=START_TIME))

    config = create_server_config(environment.app, host, port)
    # Without the lifespan no scheduler starts: jobs run only when a test advances the clock.
    config.lifespan = "off"
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listener]))
    yield environment
    server.should_exit = True
    await serving
    await environment.runtime.engine.dispose()


async def reset_environment(environment):
    async with environment.runtime.open_context() as context:
        await context.session.execute(text("SET LOCAL synchronous_commit = off"))
        for table in reversed(Base.metadata.sorted_tables):
            await context.session.execute(table.delete())
    shutil.rmtree(environment.runtime.settings.media_directory, ignore_errors=True)
    environment.clock.offset = timedelta()
    environment.message_log.messages.clear()
    environment.email_sender.is_down = environment.sms_sender.is_down = False


@pytest.fixture
async def harness(environment):
    await reset_environment(environment)
    harness = Harness(environment)
    yield harness
    await harness.exit_stack.aclose()


@pytest.fixture
async def wren(harness):
    return await harness.create_member("wren")


@pytest.fixture
async def otto(harness):
    return await harness.create_member("otto")


@pytest.fixture
async def sable(harness):
    return await harness.create_member("sable")

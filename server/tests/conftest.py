"""Each worker runs one real server on its own database. Each test starts with empty tables."""

from contextlib import asynccontextmanager
from copy import deepcopy

import pytest
import uvloop
from sqlalchemy import text

from dev.database import get_database_url, prepare_database
from dev.environment import DevEnvironment, create_dev_settings
from dev.fakes import FakeClock
from porchlight.core.database import create_engine
from porchlight.core.garbage_collection import tune_garbage_collector
from porchlight.localities.catalogue import load_localities
from tests.support.harness import START_TIME, Harness
from tests.support.live_calls import connect_parties
from tests.support.network import run_sms_gateway
from tests.support.scenario import Scenario, create_scenario
from tests.support.servers import create_listener, serve_app
from tests.support.snapshots import restore_snapshot, take_snapshot


def pytest_asyncio_loop_factories():
    """Use the event loop that uvicorn selects in production."""
    return {"uvloop": uvloop.new_event_loop}


async def disable_synchronous_commit(database_url):
    """No test stops PostgreSQL itself, so no commit needs to wait for the disk."""
    engine = create_engine(database_url)
    name = engine.dialect.identifier_preparer.quote(engine.url.database)
    async with engine.begin() as connection:
        await connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    await engine.dispose()


@pytest.fixture(scope="session")
async def environment(worker_id, tmp_path_factory):
    database_url = get_database_url(f"_test_{worker_id}")
    await prepare_database(database_url, replace=True)
    await disable_synchronous_commit(database_url)
    listener, url = create_listener()
    settings = create_dev_settings(database_url, url, tmp_path_factory.mktemp("media"))
    environment = DevEnvironment(settings, FakeClock(frozen_at=START_TIME))
    # The lifespan's steps, apart from the scheduler.
    load_localities()
    tune_garbage_collector()

    async with serve_app(environment.app, listener):
        yield environment
    await environment.runtime.engine.dispose()


@asynccontextmanager
async def open_harness(environment):
    await environment.reset()
    harness = Harness(environment)
    async with harness.exit_stack:
        yield harness


@pytest.fixture
async def harness(environment):
    async with open_harness(environment) as harness:
        yield harness


@pytest.fixture
async def wren(harness):
    return await harness.create_member("wren")


@pytest.fixture
async def otto(harness):
    return await harness.create_member("otto")


@pytest.fixture
async def sable(harness):
    return await harness.create_member("sable")


@pytest.fixture
async def parties(harness, wren, otto):
    """wren calls otto."""
    return await connect_parties(harness, wren, otto)


@pytest.fixture(scope="session")
async def saved_scenario(environment):
    """Built once for each worker, because it takes dozens of requests."""
    async with open_harness(environment) as harness:
        return await create_scenario(harness), await take_snapshot(harness)


@pytest.fixture
async def scenario(harness, saved_scenario):
    original, snapshot = saved_scenario
    await restore_snapshot(harness, snapshot)
    subject, friend = harness.copy_member(original.subject), harness.copy_member(original.friend)
    return Scenario(subject, friend, deepcopy(original.ids))


@pytest.fixture
async def sms_gateway():
    async with run_sms_gateway() as gateway:
        yield gateway

import asyncio
import json
import logging
import sys
from time import monotonic

import pytest

from porchlight.core import jobs
from porchlight.core.logs import JsonFormatter
from tests.support.harness import get_error
from tests.support.servers import spawn_production_entry
from tests.support.signals import CELL

PHONE = "+447400123456"


async def complete_run(_context):
    pass


async def fail_run(_context):
    raise RuntimeError("the job has a defect")


@pytest.fixture
def overdue_runtime(harness, monkeypatch):
    """A runtime whose two jobs last succeeded ten minutes ago."""
    monkeypatch.setattr(harness.runtime, "job_deadlines", {})
    with monkeypatch.context() as past:
        past.setattr(jobs, "monotonic", lambda: monotonic() - 600)
        jobs.create_scheduler(harness.runtime, [jobs.Job(complete_run, 5), jobs.Job(fail_run, 5)])
    return harness.runtime


@pytest.mark.usefixtures("overdue_runtime")
async def test_health_check_fails_when_the_scheduler_stalls(harness):
    assert get_error(await harness.anonymous.get("/health")) == (503, "unavailable")


async def test_health_check_names_only_the_job_that_keeps_failing(harness, overdue_runtime):
    for run in (complete_run, fail_run):
        await jobs.run_scheduled_job(overdue_runtime, jobs.Job(run, 5))

    assert (await harness.anonymous.get("/health")).json()["message"] == "stalled_jobs=fail_run"


async def test_job_that_the_shutdown_cancels_ends_without_an_error(harness):
    started_event = asyncio.Event()

    async def hang_run(_context):
        started_event.set()
        await asyncio.Future()

    task = asyncio.create_task(jobs.run_scheduled_job(harness.runtime, jobs.Job(hang_run, 5)))
    await started_event.wait()

    task.cancel()

    assert await task is None


async def test_entry_names_the_missing_settings_and_exits():
    process = await spawn_production_entry({"SECRET_KEY": "too-short"})

    output, _ = await process.communicate()

    assert process.returncode == 1
    assert {b"SECRET_KEY:", b"SMTP_HOST:", b"SMS_GATEWAY_URL:"} <= set(output.split())
    assert b"too-short" not in output


async def test_log_is_json_and_holds_nothing_private(harness, process, sms_gateway, wren):
    client = process.create_client(harness, wren.token)
    await client.post("/auth/code", json={"identifier": PHONE})
    await client.post("/auth/code", json={"identifier": wren.identifier})
    await client.get_json("/signals", geohash=CELL)
    await process.open_socket(harness, wren)
    sms = (await sms_gateway.receive_request()).payload

    log = json.dumps(await process.read_log())

    private_values = [PHONE, wren.identifier, sms["body"][:6], CELL, wren.token, "127.0.0.1"]
    assert "scheduler started" in log
    assert [value for value in private_values if value in log] == []


def test_log_omits_exception_text_and_library_arguments():
    try:
        raise ValueError(PHONE)
    except ValueError:
        record = logging.LogRecord("httpx", logging.ERROR, "", 0, "to %s", (PHONE,), sys.exc_info())

    line = JsonFormatter().format(record)

    assert json.loads(line)["exception"]["type"] == "builtins.ValueError"
    assert PHONE not in line

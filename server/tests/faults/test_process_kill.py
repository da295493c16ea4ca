"""SIGKILL of the production entry. The harness's server plays the process that takes over."""

import asyncio

import httpx
import pytest
from sqlalchemy import text

from porchlight.outbox.service import enqueue_message
from porchlight.voicemails.models import Voicemail
from tests.support.harness import create_idempotency_header
from tests.support.live_calls import CallParties, list_call_states, send_audio
from tests.support.network import wait_until
from tests.support.safety import CONTACT_PHONE
from tests.support.voicemails import insert_call, post_voicemail


@pytest.fixture
async def interrupted_call(harness, process, wren, otto):
    parties = CallParties(
        await harness.create_connection(wren, otto),
        await process.open_socket(harness, wren),
        await process.open_socket(harness, otto),
    )
    call = await parties.start_call()
    await process.kill()
    return call


async def test_upload_killed_before_its_commit_is_stored_once_by_the_retry(
    harness, process, wren, otto
):
    call_id, headers = await insert_call(harness, wren, otto), create_idempotency_header()
    client = process.create_client(harness, wren.token)

    async def has_written_file():
        return any(path.suffix == ".m4a" for path in harness.list_media_files())

    async with harness.runtime.open_context() as context:
        # The upload's last write is a notice, so it blocks between its file and its commit.
        await context.session.execute(text("LOCK TABLE notifications"))
        upload = asyncio.create_task(post_voicemail(client, call_id, headers=headers))
        await wait_until(has_written_file)
        await process.kill()
    with pytest.raises(httpx.TransportError):
        await upload
    assert await harness.list_rows(Voicemail) == []

    (await post_voicemail(wren, call_id, headers=headers)).raise_for_status()

    assert (len(await harness.list_rows(Voicemail)), len(harness.list_media_files())) == (1, 1)


async def test_acknowledged_upload_survives(harness, process, wren, otto):
    call_id = await insert_call(harness, wren, otto)
    (await post_voicemail(process.create_client(harness, wren.token), call_id)).raise_for_status()

    await process.kill()

    [call] = await otto.get_items("/missed-calls")
    assert (await otto.get(f"/voicemails/{call['voicemail']['id']}/audio")).status_code == 200


async def test_call_resumes_when_both_members_reconnect(harness, interrupted_call, wren, otto):
    caller, callee = await harness.open_socket(wren), await harness.open_socket(otto)

    await caller.send("call:sync", interrupted_call)
    await callee.send("call:sync", interrupted_call)
    await send_audio(caller, sequence=7)

    assert (await callee.receive("call:audio"))["sequence"] == 7


@pytest.mark.usefixtures("interrupted_call")
async def test_call_ends_when_nobody_reconnects(harness):
    await harness.advance_clock(minutes=5)

    assert await list_call_states(harness) == ["ended"]


async def test_sms_in_flight_is_resent_after_a_restart_with_the_same_idempotency_key(
    harness, process, sms_gateway, wren
):
    sms_gateway.is_replying.clear()
    async with harness.runtime.open_context() as context:
        enqueue_message(context, wren.id, recipient=CONTACT_PHONE, subject="", body="Alert")
    interrupted_request = await sms_gateway.receive_request()

    await process.kill()
    sms_gateway.is_replying.set()
    await process.start()

    assert await sms_gateway.receive_request() == interrupted_request

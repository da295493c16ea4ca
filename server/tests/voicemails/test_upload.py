import asyncio

import pytest

from porchlight.calls.models import CallState
from porchlight.connections.models import Connection
from porchlight.voicemails.audio import transcode_voicemail
from porchlight.voicemails.limits import MAX_VOICEMAIL_BYTES
from porchlight.voicemails.models import Voicemail
from tests.support.harness import INACTIVE_STATUSES, create_idempotency_header, get_error
from tests.support.voicemails import create_wav, insert_call, post_voicemail


@pytest.fixture
async def call_id(harness, otto, wren):
    return await insert_call(harness, otto, wren)


async def test_message_arrives_unheard_with_its_real_duration(otto, wren, call_id):
    await post_voicemail(otto, call_id, create_wav(20))

    [call] = await wren.get_items("/missed-calls")
    assert (call["voicemail"]["durationSec"], call["voicemail"]["heard"]) == (20, False)


async def test_recipient_is_notified(harness, otto, wren, call_id):
    await post_voicemail(otto, call_id)

    assert "otto left a message" in harness.list_messages(wren.id)[0]


async def test_declined_call_takes_a_message(harness, otto, wren):
    call_id = await insert_call(harness, otto, wren, CallState.DECLINED)

    assert (await post_voicemail(otto, call_id)).status_code == 204


@pytest.mark.parametrize("state", [CallState.RINGING, CallState.ACTIVE, CallState.ENDED])
async def test_live_or_answered_call_takes_no_message(harness, otto, wren, state):
    call_id = await insert_call(harness, otto, wren, state)

    assert get_error(await post_voicemail(otto, call_id)) == (409, "voicemail_closed")


async def test_day_old_call_takes_no_message(harness, otto, call_id):
    await harness.advance_clock(hours=24)

    assert get_error(await post_voicemail(otto, call_id)) == (409, "voicemail_closed")


async def test_only_the_caller_can_leave_a_message(wren, sable, call_id):
    assert get_error(await post_voicemail(wren, call_id)) == (404, "not_found")
    assert get_error(await post_voicemail(sable, call_id)) == (404, "not_found")


async def test_disconnected_caller_cannot_leave_a_message(harness, otto, call_id):
    await harness.delete_rows(Connection)

    assert get_error(await post_voicemail(otto, call_id)) == (404, "not_found")


async def test_blocked_caller_cannot_leave_a_message(harness, otto, wren, call_id):
    await harness.insert_block(wren, otto)

    assert get_error(await post_voicemail(otto, call_id)) == (404, "not_found")


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_callee_gets_no_message(harness, otto, wren, call_id, status):
    await harness.update_user(wren, status=status)

    assert get_error(await post_voicemail(otto, call_id)) == (404, "not_found")


async def test_concurrent_uploads_store_one_message(harness, otto, call_id):
    responses = await asyncio.gather(*(post_voicemail(otto, call_id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert len(harness.list_media_files()) == 1


async def test_retries_with_one_key_store_one_message(harness, otto, call_id):
    headers = create_idempotency_header()

    responses = await asyncio.gather(
        *(post_voicemail(otto, call_id, headers=headers) for _ in range(3))
    )

    assert {response.status_code for response in responses} == {204}
    assert len(await harness.list_rows(Voicemail)) == 1


async def test_key_of_another_call_is_refused(harness, otto, wren, call_id):
    headers = create_idempotency_header()
    await post_voicemail(otto, call_id, headers=headers)
    second_call_id = await insert_call(harness, otto, wren)

    response = await post_voicemail(otto, second_call_id, headers=headers)

    assert get_error(response) == (409, "conflict")


async def test_deleted_message_cannot_be_replaced(otto, wren, call_id):
    await post_voicemail(otto, call_id)
    await wren.delete(f"/missed-calls/{call_id}")

    assert get_error(await post_voicemail(otto, call_id)) == (409, "voicemail_exists")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", (422, "unreadable_audio"), id="empty"),
        pytest.param(b"Dear wren," * 100, (422, "unreadable_audio"), id="text"),
        pytest.param(create_wav(0.5), (422, "voicemail_too_short"), id="short"),
        pytest.param(create_wav(62), (422, "voicemail_too_long"), id="long"),
        pytest.param(bytes(MAX_VOICEMAIL_BYTES + 1), (413, "payload_too_large"), id="large"),
    ],
)
async def test_refused_upload_leaves_no_file(harness, otto, call_id, content, expected_error):
    assert get_error(await post_voicemail(otto, call_id, content)) == expected_error
    assert harness.list_media_files() == []


async def test_recording_of_exactly_5_megabytes_is_accepted(otto, call_id):
    content = create_wav().ljust(MAX_VOICEMAIL_BYTES, b"\0")

    assert (await post_voicemail(otto, call_id, content)).status_code == 204


async def test_m4a_with_its_index_at_the_end_is_accepted(otto, call_id):
    """Phones record this layout, which the decoder can read only from a seekable upload."""
    content = transcode_voicemail(create_wav(20)).content

    assert (await post_voicemail(otto, call_id, content)).status_code == 204

from uuid import UUID

import pytest

from porchlight.calls.models import CallState
from porchlight.connections.models import Connection
from porchlight.voicemails.service import remove_voicemail
from tests.support.harness import INACTIVE_STATUSES, get_error
from tests.support.voicemails import create_voicemail, insert_call, post_voicemail


@pytest.fixture
async def voicemail_id(harness, otto, wren):
    return await create_voicemail(harness, otto, wren)


async def list_call_ids(member):
    return [call["id"] for call in await member.get_items("/missed-calls")]


async def count_unheard(member):
    return (await member.get_json("/voicemails/unheard-count"))["count"]


async def assert_hidden(member, voicemail_id):
    assert await list_call_ids(member) == []
    assert await count_unheard(member) == 0
    assert get_error(await member.get(f"/voicemails/{voicemail_id}/audio")) == (404, "not_found")


async def test_missed_calls_are_listed_newest_first(harness, otto, wren):
    first_id = await insert_call(harness, otto, wren)
    await harness.advance_clock(minutes=1)
    second_id = await insert_call(harness, otto, wren)

    assert await list_call_ids(wren) == [second_id, first_id]


@pytest.mark.parametrize("state", [CallState.DECLINED, CallState.ENDED])
async def test_declined_or_answered_call_is_not_listed(harness, otto, wren, state):
    await insert_call(harness, otto, wren, state)

    assert await list_call_ids(wren) == []


async def test_declined_call_with_a_message_is_listed(harness, otto, wren):
    call_id = await insert_call(harness, otto, wren, CallState.DECLINED)
    await post_voicemail(otto, call_id)

    assert await list_call_ids(wren) == [call_id]


async def test_recipient_downloads_m4a(wren, voicemail_id):
    response = await wren.get(f"/voicemails/{voicemail_id}/audio")

    assert response.headers["content-type"] == "audio/mp4"
    assert response.content[4:11] == b"ftypM4A"


async def test_sender_and_stranger_cannot_reach_a_message(otto, sable, voicemail_id):
    await assert_hidden(otto, voicemail_id)
    await assert_hidden(sable, voicemail_id)


async def test_download_needs_a_session(harness, voicemail_id):
    response = await harness.anonymous.get(f"/voicemails/{voicemail_id}/audio")

    assert get_error(response) == (401, "unauthenticated")


async def test_hearing_a_message_lowers_the_unheard_count(harness, otto, wren, voicemail_id):
    await create_voicemail(harness, otto, wren)

    await wren.post(f"/voicemails/{voicemail_id}/heard")

    assert await count_unheard(wren) == 1


async def test_block_hides_the_message(harness, otto, wren, voicemail_id):
    await harness.insert_block(otto, wren)

    await assert_hidden(wren, voicemail_id)


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_sender_is_hidden(harness, otto, wren, voicemail_id, status):
    await harness.update_user(otto, status=status)

    await assert_hidden(wren, voicemail_id)


async def test_message_outlives_its_connection(harness, wren, voicemail_id):
    await harness.delete_rows(Connection)

    [call] = await wren.get_items("/missed-calls")
    assert (call["connectionId"], call["voicemail"]["id"]) == (None, voicemail_id)


async def test_delete_removes_the_call_and_the_file(harness, wren, voicemail_id):
    [call_id] = await list_call_ids(wren)

    await wren.delete(f"/missed-calls/{call_id}")

    await assert_hidden(wren, voicemail_id)
    assert harness.list_media_files() == []


async def test_caller_cannot_delete_a_missed_call(harness, otto, wren):
    call_id = await insert_call(harness, otto, wren)

    assert get_error(await otto.delete(f"/missed-calls/{call_id}")) == (404, "not_found")


async def test_dismissed_call_returns_when_its_message_arrives(harness, otto, wren):
    call_id = await insert_call(harness, otto, wren)
    await wren.delete(f"/missed-calls/{call_id}")

    await post_voicemail(otto, call_id)

    assert await list_call_ids(wren) == [call_id]


async def test_moderator_removal_deletes_the_file(harness, wren, voicemail_id):
    async with harness.runtime.open_context() as context:
        await remove_voicemail(context, UUID(voicemail_id))

    await assert_hidden(wren, voicemail_id)
    assert harness.list_media_files() == []

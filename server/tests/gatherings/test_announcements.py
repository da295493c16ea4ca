import pytest

from tests.support.gatherings import (
    HIDDEN_REASONS,
    hide_member,
    list_pushes,
    post_announcement,
    request_invite,
)
from tests.support.harness import create_idempotency_header, get_error

NOTICE_TITLE = "A note from your host"


async def test_seated_guest_reads_the_newest_first(harness, host, otto, full_gathering_id):
    await post_announcement(host, full_gathering_id, "Bring a bowl.")
    await harness.advance_clock(minutes=1)
    await post_announcement(host, full_gathering_id, "And a spoon.")

    announcements = await otto.get_items(f"/gatherings/{full_gathering_id}/announcements")

    assert [row["body"] for row in announcements] == ["And a spoon.", "Bring a bowl."]


async def test_push_and_email_omit_the_body(harness, host, otto, full_gathering_id):
    await post_announcement(host, full_gathering_id, "Door code 4711")
    await harness.advance_clock()

    [push] = list_pushes(harness, otto, NOTICE_TITLE)
    [email] = harness.list_messages(otto.identifier)
    assert "4711" not in push + email


async def test_requester_is_not_notified(harness, host, wren, gathering_id):
    await request_invite(wren, gathering_id)

    await post_announcement(host, gathering_id)

    assert list_pushes(harness, wren, NOTICE_TITLE) == []


async def test_requester_cannot_read_announcements(wren, gathering_id):
    await request_invite(wren, gathering_id)

    response = await wren.get(f"/gatherings/{gathering_id}/announcements")

    assert get_error(response) == (403, "forbidden")


async def test_only_the_host_announces(otto, full_gathering_id):
    assert get_error(await post_announcement(otto, full_gathering_id)) == (403, "forbidden")


async def test_retried_announcement_notifies_once(harness, host, otto, full_gathering_id):
    path, headers = f"/gatherings/{full_gathering_id}/announcements", create_idempotency_header()

    await host.post(path, json={"body": "Bring a bowl."}, headers=headers)
    await host.post(path, json={"body": "Bring a bowl."}, headers=headers)

    assert len(list_pushes(harness, otto, NOTICE_TITLE)) == 1


async def test_sixth_announcement_in_a_day_is_refused(host, gathering_id):
    for _ in range(5):
        (await post_announcement(host, gathering_id)).raise_for_status()

    assert get_error(await post_announcement(host, gathering_id)) == (429, "announcement_limit")


@pytest.mark.parametrize("reason", HIDDEN_REASONS)
async def test_hidden_host_announcements_are_not_found(
    harness, host, otto, full_gathering_id, reason
):
    await hide_member(harness, host, otto, reason)

    response = await otto.get(f"/gatherings/{full_gathering_id}/announcements")

    assert get_error(response) == (404, "not_found")

from uuid import uuid4

import pytest

from porchlight.notifications.models import Notification, NotificationTarget
from porchlight.notifications.service import NotificationContent, notify_user
from tests.support.harness import INACTIVE_STATUSES


async def send_notification(harness, member, title="Hello", **values):
    content = NotificationContent(
        title, "Some news.", **{"target": NotificationTarget.GATHERING, **values}
    )
    async with harness.runtime.open_context() as context:
        notify_user(context, member.id, content)


async def list_titles(member):
    return [row["title"] for row in await member.get_items("/notifications")]


async def get_unread_count(member):
    return (await member.get_json("/notifications/unread-count"))["count"]


async def test_notification_reaches_the_socket(harness, wren):
    socket = await harness.open_socket(wren)

    await send_notification(harness, wren)

    assert await socket.receive("notification:new") == {
        "title": "Hello",
        "body": "Some news.",
        "data": {"target": "gathering", "targetId": None},
    }


async def test_inbox_is_paged_newest_first(harness, wren):
    for title in ("first", "second", "third"):
        await send_notification(harness, wren, title)
        await harness.advance_clock(minutes=1)

    pages = await wren.get_pages("/notifications", limit=2)

    assert [[row["title"] for row in page] for page in pages] == [["third", "second"], ["first"]]


async def test_inbox_holds_only_the_members_own_rows(harness, wren, otto):
    await send_notification(harness, otto)

    assert await list_titles(wren) == []


async def test_row_of_a_visible_actor_is_listed(harness, wren, otto):
    await send_notification(harness, wren, actor_id=otto.id)

    assert await list_titles(wren) == ["Hello"]
    assert await get_unread_count(wren) == 1


async def test_row_of_a_blocked_actor_is_left_out(harness, wren, otto):
    await send_notification(harness, wren, actor_id=otto.id)

    await harness.insert_block(otto, wren)

    assert await list_titles(wren) == []
    assert await get_unread_count(wren) == 0


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_row_of_an_inactive_actor_is_left_out(harness, wren, otto, status):
    await send_notification(harness, wren, actor_id=otto.id)

    await harness.update_user(otto, status=status)

    assert await list_titles(wren) == []
    assert await get_unread_count(wren) == 0


@pytest.mark.parametrize("target_id", [None, str(uuid4())], ids=["without_id", "with_id"])
async def test_marking_a_link_leaves_other_links_unread(harness, wren, target_id):
    await send_notification(harness, wren, "opened", target_id=target_id)
    await send_notification(harness, wren, "other id", target_id=uuid4())
    await send_notification(harness, wren, "other target", target=NotificationTarget.SIGNAL)

    await wren.post("/notifications/read", json={"target": "gathering", "targetId": target_id})

    rows = await wren.get_items("/notifications")
    assert [row["title"] for row in rows if row["readAt"]] == ["opened"]


async def test_marking_all_affects_only_the_caller(harness, wren, otto):
    await send_notification(harness, wren)
    await send_notification(harness, otto)

    await wren.post("/notifications/read-all")

    assert await get_unread_count(wren) == 0
    assert await get_unread_count(otto) == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
async def test_row_is_deleted_after_30_days(harness, wren, age_days, expected_count):
    await send_notification(harness, wren)

    await harness.advance_clock(days=age_days)

    assert len(await harness.list_rows(Notification)) == expected_count

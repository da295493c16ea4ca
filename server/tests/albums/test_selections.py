import asyncio

import pytest

from porchlight.albums.models import AttendeeOptIn, AttendeeSelection
from porchlight.connections.models import Connection, ConnectionSource
from tests.support.albums import add_opt_in, select_attendee
from tests.support.harness import INACTIVE_STATUSES, get_error


@pytest.fixture
async def ended_id(harness, gathering_id, otto, sable):
    """The gathering has just ended, and otto and sable have opted in."""
    await harness.advance_clock(minutes=210)
    for member in (otto, sable):
        (await add_opt_in(member, gathering_id)).raise_for_status()
    return gathering_id


async def get_overview(member, gathering_id):
    return await member.get_json(f"/gatherings/{gathering_id}/selections")


async def list_aliases(member, gathering_id):
    overview = await get_overview(member, gathering_id)
    return [candidate["profile"]["alias"] for candidate in overview["candidates"]]


async def test_opt_in_is_refused_before_the_end(otto, gathering_id):
    assert get_error(await add_opt_in(otto, gathering_id)) == (409, "attendee_selection_closed")


async def test_non_attendee_cannot_opt_in(harness, ended_id):
    finch = await harness.create_member("finch")

    assert get_error(await add_opt_in(finch, ended_id)) == (403, "forbidden")


async def test_only_attendees_who_opted_in_are_listed(otto, ended_id):
    assert await list_aliases(otto, ended_id) == ["sable"]


async def test_host_can_opt_in(wren, otto, ended_id):
    await add_opt_in(wren, ended_id)

    assert await list_aliases(otto, ended_id) == ["sable", "wren"]


async def test_nobody_is_listed_before_the_viewer_opts_in(wren, ended_id):
    assert await list_aliases(wren, ended_id) == []


async def test_selection_needs_the_selectors_opt_in(wren, otto, ended_id):
    response = await select_attendee(wren, ended_id, otto)

    assert get_error(response) == (409, "attendee_opt_in_required")


async def test_selection_needs_the_selected_members_opt_in(wren, otto, ended_id):
    assert get_error(await select_attendee(otto, ended_id, wren)) == (404, "not_found")


async def test_member_cannot_select_themselves(otto, ended_id):
    assert get_error(await select_attendee(otto, ended_id, otto)) == (404, "not_found")


async def test_one_sided_selection_is_not_disclosed(harness, otto, sable, ended_id):
    overview = await get_overview(sable, ended_id)
    messages = harness.list_messages(sable.id)

    (await select_attendee(otto, ended_id, sable)).raise_for_status()

    assert await get_overview(sable, ended_id) == overview
    assert harness.list_messages(sable.id) == messages


async def test_simultaneous_mutual_selections_form_one_connection(harness, otto, sable, ended_id):
    await asyncio.gather(
        select_attendee(otto, ended_id, sable), select_attendee(sable, ended_id, otto)
    )

    [connection] = await harness.list_rows(Connection)
    assert connection.source == ConnectionSource.GATHERING
    assert (await get_overview(otto, ended_id))["candidates"][0]["isConnected"]


@pytest.mark.parametrize("path", ["selections/{selected_id}", "selection-opt-in"])
async def test_withdrawn_selection_forms_no_connection(harness, otto, sable, ended_id, path):
    await select_attendee(otto, ended_id, sable)
    await otto.delete(f"/gatherings/{ended_id}/{path.format(selected_id=sable.id)}")
    await add_opt_in(otto, ended_id)

    (await select_attendee(sable, ended_id, otto)).raise_for_status()

    assert await harness.list_rows(Connection) == []


async def test_one_member_cannot_restore_a_removed_connection(harness, otto, sable, ended_id):
    await select_attendee(otto, ended_id, sable)
    await select_attendee(sable, ended_id, otto)
    await harness.delete_rows(Connection)

    (await select_attendee(sable, ended_id, otto)).raise_for_status()

    assert await harness.list_rows(Connection) == []


async def test_block_hides_both_members(harness, otto, sable, ended_id):
    await select_attendee(otto, ended_id, sable)

    await harness.insert_block(otto, sable)

    assert await list_aliases(otto, ended_id) == await list_aliases(sable, ended_id) == []
    assert get_error(await select_attendee(sable, ended_id, otto)) == (404, "not_found")


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_member_is_not_listed(harness, otto, sable, ended_id, status):
    await harness.update_user(sable, status=status)

    assert await list_aliases(otto, ended_id) == []


async def test_window_is_open_until_the_seventh_day_ends(harness, otto, sable, ended_id):
    await harness.advance_clock(days=7, seconds=-1)

    assert (await select_attendee(otto, ended_id, sable)).status_code == 204


async def test_rows_are_deleted_when_the_window_closes(harness, otto, sable, ended_id):
    await select_attendee(otto, ended_id, sable)

    await harness.advance_clock(days=7)

    assert (await get_overview(otto, ended_id))["phase"] == "closed"
    assert await harness.list_rows(AttendeeOptIn) == []
    assert await harness.list_rows(AttendeeSelection) == []

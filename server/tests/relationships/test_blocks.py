import asyncio
from uuid import uuid4

import pytest

from porchlight.connections.models import Connection
from porchlight.listings.models import ListingResponse
from porchlight.signals.models import Wave
from porchlight.users.models import Block
from tests.support.albums import create_attended_gathering, upload_photo
from tests.support.gatherings import create_gathering, grant_access, seat_guest
from tests.support.harness import INACTIVE_STATUSES, get_error
from tests.support.listings import create_listing, create_response, list_listing_ids
from tests.support.live_calls import connect_parties
from tests.support.moderation import TARGET_TYPES, create_block, create_target, post_block
from tests.support.signals import create_wave, send_wave, start_signal


async def list_blocked_aliases(member):
    return [row["alias"] for row in await member.get_items("/blocks")]


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_block_finds_the_member_behind_the_target(harness, wren, otto, target_type):
    target_id = await create_target(harness, target_type, owner=otto, viewer=wren)

    await create_block(wren, target_id, target_type)

    assert await list_blocked_aliases(wren) == ["otto"]


@pytest.mark.parametrize("target_type", ["listingResponse", "photo", "voicemail"])
async def test_private_target_is_hidden_from_a_third_member(
    harness, wren, otto, sable, target_type
):
    target_id = await create_target(harness, target_type, owner=otto, viewer=wren)

    assert get_error(await post_block(sable, target_id, target_type)) == (404, "not_found")


async def test_invite_only_gathering_is_hidden_from_the_uninvited(wren, otto):
    gathering_id = await create_gathering(otto, visibility="invite")

    assert get_error(await post_block(wren, gathering_id, "gathering")) == (404, "not_found")


async def test_invited_member_can_block_an_invite_only_host(harness, wren, otto):
    gathering_id = await create_gathering(otto, visibility="invite")
    await harness.create_connection(wren, otto)
    (await otto.put(f"/gatherings/{gathering_id}/invitees/{wren.id}")).raise_for_status()

    await create_block(wren, gathering_id, "gathering")

    assert await list_blocked_aliases(wren) == ["otto"]


async def test_member_with_a_code_can_block_an_invite_only_host(wren, otto):
    gathering_id = await create_gathering(otto, visibility="invite")
    await grant_access(otto, wren, gathering_id)

    await create_block(wren, gathering_id, "gathering")

    assert await list_blocked_aliases(wren) == ["otto"]


async def test_unknown_target_is_not_found(wren):
    assert get_error(await post_block(wren, str(uuid4()))) == (404, "not_found")


async def test_member_cannot_block_themselves(wren):
    assert get_error(await post_block(wren, wren.id)) == (422, "own_target")


async def test_repeated_block_stores_one_row(harness, wren, otto):
    await asyncio.gather(create_block(wren, otto.id), create_block(wren, otto.id))

    assert len(await harness.list_rows(Block)) == 1


async def test_block_ends_a_call_and_removes_the_connection(harness, wren, otto):
    parties = await connect_parties(harness, wren, otto)
    call = await parties.start_call()

    await create_block(wren, otto.id)

    assert (await parties.callee.receive("call:end"))["callId"] == call["callId"]
    assert await harness.list_rows(Connection) == []


async def test_block_hides_the_blockers_listings(wren, otto):
    await create_listing(wren)

    await create_block(wren, otto.id)

    assert await list_listing_ids(otto) == []


async def test_block_deletes_waves(harness, wren, otto):
    await create_wave(otto, wren)

    await create_block(wren, otto.id)

    assert await harness.list_rows(Wave) == []


async def test_block_ignores_only_the_pairs_pending_responses(harness, wren, otto, sable):
    listing_id = await create_listing(wren)
    await create_response(wren, otto, listing_id)
    await create_response(wren, sable, listing_id)

    await create_block(wren, otto.id)

    states = {str(row.from_id): row.state for row in await harness.list_rows(ListingResponse)}
    assert states == {otto.id: "ignored", sable.id: "pending"}


async def test_block_frees_seats_both_ways(wren, otto):
    gathering_ids = {host: await create_gathering(host, capacity=4) for host in (wren, otto)}
    await seat_guest(wren, otto, gathering_ids[wren])
    await seat_guest(otto, wren, gathering_ids[otto])

    await create_block(wren, otto.id)

    for host, gathering_id in gathering_ids.items():
        assert (await host.get_json(f"/gatherings/{gathering_id}"))["availableSeatCount"] == 4


@pytest.mark.parametrize("is_host_the_blocker", [True, False])
async def test_block_removes_a_guest_from_a_gathering_in_progress(
    harness, wren, otto, is_host_the_blocker
):
    gathering_id = await create_attended_gathering(otto, wren)
    await harness.advance_clock(hours=1)
    blocker, blocked = (otto, wren) if is_host_the_blocker else (wren, otto)

    await create_block(blocker, blocked.id)

    assert get_error(await wren.get(f"/albums/{gathering_id}/photos")) == (404, "not_found")


async def test_block_keeps_a_past_album(harness, wren, otto):
    gathering_id = await create_attended_gathering(otto, wren)
    await upload_photo(wren, gathering_id)
    await harness.advance_clock(hours=5)

    await create_block(wren, otto.id)

    assert len(await wren.get_items(f"/albums/{gathering_id}/photos")) == 1


async def test_block_refreshes_both_apps_without_a_notice(harness, wren, otto):
    sockets = [await harness.open_socket(member) for member in (wren, otto)]

    await create_block(wren, otto.id)

    assert [await socket.list_received("state:changed") for socket in sockets] == [[{}], [{}]]
    assert harness.list_messages(otto.id) == []


async def test_block_that_races_a_returned_wave_leaves_no_connection(harness, wren, otto):
    wren_signal_id = await start_signal(wren)
    (await send_wave(wren, await start_signal(otto))).raise_for_status()

    await asyncio.gather(send_wave(otto, wren_signal_id), create_block(wren, otto.id))

    assert await harness.list_rows(Connection) == []


async def test_blocked_member_has_an_empty_list(wren, otto):
    await create_block(wren, otto.id)

    assert await otto.get_items("/blocks") == []


async def test_blocking_back_reveals_no_alias(wren, otto):
    await create_block(otto, wren.id)

    await create_block(wren, otto.id)

    assert await list_blocked_aliases(wren) == [None]


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_member_is_listed_without_an_alias(harness, wren, otto, status):
    await create_block(wren, otto.id)

    await harness.update_user(otto, status=status)

    assert await list_blocked_aliases(wren) == [None]


async def test_blocked_list_is_paged_newest_first(harness, wren, otto, sable):
    await create_block(wren, otto.id)
    await harness.advance_clock(seconds=1)
    await create_block(wren, sable.id)

    pages = await wren.get_pages("/blocks", limit=1)

    assert [[row["alias"] for row in page] for page in pages] == [["sable"], ["otto"]]


async def test_unblock_restores_visibility_but_not_the_connection(harness, wren, otto):
    listing_id = await create_listing(wren)
    await harness.create_connection(wren, otto)
    await create_block(wren, otto.id)

    await wren.delete(f"/blocks/{otto.id}")

    assert await list_listing_ids(otto) == [listing_id]
    assert await otto.get_items("/connections") == []


async def test_blocked_member_cannot_lift_the_block(wren, otto):
    await create_block(wren, otto.id)

    await otto.delete(f"/blocks/{wren.id}")

    assert await list_blocked_aliases(wren) == ["otto"]

from tests.support.albums import add_opt_in, create_attended_gathering, select_attendee
from tests.support.harness import get_error
from tests.support.live_calls import connect_parties


async def test_removal_applies_to_both_members_without_a_notice(harness, wren, otto):
    connection_id = await harness.create_connection(otto, wren)

    await wren.delete(f"/connections/{connection_id}")

    assert await otto.get_items("/connections") == []
    assert harness.list_messages(otto.id) == []


async def test_removal_does_not_block(harness, wren, otto):
    connection_id = await harness.create_connection(wren, otto)

    await wren.delete(f"/connections/{connection_id}")

    assert await wren.get_items("/blocks") == []


async def test_removal_ends_a_call(harness, wren, otto):
    parties = await connect_parties(harness, wren, otto)
    call = await parties.start_call()

    await wren.delete(f"/connections/{parties.connection_id}")

    assert (await parties.callee.receive("call:end"))["callId"] == call["callId"]


async def test_removed_member_cannot_reconnect_on_an_earlier_selection(harness, wren, otto):
    gathering_id = await create_attended_gathering(wren, otto)
    await harness.advance_clock(hours=5)
    for member in (wren, otto):
        (await add_opt_in(member, gathering_id)).raise_for_status()
    (await select_attendee(wren, gathering_id, otto)).raise_for_status()
    await wren.delete(f"/connections/{await harness.create_connection(wren, otto)}")

    (await select_attendee(otto, gathering_id, wren)).raise_for_status()

    assert await wren.get_items("/connections") == []


async def test_third_member_cannot_remove_a_connection(harness, wren, otto, sable):
    connection_id = await harness.create_connection(wren, otto)

    assert get_error(await sable.delete(f"/connections/{connection_id}")) == (404, "not_found")

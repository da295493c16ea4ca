import pytest

from tests.support.harness import INACTIVE_STATUSES, get_error


async def test_each_member_sees_the_others_full_profile(harness, wren, otto):
    await harness.create_connection(wren, otto)

    [connection] = await wren.get_items("/connections")

    assert connection["profile"] == {
        "id": otto.id,
        "alias": "otto",
        "bio": "Reads on trams.",
        "interests": ["books", "hiking", "film"],
        "publicInterests": ["books", "hiking"],
    }


async def test_pair_has_one_connection(harness, wren, otto):
    connection_id = await harness.create_connection(wren, otto)

    assert await harness.create_connection(otto, wren) == connection_id


async def test_third_member_cannot_read_a_connection(harness, wren, otto, sable):
    connection_id = await harness.create_connection(wren, otto)

    assert get_error(await sable.get(f"/connections/{connection_id}")) == (404, "not_found")


async def test_block_hides_the_connection_from_both(harness, wren, otto):
    await harness.create_connection(wren, otto)

    await harness.insert_block(wren, otto)

    assert await wren.get_items("/connections") == await otto.get_items("/connections") == []


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_restricted_members_connection_is_hidden(harness, wren, otto, status):
    await harness.create_connection(wren, otto)

    await harness.update_user(otto, status=status)

    assert await wren.get_items("/connections") == []

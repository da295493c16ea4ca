import pytest

from tests.support.gatherings import (
    HIDDEN_REASONS,
    create_gathering,
    create_request,
    grant_access,
    hide_member,
    request_invite,
    seat_guest,
)


async def list_agenda_ids(member, section):
    return [gathering["id"] for gathering in await member.get_items("/agenda", section=section)]


async def test_going_lists_requests_and_seats_by_start(host, wren, gathering_id):
    earlier_id = await create_gathering(host, startTime="18:00")
    await seat_guest(host, wren, gathering_id)
    await request_invite(wren, earlier_id)

    assert await list_agenda_ids(wren, "going") == [earlier_id, gathering_id]


async def test_going_lists_an_unanswered_invitation(host, wren, private_gathering_id):
    await grant_access(host, wren, private_gathering_id)

    [gathering] = await wren.get_items("/agenda", section="going")

    assert (gathering["isInvited"], gathering["venue"]) == (True, None)


async def test_going_omits_a_dismissed_invitation(host, wren, private_gathering_id):
    await grant_access(host, wren, private_gathering_id)

    await wren.delete(f"/gatherings/{private_gathering_id}/invite")

    assert await list_agenda_ids(wren, "going") == []


async def test_code_restores_a_dismissed_invitation(host, wren, private_gathering_id):
    await grant_access(host, wren, private_gathering_id)
    await wren.delete(f"/gatherings/{private_gathering_id}/invite")

    await grant_access(host, wren, private_gathering_id)

    assert await list_agenda_ids(wren, "going") == [private_gathering_id]


async def test_going_omits_a_declined_request(host, wren, private_gathering_id):
    await grant_access(host, wren, private_gathering_id)

    await host.post(f"{await create_request(host, wren, private_gathering_id)}/decline")

    assert await list_agenda_ids(wren, "going") == []


async def test_going_omits_a_cancelled_gathering(host, wren, private_gathering_id):
    await grant_access(host, wren, private_gathering_id)

    await host.post(f"/gatherings/{private_gathering_id}/cancel")

    assert await list_agenda_ids(wren, "going") == []


@pytest.mark.parametrize("reason", HIDDEN_REASONS)
async def test_going_omits_a_hidden_host(harness, host, wren, gathering_id, reason):
    await seat_guest(host, wren, gathering_id)

    await hide_member(harness, host, wren, reason)

    assert await list_agenda_ids(wren, "going") == []


async def test_hosting_counts_visible_requests(harness, host, wren, otto, gathering_id):
    await request_invite(wren, gathering_id)
    await request_invite(otto, gathering_id)
    await harness.insert_block(otto, host)

    [gathering] = await host.get_items("/agenda", section="hosting")

    assert gathering["pendingRequestCount"] == 1


async def test_gathering_moves_to_past_at_its_end(harness, host, wren, gathering_id):
    await seat_guest(host, wren, gathering_id)

    await harness.advance_clock(minutes=570)

    assert await list_agenda_ids(wren, "going") == []
    assert await list_agenda_ids(wren, "past") == [gathering_id]


async def test_past_omits_an_unanswered_request(harness, wren, gathering_id):
    await request_invite(wren, gathering_id)

    await harness.advance_clock(days=1)

    assert await list_agenda_ids(wren, "past") == []


async def test_past_lists_the_latest_first(harness, host, gathering_id):
    later_id = await create_gathering(host, startDate="2027-01-15")

    await harness.advance_clock(days=2)

    assert await list_agenda_ids(host, "past") == [later_id, gathering_id]


async def test_statement_count_is_independent_of_the_row_count(harness, host, gathering_id):
    with harness.record_statements() as single_row_statements:
        await list_agenda_ids(host, "hosting")
    for _ in range(5):
        await create_gathering(host)

    with harness.record_statements() as statements:
        await list_agenda_ids(host, "hosting")

    assert len(statements) == len(single_row_statements)

import pytest

from porchlight.gatherings.invitations import INVITATION_LIMIT
from tests.support.gatherings import (
    GATHERING,
    HIDDEN_REASONS,
    hide_member,
    list_pushes,
    request_invite,
    seat_guest,
)
from tests.support.harness import create_idempotency_header, get_error

NOTICE_TITLE = "You’re invited"


@pytest.fixture
async def invitee_path(harness, host, wren, private_gathering_id):
    await harness.create_connection(host, wren)
    return f"/gatherings/{private_gathering_id}/invitees/{wren.id}"


async def duplicate_gathering(host, source_id, *, invites_past_guests=True, headers=None):
    body = {
        "gathering": {**GATHERING, "startDate": "2027-02-11", "visibility": "invite"},
        "invitesPastGuests": invites_past_guests,
    }
    return await host.post(
        f"/gatherings/{source_id}/duplicate",
        json=body,
        headers=headers or create_idempotency_header(),
    )


async def test_invited_connection_may_request_a_seat(
    host, wren, private_gathering_id, invitee_path
):
    await host.put(invitee_path)

    assert (await request_invite(wren, private_gathering_id)).status_code == 204


async def test_dismissed_invitation_is_not_sent_again(
    harness, host, wren, private_gathering_id, invitee_path
):
    await host.put(invitee_path)
    await wren.delete(f"/gatherings/{private_gathering_id}/invite")

    await host.put(invitee_path)

    assert len(list_pushes(harness, wren, NOTICE_TITLE)) == 1


async def test_invitation_survives_a_link_reset(host, wren, private_gathering_id, invitee_path):
    await host.put(invitee_path)

    await host.post(f"/gatherings/{private_gathering_id}/invite-link/reset")

    assert (await wren.get(f"/gatherings/{private_gathering_id}")).status_code == 200


async def test_invitees_show_who_is_invited(
    harness, host, otto, private_gathering_id, invitee_path
):
    await harness.create_connection(host, otto)
    await host.put(invitee_path)

    invitees = await host.get_items(f"/gatherings/{private_gathering_id}/invitees")

    states = {row["profile"]["alias"]: row["isInvited"] for row in invitees}
    assert states == {"wren": True, "otto": False}


async def test_invitation_past_the_daily_limit_is_refused(harness, host, invitee_path):
    async with harness.runtime.open_context() as context:
        for _ in range(INVITATION_LIMIT.max_count):
            INVITATION_LIMIT.record(context, host.id)

    assert get_error(await host.put(invitee_path)) == (429, "invitation_limit")


async def test_only_a_connection_can_be_invited(host, otto, gathering_id):
    response = await host.put(f"/gatherings/{gathering_id}/invitees/{otto.id}")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("reason", HIDDEN_REASONS)
async def test_hidden_connection_cannot_be_invited(harness, host, wren, invitee_path, reason):
    await hide_member(harness, wren, host, reason)

    assert get_error(await host.put(invitee_path)) == (404, "not_found")


async def test_duplicate_invites_only_those_who_had_a_seat(harness, host, wren, otto, gathering_id):
    await seat_guest(host, otto, gathering_id)
    await request_invite(wren, gathering_id)
    await harness.advance_clock(days=1)

    path = f"/gatherings/{(await duplicate_gathering(host, gathering_id)).json()['id']}"

    assert (await otto.get_json(path))["isInvited"]
    assert (await wren.get(path)).status_code == 404


async def test_duplicate_starts_with_every_seat_free(host, full_gathering_id):
    duplicate = (await duplicate_gathering(host, full_gathering_id)).json()

    assert duplicate["availableSeatCount"] == duplicate["capacity"]


async def test_duplicate_can_invite_nobody(harness, host, otto, full_gathering_id):
    await duplicate_gathering(host, full_gathering_id, invites_past_guests=False)

    assert list_pushes(harness, otto, NOTICE_TITLE) == []


async def test_retried_duplicate_invites_once(harness, host, otto, full_gathering_id):
    headers = create_idempotency_header()

    await duplicate_gathering(host, full_gathering_id, headers=headers)
    await duplicate_gathering(host, full_gathering_id, headers=headers)

    assert len(list_pushes(harness, otto, NOTICE_TITLE)) == 1


@pytest.mark.parametrize("reason", HIDDEN_REASONS)
async def test_duplicate_skips_a_hidden_guest(harness, host, otto, full_gathering_id, reason):
    await hide_member(harness, otto, host, reason)

    await duplicate_gathering(host, full_gathering_id)

    assert list_pushes(harness, otto, NOTICE_TITLE) == []


async def test_only_the_host_duplicates(otto, full_gathering_id):
    assert get_error(await duplicate_gathering(otto, full_gathering_id)) == (403, "forbidden")

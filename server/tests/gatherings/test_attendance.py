import pytest

from tests.support.gatherings import create_request, list_guests, seat_guest, update_gathering
from tests.support.harness import get_error


@pytest.fixture
async def invite_path(harness, host, wren, gathering_id):
    """Seat wren, and open check-in."""
    path = await seat_guest(host, wren, gathering_id)
    await harness.advance_clock(hours=6)
    return path


@pytest.fixture
async def changed_rules(host, gathering_id, invite_path):
    await update_gathering(host, gathering_id, rules=["Shoes off"])


async def accept_rules(guest, gathering_id, rules_version):
    body = {"rulesAccepted": True, "rulesVersion": rules_version}
    return await guest.put(f"/gatherings/{gathering_id}/rules-acceptance", json=body)


async def test_changed_rules_keep_the_seat(wren, gathering_id, changed_rules):
    detail = await wren.get_json(f"/gatherings/{gathering_id}")

    assert (detail["inviteState"], detail["needsRulesAcceptance"]) == ("approved", True)


async def test_changed_rules_prevent_check_in(wren, gathering_id, changed_rules):
    response = await wren.post(f"/gatherings/{gathering_id}/check-in")

    assert get_error(response) == (409, "rules_not_accepted")


async def test_changed_rules_prevent_check_in_by_the_host(host, invite_path, changed_rules):
    assert get_error(await host.post(f"{invite_path}/check-in")) == (409, "rules_not_accepted")


async def test_host_sees_who_has_not_accepted_changed_rules(host, gathering_id, changed_rules):
    [guest] = await list_guests(host, gathering_id, is_seated=True)

    assert guest["needsRulesAcceptance"]


async def test_accepting_changed_rules_allows_check_in(wren, gathering_id, changed_rules):
    await accept_rules(wren, gathering_id, 2)

    assert (await wren.post(f"/gatherings/{gathering_id}/check-in")).status_code == 204


async def test_outdated_rules_cannot_be_accepted(wren, gathering_id, changed_rules):
    assert get_error(await accept_rules(wren, gathering_id, 1)) == (409, "rules_changed")


async def test_host_checks_a_guest_in(host, wren, gathering_id, invite_path):
    await host.post(f"{invite_path}/check-in")

    assert (await wren.get_json(f"/gatherings/{gathering_id}"))["inviteState"] == "checkedIn"


async def test_guest_cannot_check_in_another(otto, invite_path):
    assert get_error(await otto.post(f"{invite_path}/check-in")) == (403, "forbidden")


async def test_host_cannot_check_in_before_the_window(host, wren, gathering_id):
    path = await seat_guest(host, wren, gathering_id)

    assert get_error(await host.post(f"{path}/check-in")) == (409, "check_in_closed")


async def test_host_cannot_check_in_a_requester(host, otto, gathering_id, invite_path):
    path = await create_request(host, otto, gathering_id)

    assert get_error(await host.post(f"{path}/check-in")) == (409, "invite_state_changed")


async def test_removal_frees_a_checked_in_seat(host, gathering_id, invite_path):
    await host.post(f"{invite_path}/check-in")

    await host.post(f"{invite_path}/decline")

    assert (await host.get_json(f"/gatherings/{gathering_id}"))["availableSeatCount"] == 2

import asyncio

import pytest

from porchlight.account_lifecycle.restrictions import reinstate_user, suspend_user, warn_user
from porchlight.signals.models import Signal
from porchlight.users.models import User
from tests.support.gatherings import create_gathering, seat_guest
from tests.support.harness import get_error
from tests.support.live_calls import send_ring
from tests.support.network import wait_until
from tests.support.safety import CONTACT_PHONE, MINUTES_UNTIL_ALERT, create_safety_plan
from tests.support.signals import start_signal


async def apply_action(harness, action, member, *arguments):
    async with harness.runtime.open_context() as context:
        await action(context, await context.session.get(User, member.id), *arguments)


async def delete_and_sign_in(harness, member):
    await member.post("/me/deletion")
    return await harness.sign_in(member.identifier)


async def request_web_code(harness, identifier):
    await harness.anonymous.post("/delete-account/code", data={"identifier": identifier})
    return harness.get_latest_code(identifier.strip().lower())


async def test_acknowledged_warning_is_cleared(harness, wren):
    await apply_action(harness, warn_user, wren, "Be kind.")

    await wren.delete("/me/warning")

    assert (await wren.get_profile())["warningReason"] is None


async def test_suspended_member_cannot_browse(harness, wren):
    await apply_action(harness, suspend_user, wren, "Spam.")

    assert get_error(await wren.get("/connections")) == (403, "account_restricted")


async def test_suspended_member_can_export(harness, wren):
    await apply_action(harness, suspend_user, wren, "Spam.")

    assert (await wren.get("/me/export")).status_code == 200


async def test_suspension_cancels_a_hosted_gathering_and_tells_its_guests(harness, wren, otto):
    await seat_guest(wren, otto, await create_gathering(wren))

    await apply_action(harness, suspend_user, wren, "Spam.")
    await harness.advance_clock()

    assert harness.list_messages(otto.identifier) == ["Porchlight: “Soup night” is cancelled."]


async def test_suspension_frees_the_members_seat(harness, wren, otto):
    gathering_id = await create_gathering(otto, capacity=2)
    await seat_guest(otto, wren, gathering_id)

    await apply_action(harness, suspend_user, wren, "Spam.")

    assert (await otto.get_json(f"/gatherings/{gathering_id}"))["availableSeatCount"] == 2


async def test_suspension_ends_a_call(harness, wren, parties):
    call = await parties.start_call()

    await apply_action(harness, suspend_user, wren, "Spam.")

    assert await parties.callee.list_received("call:end") == [call]


async def test_suspended_member_cannot_place_a_call(harness, wren, parties):
    await apply_action(harness, suspend_user, wren, "Spam.")

    assert await send_ring(parties.caller, parties.connection_id) == "account_restricted"


@pytest.mark.parametrize("is_caller_suspended", [True, False])
async def test_call_that_races_a_suspension_does_not_ring(
    harness, wren, otto, parties, is_caller_suspended
):
    async with harness.runtime.open_context() as context:
        user = await context.session.get(User, wren.id if is_caller_suspended else otto.id)
        await suspend_user(context, user, "Spam.")
        ring = asyncio.create_task(send_ring(parties.caller, parties.connection_id))
        await wait_until(harness.count_lock_waiters)

    assert await ring == "not_found"


async def test_suspension_erases_the_signals_cell(harness, wren):
    await start_signal(wren)

    await apply_action(harness, suspend_user, wren, "Spam.")

    [signal] = await harness.list_rows(Signal)
    assert (signal.active, signal.geohash6) == (False, None)


async def test_safety_plan_runs_through_a_suspension(harness, wren):
    await create_safety_plan(wren)
    await apply_action(harness, suspend_user, wren, "Spam.")

    await harness.advance_clock(minutes=MINUTES_UNTIL_ALERT)

    assert len(harness.list_messages(CONTACT_PHONE)) == 1


async def test_reinstated_member_is_active(harness, wren):
    await apply_action(harness, suspend_user, wren, "Spam.")

    await apply_action(harness, reinstate_user, wren)

    assert (await wren.get_profile())["status"] == "active"


async def test_deletion_ends_every_session(harness, wren):
    tablet = await harness.sign_in(wren.identifier)

    await wren.post("/me/deletion")

    assert (await tablet.get("/me")).status_code == 401


async def test_deletion_waits_for_an_open_safety_plan(wren):
    await create_safety_plan(wren)

    assert get_error(await wren.post("/me/deletion")) == (409, "deletion_blocked_by_safety_plan")


async def test_kept_account_is_not_purged(harness, wren):
    returning = await delete_and_sign_in(harness, wren)
    await harness.advance_clock(days=13)

    await returning.delete("/me/deletion")
    await harness.advance_clock(days=2)

    assert (await returning.get_profile())["status"] == "active"


async def test_suspension_survives_deleting_and_restoring(harness, wren):
    await apply_action(harness, suspend_user, wren, "Spam.")
    returning = await delete_and_sign_in(harness, wren)

    await returning.delete("/me/deletion")

    assert (await returning.get_profile())["status"] == "suspended"


async def test_suspended_member_stays_out_after_the_purge(harness, wren):
    await apply_action(harness, suspend_user, wren, "Spam.")
    await wren.post("/me/deletion")
    await harness.advance_clock(days=14)
    code = await request_web_code(harness, wren.identifier)

    response = await harness.anonymous.post(
        "/auth/verify", json={"identifier": wren.identifier, "code": code}
    )

    assert get_error(response) == (403, "identifier_banned")


async def test_web_page_deletes_the_account_with_a_code(harness, wren):
    code = await request_web_code(harness, " Wren@Example.com")

    await harness.anonymous.post(
        "/delete-account", data={"identifier": wren.identifier, "code": code}
    )

    [user] = await harness.list_rows(User)
    assert user.status == "deletionPending"


async def test_web_page_keeps_the_account_after_a_wrong_code(harness, wren):
    await request_web_code(harness, wren.identifier)

    response = await harness.anonymous.post(
        "/delete-account", data={"identifier": wren.identifier, "code": "0"}
    )

    assert "That code isn’t right" in response.text
    assert (await wren.get_profile())["status"] == "active"


async def test_web_page_starts_again_after_an_open_safety_plan(harness, wren):
    await create_safety_plan(wren)
    code = await request_web_code(harness, wren.identifier)

    response = await harness.anonymous.post(
        "/delete-account", data={"identifier": wren.identifier, "code": code}
    )

    assert "cancel your safety plan" in response.text
    assert "Send me a code" in response.text


async def test_web_page_says_how_long_a_limit_lasts(harness, wren):
    for _ in range(5):
        await request_web_code(harness, wren.identifier)

    response = await harness.anonymous.post(
        "/delete-account/code", data={"identifier": wren.identifier}
    )

    assert "Try again in 60 minutes." in response.text

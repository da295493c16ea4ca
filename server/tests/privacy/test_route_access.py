"""Walks the OpenAPI document, so that a new route is covered without being listed here."""

import logging
from io import BytesIO
from zipfile import ZipFile

import pytest

from porchlight.account_lifecycle.restrictions import suspend_user
from porchlight.users.models import User
from tests.support.gatherings import seat_guest, update_gathering
from tests.support.moderation import create_block
from tests.support.routes import OPERATIONS
from tests.support.scenario import ADDRESS, BIRTH_DATE, GATHERING_TEXT, MARKER, PHONE, PIN, SLOT
from tests.support.signals import CELL, list_nearby_signals, start_signal

ANONYMOUS_OPERATIONS = {"GET /health", "POST /auth/code", "POST /auth/verify"}

# What any member may do with a public gathering, a listing or a signal. Each DELETE here removes
# only the caller's own row.
STRANGER_OPERATIONS = {
    "GET /gatherings/{gathering_id}",
    "GET /gatherings/{gathering_id}/calendar.ics",
    "PUT /gatherings/{gathering_id}/invite",
    "DELETE /gatherings/{gathering_id}/invite",
    "DELETE /gatherings/{gathering_id}/seat-subscription",
    "GET /gatherings/{gathering_id}/invite-link",
    "DELETE /gatherings/{gathering_id}/selection-opt-in",
    "DELETE /gatherings/{gathering_id}/selections/{user_id}",
    "GET /listings/{listing_id}",
    "PUT /listings/{listing_id}/response",
    "DELETE /blocks/{user_id}",
}

PRIVATE_VALUES = [PHONE, BIRTH_DATE, CELL, f'"startMin":{SLOT["startMin"]}']
VENUE_VALUES = [ADDRESS, str(PIN["lat"])]


def read_text(response):
    if response.headers.get("content-type") != "application/zip":
        return response.text
    archive = ZipFile(BytesIO(response.content))
    return "".join(
        archive.read(name).decode() for name in archive.namelist() if name.endswith(".json")
    )


async def find_in_reads(viewer, ids, values):
    """Return the GET operations whose responses hold any of `values`."""
    return {
        operation.name
        for operation in OPERATIONS
        if operation.method == "GET"
        for response in await operation.send_requests(viewer, ids)
        if any(value in read_text(response) for value in values)
    }


async def test_anonymous_caller_is_refused_everywhere_but_sign_in(harness, scenario):
    open_operations = {
        operation.name
        for operation in OPERATIONS
        for response in await operation.send_requests(harness.anonymous, scenario.ids)
        if response.status_code != 401
    }

    assert open_operations == ANONYMOUS_OPERATIONS


async def test_stranger_is_refused_everything_but_public_actions(scenario, sable):
    unrefused_operations = {
        operation.name
        for operation in OPERATIONS
        if operation.path_names
        for response in await operation.send_requests(sable, scenario.ids)
        if response.status_code not in (403, 404, 409)
    }

    assert unrefused_operations == STRANGER_OPERATIONS


async def test_stranger_reads_nothing_private(scenario, sable):
    assert await find_in_reads(sable, scenario.ids, PRIVATE_VALUES + VENUE_VALUES) == set()


async def test_connection_and_guest_reads_no_personal_details(scenario):
    assert await find_in_reads(scenario.friend, scenario.ids, PRIVATE_VALUES) == set()


async def test_events_hold_nothing_private(harness, scenario, sable):
    socket = await harness.open_socket(sable)
    await list_nearby_signals(sable)
    hosted_id = scenario.ids["gathering_id"][1]

    await scenario.subject.delete("/me/signal")
    await start_signal(scenario.subject)
    await seat_guest(scenario.subject, sable, hosted_id)
    await update_gathering(scenario.subject, hosted_id, startDate="2027-03-09", **GATHERING_TEXT)

    assert await socket.list_received("signal:nearby")
    assert [value for value in PRIVATE_VALUES + VENUE_VALUES if value in str(socket.history)] == []


async def test_visible_member_appears_across_the_product(scenario):
    """Shows that the walk finds a member, so that the next test's empty result means something."""
    operations = await find_in_reads(scenario.friend, scenario.ids, [MARKER])

    assert operations >= {
        "GET /feed",
        "GET /agenda",
        "GET /listings",
        "GET /listing-responses",
        "GET /signals",
        "GET /connections",
        "GET /missed-calls",
        "GET /appointments",
        "GET /notifications",
        "GET /albums/{gathering_id}/photos",
        "GET /gatherings/{gathering_id}/guests",
        "GET /gatherings/{gathering_id}/announcements",
        "GET /gatherings/{gathering_id}/selections",
    }


async def block_friend(harness, scenario):
    await create_block(scenario.subject, scenario.friend.id)


async def block_subject(harness, scenario):
    await create_block(scenario.friend, scenario.subject.id)


async def suspend_subject(harness, scenario):
    async with harness.runtime.open_context() as context:
        await suspend_user(context, await context.session.get(User, scenario.subject.id), "Spam.")


async def delete_subject(harness, scenario):
    (await scenario.subject.post("/me/deletion")).raise_for_status()


@pytest.mark.parametrize(
    ("hide_subject", "expected_operations"),
    [
        # The export keeps the texts that the friend was already sent.
        (block_friend, {"GET /me/export"}),
        (block_subject, {"GET /me/export", "GET /blocks"}),
        # The notice that a gathering is cancelled quotes its title.
        (suspend_subject, {"GET /me/export", "GET /notifications"}),
        (delete_subject, {"GET /me/export", "GET /notifications"}),
    ],
)
async def test_hidden_member_is_absent_from_every_route(
    harness, scenario, hide_subject, expected_operations
):
    await hide_subject(harness, scenario)

    operations = await find_in_reads(scenario.friend, scenario.ids, [MARKER, scenario.subject.id])

    assert operations == expected_operations


@pytest.mark.parametrize(
    "hide_subject", [block_friend, block_subject, suspend_subject, delete_subject]
)
async def test_hidden_members_files_are_unreachable(harness, scenario, hide_subject):
    ids = {name: values[0] for name, values in scenario.ids.items()}
    paths = ["/albums/{gathering_id}/photos/{photo_id}/image", "/voicemails/{voicemail_id}/audio"]

    await hide_subject(harness, scenario)

    responses = [await scenario.friend.get(path.format(**ids)) for path in paths]
    assert [response.status_code for response in responses] == [404, 404]


@pytest.mark.parametrize(
    "hide_subject", [block_friend, block_subject, suspend_subject, delete_subject]
)
async def test_hidden_member_causes_no_event(harness, scenario, hide_subject):
    await hide_subject(harness, scenario)
    await list_nearby_signals(scenario.friend)
    socket = await harness.open_socket(scenario.friend)

    for operation in OPERATIONS:
        if operation.path_names:
            await operation.send_requests(scenario.subject, scenario.ids)
    await scenario.subject.put("/me/signal", json={"geohash": CELL})

    await socket.list_received("signal:nearby")
    assert MARKER not in str(socket.history)


async def test_server_logs_hold_nothing_private(harness, scenario, caplog):
    caplog.set_level(logging.INFO)
    harness.environment.sms_sender.is_down = True

    await harness.anonymous.post("/auth/code", json={"identifier": PHONE})
    await find_in_reads(scenario.subject, scenario.ids, [])
    await harness.advance_clock()

    # httpx is the test's own client.
    log = "\n".join(record.getMessage() for record in caplog.records if record.name != "httpx")
    assert "was not delivered" in log
    assert [
        value for value in [*PRIVATE_VALUES, MARKER, scenario.subject.token] if value in log
    ] == []

"""One member with a row in every table, for the tests that must cover the whole product.

Every text that the subject writes contains MARKER, so that it can be found wherever it ends up.
"""

from dataclasses import dataclass

from tests.support.albums import (
    add_opt_in,
    create_attended_gathering,
    select_attendee,
    upload_photo,
)
from tests.support.appointments import create_appointment
from tests.support.gatherings import create_gathering, create_request, post_announcement, seat_guest
from tests.support.harness import ApiClient
from tests.support.listings import create_listing, create_response
from tests.support.moderation import create_block, create_moderator, create_report
from tests.support.safety import create_safety_plan, post_plan_action
from tests.support.signals import create_wave, list_nearby_signals
from tests.support.voicemails import create_voicemail, insert_call

MARKER = "zinnia"
PHONE = "+447400123456"
BIRTH_DATE = "1983-11-29"
ADDRESS = f"71 {MARKER} Street"
PIN = {"lat": 52.49871, "lng": 13.40412}
SLOT = {"weekday": 2, "startMin": 1111, "endMin": 1222}

GATHERING_TEXT = {
    "title": f"{MARKER} supper",
    "description": f"{MARKER} soup",
    "rules": [f"{MARKER} rule"],
    "address": ADDRESS,
    "arrivalInstructions": f"Ring at {ADDRESS}",
    "pin": PIN,
}


@dataclass
class Scenario:
    subject: ApiClient
    friend: ApiClient
    """Shares something of each kind with the subject."""
    ids: dict[str, list[str]]
    """The ids that the two share, by the name of the path parameter that takes them."""


async def add_gatherings(harness, subject, friend, bystanders):
    attended_id = await create_attended_gathering(subject, friend, **GATHERING_TEXT)
    photo = await upload_photo(subject, attended_id)
    await upload_photo(friend, attended_id)

    hosted_id = await create_gathering(subject, startDate="2027-03-01", **GATHERING_TEXT)
    invite_path = await seat_guest(subject, friend, hosted_id)
    await post_announcement(subject, hosted_id, f"{MARKER} news")

    visited_id = await create_gathering(friend, startDate="2027-03-02")
    await create_request(friend, subject, visited_id)

    full_id = await create_gathering(friend, startDate="2027-03-03", capacity=2)
    for bystander in bystanders:
        await seat_guest(friend, bystander, full_id)
    await subject.put(f"/gatherings/{full_id}/seat-subscription")

    await harness.advance_clock(hours=4)
    await add_opt_in(subject, attended_id)
    await add_opt_in(friend, attended_id)
    await select_attendee(subject, attended_id, friend)
    return {
        "gathering_id": [attended_id, hosted_id, visited_id],
        "invite_id": [invite_path.rpartition("/")[2]],
        "photo_id": [photo["id"]],
    }


async def add_calls(harness, subject, friend, connection_id):
    await subject.put("/me/availability/slots", json={"slots": [SLOT]})
    await create_voicemail(harness, friend, subject)
    await subject.delete(f"/missed-calls/{await insert_call(harness, friend, subject)}")
    return {
        "voicemail_id": [await create_voicemail(harness, subject, friend)],
        "call_id": [await insert_call(harness, subject, friend)],
        "appointment_id": [await create_appointment(subject, connection_id, note=f"{MARKER} note")],
    }


async def add_listings(subject, friend):
    return {
        "listing_id": [await create_listing(subject, headline=f"{MARKER} seeks", body=MARKER)],
        "response_id": [await create_response(friend, subject, await create_listing(friend))],
    }


async def add_closed_safety_plan(subject):
    plan = await create_safety_plan(
        subject, memberName=MARKER, startAt="2027-01-14T17:00:00Z", checkInAt="2027-01-14T18:00:00Z"
    )
    await post_plan_action(subject, plan, "alert")
    await post_plan_action(subject, plan, "check-in")
    return {"plan_id": [plan["id"]]}


async def add_moderation(harness, subject, reporter, offender):
    await create_report(harness, subject, offender.id)
    await create_block(subject, offender.id)
    report = await create_report(harness, reporter, subject.id)
    await (await create_moderator(harness)).resolve_report(report, "warn", message="Be kind.")


async def create_scenario(harness):
    subject = await harness.create_member(MARKER, PHONE, bio=f"{MARKER} bio", birthDate=BIRTH_DATE)
    friend = await harness.create_member("friend")
    bystanders = [await harness.create_member(alias) for alias in ("first", "second")]
    # Before the connection exists, because selecting a connection stores nothing.
    gathering_ids = await add_gatherings(harness, subject, friend, bystanders)
    connection_id = await harness.create_connection(subject, friend)
    private_id = await create_gathering(friend, startDate="2027-03-04", visibility="invite")
    await friend.put(f"/gatherings/{private_id}/invitees/{subject.id}")
    ids = {
        "user_id": [subject.id],
        "connection_id": [connection_id],
        **gathering_ids,
        **await add_calls(harness, subject, friend, connection_id),
        **await add_listings(subject, friend),
        **await add_closed_safety_plan(subject),
        "signal_id": [await create_wave(subject, bystanders[0])],
    }
    await list_nearby_signals(subject)
    await add_moderation(harness, subject, *bystanders)
    return Scenario(subject, friend, ids)

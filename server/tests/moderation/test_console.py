import asyncio
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from porchlight.albums.models import AlbumPhoto
from porchlight.listings.models import Listing, ListingResponse
from porchlight.moderation.models import AuditEntry, Report, Severity
from porchlight.voicemails.models import Voicemail
from tests.support.gatherings import create_gathering, seat_guest
from tests.support.listings import create_listing
from tests.support.moderation import create_moderator, create_report, create_target, list_reports

QUEUE_HEADING = re.compile(r'<h2><a href="[^"]+">(.+?)</a></h2>')
MESSAGE = "Please keep to the community rules."


@pytest.fixture
async def moderator(harness):
    return await create_moderator(harness)


@pytest.fixture
async def report(harness, wren, otto):
    return await create_report(harness, wren, otto.id)


async def list_queue(moderator, path=""):
    return QUEUE_HEADING.findall(await moderator.read_page(path))


async def list_states(harness):
    return [report.state for report in await list_reports(harness)]


async def insert_reports(harness, report_count):
    async with harness.runtime.open_context() as context:
        context.session.add_all(
            Report(
                target_type="listing",
                target_id=uuid4(),
                severity=Severity.NORMAL,
                details="",
                evidence_alias=f"member{index}",
                evidence_text="Text",
                created_at=harness.now + timedelta(seconds=index),
            )
            for index in range(report_count)
        )


async def test_queue_groups_reports_by_target(harness, moderator, report, otto, sable):
    await create_report(harness, sable, otto.id, reason="scam")

    assert await list_queue(moderator) == ["Profile · otto"]
    assert "2 reports" in await moderator.read_page()


async def test_queue_is_ordered_by_severity_then_age(harness, moderator, wren, otto, sable):
    for reporter, target, reason in [
        (wren, otto, "scam"),
        (otto, wren, "other"),
        (wren, sable, "threat"),
    ]:
        await create_report(harness, reporter, target.id, reason=reason)
        await harness.advance_clock(minutes=1)

    assert await list_queue(moderator) == ["Profile · sable", "Profile · otto", "Profile · wren"]


async def test_queue_of_1000_reports_is_paged_in_three_statements(harness, moderator):
    await insert_reports(harness, 1000)

    with harness.record_statements() as statements:
        headings = await list_queue(moderator, "?page=40")

    assert headings == [f"Listing · member{index}" for index in range(975, 1000)]
    assert len(statements) == 3


async def test_queue_offers_no_dismissal_of_an_urgent_report(harness, moderator, wren, otto):
    await create_report(harness, wren, otto.id, reason="childSafety")

    assert 'value="dismiss"' not in await moderator.read_page()


async def test_page_past_the_end_shows_the_last_page(moderator, report):
    assert await list_queue(moderator, "?page=9") == ["Profile · otto"]


async def test_member_text_is_escaped(harness, moderator, wren, otto):
    report = await create_report(harness, wren, otto.id, details="<b>bold</b>")

    assert "&lt;b&gt;bold" in await moderator.read_page(f"/reports/{report.id}")


async def test_report_page_shows_no_identifier(moderator, report, wren, otto):
    page = await moderator.read_page(f"/reports/{report.id}")

    assert wren.identifier not in page
    assert otto.identifier not in page


async def test_report_page_shows_earlier_decisions(harness, moderator, report, wren, otto):
    await moderator.resolve_report(report, "warn", message=MESSAGE)
    next_report = await create_report(harness, wren, otto.id)

    assert MESSAGE in await moderator.read_page(f"/reports/{next_report.id}")


async def test_unknown_report_is_a_404_page(moderator):
    response = await moderator.open_page(f"/reports/{uuid4()}")

    assert response.status_code == 404
    assert "No longer available" in response.text


async def test_dismissal_closes_the_group(harness, moderator, report, otto, sable):
    newest = await create_report(harness, sable, otto.id)

    await moderator.resolve_report(newest, "dismiss")

    assert await list_states(harness) == ["dismissed", "dismissed"]


async def test_report_that_arrives_during_review_stays_open(
    harness, moderator, report, otto, sable
):
    await create_report(harness, sable, otto.id)

    await moderator.resolve_report(report, "dismiss")

    assert await list_states(harness) == ["dismissed", "open"]


async def test_warning_reaches_the_member(moderator, report, otto):
    await moderator.resolve_report(report, "warn", message=MESSAGE)

    profile = await otto.get_profile()
    assert (profile["status"], profile["warningReason"]) == ("active", MESSAGE)


async def test_suspension_restricts_the_member(moderator, report, otto):
    await moderator.resolve_report(report, "suspend", message=MESSAGE)

    profile = await otto.get_profile()
    assert (profile["status"], profile["suspensionReason"]) == ("suspended", MESSAGE)


async def test_suspension_without_a_message_changes_nothing(harness, moderator, report):
    response = await moderator.resolve_report(report, "suspend", message="  ")

    assert response.status_code == 422
    assert await list_states(harness) == ["open"]


async def test_suspended_member_is_listed(moderator, report, otto):
    await moderator.resolve_report(report, "suspend", message=MESSAGE)

    assert f"/console/members/{otto.id}" in await moderator.read_page("/suspended")


async def test_reinstatement_lifts_the_suspension(moderator, report, otto):
    await moderator.resolve_report(report, "suspend", message=MESSAGE)

    await moderator.submit_form(f"/members/{otto.id}/reinstate")

    assert (await otto.get_profile())["status"] == "active"


async def test_active_member_cannot_be_reinstated(moderator, otto):
    assert (await moderator.submit_form(f"/members/{otto.id}/reinstate")).status_code == 409


async def test_only_one_of_two_moderators_resolves_a_report(harness, moderator, report):
    colleague = await create_moderator(harness, "colleague@example.com")

    responses = await asyncio.gather(
        moderator.resolve_report(report, "warn", message=MESSAGE),
        colleague.resolve_report(report, "dismiss"),
    )

    assert sorted(response.status_code for response in responses) == [303, 409]
    assert len([entry for entry in await harness.list_rows(AuditEntry) if entry.report_id]) == 1


async def test_staff_cannot_resolve_a_report_about_themselves(harness, report, otto):
    moderator = await create_moderator(harness, otto.identifier)

    assert (await moderator.resolve_report(report, "dismiss")).status_code == 403


async def test_staff_cannot_read_who_reported_them(harness, report, otto):
    moderator = await create_moderator(harness, otto.identifier)

    assert (await moderator.open_page(f"/reports/{report.id}")).status_code == 403


async def test_queue_omits_reports_about_the_moderator(harness, report, otto, sable, wren):
    await create_report(harness, wren, sable.id)
    moderator = await create_moderator(harness, otto.identifier)

    assert await list_queue(moderator) == ["Profile · sable"]


async def test_staff_cannot_read_their_own_history(harness, report, otto):
    moderator = await create_moderator(harness, otto.identifier)

    assert (await moderator.open_page(f"/members/{otto.id}")).status_code == 403


async def test_staff_cannot_download_evidence_about_themselves(harness, wren, otto):
    voicemail_id = await create_target(harness, "voicemail", owner=otto, viewer=wren)
    report = await create_report(harness, wren, voicemail_id, "voicemail")
    moderator = await create_moderator(harness, otto.identifier)

    assert (await moderator.open_page(f"/reports/{report.id}/evidence")).status_code == 403


async def test_audit_log_names_the_moderator_and_the_decision(moderator, report):
    await moderator.resolve_report(report, "suspend", message=MESSAGE)

    newest_row = (await moderator.read_page("/audit")).split("<tr>")[2]

    for expected in ("moderator@example.com", "Suspended", "otto", MESSAGE):
        assert expected in newest_row


@pytest.mark.parametrize(
    ("target_type", "model"),
    [
        ("listing", Listing),
        ("listingResponse", ListingResponse),
        ("photo", AlbumPhoto),
        ("voicemail", Voicemail),
    ],
)
async def test_removal_deletes_the_content(harness, moderator, wren, otto, target_type, model):
    target_id = await create_target(harness, target_type, owner=otto, viewer=wren)
    report = await create_report(harness, wren, target_id, target_type)

    await moderator.resolve_report(report, "removeContent")

    assert await harness.list_rows(model) == []


@pytest.mark.parametrize(
    ("target_type", "media_type"), [("photo", "image/jpeg"), ("voicemail", "audio/mp4")]
)
async def test_evidence_file_outlives_the_content(
    harness, moderator, wren, otto, target_type, media_type
):
    target_id = await create_target(harness, target_type, owner=otto, viewer=wren)
    report = await create_report(harness, wren, target_id, target_type)
    await moderator.resolve_report(report, "removeContent")

    response = await moderator.open_page(f"/reports/{report.id}/evidence")

    assert (response.status_code, response.headers["content-type"]) == (200, media_type)


async def test_removal_clears_a_bio(moderator, report, otto):
    await moderator.resolve_report(report, "removeContent")

    assert (await otto.get_profile())["bio"] == ""


async def test_removal_cancels_and_clears_a_gathering(harness, moderator, wren, otto):
    gathering_id = await create_gathering(otto)
    await seat_guest(otto, wren, gathering_id)
    report = await create_report(harness, wren, gathering_id, "gathering")

    await moderator.resolve_report(report, "removeContent")

    gathering = await wren.get_json(f"/gatherings/{gathering_id}")
    assert (gathering["state"], gathering["title"]) == ("cancelled", "Removed by a moderator")


async def test_warning_can_also_remove_the_content(harness, moderator, wren, otto):
    report = await create_report(harness, wren, await create_listing(otto), "listing")

    await moderator.resolve_report(report, "warn", message=MESSAGE, should_remove_content="on")

    assert await harness.list_rows(Listing) == []

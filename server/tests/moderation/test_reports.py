import pytest

from porchlight.moderation.models import AuditEntry
from porchlight.users.models import User, UserStatus
from tests.support.appointments import create_appointment
from tests.support.gatherings import (
    GATHERING,
    create_gathering,
    post_announcement,
    request_invite,
    seat_guest,
)
from tests.support.harness import INACTIVE_STATUSES, create_idempotency_header, get_error
from tests.support.listings import LISTING, create_listing
from tests.support.moderation import (
    TARGET_TYPES,
    create_block,
    create_moderator,
    create_report,
    create_target,
    list_reports,
    post_report,
)
from tests.support.signals import start_signal


def get_evidence_path(harness, report):
    return harness.runtime.adapters.media_storage.get_path(report.evidence_key)


async def create_photo_report(harness, reporter, owner):
    photo_id = await create_target(harness, "photo", owner=owner, viewer=reporter)
    return await create_report(harness, reporter, photo_id, "photo")


@pytest.mark.parametrize("target_type", TARGET_TYPES)
async def test_report_after_a_block_keeps_evidence(harness, wren, otto, target_type):
    target_id = await create_target(harness, target_type, owner=otto, viewer=wren)
    await create_block(otto, wren.id)

    report = await create_report(harness, wren, target_id, target_type)

    assert str(report.reported_user_id) == otto.id
    assert report.evidence_text or get_evidence_path(harness, report).stat().st_size


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_inactive_member_can_be_reported(harness, wren, otto, status):
    await harness.update_user(otto, status=status)

    assert (await post_report(wren, otto.id)).status_code == 204


async def test_suspended_member_cannot_report(harness, wren, otto):
    await harness.update_user(wren, status=UserStatus.SUSPENDED)

    assert get_error(await post_report(wren, otto.id)) == (403, "account_restricted")


async def test_third_member_cannot_report_a_voicemail(harness, wren, otto, sable):
    voicemail_id = await create_target(harness, "voicemail", owner=otto, viewer=wren)

    assert get_error(await post_report(sable, voicemail_id, "voicemail")) == (404, "not_found")


async def test_evidence_outlives_the_listing(harness, wren, otto):
    listing_id = await create_listing(otto)
    await create_report(harness, wren, listing_id, "listing")

    (await otto.delete(f"/listings/{listing_id}")).raise_for_status()

    [report] = await list_reports(harness)
    assert report.evidence_text == f"{LISTING['headline']}\n\n{LISTING['body']}"


async def test_gathering_evidence_has_no_address(harness, wren, otto):
    report = await create_report(harness, wren, await create_gathering(otto), "gathering")

    assert GATHERING["address"] not in report.evidence_text


async def test_member_evidence_has_the_note_sent_to_the_reporter(harness, wren, otto, sable):
    await request_invite(otto, await create_gathering(wren), note="For wren")
    await request_invite(otto, await create_gathering(sable), note="For sable")

    report = await create_report(harness, wren, otto.id)

    assert "For wren" in report.evidence_text
    assert "For sable" not in report.evidence_text


async def test_appointment_note_is_captured_before_the_block_deletes_it(harness, wren, otto):
    await create_appointment(otto, await harness.create_connection(wren, otto), note="Come alone")

    report = await create_report(harness, wren, otto.id, shouldBlock=True)

    assert "Come alone" in report.evidence_text


@pytest.mark.parametrize("is_seated", [True, False])
async def test_announcements_are_evidence_only_for_a_guest(harness, wren, otto, is_seated):
    gathering_id = await create_gathering(otto)
    if is_seated:
        await seat_guest(otto, wren, gathering_id)
    await post_announcement(otto, gathering_id, "Bring cash")

    report = await create_report(harness, wren, gathering_id, "gathering")

    assert ("Bring cash" in report.evidence_text) == is_seated


async def test_signal_report_is_filed_against_the_member(harness, wren, otto):
    report = await create_report(harness, wren, await start_signal(otto), "signal")

    assert (report.target_type, str(report.target_id)) == ("user", otto.id)


@pytest.mark.parametrize(("should_block", "expected_count"), [(True, 1), (False, 0)])
async def test_report_blocks_only_when_asked(wren, otto, should_block, expected_count):
    await post_report(wren, otto.id, shouldBlock=should_block)

    assert len(await wren.get_items("/blocks")) == expected_count


async def test_retry_files_one_report(harness, wren, otto):
    headers = create_idempotency_header()
    await post_report(wren, otto.id, headers=headers)

    response = await post_report(wren, otto.id, headers=headers)

    assert response.status_code == 204
    assert len(await list_reports(harness)) == 1


async def test_report_past_the_daily_limit_is_refused(wren, otto):
    for _ in range(30):
        (await post_report(wren, otto.id)).raise_for_status()

    assert get_error(await post_report(wren, otto.id)) == (429, "report_limit")


async def test_report_survives_the_purge_of_both_members(harness, wren, otto):
    report = await create_report(harness, wren, otto.id)
    moderator = await create_moderator(harness)

    await harness.delete_rows(User)

    page = await moderator.read_page(f"/reports/{report.id}")
    assert "Reads on trams." in page
    assert "This account has been deleted." in page


async def test_open_report_does_not_expire(harness, wren, otto):
    await create_report(harness, wren, otto.id)

    await harness.advance_clock(days=400)

    assert len(await list_reports(harness)) == 1


async def test_report_and_its_file_are_deleted_180_days_after_resolution(harness, wren, otto):
    report = await create_photo_report(harness, wren, otto)
    await (await create_moderator(harness)).resolve_report(report, "dismiss")
    await harness.advance_clock(days=179)
    assert get_evidence_path(harness, report).exists()

    await harness.advance_clock(days=1)

    assert await list_reports(harness) == []
    assert not get_evidence_path(harness, report).exists()


async def test_audit_entries_are_deleted_after_a_year(harness):
    await create_moderator(harness)

    await harness.advance_clock(days=365)

    assert await harness.list_rows(AuditEntry) == []

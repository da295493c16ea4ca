import asyncio
from datetime import timedelta

import pytest

from porchlight.moderation.sweep import compile_terms, normalize_text, sweep_public_text
from tests.support.gatherings import create_gathering, update_gathering
from tests.support.harness import PROFILE
from tests.support.listings import LISTING, create_listing
from tests.support.moderation import create_moderator, list_reports

# The dev settings list "escort" and "crypto giveaway".
FLAGGED_TEXT = "Join my crypto giveaway"


async def run_sweep(harness):
    await harness.advance_clock()
    return await list_reports(harness)


@pytest.mark.parametrize(
    ("term", "text", "expected"),
    [
        ("escort", "An ESCORT.", True),
        ("escort", "es\u200bcort", True),
        ("escort", "\uff45scort", True),
        ("escort", "escorted home", False),
        ("crypto giveaway", "crypto\n giveaway", True),
        ("straße", "STRASSE", True),
        ("詐欺", "これは詐欺です", True),
        ("a.c", "abc", False),
    ],
)
def test_term_matching(term, text, expected):
    assert bool(compile_terms([term]).search(normalize_text(text))) == expected


def test_blank_terms_match_nothing():
    assert compile_terms(["", " "]) is None


async def test_sweep_queues_each_kind_of_public_text(harness, otto):
    await harness.update_user(otto, bio=FLAGGED_TEXT)
    await create_listing(otto, body=FLAGGED_TEXT)
    await create_gathering(otto, rules=[FLAGGED_TEXT])

    reports = await run_sweep(harness)

    assert [report.target_type for report in reports] == ["user", "listing", "gathering"]


async def test_sweep_suspends_nobody(harness, otto):
    await create_listing(otto, body=FLAGGED_TEXT)

    await run_sweep(harness)

    assert (await otto.get_json("/me"))["profile"]["status"] == "active"


async def test_sweep_skips_an_invite_only_gathering(harness, otto):
    await create_gathering(otto, description=FLAGGED_TEXT, visibility="invite")

    assert await run_sweep(harness) == []


async def pass_first_sweep(harness):
    """Leave a checkpoint that is later than every existing row."""
    await harness.advance_clock(minutes=5)
    assert await list_reports(harness) == []


async def test_sweep_finds_an_edit_to_each_kind_of_public_text(harness, otto):
    listing_id, gathering_id = await create_listing(otto), await create_gathering(otto)
    await pass_first_sweep(harness)

    await otto.put("/me/profile", json={**PROFILE, "alias": otto.alias, "bio": FLAGGED_TEXT})
    await otto.put(f"/listings/{listing_id}", json={**LISTING, "body": FLAGGED_TEXT})
    await update_gathering(otto, gathering_id, description=FLAGGED_TEXT)

    reports = await run_sweep(harness)
    assert [report.target_type for report in reports] == ["user", "listing", "gathering"]


async def test_sweep_does_not_read_unedited_text_again(harness, otto):
    await pass_first_sweep(harness)

    # Leaves `updated_at` as it is, so only a run that read every row would find this.
    await harness.update_user(otto, bio=FLAGGED_TEXT)

    assert await run_sweep(harness) == []


async def test_sweep_finds_an_edit_that_committed_after_a_run_began(harness, otto):
    await pass_first_sweep(harness)

    await harness.update_user(otto, bio=FLAGGED_TEXT, updated_at=harness.now - timedelta(seconds=5))

    assert len(await run_sweep(harness)) == 1


async def test_new_term_is_matched_against_existing_text(harness, otto, monkeypatch):
    await pass_first_sweep(harness)

    monkeypatch.setattr(harness.runtime.settings, "moderation_terms", ["trams"])

    assert [report.details for report in await run_sweep(harness)] == ["Matched: trams"]


async def test_pausing_a_listing_does_not_evade_the_sweep(harness, otto):
    listing_id = await create_listing(otto, body=FLAGGED_TEXT)
    await otto.post(f"/listings/{listing_id}/pause")
    await harness.advance_clock(minutes=5)

    await otto.post(f"/listings/{listing_id}/resume")

    assert len(await run_sweep(harness)) == 1


async def test_concurrent_sweeps_queue_a_text_once(harness, otto):
    await create_listing(otto, body=FLAGGED_TEXT)

    async def sweep():
        async with harness.runtime.open_context() as context:
            await sweep_public_text(context)

    await asyncio.gather(sweep(), sweep())

    assert len(await list_reports(harness)) == 1


async def test_dismissed_text_is_not_queued_again(harness, otto):
    await create_listing(otto, body=FLAGGED_TEXT)
    [report] = await run_sweep(harness)
    await (await create_moderator(harness)).resolve_report(report, "dismiss")

    assert [report.state for report in await run_sweep(harness)] == ["dismissed"]


async def test_console_shows_the_matched_term(harness, otto):
    await create_listing(otto, body=FLAGGED_TEXT)
    [report] = await run_sweep(harness)
    moderator = await create_moderator(harness)

    assert "Flagged term" in await moderator.read_page()
    assert "Matched: crypto giveaway" in await moderator.read_page(f"/reports/{report.id}")

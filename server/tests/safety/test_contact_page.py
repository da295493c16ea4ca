import pytest

from tests.support.safety import MINUTES_UNTIL_ALERT, create_safety_plan, post_plan_action


async def get_page_text(harness, plan):
    return (await harness.anonymous.get(plan["url"])).raise_for_status().text


async def test_page_shows_the_plan_without_a_login(harness, plan):
    page = await get_page_text(harness, plan)

    for expected_text in ("Coffee with juniper", "Corner café", "13:15 CET", 'href="tel:112"'):
        assert expected_text in page


@pytest.mark.parametrize(
    ("minutes", "expected_label"),
    [(0, "Timer running"), (60, "Check-in due"), (MINUTES_UNTIL_ALERT, "Check-in missed")],
)
async def test_status_follows_the_clock_even_if_no_job_runs(harness, plan, minutes, expected_label):
    harness.advance_clock_without_jobs(minutes=minutes)

    assert expected_label in await get_page_text(harness, plan)


@pytest.mark.parametrize(
    ("action", "expected_label"),
    [("alert", "Help requested"), ("check-in", "All clear"), ("cancel", "Cancelled")],
)
async def test_status_follows_the_action_of_the_member(harness, wren, plan, action, expected_label):
    await post_plan_action(wren, plan, action)

    assert expected_label in await get_page_text(harness, plan)


async def test_page_escapes_member_text(harness, wren):
    plan = await create_safety_plan(wren, memberName="<b>Renate</b>", location="<b>Café</b>")

    assert "<b>" not in await get_page_text(harness, plan)


async def test_page_does_not_reveal_the_account(harness, wren, plan):
    page = await get_page_text(harness, plan)

    assert wren.identifier not in page
    assert plan["id"] not in page


async def test_page_keeps_its_link_out_of_caches_referrers_and_search_engines(harness, plan):
    headers = (await harness.anonymous.get(plan["url"])).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex"


async def test_page_accepts_no_writes(harness, plan):
    assert (await harness.anonymous.post(plan["url"])).status_code == 405


async def test_link_expires_48_hours_after_closing_even_if_no_job_runs(harness, wren, plan):
    await post_plan_action(wren, plan, "check-in")
    harness.advance_clock_without_jobs(hours=48)

    response = await harness.anonymous.get(plan["url"])

    assert response.status_code == 404
    assert "This link has expired" in response.text


@pytest.mark.parametrize("link_token", ["unknown", "%00"])
async def test_unknown_link_looks_expired(harness, link_token):
    assert "This link has expired" in (await harness.anonymous.get(f"/plan/{link_token}")).text

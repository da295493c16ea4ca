import asyncio
import sys

import pytest

from tests.support.moderation import (
    ConsoleBrowser,
    create_moderator,
    create_report,
    grant_staff_access,
    list_reports,
)

EMAIL = "moderator@example.com"
UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"


def is_sign_in_redirect(response):
    return (response.status_code, response.headers.get("location")) == (303, "/console/sign-in")


async def run_staff_command(harness, *arguments):
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "porchlight.moderation.staff",
        *arguments,
        env={"DATABASE_URL": harness.runtime.settings.database_url, "PYTHONPATH": "src"},
    )
    return await process.wait()


@pytest.mark.parametrize(
    "path",
    [
        "",
        "/audit",
        "/suspended",
        f"/members/{UNKNOWN_ID}",
        f"/reports/{UNKNOWN_ID}",
        f"/reports/{UNKNOWN_ID}/evidence",
    ],
)
async def test_member_token_opens_no_console_page(wren, path):
    assert is_sign_in_redirect(await wren.get(f"/console{path}"))


async def test_visitor_with_a_csrf_token_cannot_resolve(harness, wren, otto):
    report = await create_report(harness, wren, otto.id)
    visitor = ConsoleBrowser(harness)
    await visitor.open_page("/sign-in")

    assert is_sign_in_redirect(await visitor.resolve_report(report, "dismiss"))


async def test_code_request_has_the_same_reply_for_non_staff(harness):
    await grant_staff_access(harness, EMAIL)
    browser = ConsoleBrowser(harness)

    staff_page = await browser.request_code(EMAIL)
    other_page = await browser.request_code("other@example.com")

    assert other_page.status_code == staff_page.status_code == 200
    assert other_page.text.replace("other@example.com", EMAIL) == staff_page.text


async def test_correct_code_gives_non_staff_no_session(harness):
    browser = ConsoleBrowser(harness)

    response = await browser.sign_in("other@example.com")

    assert response.status_code == 403
    assert is_sign_in_redirect(await browser.open_page(""))


async def test_wrong_code_is_explained(harness):
    browser = ConsoleBrowser(harness)
    await browser.request_code(EMAIL)

    response = await browser.submit_form("/verify", email=EMAIL, code="1")

    assert "That code isn’t right" in response.text


async def test_sign_in_replaces_the_cookie(harness):
    await grant_staff_access(harness, EMAIL)
    browser = ConsoleBrowser(harness)
    first_token = (await browser.open_page("/sign-in")).cookies["console_session"]

    response = await browser.sign_in(EMAIL)

    assert response.cookies["console_session"] != first_token
    assert "HttpOnly" in response.headers["set-cookie"]


async def test_session_expires_after_two_hours(harness):
    moderator = await create_moderator(harness)

    await harness.advance_clock(hours=2)

    assert is_sign_in_redirect(await moderator.open_page(""))


async def test_sign_out_invalidates_the_token(harness):
    moderator = await create_moderator(harness)
    cookie = f"console_session={moderator.client.cookies['console_session']}"

    await moderator.submit_form("/sign-out")

    assert is_sign_in_redirect(await harness.anonymous.get("/console", headers={"Cookie": cookie}))


@pytest.mark.parametrize("csrf_token", ["", "0" * 64, "é"])
async def test_decision_needs_the_csrf_token(harness, wren, otto, csrf_token):
    report = await create_report(harness, wren, otto.id)
    moderator = await create_moderator(harness)

    response = await moderator.resolve_report(report, "dismiss", csrf_token=csrf_token)

    assert response.status_code == 403
    assert (await list_reports(harness))[0].state == "open"


@pytest.mark.parametrize(
    "path",
    ["/sign-in", "/verify", "/sign-out", f"/members/{UNKNOWN_ID}/reinstate"],
)
async def test_other_forms_need_the_csrf_token(harness, path):
    moderator = await create_moderator(harness)

    response = await moderator.submit_form(path, email=EMAIL, csrf_token="")

    assert response.status_code == 403
    assert "That page was out of date" in response.text


async def test_grant_command_allows_sign_in(harness):
    browser = ConsoleBrowser(harness)

    assert await run_staff_command(harness, "grant", "Moderator@Example.com") == 0

    await browser.sign_in(EMAIL)
    assert "Report queue" in await browser.read_page()


async def test_revoke_command_ends_an_open_session(harness):
    moderator = await create_moderator(harness)

    assert await run_staff_command(harness, "revoke", EMAIL) == 0

    assert is_sign_in_redirect(await moderator.open_page(""))


async def test_revoke_command_fails_for_an_unknown_address(harness):
    assert await run_staff_command(harness, "revoke", EMAIL) == 2

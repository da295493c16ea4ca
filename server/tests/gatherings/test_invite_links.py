import pytest

from porchlight.gatherings.invite_codes import normalize_invite_code
from tests.support.gatherings import (
    GATHERING,
    HIDDEN_REASONS,
    MARKUP_TITLE,
    create_gathering,
    get_invite_code,
    grant_access,
    hide_member,
    post_announcement,
    redeem_code,
    seat_guest,
    update_gathering,
)
from tests.support.harness import get_error

UNKNOWN_CODE = "00000-00000"


@pytest.fixture
async def code(host, private_gathering_id):
    return await get_invite_code(host, private_gathering_id)


@pytest.mark.parametrize(
    "text",
    [
        "AB01C-DE234",
        " ab01c de234 ",
        "ABOlC\N{EN DASH}DE234",
        "ab\N{FULLWIDTH DIGIT ZERO}Icde234",
        "Come to “Soup” on Porchlight: https://example.com/invite/AB01C-DE234?from=chat",
        "porchlight://invite/AB01C-DE234",
    ],
)
def test_code_is_read_as_people_type_it(text):
    assert normalize_invite_code(text) == "AB01CDE234"


async def test_invite_only_gathering_is_not_found_without_the_code(wren, private_gathering_id):
    assert get_error(await wren.get(f"/gatherings/{private_gathering_id}")) == (404, "not_found")


async def test_code_reveals_the_gathering_without_its_venue(wren, code):
    detail = (await redeem_code(wren, code.lower())).json()

    assert (detail["title"], detail["venue"], detail["inviteState"]) == ("Soup night", None, None)


async def test_guest_cannot_read_an_invite_only_link(host, wren, private_gathering_id):
    await grant_access(host, wren, private_gathering_id)

    response = await wren.get(f"/gatherings/{private_gathering_id}/invite-link")

    assert get_error(response) == (403, "forbidden")


async def test_only_the_host_resets_the_link(wren, gathering_id):
    response = await wren.post(f"/gatherings/{gathering_id}/invite-link/reset")

    assert get_error(response) == (403, "forbidden")


async def test_reset_revokes_the_code(host, wren, private_gathering_id, code):
    await host.post(f"/gatherings/{private_gathering_id}/invite-link/reset")

    assert get_error(await redeem_code(wren, code)) == (422, "invalid_invite_code")


async def test_reset_keeps_seats_and_revokes_other_access(host, wren, otto, private_gathering_id):
    path = f"/gatherings/{private_gathering_id}"
    await grant_access(host, wren, private_gathering_id)
    await grant_access(host, otto, private_gathering_id)
    await seat_guest(host, otto, private_gathering_id)

    await host.post(f"{path}/invite-link/reset")

    assert (await otto.get(path)).status_code == 200
    assert (await wren.get(path)).status_code == 404


async def test_becoming_invite_only_revokes_the_public_code(host, wren, gathering_id):
    public_code = await get_invite_code(wren, gathering_id)

    await update_gathering(host, gathering_id, visibility="invite")

    assert get_error(await redeem_code(wren, public_code)) == (422, "invalid_invite_code")


async def test_code_of_an_ended_gathering_is_refused(harness, wren, code):
    await harness.advance_clock(days=1)

    assert get_error(await redeem_code(wren, code)) == (409, "gathering_closed")


@pytest.mark.parametrize("reason", HIDDEN_REASONS)
async def test_code_of_a_hidden_host_is_invalid(harness, host, wren, code, reason):
    await hide_member(harness, host, wren, reason)

    assert get_error(await redeem_code(wren, code)) == (422, "invalid_invite_code")


async def test_30_wrong_codes_lock_out_a_correct_one(wren, code):
    for _ in range(30):
        await redeem_code(wren, UNKNOWN_CODE)

    assert get_error(await redeem_code(wren, code)) == (429, "invite_code_limit")


@pytest.mark.parametrize("departure", ["withdrawal", "removal", "cancellation"])
async def test_former_guest_never_sees_the_address(
    host, wren, private_gathering_id, code, departure
):
    path = f"/gatherings/{private_gathering_id}"
    await redeem_code(wren, code)
    invite_path = await seat_guest(host, wren, private_gathering_id)
    await post_announcement(host, private_gathering_id, GATHERING["address"])
    member, method, departure_path = {
        "withdrawal": (wren, "DELETE", f"{path}/invite"),
        "removal": (host, "POST", f"{invite_path}/decline"),
        "cancellation": (host, "POST", f"{path}/cancel"),
    }[departure]

    (await member.request(method, departure_path)).raise_for_status()

    responses = [
        await redeem_code(wren, code),
        await wren.get(path),
        await wren.get(f"{path}/calendar.ics"),
        await wren.get(f"{path}/announcements"),
        await wren.get("/agenda", params={"section": "going"}),
    ]
    assert not any(GATHERING["address"] in response.text for response in responses)


async def test_landing_page_links_to_the_app(harness, code):
    page = await harness.anonymous.get(f"/invite/{code}")

    assert f'href="porchlight://invite/{code}"' in page.text


async def test_landing_page_of_an_invite_only_code_equals_an_unknown_one(harness, code):
    page = await harness.anonymous.get(f"/invite/{code}")
    unknown_page = await harness.anonymous.get(f"/invite/{UNKNOWN_CODE}")

    assert page.text.replace(code, UNKNOWN_CODE) == unknown_page.text


async def test_public_landing_page_omits_the_host_and_the_address(harness, host, gathering_id):
    page = await harness.anonymous.get(f"/invite/{await get_invite_code(host, gathering_id)}")

    assert GATHERING["title"] in page.text
    assert host.alias not in page.text
    assert GATHERING["address"] not in page.text


async def test_landing_page_escapes_the_title(harness, host):
    gathering_id = await create_gathering(host, title=MARKUP_TITLE)

    page = await harness.anonymous.get(f"/invite/{await get_invite_code(host, gathering_id)}")

    assert "&lt;b&gt;Soup&lt;/b&gt;" in page.text
    assert "<b>" not in page.text


async def test_truncated_link_is_not_found(harness):
    assert (await harness.anonymous.get("/invite/AB01C")).status_code == 404

import pytest

from porchlight.users.models import User
from tests.support.harness import PROFILE, SIGN_UP, get_error

TEEN_EMAIL = "teen@example.com"


async def post_sign_up(harness, identifier="lark@example.com", **overrides):
    client = await harness.sign_in(identifier)
    return await client.post("/me/profile", json={**SIGN_UP, "alias": "lark", **overrides})


async def verify_new_code(harness, identifier):
    await harness.anonymous.post("/auth/code", json={"identifier": identifier})
    code = harness.get_latest_code(identifier)
    return await harness.anonymous.post(
        "/auth/verify", json={"identifier": identifier, "code": code}
    )


async def test_member_may_join_on_the_eighteenth_birthday(harness):
    assert (await post_sign_up(harness, birthDate="2009-01-14")).status_code == 201


async def test_birthday_starts_in_the_members_time_zone(harness):
    response = await post_sign_up(harness, birthDate="2009-01-15", timeZone="Pacific/Auckland")

    assert response.status_code == 201


async def test_minor_gets_no_profile(harness):
    response = await post_sign_up(harness, birthDate="2009-01-15")

    assert get_error(response) == (403, "underage")
    assert await harness.list_rows(User) == []


async def test_minor_is_signed_out(harness):
    client = await harness.sign_in(TEEN_EMAIL)
    await client.post("/me/age-check", json={"birthDate": "2010-01-01", "timeZone": "UTC"})

    response = await client.post("/me/profile", json={**SIGN_UP, "alias": "lark"})

    assert get_error(response) == (401, "unauthenticated")


async def test_minor_cannot_try_another_date(harness):
    await post_sign_up(harness, TEEN_EMAIL, birthDate="2010-01-01")

    assert get_error(await verify_new_code(harness, TEEN_EMAIL)) == (403, "underage")


async def test_underage_ban_ends_after_180_days(harness):
    await post_sign_up(harness, TEEN_EMAIL, birthDate="2009-03-01")
    await harness.advance_clock(days=180)

    assert (await verify_new_code(harness, TEEN_EMAIL)).status_code == 200


async def test_future_birth_date_is_invalid_and_not_underage(harness):
    response = await post_sign_up(harness, birthDate="2090-05-17")

    assert get_error(response) == (422, "invalid_birth_date")


@pytest.mark.parametrize(
    ("alias", "code"),
    [
        ("MARK", "alias_taken"),
        (" Mark ", "alias_taken"),
        ("\uff2dark", "alias_taken"),
        ("Ma\u200brk", "alias_invisible_character"),
        ("M\u0430rk", "alias_mixed_scripts"),
    ],
)
async def test_lookalike_alias_is_refused_with_its_reason(harness, alias, code):
    await harness.create_member("Mark")

    assert (await post_sign_up(harness, alias=alias)).json()["code"] == code


@pytest.mark.parametrize("alias", ["Zoë", "さくら", "Наташа"])
async def test_alias_may_use_any_script(harness, alias):
    assert (await post_sign_up(harness, alias=alias)).json()["alias"] == alias


async def test_decomposed_alias_is_measured_and_stored_as_nfc(harness):
    response = await post_sign_up(harness, alias="e\u0308" * 20)

    assert response.json()["alias"] == "ë" * 20


async def test_decomposed_bio_is_measured_and_stored_as_nfc(wren):
    profile = {**PROFILE, "alias": "wren", "bio": "e\u0308" * 500}

    assert (await wren.put("/me/profile", json=profile)).json()["bio"] == "ë" * 500


async def test_decomposed_spelling_of_a_taken_alias_is_refused(harness):
    await harness.create_member("Zoë", "zoe@example.com")

    assert get_error(await post_sign_up(harness, alias="Zoe\u0308")) == (409, "alias_taken")


async def test_bio_length_counts_code_points(harness):
    assert (await post_sign_up(harness, bio="🍲" * 500)).json()["bio"] == "🍲" * 500


@pytest.mark.parametrize(
    "overrides",
    [
        {"bio": "a\x00b"},
        {"bio": "x" * 501},
        {"alias": "ab"},
        {"interests": ["books", "books"]},
        {"publicInterests": ["books", "tea"]},
        {"termsAccepted": False},
        {"timeZone": "Berlin"},
    ],
)
async def test_invalid_profile_is_refused(harness, overrides):
    assert get_error(await post_sign_up(harness, **overrides)) == (422, "invalid_input")


async def test_retried_sign_up_makes_one_profile(harness):
    first = await post_sign_up(harness)
    second = await post_sign_up(harness)

    assert first.json()["id"] == second.json()["id"]


async def test_member_may_change_the_case_of_their_own_alias(wren):
    response = await wren.put("/me/profile", json={**PROFILE, "alias": "Wren"})

    assert response.json()["alias"] == "Wren"


async def test_time_zone_follows_the_device(wren):
    await wren.put("/me/time-zone", json={"timeZone": "Asia/Tokyo"})

    assert (await wren.get_profile())["timeZone"] == "Asia/Tokyo"


async def test_session_without_a_profile_cannot_browse(harness):
    client = await harness.sign_in("lark@example.com")

    assert get_error(await client.get("/connections")) == (403, "profile_required")

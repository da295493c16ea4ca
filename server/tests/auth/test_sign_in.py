import pytest

from porchlight.auth.models import SignInChallenge
from tests.support.harness import get_error

EMAIL = "wren@example.com"
WRONG_CODE = "0"


async def post_code_request(harness, identifier=EMAIL, **extra):
    return await harness.anonymous.post("/auth/code", json={"identifier": identifier, **extra})


async def request_code(harness, identifier=EMAIL, **extra):
    response = await post_code_request(harness, identifier, **extra)
    return harness.get_latest_code(response.raise_for_status().json()["identifier"])


async def verify_code(harness, code, identifier=EMAIL, **extra):
    return await harness.anonymous.post(
        "/auth/verify", json={"identifier": identifier, "code": code, **extra}
    )


async def fail_verification(harness, count, identifier=EMAIL):
    return [await verify_code(harness, WRONG_CODE, identifier) for _ in range(count)][-1]


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        (EMAIL, " Wren@Example.COM "),
        ("+447400123456", "+44 07400 123456"),
        ("+447400123456", "+44 7400-123456"),
        ("+447400123456", "07400 123456"),
        ("+447400123456", "\u202a+44 (7400) 123456\u202c"),
    ],
)
async def test_each_spelling_reaches_one_account(harness, stored, typed):
    member = await harness.create_member("wren", stored)
    code = await request_code(harness, typed, region="GB")

    token = (await verify_code(harness, code, typed, region="GB")).json()["token"]

    account = await harness.create_client(token).get_json("/me")
    assert account["profile"]["id"] == member.id


@pytest.mark.parametrize(
    ("identifier", "code"),
    [("wren@", "invalid_email"), ("12345", "invalid_phone"), ("wren", "invalid_phone")],
)
async def test_malformed_identifier_names_its_cause(harness, identifier, code):
    assert get_error(await post_code_request(harness, identifier, region="GB")) == (422, code)


async def test_pasted_code_with_a_space_is_accepted(harness):
    code = await request_code(harness)

    assert (await verify_code(harness, f"{code[:3]} {code[3:]}")).status_code == 200


async def test_code_is_single_use(harness):
    code = await request_code(harness)
    await verify_code(harness, code)

    assert get_error(await verify_code(harness, code)) == (422, "code_expired")


async def test_code_expires_after_ten_minutes(harness):
    code = await request_code(harness)
    await harness.advance_clock(minutes=10)

    assert get_error(await verify_code(harness, code)) == (422, "code_expired")


async def test_only_a_hash_of_the_code_is_stored(harness):
    code = await request_code(harness)

    [challenge] = await harness.list_rows(SignInChallenge)
    assert len(challenge.code_hash) == 64
    assert code not in vars(challenge).values()


async def test_fifth_failure_locks_even_the_right_code(harness):
    code = await request_code(harness)
    await fail_verification(harness, 5)

    assert get_error(await verify_code(harness, code)) == (429, "sign_in_locked")


async def test_new_code_and_new_spelling_keep_the_failure_count(harness):
    await request_code(harness)
    await fail_verification(harness, 4)
    await request_code(harness)

    response = await fail_verification(harness, 1, " Wren@Example.COM ")

    assert get_error(response) == (429, "sign_in_locked")


async def test_lock_holds_until_the_fifteenth_minute_ends(harness):
    await request_code(harness)
    await fail_verification(harness, 5)

    await harness.advance_clock(minutes=15, seconds=-1)

    assert get_error(await post_code_request(harness)) == (429, "sign_in_locked")


async def test_lock_ends_after_fifteen_minutes(harness):
    await request_code(harness)
    await fail_verification(harness, 5)
    await harness.advance_clock(minutes=15)

    assert (await verify_code(harness, await request_code(harness))).status_code == 200


async def test_lock_leaves_existing_sessions_alone(harness, wren):
    await request_code(harness)
    await fail_verification(harness, 5)

    assert (await wren.get("/me")).status_code == 200


async def test_sixth_code_in_an_hour_is_refused(harness):
    for _ in range(5):
        await request_code(harness)

    assert get_error(await post_code_request(harness)) == (429, "code_limit")


async def test_codes_are_limited_per_client_address(harness, monkeypatch):
    monkeypatch.setattr(harness.runtime.settings, "hourly_codes_per_client_address", 1)
    await request_code(harness)

    response = await post_code_request(harness, "otto@example.com")

    assert get_error(response) == (429, "client_code_limit")


async def test_web_request_over_the_client_limit_does_not_count_for_the_identifier(
    harness, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(harness.runtime.settings, "hourly_codes_per_client_address", 1)
        await request_code(harness, "otto@example.com")
        for _ in range(5):
            await harness.anonymous.post("/delete-account/code", data={"identifier": EMAIL})

    assert (await post_code_request(harness)).status_code == 200


async def test_known_and_unknown_identifiers_get_the_same_reply(harness, wren):
    known = await post_code_request(harness, EMAIL)
    unknown = await post_code_request(harness, "lark@example.com")

    assert known.text.replace("wren", "lark") == unknown.text


async def test_mail_outage_is_reported(harness):
    harness.environment.email_sender.is_down = True

    assert get_error(await post_code_request(harness)) == (503, "code_not_sent")

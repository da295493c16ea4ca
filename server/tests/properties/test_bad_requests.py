"""No bad request may get a 5xx. The routes come from the OpenAPI document."""

import json
from urllib.parse import quote, urlencode
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from porchlight.app import create_api
from porchlight.appointments.models import Appointment
from porchlight.core.rate_limits import RateLimitHit
from porchlight.listings.models import Listing
from porchlight.safety.models import SafetyPlan
from tests.support.bad_requests import (
    BAD_CURSORS,
    BAD_NUMBERS,
    BAD_TEXTS,
    create_json_bodies,
    generate_mutations,
)
from tests.support.harness import create_idempotency_header
from tests.support.moderation import create_moderator, create_report
from tests.support.routes import OPERATIONS, QUERY_VALUES
from tests.support.safety import create_safety_plan

DESCRIPTIONS = {
    f"{method.upper()} {path}": description
    for path, descriptions in create_api().openapi()["paths"].items()
    for method, description in descriptions.items()
}
JSON_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if "application/json" in DESCRIPTIONS[operation.name].get("requestBody", {}).get("content", {})
]
BAD_PARAMETERS = [*BAD_TEXTS, *map(str, BAD_NUMBERS)]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe", b"[" * 5000, b"9" * 5000]

# Each lets a later request fail on a limit before it reaches the code under test.
LIMITING_MODELS = {
    "POST /appointments": Appointment,
    "POST /listings": Listing,
    "POST /safety-plans": SafetyPlan,
}

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children),
    max_leaves=4,
)


def encode_fields(fields):
    return urlencode(fields, errors="surrogatepass")


def list_failures(responses):
    return [
        f"{response.request.method} {response.url!s:.200} {response.request.read()[:600]}"
        for response in responses
        if response.is_server_error
    ]


def format_path(operation, ids):
    # The second gathering is upcoming, and hosted by the subject.
    values = {name: values[0] for name, values in ids.items()}
    return operation.path.format(**values | {"gathering_id": ids["gathering_id"][1]})


async def send_body(client, method, path, content, content_type="application/json"):
    # uvicorn closes a connection after a 500, which would fail the next request instead.
    headers = {"Content-Type": content_type, "Connection": "close", **create_idempotency_header()}
    return await client.request(method, path, content=content, headers=headers)


async def select_sender(harness, scenario, operation):
    if operation.name in ("POST /me/profile", "POST /me/age-check"):
        return await harness.sign_in(f"{uuid4()}@example.com")
    return scenario.friend if operation.name.endswith("/response") else scenario.subject


async def clear_limits(harness, operation):
    async with harness.runtime.open_context() as context:
        await context.session.execute(delete(RateLimitHit))
        if model := LIMITING_MODELS.get(operation.name):
            await context.session.execute(delete(model).where(model.created_at == harness.now))


async def test_bodies_are_valid_before_mutation(harness, scenario):
    """Otherwise validation would refuse every mutation before it reaches a service."""
    bodies = create_json_bodies(scenario)
    error_codes = {}
    for operation in JSON_OPERATIONS:
        sender = await select_sender(harness, scenario, operation)
        path, content = format_path(operation, scenario.ids), json.dumps(bodies[operation.name])
        response = await send_body(sender, operation.method, path, content)
        if response.status_code == 422:
            error_codes[operation.name] = response.json()["code"]

    assert "invalid_input" not in error_codes.values()


async def test_bad_json_value_gets_no_server_error(harness, scenario):
    bodies = create_json_bodies(scenario)
    times = {"startAt": "2027-01-14T17:00:00Z", "checkInAt": "2027-01-14T18:00:00Z"}
    responses = []
    for operation in JSON_OPERATIONS:
        if operation.name.endswith("/extend"):
            scenario.ids["plan_id"] = [(await create_safety_plan(scenario.subject, **times))["id"]]
        path = format_path(operation, scenario.ids)
        mutations = [json.dumps(body) for body in generate_mutations(bodies[operation.name])]
        sender = await select_sender(harness, scenario, operation)
        for content in [*MALFORMED_BODIES, *mutations]:
            responses.append(await send_body(sender, operation.method, path, content))
            if responses[-1].is_success or responses[-1].status_code == 403:
                await clear_limits(harness, operation)
                sender = await select_sender(harness, scenario, operation)

    assert list_failures(responses) == []


@settings(max_examples=60)
@given(operation=st.sampled_from(JSON_OPERATIONS), value=json_values, data=st.data())
async def test_generated_json_value_gets_no_server_error(scenario, operation, value, data):
    body = create_json_bodies(scenario)[operation.name]
    content = json.dumps({**body, data.draw(st.sampled_from(sorted(body))): value})
    path = format_path(operation, scenario.ids)

    assert list_failures([await send_body(scenario.subject, operation.method, path, content)]) == []


async def test_bad_query_parameter_gets_no_server_error(scenario):
    bad_values = {"cursor": [*BAD_CURSORS, "a\ud800b", "="], "limit": ["0", str(2**63), "nan"]}
    responses = [
        await send_body(
            scenario.subject,
            operation.method,
            f"{format_path(operation, scenario.ids)}?"
            + encode_fields(
                {name: QUERY_VALUES[name][0] for name in operation.query_names}
                | {parameter["name"]: value}
            ),
            b"",
        )
        for operation in OPERATIONS
        for parameter in DESCRIPTIONS[operation.name].get("parameters", [])
        if parameter["in"] == "query"
        for value in bad_values.get(parameter["name"], BAD_TEXTS)
    ]

    assert list_failures(responses) == []


async def test_bad_or_unknown_id_gets_no_server_error(wren):
    responses = [
        response
        for operation in OPERATIONS
        if operation.path_names
        for value in ("%00", str(uuid4()))
        for response in await operation.send_requests(
            wren, {name: [value] for name in operation.path_names}
        )
    ]

    assert list_failures(responses) == []


@pytest.mark.parametrize(
    "path", ["/voicemails", f"/albums/{uuid4()}/photos"], ids=["audio", "photo"]
)
async def test_malformed_multipart_body_gets_no_server_error(wren, path):
    part = b'--x\r\nContent-Disposition: form-data; name="%s"\r\n\r\n\xff\x00\r\n--x--\r\n'
    responses = [
        await send_body(wren, "POST", path, content, f"multipart/form-data{parameters}")
        for parameters in ("", "; boundary=x", "; boundary=x; charset=none")
        for content in (b"", b"--x\r\n\xff", part % b"file", part % b"audio", part % b"callId")
    ]

    assert list_failures(responses) == []


async def test_bad_token_gets_no_server_error(harness):
    responses = [
        await harness.anonymous.get(path, headers={name: prefix + token})
        for path, name, prefix in [
            ("/me", "Authorization", b"Bearer "),
            ("/console", "Cookie", b"console_session="),
        ]
        for token in (b"a.b.c", b"\xff.\xfe.\xfd", b"e30.e30.", b"W10.W10.W10")
    ]

    assert list_failures(responses) == []


async def test_bad_page_address_gets_no_server_error(harness, wren, otto):
    report = await create_report(harness, wren, otto.id)
    browser = await create_moderator(harness)
    console_paths = ["", "/suspended", "/audit", f"/reports/{report.id}", f"/members/{otto.id}"]
    prefixes = ["/invite/", "/plan/", "/static/", "/console/reports/", "/console/members/"]
    prefixes += [f"/console{path}?page=" for path in console_paths]

    responses = [
        await send_body(
            browser.client, "GET", prefix + quote(value, "", None, "surrogatepass"), b""
        )
        for prefix in prefixes
        for value in BAD_PARAMETERS
    ]

    assert list_failures(responses) == []


async def test_bad_form_field_gets_no_server_error(harness, wren, otto):
    report = await create_report(harness, wren, otto.id)
    browser = await create_moderator(harness)
    csrf_field = {"csrf_token": browser.csrf_token}
    email = "someone@example.com"
    forms = {
        "/delete-account/code": {"identifier": email},
        "/delete-account": {"identifier": email, "code": "123456"},
        "/console/sign-in": {**csrf_field, "email": email},
        "/console/verify": {**csrf_field, "email": email, "code": "123456"},
        f"/console/reports/{report.id}/resolve": {"message": "Hi", "page": "1", "outcome": "warn"}
        | csrf_field,
        f"/console/members/{otto.id}/reinstate": csrf_field,
        "/console/sign-out": csrf_field,
    }

    responses = [
        await send_body(
            browser.client,
            "POST",
            path,
            encode_fields({**fields, name: value}),
            "application/x-www-form-urlencoded",
        )
        for path, fields in forms.items()
        for name in fields
        for value in BAD_PARAMETERS
    ]

    assert list_failures(responses) == []

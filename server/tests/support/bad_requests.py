"""Derives bad requests from a valid one, by replacing one value at a time."""

import base64
import json
import re
from uuid import uuid4

from tests.support.appointments import CALL, MEETING
from tests.support.gatherings import GATHERING, KREUZBERG_ID
from tests.support.harness import PROFILE, SIGN_UP
from tests.support.listings import LISTING
from tests.support.routes import BODIES
from tests.support.safety import SAFETY_PLAN
from tests.support.scenario import GATHERING_TEXT, SLOT
from tests.support.signals import CELL

BAD_TEXTS = ["", "a\x00b", "a\ud800b", "../..", "Europe", "²①\u202e", "9" * 5000, "a\x00@b.de"]
BAD_NUMBERS = [-1, 2**31, 2**63, 10**400, float("nan"), float("inf")]
BAD_DATES = ["0001-01-01", "9999-12-31", "2027-02-30"]
BAD_TIMES = ["23:59:59.999999", "12:00+14:00", "24:00"]
BAD_INSTANTS = ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2027-01-14T20:00:00"]
BAD_CURSORS = [
    base64.urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
    for sort_key in [*([instant, str(uuid4())] for instant in BAD_INSTANTS), [], {}]
]


def list_bad_values(valid_value):
    if isinstance(valid_value, bool | dict | list | None):
        return [None, "a\ud800b"]
    if isinstance(valid_value, int | float):
        return BAD_NUMBERS
    if re.match(r"\d{4}-\d\d-\d\dT", valid_value):
        return BAD_INSTANTS
    if re.match(r"\d{4}-\d\d-\d\d$", valid_value):
        return BAD_DATES
    return BAD_TIMES if re.match(r"\d\d:\d\d$", valid_value) else BAD_TEXTS


def generate_mutations(value):
    """Yield copies of a JSON `value`, each with one part replaced."""
    yield from list_bad_values(value)
    if isinstance(value, dict):
        for name, item in value.items():
            yield from ({**value, name: mutation} for mutation in generate_mutations(item))
    elif isinstance(value, list) and value:
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(value[0]))


def create_json_bodies(scenario):
    """Return a valid body for each operation that takes JSON."""
    gathering = {**GATHERING, **GATHERING_TEXT, "startDate": "2027-03-01"}
    sign_in = {"identifier": "0151 23456789", "region": "DE"}
    target = {"targetType": "user", "targetId": str(uuid4())}
    times = {"startAt": "2027-01-14T17:00:00Z", "checkInAt": "2027-01-14T18:00:00Z"}
    return {name: body["json"] for name, body in BODIES.items() if "json" in body} | {
        "POST /appointments": {
            **CALL,
            **MEETING,
            "connectionId": scenario.ids["connection_id"][0],
        },
        "POST /auth/code": sign_in,
        "POST /auth/verify": {**sign_in, "code": "123456"},
        "POST /blocks": target,
        "POST /gatherings": gathering,
        "POST /invite-codes/redeem": {"code": "ABCDEFGH"},
        "POST /listings": LISTING,
        "POST /me/age-check": {"timeZone": "Europe/Berlin", "birthDate": "1990-05-17"},
        "POST /me/profile": {**SIGN_UP, "alias": "newcomer"},
        "POST /notifications/read": {"target": "gathering", "targetId": str(uuid4())},
        "POST /reports": {
            **target,
            "targetId": scenario.friend.id,
            "reason": "harassment",
            "details": "Rude.",
        },
        "POST /safety-plans": {**SAFETY_PLAN, **times, "localityId": KREUZBERG_ID},
        "PUT /gatherings/{gathering_id}": gathering,
        "PUT /me/availability/mode": {"callMode": "anytime"},
        "PUT /me/availability/slots": {"slots": [SLOT]},
        "PUT /me/profile": {**PROFILE, "alias": "renamed"},
        "PUT /me/signal": {"geohash": CELL},
        "PUT /me/time-zone": {"timeZone": "Europe/Berlin"},
    }

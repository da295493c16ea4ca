"""Builds a valid request for each operation in the OpenAPI document."""

import re
from dataclasses import dataclass
from itertools import product

from porchlight.app import create_api
from tests.support.albums import create_image
from tests.support.gatherings import GATHERING
from tests.support.harness import create_idempotency_header
from tests.support.listings import LISTING
from tests.support.signals import CELL

RULES_ACCEPTANCE = {"rulesAccepted": True, "rulesVersion": 1}

QUERY_VALUES = {
    "geohash": [CELL],
    "radiusKm": [25],
    "query": ["Berlin"],
    "kind": ["date", "friend"],
    "section": ["going", "hosting", "past"],
    "isSeated": [True, False],
}

# For the operations that take both a path parameter and a body.
BODIES = {
    "PUT /gatherings/{gathering_id}": {"json": GATHERING},
    "PUT /gatherings/{gathering_id}/invite": {"json": RULES_ACCEPTANCE},
    "PUT /gatherings/{gathering_id}/rules-acceptance": {"json": RULES_ACCEPTANCE},
    "POST /gatherings/{gathering_id}/announcements": {"json": {"body": "Hello"}},
    "POST /gatherings/{gathering_id}/duplicate": {
        "json": {"gathering": {**GATHERING, "startDate": "2027-04-01"}, "invitesPastGuests": True}
    },
    "POST /albums/{gathering_id}/photos": {"files": {"file": ("photo.jpg", create_image())}},
    "PUT /listings/{listing_id}": {"json": LISTING},
    "PUT /listings/{listing_id}/response": {"json": {"text": "Hello"}},
    "POST /safety-plans/{plan_id}/extend": {"json": {"checkInAt": "2027-01-14T20:00:00Z"}},
    "POST /signals/{signal_id}/waves": {"json": {"line": "hello"}},
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    query_names: list[str]

    @property
    def name(self):
        return f"{self.method} {self.path}"

    @property
    def path_names(self):
        return re.findall(r"{(\w+)}", self.path)

    async def send_requests(self, client, ids):
        """Send one request for each combination of ids and required query values."""
        return [
            await client.request(
                self.method,
                self.path.format(**dict(zip(self.path_names, path_values, strict=True))),
                params=dict(zip(self.query_names, query_values, strict=True)),
                headers=create_idempotency_header(),
                **BODIES.get(self.name, {}),
            )
            for path_values in product(*(ids[name] for name in self.path_names))
            for query_values in product(*(QUERY_VALUES[name] for name in self.query_names))
        ]


def list_required_query_names(description):
    parameters = description.get("parameters", [])
    return [item["name"] for item in parameters if item["in"] == "query" and item["required"]]


OPERATIONS = [
    Operation(method.upper(), path, list_required_query_names(description))
    for path, descriptions in create_api().openapi()["paths"].items()
    for method, description in descriptions.items()
]

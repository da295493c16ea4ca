"""Adds the error codes and the socket events to FastAPI's OpenAPI document."""

from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from porchlight.core.errors import collect_error_codes
from porchlight.realtime.events import ClientEvent, ServerEvent

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def describe_events(
    map_name: str, event_classes: Sequence[type[ServerEvent] | type[ClientEvent]]
) -> dict[str, Any]:
    """Return each payload's schema, and one named `map_name` from event name to payload."""
    ordered_classes = sorted(event_classes, key=lambda event_class: event_class.event_name)
    references, definitions = models_json_schema(
        [(event_class, "serialization") for event_class in ordered_classes],
        ref_template=REFERENCE_TEMPLATE,
    )
    payloads = {
        event_class.event_name: references[event_class, "serialization"]
        for event_class in ordered_classes
    }
    event_map = {"type": "object", "properties": payloads, "required": list(payloads)}
    return {**definitions.get("$defs", {}), map_name: event_map}


def build_openapi_document(api: FastAPI) -> dict[str, Any]:
    document = api.openapi()
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(collect_error_codes())}
    schemas["ErrorResponse"]["properties"]["code"] = {
        "$ref": REFERENCE_TEMPLATE.format(model="ErrorCode")
    }
    schemas.update(describe_events("ServerEvents", ServerEvent.__subclasses__()))
    schemas.update(describe_events("ClientEvents", ClientEvent.__subclasses__()))
    return document

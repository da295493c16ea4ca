from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from porchlight.core.schemas import CountryCode, Schema, limit_text
from porchlight.safety.models import SafetyPlanState

Instant = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class SafetyPlanInput(Schema):
    description: Annotated[str, limit_text(120)]
    location: Annotated[str, limit_text(280)]
    start_at: Instant
    check_in_at: Instant
    member_name: Annotated[str, limit_text(40)]
    contact_name: Annotated[str, limit_text(40)]
    contact_phone: Annotated[str, limit_text(32)]
    region: CountryCode | None
    """The device's region, for a `contact_phone` in national format."""
    locality_id: int | None
    """Selects the emergency number on the contact's page. Without it, `region` does."""


class SafetyPlanExtension(Schema):
    check_in_at: Instant


class AlertDelivery(StrEnum):
    PENDING = "pending"
    FAILING = "failing"
    SENT = "sent"


class SafetyPlanDetail(Schema):
    id: UUID
    state: SafetyPlanState
    description: str
    location: str
    start_at: datetime
    check_in_at: datetime
    alert_at: datetime
    created_at: datetime
    emergency_number: str
    member_name: str
    contact_name: str
    contact_phone: str
    url: str
    alert_delivery: AlertDelivery | None


class OpenSafetyPlan(Schema):
    plan: SafetyPlanDetail | None

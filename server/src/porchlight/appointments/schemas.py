from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, model_validator

from porchlight.appointments.models import Appointment, AppointmentKind, AppointmentState
from porchlight.core.schemas import Schema, limit_text
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile


class AppointmentInput(Schema):
    connection_id: UUID
    kind: AppointmentKind
    start_at: AwareDatetime
    location: Annotated[str, limit_text(200)] | None
    note: Annotated[str, limit_text(280, min_length=0)]

    @model_validator(mode="after")
    def check_location(self) -> Self:
        if (self.kind == AppointmentKind.MEETING) != (self.location is not None):
            raise ValueError("location is required for kind=meeting, and null for kind=call")
        return self


class AppointmentDetail(Schema):
    id: UUID
    connection_id: UUID
    other_member: PublicProfile
    is_proposer: bool
    kind: AppointmentKind
    state: AppointmentState
    start_at: datetime
    end_at: datetime
    location: str | None
    note: str


def serialize_appointment(appointment: Appointment, other_user: User) -> AppointmentDetail:
    return AppointmentDetail(
        id=appointment.id,
        connection_id=appointment.connection_id,
        other_member=PublicProfile.model_validate(other_user),
        is_proposer=appointment.proposer_id != other_user.id,
        kind=appointment.kind,
        state=appointment.state,
        start_at=appointment.start_at,
        end_at=appointment.end_at,
        location=appointment.location,
        note=appointment.note,
    )

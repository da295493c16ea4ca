from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.demo.members import TIME_ZONE, Members
from porchlight.appointments.models import AppointmentKind
from porchlight.appointments.schemas import AppointmentInput
from porchlight.appointments.service import accept_appointment, propose_appointment
from porchlight.connections.service import find_connection_between
from porchlight.core.context import Context

# Proposer, days ahead, time, location, note, whether wren has accepted.
APPOINTMENTS = [
    ("juniper", 2, time(18, 30), None, "Before my shift? I’ve finished the book.", False),
    ("otto_b", 4, time(11), "The kiosk at Treptower Park", "I’ll bring binoculars.", True),
]


async def seed_appointments(context: Context, members: Members) -> None:
    wren = members["wren"]
    time_zone = ZoneInfo(TIME_ZONE)
    today = context.now.astimezone(time_zone).date()
    for alias, day_count, start_time, location, note, is_accepted in APPOINTMENTS:
        connection = await find_connection_between(context, wren.id, members[alias].id)
        assert connection
        values = AppointmentInput(
            connection_id=connection.id,
            kind=AppointmentKind.MEETING if location else AppointmentKind.CALL,
            start_at=datetime.combine(today + timedelta(days=day_count), start_time, time_zone),
            location=location,
            note=note,
        )
        appointment = await propose_appointment(context, members[alias], uuid4(), values)
        if is_accepted:
            await accept_appointment(context, wren, appointment.id)

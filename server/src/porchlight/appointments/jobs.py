from datetime import timedelta

from sqlalchemy import delete

from porchlight.appointments.models import Appointment
from porchlight.calls.models import ONE_OFF_SLOT_DURATION, ScheduleSlot
from porchlight.core.context import Context
from porchlight.core.jobs import Job

RETENTION = timedelta(days=30)


async def delete_old_appointments(context: Context) -> None:
    await context.session.execute(
        delete(Appointment).where(Appointment.end_at <= context.now - RETENTION)
    )
    await context.session.execute(
        delete(ScheduleSlot).where(ScheduleSlot.starts_at <= context.now - ONE_OFF_SLOT_DURATION)
    )


JOBS = [Job(delete_old_appointments, interval_seconds=3600)]

"""The notifications that appointments send. None names the location or quotes the note."""

from porchlight.appointments.models import Appointment, AppointmentState
from porchlight.notifications.models import NotificationTarget
from porchlight.notifications.service import NotificationContent
from porchlight.users.models import User

TEMPLATES = {
    AppointmentState.PROPOSED: ("How about a {kind}?", "{alias} suggested a time for a {kind}."),
    AppointmentState.ACCEPTED: ("Your {kind} is on", "{alias} said yes to your {kind}."),
    AppointmentState.DECLINED: ("Not this time", "{alias} can’t make the {kind} you suggested."),
    AppointmentState.CANCELLED: ("A {kind} is off", "{alias} cancelled a {kind} with you."),
}


def create_state_notice(appointment: Appointment, actor: User) -> NotificationContent:
    title, body = (
        template.format(kind=appointment.kind, alias=actor.alias)
        for template in TEMPLATES[appointment.state]
    )
    return NotificationContent(
        title, body, NotificationTarget.CONNECTION, appointment.connection_id, actor_id=actor.id
    )

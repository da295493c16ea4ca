from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import Select, and_, delete, or_

from porchlight.appointments.errors import (
    AppointmentClosedError,
    AppointmentInPastError,
    AppointmentLimitError,
    AppointmentTooDistantError,
)
from porchlight.appointments.models import Appointment, AppointmentKind, AppointmentState
from porchlight.appointments.notices import create_state_notice
from porchlight.appointments.schemas import (
    AppointmentDetail,
    AppointmentInput,
    serialize_appointment,
)
from porchlight.calls.models import ONE_OFF_SLOT_DURATION, ScheduleSlot
from porchlight.connections.models import Connection
from porchlight.connections.service import get_connection, select_connections
from porchlight.core.context import Context
from porchlight.core.errors import ForbiddenError, NotFoundError
from porchlight.core.pagination import Page, PageRequest
from porchlight.core.rate_limits import RateLimit
from porchlight.notifications.service import notify_user, notify_user_on_all_channels
from porchlight.realtime.events import StateChangedEvent, emit_to_user
from porchlight.users.models import CallMode, User
from porchlight.users.visibility import lock_user_pair

DURATIONS = {
    AppointmentKind.CALL: ONE_OFF_SLOT_DURATION,
    AppointmentKind.MEETING: timedelta(hours=2),
}
MAX_LEAD_TIME = timedelta(days=365)
PROPOSAL_LIMIT = RateLimit(20, timedelta(days=1), AppointmentLimitError)


def select_appointments(viewer: User) -> Select[Appointment, User]:
    """Select the appointments of the viewer's visible connections, each with the other member."""
    return (
        select_connections(viewer.id)
        .join(Appointment, Appointment.connection_id == Connection.id)
        .with_only_columns(Appointment, User)
    )


async def list_appointments(
    context: Context, viewer: User, connection_id: UUID | None, page: PageRequest
) -> Page[AppointmentDetail]:
    statement = select_appointments(viewer).where(
        or_(
            and_(
                Appointment.state == AppointmentState.PROPOSED, Appointment.start_at > context.now
            ),
            and_(Appointment.state == AppointmentState.ACCEPTED, Appointment.end_at > context.now),
        )
    )
    if connection_id:
        statement = statement.where(Appointment.connection_id == connection_id)
    rows = await context.session.execute(
        page.apply(statement, Appointment.start_at, Appointment.id)
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.Appointment.start_at, row.Appointment.id),
        lambda row: serialize_appointment(*row),
    )


async def propose_appointment(
    context: Context, proposer: User, appointment_id: UUID, values: AppointmentInput
) -> AppointmentDetail:
    _, invitee = await get_connection(context, proposer, values.connection_id)
    await lock_user_pair(context, proposer.id, invitee.id)
    # A block or a removal may have committed while this transaction waited for the lock.
    await get_connection(context, proposer, values.connection_id)
    if existing := await context.session.get(Appointment, appointment_id):
        return serialize_appointment(existing, invitee)

    if values.start_at <= context.now:
        raise AppointmentInPastError(
            f"startAt={values.start_at} is not in the future", field="startAt"
        )
    if values.start_at > context.now + MAX_LEAD_TIME:
        raise AppointmentTooDistantError(
            f"startAt is more than max_days={MAX_LEAD_TIME.days} ahead", field="startAt"
        )
    await PROPOSAL_LIMIT.consume(context, proposer.id)

    appointment = Appointment(
        id=appointment_id,
        connection_id=values.connection_id,
        proposer_id=proposer.id,
        kind=values.kind,
        state=AppointmentState.PROPOSED,
        start_at=values.start_at,
        end_at=values.start_at + DURATIONS[values.kind],
        location=values.location,
        note=values.note,
        created_at=context.now,
    )
    context.session.add(appointment)
    notify_user(context, invitee.id, create_state_notice(appointment, proposer))
    return serialize_appointment(appointment, invitee)


async def get_appointment(
    context: Context, viewer: User, appointment_id: UUID
) -> tuple[Appointment, User]:
    """Return the appointment as it is stored now, and the other member."""
    result = await context.session.execute(
        select_appointments(viewer)
        .where(Appointment.id == appointment_id)
        .execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"appointment_id={appointment_id} not found")
    appointment, other_user = row
    return appointment, other_user


async def lock_appointment(
    context: Context, viewer: User, appointment_id: UUID
) -> tuple[Appointment, User]:
    _, other_user = await get_appointment(context, viewer, appointment_id)
    await lock_user_pair(context, viewer.id, other_user.id)
    return await get_appointment(context, viewer, appointment_id)


def answer_proposal(
    context: Context, appointment: Appointment, invitee: User, state: AppointmentState
) -> None:
    if appointment.proposer_id == invitee.id:
        raise ForbiddenError(f"appointment_id={appointment.id} was proposed by the caller")
    if appointment.state != AppointmentState.PROPOSED or appointment.start_at <= context.now:
        raise AppointmentClosedError(f"appointment_id={appointment.id} is not an open proposal")
    appointment.state = state
    notify_user(context, appointment.proposer_id, create_state_notice(appointment, invitee))
    emit_to_user(context, invitee.id, StateChangedEvent())


def derive_slot_id(appointment: Appointment, user: User) -> UUID:
    """Derive a one-off slot's id, so that cancelling deletes only this appointment's slots."""
    return uuid5(appointment.id, str(user.id))


async def accept_appointment(context: Context, invitee: User, appointment_id: UUID) -> None:
    appointment, proposer = await lock_appointment(context, invitee, appointment_id)
    if appointment.state == AppointmentState.ACCEPTED:
        return
    answer_proposal(context, appointment, invitee, AppointmentState.ACCEPTED)
    if appointment.kind == AppointmentKind.CALL:
        context.session.add_all(
            ScheduleSlot(
                id=derive_slot_id(appointment, user),
                user_id=user.id,
                connection_id=appointment.connection_id,
                starts_at=appointment.start_at,
            )
            for user in (invitee, proposer)
            if user.call_mode == CallMode.SCHEDULED
        )


async def decline_appointment(context: Context, invitee: User, appointment_id: UUID) -> None:
    appointment, _ = await lock_appointment(context, invitee, appointment_id)
    if appointment.state != AppointmentState.DECLINED:
        answer_proposal(context, appointment, invitee, AppointmentState.DECLINED)


async def cancel_appointment(context: Context, user: User, appointment_id: UUID) -> None:
    appointment, other_user = await lock_appointment(context, user, appointment_id)
    if appointment.state in (AppointmentState.CANCELLED, AppointmentState.DECLINED):
        return
    if appointment.end_at <= context.now:
        raise AppointmentClosedError(f"appointment_id={appointment.id} has ended")

    was_accepted = appointment.state == AppointmentState.ACCEPTED
    appointment.state = AppointmentState.CANCELLED
    slot_ids = [derive_slot_id(appointment, member) for member in (user, other_user)]
    await context.session.execute(delete(ScheduleSlot).where(ScheduleSlot.id.in_(slot_ids)))
    notice = create_state_notice(appointment, user)
    if was_accepted:
        notify_user_on_all_channels(context, other_user, notice)
    else:
        notify_user(context, other_user.id, notice)
    emit_to_user(context, user.id, StateChangedEvent())

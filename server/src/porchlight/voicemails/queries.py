"""What the recipient reads. Each query hides the calls of a member who is not visible."""

from uuid import UUID

from sqlalchemy import Select, and_, exists, func, or_, select

from porchlight.calls.models import UNANSWERED_STATES, Call, CallState
from porchlight.connections.models import Connection
from porchlight.connections.service import is_connection_between
from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.core.pagination import Page, PageRequest
from porchlight.users.models import User
from porchlight.users.schemas import PublicProfile
from porchlight.users.visibility import is_visible_to
from porchlight.voicemails.models import CallDismissal, Voicemail
from porchlight.voicemails.schemas import MissedCall, VoicemailDetail


def select_received_voicemails(recipient: User) -> Select[Voicemail]:
    return (
        select(Voicemail)
        .join(User, User.id == Voicemail.from_id)
        .where(Voicemail.to_id == recipient.id, is_visible_to(recipient.id))
    )


async def get_received_voicemail(
    context: Context, recipient: User, voicemail_id: UUID
) -> Voicemail:
    voicemail = await context.session.scalar(
        select_received_voicemails(recipient).where(Voicemail.id == voicemail_id)
    )
    if voicemail is None:
        raise NotFoundError(f"voicemail_id={voicemail_id} not found")
    return voicemail


async def count_unheard_voicemails(context: Context, recipient: User) -> int:
    unheard = select_received_voicemails(recipient).where(~Voicemail.heard).subquery()
    return (await context.session.execute(select(func.count()).select_from(unheard))).scalar_one()


def serialize_missed_call(
    call: Call, caller: User, voicemail: Voicemail | None, connection_id: UUID | None
) -> MissedCall:
    return MissedCall(
        id=call.id,
        caller=PublicProfile.model_validate(caller),
        connection_id=connection_id,
        started_at=call.started_at,
        voicemail=VoicemailDetail.model_validate(voicemail) if voicemail else None,
    )


async def list_missed_calls(context: Context, callee: User, page: PageRequest) -> Page[MissedCall]:
    """List missed calls, and declined calls that have a voicemail, newest first."""
    is_dismissed = exists().where(CallDismissal.call_id == Call.id)
    # Not `Call.connection_id`: the pair may have been disconnected and connected again.
    is_current_connection = is_connection_between(Call.caller_id, Call.callee_id)
    statement = (
        select(Call, User, Voicemail, Connection.id)
        .select_from(Call)
        .join(User, User.id == Call.caller_id)
        .outerjoin(Voicemail, Voicemail.call_id == Call.id)
        .outerjoin(Connection, is_current_connection)
        .where(
            Call.callee_id == callee.id,
            Call.state.in_(UNANSWERED_STATES),
            is_visible_to(callee.id),
            or_(Voicemail.id.is_not(None), and_(Call.state == CallState.MISSED, ~is_dismissed)),
        )
    )
    rows = await context.session.execute(
        page.apply(statement, Call.started_at, Call.id, descending=True)
    )
    return page.create_page(
        rows.all(),
        lambda row: (row.Call.started_at, row.Call.id),
        lambda row: serialize_missed_call(*row),
    )

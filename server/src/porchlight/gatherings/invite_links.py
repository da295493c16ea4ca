"""The link and code that lead to a gathering."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from porchlight.core.context import Context
from porchlight.core.rate_limits import RateLimit
from porchlight.gatherings.access import (
    check_is_host,
    check_not_closed,
    get_gathering_view,
    lock_hosted_gathering,
)
from porchlight.gatherings.errors import InvalidInviteCodeError, InviteCodeLimitError
from porchlight.gatherings.invite_codes import (
    format_invite_code,
    generate_invite_code,
    normalize_invite_code,
)
from porchlight.gatherings.models import (
    IS_LISTED,
    AccessGrant,
    AccessGrantSource,
    Gathering,
    GatheringVisibility,
)
from porchlight.gatherings.schemas import InviteLink
from porchlight.users.models import User, UserStatus
from porchlight.users.visibility import is_visible_to
from porchlight.web.urls import create_public_url

WRONG_CODE_LIMIT = RateLimit(30, timedelta(days=1), InviteCodeLimitError)


async def get_invite_link(context: Context, viewer: User, gathering_id: UUID) -> InviteLink:
    """Anyone may share a public gathering. Only its host may share an invite-only one."""
    gathering = (await get_gathering_view(context, viewer, gathering_id)).gathering
    if gathering.visibility == GatheringVisibility.INVITE:
        check_is_host(gathering, viewer)
    code = format_invite_code(gathering.invite_code)
    return InviteLink(code=code, url=create_public_url(context, f"/invite/{code}"))


async def rotate_invite_code(context: Context, gathering: Gathering) -> None:
    """Revoke the code and the grants that it made. Requests and seats are kept."""
    gathering.invite_code = generate_invite_code()
    await context.session.execute(
        delete(AccessGrant).where(
            AccessGrant.gathering_id == gathering.id, AccessGrant.source == AccessGrantSource.CODE
        )
    )


async def reset_invite_link(context: Context, host: User, gathering_id: UUID) -> None:
    await rotate_invite_code(context, await lock_hosted_gathering(context, host, gathering_id))


def select_by_code(text: str) -> Select[Gathering]:
    return (
        select(Gathering)
        .join(User, User.id == Gathering.host_id)
        .where(Gathering.invite_code == normalize_invite_code(text))
    )


async def redeem_invite_code(context: Context, user: User, text: str) -> UUID:
    """Let `user` see the gathering, and return its id. Rules and approval still apply."""
    await WRONG_CODE_LIMIT.check(context, user.id)
    # The row lock keeps a concurrent reset from missing the new grant.
    gathering = await context.session.scalar(
        select_by_code(text).where(is_visible_to(user.id)).with_for_update(read=True, of=Gathering)
    )
    if gathering is None:
        WRONG_CODE_LIMIT.record(context, user.id)
        await context.commit()
        raise InvalidInviteCodeError("code matches no visible gathering", field="code")
    check_not_closed(context, gathering)
    if gathering.host_id != user.id:
        await context.session.execute(
            insert(AccessGrant)
            .values(
                gathering_id=gathering.id,
                user_id=user.id,
                source=AccessGrantSource.CODE,
                created_at=context.now,
            )
            .on_conflict_do_update(
                index_elements=["gathering_id", "user_id"], set_={"is_dismissed": False}
            )
        )
    return gathering.id


async def find_listed_gathering(context: Context, code: str) -> Gathering | None:
    """Return None for an invite-only gathering too, so that a visitor cannot test its code."""
    return await context.session.scalar(
        select_by_code(code).where(
            IS_LISTED, Gathering.end_at > context.now, User.status == UserStatus.ACTIVE
        )
    )

from datetime import datetime

from porchlight.core.context import Context
from porchlight.core.hashing import compute_keyed_hash
from porchlight.users.errors import IdentifierBannedError, UnderageError
from porchlight.users.models import BanReason, IdentifierBan


async def ban_identifier(
    context: Context, identifier: str, reason: BanReason, expires_at: datetime | None
) -> None:
    identifier_hash = compute_keyed_hash(context.settings, identifier)
    await context.session.merge(
        IdentifierBan(identifier_hash=identifier_hash, reason=reason, expires_at=expires_at)
    )


async def check_not_banned(context: Context, identifier: str) -> None:
    ban = await context.session.get(IdentifierBan, compute_keyed_hash(context.settings, identifier))
    if ban is None or (ban.expires_at and ban.expires_at <= context.now):
        return
    error_class = UnderageError if ban.reason == BanReason.UNDERAGE else IdentifierBannedError
    raise error_class(f"identifier is banned with reason={ban.reason}")

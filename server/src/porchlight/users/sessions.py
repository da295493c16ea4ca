"""Session tokens. A token only names a row, so deleting the row revokes it at once."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select

from porchlight.core.context import Context
from porchlight.core.errors import UnauthenticatedError
from porchlight.users.models import AuthSession, User

IDLE_TIMEOUT = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
ALGORITHM = "HS256"
AUDIENCE = "porchlight-app"

# Built once, because every request runs it.
PRINCIPAL_QUERY = (
    select(AuthSession, User)
    .outerjoin(User, User.identifier == AuthSession.identifier)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class Principal:
    session: AuthSession
    user: User | None
    """None until the profile is set up."""


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), ALGORITHM)


def create_session(context: Context, identifier: str) -> str:
    """Store a session and return its token."""
    session = AuthSession(
        id=uuid4(),
        identifier=identifier,
        created_at=context.now,
        expires_at=context.now + IDLE_TIMEOUT,
    )
    context.session.add(session)
    key = load_signing_key(context)
    return jwt.encode({"sid": str(session.id), "aud": AUDIENCE}, key, ALGORITHM)


def decode_session_id(context: Context, token: str) -> UUID:
    """Verify the signature alone. The session may have been revoked."""
    key = load_signing_key(context)
    try:
        claims = jwt.decode(token, key, algorithms=[ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is malformed or has a wrong signature") from error
    return UUID(claims["sid"])


async def authenticate_token(context: Context, token: str) -> Principal:
    result = await context.session.execute(
        PRINCIPAL_QUERY, {"session_id": decode_session_id(context, token), "now": context.now}
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError("session is revoked or expired")

    session, user = row
    if session.expires_at < context.now + IDLE_TIMEOUT - RENEWAL_INTERVAL:
        session.expires_at = context.now + IDLE_TIMEOUT
    return Principal(session, user)

from datetime import timedelta

from sqlalchemy import delete

from porchlight.auth.models import SignInChallenge
from porchlight.core.context import Context
from porchlight.core.jobs import Job
from porchlight.core.rate_limits import delete_expired_hits
from porchlight.realtime.revocation import revoke_sessions
from porchlight.users.models import AuthSession, IdentifierBan

# A challenge is kept past its code's expiry because it holds the failure count and the lock.
CHALLENGE_RETENTION = timedelta(days=1)


async def delete_expired_credentials(context: Context) -> None:
    await context.session.execute(
        delete(SignInChallenge).where(
            SignInChallenge.expires_at <= context.now - CHALLENGE_RETENTION
        )
    )
    await context.session.execute(
        delete(IdentifierBan).where(IdentifierBan.expires_at <= context.now)
    )
    await revoke_sessions(context, AuthSession.expires_at <= context.now)


JOBS = [
    Job(delete_expired_credentials, interval_seconds=600),
    Job(delete_expired_hits, interval_seconds=600),
]

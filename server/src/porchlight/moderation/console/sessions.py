"""The console's cookie session and its CSRF token.

Every visitor gets a random cookie, from which the CSRF token is derived, so the sign-in forms are
protected too. Signing in replaces the cookie with one that names a `StaffSession`.
"""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Cookie, Depends, Form, HTTPException, Response
from sqlalchemy import delete, select

from porchlight.core.context import Context, RequestContext
from porchlight.core.hashing import compute_keyed_hash
from porchlight.moderation.audit import record_action
from porchlight.moderation.console.errors import CsrfTokenError
from porchlight.moderation.models import AuditAction, StaffMember, StaffSession

COOKIE_NAME = "console_session"
SESSION_LIFETIME = timedelta(hours=2)

CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME)]


@dataclass(frozen=True)
class StaffPrincipal:
    staff: StaffMember
    token: str


def create_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(context: Context, token: str) -> str:
    return compute_keyed_hash(context.settings, f"console_session:{token}")


def derive_csrf_token(context: Context, token: str) -> str:
    return compute_keyed_hash(context.settings, f"console_csrf:{token}")


def set_token_cookie(context: Context, response: Response, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        path="/console",
        secure=context.settings.public_url.startswith("https:"),
        httponly=True,
        samesite="lax",
    )


def create_staff_session(context: Context, staff: StaffMember) -> str:
    """Store a session and return its token."""
    token = create_token()
    context.session.add(
        StaffSession(
            token_hash=hash_token(context, token),
            staff_id=staff.id,
            expires_at=context.now + SESSION_LIFETIME,
        )
    )
    record_action(context, staff, AuditAction.SIGN_IN)
    return token


async def delete_staff_session(context: Context, token: str) -> None:
    await context.session.execute(
        delete(StaffSession).where(StaffSession.token_hash == hash_token(context, token))
    )


async def authenticate_staff(context: RequestContext, token: CookieToken = "") -> StaffPrincipal:
    staff = await context.session.scalar(
        select(StaffMember)
        .join(StaffSession, StaffSession.staff_id == StaffMember.id)
        .where(
            StaffSession.token_hash == hash_token(context, token),
            StaffSession.expires_at > context.now,
            StaffMember.is_active,
        )
    )
    if staff is None:
        raise HTTPException(303, headers={"Location": "/console/sign-in"})
    return StaffPrincipal(staff, token)


CurrentStaff = Annotated[StaffPrincipal, Depends(authenticate_staff)]


async def check_csrf_token(
    context: RequestContext, token: CookieToken = "", csrf_token: Annotated[str, Form()] = ""
) -> None:
    expected_token = derive_csrf_token(context, token)
    if not token or not secrets.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise CsrfTokenError(f"csrf_token does not match the {COOKIE_NAME} cookie")


CSRF_PROTECTION = [Depends(check_csrf_token)]

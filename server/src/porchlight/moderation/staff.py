"""Grants and revokes access to the console. It needs only DATABASE_URL.

Usage: python -m porchlight.moderation.staff grant|revoke <e-mail>
"""

import argparse
import asyncio
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.clock import SystemClock
from porchlight.core.database import create_engine
from porchlight.core.identifiers import InvalidEmailError, is_email, normalize_identifier
from porchlight.core.settings import DatabaseSettings
from porchlight.moderation.models import AuditAction, AuditEntry, StaffMember, StaffSession


def normalize_email(text: str) -> str:
    if not is_email(text):
        raise InvalidEmailError("email is not an e-mail address", field="email")
    return normalize_identifier(text, None)


async def find_staff(session: AsyncSession, email: str) -> StaffMember | None:
    return await session.scalar(select(StaffMember).where(StaffMember.email == email))


async def grant_access(session: AsyncSession, email: str, now: datetime) -> StaffMember:
    staff = await find_staff(session, email) or StaffMember(email=email, is_active=False)
    if not staff.is_active:
        staff.is_active = True
        session.add(staff)
        await session.flush()
        session.add(
            AuditEntry(staff_id=staff.id, action=AuditAction.GRANT_ACCESS, note="", created_at=now)
        )
    return staff


async def revoke_access(session: AsyncSession, email: str, now: datetime) -> None:
    """Also ends the staff member's sessions. Raises LookupError if `email` has no access."""
    staff = await find_staff(session, email)
    if staff is None or not staff.is_active:
        raise LookupError(f"email={email} has no console access")
    staff.is_active = False
    await session.execute(delete(StaffSession).where(StaffSession.staff_id == staff.id))
    session.add(
        AuditEntry(staff_id=staff.id, action=AuditAction.REVOKE_ACCESS, note="", created_at=now)
    )


async def change_access(command: str, email: str) -> None:
    apply_change = grant_access if command == "grant" else revoke_access
    engine = create_engine(DatabaseSettings().database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            await apply_change(session, email, SystemClock().now())
    finally:
        await engine.dispose()


def run_command() -> None:
    parser = argparse.ArgumentParser(description="Grant or revoke access to the console.")
    parser.add_argument("command", choices=["grant", "revoke"])
    parser.add_argument("email")
    arguments = parser.parse_args()
    try:
        email = normalize_email(arguments.email)
        asyncio.run(change_access(arguments.command, email))
    except InvalidEmailError:
        parser.error(f"email={arguments.email} is not an e-mail address")
    except LookupError as error:
        parser.error(str(error))
    print(f"{arguments.command}: done for {email}")


if __name__ == "__main__":
    run_command()

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.core.errors import ConflictError
from porchlight.profiles.schemas import AgeCheck, ProfileInput, SignUpInput
from porchlight.realtime.revocation import revoke_sessions
from porchlight.users.aliases import create_alias_key
from porchlight.users.bans import ban_identifier
from porchlight.users.errors import AliasTakenError, InvalidBirthDateError, UnderageError
from porchlight.users.models import AuthSession, BanReason, User
from porchlight.users.sessions import Principal

MIN_AGE = 18
MAX_AGE = 120
UNDERAGE_BAN_DURATION = timedelta(days=180)


def calculate_age(birth_date: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


async def check_age(context: Context, principal: Principal, age_check: AgeCheck) -> None:
    """Ban and sign out a minor. The birth date is neither stored nor put in an error."""
    if principal.user:
        raise ConflictError("session already has a profile")
    today = context.now.astimezone(ZoneInfo(age_check.time_zone)).date()
    age = calculate_age(age_check.birth_date, today)
    if not 0 <= age <= MAX_AGE:
        raise InvalidBirthDateError(f"age is outside 0..{MAX_AGE}", field="birthDate")
    if age < MIN_AGE:
        identifier = principal.session.identifier
        expires_at = context.now + UNDERAGE_BAN_DURATION
        await ban_identifier(context, identifier, BanReason.UNDERAGE, expires_at)
        await revoke_sessions(context, AuthSession.identifier == identifier)
        await context.commit()
        raise UnderageError(f"age is below min_age={MIN_AGE}")


async def create_profile(context: Context, principal: Principal, sign_up: SignUpInput) -> User:
    """Return the existing profile if there is one, so that a retry succeeds."""
    identifier = principal.session.identifier
    await context.acquire_lock(f"sign_up:{identifier}")
    if user := await context.session.scalar(select(User).where(User.identifier == identifier)):
        return user

    await check_age(context, principal, sign_up)
    user = User(
        identifier=identifier,
        birth_date=sign_up.birth_date,
        time_zone=sign_up.time_zone,
        terms_accepted_at=context.now,
        created_at=context.now,
    )
    await update_profile(context, user, sign_up)
    context.session.add(user)
    await context.session.flush()
    return user


async def update_profile(context: Context, user: User, profile: ProfileInput) -> None:
    alias_key = create_alias_key(profile.alias)
    await context.acquire_lock(f"alias:{alias_key}")
    owner_id = await context.session.scalar(select(User.id).where(User.alias_key == alias_key))
    if owner_id not in (None, user.id):
        raise AliasTakenError("alias belongs to another member", field="alias")
    user.alias = profile.alias
    user.alias_key = alias_key
    user.bio = profile.bio
    user.interests = list(profile.interests)
    user.public_interests = list(profile.public_interests)
    user.updated_at = context.now

"""One-time codes that prove control of an e-mail address or phone number."""

import math
import secrets
import unicodedata
from datetime import timedelta
from uuid import uuid4

from porchlight.adapters.interfaces import DeliveryError
from porchlight.auth.errors import (
    ClientCodeLimitError,
    CodeExpiredError,
    CodeLimitError,
    CodeNotSentError,
    SignInLockedError,
    WrongCodeError,
)
from porchlight.auth.models import SignInChallenge
from porchlight.core.context import Context
from porchlight.core.hashing import compute_keyed_hash
from porchlight.core.rate_limits import RateLimit
from porchlight.outbox.service import deliver_message

CODE_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(minutes=15)
MAX_FAILURE_COUNT = 5
CODE_LIMIT = RateLimit(5, timedelta(hours=1), CodeLimitError)


def create_lock_error(remaining: timedelta) -> SignInLockedError:
    return SignInLockedError(
        f"sign-in is locked after failure_count={MAX_FAILURE_COUNT}",
        retry_after_seconds=math.ceil(remaining.total_seconds()),
    )


async def lock_challenge(context: Context, identifier: str) -> SignInChallenge | None:
    """Load the identifier's challenge for update. Raises while sign-in is locked."""
    identifier_hash = compute_keyed_hash(context.settings, identifier)
    await context.acquire_lock(identifier_hash)
    challenge = await context.session.get(SignInChallenge, identifier_hash)
    if challenge and challenge.locked_until and challenge.locked_until > context.now:
        raise create_lock_error(challenge.locked_until - context.now)
    return challenge


async def send_code(context: Context, identifier: str, client_address: str) -> None:
    """Send a code directly, not through the outbox, so that only its hash is ever stored."""
    challenge = await lock_challenge(context, identifier)
    await CODE_LIMIT.check(context, identifier)
    client_limit = RateLimit(
        context.settings.hourly_codes_per_client_address, timedelta(hours=1), ClientCodeLimitError
    )
    await client_limit.consume(context, client_address)
    # Recorded last, because a web page commits after it has caught a refusal.
    CODE_LIMIT.record(context, identifier)

    if challenge is None:
        challenge = SignInChallenge(
            identifier_hash=compute_keyed_hash(context.settings, identifier)
        )
        context.session.add(challenge)
    code = f"{secrets.randbelow(1_000_000):06}"
    challenge.code_hash = compute_keyed_hash(context.settings, f"{identifier}:{code}")
    challenge.expires_at = context.now + CODE_LIFETIME
    # Releases the locks and the connection before the slow network call.
    await context.commit()

    try:
        await deliver_message(
            context,
            recipient=identifier,
            subject="Your Porchlight code",
            body=f"{code} is your Porchlight code. It works for 10 minutes. Don’t share it.",
            idempotency_key=uuid4(),
        )
    except DeliveryError as error:
        raise CodeNotSentError(str(error)) from error


async def consume_code(context: Context, identifier: str, typed_code: str) -> None:
    """Use up the identifier's code, or raise. Spaces and dashes in `typed_code` are ignored."""
    challenge = await lock_challenge(context, identifier)
    if challenge is None or challenge.code_hash is None or challenge.expires_at <= context.now:
        raise CodeExpiredError("identifier has no unexpired code", field="code")

    code = "".join(str(unicodedata.decimal(char)) for char in typed_code if char.isdecimal())
    code_hash = compute_keyed_hash(context.settings, f"{identifier}:{code}")
    if secrets.compare_digest(code_hash, challenge.code_hash):
        await context.session.delete(challenge)
        return

    challenge.failure_count += 1
    if challenge.failure_count < MAX_FAILURE_COUNT:
        await context.commit()
        raise WrongCodeError(
            f"code is wrong, failure_count={challenge.failure_count}", field="code"
        )

    challenge.failure_count = 0
    challenge.code_hash = None
    challenge.locked_until = context.now + LOCK_DURATION
    await context.commit()
    raise create_lock_error(LOCK_DURATION)

"""Queues public text that matches the operator's terms. It never restricts anyone.

A run reads only the rows that were saved since the last run with the same term list.
"""

import asyncio
import unicodedata
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

import regex
from sqlalchemy import Row, Select, exists, select

from porchlight.core.context import Context
from porchlight.core.hashing import compute_keyed_hash
from porchlight.gatherings.models import IS_LISTED, Gathering
from porchlight.listings.models import Listing
from porchlight.moderation.evidence import GATHERING_TEXT, LISTING_TEXT, PROFILE_TEXT
from porchlight.moderation.models import Report, Severity, SweepCheckpoint
from porchlight.relationships.schemas import TargetType
from porchlight.users.models import User

BATCH_SIZE = 500
# A row's `updated_at` is the start of its transaction, which can commit after a run has begun.
CHECKPOINT_OVERLAP = timedelta(minutes=1)
MIN_INSTANT = datetime.min.replace(tzinfo=UTC)

INVISIBLE_CHARACTERS = regex.compile(r"\p{Cf}")
# Scripts that put no spaces between words have no word boundary to require.
WORD_CHARACTER = (
    r"[[\p{L}\p{N}]--[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]]"
)

TextSelect = Select[UUID, str, UUID, str]
TextRow = Row[UUID, str, UUID, str]
"""The target's id and text, then its owner's id and alias."""


def normalize_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", text))
    return " ".join(visible_text.casefold().split())


def compile_terms(terms: Sequence[str]) -> regex.Pattern[str] | None:
    """Match any term as whole words, in text that `normalize_text` returned."""
    alternatives = "|".join(regex.escape(term) for term in map(normalize_text, terms) if term)
    if not alternatives:
        return None
    return regex.compile(f"(?<!{WORD_CHARACTER})(?:{alternatives})(?!{WORD_CHARACTER})", regex.V1)


def select_public_text(context: Context, saved_since: datetime) -> dict[TargetType, TextSelect]:
    """Paused listings and restricted members are included: they can return without an edit."""
    return {
        TargetType.USER: select(User.id, PROFILE_TEXT, User.id, User.alias).where(
            User.updated_at >= saved_since
        ),
        TargetType.LISTING: select(Listing.id, LISTING_TEXT, User.id, User.alias).where(
            Listing.updated_at >= saved_since, Listing.owner_id == User.id
        ),
        TargetType.GATHERING: select(Gathering.id, GATHERING_TEXT, User.id, User.alias).where(
            Gathering.updated_at >= saved_since,
            Gathering.host_id == User.id,
            IS_LISTED,
            Gathering.end_at > context.now,
        ),
    }


def match_rows(pattern: regex.Pattern[str], rows: Sequence[TextRow]) -> dict[TextRow, list[str]]:
    """Return the rows whose text matches `pattern`, each with its distinct terms."""
    terms_by_row = {row: set(pattern.findall(normalize_text(row[1]))) for row in rows}
    return {row: sorted(terms) for row, terms in terms_by_row.items() if terms}


async def queue_match(
    context: Context, target_type: TargetType, row: TextRow, terms: list[str]
) -> None:
    """Text that an earlier run queued is queued again only after an edit."""
    target_id, text, owner_id, alias = row
    is_queued = exists().where(
        Report.target_id == target_id, Report.reason.is_(None), Report.evidence_text == text
    )
    if await context.session.scalar(select(is_queued)):
        return
    context.session.add(
        Report(
            reported_user_id=owner_id,
            target_type=target_type,
            target_id=target_id,
            severity=Severity.NORMAL,
            details=f"Matched: {', '.join(terms)}",
            evidence_alias=alias,
            evidence_text=text,
            created_at=context.now,
        )
    )


async def advance_checkpoint(context: Context, pattern: regex.Pattern[str]) -> datetime:
    """Record this run, and return the earliest `updated_at` that it must read."""
    terms_hash = compute_keyed_hash(context.settings, pattern.pattern)
    previous = await context.session.get(SweepCheckpoint, terms_hash)
    saved_since = previous.swept_at - CHECKPOINT_OVERLAP if previous else MIN_INSTANT
    await context.session.merge(SweepCheckpoint(terms_hash=terms_hash, swept_at=context.now))
    return saved_since


async def sweep_public_text(context: Context) -> None:
    pattern = compile_terms(context.settings.moderation_terms)
    if pattern is None or not await context.try_acquire_lock("moderation_sweep"):
        return
    saved_since = await advance_checkpoint(context, pattern)
    for target_type, statement in select_public_text(context, saved_since).items():
        rows = await context.session.stream(statement.execution_options(yield_per=BATCH_SIZE))
        async for batch in rows.partitions():
            # A new term list is matched against all text, which would stall the audio relay.
            matches = await asyncio.to_thread(match_rows, pattern, batch)
            for row, terms in matches.items():
                await queue_match(context, target_type, row, terms)

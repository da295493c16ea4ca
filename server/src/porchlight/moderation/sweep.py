"""Queues public text that matches the operator's terms. It never restricts anyone.

Each run reads all public text, so it finds edits and newly added terms alike.
"""

import unicodedata
from collections.abc import AsyncIterator, Sequence
from typing import Any
from uuid import UUID

import regex
from sqlalchemy import Select, SQLColumnExpression, select

from porchlight.core.context import Context
from porchlight.gatherings.models import IS_LISTED, Gathering
from porchlight.listings.models import Listing
from porchlight.moderation.evidence import GATHERING_TEXT, LISTING_TEXT, PROFILE_TEXT
from porchlight.moderation.models import Report, Severity
from porchlight.relationships.schemas import TargetType
from porchlight.users.models import User, UserStatus

BATCH_SIZE = 500

INVISIBLE_CHARACTERS = regex.compile(r"\p{Cf}")
# Scripts that put no spaces between words have no word boundary to require.
WORD_CHARACTER = (
    r"[[\p{L}\p{N}]--[\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]]"
)

CandidateSelect = Select[*tuple[Any, ...]]


def normalize_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFKC", text))
    return " ".join(visible_text.casefold().split())


def compile_terms(terms: Sequence[str]) -> regex.Pattern[str] | None:
    """Match any term as whole words, in text that `normalize_text` returned."""
    alternatives = "|".join(regex.escape(term) for term in map(normalize_text, terms) if term)
    if not alternatives:
        return None
    return regex.compile(f"(?<!{WORD_CHARACTER})(?:{alternatives})(?!{WORD_CHARACTER})", regex.V1)


def select_candidates(
    id_column: SQLColumnExpression[UUID], text: SQLColumnExpression[str]
) -> CandidateSelect:
    return select(id_column, text, User.id, User.alias).where(User.status == UserStatus.ACTIVE)


def select_public_text(context: Context) -> dict[TargetType, CandidateSelect]:
    return {
        TargetType.USER: select_candidates(User.id, PROFILE_TEXT),
        TargetType.LISTING: select_candidates(Listing.id, LISTING_TEXT).where(
            Listing.owner_id == User.id, Listing.active
        ),
        TargetType.GATHERING: select_candidates(Gathering.id, GATHERING_TEXT).where(
            Gathering.host_id == User.id, IS_LISTED, Gathering.end_at > context.now
        ),
    }


async def find_matches(context: Context, pattern: regex.Pattern[str]) -> AsyncIterator[Report]:
    """Yield an unsaved report for each public text that matches `pattern`."""
    for target_type, statement in select_public_text(context).items():
        rows = await context.session.stream(statement.execution_options(yield_per=BATCH_SIZE))
        async for batch in rows.partitions():
            for target_id, text, owner_id, alias in batch:
                if matched_terms := sorted(set(pattern.findall(normalize_text(text)))):
                    yield Report(
                        reported_user_id=owner_id,
                        target_type=target_type,
                        target_id=target_id,
                        severity=Severity.NORMAL,
                        details=f"Matched: {', '.join(matched_terms)}",
                        evidence_alias=alias,
                        evidence_text=text,
                        created_at=context.now,
                    )


async def sweep_public_text(context: Context) -> None:
    """Text that an earlier run queued is queued again only after an edit."""
    pattern = compile_terms(context.settings.moderation_terms)
    if pattern is None:
        return
    await context.acquire_lock("moderation_sweep")
    earlier_matches = await context.session.execute(
        select(Report.target_id, Report.evidence_text).where(Report.reason.is_(None))
    )
    queued_texts = {(target_id, text) for target_id, text in earlier_matches}
    async for report in find_matches(context, pattern):
        if (report.target_id, report.evidence_text) not in queued_texts:
            context.session.add(report)

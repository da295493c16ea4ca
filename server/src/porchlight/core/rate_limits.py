"""Sliding-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Index, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.context import Context
from porchlight.core.database import Base, PrimaryKey
from porchlight.core.errors import RateLimitError
from porchlight.core.hashing import compute_keyed_hash


class RateLimitHit(Base):
    __tablename__ = "rate_limit_hits"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[PrimaryKey]
    key_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_class: type[RateLimitError]
    """One class per limit: its `code` names the limit to the app, and separates the counters."""

    async def check(self, context: Context, subject: object) -> None:
        """Raise if `subject` has used up the limit. Holds a lock until the transaction ends."""
        key_hash = self._hash_key(context, subject)
        await context.acquire_lock(key_hash)
        result = await context.session.execute(
            select(func.count(), func.min(RateLimitHit.expires_at)).where(
                RateLimitHit.key_hash == key_hash, RateLimitHit.expires_at > context.now
            )
        )
        hit_count, first_expiry = result.one()
        if hit_count >= self.max_count:
            raise self.error_class(
                f"max_count={self.max_count} reached within window={self.window}",
                retry_after_seconds=math.ceil((first_expiry - context.now).total_seconds()),
            )

    def record(self, context: Context, subject: object) -> None:
        key_hash = self._hash_key(context, subject)
        context.session.add(RateLimitHit(key_hash=key_hash, expires_at=context.now + self.window))

    async def consume(self, context: Context, subject: object) -> None:
        await self.check(context, subject)
        self.record(context, subject)

    def _hash_key(self, context: Context, subject: object) -> str:
        return compute_keyed_hash(context.settings, f"{self.error_class.code}:{subject}")


async def delete_expired_hits(context: Context) -> None:
    await context.session.execute(
        delete(RateLimitHit).where(RateLimitHit.expires_at <= context.now)
    )

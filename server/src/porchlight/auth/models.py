from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base


class SignInChallenge(Base):
    """An identifier's current code and failure count. The count outlives each code."""

    __tablename__ = "sign_in_challenges"

    identifier_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]

from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.core.database import Base, PrimaryKey, UserReference


class OutboxMessage(Base):
    """An e-mail or SMS, written in the transaction that caused it and sent by a job."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("sent_at IS NULL")),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    """The member to whom, or on whose behalf, the message is sent."""
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    failure_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    """When retries stop. With None they go on until `discard_unsent_messages` is called."""
    created_at: Mapped[datetime]

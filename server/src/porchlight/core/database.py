"""The declarative base and the engine."""

import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, URL, DateTime, Enum, ForeignKey, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
MediaKey = Annotated[str, mapped_column(info={"is_media_key": True})]
"""Names a stored file. `delete_orphaned_files` deletes each file that no such column names."""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 - SQLAlchemy reads this class attribute once.
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new enum member needs no migration.
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def get_asyncpg_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_engine(database_url: str, timeout_seconds: float | None = None) -> AsyncEngine:
    """`timeout_seconds` bounds each of: the wait for the pool, a connect, and a statement."""
    return create_async_engine(
        get_asyncpg_url(database_url),
        pool_size=5,
        max_overflow=10,
        pool_timeout=timeout_seconds,
        connect_args={
            "timeout": timeout_seconds,
            "command_timeout": timeout_seconds,
            # The routes and jobs have several times the default of 100 distinct statements.
            "prepared_statement_cache_size": 500,
        },
        # Keeps personal data out of the text of database errors.
        hide_parameters=True,
    )

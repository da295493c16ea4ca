"""Creates and migrates the databases that development and tests use."""

import asyncio
import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import create_async_engine

from porchlight.core.database import get_asyncpg_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///porchlight_dev"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, or the URL of a sibling database with `name_suffix` appended."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def create_database(database_url: str, *, replace: bool) -> None:
    url = get_asyncpg_url(database_url)
    engine = create_async_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    name = engine.dialect.identifier_preparer.quote(str(url.database))
    async with engine.connect() as connection:
        if replace:
            await connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
        is_present = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": url.database}
        )
        if not is_present:
            await connection.execute(text(f"CREATE DATABASE {name}"))
    await engine.dispose()


async def prepare_database(database_url: str, *, replace: bool) -> None:
    """Create the database if it is missing, or afresh if `replace`, and migrate it."""
    await create_database(database_url, replace=replace)
    # Alembic's environment starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, get_alembic_config(database_url), "head")

"""Fail if the models differ from the migrations. Usage: python -m scripts.check_migrations"""

import asyncio

from alembic import command

from dev.database import get_alembic_config, get_database_url, prepare_database

if __name__ == "__main__":
    database_url = get_database_url("_migration_check")
    asyncio.run(prepare_database(database_url, replace=True))
    command.check(get_alembic_config(database_url))

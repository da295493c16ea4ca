"""Deletes the files that a crash left between a write and its commit, or a commit and a delete."""

import logging
from datetime import timedelta

from sqlalchemy import select, union_all

from porchlight.core.context import Context
from porchlight.core.database import Base

logger = logging.getLogger(__name__)

# A younger file can belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


async def list_referenced_keys(context: Context) -> set[str]:
    statements = [
        select(column).where(column.is_not(None))
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.info.get("is_media_key")
    ]
    return set(await context.session.scalars(union_all(*statements)))


async def delete_orphaned_files(context: Context) -> None:
    referenced_keys = await list_referenced_keys(context)
    # An empty database, as before a restore, must not cause the deletion of all media.
    if not referenced_keys:
        return
    # Returns the connection to the pool before the directory scan.
    await context.commit()
    storage = context.adapters.media_storage
    if file_count := await storage.delete_unreferenced(referenced_keys, MIN_ORPHAN_AGE):
        logger.info("deleted orphaned media, file_count=%d", file_count)

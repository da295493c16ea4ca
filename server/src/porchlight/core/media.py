"""Converts, stores and deletes the files that rows name: photos, voicemail and evidence."""

import asyncio
from collections.abc import Callable, Iterable, Mapping
from functools import partial
from typing import BinaryIO, TypeVar

from anyio import to_process

from porchlight.core.context import Context
from porchlight.core.database import Base

# Bounds the CPU and memory that uploads take.
MAX_CONCURRENT_CONVERSIONS = 2
conversion_semaphore = asyncio.Semaphore(MAX_CONCURRENT_CONVERSIONS)

ResultT = TypeVar("ResultT")


async def convert_upload(
    context: Context, convert: Callable[[bytes], ResultT], file: BinaryIO
) -> ResultT:
    """Run `convert` in a worker process. This commits first, so the caller must repeat its checks.

    The commit frees the locks and the connection: a conversion can wait long for a worker. In a
    thread, a decoder would hold the GIL against call audio, and its crash would end every call.
    """
    await context.commit()
    async with conversion_semaphore:
        content = await asyncio.to_thread(file.read)
        return await to_process.run_sync(convert, content)


async def add_row_with_files(context: Context, row: Base, files: Mapping[str, bytes]) -> None:
    """Insert `row`, then write `files` by key. A failed insert or write leaves no file.

    The files outlive a failed commit, which may have been applied before the connection broke.
    `delete_orphaned_files` removes them if it was not.
    """
    context.session.add(row)
    await context.session.flush()
    storage = context.adapters.media_storage
    try:
        for key, content in files.items():
            await storage.write(key, content)
    except Exception:
        for key in files:
            await storage.delete(key)
        raise


def delete_files_after_commit(context: Context, keys: Iterable[str]) -> None:
    for key in keys:
        context.run_after_commit(partial(context.adapters.media_storage.delete, key))

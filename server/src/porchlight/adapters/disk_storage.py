import asyncio
import os
import time
from collections.abc import Container
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

# `<directory>/<uuid>.<extension>`. A file with any other name was not written by the server.
KEY_PATTERN = "*/????????-????-????-????-????????????.*"


class DiskMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, key: str) -> Path:
        return self._directory / key

    async def write(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(write_atomically, self.get_path(key), content)

    async def delete(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    async def delete_unreferenced(self, referenced_keys: Container[str], min_age: timedelta) -> int:
        return await asyncio.to_thread(self._delete_unreferenced, referenced_keys, min_age)

    def _delete_unreferenced(self, referenced_keys: Container[str], min_age: timedelta) -> int:
        max_modified_at = time.time() - min_age.total_seconds()
        file_count = 0
        for path in self._directory.glob(KEY_PATTERN):
            if path.relative_to(self._directory).as_posix() in referenced_keys:
                continue
            # Another process can delete the file first.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime <= max_modified_at:
                    path.unlink()
                    file_count += 1
        return file_count


def sync_directory(directory: Path) -> None:
    """Make a rename in `directory` survive a power loss."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_atomically(path: Path, content: bytes) -> None:
    """Write through a temporary file, so that a crash or a full disk leaves no partial `path`."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.partial")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
        sync_directory(path.parent)
    finally:
        temporary_path.unlink(missing_ok=True)

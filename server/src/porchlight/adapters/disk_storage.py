import asyncio
import os
from pathlib import Path
from uuid import uuid4


class DiskMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, key: str) -> Path:
        return self._directory / key

    async def write(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(write_atomically, self.get_path(key), content)

    async def delete(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)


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
    finally:
        temporary_path.unlink(missing_ok=True)

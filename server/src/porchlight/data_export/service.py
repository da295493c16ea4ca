import asyncio
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json

from porchlight.core.context import Context
from porchlight.data_export.sections import list_sections
from porchlight.users.models import User

MEDIA_COLUMNS = ("image_key", "audio_key")

Rows = list[dict[str, Any]]


def write_archive(sections: Mapping[str, Rows], media_paths: Mapping[str, Path]) -> IO[bytes]:
    file = TemporaryFile()  # noqa: SIM115 - the response reads and closes it
    with ZipFile(file, "w") as archive:
        for name, rows in sections.items():
            archive.writestr(f"{name}.json", to_json(rows, indent=2), ZIP_DEFLATED)
        for key, path in media_paths.items():
            # The other member or a moderator can delete a file after its row was read.
            with suppress(FileNotFoundError):
                archive.write(path, key)
    file.seek(0)
    return file


async def create_export(context: Context, user: User) -> IO[bytes]:
    """Return a ZIP with one JSON file per table, and each media file under the key that names it.

    The file has no path, so that nothing stays on disk however the download ends.
    """
    sections = {
        name: [dict(row) for row in (await context.session.execute(statement)).mappings()]
        for name, statement in list_sections(user)
    }
    keys = [
        row[column]
        for rows in sections.values()
        for row in rows
        for column in MEDIA_COLUMNS
        if column in row
    ]
    media_paths = {key: context.adapters.media_storage.get_path(key) for key in keys}
    # Returns the connection to the pool before the slow part.
    await context.commit()
    return await asyncio.to_thread(write_archive, sections, media_paths)

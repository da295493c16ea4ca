"""Saves and restores the server's state, for arrangements that are slow to repeat."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from sqlalchemy import Table

from porchlight.core.database import Base


@dataclass(frozen=True)
class Snapshot:
    rows_by_table: dict[Table, list[dict]]
    content_by_path: dict[Path, bytes]
    clock_offset: timedelta


async def take_snapshot(harness):
    async with harness.runtime.open_context() as context:
        rows_by_table = {
            table: [row._asdict() for row in await context.session.execute(table.select())]
            for table in Base.metadata.sorted_tables
        }
    content_by_path = {path: path.read_bytes() for path in harness.list_media_files()}
    return Snapshot(rows_by_table, content_by_path, harness.environment.clock.offset)


async def restore_snapshot(harness, snapshot):
    async with harness.runtime.open_context() as context:
        for table, rows in snapshot.rows_by_table.items():
            if rows:
                await context.session.execute(table.insert(), rows)
    for path, content in snapshot.content_by_path.items():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
    harness.environment.clock.offset = snapshot.clock_offset

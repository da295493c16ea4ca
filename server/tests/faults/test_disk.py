import errno
import os
import time
from tempfile import SpooledTemporaryFile
from uuid import uuid4

import pytest

from porchlight.core.media_cleanup import MIN_ORPHAN_AGE, list_referenced_keys
from tests.support.albums import create_attended_gathering, post_photo
from tests.support.harness import get_error
from tests.support.moderation import create_report
from tests.support.voicemails import create_voicemail, insert_call, post_voicemail


def raise_disk_full(*_arguments):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))


def backdate_media_files(harness):
    modified_at = time.time() - MIN_ORPHAN_AGE.total_seconds() - 1
    for path in harness.list_media_files():
        os.utime(path, (modified_at, modified_at))


async def write_file(harness, key):
    storage = harness.runtime.adapters.media_storage
    await storage.write(key, b"content")
    return storage.get_path(key)


async def test_photo_on_a_full_disk_gets_503_and_leaves_no_file(harness, wren, monkeypatch):
    gathering_id = await create_attended_gathering(wren)
    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = await post_photo(wren, gathering_id)

    assert get_error(response) == (503, "unavailable")
    assert harness.list_media_files() == []


async def test_voicemail_is_accepted_once_the_disk_has_space(harness, wren, otto, monkeypatch):
    call_id = await insert_call(harness, wren, otto)
    monkeypatch.setattr(os, "fsync", raise_disk_full)
    assert get_error(await post_voicemail(wren, call_id)) == (503, "unavailable")

    monkeypatch.undo()

    assert (await post_voicemail(wren, call_id)).status_code == 204


async def test_full_spool_directory_gets_503(wren, monkeypatch):
    gathering_id = await create_attended_gathering(wren)
    monkeypatch.setattr(SpooledTemporaryFile, "write", raise_disk_full)

    assert get_error(await post_photo(wren, gathering_id)) == (503, "unavailable")


@pytest.mark.parametrize("extension", ["m4a", "partial"])
async def test_old_orphan_is_deleted(harness, wren, otto, extension):
    await create_voicemail(harness, wren, otto)
    path = await write_file(harness, f"voicemails/{uuid4()}.{extension}")
    backdate_media_files(harness)

    await harness.advance_clock()

    assert not path.exists()


async def test_file_of_an_uncommitted_upload_is_kept(harness, wren, otto):
    await create_voicemail(harness, wren, otto)
    path = await write_file(harness, f"voicemails/{uuid4()}.m4a")

    await harness.advance_clock()

    assert path.exists()


async def test_every_referenced_file_is_kept(harness, scenario):
    await create_report(harness, scenario.friend, scenario.ids["photo_id"][0], "photo")
    paths = set(harness.list_media_files())
    backdate_media_files(harness)

    await harness.advance_clock()

    assert set(harness.list_media_files()) == paths


async def test_empty_database_causes_no_deletion(harness):
    path = await write_file(harness, f"photos/{uuid4()}.jpg")
    backdate_media_files(harness)

    await harness.advance_clock()

    assert path.exists()


async def test_alias_with_a_slash_is_not_taken_for_a_media_key(harness):
    await harness.create_member("ac/dc", "band@example.com")

    async with harness.runtime.open_context() as context:
        assert await list_referenced_keys(context) == set()

"""The tables come from the metadata, so that a new one fails here until it is covered."""

import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from porchlight.core.database import Base
from tests.support.albums import list_photos
from tests.support.safety import CONTACT_PHONE
from tests.support.scenario import ADDRESS, BIRTH_DATE, MARKER, PHONE, PIN

# These hold only keyed hashes, or data about staff.
IMPERSONAL_TABLES = {
    "identifier_bans",
    "rate_limit_hits",
    "sign_in_challenges",
    "staff_members",
    "staff_sessions",
    "sweep_checkpoints",
}


@pytest.fixture
async def archive(scenario):
    return ZipFile(BytesIO((await scenario.subject.get("/me/export")).raise_for_status().content))


@pytest.fixture
async def purged_scenario(harness, scenario):
    (await scenario.subject.post("/me/deletion")).raise_for_status()
    await harness.advance_clock()
    await harness.advance_clock(days=14)
    return scenario


def read_sections(archive):
    names = [name for name in archive.namelist() if name.endswith(".json")]
    return {name.removesuffix(".json"): json.loads(archive.read(name)) for name in names}


async def find_tables_with(harness, values):
    async with harness.runtime.open_context() as context:
        dumps = {
            name: str([tuple(row) for row in await context.session.execute(table.select())])
            for name, table in Base.metadata.tables.items()
        }
    return {name for name, dump in dumps.items() if any(value in dump for value in values)}


async def test_export_has_rows_from_every_personal_table(archive):
    exported_tables = {name for name, rows in read_sections(archive).items() if rows}

    assert exported_tables == set(Base.metadata.tables) - IMPERSONAL_TABLES


async def test_export_holds_the_members_private_details(archive):
    text = json.dumps(read_sections(archive))

    assert [
        value for value in (PHONE, BIRTH_DATE, ADDRESS, CONTACT_PHONE) if value not in text
    ] == []


async def test_export_holds_the_members_photo_and_both_voicemails(archive):
    suffixes = sorted(name[-4:] for name in archive.namelist() if not name.endswith(".json"))

    assert suffixes == [".jpg", ".m4a", ".m4a"]


async def test_export_skips_a_file_that_was_just_deleted(harness, scenario):
    for path in harness.list_media_files():
        path.unlink()

    assert (await scenario.subject.get("/me/export")).status_code == 200


async def test_export_identifies_no_other_member(archive, scenario):
    assert scenario.friend.id not in json.dumps(read_sections(archive))


async def test_export_omits_what_other_members_did_with_a_reply_call_or_report(archive):
    hidden_columns = {
        "listing_responses": {"state"},
        "calls": {"state"},
        "voicemails": {"heard"},
        "reports": {"state", "resolved_at", "evidence_text"},
    }
    sections = read_sections(archive)

    for table_name, column_names in hidden_columns.items():
        assert column_names.isdisjoint(sections[table_name][0]), table_name


async def test_purge_leaves_only_report_evidence(harness, purged_scenario):
    traces = [MARKER, PHONE, CONTACT_PHONE, str(PIN["lat"]), purged_scenario.subject.id]

    assert await find_tables_with(harness, traces) == {"reports"}


async def test_purge_leaves_only_the_friends_photo_on_disk(harness, purged_scenario):
    [photo] = await list_photos(purged_scenario.friend, purged_scenario.ids["gathering_id"][0])

    assert [photo["id"] in path.name for path in harness.list_media_files()] == [True, True]

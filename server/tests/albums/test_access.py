import pytest

from porchlight.users.models import UserStatus
from tests.support.albums import (
    create_attended_gathering,
    insert_photo_rows,
    list_photos,
    post_photo,
    upload_photo,
)
from tests.support.gatherings import seat_guest
from tests.support.harness import INACTIVE_STATUSES, get_error


async def delete_photo(member, gathering_id, photo):
    return await member.delete(f"/albums/{gathering_id}/photos/{photo['id']}")


async def collect_errors(member, gathering_id, photo):
    """Call each of the album's routes."""
    responses = [
        await member.get(f"/albums/{gathering_id}"),
        await member.get(f"/albums/{gathering_id}/photos"),
        await member.get(photo["imageUrl"]),
        await member.get(photo["thumbnailUrl"]),
        await post_photo(member, gathering_id),
        await delete_photo(member, gathering_id, photo),
    ]
    return {get_error(response) for response in responses}


async def test_attendee_sees_the_photos_of_others(otto, sable, gathering_id):
    await upload_photo(otto, gathering_id)

    [photo] = await list_photos(sable, gathering_id)

    assert photo["uploader"]["alias"] == "otto"
    assert (await sable.get(photo["imageUrl"])).headers["cache-control"] == "private, no-store"


async def test_non_attendee_is_denied(wren, otto):
    gathering_id = await create_attended_gathering(wren)
    photo = await upload_photo(wren, gathering_id)

    assert await collect_errors(otto, gathering_id, photo) == {(403, "forbidden")}


async def test_approved_guest_is_denied_before_check_in(wren, otto):
    gathering_id = await create_attended_gathering(wren)
    await seat_guest(wren, otto, gathering_id)
    photo = await upload_photo(wren, gathering_id)

    assert await collect_errors(otto, gathering_id, photo) == {(403, "forbidden")}


async def test_invite_only_album_is_not_found_by_others(wren, otto):
    gathering_id = await create_attended_gathering(wren, visibility="invite")
    photo = await upload_photo(wren, gathering_id)

    assert await collect_errors(otto, gathering_id, photo) == {(404, "not_found")}


async def test_anonymous_caller_is_denied(harness, wren, gathering_id):
    photo = await upload_photo(wren, gathering_id)

    errors = await collect_errors(harness.anonymous, gathering_id, photo)

    assert errors == {(401, "unauthenticated")}


async def test_photo_is_not_served_through_another_album(wren, otto):
    photo = await upload_photo(wren, await create_attended_gathering(wren))
    own_gathering_id = await create_attended_gathering(otto)

    response = await otto.get(f"/albums/{own_gathering_id}/photos/{photo['id']}/image")

    assert get_error(response) == (404, "not_found")


async def test_block_hides_photos_in_both_directions(harness, otto, sable, gathering_id):
    otto_photo = await upload_photo(otto, gathering_id)
    sable_photo = await upload_photo(sable, gathering_id)

    await harness.insert_block(otto, sable)

    for viewer, own, hidden in [(otto, otto_photo, sable_photo), (sable, sable_photo, otto_photo)]:
        assert await list_photos(viewer, gathering_id) == [own]
        assert (await viewer.get_json(f"/albums/{gathering_id}"))["photoCount"] == 1
        assert (await viewer.get(hidden["thumbnailUrl"])).status_code == 404


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_photos_of_an_inactive_member_are_unreachable(
    harness, wren, otto, gathering_id, status
):
    photo = await upload_photo(otto, gathering_id)

    await harness.update_user(otto, status=status)

    assert await list_photos(wren, gathering_id) == []
    assert (await wren.get(photo["imageUrl"])).status_code == 404


async def test_album_stays_open_when_the_host_is_hidden(harness, wren, otto, gathering_id):
    photo = await upload_photo(otto, gathering_id)

    await harness.update_user(wren, status=UserStatus.DELETION_PENDING)

    assert await list_photos(otto, gathering_id) == [photo]


async def test_uploader_deletes_a_photo_and_its_files(harness, otto, gathering_id):
    photo = await upload_photo(otto, gathering_id)

    await delete_photo(otto, gathering_id, photo)

    assert await list_photos(otto, gathering_id) == []
    assert harness.list_media_files() == []


async def test_host_deletes_any_photo(wren, otto, gathering_id):
    photo = await upload_photo(otto, gathering_id)

    assert (await delete_photo(wren, gathering_id, photo)).status_code == 204


async def test_guest_cannot_delete_the_photo_of_another(otto, sable, gathering_id):
    photo = await upload_photo(otto, gathering_id)

    assert get_error(await delete_photo(sable, gathering_id, photo)) == (403, "forbidden")


async def test_pages_cover_2000_photos_once(harness, otto, gathering_id):
    await insert_photo_rows(harness, otto, gathering_id, 2000)

    pages = await otto.get_pages(f"/albums/{gathering_id}/photos", limit=50)

    assert len(pages) == 40
    assert len({photo["id"] for page in pages for photo in page}) == 2000

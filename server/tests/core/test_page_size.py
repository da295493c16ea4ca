import pytest


@pytest.mark.parametrize(("limit", "status_code"), [(0, 422), (50, 200), (51, 422)])
async def test_page_size_is_between_1_and_50(wren, limit, status_code):
    assert (await wren.get("/connections", params={"limit": limit})).status_code == status_code

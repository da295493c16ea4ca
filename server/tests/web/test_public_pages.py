import pytest


@pytest.mark.parametrize(
    "path", ["/terms", "/privacy", "/child-safety", "/support", "/delete-account"]
)
async def test_public_page_names_the_operator(harness, path):
    response = await harness.anonymous.get(path)

    assert "Porchlight Demo, 1 Example Street, Berlin" in response.text


async def test_typed_markup_is_shown_as_text(harness):
    response = await harness.anonymous.post("/delete-account/code", data={"identifier": '"><b>'})

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text

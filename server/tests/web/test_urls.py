from tests.support.safety import create_safety_plan


async def test_link_works_when_the_public_url_ends_with_a_slash(harness, wren, monkeypatch):
    settings = harness.runtime.settings
    monkeypatch.setattr(settings, "public_url", f"{settings.public_url}/")

    plan = await create_safety_plan(wren)

    assert (await harness.anonymous.get(plan["url"])).status_code == 200

from tests.support.harness import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_declared_oversized_body_is_refused(harness):
    response = await harness.anonymous.post("/auth/code", json={"identifier": "x" * 65_536})

    assert get_error(response) == (413, "payload_too_large")


async def test_chunked_oversized_body_is_refused(harness):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 32_768

    response = await harness.anonymous.post(
        "/auth/code", content=generate_chunks(), headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")

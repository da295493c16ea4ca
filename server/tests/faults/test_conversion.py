import os
from io import BytesIO

import pytest
from anyio import BrokenWorkerProcess

from porchlight.core.media import convert_upload
from tests.support.albums import create_attended_gathering, post_photo


async def test_upload_succeeds_after_a_decoder_has_crashed(harness, wren):
    gathering_id = await create_attended_gathering(wren)
    async with harness.runtime.open_context() as context:
        with pytest.raises(BrokenWorkerProcess):
            await convert_upload(context, exit_process, BytesIO())

    response = await post_photo(wren, gathering_id)

    assert response.status_code == 201


def exit_process(_content):
    os._exit(1)

import asyncio

import pytest

from porchlight.connections.models import Connection
from porchlight.signals import waves
from porchlight.signals.models import Wave, WaveLine
from porchlight.users.models import User
from tests.support.harness import INACTIVE_STATUSES, get_error
from tests.support.signals import (
    DISTANT_CELL,
    create_wave,
    list_nearby_signals,
    send_wave,
    start_signal,
)


async def test_recipient_sees_the_line_and_the_senders_signal(wren, otto):
    signal_id = await start_signal(wren)

    await send_wave(wren, await start_signal(otto), "coffee")

    [wave] = await otto.get_items("/me/waves")
    assert (wave["line"], wave["signal"]["id"]) == ("coffee", signal_id)


async def test_both_lists_show_a_pending_wave(wren, otto):
    await create_wave(wren, otto)

    [sender_view] = await list_nearby_signals(wren)
    [recipient_view] = await list_nearby_signals(otto)

    assert (sender_view["relation"], recipient_view["relation"]) == ("waveSent", "waveReceived")


async def test_one_wave_forms_no_connection(wren, otto):
    await create_wave(wren, otto)

    assert await wren.get_items("/connections") == []


async def test_waving_back_forms_a_connection(wren, otto):
    signal_id = await create_wave(wren, otto)

    response = await send_wave(otto, signal_id)

    [connection] = await wren.get_items("/connections")
    assert (connection["id"], connection["source"]) == (response.json()["connectionId"], "wave")


async def test_crossing_waves_form_one_connection(harness, wren, otto):
    wren_signal_id, otto_signal_id = await start_signal(wren), await start_signal(otto)

    await asyncio.gather(send_wave(wren, otto_signal_id), send_wave(otto, wren_signal_id))

    assert len(await harness.list_rows(Connection)) == 1


async def test_repeated_wave_notifies_once(harness, wren, otto):
    await create_wave(wren, otto)

    await create_wave(wren, otto)

    assert harness.list_messages(otto.id) == ["Someone said hello: wren waved at you."]


async def test_waving_needs_the_senders_signal(wren, otto):
    response = await send_wave(wren, await start_signal(otto))

    assert get_error(response) == (409, "signal_inactive")


async def test_distant_signal_cannot_be_waved_at(wren, otto):
    await start_signal(wren)

    response = await send_wave(wren, await start_signal(otto, DISTANT_CELL))

    assert get_error(response) == (404, "not_found")


async def test_member_cannot_wave_at_their_own_signal(wren):
    response = await send_wave(wren, await start_signal(wren))

    assert get_error(response) == (404, "not_found")


async def test_free_text_is_refused(wren, otto):
    await start_signal(wren)

    response = await send_wave(wren, await start_signal(otto), "Call me")

    assert get_error(response) == (422, "invalid_input")


async def exhaust_wave_limit(sender, recipient):
    for _ in range(10):
        await create_wave(sender, recipient)
        await sender.delete("/me/signal")


@pytest.mark.parametrize(("minutes", "status_code"), [(59, 429), (60, 200)])
async def test_eleventh_wave_waits_for_the_hour_to_pass(harness, wren, otto, minutes, status_code):
    await exhaust_wave_limit(wren, otto)
    harness.advance_clock_without_jobs(minutes=minutes)
    await start_signal(wren)

    response = await send_wave(wren, await start_signal(otto))

    assert response.status_code == status_code


async def test_eleventh_wave_in_an_hour_is_refused(wren, otto):
    await exhaust_wave_limit(wren, otto)
    await start_signal(wren)

    response = await send_wave(wren, await start_signal(otto))

    assert get_error(response) == (429, "wave_limit")


async def test_waving_back_counts_toward_the_limit(wren, otto):
    await exhaust_wave_limit(wren, otto)

    response = await send_wave(wren, await create_wave(otto, wren))

    assert get_error(response) == (429, "wave_limit")


async def test_wave_expires_when_the_senders_signal_ends(harness, wren, otto):
    await create_wave(wren, otto)

    await wren.delete("/me/signal")

    assert [wave.state for wave in await harness.list_rows(Wave)] == ["expired"]
    assert await otto.get_items("/me/waves") == []


async def test_wave_from_an_earlier_activation_cannot_be_returned(harness, wren, otto):
    await create_wave(wren, otto)
    harness.advance_clock_without_jobs(minutes=60)

    await create_wave(otto, wren)

    assert await harness.list_rows(Connection) == []


async def test_wave_outlasts_the_recipients_signal(wren, otto):
    await create_wave(wren, otto)

    await otto.delete("/me/signal")

    assert len(await otto.get_items("/me/waves")) == 1


async def test_wave_is_hidden_once_the_pair_is_connected(harness, wren, otto):
    await create_wave(wren, otto)

    await harness.create_connection(wren, otto)

    assert await otto.get_items("/me/waves") == []


async def test_blocked_members_wave_is_hidden_and_cannot_be_returned(harness, wren, otto):
    signal_id = await create_wave(wren, otto)

    await harness.insert_block(wren, otto)

    assert await otto.get_items("/me/waves") == []
    assert get_error(await send_wave(otto, signal_id)) == (404, "not_found")


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_restricted_members_wave_is_hidden(harness, wren, otto, status):
    await create_wave(wren, otto)

    await harness.update_user(wren, status=status)

    assert await otto.get_items("/me/waves") == []


async def test_wave_that_races_its_signals_expiry_does_not_prevent_the_next(harness, wren, otto):
    await start_signal(wren)
    await harness.advance_clock(minutes=59)
    signal_id = await start_signal(otto)
    async with harness.runtime.open_context() as context:
        sender = await context.session.get(User, wren.id)
        await waves.send_wave(context, sender, signal_id, WaveLine.HELLO)
        await harness.advance_clock(minutes=1)
    await start_signal(wren)

    response = await send_wave(wren, signal_id)

    assert response.status_code == 200

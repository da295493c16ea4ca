import asyncio
from datetime import datetime, timedelta

import pytest

from porchlight.signals.models import CellSubscription, Signal, Wave
from tests.support.harness import INACTIVE_STATUSES, get_error
from tests.support.signals import (
    ADJACENT_CELL,
    CELL,
    DISTANT_CELL,
    create_wave,
    list_nearby_signals,
    start_signal,
)


async def exhaust_cell_change_limit(member):
    for _ in range(10):
        await list_nearby_signals(member, ADJACENT_CELL)
        await list_nearby_signals(member, CELL)


async def test_signal_lasts_sixty_minutes(harness, wren):
    await start_signal(wren)

    signal = (await wren.get_json("/me/signal"))["signal"]

    assert datetime.fromisoformat(signal["expiresAt"]) == harness.now + timedelta(minutes=60)


async def test_nearby_signal_shows_only_alias_interests_and_band(wren, otto):
    signal_id = await start_signal(wren)

    assert await list_nearby_signals(otto) == [
        {
            "id": signal_id,
            "alias": "wren",
            "publicInterests": ["books", "hiking"],
            "distanceBand": "sameCell",
            "relation": "none",
            "expiresAt": "2027-01-14T13:00:00Z",
        }
    ]


@pytest.mark.parametrize(
    ("geohash", "expected_bands"), [(ADJACENT_CELL, ["adjacentCell"]), (DISTANT_CELL, [])]
)
async def test_nearby_means_the_same_or_an_adjacent_cell(wren, otto, geohash, expected_bands):
    await start_signal(wren, geohash)

    assert [signal["distanceBand"] for signal in await list_nearby_signals(otto)] == expected_bands


async def test_lookup_broadcasts_nothing(wren, otto):
    await list_nearby_signals(wren)

    assert await list_nearby_signals(otto) == []


async def test_list_omits_the_viewers_own_signal(wren):
    await start_signal(wren)

    assert await list_nearby_signals(wren) == []


async def test_active_signals_cell_overrides_the_lookup_cell(wren, otto):
    await start_signal(wren, DISTANT_CELL)
    await start_signal(otto, CELL)

    assert await list_nearby_signals(otto, DISTANT_CELL) == []


@pytest.mark.parametrize("geohash", ["u33d8", "u33d8wx", "U33D8W", "u33d8a"])
async def test_only_a_six_character_geohash_is_accepted(wren, geohash):
    response = await wren.put("/me/signal", json={"geohash": geohash})

    assert get_error(response) == (422, "invalid_input")


async def test_starting_again_keeps_the_cell_and_the_deadline(harness, wren):
    await start_signal(wren)
    expected_expiry = harness.now + timedelta(minutes=60)
    await harness.advance_clock(minutes=30)

    await start_signal(wren, DISTANT_CELL)

    [signal] = await harness.list_rows(Signal)
    assert (signal.geohash6, signal.expires_at) == (CELL, expected_expiry)


async def test_concurrent_starts_make_one_signal(wren):
    first_id, second_id = await asyncio.gather(start_signal(wren), start_signal(wren))

    assert first_id == second_id


async def test_each_activation_has_a_new_id(wren):
    first_id = await start_signal(wren)
    await wren.delete("/me/signal")

    assert await start_signal(wren) != first_id


async def test_ending_a_signal_erases_its_cell(harness, wren):
    await start_signal(wren)

    await wren.delete("/me/signal")

    [signal] = await harness.list_rows(Signal)
    assert (signal.active, signal.geohash6) == (False, None)


async def test_job_ends_a_signal_after_an_hour(harness, wren):
    await start_signal(wren)

    await harness.advance_clock(minutes=60)

    [signal] = await harness.list_rows(Signal)
    assert (signal.active, signal.geohash6) == (False, None)


async def test_expired_signal_is_hidden_before_the_job_runs(harness, wren, otto):
    await start_signal(wren)

    harness.advance_clock_without_jobs(minutes=60)

    assert await wren.get_json("/me/signal") == {"signal": None}
    assert await list_nearby_signals(otto) == []


async def test_no_history_remains_an_hour_after_expiry(harness, wren, otto):
    await create_wave(wren, otto)

    await harness.advance_clock(hours=2)

    for model in (Signal, Wave, CellSubscription):
        assert await harness.list_rows(model) == []


async def test_block_hides_both_signals(harness, wren, otto):
    await start_signal(wren)
    await start_signal(otto)

    await harness.insert_block(wren, otto)

    assert await list_nearby_signals(wren) == await list_nearby_signals(otto) == []


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_restricted_members_signal_is_hidden(harness, wren, otto, status):
    await start_signal(wren)

    await harness.update_user(wren, status=status)

    assert await list_nearby_signals(otto) == []


async def test_connections_signal_is_marked(harness, wren, otto):
    await harness.create_connection(wren, otto)
    await start_signal(wren)

    [signal] = await list_nearby_signals(otto)

    assert signal["relation"] == "connected"


async def test_twenty_first_lookup_cell_in_an_hour_is_refused(wren):
    await exhaust_cell_change_limit(wren)

    response = await wren.get("/signals", params={"geohash": DISTANT_CELL})

    assert get_error(response) == (429, "cell_change_limit")


async def test_starting_a_signal_shares_the_cell_change_limit(wren):
    await exhaust_cell_change_limit(wren)

    response = await wren.put("/me/signal", json={"geohash": DISTANT_CELL})

    assert get_error(response) == (429, "cell_change_limit")


async def test_current_cell_stays_usable_at_the_limit(wren):
    await exhaust_cell_change_limit(wren)

    assert await list_nearby_signals(wren, CELL) == []
    assert await start_signal(wren, CELL)

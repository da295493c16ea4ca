import json
from uuid import uuid4

import pytest

from porchlight.signals.models import CellSubscription, Signal
from porchlight.signals.service import SIGNAL_DURATION
from porchlight.signals.subscriptions import SUBSCRIPTION_DURATION, hash_cell
from porchlight.users.models import User
from tests.support.harness import INACTIVE_STATUSES
from tests.support.signals import (
    ADJACENT_CELL,
    CELL,
    DISTANT_CELL,
    create_wave,
    list_nearby_signals,
    send_wave,
    start_signal,
)


async def open_subscribed_socket(harness, member, geohash=CELL):
    socket = await harness.open_socket(member)
    await list_nearby_signals(member, geohash)
    return socket


async def insert_signals(harness, signal_count):
    """Store `signal_count` members, each with an active signal and a subscription in `CELL`."""
    async with harness.runtime.open_context() as context:
        users = [
            User(
                id=uuid4(),
                identifier=f"member{index}@example.com",
                alias=f"member{index}",
                alias_key=f"member{index}",
                birth_date=context.now.date().replace(year=1990),
                bio="",
                interests=["books", "tea"],
                public_interests=["books", "tea"],
                time_zone="UTC",
                terms_accepted_at=context.now,
                created_at=context.now,
                updated_at=context.now,
            )
            for index in range(signal_count)
        ]
        context.session.add_all(users)
        await context.session.flush()
        for user in users:
            signal = Signal(
                user_id=user.id,
                geohash6=CELL,
                started_at=context.now,
                expires_at=context.now + SIGNAL_DURATION,
            )
            subscription = CellSubscription(
                user_id=user.id,
                cell_hash=hash_cell(context, CELL),
                expires_at=context.now + SUBSCRIPTION_DURATION,
            )
            context.session.add_all([signal, subscription])


@pytest.mark.parametrize("geohash", [CELL, ADJACENT_CELL])
async def test_subscriber_receives_the_new_list_item(harness, wren, otto, geohash):
    socket = await open_subscribed_socket(harness, otto, geohash)

    signal_id = await start_signal(wren)

    [list_item] = await list_nearby_signals(otto, geohash)
    assert await socket.list_received("signal:nearby") == [
        {"signalId": signal_id, "signal": list_item}
    ]


async def test_event_has_the_subscribers_own_relation(harness, wren, otto, sable):
    await harness.create_connection(wren, otto)
    sockets = [await open_subscribed_socket(harness, member) for member in (otto, sable)]

    await start_signal(wren)

    relations = [
        (await socket.receive("signal:nearby"))["signal"]["relation"] for socket in sockets
    ]
    assert relations == ["connected", "none"]


async def test_subscriber_is_told_when_a_signal_ends(harness, wren, otto):
    signal_id = await start_signal(wren)
    socket = await open_subscribed_socket(harness, otto)

    await wren.delete("/me/signal")

    assert await socket.receive("signal:nearby") == {"signalId": signal_id, "signal": None}


async def test_new_lookup_replaces_the_subscription(harness, wren, otto):
    socket = await open_subscribed_socket(harness, otto)
    await list_nearby_signals(otto, DISTANT_CELL)

    await start_signal(wren)

    assert await socket.list_received("signal:nearby") == []


async def test_subscription_lapses(harness, wren, otto):
    socket = await open_subscribed_socket(harness, otto)
    await harness.advance_clock(minutes=10)

    await start_signal(wren)

    assert await socket.list_received("signal:nearby") == []


async def test_subscription_lapses_before_the_job_runs(harness, wren, otto):
    socket = await open_subscribed_socket(harness, otto)
    harness.advance_clock_without_jobs(minutes=10)

    await start_signal(wren)

    assert await socket.list_received("signal:nearby") == []


async def test_block_stops_events_in_both_directions(harness, wren, otto):
    sockets = [await open_subscribed_socket(harness, member) for member in (wren, otto)]
    await harness.insert_block(wren, otto)

    for member in (wren, otto):
        await start_signal(member)
        await member.delete("/me/signal")

    assert [await socket.list_received("signal:nearby") for socket in sockets] == [[], []]


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
async def test_restricted_subscriber_receives_nothing(harness, wren, otto, status):
    socket = await open_subscribed_socket(harness, otto)
    await harness.update_user(otto, status=status)

    await start_signal(wren)

    assert await socket.list_received("signal:nearby") == []


async def test_recipient_receives_the_wave(harness, wren, otto):
    socket = await harness.open_socket(otto)

    await create_wave(wren, otto)

    [wave] = await otto.get_items("/me/waves")
    assert await socket.receive("wave:new") == {"wave": wave}


async def test_sender_is_told_of_a_returned_wave(harness, wren, otto):
    socket = await harness.open_socket(wren)

    response = await send_wave(otto, await create_wave(wren, otto))

    assert await socket.receive("wave:returned") == {"alias": "otto", **response.json()}


async def test_no_response_or_event_has_a_cell_or_user_id(harness, wren, otto):
    socket = await open_subscribed_socket(harness, otto)
    await create_wave(wren, otto)
    payloads = [
        await otto.get_json(path, geohash=CELL) for path in ("/signals", "/me/waves", "/me/signal")
    ]
    await wren.delete("/me/signal")
    await socket.list_received("signal:nearby")

    text = json.dumps([payloads, socket.history])

    assert [secret for secret in (CELL[:5], wren.id, otto.id) if secret in text] == []


async def test_start_runs_as_many_queries_among_500_signals_as_alone(harness, wren, otto):
    with harness.record_statements() as statements_alone:
        await start_signal(otto)
    await insert_signals(harness, 500)

    with harness.record_statements() as statements_among_500:
        await start_signal(wren)

    assert len(statements_among_500) == len(statements_alone)


async def test_start_among_500_signals_sends_one_small_event(harness, wren, otto):
    await insert_signals(harness, 500)
    socket = await open_subscribed_socket(harness, otto)

    await start_signal(wren)

    [event] = await socket.list_received("signal:nearby")
    assert len(json.dumps(event)) < 300


async def test_list_is_paged(harness, wren):
    await insert_signals(harness, 25)

    pages = await wren.get_pages("/signals", geohash=CELL)

    assert [len(page) for page in pages] == [20, 5]

import pytest

from porchlight.calls.models import ScheduleSlot
from porchlight.users.models import CallMode
from tests.support.appointments import create_appointment
from tests.support.harness import get_error

TUESDAY_EVENING = {"weekday": 2, "startMin": 1080, "endMin": 1260}
FRIDAY_OVERNIGHT = {"weekday": 5, "startMin": 1320, "endMin": 120}


async def put_slots(member, *slots):
    return await member.put("/me/availability/slots", json={"slots": slots})


async def list_slots(member):
    return (await member.get_json("/me/availability"))["slots"]


async def test_new_member_takes_calls_anytime(wren):
    assert await wren.get_json("/me/availability") == {"callMode": "anytime", "slots": []}


async def test_call_mode_is_stored(wren):
    await wren.put("/me/availability/mode", json={"callMode": "machine"})

    assert (await wren.get_json("/me/availability"))["callMode"] == "machine"


async def test_slots_are_replaced(wren):
    await put_slots(wren, TUESDAY_EVENING)

    await put_slots(wren, FRIDAY_OVERNIGHT)

    assert await list_slots(wren) == [FRIDAY_OVERNIGHT]


async def test_repeated_slot_is_stored_once(wren):
    await put_slots(wren, TUESDAY_EVENING, TUESDAY_EVENING)

    assert await list_slots(wren) == [TUESDAY_EVENING]


async def test_slots_belong_to_one_member(wren, otto):
    await put_slots(wren, TUESDAY_EVENING)

    await put_slots(otto, FRIDAY_OVERNIGHT)

    assert await list_slots(wren) == [TUESDAY_EVENING]


@pytest.mark.parametrize("override", [{"weekday": 7}, {"startMin": 1440}, {"endMin": -1}])
async def test_out_of_range_slot_is_refused(wren, override):
    assert get_error(await put_slots(wren, TUESDAY_EVENING | override)) == (422, "invalid_input")


async def test_replacing_weekly_slots_keeps_one_off_slots(harness, wren, otto):
    await harness.update_user(wren, call_mode=CallMode.SCHEDULED)
    appointment_id = await create_appointment(otto, await harness.create_connection(otto, wren))
    await wren.post(f"/appointments/{appointment_id}/accept")

    await put_slots(wren)

    assert len(await harness.list_rows(ScheduleSlot)) == 1

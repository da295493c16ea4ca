from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from porchlight.calls.models import ScheduleSlot
from porchlight.calls.slots import is_within_slot

# The days around the clock changes of Europe, the USA and Lord Howe Island.
CLOCK_CHANGE_DATES = [(3, 14), (3, 28), (4, 4), (10, 3), (10, 31), (11, 7)]
UNUSUAL_ZONES = ["Australia/Lord_Howe", "Asia/Kathmandu", "Pacific/Kiritimati", "America/St_Johns"]

instants = st.builds(
    lambda month_and_day, minutes: (
        datetime(2027, *month_and_day, tzinfo=UTC) + timedelta(minutes=minutes)
    ),
    st.sampled_from(CLOCK_CHANGE_DATES),
    st.integers(-2 * 1440, 2 * 1440),
)
time_zones = st.sampled_from(["Europe/Berlin", *UNUSUAL_ZONES]) | st.timezone_keys()
start_minutes = st.integers(0, 1439)


def list_occurrences(slot, local_date):
    """List the slot's wall-clock intervals that start on `local_date` or the day before."""
    end_min = slot.end_min if slot.end_min > slot.start_min else slot.end_min + 1440
    midnights = [datetime.combine(local_date - timedelta(days), time()) for days in (0, 1)]
    return [
        (midnight + timedelta(minutes=slot.start_min), midnight + timedelta(minutes=end_min))
        for midnight in midnights
        if int(midnight.strftime("%w")) == slot.weekday
    ]


@settings(max_examples=300)
@given(instants, time_zones, start_minutes, st.integers(0, 1440))
def test_weekly_slot_follows_the_wall_clock(now, time_zone, start_min, end_min):
    wall_time = now.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)

    for weekday in range(7):
        slot = ScheduleSlot(weekday=weekday, start_min=start_min, end_min=end_min)
        occurrences = list_occurrences(slot, wall_time.date())
        expected = any(start <= wall_time < end for start, end in occurrences)
        assert is_within_slot(slot, now, time_zone) == expected


@given(instants, time_zones, start_minutes)
def test_adjoining_slots_cover_each_instant_once(now, time_zone, start_min):
    slots = [ScheduleSlot(weekday=day, start_min=start_min, end_min=start_min) for day in range(7)]

    assert sum(is_within_slot(slot, now, time_zone) for slot in slots) == 1

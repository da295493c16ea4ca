from datetime import UTC, datetime, timedelta

import pytest

from porchlight.calls.models import ScheduleSlot
from porchlight.calls.slots import is_within_slot

SUNDAY, FRIDAY, SATURDAY = 0, 5, 6


def create_weekly_slot(weekday, start_hour, end_hour):
    return ScheduleSlot(weekday=weekday, start_min=start_hour * 60, end_min=end_hour * 60)


# 2027-01-15 is a Friday.
@pytest.mark.parametrize(
    ("slot", "time", "expected"),
    [
        (create_weekly_slot(FRIDAY, 18, 20), "2027-01-15T18:00", True),
        (create_weekly_slot(FRIDAY, 18, 20), "2027-01-15T20:00", False),
        (create_weekly_slot(FRIDAY, 22, 2), "2027-01-16T01:00", True),
        (create_weekly_slot(FRIDAY, 22, 2), "2027-01-15T01:00", False),
        (create_weekly_slot(SATURDAY, 22, 2), "2027-01-17T01:00", True),
        (create_weekly_slot(FRIDAY, 9, 9), "2027-01-16T08:59", True),
        (create_weekly_slot(FRIDAY, 0, 24), "2027-01-15T23:59", True),
    ],
)
def test_weekly_slot_is_half_open_and_can_pass_midnight(slot, time, expected):
    now = datetime.fromisoformat(time).replace(tzinfo=UTC)

    assert is_within_slot(slot, now, "UTC") is expected


def test_weekday_is_the_one_in_the_time_zone():
    saturday_in_utc = datetime(2027, 1, 16, 20, 30, tzinfo=UTC)

    assert is_within_slot(create_weekly_slot(SUNDAY, 9, 10), saturday_in_utc, "Pacific/Auckland")


def test_weekly_slot_follows_daylight_saving_time():
    first_summer_morning = datetime(2027, 3, 28, 7, 0, tzinfo=UTC)

    assert is_within_slot(create_weekly_slot(SUNDAY, 9, 10), first_summer_morning, "Europe/Berlin")


@pytest.mark.parametrize(("minutes", "expected"), [(-1, False), (0, True), (29, True), (30, False)])
def test_one_off_slot_lasts_30_minutes(minutes, expected):
    starts_at = datetime(2027, 1, 15, 18, 0, tzinfo=UTC)
    now = starts_at + timedelta(minutes=minutes)

    assert is_within_slot(ScheduleSlot(starts_at=starts_at), now, "UTC") is expected

from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from pergola.dates import DateRange, get_today, merge_ranges

STAY = DateRange(date(2027, 3, 10), date(2027, 3, 13))

date_ranges = st.builds(
    lambda start, night_count: DateRange(start, start + timedelta(days=night_count)),
    st.dates(date(2027, 1, 1), date(2027, 2, 1)),
    st.integers(-2, 10),
)


@pytest.mark.parametrize(
    ("timezone", "expected"),
    [("Asia/Makassar", date(2027, 3, 10)), ("America/Los_Angeles", date(2027, 3, 9))],
)
def test_today_follows_the_time_zone(timezone, expected):
    with time_machine.travel(datetime(2027, 3, 9, 17, tzinfo=UTC)):
        assert get_today(timezone) == expected


def test_the_night_when_clocks_change_is_one_night():
    assert DateRange(date(2024, 10, 27), date(2024, 10, 28)).night_count == 1


def test_range_lists_its_dates_without_the_end():
    assert [night.day for night in STAY.list_dates()] == [10, 11, 12]


@pytest.mark.parametrize(("day", "expected"), [(9, False), (10, True), (12, True), (13, False)])
def test_range_contains_its_start_but_not_its_end(day, expected):
    assert STAY.contains_date(date(2027, 3, day)) is expected


@given(st.lists(date_ranges))
def test_merging_keeps_each_date_once_and_in_order(ranges):
    expected = sorted({night for item in ranges for night in item.list_dates()})

    assert [night for item in merge_ranges(ranges) for night in item.list_dates()] == expected


def test_merging_joins_ranges_that_touch():
    next_stay = DateRange(STAY.end, date(2027, 3, 15))

    assert merge_ranges([next_stay, STAY]) == [DateRange(STAY.start, next_stay.end)]

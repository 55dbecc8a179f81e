from datetime import date

import pytest

from pergola.dates import DateRange
from pergola.stats.periods import get_previous_year_range, get_year_range, split_into_weeks


def parse_range(start, end):
    return DateRange(date.fromisoformat(start), date.fromisoformat(end))


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        pytest.param(("2027-01-01", "2027-01-11"), ("2026-01-01", "2026-01-11"), id="ordinary"),
        pytest.param(("2028-02-01", "2028-03-01"), ("2027-02-01", "2027-03-01"), id="ends_29_feb"),
        pytest.param(("2028-02-29", "2028-03-30"), ("2027-02-28", "2027-03-30"), id="from_29_feb"),
        pytest.param(("2029-02-01", "2029-03-01"), ("2028-02-01", "2028-02-29"), id="ends_28_feb"),
    ],
)
def test_previous_year_range_has_the_same_calendar_dates(dates, expected):
    assert get_previous_year_range(parse_range(*dates)) == parse_range(*expected)


def test_weeks_cover_each_date_once():
    year = get_year_range(2027)

    assert [
        day for week in split_into_weeks(year) for day in week.list_dates()
    ] == year.list_dates()


def test_weeks_after_the_first_start_on_monday():
    assert {week.start.weekday() for week in split_into_weeks(get_year_range(2027))[1:]} == {0}

"""The date ranges that analytics report on."""

from datetime import date, timedelta
from enum import StrEnum

from pergola.dates import ONE_DAY, DateRange

MONTHS_PER_YEAR = 12
DAYS_PER_WEEK = 7


class Period(StrEnum):
    THIS_MONTH = "this_month"
    LAST_30_DAYS = "last_30_days"
    THIS_YEAR = "this_year"


def get_day_range(start: date, day_count: int = 1) -> DateRange:
    return DateRange(start, start + timedelta(days=day_count))


def get_month_range(day: date) -> DateRange:
    start = day.replace(day=1)
    return DateRange(start, (start + timedelta(days=31)).replace(day=1))


def get_year_range(year: int) -> DateRange:
    return DateRange(date(year, 1, 1), date(year + 1, 1, 1))


def get_period_range(period: Period, today: date) -> DateRange:
    match period:
        case Period.THIS_MONTH:
            return get_month_range(today)
        case Period.LAST_30_DAYS:
            return get_day_range(today - timedelta(days=29), 30)
        case Period.THIS_YEAR:
            return get_year_range(today.year)


def get_elapsed_range(dates: DateRange, today: date) -> DateRange:
    """Return the part of `dates` up to and including tonight; it is empty for a future range."""
    return DateRange(dates.start, max(dates.start, min(dates.end, today + ONE_DAY)))


def subtract_year(day: date) -> date:
    """Return the same date last year, or 28 February for 29 February."""
    is_leap_day = (day.month, day.day) == (2, 29)
    return (day - ONE_DAY if is_leap_day else day).replace(year=day.year - 1)


def get_previous_year_range(dates: DateRange) -> DateRange:
    return DateRange(subtract_year(dates.start), subtract_year(dates.end - ONE_DAY) + ONE_DAY)


def list_months(year: int) -> list[DateRange]:
    return [get_month_range(date(year, index + 1, 1)) for index in range(MONTHS_PER_YEAR)]


def split_into_days(dates: DateRange) -> list[DateRange]:
    return [get_day_range(day) for day in dates.list_dates()]


def split_into_weeks(dates: DateRange) -> list[DateRange]:
    """Split at each Monday, so the first and last week can be partial."""
    first_monday = dates.start - timedelta(days=dates.start.weekday())
    mondays = DateRange(first_monday, dates.end).list_dates()[::DAYS_PER_WEEK]
    weeks = [get_day_range(monday, DAYS_PER_WEEK) for monday in mondays]
    return [DateRange(max(start, dates.start), min(end, dates.end)) for start, end in weeks]

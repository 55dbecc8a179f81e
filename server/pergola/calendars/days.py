"""Counts units per night for the month grid."""

from collections import Counter
from collections.abc import Iterable

from pergola.calendars.schemas import CalendarDay, CalendarRange, CalendarUnit
from pergola.dates import DateRange


def count_units_by_day(units: Iterable[CalendarUnit], dates: DateRange) -> list[CalendarDay]:
    unit_counts: Counter[int] = Counter()
    booked_counts: Counter[int] = Counter()
    blocked_counts: Counter[int] = Counter()
    for unit in units:
        in_service = collect_ordinals(unit.service_periods)
        booked = collect_ordinals(unit.stays)
        # A pending booking can hold a night on which its unit is not in service.
        unit_counts.update(in_service | booked)
        booked_counts.update(booked)
        blocked_counts.update(collect_ordinals(unit.blocks) & in_service)
    return [
        CalendarDay(
            date=night,
            unit_count=unit_counts[night.toordinal()],
            booked_count=booked_counts[night.toordinal()],
            blocked_count=blocked_counts[night.toordinal()],
        )
        for night in dates.list_dates()
    ]


def collect_ordinals(ranges: Iterable[CalendarRange]) -> set[int]:
    return {
        ordinal
        for item in ranges
        for ordinal in range(item.start_date.toordinal(), item.end_date.toordinal())
    }

"""How a unit's service periods change. Only a correction changes a date before today."""

from collections.abc import Iterable
from datetime import date

from pergola.dates import MAX_DATE, MIN_DATE, ONE_DAY, DateRange, merge_ranges

# The `end_date` of a period that is still open.
OPEN_END_DATE = MAX_DATE + ONE_DAY


def clip_periods(periods: Iterable[DateRange], bounds: DateRange) -> list[DateRange]:
    return merge_ranges(
        DateRange(max(start, bounds.start), min(end, bounds.end)) for start, end in periods
    )


def apply_activity(
    periods: Iterable[DateRange], *, is_active: bool, in_service_from: date, today: date
) -> list[DateRange]:
    """Keep the past, and put the unit in or out of service from tonight."""
    if is_active:
        return merge_ranges([*periods, DateRange(max(in_service_from, today), OPEN_END_DATE)])
    return clip_periods(periods, DateRange(MIN_DATE, today))


def move_service_start(
    periods: Iterable[DateRange], *, old_start: date, new_start: date
) -> list[DateRange]:
    """Start service on `new_start`. Later gaps in service remain."""
    return clip_periods(
        [*periods, DateRange(new_start, old_start)], DateRange(new_start, OPEN_END_DATE)
    )

"""Checks the date ranges that requests name."""

from datetime import date
from typing import Annotated

from fastapi import Query

from pergola.dates import DateRange
from pergola.errors import FieldError
from pergola.schemas import CalendarDate

FromParameter = Annotated[CalendarDate, Query(alias="from")]
ToParameter = Annotated[CalendarDate, Query(alias="to", description="Exclusive.")]


def parse_date_range(start: date, end: date, *, end_field: str, max_night_count: int) -> DateRange:
    dates = DateRange(start, end)
    if dates.night_count < 1:
        raise FieldError(
            end_field, "not_after_start", f"{end_field} ({end}) must be after the start ({start})"
        )
    if dates.night_count > max_night_count:
        raise FieldError(
            end_field,
            "range_too_long",
            f"{end_field} ({end}) must be within {max_night_count} days of the start ({start})",
        )
    return dates

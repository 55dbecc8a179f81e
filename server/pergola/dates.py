"""Calendar arithmetic. Every range excludes its end date."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from babel.core import get_global

MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
ONE_DAY = timedelta(days=1)


class DateRange(NamedTuple):
    start: date
    end: date

    @property
    def night_count(self) -> int:
        return (self.end - self.start).days

    def list_dates(self) -> list[date]:
        return list(map(date.fromordinal, range(self.start.toordinal(), self.end.toordinal())))

    def contains_date(self, night: date) -> bool:
        return self.start <= night < self.end


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(timezone: str) -> date:
    return get_now().astimezone(ZoneInfo(timezone)).date()


def get_timezone_country(timezone: str) -> str | None:
    """Return the ISO 3166 code of the zone's country. CLDR lists a renamed zone by its old name."""
    cldr_name = get_global("zone_aliases").get(timezone, timezone)
    country: str | None = get_global("zone_territories").get(cldr_name)
    return country


def merge_ranges(ranges: Iterable[DateRange]) -> list[DateRange]:
    """Return the same dates as sorted, non-empty ranges that neither overlap nor touch."""
    merged: list[DateRange] = []
    for current in sorted(item for item in ranges if item.night_count > 0):
        if merged and current.start <= merged[-1].end:
            merged[-1] = DateRange(merged[-1].start, max(merged[-1].end, current.end))
        else:
            merged.append(current)
    return merged

"""The metric formulas. Every ratio divides sums, and is None when its denominator is zero."""

import operator
from collections.abc import Iterable, Mapping
from datetime import date
from decimal import Decimal
from typing import Any, NamedTuple

from pergola.dates import DateRange
from pergola.money import format_amount
from pergola.stats.periods import get_previous_year_range
from pergola.stats.schemas import MetricsChange, RangeMetrics, YearComparison


class Totals(NamedTuple):
    """The additive quantities from which the metrics derive."""

    room_revenue: Decimal = Decimal(0)
    nights_sold: int = 0
    units_available: int = 0
    nights_blocked: int = 0
    gbv: Decimal = Decimal(0)

    @property
    def nights_in_service(self) -> int:
        return self.units_available + self.nights_blocked

    @property
    def occupancy(self) -> float | None:
        return compute_ratio(self.nights_sold, self.units_available)

    @property
    def adr(self) -> Decimal | None:
        return self.room_revenue / self.nights_sold if self.nights_sold else None

    @property
    def revpar(self) -> Decimal | None:
        return self.room_revenue / self.units_available if self.units_available else None


DailyTotals = Mapping[date, Totals]


def compute_ratio(numerator: Decimal | int, denominator: Decimal | int) -> float | None:
    return float(numerator / denominator) if denominator else None


def compute_change(current: Decimal | int | None, previous: Decimal | int | None) -> float | None:
    if current is None or previous is None:
        return None
    return compute_ratio(current - previous, previous)


def sum_totals(items: Iterable[Totals]) -> Totals:
    sums: list[Any] = [sum(values) for values in zip(*items, strict=True)]
    return Totals(*sums)


def subtract_totals(minuend: Totals, subtrahend: Totals) -> Totals:
    return Totals(*map(operator.sub, minuend, subtrahend))


def sum_range(daily_totals: DailyTotals, dates: DateRange) -> Totals:
    return sum_totals(daily_totals[day] for day in dates.list_dates() if day in daily_totals)


def format_metrics(totals: Totals, precision: int) -> dict[str, Any]:
    """Return the fields of `Metrics`."""
    adr, revpar = totals.adr, totals.revpar
    return {
        "room_revenue": format_amount(totals.room_revenue, precision),
        "nights_sold": totals.nights_sold,
        "units_available": totals.units_available,
        "occupancy": totals.occupancy,
        "adr": None if adr is None else format_amount(adr, precision),
        "revpar": None if revpar is None else format_amount(revpar, precision),
    }


def build_range_metrics(totals: Totals, dates: DateRange, precision: int) -> RangeMetrics:
    return RangeMetrics(
        start_date=dates.start,
        end_date=dates.end,
        gbv=format_amount(totals.gbv, precision),
        **format_metrics(totals, precision),
    )


def compare_totals(current: Totals, previous: Totals) -> MetricsChange | None:
    """Return None when no unit was in service during `previous`."""
    if not previous.nights_in_service:
        return None
    return MetricsChange(
        room_revenue=compute_change(current.room_revenue, previous.room_revenue),
        nights_sold=compute_change(current.nights_sold, previous.nights_sold),
        gbv=compute_change(current.gbv, previous.gbv),
        adr=compute_change(current.adr, previous.adr),
        revpar=compute_change(current.revpar, previous.revpar),
        occupancy_difference=(
            None
            if current.occupancy is None or previous.occupancy is None
            else current.occupancy - previous.occupancy
        ),
    )


def compare_with_previous_year(
    current: Totals, previous: Totals, dates: DateRange, precision: int
) -> YearComparison:
    """`current` covers `dates`, and `previous` the same dates last year."""
    previous_dates = get_previous_year_range(dates)
    change = compare_totals(current, previous)
    return YearComparison(
        period_to_date=build_range_metrics(current, dates, precision),
        previous_year=build_range_metrics(previous, previous_dates, precision) if change else None,
        change=change,
    )

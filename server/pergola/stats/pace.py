"""What is booked for the coming nights, against what had been booked on this date last year."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    Integer,
    Select,
    bindparam,
    cast,
    func,
    or_,
    select,
    type_coerce,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking
from pergola.bookings.rules.validation import MAX_NIGHT_COUNT
from pergola.dates import DateRange
from pergola.inventory.models import UnitServicePeriod
from pergola.money import format_amount
from pergola.stats.metrics import DailyTotals, Totals, compute_change, sum_range
from pergola.stats.periods import get_day_range, subtract_year
from pergola.stats.schemas import Pace, Sales, SalesChange
from pergola.stats.totals import (
    ANY_PROPERTY_IN_SCOPE,
    IS_COUNTED,
    execute_query,
    match_scope_and_dates,
)

PACE_DAY_COUNTS = (30, 60, 90)

AS_OF = bindparam("as_of", type_=Date())
STAY_NIGHTS = type_coerce(Booking.check_out - Booking.check_in, Integer)
MINOR_UNITS = cast(Booking.room_revenue * bindparam("minor_unit_factor"), BigInteger)

# `unit_nights` cannot supply these, because a booking's nights are deleted when it is cancelled.
BOOKED_STAYS = (
    select(
        Booking.check_in,
        Booking.booked_on,
        STAY_NIGHTS.label("night_count"),
        MINOR_UNITS.label("minor_units"),
    )
    .where(
        match_scope_and_dates(Booking.property_id, Booking.check_in),
        Booking.check_out > AS_OF,
        or_(Booking.booked_on <= AS_OF, Booking.booked_on.is_(None)),
        or_(IS_COUNTED, Booking.cancelled_on > AS_OF),
    )
    .cte("booked_stays")
    # Inlined, the numeric conversion would be repeated in every aggregate.
    .prefix_with("MATERIALIZED")
)


def sum_sales_before(day: ColumnElement[date]) -> tuple[ColumnElement[int], ColumnElement[int]]:
    """Sum the stays' nights before `day`, and their minor units as `split_amount` divides them."""
    stay = BOOKED_STAYS.c
    nights = func.greatest(0, func.least(day - stay.check_in, stay.night_count), type_=Integer)
    share, remainder = stay.minor_units // stay.night_count, stay.minor_units % stay.night_count
    return func.sum(nights), func.sum(share * nights + func.least(nights, remainder))


def build_previous_pace_query() -> Select[*tuple[Any, ...]]:
    past_nights, past_revenue = sum_sales_before(AS_OF)
    columns: list[ColumnElement[Any]] = []
    for day_count in PACE_DAY_COUNTS:
        nights, revenue = sum_sales_before(bindparam(f"end_{day_count}", type_=Date()))
        columns += [
            func.coalesce(nights - past_nights, 0).label(f"nights_{day_count}"),
            func.coalesce(revenue - past_revenue, 0).label(f"revenue_{day_count}"),
        ]
    first_service_date = select(func.min(UnitServicePeriod.start_date)).where(
        UnitServicePeriod.property_id == ANY_PROPERTY_IN_SCOPE
    )
    is_undated = BOOKED_STAYS.c.booked_on.is_(None)
    return select(
        *columns,
        first_service_date.scalar_subquery().label("first_service_date"),
        func.min(BOOKED_STAYS.c.check_in).filter(is_undated).label("first_undated_stay"),
    )


PREVIOUS_PACE_QUERY = build_previous_pace_query()


def get_pace_range(today: date) -> DateRange:
    return get_day_range(today, max(PACE_DAY_COUNTS))


async def load_pace(
    session: AsyncSession,
    *,
    caller: Caller,
    property_ids: Sequence[UUID],
    daily_totals: DailyTotals,
) -> list[Pace]:
    """`daily_totals` must cover `get_pace_range(caller.today)`."""
    precision = caller.currency_precision
    previous_totals = await load_booked_totals(
        session, property_ids, as_of=subtract_year(caller.today), precision=precision
    )
    return [
        build_pace(daily_totals, get_day_range(caller.today, count), previous, precision)
        for count, previous in zip(PACE_DAY_COUNTS, previous_totals, strict=True)
    ]


async def load_booked_totals(
    session: AsyncSession, property_ids: Sequence[UUID], *, as_of: date, precision: int
) -> list[Totals | None]:
    """Return what had been booked on `as_of` for each window, or None where that is unknown."""
    window_ends = {count: get_day_range(as_of, count).end for count in PACE_DAY_COUNTS}
    result = await execute_query(
        session,
        PREVIOUS_PACE_QUERY,
        property_ids,
        DateRange(as_of - timedelta(days=MAX_NIGHT_COUNT), max(window_ends.values())),
        as_of=as_of,
        minor_unit_factor=10**precision,
        **{f"end_{count}": end for count, end in window_ends.items()},
    )
    row = result.mappings().one()
    first_service_date = row["first_service_date"] or date.max
    first_undated_stay = row["first_undated_stay"] or date.max
    return [
        Totals(Decimal(row[f"revenue_{count}"]).scaleb(-precision), row[f"nights_{count}"])
        if first_service_date < end <= first_undated_stay
        else None
        for count, end in window_ends.items()
    ]


def build_pace(
    daily_totals: DailyTotals, dates: DateRange, previous: Totals | None, precision: int
) -> Pace:
    current = sum_range(daily_totals, dates)
    return Pace(
        day_count=dates.night_count,
        start_date=dates.start,
        end_date=dates.end,
        previous_year=None if previous is None else build_sales(previous, precision),
        change=None if previous is None else compare_sales(current, previous),
        **dict(build_sales(current, precision)),
    )


def build_sales(totals: Totals, precision: int) -> Sales:
    return Sales(
        room_revenue=format_amount(totals.room_revenue, precision), nights_sold=totals.nights_sold
    )


def compare_sales(current: Totals, previous: Totals) -> SalesChange:
    return SalesChange(
        room_revenue=compute_change(current.room_revenue, previous.room_revenue),
        nights_sold=compute_change(current.nights_sold, previous.nights_sold),
    )

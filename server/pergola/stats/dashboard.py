from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingStatus
from pergola.dates import DateRange
from pergola.inventory.models import UnitNight
from pergola.stats.metrics import (
    DailyTotals,
    Totals,
    build_range_metrics,
    compare_with_previous_year,
    format_metrics,
    sum_range,
)
from pergola.stats.periods import (
    Period,
    get_day_range,
    get_elapsed_range,
    get_month_range,
    get_period_range,
    split_into_days,
    split_into_weeks,
)
from pergola.stats.schemas import Metrics, Stats, TrendPoint
from pergola.stats.totals import (
    execute_query,
    load_daily_totals,
    load_previous_year_totals,
    match_scope_and_dates,
)

# A correlated subquery keeps the plan at one primary key lookup per night.
NIGHT_STATUS = select(Booking.status).where(Booking.id == UnitNight.booking_id).scalar_subquery()
COMPLETED_REVENUE_QUERY = select(func.coalesce(func.sum(UnitNight.room_revenue), Decimal(0))).where(
    match_scope_and_dates(UnitNight.property_id, UnitNight.date),
    NIGHT_STATUS == BookingStatus.COMPLETED,
)


async def load_stats(
    session: AsyncSession, *, caller: Caller, property_ids: Sequence[UUID], period: Period
) -> Stats:
    today = caller.today
    dates = get_period_range(period, today)
    daily_totals = await load_daily_totals(session, property_ids, dates, get_month_to_date(today))
    previous_totals = await load_previous_year_totals(
        session, property_ids, get_elapsed_range(dates, today)
    )
    result = await execute_query(
        session, COMPLETED_REVENUE_QUERY, property_ids, get_day_range(today)
    )
    return build_stats(
        daily_totals,
        previous_totals=previous_totals,
        completed_revenue=result.scalar_one(),
        caller=caller,
        period=period,
    )


def get_month_to_date(today: date) -> DateRange:
    return get_elapsed_range(get_month_range(today), today)


def build_stats(
    daily_totals: DailyTotals,
    *,
    previous_totals: Totals,
    completed_revenue: Decimal,
    caller: Caller,
    period: Period,
) -> Stats:
    """Build the response. `previous_totals` covers the period's elapsed dates, last year.

    `completed_revenue` is tonight's revenue of guests who have left, which does not accrue.
    """
    today, precision = caller.today, caller.currency_precision
    dates = get_period_range(period, today)
    elapsed_dates = get_elapsed_range(dates, today)
    elapsed_totals = sum_range(daily_totals, elapsed_dates)
    month_to_date = get_month_to_date(today)
    tonight = sum_range(daily_totals, get_day_range(today))
    tonight = tonight._replace(room_revenue=tonight.room_revenue - completed_revenue)

    is_weekly = period == Period.THIS_YEAR
    intervals = split_into_weeks(dates) if is_weekly else split_into_days(dates)
    return Stats(
        today=today,
        currency=caller.currency,
        tonight=Metrics(**format_metrics(tonight, precision)),
        month_to_date=build_range_metrics(
            sum_range(daily_totals, month_to_date), month_to_date, precision
        ),
        period=build_range_metrics(sum_range(daily_totals, dates), dates, precision),
        trend_interval="week" if is_weekly else "day",
        trend=[build_trend_point(daily_totals, interval, precision) for interval in intervals],
        **dict(
            compare_with_previous_year(elapsed_totals, previous_totals, elapsed_dates, precision)
        ),
    )


def build_trend_point(daily_totals: DailyTotals, dates: DateRange, precision: int) -> TrendPoint:
    metrics = format_metrics(sum_range(daily_totals, dates), precision)
    return TrendPoint(date=dates.start, end_date=dates.end, **metrics)

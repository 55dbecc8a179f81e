from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.dates import DateRange
from pergola.money import format_amount
from pergola.stats.metrics import (
    DailyTotals,
    Totals,
    build_range_metrics,
    format_metrics,
    sum_range,
)
from pergola.stats.periods import get_elapsed_range, get_month_range, get_year_range, list_months
from pergola.stats.schemas import (
    DailyRevenue,
    DayMetrics,
    MonthlyRevenue,
    MonthMetrics,
    RevenueTotal,
)
from pergola.stats.totals import load_daily_totals


async def load_daily_revenue(
    session: AsyncSession, *, caller: Caller, property_ids: Sequence[UUID], month: date
) -> DailyRevenue:
    dates = get_month_range(month)
    return build_daily_revenue(await load_daily_totals(session, property_ids, dates), dates, caller)


def build_daily_revenue(
    daily_totals: DailyTotals, dates: DateRange, caller: Caller
) -> DailyRevenue:
    precision = caller.currency_precision
    return DailyRevenue(
        today=caller.today,
        currency=caller.currency,
        days=[
            DayMetrics(date=day, **format_metrics(daily_totals.get(day, Totals()), precision))
            for day in dates.list_dates()
        ],
        total=build_revenue_total(daily_totals, dates, caller),
    )


async def load_monthly_revenue(
    session: AsyncSession, *, caller: Caller, property_ids: Sequence[UUID], year: int
) -> MonthlyRevenue:
    dates = get_year_range(year)
    daily_totals = await load_daily_totals(session, property_ids, dates)
    return build_monthly_revenue(daily_totals, dates, caller)


def build_monthly_revenue(
    daily_totals: DailyTotals, dates: DateRange, caller: Caller
) -> MonthlyRevenue:
    return MonthlyRevenue(
        today=caller.today,
        currency=caller.currency,
        months=[
            build_month_metrics(daily_totals, month, caller.currency_precision)
            for month in list_months(dates.start.year)
        ],
        total=build_revenue_total(daily_totals, dates, caller),
    )


def build_month_metrics(
    daily_totals: DailyTotals, month: DateRange, precision: int
) -> MonthMetrics:
    totals = sum_range(daily_totals, month)
    return MonthMetrics(
        month=f"{month.start:%Y-%m}",
        gbv=format_amount(totals.gbv, precision),
        **format_metrics(totals, precision),
    )


def build_revenue_total(
    daily_totals: DailyTotals, dates: DateRange, caller: Caller
) -> RevenueTotal:
    precision = caller.currency_precision
    totals = sum_range(daily_totals, dates)
    earned_revenue = sum_range(daily_totals, get_elapsed_range(dates, caller.today)).room_revenue
    return RevenueTotal(
        earned_revenue=format_amount(earned_revenue, precision),
        booked_ahead_revenue=format_amount(totals.room_revenue - earned_revenue, precision),
        **dict(build_range_metrics(totals, dates, precision)),
    )

from collections import defaultdict
from datetime import date
from decimal import Decimal

from fastapi import APIRouter

from dev.stand_in.store import Org, OrgDependency
from pergola.access import Scope, ScopeParameter
from pergola.bookings.models import BookingStatus
from pergola.dates import DateRange
from pergola.stats.dashboard import build_stats
from pergola.stats.dependencies import YearParameter
from pergola.stats.metrics import DailyTotals, Totals, sum_range, sum_totals
from pergola.stats.periods import (
    Period,
    get_elapsed_range,
    get_month_range,
    get_period_range,
    get_previous_year_range,
    get_year_range,
)
from pergola.stats.revenue import build_daily_revenue, build_monthly_revenue
from pergola.stats.router import MonthParameter
from pergola.stats.schemas import DailyRevenue, MonthlyRevenue, Stats

router = APIRouter()


def sum_by_day(org: Org, scope: Scope, dates: DateRange) -> DailyTotals:
    """Return what the `daily_stats` view would hold."""
    entries: defaultdict[date, list[Totals]] = defaultdict(list)
    for unit in filter(org.is_unit_active, org.list_units(scope)):
        for day in DateRange(max(unit.in_service_from, dates.start), dates.end).list_dates():
            entries[day].append(Totals(units_available=1))
    for night in org.list_nights(scope):
        if night.block_id:
            entries[night.date].append(Totals(units_available=-1, nights_blocked=1))
        elif night.sold_channel:
            entries[night.date].append(Totals(night.room_revenue, nights_sold=1, gbv=night.gbv))
    return {day: sum_totals(items) for day, items in entries.items()}


def sum_completed_revenue(org: Org, scope: Scope, day: date) -> Decimal:
    booking_ids = {item.id for item in org.bookings if item.status == BookingStatus.COMPLETED}
    nights = (night for night in org.list_nights(scope) if night.booking_id in booking_ids)
    return sum((night.room_revenue for night in nights if night.date == day), Decimal(0))


@router.get("/stats")
async def get_stats(
    org: OrgDependency, scope: ScopeParameter = "all", period: Period = Period.THIS_MONTH
) -> Stats:
    today = org.details.today
    previous_dates = get_previous_year_range(
        get_elapsed_range(get_period_range(period, today), today)
    )
    # Last 30 days can begin last year.
    dates = DateRange(get_year_range(today.year - 1).start, get_year_range(today.year).end)
    return build_stats(
        sum_by_day(org, scope, dates),
        previous_totals=sum_range(sum_by_day(org, scope, previous_dates), previous_dates),
        completed_revenue=sum_completed_revenue(org, scope, today),
        caller=org.caller,
        period=period,
    )


@router.get("/revenue/daily")
async def get_daily_revenue(
    org: OrgDependency, scope: ScopeParameter = "all", month: MonthParameter = None
) -> DailyRevenue:
    dates = get_month_range(date.fromisoformat(f"{month}-01") if month else org.details.today)
    return build_daily_revenue(sum_by_day(org, scope, dates), dates, org.caller)


@router.get("/revenue/monthly")
async def get_monthly_revenue(
    org: OrgDependency, scope: ScopeParameter = "all", year: YearParameter = None
) -> MonthlyRevenue:
    dates = get_year_range(year or org.details.today.year)
    return build_monthly_revenue(sum_by_day(org, scope, dates), dates, org.caller)

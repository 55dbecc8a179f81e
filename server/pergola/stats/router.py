from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from pergola.access import CallerDependency
from pergola.database import SessionDependency
from pergola.stats.dashboard import load_stats
from pergola.stats.dependencies import AnalyticsScope, YearParameter, begin_snapshot
from pergola.stats.performance import load_performance
from pergola.stats.periods import Period
from pergola.stats.revenue import load_daily_revenue, load_monthly_revenue
from pergola.stats.schemas import DailyRevenue, MonthlyRevenue, Performance, Stats

router = APIRouter(tags=["stats"], dependencies=[Depends(begin_snapshot)])

MonthParameter = Annotated[
    str | None,
    Query(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM. Default: this month."),
]


@router.get("/stats")
async def get_stats(
    session: SessionDependency,
    caller: CallerDependency,
    property_ids: AnalyticsScope,
    period: Period = Period.THIS_MONTH,
) -> Stats:
    return await load_stats(session, caller=caller, property_ids=property_ids, period=period)


@router.get("/stats/performance")
async def get_performance(
    session: SessionDependency,
    caller: CallerDependency,
    property_ids: AnalyticsScope,
    period: Period = Period.THIS_MONTH,
) -> Performance:
    return await load_performance(session, caller=caller, property_ids=property_ids, period=period)


@router.get("/revenue/daily")
async def get_daily_revenue(
    session: SessionDependency,
    caller: CallerDependency,
    property_ids: AnalyticsScope,
    month: MonthParameter = None,
) -> DailyRevenue:
    day = date.fromisoformat(f"{month}-01") if month else caller.today
    return await load_daily_revenue(session, caller=caller, property_ids=property_ids, month=day)


@router.get("/revenue/monthly")
async def get_monthly_revenue(
    session: SessionDependency,
    caller: CallerDependency,
    property_ids: AnalyticsScope,
    year: YearParameter = None,
) -> MonthlyRevenue:
    return await load_monthly_revenue(
        session, caller=caller, property_ids=property_ids, year=year or caller.today.year
    )

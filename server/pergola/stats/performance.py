from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.dates import DateRange
from pergola.stats.breakdowns import load_block_metrics, load_channel_sales, load_stay_metrics
from pergola.stats.metrics import (
    build_range_metrics,
    compare_with_previous_year,
    compute_ratio,
    format_metrics,
    subtract_totals,
    sum_range,
    sum_totals,
)
from pergola.stats.pace import get_pace_range, load_pace
from pergola.stats.periods import (
    Period,
    get_elapsed_range,
    get_period_range,
)
from pergola.stats.schemas import Performance, PropertyMetrics
from pergola.stats.totals import load_daily_totals, load_previous_year_totals, load_property_totals


async def load_performance(
    session: AsyncSession, *, caller: Caller, property_ids: Sequence[UUID], period: Period
) -> Performance:
    today, precision = caller.today, caller.currency_precision
    dates = get_period_range(period, today)
    elapsed_dates = get_elapsed_range(dates, today)
    remaining_dates = DateRange(elapsed_dates.end, dates.end)
    property_totals = await load_property_totals(session, property_ids, dates)
    daily_totals = await load_daily_totals(
        session, property_ids, remaining_dates, get_pace_range(today)
    )
    previous_totals = await load_previous_year_totals(session, property_ids, elapsed_dates)
    total = sum_totals(item.totals for item in property_totals)
    # Subtracting spares a second read of the elapsed dates.
    elapsed_totals = subtract_totals(total, sum_range(daily_totals, remaining_dates))
    properties = [
        PropertyMetrics(
            property_id=property_id,
            name=name,
            revenue_share=compute_ratio(totals.room_revenue, total.room_revenue),
            **format_metrics(totals, precision),
        )
        for property_id, name, totals in property_totals
    ]
    return Performance(
        today=today,
        currency=caller.currency,
        total=build_range_metrics(total, dates, precision),
        properties=properties,
        channels=await load_channel_sales(session, property_ids, dates, precision=precision),
        stays=await load_stay_metrics(session, property_ids, dates),
        blocks=await load_block_metrics(session, property_ids, dates, totals=total),
        pace=await load_pace(
            session, caller=caller, property_ids=property_ids, daily_totals=daily_totals
        ),
        **dict(
            compare_with_previous_year(elapsed_totals, previous_totals, elapsed_dates, precision)
        ),
    )

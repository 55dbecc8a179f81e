"""Reads `Totals` from the `daily_stats` view, by date, by property or as one sum."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Result,
    SQLColumnExpression,
    and_,
    bindparam,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import COUNTED_STATUSES, Booking
from pergola.database import bind_any_id, match_any
from pergola.dates import DateRange, merge_ranges
from pergola.properties.models import Property
from pergola.stats.metrics import DailyTotals, Totals
from pergola.stats.models import daily_stats
from pergola.stats.periods import get_previous_year_range

ANY_PROPERTY_IN_SCOPE = bind_any_id("property_ids")
# Not IN: a generic plan would rebuild its list of parameters for every row.
IS_COUNTED = match_any(Booking.status, COUNTED_STATUSES)


class PropertyTotals(NamedTuple):
    property_id: UUID
    name: str
    totals: Totals


def match_scope_and_dates(
    property_id: SQLColumnExpression[UUID], day: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    """Build the filter whose parameters `execute_query` supplies."""
    return and_(
        property_id == ANY_PROPERTY_IN_SCOPE, day >= bindparam("start"), day < bindparam("end")
    )


async def execute_query(
    session: AsyncSession,
    query: Executable,
    property_ids: Sequence[UUID],
    dates: DateRange,
    **parameters: object,
) -> Result[*tuple[Any, ...]]:
    connection = await session.connection()
    return await connection.execute(
        query, {"property_ids": property_ids, **dates._asdict(), **parameters}
    )


STAT_SUMS = select(*(func.sum(daily_stats.c[name]).label(name) for name in Totals._fields)).where(
    match_scope_and_dates(daily_stats.c.property_id, daily_stats.c.date)
)

DAILY_TOTALS_QUERY = STAT_SUMS.add_columns(daily_stats.c.date).group_by(daily_stats.c.date)

SUMS_BY_PROPERTY = (
    STAT_SUMS.add_columns(daily_stats.c.property_id).group_by(daily_stats.c.property_id).subquery()
)
PROPERTY_TOTALS_QUERY = (
    select(SUMS_BY_PROPERTY, Property.name)
    .join_from(SUMS_BY_PROPERTY, Property, Property.id == SUMS_BY_PROPERTY.c.property_id)
    .where(Property.id == ANY_PROPERTY_IN_SCOPE)
    .order_by(SUMS_BY_PROPERTY.c.room_revenue.desc(), Property.name, Property.id)
)


async def load_daily_totals(
    session: AsyncSession, property_ids: Sequence[UUID], *ranges: DateRange
) -> DailyTotals:
    """Return the totals of each date in `ranges` on which a unit was in service."""
    daily_totals = {}
    for dates in merge_ranges(ranges):
        result = await execute_query(session, DAILY_TOTALS_QUERY, property_ids, dates)
        for *sums, day in result.all():
            daily_totals[day] = Totals(*sums)
    return daily_totals


async def load_previous_year_totals(
    session: AsyncSession, property_ids: Sequence[UUID], dates: DateRange
) -> Totals:
    """Return the sum over last year's counterpart of `dates`."""
    result = await execute_query(session, STAT_SUMS, property_ids, get_previous_year_range(dates))
    totals = Totals(*result.one())
    # The sum of no rows is null.
    return Totals() if totals.nights_sold is None else totals


async def load_property_totals(
    session: AsyncSession, property_ids: Sequence[UUID], dates: DateRange
) -> list[PropertyTotals]:
    """Return the properties in service during `dates`, highest revenue first."""
    result = await execute_query(session, PROPERTY_TOTALS_QUERY, property_ids, dates)
    return [PropertyTotals(property_id, name, Totals(*sums)) for *sums, property_id, name in result]

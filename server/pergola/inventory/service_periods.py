"""The dates on which units are in service, which are the denominator of occupancy."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.database import match_any
from pergola.dates import ONE_DAY, DateRange, merge_ranges
from pergola.inventory.models import UnitNight, UnitServicePeriod
from pergola.inventory.totals import recompute_totals
from pergola.properties.models import Property, Unit


async def load_service_periods(
    session: AsyncSession, unit_ids: Collection[UUID]
) -> defaultdict[UUID, list[DateRange]]:
    rows = await session.execute(
        select(UnitServicePeriod.unit_id, UnitServicePeriod.start_date, UnitServicePeriod.end_date)
        .where(match_any(UnitServicePeriod.unit_id, unit_ids))
        .order_by(UnitServicePeriod.start_date)
    )
    periods_by_unit_id: defaultdict[UUID, list[DateRange]] = defaultdict(list)
    for unit_id, start_date, end_date in rows:
        periods_by_unit_id[unit_id].append(DateRange(start_date, end_date))
    return periods_by_unit_id


async def save_service_periods(
    session: AsyncSession, periods_by_unit: Mapping[Unit, list[DateRange]]
) -> None:
    """Replace these units' periods. Overlapping ranges are merged and empty ones dropped."""
    unit_ids = [unit.id for unit in periods_by_unit]
    await session.execute(
        delete(UnitServicePeriod).where(match_any(UnitServicePeriod.unit_id, unit_ids))
    )
    rows = [
        {"unit_id": unit.id, "property_id": unit.property_id, "start_date": start, "end_date": end}
        for unit, periods in periods_by_unit.items()
        for start, end in merge_ranges(periods)
    ]
    if rows:
        await session.execute(insert(UnitServicePeriod), rows)

    # A blocked night is subtracted only while its unit is in service.
    blocked_dates = await session.execute(
        select(UnitNight.property_id, UnitNight.date)
        .where(match_any(UnitNight.unit_id, unit_ids), UnitNight.block_id.is_not(None))
        .distinct()
    )
    await recompute_totals(session, {(property_id, night) for property_id, night in blocked_dates})


async def extend_service(
    session: AsyncSession,
    *,
    property_id: UUID,
    sold_dates_by_unit_id: Mapping[UUID, list[date]],
    today: date,
) -> None:
    """Extend the service of one property's units to cover nights sold outside it."""
    result = await session.execute(
        select(Unit, Unit.active & Property.active)
        .join(Property, Property.id == Unit.property_id)
        .where(Unit.property_id == property_id)
    )
    is_active_by_unit = dict(result.all())
    periods_by_unit_id = await load_service_periods(session, [u.id for u in is_active_by_unit])
    property_start = min(unit.in_service_from for unit in is_active_by_unit)
    first_sold_date = min(min(dates) for dates in sold_dates_by_unit_id.values())

    periods_by_unit = {}
    for unit, is_active in is_active_by_unit.items():
        sold_dates = sold_dates_by_unit_id.get(unit.id, [])
        start = min([unit.in_service_from, *sold_dates])
        # Units that opened with the property were all open when its first guest stayed.
        if unit.in_service_from == property_start:
            start = min(start, first_sold_date)
        backdated_end = unit.in_service_from if is_active else min(unit.in_service_from, today)
        periods_by_unit[unit] = [
            *periods_by_unit_id[unit.id],
            DateRange(start, backdated_end),
            *(DateRange(night, night + ONE_DAY) for night in sold_dates),
        ]
        unit.in_service_from = start
    await save_service_periods(session, periods_by_unit)

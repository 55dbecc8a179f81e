from collections import defaultdict
from collections.abc import Iterable
from operator import attrgetter
from uuid import UUID

from sqlalchemy import and_, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller, Scope
from pergola.blocks.queries import load_overlapping_blocks
from pergola.blocks.schemas import BlockResponse
from pergola.calendars.availability import UNITS_IN_SCOPE_QUERY
from pergola.calendars.days import count_units_by_day
from pergola.calendars.schemas import CalendarBlock, CalendarRange, CalendarResponse, CalendarUnit
from pergola.calendars.stays import load_stays_by_unit_id
from pergola.dates import ONE_DAY, DateRange
from pergola.inventory.models import UnitServicePeriod
from pergola.properties.models import Property, Unit
from pergola.properties.ordering import get_unit_sort_key

# One row per service period in the range, or a single row for a unit that has none.
UNITS_QUERY = (
    UNITS_IN_SCOPE_QUERY.add_columns(
        (Unit.active & Property.active).label("active"),
        UnitServicePeriod.start_date,
        UnitServicePeriod.end_date,
    )
    .outerjoin(
        UnitServicePeriod,
        and_(
            UnitServicePeriod.unit_id == Unit.id,
            UnitServicePeriod.end_date > bindparam("start"),
            UnitServicePeriod.start_date < bindparam("end"),
        ),
    )
    .order_by(UnitServicePeriod.start_date)
)


async def load_calendar(
    session: AsyncSession, caller: Caller, *, scope: Scope, dates: DateRange
) -> CalendarResponse:
    property_ids = caller.resolve_scope(scope)
    # A bar ends in the middle of its last day, so one that ends on the first date is visible.
    bar_dates = DateRange(dates.start - ONE_DAY, dates.end)
    units = await load_units(session, property_ids=property_ids, dates=dates)
    stays_by_unit_id = await load_stays_by_unit_id(
        session, property_ids=property_ids, dates=bar_dates, today=caller.today
    )
    blocks = await load_overlapping_blocks(
        session, property_ids=property_ids, start=bar_dates.start, end=bar_dates.end
    )
    blocks_by_target_id = group_blocks(blocks)

    for unit in units:
        unit_blocks = blocks_by_target_id[unit.id] + blocks_by_target_id[unit.property_id]
        unit.stays.extend(sorted(stays_by_unit_id[unit.id], key=attrgetter("start_date")))
        unit.blocks.extend(sorted(unit_blocks, key=attrgetter("start_date")))
    return CalendarResponse(
        today=caller.today,
        days=count_units_by_day(units, dates),
        units=[unit for unit in units if unit.active or unit.service_periods or unit.stays],
        blocks=[block for block in blocks if block.end_date > dates.start],
    )


async def load_units(
    session: AsyncSession, *, property_ids: list[UUID], dates: DateRange
) -> list[CalendarUnit]:
    """Load units in display order, with their service periods but no stays or blocks."""
    rows = await session.execute(
        UNITS_QUERY, {"property_ids": property_ids, "start": dates.start, "end": dates.end}
    )
    units_by_id: dict[UUID, CalendarUnit] = {}
    for row in rows:
        unit = units_by_id.setdefault(
            row.id, CalendarUnit(**row._asdict(), service_periods=[], stays=[], blocks=[])
        )
        if row.start_date is not None:
            start, end = max(row.start_date, dates.start), min(row.end_date, dates.end)
            unit.service_periods.append(CalendarRange(start_date=start, end_date=end))
    return sorted(
        units_by_id.values(),
        key=lambda unit: get_unit_sort_key(unit.property_name, unit.property_id, unit.name),
    )


def group_blocks(blocks: Iterable[BlockResponse]) -> defaultdict[UUID, list[CalendarBlock]]:
    """Group by unit id, or by property id for a whole-property block."""
    blocks_by_target_id = defaultdict(list)
    for block in blocks:
        target_id = block.unit_id or block.property_id
        blocks_by_target_id[target_id].append(CalendarBlock.model_validate(block))
    return blocks_by_target_id

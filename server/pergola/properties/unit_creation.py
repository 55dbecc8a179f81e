from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.blocks.models import Block
from pergola.blocks.nights import list_block_nights
from pergola.dates import DateRange
from pergola.errors import ConflictError
from pergola.events.publisher import Change, publish_change
from pergola.idempotency import insert_once
from pergola.inventory.locks import lock_properties
from pergola.inventory.nights import replace_nights
from pergola.inventory.service_dates import apply_activity
from pergola.inventory.service_periods import save_service_periods
from pergola.properties.models import Property, Unit
from pergola.properties.schemas import MAX_UNITS_PER_PROPERTY, NewUnit
from pergola.properties.unit_names import load_folded_names, require_unused_name

# Bounds the rows that adding units writes for a property's existing blocks.
MAX_INHERITED_BLOCK_NIGHTS = 200_000


def index_by_name_field(units: Sequence[NewUnit]) -> dict[str, NewUnit]:
    """Key a request's `units` by the field that a 422 about each one's name reports."""
    return {f"units.{index}.name": unit for index, unit in enumerate(units)}


async def create_units(
    session: AsyncSession,
    caller: Caller,
    *,
    property_id: UUID,
    units_by_name_field: Mapping[str, NewUnit],
) -> list[UUID]:
    caller.require_property_access(property_id)
    await lock_properties(session, [property_id])
    parent = await session.get_one(Property, property_id)
    unit_ids = await add_units(session, parent, units_by_name_field, today=caller.today)
    await publish_change(
        session, Change(org_id=caller.org_id, type="unit", id=unit_ids[0], property_id=property_id)
    )
    return unit_ids


async def add_units(
    session: AsyncSession,
    parent: Property,
    units_by_name_field: Mapping[str, NewUnit],
    *,
    today: date,
) -> list[UUID]:
    """Add units to a locked or new property. A unit that a repeat names is left as it is."""
    folded_names = await load_folded_names(session, parent.id)
    unit_ids = []
    created_units = []
    for name_field, new_unit in units_by_name_field.items():
        unit, is_created = await insert_unit(session, new_unit, property_id=parent.id, today=today)
        unit_ids.append(unit.id)
        if is_created:
            require_unused_name(unit.name, folded_names, field=name_field)
            folded_names.add(unit.name.casefold())
            created_units.append(unit)

    if len(folded_names) > MAX_UNITS_PER_PROPERTY:
        raise ConflictError(
            "too_many_units", f"a property can have at most {MAX_UNITS_PER_PROPERTY} units"
        )
    if created_units:
        await start_service(session, parent, created_units, today=today)
        await apply_whole_property_blocks(session, parent, created_units, today=today)
    return unit_ids


async def insert_unit(
    session: AsyncSession, new_unit: NewUnit, *, property_id: UUID, today: date
) -> tuple[Unit, bool]:
    values = new_unit.model_dump(exclude={"id"}, exclude_none=True)
    return await insert_once(
        session,
        Unit,
        record_id=new_unit.id,
        requested_values={**values, "property_id": property_id},
        derived_values=None if new_unit.in_service_from else {"in_service_from": today},
    )


async def start_service(
    session: AsyncSession, parent: Property, units: Sequence[Unit], *, today: date
) -> None:
    periods_by_unit = {
        unit: apply_activity(
            [DateRange(unit.in_service_from, today)],
            is_active=unit.active and parent.active,
            in_service_from=unit.in_service_from,
            today=today,
        )
        for unit in units
    }
    await save_service_periods(session, periods_by_unit)


async def apply_whole_property_blocks(
    session: AsyncSession, parent: Property, units: Sequence[Unit], *, today: date
) -> None:
    result = await session.scalars(
        select(Block).where(Block.property_id == parent.id, Block.unit_id.is_(None))
    )
    blocks = result.all()
    night_count = len(units) * sum((block.end_date - block.start_date).days for block in blocks)
    if night_count > MAX_INHERITED_BLOCK_NIGHTS:
        raise ConflictError(
            "too_many_units",
            f"whole-property blocks would hold {night_count} nights of the new units; "
            f"one request can add at most {MAX_INHERITED_BLOCK_NIGHTS}",
        )
    unit_ids = [unit.id for unit in units]
    nights = [night for block in blocks for night in list_block_nights(block, unit_ids)]
    await replace_nights(session, nights, today=today)

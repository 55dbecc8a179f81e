"""Reads and checks the units that a booking or block uses."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.database import bind_any_id
from pergola.errors import FieldError, NotFoundError
from pergola.properties.models import Property, Unit

UNITS_QUERY = (
    select(Unit.id, Unit.name, Unit.max_guests, Unit.property_id, Property.name)
    .join(Property, Property.id == Unit.property_id)
    .where(Unit.id == bind_any_id("unit_ids"))
)


class UnitRow(NamedTuple):
    id: UUID
    name: str
    max_guests: int
    property_id: UUID
    property_name: str


async def load_units(session: AsyncSession, unit_ids: Collection[UUID]) -> dict[UUID, UnitRow]:
    rows = await session.execute(UNITS_QUERY, {"unit_ids": list(unit_ids)})
    return {row.id: UnitRow(*row) for row in rows}


async def load_requested_unit(
    session: AsyncSession,
    *,
    caller: Caller,
    unit_id: UUID,
    property_id: UUID | None = None,
    field: str = "unit_id",
) -> UnitRow:
    """Return a unit that `caller` may access and that, if `property_id` is given, belongs to it."""
    unit = (await load_units(session, [unit_id])).get(unit_id)
    if unit is None:
        raise NotFoundError("unit", unit_id)
    caller.require_record_access("unit", unit_id, unit.property_id)
    if property_id not in {None, unit.property_id}:
        raise FieldError(
            field,
            "property_mismatch",
            f"{field} ({unit_id}) must belong to property_id ({property_id})",
        )
    return unit

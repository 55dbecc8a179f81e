"""Creates the units and properties that an import's rows are mapped to."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.imports.planning.units import UnitDirectory
from pergola.imports.schemas import PlannedUnit
from pergola.properties.guards import require_property_count_within_limit
from pergola.properties.models import Property
from pergola.properties.schemas import NewUnit, PropertyCreate
from pergola.properties.service import create_property, publish_property_change
from pergola.properties.unit_creation import add_units, index_by_name_field


async def create_new_units(session: AsyncSession, caller: Caller, directory: UnitDirectory) -> None:
    """The transaction must hold the locks of the directory's saved properties."""
    new_property_ids = directory.list_new_property_ids()
    require_property_count_within_limit(len(caller.org_property_ids) + len(new_property_ids))
    units_by_property_id: defaultdict[UUID, list[PlannedUnit]] = defaultdict(list)
    for unit in directory.list_new_units():
        units_by_property_id[unit.property_id].append(unit)

    for property_id, units in units_by_property_id.items():
        if property_id in new_property_ids:
            body = PropertyCreate(id=property_id, name=units[0].property_name)
            await create_property(session, caller, body=body)
        parent = await session.get_one(Property, property_id)
        new_units = [NewUnit(id=u.id, name=u.name, max_guests=u.max_guests) for u in units]
        await add_units(session, parent, index_by_name_field(new_units), today=caller.today)
        await publish_property_change(session, caller, property_id)

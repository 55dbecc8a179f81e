from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from pergola.access import (
    CallerDependency,
    ExclusiveOwnerDependency,
    OwnerDependency,
    ScopeParameter,
)
from pergola.database import SessionDependency, match_any
from pergola.properties import service, unit_changes
from pergola.properties.models import Unit
from pergola.properties.queries import load_properties, load_unit_responses
from pergola.properties.schemas import (
    PropertyCreate,
    PropertyResponse,
    PropertyUpdate,
    UnitBatchCreate,
    UnitCreate,
    UnitResponse,
    UnitUpdate,
)
from pergola.properties.unit_creation import create_units, index_by_name_field
from pergola.schemas import ItemList

router = APIRouter(tags=["properties"])


@router.get("/properties")
async def list_properties(
    session: SessionDependency, caller: CallerDependency
) -> ItemList[PropertyResponse]:
    """List the caller's properties with their units, archived and inactive ones included."""
    return ItemList(items=await load_properties(session, caller.accessible_property_ids))


@router.post("/properties", status_code=HTTPStatus.CREATED)
async def create_property(
    session: SessionDependency, owner: OwnerDependency, body: PropertyCreate
) -> PropertyResponse:
    property_id = await service.create_property(session, owner, body=body)
    return (await load_properties(session, [property_id]))[0]


@router.patch("/properties/{property_id}")
async def update_property(
    session: SessionDependency, owner: OwnerDependency, property_id: UUID, body: PropertyUpdate
) -> PropertyResponse:
    await service.update_property(session, owner, property_id=property_id, body=body)
    return (await load_properties(session, [property_id]))[0]


@router.delete("/properties/{property_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_property(
    session: SessionDependency, owner: ExclusiveOwnerDependency, property_id: UUID
) -> None:
    """Delete a property that has no bookings, with its units and blocks."""
    await service.delete_property(session, owner, property_id=property_id)


@router.get("/units")
async def list_units(
    session: SessionDependency, caller: CallerDependency, scope: ScopeParameter = "all"
) -> ItemList[UnitResponse]:
    properties = await load_properties(session, caller.resolve_scope(scope))
    return ItemList(items=[unit for item in properties for unit in item.units])


@router.post("/units", status_code=HTTPStatus.CREATED)
async def create_unit(
    session: SessionDependency, owner: OwnerDependency, body: UnitCreate
) -> UnitResponse:
    [unit_id] = await create_units(
        session, owner, property_id=body.property_id, units_by_name_field={"name": body}
    )
    return (await load_unit_responses(session, Unit.id == unit_id))[0]


@router.post("/units/batch", status_code=HTTPStatus.CREATED)
async def create_unit_batch(
    session: SessionDependency, owner: OwnerDependency, body: UnitBatchCreate
) -> ItemList[UnitResponse]:
    """Add all of the units or none. With an `id` on each unit, a retry saves them once."""
    unit_ids = await create_units(
        session,
        owner,
        property_id=body.property_id,
        units_by_name_field=index_by_name_field(body.units),
    )
    return ItemList(items=await load_unit_responses(session, match_any(Unit.id, unit_ids)))


@router.patch("/units/{unit_id}")
async def update_unit(
    session: SessionDependency, owner: OwnerDependency, unit_id: UUID, body: UnitUpdate
) -> UnitResponse:
    await unit_changes.update_unit(session, owner, unit_id=unit_id, body=body)
    return (await load_unit_responses(session, Unit.id == unit_id))[0]


@router.delete("/units/{unit_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_unit(session: SessionDependency, owner: OwnerDependency, unit_id: UUID) -> None:
    """Delete a unit that has no bookings. It no longer counts as available on any date."""
    await unit_changes.delete_unit(session, owner, unit_id=unit_id)

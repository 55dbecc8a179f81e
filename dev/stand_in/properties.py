from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.stand_in.store import Org, OrgDependency, find_record, update_record
from pergola.access import ScopeParameter
from pergola.dates import get_now
from pergola.properties.schemas import (
    NewUnit,
    PropertyCreate,
    PropertyResponse,
    PropertyUpdate,
    UnitBatchCreate,
    UnitCreate,
    UnitResponse,
    UnitUpdate,
)
from pergola.schemas import ItemList

router = APIRouter()


def add_unit(org: Org, property_id: UUID, body: NewUnit) -> UnitResponse:
    if unit := find_record(org.list_units(property_id), body.id):
        return unit
    unit = UnitResponse(
        id=body.id or uuid4(),
        property_id=property_id,
        in_service_from=body.in_service_from or org.details.today,
        has_bookings=False,
        has_calendar_feed=False,
        **body.model_dump(include={"name", "max_guests", "active"}),
    )
    org.get_property(property_id).units.append(unit)
    return unit


def add_property(org: Org, body: PropertyCreate) -> PropertyResponse:
    record = PropertyResponse(
        id=body.id or uuid4(),
        org_id=org.id,
        created_at=get_now(),
        has_bookings=False,
        units=[],
        **body.model_dump(exclude={"id", "units"}),
    )
    org.properties.append(record)
    for unit in body.units:
        add_unit(org, record.id, unit)
    return record


def remove_unit(org: Org, unit: UnitResponse) -> None:
    org.get_property(unit.property_id).units.remove(unit)
    org.bookings = [booking for booking in org.bookings if booking.unit_id != unit.id]
    org.blocks = [block for block in org.blocks if block.unit_id != unit.id]


@router.get("/properties")
async def list_properties(org: OrgDependency) -> ItemList[PropertyResponse]:
    booked_unit_ids = {booking.unit_id for booking in org.bookings}
    for record in org.properties:
        for unit in record.units:
            unit.has_bookings = unit.id in booked_unit_ids
        record.has_bookings = any(unit.has_bookings for unit in record.units)
    return ItemList(items=org.properties)


@router.post("/properties", status_code=201)
async def create_property(org: OrgDependency, body: PropertyCreate) -> PropertyResponse:
    return find_record(org.properties, body.id) or add_property(org, body)


@router.patch("/properties/{property_id}")
async def update_property(
    org: OrgDependency, property_id: UUID, body: PropertyUpdate
) -> PropertyResponse:
    return update_record(org.get_property(property_id), body.model_dump(exclude_unset=True))


@router.delete("/properties/{property_id}", status_code=204)
async def delete_property(org: OrgDependency, property_id: UUID) -> None:
    for unit in org.list_units(property_id):
        remove_unit(org, unit)
    org.blocks = [block for block in org.blocks if block.property_id != property_id]
    org.properties.remove(org.get_property(property_id))


@router.get("/units")
async def list_units(org: OrgDependency, scope: ScopeParameter = "all") -> ItemList[UnitResponse]:
    return ItemList(items=org.list_units(scope))


@router.post("/units", status_code=201)
async def create_unit(org: OrgDependency, body: UnitCreate) -> UnitResponse:
    return add_unit(org, body.property_id, body)


@router.post("/units/batch", status_code=201)
async def create_unit_batch(org: OrgDependency, body: UnitBatchCreate) -> ItemList[UnitResponse]:
    return ItemList(items=[add_unit(org, body.property_id, unit) for unit in body.units])


@router.patch("/units/{unit_id}")
async def update_unit(org: OrgDependency, unit_id: UUID, body: UnitUpdate) -> UnitResponse:
    return update_record(org.get_unit(unit_id), body.model_dump(exclude_unset=True))


@router.delete("/units/{unit_id}", status_code=204)
async def delete_unit(org: OrgDependency, unit_id: UUID) -> None:
    remove_unit(org, org.get_unit(unit_id))

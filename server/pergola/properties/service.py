from datetime import date
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.errors import ConflictError
from pergola.events.publisher import Change, publish_change
from pergola.idempotency import insert_once
from pergola.inventory.locks import lock_properties
from pergola.inventory.models import UnitNight
from pergola.inventory.service_dates import apply_activity
from pergola.inventory.service_periods import load_service_periods, save_service_periods
from pergola.members.models import Member
from pergola.properties import guards
from pergola.properties.models import Property, Unit
from pergola.properties.schemas import PropertyCreate, PropertyUpdate
from pergola.properties.unit_creation import add_units, index_by_name_field


async def create_property(session: AsyncSession, caller: Caller, *, body: PropertyCreate) -> UUID:
    record, is_created = await insert_once(
        session,
        Property,
        record_id=body.id,
        requested_values={"org_id": caller.org_id, **body.model_dump(exclude={"id", "units"})},
    )
    if not is_created:
        await require_same_units(session, record, body)
        return record.id

    guards.require_property_count_within_limit(len(caller.org_property_ids) + 1)
    await add_units(session, record, index_by_name_field(body.units), today=caller.today)
    await publish_property_change(session, caller, record.id)
    return record.id


async def require_same_units(session: AsyncSession, record: Property, body: PropertyCreate) -> None:
    """Refuse a repeated create that names units which the first one did not save."""
    rows = await session.execute(
        select(Unit.name, Unit.max_guests).where(Unit.property_id == record.id)
    )
    saved_units = {(name, max_guests) for name, max_guests in rows}
    if any((unit.name, unit.max_guests) not in saved_units for unit in body.units):
        raise ConflictError("id_in_use", f"id {record.id} belongs to a property with other units")


async def update_property(
    session: AsyncSession, caller: Caller, *, property_id: UUID, body: PropertyUpdate
) -> None:
    record = await lock_property(session, caller, property_id)
    was_active = record.active
    for name, value in body.model_dump(exclude_unset=True).items():
        setattr(record, name, value)

    if was_active and not record.active:
        await guards.require_no_upcoming_stay(
            session, UnitNight.property_id == property_id, today=caller.today
        )
    if was_active != record.active:
        await update_service_periods(session, record, today=caller.today)
    await publish_property_change(session, caller, property_id)


async def update_service_periods(session: AsyncSession, record: Property, *, today: date) -> None:
    """Archiving leaves each unit's own `active`, so restoring brings back the same units."""
    units = (await session.scalars(select(Unit).where(Unit.property_id == record.id))).all()
    periods_by_unit_id = await load_service_periods(session, [unit.id for unit in units])
    periods_by_unit = {
        unit: apply_activity(
            periods_by_unit_id[unit.id],
            is_active=unit.active and record.active,
            in_service_from=unit.in_service_from,
            today=today,
        )
        for unit in units
    }
    await save_service_periods(session, periods_by_unit)


async def delete_property(session: AsyncSession, caller: Caller, *, property_id: UUID) -> None:
    record = await lock_property(session, caller, property_id)
    await guards.require_no_bookings(session, Unit.property_id == property_id)
    await session.execute(
        update(Member)
        .where(
            Member.org_id == caller.org_id,
            func.array_position(Member.property_ids, property_id) > 0,
        )
        .values(property_ids=func.array_remove(Member.property_ids, property_id))
    )
    await session.delete(record)
    await publish_property_change(session, caller, property_id)


async def lock_property(session: AsyncSession, caller: Caller, property_id: UUID) -> Property:
    caller.require_property_access(property_id)
    await lock_properties(session, [property_id])
    return await session.get_one(Property, property_id)


async def publish_property_change(session: AsyncSession, caller: Caller, property_id: UUID) -> None:
    await publish_change(
        session,
        Change(org_id=caller.org_id, type="property", id=property_id, property_id=property_id),
    )

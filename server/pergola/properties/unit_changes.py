from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.events.publisher import Change, publish_change
from pergola.inventory.locks import lock_record
from pergola.inventory.models import UnitNight
from pergola.inventory.nights import replace_nights
from pergola.inventory.service_dates import apply_activity, move_service_start
from pergola.inventory.service_periods import load_service_periods, save_service_periods
from pergola.properties import guards
from pergola.properties.models import Property, Unit
from pergola.properties.schemas import UnitUpdate
from pergola.properties.unit_names import load_folded_names, require_unused_name
from pergola.schemas import require_unchanged


async def update_unit(
    session: AsyncSession, caller: Caller, *, unit_id: UUID, body: UnitUpdate
) -> None:
    unit = await lock_record(session, caller, Unit, unit_id)
    caller.require_property_access(body.property_id or unit.property_id)
    require_unchanged("property_id", body.property_id, unit.property_id)
    changes = {
        name: value
        for name, value in body.model_dump(exclude_unset=True).items()
        if value != getattr(unit, name)
    }
    if "name" in changes:
        other_names = await load_folded_names(session, unit.property_id) - {unit.name.casefold()}
        require_unused_name(body.name, other_names, field="name")
    if "max_guests" in changes:
        await guards.require_capacity_for_upcoming_stays(
            session, unit, max_guests=body.max_guests, today=caller.today
        )
    if changes.get("active") is False:
        await guards.require_no_upcoming_stay(
            session, UnitNight.unit_id == unit.id, today=caller.today
        )
    if "in_service_from" in changes:
        await guards.require_no_earlier_stay(session, unit, in_service_from=body.in_service_from)

    old_start = unit.in_service_from
    for name, value in changes.items():
        setattr(unit, name, value)
    if changes.keys() & {"active", "in_service_from"}:
        await update_service_periods(session, unit, old_start=old_start, today=caller.today)
    await publish_unit_change(session, caller, unit)


async def update_service_periods(
    session: AsyncSession, unit: Unit, *, old_start: date, today: date
) -> None:
    parent = await session.get_one(Property, unit.property_id)
    old_periods = (await load_service_periods(session, [unit.id]))[unit.id]
    periods = apply_activity(
        move_service_start(old_periods, old_start=old_start, new_start=unit.in_service_from),
        is_active=unit.active and parent.active,
        in_service_from=unit.in_service_from,
        today=today,
    )
    await save_service_periods(session, {unit: periods})


async def delete_unit(session: AsyncSession, caller: Caller, *, unit_id: UUID) -> None:
    unit = await lock_record(session, caller, Unit, unit_id)
    await guards.require_no_bookings(session, Unit.id == unit_id)
    # The cascade would delete the unit's blocked nights without updating the daily totals.
    await replace_nights(session, [], today=caller.today, released=UnitNight.unit_id == unit_id)
    await session.delete(unit)
    await publish_unit_change(session, caller, unit)


async def publish_unit_change(session: AsyncSession, caller: Caller, unit: Unit) -> None:
    await publish_change(
        session, Change(org_id=caller.org_id, type="unit", id=unit.id, property_id=unit.property_id)
    )

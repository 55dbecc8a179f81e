from uuid import UUID

from sqlalchemy import Boolean, Uuid, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller, Scope
from pergola.bookings.models import Booking
from pergola.calendars.schemas import AvailableUnit
from pergola.database import bind_any_id, fetch_rows
from pergola.dates import DateRange
from pergola.errors import NotFoundError
from pergola.inventory.models import UnitNight
from pergola.properties.models import Property, Unit
from pergola.properties.ordering import get_unit_sort_key

UNITS_IN_SCOPE_QUERY = (
    select(
        Unit.id, Unit.name, Unit.max_guests, Unit.property_id, Property.name.label("property_name")
    )
    .join(Property, Property.id == Unit.property_id)
    .where(Unit.property_id == bind_any_id("property_ids"))
)
AVAILABLE_UNITS_QUERY = UNITS_IN_SCOPE_QUERY.where(
    Unit.max_guests >= bindparam("guest_count"),
    or_(Unit.active & Property.active, bindparam("is_past", type_=Boolean)),
    ~exists().where(
        UnitNight.unit_id == Unit.id,
        UnitNight.date >= bindparam("start"),
        UnitNight.date < bindparam("end"),
        or_(
            UnitNight.block_id.is_not(None),
            UnitNight.booking_id.is_distinct_from(bindparam("exclude_booking_id", type_=Uuid)),
        ),
    ),
)


async def load_available_units(
    session: AsyncSession,
    caller: Caller,
    *,
    scope: Scope,
    dates: DateRange,
    guest_count: int,
    exclude_booking_id: UUID | None,
) -> list[AvailableUnit]:
    if exclude_booking_id is not None:
        await require_booking_access(session, caller, exclude_booking_id)
    rows = await fetch_rows(
        session,
        AVAILABLE_UNITS_QUERY,
        property_ids=caller.resolve_scope(scope),
        start=dates.start,
        end=dates.end,
        guest_count=guest_count,
        is_past=dates.end <= caller.today,
        exclude_booking_id=exclude_booking_id,
    )
    return sorted(
        (AvailableUnit.model_validate(row) for row in rows),
        key=lambda unit: get_unit_sort_key(unit.property_name, unit.property_id, unit.name),
    )


async def require_booking_access(session: AsyncSession, caller: Caller, booking_id: UUID) -> None:
    property_id = await session.scalar(select(Booking.property_id).where(Booking.id == booking_id))
    if property_id is None:
        raise NotFoundError("booking", booking_id)
    caller.require_record_access("booking", booking_id, property_id)

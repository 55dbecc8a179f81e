"""Reads properties and units in display order."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking, BookingMove
from pergola.database import fetch_rows, match_any
from pergola.properties.models import Property, Unit
from pergola.properties.ordering import get_natural_sort_key
from pergola.properties.schemas import PropertyResponse, UnitResponse

UNIT_HAS_BOOKINGS = or_(
    exists().where(Booking.unit_id == Unit.id),
    exists().where(BookingMove.previous_unit_id == Unit.id),
)
UNITS_QUERY = select(
    Unit.id,
    Unit.property_id,
    Unit.name,
    Unit.max_guests,
    Unit.active,
    Unit.in_service_from,
    UNIT_HAS_BOOKINGS.label("has_bookings"),
    Unit.calendar_feed_secret_hash.is_not(None).label("has_calendar_feed"),
)
PROPERTIES_QUERY = select(
    Property.id,
    Property.org_id,
    Property.name,
    Property.locality,
    Property.active,
    Property.created_at,
)


async def load_unit_responses(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[UnitResponse]:
    rows = await fetch_rows(session, UNITS_QUERY.where(condition))
    units = [UnitResponse.model_validate(row) for row in rows]
    return sorted(units, key=lambda unit: get_natural_sort_key(unit.name))


async def load_properties(
    session: AsyncSession, property_ids: Collection[UUID]
) -> list[PropertyResponse]:
    units_by_property_id = defaultdict(list)
    for unit in await load_unit_responses(session, match_any(Unit.property_id, property_ids)):
        units_by_property_id[unit.property_id].append(unit)

    rows = await session.execute(
        PROPERTIES_QUERY.where(match_any(Property.id, property_ids)).order_by(Property.id)
    )
    properties = [
        PropertyResponse(
            **row._asdict(),
            units=units_by_property_id[row.id],
            has_bookings=any(unit.has_bookings for unit in units_by_property_id[row.id]),
        )
        for row in rows
    ]
    return sorted(properties, key=lambda item: get_natural_sort_key(item.name))

"""Refuses changes to properties and units that contradict their bookings."""

from datetime import date

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking
from pergola.errors import Conflict, ConflictError, FieldError
from pergola.inventory.conflicts import describe_booking
from pergola.inventory.models import UnitNight
from pergola.properties.models import Unit
from pergola.properties.queries import UNIT_HAS_BOOKINGS
from pergola.properties.schemas import MAX_PROPERTIES_PER_ORG


async def find_upcoming_stay(
    session: AsyncSession, *conditions: ColumnElement[bool], today: date
) -> Conflict | None:
    """Describe the first matching booking that holds tonight or a later night."""
    result = await session.execute(
        select(Booking, Unit.name)
        .select_from(UnitNight)
        .join(Booking, Booking.id == UnitNight.booking_id)
        .join(Unit, Unit.id == UnitNight.unit_id)
        .where(UnitNight.date >= today, *conditions)
        .order_by(UnitNight.date)
        .limit(1)
    )
    row = result.first()
    return describe_booking(row.Booking, unit_name=row.name) if row else None


async def require_no_upcoming_stay(
    session: AsyncSession, nights: ColumnElement[bool], *, today: date
) -> None:
    if conflict := await find_upcoming_stay(session, nights, today=today):
        raise ConflictError(
            "has_upcoming_stay",
            f"active cannot be false while booking {conflict.id} holds {today} or a later night",
            conflict=conflict,
        )


async def require_capacity_for_upcoming_stays(
    session: AsyncSession, unit: Unit, *, max_guests: int, today: date
) -> None:
    has_more_guests = Booking.adults + Booking.children > max_guests
    if conflict := await find_upcoming_stay(
        session, UnitNight.unit_id == unit.id, has_more_guests, today=today
    ):
        raise ConflictError(
            "max_guests_below_booking",
            f"max_guests ({max_guests}) is below the guest count of booking {conflict.id}",
            conflict=conflict,
        )


async def require_no_earlier_stay(
    session: AsyncSession, unit: Unit, *, in_service_from: date
) -> None:
    first_sold_date = await session.scalar(
        select(func.min(UnitNight.date)).where(
            UnitNight.unit_id == unit.id, UnitNight.sold_channel.is_not(None)
        )
    )
    if first_sold_date is not None and first_sold_date < in_service_from:
        raise FieldError(
            "in_service_from",
            "after_first_stay",
            f"in_service_from ({in_service_from}) must not be after the unit's first counted "
            f"night ({first_sold_date})",
        )


async def require_no_bookings(session: AsyncSession, units: ColumnElement[bool]) -> None:
    if await session.scalar(select(exists().select_from(Unit).where(units, UNIT_HAS_BOOKINGS))):
        raise ConflictError(
            "has_bookings", "a record with bookings cannot be deleted; set active to false instead"
        )


def require_property_count_within_limit(property_count: int) -> None:
    if property_count > MAX_PROPERTIES_PER_ORG:
        raise ConflictError(
            "too_many_properties",
            f"an organisation can have at most {MAX_PROPERTIES_PER_ORG} properties",
        )

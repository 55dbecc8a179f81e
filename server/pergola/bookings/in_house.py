"""A unit has at most one in-house booking, also while a guest overstays their nights."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingStatus
from pergola.bookings.queries import TODAY_UNIT_ID
from pergola.errors import ConflictError
from pergola.inventory.conflicts import describe_booking
from pergola.properties.models import Unit

OCCUPANT_QUERY = (
    select(Booking, Unit.name)
    .join(Unit, Unit.property_id == Booking.property_id)
    .where(
        Unit.id == bindparam("unit_id"),
        Unit.id == TODAY_UNIT_ID,
        Booking.org_id == bindparam("org_id"),
        Booking.status == BookingStatus.IN_HOUSE,
        Booking.id != bindparam("booking_id"),
    )
)


async def require_vacant_unit(
    session: AsyncSession, *, caller: Caller, unit_id: UUID, booking_id: UUID
) -> None:
    """Raise a 409 when a booking other than `booking_id` is in-house in `unit_id`."""
    result = await session.execute(
        OCCUPANT_QUERY,
        {
            "unit_id": unit_id,
            "org_id": caller.org_id,
            "booking_id": booking_id,
            "today": caller.today,
        },
    )
    if row := result.first():
        occupant, unit_name = row
        raise ConflictError(
            "unit_occupied",
            f"booking {occupant.id} is in-house in unit {unit_id}",
            conflict=describe_booking(occupant, unit_name=unit_name),
        )

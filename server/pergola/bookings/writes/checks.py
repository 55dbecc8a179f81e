"""Checks a changed booking against its units' capacity and their in-house guests."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingStatus
from pergola.bookings.reads.queries import TODAY_UNIT_ID
from pergola.bookings.rules.nights import Move, derive_segments
from pergola.bookings.rules.validation import validate_capacity
from pergola.errors import ConflictError
from pergola.inventory.conflicts import describe_booking
from pergola.inventory.units import load_units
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
    """Raise a 409 when a booking other than `booking_id` is in-house in `unit_id`.

    The held nights cannot show this, because a guest can stay past `check_out`.
    """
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


def list_remaining_unit_ids(booking: Booking, moves: list[Move], today: date) -> list[UUID]:
    """Return the units of tonight and later. A past night stands if `max_guests` was lowered."""
    return [unit_id for unit_id, dates in derive_segments(booking, moves) if dates.end > today]


async def check_capacity(
    session: AsyncSession, booking: Booking, unit_ids: Collection[UUID]
) -> None:
    for unit in (await load_units(session, unit_ids)).values():
        validate_capacity(
            adults=booking.adults, children=booking.children, max_guests=unit.max_guests
        )

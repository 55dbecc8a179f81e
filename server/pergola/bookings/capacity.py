"""Checks a changed booking against the capacity of the units that it still uses."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking
from pergola.bookings.nights import Move, derive_segments
from pergola.bookings.units import load_units
from pergola.bookings.validation import validate_capacity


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

"""Loads bookings as ORM records, with their moves."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking, BookingMove
from pergola.bookings.rules.nights import Move
from pergola.database import bind_any_id
from pergola.errors import NotFoundError

IS_REQUESTED = Booking.id == bind_any_id("booking_ids")
BOOKINGS_QUERY = (
    select(Booking, BookingMove.from_date, BookingMove.previous_unit_id)
    .outerjoin(BookingMove, BookingMove.booking_id == Booking.id)
    .where(IS_REQUESTED)
    .order_by(BookingMove.from_date)
)


class BookingWithMoves(NamedTuple):
    booking: Booking
    moves: list[Move]


async def load_bookings(
    session: AsyncSession, booking_ids: Sequence[UUID]
) -> list[BookingWithMoves]:
    """Return the bookings in the order of `booking_ids`, each with its moves in date order."""
    rows = await session.execute(BOOKINGS_QUERY, {"booking_ids": booking_ids})
    bookings: dict[UUID, Booking] = {}
    moves: defaultdict[UUID, list[Move]] = defaultdict(list)
    for booking, from_date, previous_unit_id in rows:
        bookings[booking.id] = booking
        if from_date is not None:
            moves[booking.id].append(Move(from_date, previous_unit_id))
    if missing_ids := set(booking_ids).difference(bookings):
        raise NotFoundError("booking", min(missing_ids))
    return [BookingWithMoves(bookings[key], moves[key]) for key in booking_ids]

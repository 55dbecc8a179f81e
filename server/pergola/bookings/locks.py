"""Loads bookings for a write: check access, lock their properties, then read them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingMove
from pergola.bookings.nights import Move
from pergola.errors import ConflictError, NotFoundError
from pergola.inventory.locks import lock_properties

IS_REQUESTED = Booking.id == any_(bindparam("booking_ids", type_=ARRAY(Uuid())))
PROPERTY_IDS_QUERY = select(Booking.id, Booking.property_id).where(IS_REQUESTED)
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


async def lock_bookings(
    session: AsyncSession,
    booking_ids: Sequence[UUID],
    *,
    caller: Caller,
    other_property_ids: Collection[UUID] = (),
) -> list[BookingWithMoves]:
    """Lock the bookings' properties and `other_property_ids`, then load the bookings."""
    result = await session.execute(PROPERTY_IDS_QUERY, {"booking_ids": booking_ids})
    property_ids = dict(result.all())
    for booking_id in booking_ids:
        if booking_id not in property_ids:
            raise NotFoundError("booking", booking_id)
        caller.require_record_access("booking", booking_id, property_ids[booking_id])

    await lock_properties(session, [*property_ids.values(), *other_property_ids])
    records = await load_bookings(session, booking_ids)
    for booking, _ in records:
        if booking.property_id != property_ids[booking.id]:
            raise ConflictError(
                "stale_version", f"booking {booking.id} changed property during the request"
            )
    return records


def require_version(booking: Booking, version: int) -> None:
    if version != booking.version:
        raise ConflictError(
            "stale_version", f"version ({version}) is not the current version ({booking.version})"
        )

"""Loads bookings for a write: check access, lock their properties, then read them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking
from pergola.bookings.reads.records import IS_REQUESTED, BookingWithMoves, load_bookings
from pergola.errors import ConflictError, NotFoundError
from pergola.inventory.locks import lock_properties

PROPERTY_IDS_QUERY = select(Booking.id, Booking.property_id).where(IS_REQUESTED)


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

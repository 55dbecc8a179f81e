"""Creates and deletes bookings."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingEvent, BookingEventType, BookingStatus
from pergola.bookings.rules.nights import derive_nights
from pergola.bookings.rules.search_text import build_search_text
from pergola.bookings.rules.validation import (
    validate_capacity,
    validate_room_revenue,
    validate_stay_dates,
)
from pergola.bookings.schemas import BookingCreate
from pergola.bookings.writes.locks import lock_bookings
from pergola.bookings.writes.references import allocate_references
from pergola.bookings.writes.revisions import publish_booking
from pergola.errors import ConflictError
from pergola.idempotency import insert_once
from pergola.inventory.locks import lock_properties
from pergola.inventory.nights import replace_nights
from pergola.inventory.units import load_requested_unit


async def create_booking(session: AsyncSession, *, caller: Caller, request: BookingCreate) -> UUID:
    caller.require_property_access(request.property_id)
    validate_stay_dates(request.check_in, request.check_out)
    validate_room_revenue(request.room_revenue, caller.currency_precision)
    await lock_properties(session, [request.property_id])
    unit = await load_requested_unit(
        session, caller=caller, unit_id=request.unit_id, property_id=request.property_id
    )
    validate_capacity(adults=request.adults, children=request.children, max_guests=unit.max_guests)

    booking, is_created = await insert_booking(session, caller=caller, request=request)
    if is_created:
        session.add(
            BookingEvent(
                booking_id=booking.id,
                version=booking.version,
                type=BookingEventType.CREATE,
                to_status=booking.status,
                member_id=caller.member_id,
            )
        )
        nights = derive_nights(booking, precision=caller.currency_precision)
        await replace_nights(session, nights, today=caller.today)
        await publish_booking(
            session, caller=caller, booking_id=booking.id, property_id=booking.property_id
        )
    return booking.id


async def insert_booking(
    session: AsyncSession, *, caller: Caller, request: BookingCreate
) -> tuple[Booking, bool]:
    [reference] = await allocate_references(session, org_id=caller.org_id, count=1)
    return await insert_once(
        session,
        Booking,
        record_id=request.id,
        requested_values=request.model_dump(exclude={"id"}),
        derived_values={
            "org_id": caller.org_id,
            "reference": reference,
            "search_text": build_search_text(
                guest_name=request.guest_name,
                guest_phone=request.guest_phone,
                reference=reference,
                external_reference=None,
            ),
            # A stay entered after it began would otherwise have a negative lead time.
            "booked_on": min(caller.today, request.check_in),
            "created_by": caller.member_id,
        },
    )


async def delete_booking(session: AsyncSession, *, caller: Caller, booking_id: UUID) -> None:
    [(booking, _)] = await lock_bookings(session, [booking_id], caller=caller)
    if booking.status != BookingStatus.PENDING:
        raise ConflictError("not_pending", f"status ({booking.status}) must be pending to delete")
    # Its nights are deleted by cascade. They are not sold, so no daily total changes.
    await session.delete(booking)
    await publish_booking(
        session, caller=caller, booking_id=booking.id, property_id=booking.property_id
    )

"""Moves a booking to another unit of its property, alone or in exchange with another booking."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingEventType, BookingStatus
from pergola.bookings.reads.records import BookingWithMoves
from pergola.bookings.rules.actions import OPEN_STATUSES
from pergola.bookings.rules.nights import get_unit_id_on, plan_moves
from pergola.bookings.rules.validation import validate_capacity
from pergola.bookings.schemas import MoveRequest
from pergola.bookings.writes.locks import lock_bookings
from pergola.bookings.writes.revisions import Revision, save_revisions
from pergola.errors import ConflictError, FieldError
from pergola.inventory.units import UnitRow, load_requested_unit


async def move_booking(
    session: AsyncSession, *, caller: Caller, booking_id: UUID, request: MoveRequest
) -> None:
    swap_booking_ids = [request.swap_booking_id] if request.swap_booking_id else []
    records = await lock_bookings(session, [booking_id, *swap_booking_ids], caller=caller)
    record, *swap_records = records
    unit = await load_requested_unit(
        session, caller=caller, unit_id=request.unit_id, property_id=record.booking.property_id
    )
    from_date = resolve_move_date([r.booking for r in records], request.from_date, caller.today)
    revisions = [plan_move(record, unit, from_date, field="unit_id")]

    for swap_record in swap_records:
        if get_unit_id_on(*swap_record, from_date) != unit.id:
            raise FieldError(
                "swap_booking_id",
                "unit_mismatch",
                f"swap_booking_id ({request.swap_booking_id}) must be in unit_id ({unit.id}) "
                f"on {from_date}",
            )
        vacated_unit = await load_requested_unit(
            session, caller=caller, unit_id=get_unit_id_on(*record, from_date)
        )
        revisions.append(plan_move(swap_record, vacated_unit, from_date, field="swap_booking_id"))
    await save_revisions(session, *revisions, caller=caller)


def resolve_move_date(
    bookings: Sequence[Booking], requested_date: date | None, today: date
) -> date:
    """Return the one date from which all `bookings` change unit."""
    first_date = min(booking.check_in for booking in bookings)
    has_guest_in_house = any(booking.status == BookingStatus.IN_HOUSE for booking in bookings)
    from_date = requested_date or (max(today, first_date) if has_guest_in_house else first_date)
    for booking in bookings:
        if booking.status not in OPEN_STATUSES:
            raise ConflictError(
                "not_movable", f"booking {booking.id} cannot move when status is {booking.status}"
            )
        # A departing guest can move with no night left, and then extend in the new unit.
        is_departing = booking.status == BookingStatus.IN_HOUSE and from_date == today
        if from_date < first_date or (from_date >= booking.check_out and not is_departing):
            raise FieldError(
                "from_date",
                "outside_stay",
                f"from_date ({from_date}) must be on or after check_in ({first_date}) "
                f"and before check_out ({booking.check_out})",
            )
    return from_date


def plan_move(record: BookingWithMoves, unit: UnitRow, from_date: date, *, field: str) -> Revision:
    """Return the revision that puts the booking in `unit`. An error names `field`."""
    booking = record.booking
    moves = plan_moves(booking, record.moves, unit_id=unit.id, from_date=from_date)
    if unit.id == booking.unit_id and moves == record.moves:
        raise FieldError(field, "same_unit", f"booking {booking.id} is already in unit {unit.id}")
    validate_capacity(
        adults=booking.adults, children=booking.children, max_guests=unit.max_guests, field=field
    )
    return Revision(record, BookingEventType.MOVE, {"unit_id": unit.id}, moves, from_date)

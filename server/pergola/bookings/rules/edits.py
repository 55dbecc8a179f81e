"""Which edits a booking accepts, and what an edit does to its moves."""

from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingStatus
from pergola.bookings.rules.nights import Move, plan_moves
from pergola.bookings.rules.transitions import get_latest_check_out
from pergola.bookings.rules.validation import validate_room_revenue, validate_stay_dates
from pergola.errors import ConflictError, FieldError

ARRIVED_STATUSES = (BookingStatus.IN_HOUSE, BookingStatus.COMPLETED)


def validate_edit(booking: Booking, values: Mapping[str, Any], *, caller: Caller) -> None:
    """Check `values`, which holds only the fields that differ from `booking`."""
    if booking.status == BookingStatus.COMPLETED:
        caller.require_owner()
    if booking.status == BookingStatus.CANCELLED and values.keys() - {"notes"}:
        raise ConflictError("booking_cancelled", "only notes can change when status is cancelled")
    if "guest_phone" in values and values["guest_phone"] is None:
        raise FieldError("guest_phone", "missing", "guest_phone cannot be removed")
    if "room_revenue" in values:
        validate_room_revenue(values["room_revenue"], caller.currency_precision)
    if values.keys() & {"check_in", "check_out"}:
        check_in = values.get("check_in", booking.check_in)
        check_out = values.get("check_out", booking.check_out)
        validate_stay_dates(check_in, check_out)
        validate_dates_for_status(booking.status, check_in, check_out, today=caller.today)
    has_past_night = booking.status == BookingStatus.IN_HOUSE and booking.check_in < caller.today
    if has_past_night and "property_id" in values:
        raise FieldError(
            "property_id",
            "stay_started",
            f"property_id cannot change after the first night ({booking.check_in}) in-house",
        )


def validate_dates_for_status(
    status: BookingStatus, check_in: date, check_out: date, *, today: date
) -> None:
    if status in ARRIVED_STATUSES and check_in > today:
        raise FieldError(
            "check_in",
            "after_today",
            f"check_in ({check_in}) cannot be after today ({today}) when status is {status}",
        )
    if status == BookingStatus.COMPLETED and check_out > get_latest_check_out(check_in, today):
        raise FieldError(
            "check_out",
            "after_today",
            f"check_out ({check_out}) cannot be after today ({today}) when status is {status}",
        )


def get_edit_move_date(booking: Booking, values: Mapping[str, Any], today: date) -> date | None:
    """Return today when the edit moves an in-house guest, whose past nights keep their unit."""
    is_move = "unit_id" in values and "property_id" not in values
    return today if is_move and booking.status == BookingStatus.IN_HOUSE else None


def plan_edited_units(
    booking: Booking, moves: list[Move], values: Mapping[str, Any], *, today: date
) -> tuple[UUID, list[Move]]:
    """Return the booking's `unit_id` and moves after the edit."""
    unit_id = values.get("unit_id", booking.unit_id)
    if "property_id" in values:
        return unit_id, []
    if move_date := get_edit_move_date(booking, values, today):
        return unit_id, plan_moves(booking, moves, unit_id=unit_id, from_date=move_date)
    if not values.keys() & {"check_out", "unit_id"}:
        return unit_id, moves

    # A move that no night follows is void, unless an in-house guest has already made it.
    end_date = min(booking.check_out, values.get("check_out", booking.check_out))
    is_in_house = booking.status == BookingStatus.IN_HOUSE
    kept_moves = [
        move
        for move in moves
        if move.from_date < end_date or (is_in_house and move.from_date <= today)
    ]
    if kept_moves != moves and "unit_id" not in values:
        unit_id = moves[len(kept_moves)].previous_unit_id
    return unit_id, kept_moves

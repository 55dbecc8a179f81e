"""Which status changes are allowed, and which fields each one sets."""

from datetime import date, datetime
from typing import Any

from pergola.bookings.models import BookingStatus, CancellationReason
from pergola.bookings.rules.nights import Stay
from pergola.bookings.rules.validation import validate_room_revenue
from pergola.bookings.schemas import TransitionRequest
from pergola.dates import ONE_DAY
from pergola.errors import ConflictError, FieldError

ALLOWED_TRANSITIONS = {
    (BookingStatus.PENDING, BookingStatus.CONFIRMED),
    (BookingStatus.PENDING, BookingStatus.CANCELLED),
    (BookingStatus.CONFIRMED, BookingStatus.IN_HOUSE),
    (BookingStatus.CONFIRMED, BookingStatus.CANCELLED),
    (BookingStatus.IN_HOUSE, BookingStatus.COMPLETED),
}
REQUIRED_STATUS_BY_FIELD = {
    "cancellation_reason": BookingStatus.CANCELLED,
    "room_revenue": BookingStatus.COMPLETED,
}


def plan_transition(
    stay: Stay, request: TransitionRequest, *, today: date, now: datetime, precision: int
) -> dict[str, Any]:
    """Return the booking's new values by field name, or raise when the change is not allowed."""
    validate_transition(stay, request, today=today)
    values: dict[str, Any] = {"status": request.to_status}
    match request.to_status:
        case BookingStatus.IN_HOUSE:
            values["checked_in_at"] = now
        case BookingStatus.COMPLETED:
            values["checked_out_at"] = now
            values["check_out"] = min(stay.check_out, get_latest_check_out(stay.check_in, today))
        case BookingStatus.CANCELLED:
            values["cancelled_on"] = today
            values["cancellation_reason"] = (
                request.cancellation_reason or CancellationReason.CANCELLED
            )
    if request.room_revenue is not None:
        validate_room_revenue(request.room_revenue, precision)
        values["room_revenue"] = request.room_revenue
    return values


def get_latest_check_out(check_in: date, today: date) -> date:
    """Return the latest `check_out` of a guest who has left: a stay has at least one night."""
    return max(today, check_in + ONE_DAY)


def validate_transition(stay: Stay, request: TransitionRequest, *, today: date) -> None:
    for field, required_status in REQUIRED_STATUS_BY_FIELD.items():
        if getattr(request, field) is not None and request.to_status != required_status:
            raise FieldError(
                field, "not_applicable", f"{field} requires to_status {required_status}"
            )
    if (stay.status, request.to_status) not in ALLOWED_TRANSITIONS:
        raise ConflictError(
            "invalid_transition", f"status cannot change from {stay.status} to {request.to_status}"
        )
    requires_arrival_date = (
        request.to_status == BookingStatus.IN_HOUSE
        or request.cancellation_reason == CancellationReason.NO_SHOW
    )
    if requires_arrival_date and today < stay.check_in:
        raise ConflictError(
            "before_check_in_date", f"today ({today}) is before check_in ({stay.check_in})"
        )

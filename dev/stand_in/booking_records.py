"""Writes bookings to the lists, and builds their responses."""

from collections.abc import Mapping
from typing import Any
from uuid import uuid4

from dev.stand_in.store import Org, get_column_values, update_record
from pergola.bookings.models import Booking, BookingEventType
from pergola.bookings.reads.summaries import summarize_booking
from pergola.bookings.responses import BookingDetail, HistoryEvent
from pergola.bookings.rules.history import describe_changes
from pergola.bookings.rules.validation import (
    validate_capacity,
    validate_room_revenue,
    validate_stay_dates,
)
from pergola.bookings.schemas import BookingCreate
from pergola.bookings.writes.references import generate_reference
from pergola.dates import get_now


def add_booking(org: Org, body: BookingCreate) -> Booking:
    max_guests = org.get_unit(body.unit_id).max_guests
    validate_capacity(adults=body.adults, children=body.children, max_guests=max_guests)
    validate_stay_dates(body.check_in, body.check_out)
    validate_room_revenue(body.room_revenue, org.details.currency_precision)
    booking = Booking(
        id=body.id or uuid4(),
        org_id=org.id,
        reference=generate_reference(),
        booked_on=org.details.today,
        created_by=org.owner.id,
        version=0,
        **body.model_dump(exclude={"id", "status"}),
    )
    revise_booking(org, booking, BookingEventType.CREATE, {"status": body.status})
    org.bookings.append(booking)
    return booking


def revise_booking(
    org: Org, booking: Booking, event_type: BookingEventType, values: Mapping[str, Any]
) -> None:
    event = HistoryEvent(
        id=uuid4(),
        type=event_type,
        from_status=booking.status,
        to_status=values.get("status", booking.status),
        changes=describe_changes(booking, values, precision=org.details.currency_precision),
        member_id=org.owner.id,
        member_name=org.owner.name,
        member_role=org.owner.role,
        at=get_now(),
    )
    org.events_by_booking_id.setdefault(booking.id, []).append(event)
    update_record(booking, {**values, "version": booking.version + 1, "updated_at": event.at})


def build_detail(org: Org, booking: Booking) -> BookingDetail:
    unit = org.get_unit(booking.unit_id)
    names = {"property_name": org.get_property(unit.property_id).name, "unit_name": unit.name}
    return BookingDetail(
        **summarize_booking(get_column_values(booking) | names, caller=org.caller, now=get_now()),
        events=org.events_by_booking_id[booking.id],
        segments=[],
    )

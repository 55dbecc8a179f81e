"""Column lists and conditions that the booking reads share."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, bindparam, func, select

from pergola.access import Caller, Scope
from pergola.bookings.models import Booking, BookingMove
from pergola.bookings.rules.validation import MAX_NIGHT_COUNT
from pergola.database import match_any
from pergola.properties.models import Property, Unit

# The SQL form of `nights.get_unit_id_on`, for the parameter `today`.
TODAY_UNIT_ID = func.coalesce(
    select(BookingMove.previous_unit_id)
    .where(
        BookingMove.booking_id == Booking.id,
        BookingMove.from_date > func.greatest(bindparam("today", type_=Date), Booking.check_in),
    )
    .order_by(BookingMove.from_date)
    .limit(1)
    .correlate(Booking)
    .scalar_subquery(),
    Booking.unit_id,
)


def select_name(
    model: type[Property | Unit], record_id: SQLColumnExpression[Any]
) -> ColumnElement[str]:
    """Build a name's subquery. Unlike a join, it runs only for the rows that pass LIMIT."""
    return select(model.name).where(model.id == record_id).correlate_except(model).scalar_subquery()


def list_summary_columns(unit_id: SQLColumnExpression[UUID]) -> list[SQLColumnExpression[Any]]:
    """Return the columns that `summarize_booking` takes."""
    return [
        Booking.id,
        Booking.reference,
        Booking.external_reference,
        Booking.property_id,
        select_name(Property, Booking.property_id).label("property_name"),
        unit_id.label("unit_id"),
        select_name(Unit, unit_id).label("unit_name"),
        Booking.guest_name,
        Booking.guest_phone,
        Booking.guest_email,
        Booking.adults,
        Booking.children,
        Booking.check_in,
        Booking.check_out,
        Booking.room_revenue,
        Booking.channel,
        Booking.status,
        Booking.cancellation_reason,
        Booking.checked_in_at,
        Booking.checked_out_at,
        Booking.notes,
        Booking.version,
        Booking.undoable_until,
    ]


def match_scope(caller: Caller, scope: Scope) -> ColumnElement[bool]:
    """Limit bookings to `scope`, in the form that has an index in `check_in` order."""
    property_ids = caller.resolve_scope(scope)
    is_in_org = Booking.org_id == caller.org_id
    if len(property_ids) == len(caller.org_property_ids):
        return is_in_org
    if len(property_ids) == 1:
        return is_in_org & (Booking.property_id == property_ids[0])
    return is_in_org & match_any(Booking.property_id, property_ids)


def get_earliest_check_in(check_out: date) -> date:
    """Return the `check_in` bound that a `check_out` bound implies; it narrows the index scan."""
    return check_out - timedelta(days=MAX_NIGHT_COUNT)

"""Inserts many bookings at once, with their history events and nights."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, fields
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import (
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
    CancellationReason,
    Channel,
)
from pergola.bookings.rules.nights import derive_nights
from pergola.bookings.rules.search_text import build_search_text
from pergola.bookings.writes.references import allocate_references
from pergola.database import Base
from pergola.inventory.nights import replace_nights

# Bounds the memory that one batch's nights take.
BATCH_SIZE = 2000


@dataclass(slots=True, kw_only=True)
class NewBooking:
    """A booking whose values are already validated."""

    property_id: UUID
    unit_id: UUID
    guest_name: str
    check_in: date
    check_out: date
    room_revenue: Decimal
    status: BookingStatus
    id: UUID = field(default_factory=uuid4)
    channel: Channel = Channel.DIRECT
    adults: int = 1
    children: int = 0
    guest_phone: str | None = None
    guest_email: str | None = None
    external_reference: str | None = None
    notes: str = ""
    booked_on: date | None = None
    cancelled_on: date | None = None
    cancellation_reason: CancellationReason | None = None
    checked_in_at: datetime | None = None
    checked_out_at: datetime | None = None


BOOKING_COLUMN_NAMES = [item.name for item in fields(NewBooking)]


async def insert_bookings(
    session: AsyncSession,
    bookings: Iterable[NewBooking],
    *,
    caller: Caller,
    now: datetime,
    event_type: BookingEventType = BookingEventType.IMPORT,
) -> None:
    """Insert `bookings`, whose properties the caller has locked. An overlap raises a 409."""
    # In date order, the first batch extends the service periods and later ones need not.
    sorted_bookings = sorted(bookings, key=lambda booking: booking.check_in)
    for offset in range(0, len(sorted_bookings), BATCH_SIZE):
        batch = sorted_bookings[offset : offset + BATCH_SIZE]
        references = await allocate_references(session, org_id=caller.org_id, count=len(batch))
        booking_rows = [
            build_booking_row(booking, reference=reference, caller=caller, now=now)
            for booking, reference in zip(batch, references, strict=True)
        ]
        event_rows = [
            build_event_row(booking, event_type=event_type, caller=caller, now=now)
            for booking in batch
        ]
        nights = [
            night
            for booking in batch
            for night in derive_nights(booking, precision=caller.currency_precision)
        ]
        await insert_rows(session, Booking, booking_rows)
        await insert_rows(session, BookingEvent, event_rows)
        await replace_nights(session, nights, today=caller.today)


def build_booking_row(
    booking: NewBooking, *, reference: str, caller: Caller, now: datetime
) -> dict[str, Any]:
    return {
        **{name: getattr(booking, name) for name in BOOKING_COLUMN_NAMES},
        "org_id": caller.org_id,
        "reference": reference,
        "search_text": build_search_text(
            guest_name=booking.guest_name,
            guest_phone=booking.guest_phone,
            reference=reference,
            external_reference=booking.external_reference,
        ),
        "created_by": caller.member_id,
        "updated_at": now,
    }


def build_event_row(
    booking: NewBooking, *, event_type: BookingEventType, caller: Caller, now: datetime
) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "booking_id": booking.id,
        "version": 1,
        "type": event_type,
        "to_status": booking.status,
        "member_id": caller.member_id,
        "at": now,
    }


async def insert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[dict[str, Any]]
) -> None:
    """Insert `rows` in one statement that takes one array per column."""
    names = list(rows[0])
    arrays = [
        bindparam(f"{name}_array", [row[name] for row in rows], ARRAY(model.__table__.c[name].type))
        for name in names
    ]
    values = func.unnest(*arrays).table_valued(*names).render_derived("rows")
    connection = await session.connection()
    await connection.execute(insert(model).from_select(names, select(values)))

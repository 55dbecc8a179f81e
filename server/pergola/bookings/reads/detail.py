"""Reads one booking with its history and its unit segments."""

from uuid import UUID

from sqlalchemy import Boolean, bindparam, case, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.auth.models import User
from pergola.bookings.models import Booking, BookingEvent, BookingMove
from pergola.bookings.reads.queries import list_summary_columns
from pergola.bookings.reads.records import load_bookings
from pergola.bookings.reads.summaries import summarize_booking
from pergola.bookings.responses import BookingDetail, UnitSegment
from pergola.bookings.rules.nights import derive_segments
from pergola.database import fetch_rows
from pergola.dates import get_now
from pergola.errors import NotFoundError
from pergola.inventory.units import load_units
from pergola.members.models import Member

BOOKING_QUERY = select(
    *list_summary_columns(Booking.unit_id),
    Booking.org_id,
    Booking.booked_on,
    Booking.cancelled_on,
    Booking.created_by,
    Booking.updated_at,
    exists().where(BookingMove.booking_id == Booking.id).label("has_moves"),
).where(Booking.id == bindparam("booking_id"))

# The team's addresses are for owners only, as in `GET /members`.
VISIBLE_EMAIL = case(
    (or_(bindparam("is_owner", type_=Boolean()), Member.id == bindparam("caller_id")), Member.email)
)
EVENTS_QUERY = (
    select(
        BookingEvent.id,
        BookingEvent.type,
        BookingEvent.from_status,
        BookingEvent.to_status,
        BookingEvent.changes,
        BookingEvent.member_id,
        func.coalesce(func.nullif(User.name, ""), VISIBLE_EMAIL).label("member_name"),
        Member.role.label("member_role"),
        BookingEvent.at,
    )
    .join(Member, Member.id == BookingEvent.member_id)
    .outerjoin(User, User.subject == Member.user_subject)
    .where(BookingEvent.booking_id == bindparam("booking_id"))
    .order_by(BookingEvent.version)
)


async def load_booking_detail(
    session: AsyncSession, *, caller: Caller, booking_id: UUID
) -> BookingDetail:
    rows = await fetch_rows(session, BOOKING_QUERY, booking_id=booking_id)
    if not rows:
        raise NotFoundError("booking", booking_id)
    [row] = rows
    caller.require_record_access("booking", booking_id, row["property_id"])
    return BookingDetail(
        **summarize_booking(row, caller=caller, now=get_now()),
        events=await fetch_rows(
            session,
            EVENTS_QUERY,
            booking_id=booking_id,
            is_owner=caller.is_owner,
            caller_id=caller.member_id,
        ),
        segments=await load_segments(session, booking_id) if row["has_moves"] else [],
    )


async def load_segments(session: AsyncSession, booking_id: UUID) -> list[UnitSegment]:
    [(booking, moves)] = await load_bookings(session, [booking_id])
    segments = derive_segments(booking, moves)
    if all(segment.unit_id == booking.unit_id for segment in segments):
        return []
    units = await load_units(session, {segment.unit_id for segment in segments})
    return [
        UnitSegment(unit_id=unit_id, unit_name=units[unit_id].name, start_date=start, end_date=end)
        for unit_id, (start, end) in segments
    ]

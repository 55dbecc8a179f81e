from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.actions import is_overdue
from pergola.bookings.models import Booking, BookingMove
from pergola.bookings.nights import Move, derive_segments
from pergola.calendars.schemas import CalendarStay
from pergola.dates import DateRange
from pergola.inventory.models import UnitNight

BOOKING_IDS_QUERY = select(UnitNight.booking_id).where(
    UnitNight.property_id == any_(bindparam("property_ids", type_=ARRAY(Uuid()))),
    UnitNight.date >= bindparam("start"),
    UnitNight.date < bindparam("end"),
)
# One row per move, or a single row for a booking that has none.
STAYS_QUERY = (
    select(
        Booking.id,
        Booking.unit_id,
        Booking.guest_name,
        Booking.status,
        Booking.check_in,
        Booking.check_out,
        BookingMove.from_date,
        BookingMove.previous_unit_id,
    )
    .outerjoin(BookingMove, BookingMove.booking_id == Booking.id)
    .where(Booking.id.in_(BOOKING_IDS_QUERY))
)


async def load_stays_by_unit_id(
    session: AsyncSession, *, property_ids: list[UUID], dates: DateRange, today: date
) -> defaultdict[UUID, list[CalendarStay]]:
    """Load the segments that hold a night in `dates`."""
    rows = await session.execute(
        STAYS_QUERY, {"property_ids": property_ids, "start": dates.start, "end": dates.end}
    )
    bookings_by_id = {}
    moves_by_booking_id = defaultdict(list)
    for row in rows:
        bookings_by_id[row.id] = row
        if row.from_date is not None:
            moves_by_booking_id[row.id].append(Move(row.from_date, row.previous_unit_id))

    stays_by_unit_id = defaultdict(list)
    for booking_id, booking in bookings_by_id.items():
        _, _, guest_name, status, check_in, check_out, _, _ = booking
        overdue = is_overdue(status=status, check_in=check_in, check_out=check_out, today=today)
        for unit_id, (start, end) in derive_segments(booking, moves_by_booking_id[booking_id]):
            if start < dates.end and end > dates.start:
                stay = CalendarStay(
                    start_date=start,
                    end_date=end,
                    booking_id=booking_id,
                    guest_name=guest_name,
                    status=status,
                    overdue=overdue,
                    check_in=check_in,
                    check_out=check_out,
                )
                stays_by_unit_id[unit_id].append(stay)
    return stays_by_unit_id

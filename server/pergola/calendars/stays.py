from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking, BookingMove
from pergola.bookings.rules.actions import is_overdue
from pergola.bookings.rules.nights import Move, Segment, derive_segments
from pergola.calendars.schemas import CalendarStay
from pergola.database import bind_any_id
from pergola.dates import DateRange
from pergola.inventory.models import UnitNight

BOOKING_IDS_QUERY = select(UnitNight.booking_id).where(
    UnitNight.property_id == bind_any_id("property_ids"),
    UnitNight.date >= bindparam("start"),
    UnitNight.date < bindparam("end"),
)
HAS_MOVE = BookingMove.booking_id.is_not(None)
STAYS_QUERY = (
    select(
        Booking.id,
        Booking.unit_id,
        Booking.guest_name,
        Booking.status,
        Booking.check_in,
        Booking.check_out,
        func.array_agg(BookingMove.from_date).filter(HAS_MOVE),
        func.array_agg(BookingMove.previous_unit_id).filter(HAS_MOVE),
    )
    .outerjoin(BookingMove, BookingMove.booking_id == Booking.id)
    .where(Booking.id.in_(BOOKING_IDS_QUERY))
    .group_by(Booking.id)
)


async def load_stays_by_unit_id(
    session: AsyncSession, *, property_ids: list[UUID], dates: DateRange, today: date
) -> defaultdict[UUID, list[CalendarStay]]:
    """Load the segments that hold a night in `dates`."""
    rows = await session.execute(
        STAYS_QUERY, {"property_ids": property_ids, "start": dates.start, "end": dates.end}
    )
    stays_by_unit_id = defaultdict(list)
    for booking in rows.all():
        booking_id, _, guest_name, status, check_in, check_out, _, _ = booking
        overdue = is_overdue(status=status, check_in=check_in, check_out=check_out, today=today)
        for unit_id, (start, end) in list_segments(booking):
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


def list_segments(booking: Row[*tuple[Any, ...]]) -> list[Segment]:
    _, unit_id, _, _, check_in, check_out, move_dates, previous_unit_ids = booking
    if move_dates is None:
        return [Segment(unit_id, DateRange(check_in, check_out))]
    return derive_segments(booking, list(map(Move, move_dates, previous_unit_ids)))

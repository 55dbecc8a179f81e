"""The bookings file: one row per booking, or per unit for a moved stay."""

from collections import defaultdict
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import Booking, BookingMove, BookingStatus
from pergola.bookings.rules.nights import Move, Segment, derive_segments
from pergola.database import match_any
from pergola.dates import DateRange
from pergola.exports.csv_format import encode_header, encode_rows
from pergola.money import format_amount, split_amount
from pergola.properties.models import Property, Unit

# Other requests run between batches, so this bounds both their delay and the memory in use.
BATCH_ROW_COUNT = 200

COLUMN_NAMES = (
    "reference", "property", "unit", "guest_name", "guest_phone", "guest_email", "adults",
    "children", "check_in", "check_out", "nights", "room_revenue", "currency", "channel", "status",
    "booked_on", "cancelled_on", "cancellation_reason", "external_reference", "notes",
)  # fmt: skip

BOOKINGS_QUERY = select(
    Booking.id,
    Booking.property_id,
    Booking.unit_id,
    *(column for column in Booking.__table__.c if column.name in COLUMN_NAMES),
).order_by(Booking.check_in, Booking.id)

BookingRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class RowBuilder:
    caller: Caller
    # The property's name and the unit's.
    names_by_unit_id: Mapping[UUID, tuple[str, str]]
    moves_by_booking_id: Mapping[UUID, list[Move]]

    def build_rows(self, booking: BookingRow) -> Iterator[list[object]]:
        segments = derive_segments(booking, self.moves_by_booking_id.get(booking.id, []))
        for number, segment in enumerate(segments, start=1):
            values = {**booking._asdict(), **self.describe_segment(booking, segment)}
            if len(segments) > 1:
                values["reference"] = f"{booking.reference}/{number}"
                values["status"] = get_segment_status(booking, segment.dates, self.caller.today)
            yield [values[name] for name in COLUMN_NAMES]

    def describe_segment(self, booking: BookingRow, segment: Segment) -> dict[str, object]:
        precision = self.caller.currency_precision
        property_name, unit_name = self.names_by_unit_id[segment.unit_id]
        revenue = get_segment_revenue(booking, segment.dates, precision)
        return {
            "property": property_name,
            "unit": unit_name,
            "check_in": segment.dates.start,
            "check_out": segment.dates.end,
            "nights": segment.dates.night_count,
            "room_revenue": format_amount(revenue, precision),
            "currency": self.caller.currency,
        }


def get_segment_revenue(booking: BookingRow, dates: DateRange, precision: int) -> Decimal:
    night_count = (booking.check_out - booking.check_in).days
    shares = split_amount(booking.room_revenue, night_count, precision)
    first_index = (dates.start - booking.check_in).days
    return sum(shares[first_index : first_index + dates.night_count], Decimal(0))


def get_segment_status(booking: BookingRow, dates: DateRange, today: date) -> BookingStatus:
    """Return a status under which a moved guest is in-house in one unit only."""
    if booking.status == BookingStatus.IN_HOUSE:
        if dates.start > today:
            return BookingStatus.CONFIRMED
        if dates.end <= today and dates.end < booking.check_out:
            return BookingStatus.COMPLETED
    return BookingStatus(booking.status)


async def load_row_builder(
    session: AsyncSession, caller: Caller, property_ids: Sequence[UUID]
) -> RowBuilder:
    units = await session.execute(
        select(Unit.id, Property.name, Unit.name)
        .join(Property, Property.id == Unit.property_id)
        .where(Property.org_id == caller.org_id)
    )
    names_by_unit_id = {unit_id: (parent_name, name) for unit_id, parent_name, name in units}
    moves = await session.execute(
        select(BookingMove.booking_id, BookingMove.from_date, BookingMove.previous_unit_id)
        .join(Booking, Booking.id == BookingMove.booking_id)
        .where(match_any(Booking.property_id, property_ids))
    )
    moves_by_booking_id = defaultdict(list)
    for booking_id, from_date, previous_unit_id in moves:
        moves_by_booking_id[booking_id].append(Move(from_date, previous_unit_id))
    return RowBuilder(caller, names_by_unit_id, moves_by_booking_id)


async def generate_bookings_csv(
    session: AsyncSession, *, caller: Caller, property_ids: Sequence[UUID], dates: DateRange
) -> AsyncIterator[bytes]:
    """Yield the file in chunks, for the bookings of every status that check in on `dates`."""
    row_builder = await load_row_builder(session, caller, property_ids)
    query = BOOKINGS_QUERY.where(
        Booking.org_id == caller.org_id,
        match_any(Booking.property_id, property_ids),
        Booking.check_in >= dates.start,
        Booking.check_in < dates.end,
    )
    yield encode_header(COLUMN_NAMES)
    result = await session.stream(query.execution_options(yield_per=BATCH_ROW_COUNT))
    async for bookings in result.partitions():
        yield encode_rows(row for item in bookings for row in row_builder.build_rows(item))

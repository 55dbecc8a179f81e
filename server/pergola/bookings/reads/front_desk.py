"""Today's front desk: which bookings and owner stays each list has, and in what order."""

from collections.abc import Sequence
from datetime import date
from operator import attrgetter

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller, Scope
from pergola.blocks.models import Block, BlockReason
from pergola.bookings.models import Booking, BookingStatus
from pergola.bookings.reads.queries import (
    TODAY_UNIT_ID,
    get_earliest_check_in,
    list_summary_columns,
    select_name,
)
from pergola.bookings.reads.summaries import summarize_booking
from pergola.bookings.responses import BookingSummary, FrontDesk, OwnerStay
from pergola.database import bind_any_id, fetch_rows, force_custom_plans
from pergola.dates import ONE_DAY, get_now
from pergola.properties.models import Property, Unit

EXPECTED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.PENDING)
PROPERTY_IDS = bind_any_id("property_ids")

BOOKINGS_QUERY = (
    select(*list_summary_columns(TODAY_UNIT_ID))
    .where(
        Booking.org_id == bindparam("org_id"),
        Booking.property_id == PROPERTY_IDS,
        or_(
            Booking.status == BookingStatus.IN_HOUSE,
            and_(
                Booking.status.in_(EXPECTED_STATUSES),
                Booking.check_in.between(bindparam("earliest_check_in"), bindparam("tomorrow")),
                Booking.check_out >= bindparam("today"),
            ),
        ),
    )
    .order_by(Booking.id)
)
OWNER_STAYS_QUERY = (
    select(
        Block.id,
        Block.property_id,
        select_name(Property, Block.property_id).label("property_name"),
        Block.unit_id,
        select_name(Unit, Block.unit_id).label("unit_name"),
        Block.start_date,
        Block.end_date,
        Block.note,
    )
    .where(
        Block.property_id == PROPERTY_IDS,
        Block.reason == BlockReason.OWNER_STAY,
        Block.end_date >= bindparam("today"),
        Block.start_date <= bindparam("today"),
    )
    .order_by("property_name", "unit_name")
)


async def load_front_desk(session: AsyncSession, *, caller: Caller, scope: Scope) -> FrontDesk:
    today, now = caller.today, get_now()
    property_ids = caller.resolve_scope(scope)
    await force_custom_plans(session)
    booking_rows = await fetch_rows(
        session,
        BOOKINGS_QUERY,
        org_id=caller.org_id,
        property_ids=property_ids,
        earliest_check_in=get_earliest_check_in(today),
        today=today,
        tomorrow=today + ONE_DAY,
    )
    block_rows = await fetch_rows(
        session, OWNER_STAYS_QUERY, property_ids=property_ids, today=today
    )
    summaries = (summarize_booking(row, caller=caller, now=now) for row in booking_rows)
    return build_front_desk(
        [BookingSummary.model_validate(summary) for summary in summaries],
        [OwnerStay.model_validate(row) for row in block_rows],
        today=today,
    )


def build_front_desk(
    bookings: Sequence[BookingSummary], owner_stays: Sequence[OwnerStay], *, today: date
) -> FrontDesk:
    """Distribute the records to the lists. Records that belong in none are left out."""
    by_name = sorted(bookings, key=lambda booking: booking.guest_name.casefold())
    expected = sorted(
        (booking for booking in by_name if booking.status in EXPECTED_STATUSES),
        key=lambda booking: (booking.status == BookingStatus.PENDING, booking.check_in),
    )
    in_house = sorted(
        (booking for booking in by_name if booking.status == BookingStatus.IN_HOUSE),
        key=attrgetter("check_out"),
    )
    tomorrow = today + ONE_DAY
    return FrontDesk(
        today=today,
        arrivals=[item for item in expected if item.check_in <= today <= item.check_out],
        departures=[item for item in in_house if item.check_out <= today],
        in_house=in_house,
        tomorrow_arrivals=[item for item in expected if item.check_in == tomorrow],
        owner_arrivals=[stay for stay in owner_stays if stay.start_date == today],
        owner_departures=[stay for stay in owner_stays if stay.end_date == today],
    )

"""A period's sales by channel, its stays, and its blocked nights by reason."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Float, Integer, bindparam, case, cast, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.blocks.models import Block, BlockReason
from pergola.bookings.models import Booking, BookingStatus, Channel
from pergola.dates import DateRange
from pergola.inventory.models import PropertyDailyTotal, UnitServicePeriod
from pergola.money import format_amount
from pergola.stats.metrics import Totals, compute_ratio
from pergola.stats.schemas import BlockedNights, BlockMetrics, ChannelSales, StayMetrics
from pergola.stats.totals import (
    ANY_PROPERTY_IN_SCOPE,
    IS_COUNTED,
    execute_query,
    match_scope_and_dates,
)

CHANNEL_SUMS_QUERY = select(
    *(
        func.coalesce(func.sum(PropertyDailyTotal.__table__.c[name]), 0).label(name)
        for channel in Channel
        for name in (f"{channel}_revenue", f"{channel}_nights")
    )
).where(match_scope_and_dates(PropertyDailyTotal.property_id, PropertyDailyTotal.date))

# An imported booking date can be later than check-in, which counts as a lead time of zero.
LEAD_TIME_DAYS = case(
    (Booking.booked_on > Booking.check_in, 0), else_=Booking.check_in - Booking.booked_on
)
STAYS_QUERY = select(
    func.count().filter(IS_COUNTED),
    func.count().filter(Booking.status == BookingStatus.CANCELLED),
    func.sum(Booking.check_out - Booking.check_in, type_=Integer).filter(IS_COUNTED),
    func.percentile_cont(0.5).within_group(cast(LEAD_TIME_DAYS, Float)).filter(IS_COUNTED),
).where(match_scope_and_dates(Booking.property_id, Booking.check_in))

# The dates that a block, one of its units' service periods and the period have in common.
OVERLAP_START = func.greatest(Block.start_date, UnitServicePeriod.start_date, bindparam("start"))
OVERLAP_END = func.least(Block.end_date, UnitServicePeriod.end_date, bindparam("end"))
BLOCK_OVERLAPS = select(
    Block.reason, func.greatest(OVERLAP_END - OVERLAP_START, 0).label("night_count")
).where(
    Block.property_id == ANY_PROPERTY_IN_SCOPE,
    UnitServicePeriod.property_id == ANY_PROPERTY_IN_SCOPE,
    Block.end_date > bindparam("start"),
    Block.start_date < bindparam("end"),
)
# One join with OR would compare every block with every unit of its property.
BLOCKED_UNITS = union_all(
    BLOCK_OVERLAPS.where(Block.unit_id == UnitServicePeriod.unit_id),
    BLOCK_OVERLAPS.where(
        Block.unit_id.is_(None), Block.property_id == UnitServicePeriod.property_id
    ),
).subquery()
BLOCKED_NIGHTS_QUERY = select(
    BLOCKED_UNITS.c.reason, func.sum(BLOCKED_UNITS.c.night_count)
).group_by(BLOCKED_UNITS.c.reason)


async def load_channel_sales(
    session: AsyncSession, property_ids: Sequence[UUID], dates: DateRange, *, precision: int
) -> list[ChannelSales]:
    """Return every channel, highest revenue first."""
    result = await execute_query(session, CHANNEL_SUMS_QUERY, property_ids, dates)
    sums = result.mappings().one()
    revenues = {channel: Decimal(sums[f"{channel}_revenue"]) for channel in Channel}
    return [
        ChannelSales(
            channel=channel,
            room_revenue=format_amount(revenues[channel], precision),
            nights_sold=sums[f"{channel}_nights"],
            revenue_share=compute_ratio(revenues[channel], sum(revenues.values())),
        )
        for channel in sorted(revenues, key=lambda channel: -revenues[channel])
    ]


async def load_stay_metrics(
    session: AsyncSession, property_ids: Sequence[UUID], dates: DateRange
) -> StayMetrics:
    result = await execute_query(session, STAYS_QUERY, property_ids, dates)
    booking_count, cancelled_count, night_count, median_lead_time_days = result.one()
    return StayMetrics(
        booking_count=booking_count,
        average_stay_nights=compute_ratio(night_count, booking_count),
        median_lead_time_days=median_lead_time_days,
        cancelled_count=cancelled_count,
        cancellation_rate=compute_ratio(cancelled_count, booking_count + cancelled_count),
    )


async def load_block_metrics(
    session: AsyncSession, property_ids: Sequence[UUID], dates: DateRange, *, totals: Totals
) -> BlockMetrics:
    result = await execute_query(session, BLOCKED_NIGHTS_QUERY, property_ids, dates)
    nights_by_reason = {row[0]: row[1] for row in result}
    return BlockMetrics(
        nights_blocked=totals.nights_blocked,
        occupancy_including_blocked=compute_ratio(totals.nights_sold, totals.nights_in_service),
        reasons=[
            BlockedNights(reason=reason, nights_blocked=nights_by_reason.get(reason, 0))
            for reason in BlockReason
        ],
    )

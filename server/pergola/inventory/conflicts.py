"""Describes the booking or block that holds a night, for the body of a 409."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.blocks.models import Block
from pergola.bookings.models import Booking
from pergola.errors import Conflict
from pergola.inventory.models import UnitNight
from pergola.properties.models import Unit


def describe_booking(booking: Booking, *, unit_name: str) -> Conflict:
    return Conflict(
        type="booking",
        id=booking.id,
        property_id=booking.property_id,
        unit_name=unit_name,
        start_date=booking.check_in,
        end_date=booking.check_out,
        guest_name=booking.guest_name,
    )


def describe_block(block: Block, *, unit_name: str) -> Conflict:
    return Conflict(
        type="block",
        id=block.id,
        property_id=block.property_id,
        unit_name=unit_name,
        start_date=block.start_date,
        end_date=block.end_date,
        reason=block.reason,
    )


async def describe_night_holder(session: AsyncSession, *, unit_id: UUID, night: date) -> Conflict:
    result = await session.execute(
        select(Unit.name, Booking, Block)
        .select_from(UnitNight)
        .join(Unit, Unit.id == UnitNight.unit_id)
        .outerjoin(Booking, Booking.id == UnitNight.booking_id)
        .outerjoin(Block, Block.id == UnitNight.block_id)
        .where(UnitNight.unit_id == unit_id, UnitNight.date == night)
    )
    unit_name, booking, block = result.one()
    if booking is not None:
        return describe_booking(booking, unit_name=unit_name)
    return describe_block(block, unit_name=unit_name)

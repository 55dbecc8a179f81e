"""Describes the refused rows, with the cell and the record that caused each refusal."""

from collections import Counter
from collections.abc import Iterable, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.blocks.models import Block
from pergola.bookings.models import Booking
from pergola.database import match_any
from pergola.errors import Conflict
from pergola.imports.files.tables import MAX_SAMPLE_LENGTH
from pergola.imports.planning.outcomes import QUESTION_CODES, Holder, Refusal
from pergola.imports.planning.units import get_listing
from pergola.imports.responses import RefusedRow
from pergola.imports.schemas import ImportField
from pergola.inventory.conflicts import describe_block, describe_booking

# An open question can hold back every row, and one answer lifts all of those refusals.
MAX_ROW_COUNT_PER_QUESTION = 100


async def describe_refusals(
    session: AsyncSession, refusals: Iterable[Refusal], *, is_amount_answered: bool
) -> list[RefusedRow]:
    open_codes = QUESTION_CODES - {"missing_amount"} if is_amount_answered else QUESTION_CODES
    row_counts: Counter[str] = Counter()
    listed_refusals = []
    for refusal in sorted(refusals, key=lambda refusal: refusal.record.row_number):
        row_counts[refusal.code] += 1
        if refusal.code not in open_codes or row_counts[refusal.code] <= MAX_ROW_COUNT_PER_QUESTION:
            listed_refusals.append(refusal)

    conflicts = await load_conflicts(session, [r.holder for r in listed_refusals if r.holder])
    return [
        RefusedRow(
            row_number=refusal.record.row_number,
            field=refusal.field,
            code=refusal.code,
            message=refusal.message,
            value=get_refused_text(refusal)[:MAX_SAMPLE_LENGTH] or None,
            guest_name=refusal.record.get_guest_name()[:MAX_SAMPLE_LENGTH] or None,
            conflict=conflicts.get(refusal.holder) if refusal.holder else None,
            conflicting_row_number=refusal.conflicting_row_number,
        )
        for refusal in listed_refusals
    ]


def get_refused_text(refusal: Refusal) -> str:
    if refusal.field == ImportField.UNIT:
        return get_listing(refusal.record).source_name
    if refusal.field == ImportField.ROOM_REVENUE:
        return refusal.record.get_amount_text()
    return next((text for name, text in refusal.record.values.items() if name == refusal.field), "")


async def load_conflicts(
    session: AsyncSession, holders: Sequence[Holder]
) -> dict[Holder, Conflict]:
    booking_ids = {holder.booking_id for holder in holders if holder.booking_id}
    block_ids = {holder.block_id for holder in holders if holder.block_id}
    bookings = await session.scalars(select(Booking).where(match_any(Booking.id, booking_ids)))
    blocks = await session.scalars(select(Block).where(match_any(Block.id, block_ids)))
    bookings_by_id = {booking.id: booking for booking in bookings}
    blocks_by_id = {block.id: block for block in blocks}

    conflicts = {}
    for holder in holders:
        # A dry run holds no lock, so a holder can have been deleted since it was read.
        if holder.booking_id and (booking := bookings_by_id.get(holder.booking_id)):
            conflicts[holder] = describe_booking(booking, unit_name=holder.unit.name)
        elif holder.block_id and (block := blocks_by_id.get(holder.block_id)):
            conflicts[holder] = describe_block(block, unit_name=holder.unit.name)
    return conflicts

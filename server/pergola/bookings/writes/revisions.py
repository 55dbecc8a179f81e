"""The one write path for changes to existing bookings. The caller holds `lock_bookings`."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import (
    Booking,
    BookingEvent,
    BookingEventType,
    BookingMove,
    BookingStatus,
)
from pergola.bookings.reads.records import BookingWithMoves
from pergola.bookings.rules.history import (
    Changes,
    describe_change,
    describe_changes,
    describe_unit_change,
)
from pergola.bookings.rules.nights import Move, derive_nights, get_unit_id_on
from pergola.bookings.rules.search_text import build_search_text
from pergola.bookings.writes.checks import require_vacant_unit
from pergola.database import match_any
from pergola.dates import get_now
from pergola.events.publisher import Change, publish_change
from pergola.inventory.models import UnitNight
from pergola.inventory.nights import Night, replace_nights
from pergola.inventory.units import load_units

UNDO_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class Revision:
    """A booking's next version."""

    record: BookingWithMoves
    event_type: BookingEventType
    # New values by field name.
    values: dict[str, Any]
    moves: list[Move]
    # Set when the nights from this date change unit.
    move_date: date | None = None


async def save_revisions(session: AsyncSession, *revisions: Revision, caller: Caller) -> None:
    """Apply the revisions together, so that two bookings can exchange their nights."""
    precision = caller.currency_precision
    changed_nights: dict[UUID, list[Night]] = {}
    occupants: list[tuple[UUID, UUID]] = []
    changed_scopes: set[tuple[UUID, UUID]] = set()
    for revision in revisions:
        booking, old_moves = revision.record
        old_nights = derive_nights(booking, old_moves, precision=precision)
        old_unit_id = get_occupied_unit_id(booking, old_moves, caller.today)
        changed_scopes.add((booking.id, booking.property_id))

        await apply_revision(session, revision, caller=caller)

        changed_scopes.add((booking.id, booking.property_id))
        nights = derive_nights(booking, revision.moves, precision=precision)
        if nights != old_nights:
            changed_nights[booking.id] = nights
        unit_id = get_occupied_unit_id(booking, revision.moves, caller.today)
        if unit_id and unit_id != old_unit_id:
            occupants.append((booking.id, unit_id))

    await session.flush()
    if changed_nights:
        await replace_nights(
            session,
            [night for nights in changed_nights.values() for night in nights],
            today=caller.today,
            released=match_any(UnitNight.booking_id, changed_nights),
        )
    for booking_id, unit_id in occupants:
        await require_vacant_unit(session, caller=caller, unit_id=unit_id, booking_id=booking_id)
    for booking_id, property_id in changed_scopes:
        await publish_booking(
            session, caller=caller, booking_id=booking_id, property_id=property_id
        )


def get_occupied_unit_id(booking: Booking, moves: list[Move], today: date) -> UUID | None:
    is_in_house = booking.status == BookingStatus.IN_HOUSE
    return get_unit_id_on(booking, moves, today) if is_in_house else None


async def apply_revision(session: AsyncSession, revision: Revision, *, caller: Caller) -> None:
    """Update the booking and its moves, and record the event."""
    booking, old_moves = revision.record
    changes = await describe_revision(session, revision, precision=caller.currency_precision)
    if revision.moves != old_moves:
        await session.execute(delete(BookingMove).where(BookingMove.booking_id == booking.id))
        session.add_all(BookingMove(booking_id=booking.id, **m._asdict()) for m in revision.moves)

    from_status, now = booking.status, get_now()
    for field, value in revision.values.items():
        setattr(booking, field, value)
    booking.version += 1
    booking.updated_at = now
    is_transition = revision.event_type == BookingEventType.TRANSITION
    booking.undoable_until = now + UNDO_WINDOW if is_transition else None
    booking.search_text = build_search_text(
        guest_name=booking.guest_name,
        guest_phone=booking.guest_phone,
        reference=booking.reference,
        external_reference=booking.external_reference,
    )
    session.add(
        BookingEvent(
            booking_id=booking.id,
            version=booking.version,
            type=revision.event_type,
            from_status=from_status,
            to_status=booking.status,
            changes=changes,
            member_id=caller.member_id,
            at=now,
        )
    )


async def describe_revision(
    session: AsyncSession, revision: Revision, *, precision: int
) -> Changes:
    booking, moves = revision.record
    changes = describe_changes(booking, revision.values, precision=precision)
    old_unit_id, new_unit_id = booking.unit_id, revision.values.get("unit_id", booking.unit_id)
    if revision.move_date:
        old_unit_id = get_unit_id_on(booking, moves, revision.move_date)
        if revision.move_date > booking.check_in:
            changes["move_date"] = describe_change(None, revision.move_date)
    if old_unit_id != new_unit_id:
        units = await load_units(session, {old_unit_id, new_unit_id})
        changes |= describe_unit_change(units[old_unit_id], units[new_unit_id])
    return changes


async def publish_booking(
    session: AsyncSession, *, caller: Caller, booking_id: UUID, property_id: UUID
) -> None:
    change = Change(org_id=caller.org_id, type="booking", id=booking_id, property_id=property_id)
    await publish_change(session, change)

"""Transitions a booking, and undoes its latest transition."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import (
    Booking,
    BookingEvent,
    BookingEventType,
    BookingStatus,
    CancellationReason,
)
from pergola.bookings.rules.actions import can_undo
from pergola.bookings.rules.nights import get_unit_id_on
from pergola.bookings.rules.transitions import plan_transition
from pergola.bookings.schemas import TransitionRequest
from pergola.bookings.writes.checks import check_capacity, list_remaining_unit_ids
from pergola.bookings.writes.locks import lock_bookings, require_version
from pergola.bookings.writes.revisions import Revision, save_revisions
from pergola.dates import get_now
from pergola.errors import ConflictError, FieldError
from pergola.inventory.units import load_units


class TransitionValues(BaseModel):
    """Parses the fields that a transition can change from an event's JSON."""

    status: BookingStatus
    unit_id: UUID | None = None
    check_out: date | None = None
    room_revenue: Decimal | None = None
    checked_in_at: datetime | None = None
    checked_out_at: datetime | None = None
    cancelled_on: date | None = None
    cancellation_reason: CancellationReason | None = None


async def transition_booking(
    session: AsyncSession, *, caller: Caller, booking_id: UUID, request: TransitionRequest
) -> None:
    [record] = await lock_bookings(session, [booking_id], caller=caller)
    booking, moves = record
    values = plan_transition(
        booking, request, today=caller.today, now=get_now(), precision=caller.currency_precision
    )
    if request.to_status == BookingStatus.COMPLETED:
        # The guest may leave before a planned move. Undo needs that move, so it is kept.
        values["unit_id"] = get_unit_id_on(booking, moves, caller.today)
    revision = Revision(record, BookingEventType.TRANSITION, values, moves)
    await save_revisions(session, revision, caller=caller)


async def undo_transition(
    session: AsyncSession, *, caller: Caller, booking_id: UUID, version: int
) -> None:
    [record] = await lock_bookings(session, [booking_id], caller=caller)
    booking, moves = record
    require_version(booking, version)
    if not can_undo(booking.undoable_until, get_now()):
        raise ConflictError(
            "undo_unavailable", "the latest event must be a transition of the last 24 hours"
        )
    values = await load_previous_values(session, booking)
    # A check-out releases the unit of a planned move, which can then be deleted.
    if "unit_id" in values and not await load_units(session, [values["unit_id"]]):
        raise ConflictError("undo_unavailable", f"unit {values['unit_id']} was deleted")
    revision = Revision(record, BookingEventType.UNDO, values, moves)
    await save_revisions(session, revision, caller=caller)
    try:
        # `max_guests` may have been lowered while the booking held no nights.
        await check_capacity(
            session, booking, list_remaining_unit_ids(booking, moves, caller.today)
        )
    except FieldError as error:
        raise ConflictError(error.field_code, error.body.message) from error


async def load_previous_values(session: AsyncSession, booking: Booking) -> dict[str, Any]:
    result = await session.execute(
        select(BookingEvent.from_status, BookingEvent.changes).where(
            BookingEvent.booking_id == booking.id, BookingEvent.version == booking.version
        )
    )
    from_status, changes = result.one()
    old_values = {field: change["old"] for field, change in changes.items()}
    parsed_values = TransitionValues.model_validate({**old_values, "status": from_status})
    return parsed_values.model_dump(exclude_unset=True)

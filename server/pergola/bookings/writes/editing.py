"""Edits a booking's fields."""

from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.models import BookingEventType
from pergola.bookings.reads.records import BookingWithMoves
from pergola.bookings.rules.edits import get_edit_move_date, plan_edited_units, validate_edit
from pergola.bookings.rules.history import select_changed_values
from pergola.bookings.schemas import BookingUpdate
from pergola.bookings.writes.checks import check_capacity, list_remaining_unit_ids
from pergola.bookings.writes.locks import lock_bookings, require_version
from pergola.bookings.writes.revisions import Revision, save_revisions
from pergola.inventory.units import load_requested_unit
from pergola.schemas import require_unchanged

OCCUPANCY_FIELDS = {"unit_id", "adults", "children"}
DATE_FIELDS = {"check_in", "check_out"}


async def edit_booking(
    session: AsyncSession, *, caller: Caller, booking_id: UUID, request: BookingUpdate
) -> None:
    record, values = await lock_edited_booking(
        session, caller=caller, booking_id=booking_id, request=request
    )
    booking = record.booking
    validate_edit(booking, values, caller=caller)
    if not values:
        return

    unit_id, moves = plan_edited_units(booking, record.moves, values, today=caller.today)
    move_date = get_edit_move_date(booking, values, caller.today)
    revision = Revision(
        record, BookingEventType.EDIT, {**values, "unit_id": unit_id}, moves, move_date
    )
    await save_revisions(session, revision, caller=caller)

    remaining_unit_ids = list_remaining_unit_ids(booking, moves, caller.today)
    if values.keys() & OCCUPANCY_FIELDS:
        await check_capacity(session, booking, [*remaining_unit_ids, unit_id])
    elif values.keys() & DATE_FIELDS:
        await check_capacity(session, booking, remaining_unit_ids)


async def lock_edited_booking(
    session: AsyncSession, *, caller: Caller, booking_id: UUID, request: BookingUpdate
) -> tuple[BookingWithMoves, dict[str, Any]]:
    """Lock the booking's old and new property; return it with the values that differ."""
    values = request.model_dump(exclude_unset=True, exclude={"version"})
    if "property_id" in values:
        caller.require_property_access(request.property_id)
    elif "unit_id" in values:
        unit = await load_requested_unit(session, caller=caller, unit_id=request.unit_id)
        values["property_id"] = unit.property_id

    new_property_ids = [values["property_id"]] if "property_id" in values else []
    [record] = await lock_bookings(
        session, [booking_id], caller=caller, other_property_ids=new_property_ids
    )
    require_version(record.booking, request.version)
    require_unchanged("status", request.status, record.booking.status)
    changed_values = select_changed_values(record.booking, values)
    if changed_values.keys() & {"property_id", "unit_id"}:
        await load_requested_unit(
            session,
            caller=caller,
            unit_id=values.get("unit_id", record.booking.unit_id),
            property_id=values["property_id"],
        )
    return record, changed_values

"""Gives bulk-inserted bookings the history that they would have from the front desk."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pergola.bookings.models import Booking, BookingEvent, BookingEventType, BookingStatus
from pergola.bookings.writes.bulk_insert import NewBooking, insert_rows
from pergola.database import match_any

CREATED_AS_PENDING_PROBABILITY = 0.35


class StatusChange(NamedTuple):
    status: BookingStatus
    at: datetime


def draw_history(booking: NewBooking, *, random: Random, now: datetime) -> list[StatusChange]:
    """Draw the changes that lead to the booking's status, at usual hours in the zone of `now`."""

    def draw_change(status: BookingStatus, day: date, *, from_hour: int) -> StatusChange:
        earliest = datetime.combine(day, time(from_hour), now.tzinfo)
        return StatusChange(status, min(earliest + timedelta(minutes=random.randrange(180)), now))

    booked_on = booking.booked_on or booking.check_in
    is_pending = booking.status == BookingStatus.PENDING
    history = []
    if is_pending or random.random() < CREATED_AS_PENDING_PROBABILITY:
        history.append(draw_change(BookingStatus.PENDING, booked_on, from_hour=9))
    if not is_pending:
        history.append(draw_change(BookingStatus.CONFIRMED, booked_on, from_hour=12))
    if booking.cancelled_on:
        history.append(draw_change(BookingStatus.CANCELLED, booking.cancelled_on, from_hour=18))
    if booking.status in (BookingStatus.IN_HOUSE, BookingStatus.COMPLETED):
        history.append(draw_change(BookingStatus.IN_HOUSE, booking.check_in, from_hour=15))
    if booking.status == BookingStatus.COMPLETED:
        history.append(draw_change(BookingStatus.COMPLETED, booking.check_out, from_hour=8))
    return history


def set_timestamps(booking: NewBooking, history: Sequence[StatusChange]) -> None:
    times_by_status = dict(history)
    booking.checked_in_at = times_by_status.get(BookingStatus.IN_HOUSE)
    booking.checked_out_at = times_by_status.get(BookingStatus.COMPLETED)


def build_event_rows(
    booking: NewBooking, history: Sequence[StatusChange], *, member_id: UUID
) -> list[dict[str, Any]]:
    cancellation = {"cancellation_reason": {"old": None, "new": booking.cancellation_reason}}
    return [
        {
            "id": uuid4(),
            "booking_id": booking.id,
            "version": index + 1,
            "type": BookingEventType.TRANSITION if index else BookingEventType.CREATE,
            "from_status": history[index - 1].status if index else None,
            "to_status": status,
            "changes": cancellation if status == BookingStatus.CANCELLED else {},
            "member_id": member_id,
            "at": at,
        }
        for index, (status, at) in enumerate(history)
    ]


async def replace_events(session: AsyncSession, event_rows: Sequence[dict[str, Any]]) -> None:
    booking_ids = {row["booking_id"] for row in event_rows}
    await session.execute(
        delete(BookingEvent).where(match_any(BookingEvent.booking_id, booking_ids)),
        execution_options={"synchronize_session": False},
    )
    await insert_rows(session, BookingEvent, event_rows)
    latest = (
        select(
            BookingEvent.booking_id,
            func.max(BookingEvent.version).label("version"),
            func.max(BookingEvent.at).label("at"),
        )
        .where(match_any(BookingEvent.booking_id, booking_ids))
        .group_by(BookingEvent.booking_id)
        .subquery()
    )
    await session.execute(
        update(Booking)
        .where(Booking.id == latest.c.booking_id)
        .values(version=latest.c.version, updated_at=latest.c.at),
        execution_options={"synchronize_session": False},
    )

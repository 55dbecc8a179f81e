"""Derives which unit a booking uses on each night, from the booking and its moves."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from itertools import pairwise
from typing import NamedTuple, Protocol
from uuid import UUID

from pergola.bookings.models import COUNTED_STATUSES, BookingStatus, Channel
from pergola.dates import ONE_DAY, DateRange
from pergola.inventory.nights import Night
from pergola.money import split_amount


class Stay(Protocol):
    """The attributes of a `Booking` that determine its nights."""

    @property
    def id(self) -> UUID: ...
    @property
    def property_id(self) -> UUID: ...
    @property
    def unit_id(self) -> UUID: ...
    @property
    def check_in(self) -> date: ...
    @property
    def check_out(self) -> date: ...
    @property
    def room_revenue(self) -> Decimal: ...
    @property
    def channel(self) -> Channel: ...
    @property
    def status(self) -> BookingStatus: ...


class Move(NamedTuple):
    """The values of one `BookingMove` row."""

    from_date: date
    previous_unit_id: UUID


class Segment(NamedTuple):
    """Consecutive nights in one unit."""

    unit_id: UUID
    dates: DateRange


def get_unit_id_on(stay: Stay, moves: Iterable[Move], night: date) -> UUID:
    """Return the unit used on `night`, or the first unit for a date before the stay."""
    later_moves = [move for move in moves if move.from_date > max(night, stay.check_in)]
    return min(later_moves).previous_unit_id if later_moves else stay.unit_id


def derive_segments(stay: Stay, moves: Sequence[Move] = ()) -> list[Segment]:
    move_dates = sorted(
        move.from_date for move in moves if stay.check_in < move.from_date < stay.check_out
    )
    segments: list[Segment] = []
    for start, end in pairwise([stay.check_in, *move_dates, stay.check_out]):
        unit_id = get_unit_id_on(stay, moves, start)
        continues_segment = segments and segments[-1].unit_id == unit_id
        first_date = segments.pop().dates.start if continues_segment else start
        segments.append(Segment(unit_id, DateRange(first_date, end)))
    return segments


def derive_nights(stay: Stay, moves: Sequence[Move] = (), *, precision: int) -> list[Night]:
    """Return the nights that the booking holds. A pending booking's nights are not sold."""
    if stay.status == BookingStatus.CANCELLED:
        return []
    dates = DateRange(stay.check_in, stay.check_out).list_dates()
    is_counted = stay.status in COUNTED_STATUSES
    shares = split_amount(stay.room_revenue if is_counted else Decimal(0), len(dates), precision)
    return [
        Night(
            unit_id=get_unit_id_on(stay, moves, night),
            date=night,
            property_id=stay.property_id,
            booking_id=stay.id,
            sold_channel=stay.channel if is_counted else None,
            room_revenue=share,
            gbv=stay.room_revenue if is_counted and night == stay.check_in else Decimal(0),
        )
        for night, share in zip(dates, shares, strict=True)
    ]


def plan_moves(stay: Stay, moves: Sequence[Move], *, unit_id: UUID, from_date: date) -> list[Move]:
    """Return the moves that `stay` has once every night from `from_date` is in `unit_id`."""
    if from_date <= stay.check_in:
        return []
    earlier_moves = [move for move in moves if move.from_date < from_date]
    previous_unit_id = get_unit_id_on(stay, moves, from_date - ONE_DAY)
    if previous_unit_id == unit_id:
        return earlier_moves
    return [*earlier_moves, Move(from_date, previous_unit_id)]

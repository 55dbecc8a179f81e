"""Combines the featured stays with generated bookings on the dates that remain free."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import replace
from datetime import date, timedelta

from dev.demo_data.blocks import DemoBlock, get_relative_range
from dev.demo_data.featured_stays import FEATURED_STAYS, FeaturedStay
from dev.demo_data.generator import BookingGenerator, UnitProfile
from dev.demo_data.guests import build_email
from pergola.bookings.models import BookingStatus
from pergola.bookings.writes.bulk_insert import NewBooking
from pergola.dates import DateRange, merge_ranges


def get_demo_range(today: date) -> DateRange:
    # In January, the last 30 days are compared with dates in the December before last year.
    return DateRange(date(today.year - 2, 12, 1), date(today.year + 1, 10, 1))


def list_bookings(
    generator: BookingGenerator, blocks: Sequence[DemoBlock], units: Mapping[str, UnitProfile]
) -> list[NewBooking]:
    """List the bookings of `units`, which are keyed by name."""
    bookings = []
    for name, unit in units.items():
        blocked = [block.dates for block in blocks if block.covers_unit(name)]
        bookings += list_unit_bookings(generator, unit_name=name, unit=unit, blocked=blocked)
    return bookings


def list_unit_bookings(
    generator: BookingGenerator, *, unit_name: str, unit: UnitProfile, blocked: Iterable[DateRange]
) -> list[NewBooking]:
    today = generator.today
    bookings = [
        build_featured_booking(generator, unit, stay)
        for stay in FEATURED_STAYS
        if stay.unit_name == unit_name
    ]
    reserved = [
        *blocked,
        *(DateRange(booking.check_in, booking.check_out) for booking in bookings),
        # Only featured stays arrive, stay or leave today and tomorrow.
        get_relative_range(today, -1, 2),
    ]
    for dates in list_free_ranges(get_demo_range(today), reserved):
        bookings.extend(generator.generate_bookings(unit, dates))
    return bookings


def build_featured_booking(
    generator: BookingGenerator, unit: UnitProfile, stay: FeaturedStay
) -> NewBooking:
    dates = get_relative_range(generator.today, stay.check_in_offset, stay.check_out_offset)
    age_days = 2 if stay.status == BookingStatus.PENDING else generator.random.randint(10, 90)
    return replace(
        generator.build_booking(unit, dates, booked_on=generator.today - timedelta(days=age_days)),
        guest_name=stay.guest_name,
        guest_phone=stay.guest_phone,
        guest_email=build_email(stay.guest_name),
        status=stay.status,
        notes=stay.notes,
    )


def list_free_ranges(dates: DateRange, reserved: Iterable[DateRange]) -> Iterator[DateRange]:
    start = dates.start
    for reserved_start, reserved_end in merge_ranges(reserved):
        yield DateRange(start, min(reserved_start, dates.end))
        start = reserved_end
    yield DateRange(start, dates.end)

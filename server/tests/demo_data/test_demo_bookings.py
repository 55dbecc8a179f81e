from collections import Counter
from datetime import date, timedelta
from uuid import UUID

import phonenumbers
import pytest

from dev.demo_data.blocks import list_blocks
from dev.demo_data.bookings import list_bookings
from dev.demo_data.featured_stays import FEATURED_STAYS
from dev.demo_data.generator import BookingGenerator, UnitProfile
from dev.demo_data.guests import list_guests
from dev.demo_data.portfolio import DEMO_PROPERTIES
from pergola.bookings.rules.nights import derive_nights

TODAY = date(2027, 3, 10)
UNITS = {
    unit.name: UnitProfile(UUID(int=0), UUID(int=index), *unit[1:])
    for index, unit in enumerate(unit for item in DEMO_PROPERTIES for unit in item.units)
}


def list_demo_bookings(today):
    return list_bookings(BookingGenerator(today=today, seed=1), list_blocks(today), UNITS)


def list_blocked_nights(today):
    return [
        (unit.unit_id, night)
        for block in list_blocks(today)
        for name, unit in UNITS.items()
        if block.covers_unit(name)
        for night in block.dates.list_dates()
    ]


@pytest.mark.parametrize(
    "today", ["2027-01-01", "2027-02-08", "2027-04-10", "2027-11-30", "2027-12-31", "2028-02-29"]
)
def test_no_night_is_held_twice(today):
    today = date.fromisoformat(today)

    nights = list_blocked_nights(today) + [
        (night.unit_id, night.date)
        for booking in list_demo_bookings(today)
        for night in derive_nights(booking, precision=2)
    ]

    assert len(nights) == len(set(nights))


def test_every_month_has_a_block_on_every_date():
    for today in (TODAY + timedelta(days=offset) for offset in range(365)):
        block_months = {block.dates.start.replace(day=1) for block in list_blocks(today)}

        assert today.replace(day=1) in block_months


def test_the_same_seed_gives_the_same_bookings():
    first, second = (
        [(booking.guest_name, booking.check_in) for booking in list_demo_bookings(TODAY)]
        for _ in range(2)
    )

    assert first == second


def test_bookings_thin_out_with_distance():
    counts = Counter(booking.check_in.year for booking in list_demo_bookings(TODAY))

    assert counts[2026] > counts[2027] > counts[2028] > 0


def test_no_booking_is_made_after_today_or_after_its_check_in():
    bookings = list_demo_bookings(TODAY)

    assert all(booking.booked_on <= min(TODAY, booking.check_in) for booking in bookings)


def test_guests_fit_their_unit():
    max_guests = {unit.unit_id: unit.max_guests for unit in UNITS.values()}

    for booking in list_demo_bookings(TODAY):
        assert booking.adults + booking.children <= max_guests[booking.unit_id]


def test_every_phone_number_is_valid():
    phones = [guest.phone for guest in list_guests()]
    phones += [stay.guest_phone for stay in FEATURED_STAYS]

    invalid = [
        item for item in phones if not phonenumbers.is_valid_number(phonenumbers.parse(item))
    ]

    assert invalid == []

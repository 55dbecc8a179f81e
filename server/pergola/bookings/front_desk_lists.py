"""Which bookings and owner stays each front desk list has, and in what order."""

from collections.abc import Sequence
from datetime import date
from operator import attrgetter

from pergola.bookings.models import BookingStatus
from pergola.bookings.responses import BookingSummary, FrontDesk, OwnerStay
from pergola.dates import ONE_DAY

EXPECTED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.PENDING)


def build_front_desk(
    bookings: Sequence[BookingSummary], owner_stays: Sequence[OwnerStay], *, today: date
) -> FrontDesk:
    """Distribute the records to the lists. Records that belong in none are left out."""
    by_name = sorted(bookings, key=lambda booking: booking.guest_name.casefold())
    expected = sorted(
        (booking for booking in by_name if booking.status in EXPECTED_STATUSES),
        key=lambda booking: (booking.status == BookingStatus.PENDING, booking.check_in),
    )
    in_house = sorted(
        (booking for booking in by_name if booking.status == BookingStatus.IN_HOUSE),
        key=attrgetter("check_out"),
    )
    tomorrow = today + ONE_DAY
    return FrontDesk(
        today=today,
        arrivals=[item for item in expected if item.check_in <= today <= item.check_out],
        departures=[item for item in in_house if item.check_out <= today],
        in_house=in_house,
        tomorrow_arrivals=[item for item in expected if item.check_in == tomorrow],
        owner_arrivals=[stay for stay in owner_stays if stay.start_date == today],
        owner_departures=[stay for stay in owner_stays if stay.end_date == today],
    )

"""Generates plausible bookings for any number of units. The same seed gives the same bookings."""

from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from random import Random
from typing import NamedTuple
from uuid import UUID

from dev.demo_data.guests import list_guests
from pergola.bookings.models import BookingStatus, CancellationReason, Channel
from pergola.bookings.writes.bulk_insert import NewBooking
from pergola.dates import ONE_DAY, DateRange

# January to December.
MONTHLY_OCCUPANCY = (0.62, 0.6, 0.66, 0.74, 0.8, 0.88, 0.94, 0.96, 0.88, 0.76, 0.6, 0.66)
MONTHLY_RATE_FACTORS = (0.9, 0.88, 0.92, 1.0, 1.1, 1.25, 1.45, 1.55, 1.25, 1.05, 0.88, 1.0)
WEEKEND_RATE_FACTOR = 1.12
ANNUAL_RATE_FACTOR = 1.06
FRIDAY_AND_SATURDAY = (4, 5)
RATE_STEP = 5

ROOM_NIGHT_COUNTS = (1, 2, 2, 2, 3, 3, 3, 4, 4, 5, 6, 7)
CHANNELS = (Channel.DIRECT,) * 5 + (Channel.OPERATOR,) * 3 + (Channel.OTHER,) * 2
MAX_LEAD_DAYS = 640
RECENT_BOOKING_AGE = timedelta(days=10)

EARLY_BOOKING_PROBABILITY = 0.08
CANCELLATION_PROBABILITY = 0.08
NO_SHOW_PROBABILITY = 0.08
PENDING_PROBABILITY = 0.2
NOTE_PROBABILITY = 0.18

NOTES = (
    "Late arrival, about 22:00.",
    "Vegetarian breakfast.",
    "Airport transfer booked from Faro.",
    "Honeymoon. Sparkling wine on arrival.",
    "Needs a parking space.",
    "Asked for a late check-out.",
    "Nut allergy. Tell the kitchen.",
    "Travelling with a small dog.",
    "Prefers extra pillows and a quiet room.",
    "Invoice to the company, details by email.",
)


class UnitProfile(NamedTuple):
    property_id: UUID
    unit_id: UUID
    max_guests: int
    base_rate: int
    # Each stay's length is drawn from these.
    night_counts: tuple[int, ...] = ROOM_NIGHT_COUNTS


def get_status(dates: DateRange, today: date) -> BookingStatus:
    if dates.end < today:
        return BookingStatus.COMPLETED
    return BookingStatus.IN_HOUSE if dates.start < today else BookingStatus.CONFIRMED


class BookingGenerator:
    def __init__(self, *, today: date, seed: int) -> None:
        self.today = today
        self.random = Random(seed)
        self.guests = list_guests()

    def generate_bookings(self, unit: UnitProfile, dates: DateRange) -> Iterator[NewBooking]:
        """Fill `dates` with stays that do not overlap, cancelled ones aside.

        A stay that would be booked after today is left out, so bookings thin out with distance.
        """
        check_in = dates.start
        mean_night_count = sum(unit.night_counts) / len(unit.night_counts)
        while check_in < dates.end:
            occupancy = MONTHLY_OCCUPANCY[check_in.month - 1]
            arrival_probability = occupancy / (occupancy + mean_night_count * (1 - occupancy))
            if self.random.random() > arrival_probability:
                check_in += ONE_DAY
                continue
            length = timedelta(days=self.random.choice(unit.night_counts))
            stay = DateRange(check_in, min(check_in + length, dates.end))
            booked_on = check_in - self.draw_lead_time(check_in)
            if booked_on <= self.today:
                booking = self.build_booking(unit, stay, booked_on=booked_on)
                self.draw_outcome(booking, booked_on=booked_on)
                yield booking
                if booking.status == BookingStatus.CANCELLED:
                    continue
            check_in = stay.end

    def build_booking(self, unit: UnitProfile, dates: DateRange, *, booked_on: date) -> NewBooking:
        guest = self.random.choice(self.guests)
        adults = self.random.choice((1, 2, 2, 2, 2)) * max(1, unit.max_guests // 4)
        adults = min(adults, unit.max_guests)
        return NewBooking(
            property_id=unit.property_id,
            unit_id=unit.unit_id,
            guest_name=guest.name,
            guest_phone=guest.phone,
            guest_email=guest.email,
            adults=adults,
            children=min(self.random.choice((0, 0, 0, 1, 2)), unit.max_guests - adults),
            check_in=dates.start,
            check_out=dates.end,
            room_revenue=self.calculate_revenue(unit, dates),
            channel=self.random.choice(CHANNELS),
            status=get_status(dates, self.today),
            notes=self.random.choice(NOTES) if self.random.random() < NOTE_PROBABILITY else "",
            booked_on=booked_on,
        )

    def calculate_revenue(self, unit: UnitProfile, dates: DateRange) -> Decimal:
        total = sum(
            unit.base_rate
            * MONTHLY_RATE_FACTORS[night.month - 1]
            * ANNUAL_RATE_FACTOR ** (night.year - self.today.year)
            * (WEEKEND_RATE_FACTOR if night.weekday() in FRIDAY_AND_SATURDAY else 1)
            for night in dates.list_dates()
        )
        nightly_rate = round(total / dates.night_count / RATE_STEP) * RATE_STEP
        return Decimal(nightly_rate * dates.night_count)

    def draw_lead_time(self, check_in: date) -> timedelta:
        if self.random.random() < EARLY_BOOKING_PROBABILITY:
            return timedelta(days=self.random.randint(MAX_LEAD_DAYS // 4, MAX_LEAD_DAYS))
        # High season is booked several times further ahead.
        scale_days = 45 * max(1, MONTHLY_RATE_FACTORS[check_in.month - 1]) ** 3
        lead_days = int(self.random.gammavariate(alpha=1.6, beta=scale_days))
        return timedelta(days=min(lead_days, MAX_LEAD_DAYS))

    def draw_outcome(self, booking: NewBooking, *, booked_on: date) -> None:
        """Cancel some bookings, and leave some recent ones pending."""
        if self.random.random() < CANCELLATION_PROBABILITY:
            is_no_show = self.random.random() < NO_SHOW_PROBABILITY
            notice = (booking.check_in - booked_on) * (0 if is_no_show else self.random.random())
            cancelled_on = booking.check_in - notice
            if cancelled_on < self.today:
                booking.status = BookingStatus.CANCELLED
                booking.cancelled_on = cancelled_on
                booking.cancellation_reason = (
                    CancellationReason.NO_SHOW if is_no_show else CancellationReason.CANCELLED
                )
        elif (
            booking.status == BookingStatus.CONFIRMED
            and self.today - booked_on <= RECENT_BOOKING_AGE
            and self.random.random() < PENDING_PROBABILITY
        ):
            booking.status = BookingStatus.PENDING

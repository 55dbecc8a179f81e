"""The stays around today, which give the front desk every kind of row on any date."""

from typing import NamedTuple

from pergola.bookings.models import BookingStatus


class FeaturedStay(NamedTuple):
    unit_name: str
    guest_name: str
    guest_phone: str
    # Days from today.
    check_in_offset: int
    check_out_offset: int
    status: BookingStatus
    notes: str = ""


PENDING = BookingStatus.PENDING
CONFIRMED = BookingStatus.CONFIRMED
IN_HOUSE = BookingStatus.IN_HOUSE
COMPLETED = BookingStatus.COMPLETED

FEATURED_STAYS = (
    FeaturedStay("Garden", "Rui Silva", "+351912345678", -3, 0, COMPLETED),
    FeaturedStay("Garden", "Amelia Hart", "+447400123456", 0, 4, CONFIRMED, "Cot requested."),
    FeaturedStay("Ocean", "Jonas Weber", "+4915123456789", -2, 2, IN_HOUSE),
    FeaturedStay("Ocean", "Chidi Okafor", "+2348021234567", 3, 8, PENDING, "Awaiting deposit."),
    FeaturedStay("Terrace", "Kenji Sato", "+819012345678", 0, 2, CONFIRMED),
    FeaturedStay("Terrace", "Marta Ruiz", "+34612345678", 2, 5, CONFIRMED, "Anniversary stay."),
    FeaturedStay("Loft", "Sofia Almeida", "+351912345601", -2, 0, IN_HOUSE, "Taxi at 11:00."),
    FeaturedStay("Room 1", "Priya Nair", "+918123456789", -3, 1, IN_HOUSE),
    FeaturedStay("Room 1", "Léa Moreau", "+33612345678", 2, 7, CONFIRMED),
    FeaturedStay("Room 2", "Daniel Cohen", "+12015550123", -1, 3, CONFIRMED, "Flight delayed."),
    FeaturedStay("Room 3", "Ingrid Larsen", "+4740612345", -1, 3, IN_HOUSE),
    FeaturedStay("Room 3", "Giulia Bianchi", "+393123456789", 4, 8, CONFIRMED),
    FeaturedStay("Room 4", "Tom Baker", "+447400123401", 3, 6, CONFIRMED),
    FeaturedStay("Room 5", "Anouk de Vries", "+31612345678", -4, 0, IN_HOUSE),
    FeaturedStay("Room 5", "Liam O'Connor", "+353850123456", 1, 5, CONFIRMED),
    FeaturedStay("Room 6", "Yasmin Haddad", "+971501234567", 0, 2, PENDING, "Will call by noon."),
    FeaturedStay("Room 7", "José Álvarez", "+34612345601", -2, 3, IN_HOUSE),
    FeaturedStay("Room 8", "Emma Tremblay", "+15062345678", -1, 1, IN_HOUSE),
    FeaturedStay("Room 8", "Noah Keller", "+41781234567", 1, 4, CONFIRMED),
    FeaturedStay("Whole villa", "Wei Chen", "+6581234567", -6, 1, IN_HOUSE, "Chef booked tonight."),
)

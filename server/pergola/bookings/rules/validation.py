"""Rules that span several fields of a booking. Each raises a `FieldError`."""

from datetime import date
from decimal import Decimal

from pergola.errors import FieldError
from pergola.money import validate_precision

MAX_NIGHT_COUNT = 365


def validate_stay_dates(check_in: date, check_out: date) -> None:
    if check_out <= check_in:
        raise FieldError(
            "check_out",
            "not_after_check_in",
            f"check_out ({check_out}) must be after check_in ({check_in})",
        )
    if (check_out - check_in).days > MAX_NIGHT_COUNT:
        raise FieldError(
            "check_out",
            "stay_too_long",
            f"check_out ({check_out}) must be at most {MAX_NIGHT_COUNT} nights "
            f"after check_in ({check_in})",
        )


def validate_capacity(
    *, adults: int, children: int, max_guests: int, field: str | None = None
) -> None:
    """Check the guest count. The error names `field`, or else the count that is too high."""
    if adults + children > max_guests:
        raise FieldError(
            field or ("adults" if adults > max_guests else "children"),
            "over_capacity",
            f"adults ({adults}) plus children ({children}) exceed max_guests ({max_guests})",
        )


def validate_room_revenue(room_revenue: Decimal, precision: int) -> None:
    validate_precision(room_revenue, precision, field="room_revenue")

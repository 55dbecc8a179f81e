"""Exact amounts. `precision` is always a currency's ISO 4217 number of decimals."""

from decimal import ROUND_HALF_UP, Decimal

import iso4217

from pergola.errors import FieldError

MAX_PRECISION = 3

CURRENCY_PRECISIONS: dict[str, int] = {
    currency.code: currency.exponent
    for currency in iso4217.Currency
    if currency.exponent is not None and currency.exponent <= MAX_PRECISION
}


def round_amount(amount: Decimal, precision: int) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-precision), ROUND_HALF_UP)


def format_amount(amount: Decimal, precision: int) -> str:
    return str(round_amount(amount, precision))


def validate_precision(amount: Decimal, precision: int, *, field: str) -> None:
    if amount != round_amount(amount, precision):
        raise FieldError(
            field,
            "too_many_decimals",
            f"{field} ({amount}) has more decimals than the currency allows ({precision})",
        )


def split_amount(amount: Decimal, part_count: int, precision: int) -> list[Decimal]:
    """Split evenly in minor units; the remainder goes one unit each to the earliest parts."""
    share, remainder = divmod(int(amount.scaleb(precision)), part_count)
    larger_part = Decimal(share + 1).scaleb(-precision)
    smaller_part = Decimal(share).scaleb(-precision)
    return [larger_part] * remainder + [smaller_part] * (part_count - remainder)

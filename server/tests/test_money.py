from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pergola.errors import FieldError
from pergola.money import CURRENCY_PRECISIONS, format_amount, split_amount, validate_precision


@pytest.mark.parametrize(
    ("amount", "precision", "expected"),
    [("100", 2, ["33.34", "33.33", "33.33"]), ("10000", 0, ["3334", "3333", "3333"])],
)
def test_split_gives_the_remainder_to_the_earliest_parts(amount, precision, expected):
    assert [str(part) for part in split_amount(Decimal(amount), 3, precision)] == expected


@given(st.integers(0, 10**14), st.integers(1, 365), st.integers(0, 3))
def test_split_parts_sum_to_the_amount(minor_units, part_count, precision):
    amount = Decimal(minor_units).scaleb(-precision)

    assert sum(split_amount(amount, part_count, precision)) == amount


def test_format_writes_an_exponent_as_plain_digits():
    assert format_amount(Decimal("1e3"), 2) == "1000.00"


def test_more_decimals_than_the_currency_has_are_refused():
    with pytest.raises(FieldError, match="room_revenue"):
        validate_precision(Decimal("100.5"), 0, field="room_revenue")


@pytest.mark.parametrize(("currency", "expected"), [("JPY", 0), ("IDR", 2), ("KWD", 3)])
def test_precision_follows_iso_4217(currency, expected):
    assert CURRENCY_PRECISIONS[currency] == expected


@pytest.mark.parametrize("currency", ["XAU", "CLF"])
def test_codes_without_a_usable_minor_unit_are_not_currencies(currency):
    assert currency not in CURRENCY_PRECISIONS

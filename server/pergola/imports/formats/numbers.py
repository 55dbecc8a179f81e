"""Reads amounts and counts in the world's number formats."""

import re
from collections.abc import Iterable
from decimal import Decimal
from functools import lru_cache
from typing import NamedTuple

from pergola.imports.formats.text import normalize_characters
from pergola.imports.schemas import DecimalSeparator

MAX_NUMBER_LENGTH = 40
AMOUNT_PATTERN = re.compile(r"([^0-9#]*?)([0-9](?:[0-9.,' ]*[0-9])?)([^0-9]*)")
# A whole amount may end in a dash, as in "120,-" and "1,200/-".
WHOLE_AMOUNT_MARK_PATTERN = re.compile(r"[.,/]-+(?=[^0-9]*$)")
# Three-digit groups, or India's two-digit ones, then the decimals.
NUMBER_TEMPLATE = (
    r"(?P<whole>[0-9]+|[1-9][0-9]{{0,2}}(?:[{group}' ][0-9]{{3}})+"
    r"|[1-9][0-9]?(?:[{group} ][0-9]{{2}})+[{group} ][0-9]{{3}})(?:[{point}](?P<fraction>[0-9]+))?"
)
POINT_NUMBER_PATTERN = re.compile(NUMBER_TEMPLATE.format(group=",", point="."))
COMMA_NUMBER_PATTERN = re.compile(NUMBER_TEMPLATE.format(group=".", point=","))
COUNT_PATTERN = re.compile(r"([0-9]{1,4})(?:[.,]0{1,2})?(?: ?[^\W\d]+)?")
PARTY_PATTERN = re.compile(
    r"([0-9]{1,2})(?: ?\+| ?(?:adults?|a)\b[ +,&]*(?:and )?) ?"
    r"([0-9]{1,2}) ?(?:children|child|kids?|c)?",
    re.IGNORECASE,
)


class AmountReadings(NamedTuple):
    """What a text means with a decimal point and a decimal comma; None where that is no number."""

    point: Decimal | None
    comma: Decimal | None
    # The text around the number, such as "EUR" or "$".
    currency_marks: tuple[str, ...] = ()

    @property
    def is_ambiguous(self) -> bool:
        return None not in (self.point, self.comma) and self.point != self.comma

    def get_amount(self, separator: DecimalSeparator) -> Decimal | None:
        return self.point if separator == "." else self.comma


def parse_number(text: str, pattern: re.Pattern[str], *, is_negative: bool) -> Decimal | None:
    match = pattern.fullmatch(text)
    if match is None:
        return None
    number = Decimal(f"{re.sub('[^0-9]', '', match['whole'])}.{match['fraction'] or ''}")
    return -number if is_negative else number


@lru_cache(maxsize=65536)
def parse_amount(text: str) -> AmountReadings:
    text = normalize_characters(text)
    match = AMOUNT_PATTERN.fullmatch(WHOLE_AMOUNT_MARK_PATTERN.sub(" ", text))
    if match is None or len(text) > MAX_NUMBER_LENGTH:
        return AmountReadings(None, None)
    prefix, digits, suffix = match.groups()
    # A separator that does not close an abbreviation, as in "Rs.500", starts a fraction: ".50".
    if prefix.endswith((".", ",")) and not prefix[-2:-1].isalpha():
        prefix, digits = prefix[:-1], f"0{prefix[-1]}{digits}"
    is_negative = "-" in prefix + suffix or ("(" in prefix and ")" in suffix)
    return AmountReadings(
        parse_number(digits, POINT_NUMBER_PATTERN, is_negative=is_negative),
        parse_number(digits, COMMA_NUMBER_PATTERN, is_negative=is_negative),
        tuple(mark for text in (prefix, suffix) if (mark := text.strip("+-() "))),
    )


def infer_decimal_separator(texts: Iterable[str], precision: int) -> DecimalSeparator | None:
    """Return the separator that settles amounts such as 1.234, or None if the column cannot."""
    readings = {parse_amount(text) for text in texts}
    proven_separators: set[DecimalSeparator] = {
        "." if comma is None else ","
        for point, comma, _ in readings
        if (point is None) != (comma is None)
    }
    # The separators under which the ambiguous amounts are thousands.
    grouping_separators: set[DecimalSeparator] = {
        "." if (reading.point or 0) > (reading.comma or 0) else ","
        for reading in readings
        if reading.is_ambiguous
    }
    if precision == 0 and not proven_separators:
        proven_separators = grouping_separators
    # Three decimals in a currency that has fewer may be a thousand typed in another format.
    if precision < 3 and proven_separators:
        proven_separators = proven_separators | grouping_separators
    return next(iter(proven_separators)) if len(proven_separators) == 1 else None


@lru_cache(maxsize=1024)
def parse_count(text: str) -> int | None:
    """Read "2", "2.0" or "2 nights"."""
    match = COUNT_PATTERN.fullmatch(normalize_characters(text))
    return int(match[1]) if match else None


def parse_party(text: str) -> tuple[int, int] | None:
    """Read the adults and children of "2+1" or "2 adults, 1 child"."""
    match = PARTY_PATTERN.fullmatch(normalize_characters(text))
    return (int(match[1]), int(match[2])) if match else None

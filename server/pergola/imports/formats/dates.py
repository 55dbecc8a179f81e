"""Reads dates as people and spreadsheets spell them."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache
from typing import NamedTuple

from babel.dates import get_day_names, get_month_names

from pergola.imports.formats.text import normalize_characters, normalize_keyword
from pergola.imports.schemas import DateOrder

LANGUAGES = ("en", "en_GB", "es", "pt", "fr", "de", "it", "nl", "id")
NAME_WIDTHS = ("wide", "abbreviated")
MONTH_NUMBERS = {
    normalize_keyword(name): number
    for language in LANGUAGES
    for width in NAME_WIDTHS
    for number, name in get_month_names(width, locale=language).items()  # type: ignore[arg-type]
}
FILLER_WORDS = {"st", "nd", "rd", "th", "er", "o", "of", "de", "del"} | {
    word
    for language in LANGUAGES
    for width in NAME_WIDTHS
    for name in get_day_names(width, locale=language).values()  # type: ignore[arg-type]
    for word in normalize_keyword(name).split()
}
MAX_DATE_LENGTH = 60
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_PATTERN = re.compile(r"([0-9]{5})(?:[.,][0-9]+)?")
COMPACT_PATTERN = re.compile(r"(20[0-9]{2})([0-9]{2})([0-9]{2})")
TIME_PATTERN = re.compile(r"(?:T|,? +(?:at )?)[0-9]{1,2}(?::[0-9]{2}| ?[ap]m\b| ?[AP]M\b).*")
# "10-14 Mar" is a range of days, not 10 March 2014.
DAY_RANGE_PATTERN = re.compile(r"[0-9](?:st|nd|rd|th)? ?[-/] ?[0-9]{1,2}(?![0-9])")
CJK_UNIT_PATTERN = re.compile("[年月日년월일]")
SHORT_DATE_PATTERN = re.compile(r"([0-9]{2})[-./][0-9]{1,2}[-./]([0-9]{2})")
NEAR_YEAR_COUNT = 2
FAR_YEAR_COUNT = 5
TOKEN_PATTERN = re.compile(r"[0-9]+|[a-z]+")


class DateReadings(NamedTuple):
    """What a text means day-first and month-first; None where that is no date."""

    dmy: date | None
    mdy: date | None

    def get_date(self, order: DateOrder) -> date | None:
        return self.dmy if order == "dmy" else self.mdy


def create_date(year: str, month: str | int, day: str) -> date | None:
    try:
        full_year = {2: f"20{year}", 4: year}[len(year)]
        return date(int(full_year), int(month), int(day))
    except (KeyError, ValueError, OverflowError):
        return None


@lru_cache(maxsize=16384)
def parse_date(text: str) -> DateReadings:
    text = normalize_characters(text[:MAX_DATE_LENGTH])
    text = CJK_UNIT_PATTERN.sub(" ", TIME_PATTERN.sub("", text))
    tokens = TOKEN_PATTERN.findall(normalize_keyword(text))
    numbers = [token for token in tokens if token.isdigit()]
    words = [token for token in tokens if not token.isdigit()]
    # "mar" is also Tuesday in some languages, and a weekday comes before the month.
    months = [MONTH_NUMBERS[word] for word in words if word in MONTH_NUMBERS]

    value = None
    if serial := SERIAL_PATTERN.fullmatch(text):
        value = SERIAL_EPOCH + timedelta(days=int(serial[1]))
    elif compact := COMPACT_PATTERN.fullmatch(text):
        value = create_date(*compact.groups())
    elif any(word not in MONTH_NUMBERS and word not in FILLER_WORDS for word in words):
        value = None
    elif months:
        if len(numbers) == 2 and not DAY_RANGE_PATTERN.search(text):
            day, year = sorted(numbers, key=len)
            value = create_date(year, months[-1], day)
    elif len(numbers) == 3 and len(numbers[0]) == 4:
        value = create_date(*numbers)
    elif len(numbers) == 3:
        first, second, year = numbers
        return DateReadings(create_date(year, second, first), create_date(year, first, second))
    return DateReadings(value, value)


def infer_order_from_values(texts: Iterable[str]) -> set[DateOrder]:
    """Return the orders that some text proves, as 31/01/2027 proves day-first."""
    readings = {parse_date(text) for text in texts}
    return {"dmy" if dmy else "mdy" for dmy, mdy in readings if (dmy is None) != (mdy is None)}


def infer_order_from_nights(stays: Iterable[tuple[str, str, int]]) -> set[DateOrder]:
    """Return the orders under which alone some (check-in, check-out, night count) agrees."""
    proven_orders: set[DateOrder] = set()
    all_orders: tuple[DateOrder, ...] = ("dmy", "mdy")
    for check_in, check_out, night_count in stays:
        matching_orders = [
            order
            for order in all_orders
            if (start := parse_date(check_in).get_date(order))
            and (end := parse_date(check_out).get_date(order))
            and (end - start).days == night_count
        ]
        if len(matching_orders) == 1:
            proven_orders.update(matching_orders)
    return proven_orders


def may_be_year_first(texts: Iterable[str], today: date) -> bool:
    """Recognise dates such as 27/04/14: all start with a near year, and one ends with a far one."""
    matches = [match for text in texts if (match := SHORT_DATE_PATTERN.fullmatch(text))]
    short_year = today.year % 100
    return all(abs(int(match[1]) - short_year) <= NEAR_YEAR_COUNT for match in matches) and any(
        abs(int(match[2]) - short_year) > FAR_YEAR_COUNT for match in matches
    )


def is_swappable(value: date) -> bool:
    return value.day <= 12 and value.day != value.month


def has_converted_dates(texts: Iterable[str]) -> bool:
    """Recognise a file that was opened in a spreadsheet set to the other order.

    The spreadsheet swaps day and month where it can, and leaves the other dates as text.
    """
    readings = {parse_date(text) for text in texts}
    converted_dates = [dmy for dmy, mdy in readings if dmy and dmy == mdy]
    has_text_dates = any((dmy is None) != (mdy is None) for dmy, mdy in readings)
    has_ambiguous_dates = any(dmy and mdy and dmy != mdy for dmy, mdy in readings)
    return (
        has_text_dates
        and not has_ambiguous_dates
        and all(value.day <= 12 for value in converted_dates)
    )

"""Converts phone numbers to E.164."""

import re
from collections.abc import Collection
from functools import cache

import phonenumbers

from pergola.dates import get_timezone_country
from pergola.imports.formats.text import normalize_characters

# Shorter digit strings are national numbers far more often than international ones.
MIN_INTERNATIONAL_DIGIT_COUNT = 11
INTERNATIONAL_PREFIX_PATTERN = re.compile(r"^(?:tel:)?[( ]*(?:\+|00)", re.IGNORECASE)
PHONE_PATTERN = re.compile(r"(?:tel:)?[0-9+().,/ -]{6,40}", re.IGNORECASE)
# A spreadsheet can store a phone as a number, and write it back with a decimal.
DECIMAL_SUFFIX_PATTERN = re.compile(r"(?<=[0-9]{7})\.0$")


def clean_phone(text: str) -> str:
    """Return the number as typed, or "" when `text` is something else."""
    text = DECIMAL_SUFFIX_PATTERN.sub("", normalize_characters(text).removeprefix("'"))
    if not PHONE_PATTERN.fullmatch(text):
        return ""
    # `phonenumbers` would read what follows a thousands comma as an extension.
    return INTERNATIONAL_PREFIX_PATTERN.sub("+", text).replace(",", "")


# A file's numbers are read once to detect their format and again row by row.
@cache
def format_e164(text: str, country: str | None = None, *, must_exist: bool = True) -> str | None:
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    if must_exist:
        is_accepted = phonenumbers.is_valid_number(number)
    else:
        reason = phonenumbers.is_possible_number_with_reason(number)
        is_accepted = reason == phonenumbers.ValidationResult.IS_POSSIBLE
    if not is_accepted:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_phone(phone: str, *, country: str | None, lacks_plus: bool) -> str | None:
    """Read a cleaned `phone`. `lacks_plus` says that its digits start with the country code."""
    if phone.startswith("+"):
        return format_e164(phone, must_exist=False)
    if country is not None:
        return format_e164(phone, country) or format_e164(f"+{phone}")
    return format_e164(f"+{phone}") if lacks_plus else None


def are_international(phones: Collection[str], timezone: str) -> bool:
    """Tell whether every cleaned phone without "+" can only be read with a country code first."""
    local_country = get_timezone_country(timezone)
    for phone in phones:
        international = format_e164(f"+{phone}")
        digit_count = sum(map(str.isdigit, phone))
        if international is None or digit_count < MIN_INTERNATIONAL_DIGIT_COUNT:
            return False
        if local_country and format_e164(phone, local_country) not in (None, international):
            return False
    return True

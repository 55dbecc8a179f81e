"""The normal form in which bookings are stored for search, and in which queries are read."""

import re

from anyascii import anyascii

PHONE_QUERY_PATTERN = re.compile(r"\+?[0-9 ().-]+")
# "(0)" is the national prefix in a number written as +44 (0)7400 123456.
PHONE_PUNCTUATION_PATTERN = re.compile(r"\(0\)|[^0-9]")
# Ends the guest's name and phone, so that a search for guests can leave out the references.
GUEST_TEXT_TERMINATOR = "\n"


def normalize_text(text: str) -> str:
    """Transliterate to lower-case ASCII without apostrophes, so "obrien" matches "O'Brién"."""
    return anyascii(text).lower().replace("'", "")


def build_search_text(
    *, guest_name: str, guest_phone: str | None, reference: str, external_reference: str | None
) -> str:
    guest_text = f"{guest_name} {guest_phone or ''}"
    reference_text = f"{reference} {external_reference or ''}"
    return normalize_text(guest_text + GUEST_TEXT_TERMINATOR + reference_text)


def parse_search_query(search_query: str) -> list[list[str]]:
    """Return alternative lists of terms. A text matches when it has every term of one list."""
    query = normalize_text(search_query)
    if PHONE_QUERY_PATTERN.fullmatch(query):
        # E.164 numbers have neither the national prefix 0 nor the international prefix 00.
        digits = PHONE_PUNCTUATION_PATTERN.sub("", query).lstrip("0")
        return [[term] for term in sorted({query, digits}) if term]
    terms = query.split()
    return [terms] if terms else []

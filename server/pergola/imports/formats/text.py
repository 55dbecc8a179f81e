"""Normal forms in which a file's words are compared."""

import re
import unicodedata
from functools import lru_cache

from pergola.bookings.rules.search_text import normalize_text

# Zero-width spaces, direction marks and NUL, which pasted text and fixed-width exports carry.
INVISIBLE_CHARACTERS = "\0\u200b\u200e\u200f\u202a\u202b\u202c\u202d\ufeff"
CELL_TRANSLATION = str.maketrans("\xa0\u202f", "  ", INVISIBLE_CHARACTERS)
# What a word processor makes of quotes and hyphens, and the minus sign.
PUNCTUATION_TRANSLATION = str.maketrans("\u2018’“”\u2010–—\u2212", "''\"\"----")
WORD_PATTERN = re.compile(r"[a-z0-9%]+")


def clean_cell(text: str) -> str:
    if text.isascii() and "\0" not in text:
        return text.strip()
    return unicodedata.normalize("NFC", text.translate(CELL_TRANSLATION)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_characters(text: str) -> str:
    """Replace full-width characters and typographic punctuation with their plain forms."""
    return unicodedata.normalize("NFKC", text).translate(PUNCTUATION_TRANSLATION)


def normalize_name(text: str) -> str:
    """Fold case and spacing. "Suite" and "Suite+" stay different."""
    return collapse_whitespace(normalize_characters(text).casefold())


@lru_cache(maxsize=4096)
def normalize_keyword(text: str) -> str:
    """Reduce `text` to ASCII words, so that "Cancelled_by_guest." is "cancelled by guest"."""
    return " ".join(WORD_PATTERN.findall(normalize_text(text)))


def split_keywords(text: str) -> list[str]:
    """Return the normal forms of a comma-separated vocabulary."""
    return [normalize_keyword(keyword) for keyword in text.split(",")]

"""Decides whether the text beside an amount names the organisation's currency."""

import re
import unicodedata
from functools import cache

from babel import Locale, UnknownLocaleError
from babel.core import get_global
from babel.numbers import get_currency_symbol, get_territory_currencies

from pergola.imports.formats.text import normalize_name
from pergola.money import CURRENCY_PRECISIONS

# Signs that several currencies share, so that reading one deserves a notice.
SHARED_SIGNS = frozenset({"$", "¥", "kr", "rs"})
# Common spellings that are not the symbol of any locale.
INFORMAL_MARKS = {
    "AUD": ("au$",),
    "CAD": ("c$",),
    "CHF": ("fr", "sfr"),
    "EUR": ("euro", "euros"),
    "INR": ("rs",),
    "JPY": ("円",),
    "SGD": ("s$",),
}
HEADER_CURRENCY_PATTERN = re.compile(r"(?<![a-z])(?:[a-z]{0,2}[$€£¥₹]|[a-z]{3}(?=[)\]]|$))", re.I)


def normalize_mark(mark: str) -> str:
    return normalize_name(mark).replace(".", "").replace(" ", "")


@cache
def list_currency_marks(currency: str) -> frozenset[str]:
    """Return the code, the English symbols and the symbols used where `currency` is tender."""
    locales = [Locale("en"), Locale("en", "001")]
    for territory in get_global("territory_currencies"):
        if currency in get_territory_currencies(territory):
            try:
                locales.append(Locale.parse(f"und_{territory}"))
            except UnknownLocaleError:
                continue
    symbols = {get_currency_symbol(currency, locale) for locale in locales}
    marks = {currency, *symbols, *INFORMAL_MARKS.get(currency, ())}
    # "CA$" and "JP¥" are also written without the country.
    marks |= {symbol[-1] for symbol in symbols if symbol[-1] in SHARED_SIGNS and len(symbol) > 2}
    combined_marks = {f"{currency}{mark}" for mark in marks}
    return frozenset(map(normalize_mark, marks | combined_marks))


def is_currency_mark(mark: str) -> bool:
    return mark.upper() in CURRENCY_PRECISIONS or any(
        unicodedata.category(character) == "Sc" for character in mark
    )


def find_header_marks(header: str) -> list[str]:
    """Return the currencies that a header such as "Total (USD)" names."""
    return [mark for mark in HEADER_CURRENCY_PATTERN.findall(header) if is_currency_mark(mark)]

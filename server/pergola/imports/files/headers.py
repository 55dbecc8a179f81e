"""Matches a file's headers to fields, and recognises the program that wrote the file."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from pergola.errors import FieldError
from pergola.imports.files.header_aliases import HEADER_ALIASES
from pergola.imports.formats.text import normalize_keyword
from pergola.imports.responses import ImportSource
from pergola.imports.schemas import ImportField
from pergola.money import CURRENCY_PRECISIONS

ColumnMapping = dict[ImportField, str]

MAX_HEADER_LENGTH = 100
# What a header may add without changing its meaning: "Total (EUR)", "Arrival [dd/mm/yyyy]".
ANNOTATION_PATTERN = re.compile(r"\(.*?\)|\[.*?\]|[€£$¥₹]|(?<![a-z])[a-z]{3}$", re.I)
PER_NIGHT_PATTERN = re.compile(r"night|noche|noite|nuit|nacht|notte")


def build_header_key(header: str) -> str:
    return normalize_keyword(header[:MAX_HEADER_LENGTH]).replace(" ", "")


def build_header_keys(aliases: str) -> list[str]:
    return [build_header_key(alias.strip()) for alias in aliases.split(",")]


# The rank is the alias's index in its list: the lowest one wins.
FIELD_RANKS = {
    key: (field, rank)
    for field, aliases in HEADER_ALIASES.items()
    for rank, key in enumerate(build_header_keys(aliases))
}

# A source is recognised when the file has every header of one of its signatures.
SOURCE_SIGNATURES: list[tuple[ImportSource, str]] = [
    ("pergola", "reference, external reference, room revenue, currency"),
    ("airbnb", "confirmation code, listing"),
    ("airbnb", "código de confirmación, anuncio"),
    ("airbnb", "código de confirmação, anúncio"),
    ("airbnb", "code de confirmation, annonce"),
    ("airbnb", "bestätigungscode, inserat"),
    ("airbnb", "codice di conferma, annuncio"),
    ("booking_com", "book number, booked by"),
    ("booking_com", "reservation number, booker name"),
    ("booking_com", "número de reserva, reservado por"),
    ("booking_com", "numéro de réservation, réservé par"),
    ("booking_com", "buchungsnummer, gebucht von"),
    ("vrbo", "reservation id, listing number"),
]


def match_header(header: str) -> tuple[ImportField, int] | None:
    key = build_header_key(header)
    if match := FIELD_RANKS.get(key):
        return match
    bare_header = ANNOTATION_PATTERN.sub(remove_annotation, header[:MAX_HEADER_LENGTH])
    match = FIELD_RANKS.get(build_header_key(bare_header))
    if match and match[0] == ImportField.ROOM_REVENUE and PER_NIGHT_PATTERN.search(key):
        return ImportField.NIGHTLY_RATE, match[1]
    return match


def remove_annotation(match: re.Match[str]) -> str:
    """Keep three letters that are no currency code: "Total tax" is not "Total"."""
    return match[0] if match[0].isalpha() and match[0].upper() not in CURRENCY_PRECISIONS else ""


def count_matched_fields(cells: Iterable[str]) -> int:
    return len({match[0] for cell in cells if (match := match_header(cell))})


def detect_source(headers: Sequence[str]) -> ImportSource:
    keys = {build_header_key(header) for header in headers}
    for source, signature in SOURCE_SIGNATURES:
        if keys.issuperset(build_header_keys(signature)):
            return source
    return "generic"


def detect_columns(headers: Sequence[str]) -> ColumnMapping:
    """Give each field its best header. A tie, as between two "Total" columns, gives none."""
    candidates: defaultdict[ImportField, list[tuple[int, str]]] = defaultdict(list)
    for header in headers:
        if match := match_header(header):
            candidates[match[0]].append((match[1], header))
    mapping = {}
    for field, ranked_headers in candidates.items():
        best_rank, best_header = min(ranked_headers)
        if sum(rank == best_rank for rank, _ in ranked_headers) == 1:
            mapping[field] = best_header
    return mapping


def resolve_columns(
    headers: Sequence[str], corrections: Mapping[ImportField, str | None]
) -> ColumnMapping:
    for field, header in corrections.items():
        if header is not None and header not in headers:
            raise FieldError(
                "column_mapping", "unknown_header", f"{field} ({header!r}) is not a header of file"
            )
    detected = {
        field: header
        for field, header in detect_columns(headers).items()
        if header not in corrections.values()
    }
    merged = {**detected, **corrections}
    return {field: header for field in ImportField if (header := merged.get(field))}


def list_missing_columns(mapping: ColumnMapping) -> list[ImportField]:
    alternatives = (
        (ImportField.GUEST_NAME, ImportField.GUEST_LAST_NAME, ImportField.BOOKED_BY),
        (ImportField.CHECK_IN,),
        (ImportField.CHECK_OUT, ImportField.NIGHT_COUNT),
    )
    return [fields[0] for fields in alternatives if mapping.keys().isdisjoint(fields)]

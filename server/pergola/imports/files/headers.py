"""Matches a file's headers to fields, and recognises the program that wrote the file."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence

from pergola.imports.files.header_aliases import HEADER_ALIASES
from pergola.imports.formats.text import normalize_keyword
from pergola.imports.responses import ImportSource
from pergola.imports.schemas import ImportField
from pergola.money import CURRENCY_PRECISIONS

ColumnMapping = dict[ImportField, str]

AMOUNT_FIELDS = (ImportField.ROOM_REVENUE, ImportField.NIGHTLY_RATE)
MAX_HEADER_LENGTH = 100
# What a header may add without changing its meaning: "Total (EUR)", "Arrival [dd/mm/yyyy]".
ANNOTATION_PATTERN = re.compile(r"\(.*?\)|\[.*?\]|[€£$¥₹]|(?<![a-z])[a-z]{3}$", re.I)
PER_NIGHT_PATTERN = re.compile(
    r"\b(?:(?:per|pro|por|par) )?(?:night|nightly|noche|noite|nuit|nacht|notte|day|dia|jour|tag)\b"
)
# Annotations under which a number is not the stay's price: "Price (per week)", "Total ('000)".
OTHER_QUANTITY_PATTERN = re.compile(
    r"\b(?:per(?! stay| booking)|pro|por|par|pp\w*|person|week\w*|month\w*|nights|guests|pax|000|k"
    r"|paid|deposit|due|balance)\b|%"
)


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

# Beside a first-name column, a plain "Name" column holds the last name.
FIRST_NAME_KEYS = set(build_header_keys("first name, vorname, prénom, voornaam"))
PLAIN_NAME_KEYS = set(build_header_keys("name, nom, naam"))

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
    """Return the field that `header` names, and its rank among that field's aliases."""
    if match := FIELD_RANKS.get(build_header_key(header)):
        return match
    header = header[:MAX_HEADER_LENGTH]
    match = FIELD_RANKS.get(build_header_key(ANNOTATION_PATTERN.sub(remove_annotation, header)))
    if match is None or match[0] not in AMOUNT_FIELDS:
        return match
    annotation = normalize_keyword(" ".join(ANNOTATION_PATTERN.findall(header)))
    if OTHER_QUANTITY_PATTERN.search(PER_NIGHT_PATTERN.sub("", annotation)):
        return None
    return (ImportField.NIGHTLY_RATE, match[1]) if PER_NIGHT_PATTERN.search(annotation) else match


def remove_annotation(match: re.Match[str]) -> str:
    """Keep three letters that are no currency code: "Total tax" is not "Total"."""
    return match[0] if match[0].isalpha() and match[0].upper() not in CURRENCY_PRECISIONS else ""


def match_field(header: str) -> ImportField | None:
    return match[0] if (match := match_header(header)) else None


def count_matched_fields(cells: Iterable[str]) -> int:
    return len(set(map(match_field, cells)) - {None})


def detect_source(headers: Sequence[str]) -> ImportSource:
    keys = {build_header_key(header) for header in headers}
    for source, signature in SOURCE_SIGNATURES:
        if keys.issuperset(build_header_keys(signature)):
            return source
    return "generic"


def detect_columns(headers: Sequence[str]) -> ColumnMapping:
    """Give each field its best header. A tie, as between two "Total" columns, gives none."""
    candidates: defaultdict[ImportField, list[tuple[int, str]]] = defaultdict(list)
    has_first_name = not FIRST_NAME_KEYS.isdisjoint(map(build_header_key, headers))
    for header in headers:
        if has_first_name and build_header_key(header) in PLAIN_NAME_KEYS:
            candidates[ImportField.GUEST_LAST_NAME].append((len(FIELD_RANKS), header))
        elif match := match_header(header):
            candidates[match[0]].append((match[1], header))
    mapping = {}
    for field, ranked_headers in candidates.items():
        best_rank, best_header = min(ranked_headers)
        if sum(rank == best_rank for rank, _ in ranked_headers) == 1:
            mapping[field] = best_header
    return mapping

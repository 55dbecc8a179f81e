"""Decides which column holds each field: from the headers, the cells and the owner's answers."""

from collections.abc import Mapping

from pergola.errors import FieldError
from pergola.imports.files.headers import ColumnMapping, detect_columns
from pergola.imports.files.tables import Table
from pergola.imports.formats.numbers import parse_count
from pergola.imports.formats.statuses import CANCELLED_STATUSES, parse_status
from pergola.imports.schemas import ImportField

MAX_STATUS_WORD_COUNT = 30
PARTY_TOTAL_FIELDS = (ImportField.ROOM_REVENUE, ImportField.ADULTS, ImportField.CHILDREN)


def resolve_columns(table: Table, corrections: Mapping[ImportField, str | None]) -> ColumnMapping:
    for field, header in corrections.items():
        if header is not None and header not in table.headers:
            raise FieldError(
                "column_mapping", "unknown_header", f"{field} ({header!r}) is not a header of file"
            )
    detected = {
        field: header
        for field, header in infer_columns(table).items()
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


def infer_columns(table: Table) -> ColumnMapping:
    """Match the headers, then correct the two matches that only the cells can settle."""
    mapping = detect_columns(table.headers)
    if is_party_total(table, mapping):
        party_header = mapping[ImportField.ROOM_REVENUE]
        mapping = detect_columns([header for header in table.headers if header != party_header])
    if ImportField.STATUS not in mapping:
        for header in table.headers:
            if header not in mapping.values() and is_status_column(table, header):
                return {**mapping, ImportField.STATUS: header}
    return mapping


def is_party_total(table: Table, mapping: ColumnMapping) -> bool:
    """Recognise a "Total" that, in most rows, is the sum of the adults and children."""
    if not mapping.keys() >= set(PARTY_TOTAL_FIELDS):
        return False
    columns = (map(parse_count, table.list_cells(mapping[field])) for field in PARTY_TOTAL_FIELDS)
    matches = [
        total == adults + (children or 0)
        for total, adults, children in zip(*columns, strict=True)
        if adults
    ]
    return sum(matches) > len(matches) / 2


def is_status_column(table: Table, header: str) -> bool:
    """Recognise a column of status words with a cancellation, which would otherwise be sold."""
    words = set(table.list_cells(header)) - {""}
    if len(words) > MAX_STATUS_WORD_COUNT:
        return False
    statuses = [status for word in words if (status := parse_status(word))]
    return len(statuses) >= len(words) / 2 and not CANCELLED_STATUSES.isdisjoint(statuses)

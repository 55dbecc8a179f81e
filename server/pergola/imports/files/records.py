"""Reduces a table's rows to their mapped cells, and sets aside the rows that are no booking."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal

from pergola.exports.csv_format import unescape_cell
from pergola.imports.files.headers import ColumnMapping, match_field
from pergola.imports.files.sheets import SheetRow
from pergola.imports.files.tables import Table, is_header
from pergola.imports.formats.numbers import parse_count, parse_party
from pergola.imports.formats.statuses import CANCELLATION_PATTERN
from pergola.imports.formats.text import (
    collapse_whitespace,
    normalize_characters,
    normalize_keyword,
)
from pergola.imports.schemas import MAX_SOURCE_TEXT_LENGTH, ImportField

# What people type, and spreadsheets leave, for "no value".
PLACEHOLDERS = frozenset({"-", "--", "–", "—", "n/a", "#n/a", "null", "nan"})
NAME_FIELDS = (ImportField.GUEST_NAME, ImportField.GUEST_LAST_NAME, ImportField.BOOKED_BY)
TOTAL_PATTERN = re.compile(r"(?:grand |sub ?)?(?:total|totals|totale|totaal|summe|gesamt)\b")
DIGIT_PATTERN = re.compile(r"\d")
# The spellings that a spreadsheet gives a reference that it took for a number.
FORMATTED_INTEGER_PATTERN = re.compile(r"([0-9]{1,3}(?:[., ][0-9]{3}){2,}|[0-9]{5,})(?:[.,]00?)?")
EXPONENT_PATTERN = re.compile(r"[0-9](?:[.,]([0-9]+))?[eE]\+([0-9]{1,2})")


@dataclass(frozen=True, slots=True)
class Record:
    row_number: int
    values: dict[ImportField, str]
    has_extra_cells: bool = False
    # The row lies below a later header that has other columns.
    has_other_header: bool = False

    @property
    def has_dates(self) -> bool:
        dates = self.get_text(ImportField.CHECK_IN) + self.get_text(ImportField.CHECK_OUT)
        return bool(DIGIT_PATTERN.search(dates))

    def get_text(self, field: ImportField) -> str:
        return self.values.get(field, "")

    def get_guest_name(self) -> str:
        first_name, last_name, booker_name = map(self.get_text, NAME_FIELDS)
        # The first column can hold the full name beside a column of last names.
        first_name = first_name.removesuffix(f" {last_name}")
        return collapse_whitespace(f"{first_name} {last_name}".strip() or booker_name)

    def get_amount_text(self) -> str:
        return self.get_text(ImportField.ROOM_REVENUE) or self.get_text(ImportField.NIGHTLY_RATE)

    def estimate_guest_count(self) -> int:
        adults, children, guest_count = (
            parse_count(self.get_text(field)) or 0
            for field in (ImportField.ADULTS, ImportField.CHILDREN, ImportField.GUEST_COUNT)
        )
        party = parse_party(self.get_text(ImportField.GUEST_COUNT)) or ()
        return adults + children if adults else max(guest_count, sum(party), children + 1)

    def get_reference(self, field: ImportField) -> str | None:
        text = collapse_whitespace(normalize_characters(self.get_text(field)))
        if match := FORMATTED_INTEGER_PATTERN.fullmatch(text):
            return re.sub("[., ]", "", match[1])
        if match := EXPONENT_PATTERN.fullmatch(text):
            # "4.01E+09" has lost digits, so it would identify other bookings too.
            is_exact = len(match[1] or "") == int(match[2])
            return f"{Decimal(text.replace(',', '.')):f}" if is_exact else None
        return text if text and not text.startswith("#REF") else None


def extract_records(table: Table, mapping: ColumnMapping) -> tuple[list[Record], list[int]]:
    """Return the records, and the numbers of the ignored rows."""
    indexes = {field: table.headers.index(header) for field, header in mapping.items()}
    records: list[Record] = []
    ignored_row_numbers = []
    has_other_header, max_cell_count = False, table.max_cell_count
    for row in table.rows:
        has_extra_cells = len(row.cells) > max_cell_count
        record = Record(row.number, read_values(row, indexes), has_extra_cells, has_other_header)
        if row.cells == table.header_row.cells or (not record.has_dates and is_header(row)):
            has_other_header = bool(records) and not has_same_fields(row, table, indexes.values())
            max_cell_count = max(table.max_cell_count, len(row.cells))
            ignored_row_numbers.append(row.number)
        elif is_annotation(row, record):
            ignored_row_numbers.append(row.number)
        else:
            records.append(record)
    return records, ignored_row_numbers


def read_values(row: SheetRow, indexes: Mapping[ImportField, int]) -> dict[ImportField, str]:
    values = {
        field: unescape_cell(cell)
        for field, index in indexes.items()
        if (cell := row.get_cell(index))
        and (field in NAME_FIELDS or cell.lower() not in PLACEHOLDERS)
    }
    if ImportField.STATUS not in indexes:
        # Such a sheet marks a cancellation in a note or beside the name, which becomes the status.
        for field in (*NAME_FIELDS, ImportField.NOTES):
            if CANCELLATION_PATTERN.search(text := values.get(field, "")):
                values[ImportField.STATUS] = text[:MAX_SOURCE_TEXT_LENGTH]
    return values


def has_same_fields(header_row: SheetRow, table: Table, indexes: Iterable[int]) -> bool:
    """Tell whether a later `header_row` names the columns at `indexes` as the table's does."""
    return all(
        match_field(header_row.get_cell(index)) == match_field(table.header_row.get_cell(index))
        for index in indexes
    )


def is_annotation(row: SheetRow, record: Record) -> bool:
    """Recognise a subtitle, a row of units or a totals row."""
    cells = [cell for cell in row.cells if cell]
    if len(cells) == 1 or TOTAL_PATTERN.fullmatch(record.get_guest_name().lower().rstrip(":")):
        return True
    if record.has_dates:
        return False
    is_identified = record.get_guest_name() or record.get_reference(ImportField.REFERENCE)
    return not is_identified or any(TOTAL_PATTERN.match(normalize_keyword(cell)) for cell in cells)

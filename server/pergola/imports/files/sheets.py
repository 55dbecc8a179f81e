"""Turns an uploaded file into sheets whose cells are text."""

import csv
import io
import sys
import zipfile
from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal
from itertools import islice
from typing import NamedTuple

import charset_normalizer
from python_calamine import CalamineError, CalamineSheet, SheetVisibleEnum, load_workbook

from pergola.errors import FieldError
from pergola.imports.files.headers import count_matched_fields
from pergola.imports.formats.text import clean_cell
from pergola.imports.limits import (
    MAX_COLUMN_COUNT,
    MAX_WORKBOOK_MARKUP_BYTES,
    create_sheet_size_error,
    validate_row_count,
    validate_size,
)

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
UNICODE_ENCODINGS = ["ascii", "utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32"]
SEPARATORS = ",;\t|"
# The header is one of this many first rows.
HEADER_SEARCH_ROW_COUNT = 30


class SheetRow(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


# The rows that are not empty, by sheet name. A text file's only sheet has no name.
Sheets = dict[str | None, list[SheetRow]]


class Document(NamedTuple):
    sheets: Sheets
    has_legacy_encoding: bool = False


def is_workbook(content: bytes) -> bool:
    return content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE))


def read_document(content: bytes, code_pages: list[str]) -> Document:
    if is_workbook(content):
        return Document(read_workbook(content))
    match = charset_normalizer.from_bytes(
        content, cp_isolation=UNICODE_ENCODINGS + code_pages
    ).best()
    if match is None:
        raise create_unreadable_error("it is not text in a known encoding")
    rows = collect_rows(read_csv_rows(str(match)))
    return Document({None: rows}, has_legacy_encoding=match.encoding in code_pages)


def create_unreadable_error(cause: object) -> FieldError:
    return FieldError("file", "unreadable_file", f"file is not readable CSV, XLSX or XLS: {cause}")


def collect_rows(records: Iterable[list[str]]) -> list[SheetRow]:
    rows: list[SheetRow] = []
    character_count = 0
    for number, record in enumerate(records, start=1):
        if not any(record):
            continue
        character_count += sum(map(len, record))
        validate_size(character_count)
        if any(record[MAX_COLUMN_COUNT:]):
            raise create_sheet_size_error()
        # Interning stores each repeated date, unit name and status once.
        cells = [sys.intern(clean_cell(cell)) for cell in record[:MAX_COLUMN_COUNT]]
        if any(cells):
            rows.append(SheetRow(number, cells))
            validate_row_count(len(rows) - HEADER_SEARCH_ROW_COUNT)
    return rows


def read_csv_rows(text: str) -> Iterator[list[str]]:
    separator = max(SEPARATORS, key=lambda candidate: score_separator(text, candidate))
    lines = io.StringIO(text, newline="")
    # Excel obeys a first line such as "sep=;" and does not show it as a row.
    if text.startswith("sep="):
        lines.readline()
    row_number = 1
    try:
        # Without `strict`, an unclosed quote would absorb the following rows into one cell.
        for record in csv.reader(lines, delimiter=separator, skipinitialspace=True, strict=True):
            yield record
            row_number += 1
    except csv.Error as error:
        raise FieldError(
            "file", "unbalanced_quotes", f"row {row_number} is not valid CSV: {error}"
        ) from error


def score_separator(text: str, separator: str) -> tuple[int, int]:
    """Score by the headers that `separator` reveals, then by its count in a typical row."""
    lines = io.StringIO(text[: csv.field_size_limit()], newline="")
    reader = csv.reader(lines, delimiter=separator, skipinitialspace=True)
    records = list(islice(filter(None, reader), HEADER_SEARCH_ROW_COUNT)) or [[]]
    widths = sorted(map(len, records))
    field_count = max(count_matched_fields(record[:MAX_COLUMN_COUNT]) for record in records)
    return field_count, widths[len(widths) // 2]


def read_workbook(content: bytes) -> Sheets:
    try:
        if content.startswith(ZIP_SIGNATURE):
            with zipfile.ZipFile(io.BytesIO(content)) as archive:
                markup_size = sum(entry.file_size for entry in archive.infolist())
            validate_size(markup_size, MAX_WORKBOOK_MARKUP_BYTES)
        with load_workbook(io.BytesIO(content)) as workbook:
            return {
                sheet.name: read_worksheet(
                    workbook.get_sheet_by_name(sheet.name, load_merged_cells=False)
                )
                for sheet in workbook.sheets_metadata
                if sheet.visible == SheetVisibleEnum.Visible
            }
    except (CalamineError, zipfile.BadZipFile, NotImplementedError, OSError, ValueError) as error:
        # The reader has no exception class for a sheet that spans too many cells.
        if "Cell limit exceeded" in str(error):
            raise create_sheet_size_error() from error
        raise create_unreadable_error(error) from error


def read_worksheet(sheet: CalamineSheet) -> list[SheetRow]:
    if sheet.start is None:
        return []
    return collect_rows(
        list(map(format_cell, row)) for row in sheet.iter_rows(preserve_errors=True)
    )


def format_cell(value: object) -> str:
    """Spell a typed cell so that it can be read in one way only."""
    if isinstance(value, str):
        return value
    if isinstance(value, date):
        return value.isoformat()
    if isinstance(value, float):
        # Spreadsheets keep 15 significant digits; the rest is binary rounding error.
        number = Decimal(f"{value:.15g}")
        # As text, 1.234 could be a thousand, so it gets a fourth decimal.
        return f"{number:.4f}" if number.as_tuple().exponent == -3 else f"{number:f}"
    return str(getattr(value, "value", value))

"""Finds the table in a file: its sheet, its header row and its data rows."""

from collections import Counter
from dataclasses import dataclass
from itertools import islice

from pergola.errors import FieldError
from pergola.imports.files.code_pages import list_code_pages
from pergola.imports.files.headers import MAX_HEADER_LENGTH, count_matched_fields, detect_source
from pergola.imports.files.sheets import HEADER_SEARCH_ROW_COUNT, SheetRow, read_document
from pergola.imports.formats.dates import parse_date
from pergola.imports.formats.text import collapse_whitespace
from pergola.imports.limits import validate_row_count
from pergola.imports.responses import ImportColumn, ImportSource

# A title can contain one known word by chance.
MIN_HEADER_FIELD_COUNT = 2
# The guest, the check-in, and the check-out or nights.
REQUIRED_FIELD_COUNT = 3
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 100


@dataclass(frozen=True)
class Table:
    source: ImportSource
    has_legacy_encoding: bool
    sheet_name: str | None
    sheet_names: list[str]
    header_row: SheetRow
    # Distinct and not empty.
    headers: list[str]
    rows: list[SheetRow]
    # A longer row was split at a separator inside a value, so its cells are shifted.
    max_cell_count: int

    def list_cells(self, header: str) -> list[str]:
        index = self.headers.index(header)
        return [row.get_cell(index) for row in self.rows]


def read_table(content: bytes, *, timezone: str, sheet_name: str | None = None) -> Table:
    document = read_document(content, list_code_pages(timezone))
    sheets = {name: rows for name, rows in document.sheets.items() if rows}
    if not sheets:
        raise FieldError("file", "empty_file", "file has no rows")
    if sheet_name is None:
        sheet_name = max(sheets, key=lambda name: score_header(find_header_row(sheets[name]))[0])
    elif sheet_name not in sheets:
        raise FieldError("sheet_name", "unknown_sheet", f"file has no sheet {sheet_name!r}")

    header_row = find_header_row(sheets[sheet_name])
    rows = [row for row in sheets[sheet_name] if row.number > header_row.number]
    validate_row_count(len(rows))
    return Table(
        source=detect_source(header_row.cells),
        has_legacy_encoding=document.has_legacy_encoding,
        sheet_name=sheet_name,
        sheet_names=[name for name in sheets if name is not None],
        header_row=header_row,
        headers=name_columns(header_row.cells),
        rows=rows,
        max_cell_count=count_table_cells(header_row, rows),
    )


def count_dates(row: SheetRow) -> int:
    return sum(any(parse_date(cell)) for cell in row.cells)


def score_header(row: SheetRow) -> tuple[int, int]:
    """Score by known headers. Among unknown ones, the first row with the most cells wins."""
    field_count = count_matched_fields(row.cells)
    # A booking's cells can equal header words, such as "Suite" and "Phone", but it has two dates.
    if field_count >= MIN_HEADER_FIELD_COUNT and count_dates(row) < 2:
        return field_count, 0
    return 0, sum(map(bool, row.cells))


def is_header(row: SheetRow) -> bool:
    return score_header(row)[0] >= REQUIRED_FIELD_COUNT


def find_header_row(rows: list[SheetRow]) -> SheetRow:
    """Return the header row, or a blank one above the first row of a table that has none."""
    row = rows[0]
    for candidate in rows[1:HEADER_SEARCH_ROW_COUNT]:
        # The table has begun. A better header further down belongs to another table.
        if is_header(row) and count_dates(candidate):
            break
        row = max(row, candidate, key=score_header)
    if score_header(row)[0] == 0 and count_dates(row):
        return SheetRow(0, [""] * len(row.cells))
    return row


def name_columns(cells: list[str]) -> list[str]:
    """Name a column without a header by its position, and number the repeats of a header."""
    headers: list[str] = []
    repeat_counts: Counter[str] = Counter()
    for position, cell in enumerate(cells, start=1):
        header = name = collapse_whitespace(cell)[:MAX_HEADER_LENGTH] or f"#{position}"
        while header in headers:
            repeat_counts[name] += 1
            header = f"{name} ({repeat_counts[name] + 1})"
        headers.append(header)
    return headers


def count_table_cells(header_row: SheetRow, rows: list[SheetRow]) -> int:
    """Return the header's width, plus one if the data rows end in a spare separator."""
    width = len(header_row.cells)
    has_spare_separator = all(len(row.cells) > width and not row.cells[width] for row in rows)
    return width + has_spare_separator


def describe_columns(table: Table) -> list[ImportColumn]:
    """Return each column that has a header or a value, with its first values."""
    columns = []
    for index, header in enumerate(table.headers):
        values = islice(filter(None, table.list_cells(header)), SAMPLE_COUNT)
        samples = [value[:MAX_SAMPLE_LENGTH] for value in values]
        if samples or table.header_row.cells[index]:
            columns.append(ImportColumn(header=header, sample_values=samples))
    return columns

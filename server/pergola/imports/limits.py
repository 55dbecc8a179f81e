"""The size limits of an imported file."""

from pergola.errors import FieldError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_TOTAL_NIGHT_COUNT = 1_000_000
# A workbook's XML is several times larger than the cell text that MAX_FILE_BYTES limits.
MAX_WORKBOOK_MARKUP_BYTES = 8 * MAX_FILE_BYTES


def validate_size(byte_count: int, max_byte_count: int = MAX_FILE_BYTES) -> None:
    if byte_count > max_byte_count:
        raise FieldError(
            "file", "file_too_large", "file must hold at most 10 MB, also after decompression"
        )


def validate_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FieldError("file", "too_many_rows", f"file must hold at most {MAX_ROW_COUNT} rows")


def validate_total_night_count(night_count: int) -> None:
    if night_count > MAX_TOTAL_NIGHT_COUNT:
        raise FieldError(
            "file", "too_many_nights", f"file must hold at most {MAX_TOTAL_NIGHT_COUNT} nights"
        )


def create_sheet_size_error() -> FieldError:
    return FieldError(
        "file",
        "sheet_too_large",
        f"file spans more than {MAX_ROW_COUNT} rows or {MAX_COLUMN_COUNT} columns; "
        "delete any cells that lie far outside the table",
    )

"""Reads a record's dates, counts and amount. Each function raises a `FieldError`."""

from datetime import date, timedelta
from decimal import Decimal

from pergola.dates import MAX_DATE, MIN_DATE, DateRange
from pergola.errors import FieldError
from pergola.imports.files.records import Record
from pergola.imports.formats.currencies import is_currency_mark, list_currency_marks, normalize_mark
from pergola.imports.formats.dates import SHORT_DATE_PATTERN, parse_date
from pergola.imports.formats.numbers import parse_amount, parse_count
from pergola.imports.parsing.dialects import Dialect
from pergola.imports.schemas import ImportField


def create_cell_error(field: ImportField, code: str, text: str, problem: str) -> FieldError:
    return FieldError(field, code, f"{field} ({text[:100]!r}) {problem}")


def read_date(record: Record, field: ImportField, dialect: Dialect) -> date | None:
    text = record.get_text(field)
    if not text:
        return None
    if dialect.may_be_year_first and SHORT_DATE_PATTERN.fullmatch(text):
        problem = "may start or end with the year; write the year with four digits"
        raise create_cell_error(field, "ambiguous_year", text, problem)
    readings = parse_date(text)
    if dialect.date_order is None and readings.dmy != readings.mdy:
        problem = "may be day-first or month-first; set date_order"
        raise create_cell_error(field, "ambiguous_date", text, problem)
    value = readings.get_date(dialect.date_order or "dmy")
    if value is None:
        raise create_cell_error(field, "invalid_date", text, "is not a date with a year")
    if not MIN_DATE <= value <= MAX_DATE:
        problem = f"must be in the years {MIN_DATE.year} to {MAX_DATE.year}"
        raise create_cell_error(field, "date_out_of_range", text, problem)
    return value


def read_count(record: Record, field: ImportField) -> int | None:
    text = record.get_text(field)
    count = parse_count(text)
    if text and count is None:
        raise create_cell_error(field, "invalid_number", text, "is not a whole number")
    return count


def read_stay_dates(record: Record, dialect: Dialect) -> DateRange:
    check_in = read_date(record, ImportField.CHECK_IN, dialect)
    if check_in is None:
        raise FieldError("check_in", "missing", "check_in is required")
    check_out = read_date(record, ImportField.CHECK_OUT, dialect)
    night_count = read_count(record, ImportField.NIGHT_COUNT)
    if check_out is None:
        if night_count is None:
            raise FieldError("check_out", "missing", "check_out is required")
        check_out = check_in + timedelta(days=night_count)
    dates = DateRange(check_in, check_out)
    if dates.night_count > 0 and night_count not in (None, dates.night_count):
        raise FieldError(
            "night_count",
            "night_count_mismatch",
            f"night_count ({night_count}) differs from the {dates.night_count} nights between "
            f"check_in ({check_in}) and check_out ({check_out})",
        )
    return dates


def read_amount(
    record: Record, field: ImportField, dialect: Dialect, *, currency: str
) -> Decimal | None:
    text = record.get_text(field)
    if not text:
        return None
    readings = parse_amount(text)
    if readings.is_ambiguous:
        if dialect.decimal_separator is None:
            problem = "may have thousands or decimals; set decimal_separator"
            raise create_cell_error(field, "ambiguous_amount", text, problem)
        amount = readings.get_amount(dialect.decimal_separator)
    else:
        amount = readings.comma if readings.point is None else readings.point
    if amount is None:
        raise create_cell_error(field, "invalid_amount", text, "is not an amount")

    own_marks = list_currency_marks(currency)
    for mark in list_amount_marks(record, dialect):
        if normalize_mark(mark) in own_marks:
            continue
        if mark in readings.currency_marks and not is_currency_mark(mark):
            raise create_cell_error(field, "invalid_amount", text, "is not an amount")
        problem = f"is in {mark[:20]!r}, but the organisation's currency is {currency}"
        raise create_cell_error(field, "currency_mismatch", text, problem)
    return amount


def list_amount_marks(record: Record, dialect: Dialect) -> list[str]:
    """Return what the amount's cell, its header and the currency column say about its currency."""
    marks = [*parse_amount(record.get_amount_text()).currency_marks, *dialect.header_currency_marks]
    return [*marks, code] if (code := record.get_text(ImportField.CURRENCY)) else marks

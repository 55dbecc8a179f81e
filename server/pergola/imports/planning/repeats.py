"""Recognises the rows that repeat an earlier row of the same file."""

from collections.abc import Hashable, Iterable

from pergola.errors import FieldError
from pergola.imports.formats.text import normalize_name
from pergola.imports.parsing.rows import ParsedRow
from pergola.imports.planning.matching import combine_terms, get_identity
from pergola.imports.planning.outcomes import Duplicate, Outcomes
from pergola.imports.planning.units import get_listing


def describe_content(row: ParsedRow) -> Hashable:
    source_name = normalize_name(get_listing(row.record).source_name)
    return source_name, get_identity(row), combine_terms([row])


def remove_repeated_rows(rows: Iterable[ParsedRow], outcomes: Outcomes) -> list[ParsedRow]:
    """Return the first row of each reference, or without one, of each unit, guest and terms."""
    first_rows: dict[Hashable, ParsedRow] = {}
    for row in rows:
        reference = row.values.reference
        first_row = first_rows.setdefault(
            reference.upper() if reference else describe_content(row), row
        )
        if first_row is row:
            continue
        if describe_content(row) == describe_content(first_row):
            outcomes.duplicates.append(Duplicate(row, original_row_number=first_row.number))
        else:
            message = f"reference ({reference}) has other values in row {first_row.number}"
            error = FieldError("reference", "repeated_reference", message)
            outcomes.refuse_row(row.record, error, conflicting_row_number=first_row.number)
    return list(first_rows.values())

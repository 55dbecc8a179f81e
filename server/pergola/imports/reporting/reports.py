"""Assembles the response of `POST /imports`."""

from operator import attrgetter
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.imports.files.columns import list_missing_columns
from pergola.imports.files.headers import ColumnMapping
from pergola.imports.files.tables import Table, describe_columns
from pergola.imports.parsing.dialects import Dialect
from pergola.imports.planning.outcomes import QUESTION_CODES, Duplicate, Outcomes
from pergola.imports.planning.units import UnitDirectory
from pergola.imports.reporting.preview import list_notices, list_preview_rows, summarize_rows
from pergola.imports.reporting.questions import list_questions, list_unknown_statuses
from pergola.imports.reporting.refusals import describe_refusals
from pergola.imports.responses import DuplicateRow, ImportReport, RefusedRow
from pergola.imports.schemas import ImportOptions

MAX_LISTED_DUPLICATE_COUNT = 100


def describe_table(table: Table) -> dict[str, Any]:
    columns = describe_columns(table)
    return {
        "source": table.source,
        "sheet_name": table.sheet_name,
        "sheet_names": table.sheet_names,
        "headers": [column.header for column in columns],
        "columns": columns,
    }


def describe_duplicates(duplicates: list[Duplicate]) -> list[DuplicateRow]:
    sorted_duplicates = sorted(duplicates, key=lambda duplicate: duplicate.row.number)
    return [
        DuplicateRow(
            row_number=row.number,
            guest_name=row.values.guest_name,
            booking_id=booking_id,
            original_row_number=original_row_number,
        )
        for row, booking_id, original_row_number in sorted_duplicates[:MAX_LISTED_DUPLICATE_COUNT]
    ]


def build_column_report(
    table: Table, column_mapping: ColumnMapping, *, options: ImportOptions, caller: Caller
) -> ImportReport:
    """Report a file that lacks a required column, so that none of its rows can be read."""
    missing_columns = list_missing_columns(column_mapping)
    return ImportReport(
        **describe_table(table),
        dry_run=options.dry_run,
        column_mapping=column_mapping,
        missing_columns=missing_columns,
        row_count=len(table.rows),
        refused_count=len(table.rows),
        summary=summarize_rows([], caller.currency_precision),
        errors=[
            RefusedRow(
                row_number=table.header_row.number or 1,
                field=field,
                code="missing_column",
                message=f"no header matches {field}; add it to column_mapping",
            )
            for field in missing_columns
        ],
    )


async def build_report(
    session: AsyncSession,
    outcomes: Outcomes,
    *,
    table: Table,
    dialect: Dialect,
    directory: UnitDirectory,
    ignored_row_numbers: list[int],
    options: ImportOptions,
    caller: Caller,
) -> ImportReport:
    get_row_number = attrgetter("row_number")
    accepted_rows = outcomes.accepted_rows
    open_records = [item.record for item in outcomes.refusals if item.code in QUESTION_CODES]
    open_records += [row.record for row, _ in accepted_rows]
    open_records.sort(key=get_row_number)
    return ImportReport(
        **describe_table(table),
        dry_run=options.dry_run,
        column_mapping=dialect.column_mapping,
        unit_mapping=directory.describe_mapping(),
        status_mapping=dialect.status_mapping,
        date_order=dialect.date_order,
        decimal_separator=dialect.decimal_separator,
        unmatched_units=directory.describe_unmatched(open_records),
        unknown_statuses=list_unknown_statuses(open_records, dialect),
        questions=list_questions(open_records, dialect=dialect, options=options),
        notices=list_notices(accepted_rows, table=table, ignored_row_numbers=ignored_row_numbers),
        row_count=len(table.rows) - len(ignored_row_numbers),
        imported_count=len(accepted_rows),
        duplicate_count=len(outcomes.duplicates),
        changed_count=len(outcomes.changed_rows),
        refused_count=len(outcomes.refusals),
        skipped_count=outcomes.skipped_count,
        new_unit_count=len(directory.list_new_units()),
        new_property_count=len(directory.list_new_property_ids()),
        summary=summarize_rows(accepted_rows, caller.currency_precision),
        preview_rows=list_preview_rows(accepted_rows, caller.currency_precision),
        errors=await describe_refusals(
            session, outcomes.refusals, is_amount_answered=options.allow_missing_amount is not None
        ),
        changed_rows=sorted(outcomes.changed_rows, key=get_row_number),
        duplicate_rows=describe_duplicates(outcomes.duplicates),
    )

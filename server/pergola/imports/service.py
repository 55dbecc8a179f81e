"""Runs an import: reads the file, plans every row, and writes the accepted ones."""

from collections.abc import Sequence
from dataclasses import fields
from datetime import datetime
from decimal import Decimal
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.bookings.writes.bulk_insert import NewBooking, insert_bookings
from pergola.events.publisher import Change, publish_change
from pergola.imports.files.columns import list_missing_columns, resolve_columns
from pergola.imports.files.records import extract_records
from pergola.imports.files.tables import Table
from pergola.imports.new_units import create_new_units
from pergola.imports.parsing.dialects import detect_dialect
from pergola.imports.parsing.rows import BookingValues
from pergola.imports.planning.matching import SEGMENT_REFERENCE_PATTERN
from pergola.imports.planning.outcomes import AcceptedRow, Outcomes
from pergola.imports.planning.plan import parse_records, plan_rows
from pergola.imports.planning.units import load_unit_directory, load_units
from pergola.imports.reporting.reports import build_column_report, build_report
from pergola.imports.responses import ImportReport
from pergola.imports.schemas import ImportOptions
from pergola.inventory.locks import lock_properties

COPIED_FIELD_NAMES = {field.name for field in fields(BookingValues)} - {
    "room_revenue",
    "reference",
    "external_reference",
}


async def import_table(
    session: AsyncSession, table: Table, *, options: ImportOptions, caller: Caller, now: datetime
) -> ImportReport:
    """The transaction of a dry run must be rolled back."""
    column_mapping = resolve_columns(table, options.column_mapping)
    if list_missing_columns(column_mapping):
        return build_column_report(table, column_mapping, options=options, caller=caller)

    records, ignored_row_numbers = extract_records(table, column_mapping)
    dialect = detect_dialect(
        records, source=table.source, column_mapping=column_mapping, options=options, caller=caller
    )
    directory = await load_unit_directory(session, org_id=caller.org_id, options=options)
    outcomes = Outcomes()
    rows = parse_records(records, outcomes, dialect=dialect, directory=directory, caller=caller)

    # A dry run creates the new units too, so that their property's blocks and limits apply.
    if not options.dry_run or directory.list_new_units():
        await lock_properties(session, directory.list_property_ids())
        await create_new_units(session, caller, directory)
        # Until the lock was granted, a unit could be deactivated, resized or deleted.
        directory.refresh_units(await load_units(session, org_id=caller.org_id))
    await plan_rows(
        session,
        rows,
        outcomes,
        dialect=dialect,
        directory=directory,
        allow_missing_amount=bool(options.allow_missing_amount),
        caller=caller,
    )
    if not options.dry_run:
        await save_rows(session, outcomes.accepted_rows, caller=caller, now=now)
    return await build_report(
        session,
        outcomes,
        table=table,
        dialect=dialect,
        directory=directory,
        ignored_row_numbers=ignored_row_numbers,
        options=options,
        caller=caller,
    )


async def save_rows(
    session: AsyncSession, accepted_rows: Sequence[AcceptedRow], *, caller: Caller, now: datetime
) -> None:
    await insert_bookings(session, map(build_booking, accepted_rows), caller=caller, now=now)
    import_id = uuid4()
    for property_id in {unit.property_id for _, unit in accepted_rows}:
        change = Change(org_id=caller.org_id, type="import", id=import_id, property_id=property_id)
        await publish_change(session, change)


def build_booking(accepted_row: AcceptedRow) -> NewBooking:
    values, unit = accepted_row.row.values, accepted_row.unit
    # The rows of a moved stay share their channel's code, so only their own reference is unique.
    is_segment = SEGMENT_REFERENCE_PATTERN.fullmatch(values.reference or "")
    channel_reference = None if is_segment else values.external_reference
    return NewBooking(
        **{name: getattr(values, name) for name in COPIED_FIELD_NAMES},
        property_id=unit.property_id,
        unit_id=unit.id,
        room_revenue=values.room_revenue or Decimal(0),
        external_reference=channel_reference or values.reference,
    )

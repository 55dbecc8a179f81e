"""Decides what becomes of each record. It reads the database and writes nothing."""

from collections.abc import Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from pergola.access import Caller
from pergola.errors import FieldError
from pergola.imports.files.records import Record
from pergola.imports.formats.statuses import CANCELLED_STATUSES
from pergola.imports.limits import validate_total_night_count
from pergola.imports.parsing.dialects import Dialect
from pergola.imports.parsing.rows import ParsedRow, RowParser
from pergola.imports.planning.allocation import UnitRequest, allocate_units, load_occupancy
from pergola.imports.planning.known_bookings import load_known_bookings
from pergola.imports.planning.matching import BookingMatcher
from pergola.imports.planning.outcomes import Outcomes
from pergola.imports.planning.repeats import remove_repeated_rows
from pergola.imports.planning.units import UnitDirectory, get_listing


def parse_records(
    records: Iterable[Record],
    outcomes: Outcomes,
    *,
    dialect: Dialect,
    directory: UnitDirectory,
    caller: Caller,
) -> list[ParsedRow]:
    """Return the valid, distinct rows, and add the others to `outcomes`."""
    rows = []
    for record in records:
        if directory.resolve_units(record) == [] or dialect.get_status(record) == "skip":
            outcomes.skipped_count += 1
            continue
        try:
            rows.append(RowParser(record, dialect, caller).parse_row())
        except FieldError as error:
            outcomes.refuse_row(record, error)
    validate_total_night_count(sum((r.values.check_out - r.values.check_in).days for r in rows))
    return remove_repeated_rows(rows, outcomes)


def is_amount_missing(record: Record, dialect: Dialect) -> bool:
    """A cancelled row earns nothing, so its amount may be empty in a file that has amounts."""
    is_cancelled = dialect.get_status(record) in CANCELLED_STATUSES
    return not record.get_amount_text() and not (is_cancelled and dialect.has_amount_column)


async def plan_rows(
    session: AsyncSession,
    rows: Sequence[ParsedRow],
    outcomes: Outcomes,
    *,
    dialect: Dialect,
    directory: UnitDirectory,
    allow_missing_amount: bool,
    caller: Caller,
) -> None:
    matcher = BookingMatcher(
        await load_known_bookings(session, rows, org_id=caller.org_id),
        directory=directory,
        outcomes=outcomes,
        precision=caller.currency_precision,
    )
    requests: list[UnitRequest] = []
    for row in matcher.remove_known_rows(rows):
        units = directory.resolve_units(row.record)
        if units is None:
            name = get_listing(row.record).source_name
            message = f"unit ({name[:200]!r}) matches no single unit; add it to unit_mapping"
            outcomes.refuse_row(row.record, FieldError("unit", "unmatched_unit", message))
        elif is_amount_missing(row.record, dialect) and not allow_missing_amount:
            message = "room_revenue is missing; set allow_missing_amount to import it as 0"
            outcomes.refuse_row(row.record, FieldError("room_revenue", "missing_amount", message))
        else:
            requests.append((row, units))
    if requests:
        occupancy = await load_occupancy(session, requests, caller=caller)
        allocate_units(requests, occupancy, outcomes, today=caller.today)

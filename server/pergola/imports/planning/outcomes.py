"""What becomes of each row of a file."""

from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from pergola.errors import FieldError
from pergola.imports.files.records import Record
from pergola.imports.parsing.rows import ParsedRow
from pergola.imports.planning.units import OrgUnit
from pergola.imports.responses import ChangedRow

# The refusals that an answer in the options lifts.
QUESTION_CODES = frozenset(
    {"unmatched_unit", "unknown_status", "ambiguous_date", "ambiguous_amount", "missing_amount"}
)


class Holder(NamedTuple):
    """What holds a unit's night: a booking, a block or another row of the file."""

    unit: OrgUnit
    booking_id: UUID | None = None
    block_id: UUID | None = None
    row_number: int | None = None


@dataclass(frozen=True, slots=True)
class Refusal:
    record: Record
    field: str
    code: str
    message: str
    holder: Holder | None = None
    conflicting_row_number: int | None = None


class Duplicate(NamedTuple):
    row: ParsedRow
    booking_id: UUID | None = None
    original_row_number: int | None = None


class AcceptedRow(NamedTuple):
    row: ParsedRow
    unit: OrgUnit


@dataclass
class Outcomes:
    accepted_rows: list[AcceptedRow] = field(default_factory=list)
    duplicates: list[Duplicate] = field(default_factory=list)
    changed_rows: list[ChangedRow] = field(default_factory=list)
    refusals: list[Refusal] = field(default_factory=list)
    skipped_count: int = 0

    def refuse_row(
        self,
        record: Record,
        error: FieldError,
        *,
        holder: Holder | None = None,
        conflicting_row_number: int | None = None,
    ) -> None:
        self.refusals.append(
            Refusal(
                record, error.field, error.field_code, str(error), holder, conflicting_row_number
            )
        )

"""The report of `POST /imports`. Row numbers are those that a spreadsheet shows."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from pergola.bookings.models import BookingStatus
from pergola.errors import Conflict
from pergola.imports.schemas import DateOrder, DecimalSeparator, ImportField, SourceStatus
from pergola.schemas import FormattedAmount, ResponseModel

ImportSource = Literal["pergola", "airbnb", "booking_com", "vrbo", "generic"]
QuestionCode = Literal["date_order", "decimal_separator", "allow_missing_amount", "phone_country"]
NoticeCode = Literal[
    "amount_is_payout",
    "currency_sign_assumed",
    "amount_from_nightly_rate",
    "cancelled_amount_zeroed",
    "date_may_be_swapped",
    "adults_assumed",
    "phone_not_read",
    "email_not_read",
    "rows_ignored",
    "other_sheets",
    "encoding_assumed",
]


class ImportColumn(ResponseModel):
    header: str
    sample_values: list[str]


class UnmatchedUnit(ResponseModel):
    source_name: str = Field(description="The key for `unit_mapping`.")
    unit_name: str = Field(description="Empty when the rows name no unit.")
    property_name: str | None
    property_id: UUID | None = Field(description="The property named `property_name`, if any.")
    candidate_unit_ids: list[UUID] = Field(description="The units that share `unit_name`.")
    row_count: int
    max_guest_count: int


class UnknownStatus(ResponseModel):
    source_word: str = Field(description="The key for `status_mapping`; empty for blank cells.")
    row_count: int


class ImportQuestion(ResponseModel):
    code: QuestionCode = Field(description="The option that answers the question.")
    row_count: int
    row_number: int = Field(description="The first affected row.")
    value: str = Field(description="That row's cell.")
    readings: dict[str, str] = Field(
        description="What `value` means under each answer: ISO dates, or decimal amounts."
    )


class ImportNotice(ResponseModel):
    code: NoticeCode
    row_count: int
    row_numbers: list[int] = Field(description="The first affected rows.")


class RefusedRow(ResponseModel):
    row_number: int
    field: str
    code: str
    message: str
    value: str | None = None
    guest_name: str | None = None
    conflict: Conflict | None = None
    conflicting_row_number: int | None = None


class FieldDifference(ResponseModel):
    field: Literal["check_in", "check_out", "room_revenue", "status"]
    booking_value: str
    file_value: str


class ChangedRow(ResponseModel):
    row_number: int
    booking_id: UUID
    guest_name: str
    differences: list[FieldDifference]


class DuplicateRow(ResponseModel):
    """A row that repeats either a booking or an earlier row."""

    row_number: int
    guest_name: str
    booking_id: UUID | None = None
    original_row_number: int | None = None


class PreviewRow(ResponseModel):
    row_number: int
    guest_name: str
    property_name: str
    unit_name: str
    check_in: date
    check_out: date
    room_revenue: FormattedAmount
    status: BookingStatus


class ImportSummary(ResponseModel):
    """The accepted rows. Nights and revenue leave out pending and cancelled bookings."""

    booking_count: int = 0
    pending_count: int = 0
    cancelled_count: int = 0
    first_check_in: date | None = None
    last_check_out: date | None = None
    nights_sold: int = 0
    room_revenue: FormattedAmount


class ImportReport(ResponseModel):
    """`row_count` is the sum of the imported, duplicate, changed, refused and skipped counts."""

    dry_run: bool
    source: ImportSource
    sheet_name: str | None
    sheet_names: list[str]

    headers: list[str]
    columns: list[ImportColumn]
    column_mapping: dict[ImportField, str]
    unit_mapping: dict[str, list[UUID]] = Field({})
    status_mapping: dict[str, SourceStatus] = Field({})
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None

    missing_columns: list[ImportField] = Field([])
    unmatched_units: list[UnmatchedUnit] = Field([])
    unknown_statuses: list[UnknownStatus] = Field([])
    questions: list[ImportQuestion] = Field([])
    notices: list[ImportNotice] = Field([])

    row_count: int
    imported_count: int = 0
    duplicate_count: int = 0
    changed_count: int = 0
    refused_count: int = 0
    skipped_count: int = 0
    new_unit_count: int = 0
    new_property_count: int = 0

    summary: ImportSummary
    preview_rows: list[PreviewRow] = Field([], description="The first accepted rows.")
    errors: list[RefusedRow] = Field(
        [], description="Every refused row, but only the first of those that await an answer."
    )
    changed_rows: list[ChangedRow] = Field([])
    duplicate_rows: list[DuplicateRow] = Field([], description="The first duplicates.")

"""Settles how a file writes its values, from the owner's answers and the whole file."""

from collections.abc import Sequence
from dataclasses import dataclass

from pergola.access import Caller
from pergola.bookings.models import BookingStatus
from pergola.imports.files.headers import AMOUNT_FIELDS, ColumnMapping
from pergola.imports.files.records import Record
from pergola.imports.formats.currencies import find_header_marks
from pergola.imports.formats.dates import (
    has_converted_dates,
    infer_order_from_nights,
    infer_order_from_values,
    may_be_year_first,
)
from pergola.imports.formats.numbers import infer_decimal_separator, parse_count
from pergola.imports.formats.phones import are_international, clean_phone
from pergola.imports.formats.statuses import resolve_statuses
from pergola.imports.responses import ImportSource
from pergola.imports.schemas import (
    DateOrder,
    DecimalSeparator,
    ImportField,
    ImportOptions,
    SourceStatus,
)

STAY_DATE_FIELDS = (ImportField.CHECK_IN, ImportField.CHECK_OUT)
DATE_FIELDS = (*STAY_DATE_FIELDS, ImportField.BOOKED_ON, ImportField.CANCELLED_ON)


@dataclass(frozen=True)
class Dialect:
    """None stands for a format that neither the file nor the owner has settled."""

    source: ImportSource
    column_mapping: ColumnMapping
    status_mapping: dict[str, SourceStatus]
    date_order: DateOrder | None
    has_converted_dates: bool
    may_be_year_first: bool
    decimal_separator: DecimalSeparator | None
    header_currency_marks: list[str]
    phone_country: str | None
    phones_lack_plus: bool

    @property
    def has_amount_column(self) -> bool:
        return any(field in self.column_mapping for field in AMOUNT_FIELDS)

    def get_status(self, record: Record) -> SourceStatus | None:
        if ImportField.STATUS in self.column_mapping or ImportField.STATUS in record.values:
            return self.status_mapping.get(record.get_text(ImportField.STATUS))
        has_cancellation_date = bool(record.get_text(ImportField.CANCELLED_ON))
        return BookingStatus.CANCELLED if has_cancellation_date else BookingStatus.CONFIRMED


def detect_dialect(
    records: Sequence[Record],
    *,
    source: ImportSource,
    column_mapping: ColumnMapping,
    options: ImportOptions,
    caller: Caller,
) -> Dialect:
    status_words = dict.fromkeys(record.get_text(ImportField.STATUS) for record in records)
    stay_dates = {record.get_text(field) for record in records for field in STAY_DATE_FIELDS}
    amounts = (record.get_amount_text() for record in records)
    amount_headers = [column_mapping[field] for field in AMOUNT_FIELDS if field in column_mapping]
    phones = {clean_phone(record.get_text(ImportField.GUEST_PHONE)) for record in records}
    phones_without_plus = [phone for phone in phones if phone and not phone.startswith("+")]
    return Dialect(
        source=source,
        column_mapping=column_mapping,
        status_mapping=resolve_statuses(status_words, options.status_mapping),
        date_order=options.date_order or detect_date_order(records),
        has_converted_dates=has_converted_dates(stay_dates),
        may_be_year_first=may_be_year_first(stay_dates, caller.today),
        decimal_separator=options.decimal_separator
        or infer_decimal_separator(amounts, caller.currency_precision)
        or ("." if source == "pergola" else None),
        header_currency_marks=find_header_marks(amount_headers[0]) if amount_headers else [],
        phone_country=options.phone_country,
        phones_lack_plus=source in ("booking_com", "vrbo")
        or are_international(phones_without_plus, caller.timezone),
    )


def detect_date_order(records: Sequence[Record]) -> DateOrder | None:
    stays = {
        (record.get_text(ImportField.CHECK_IN), record.get_text(ImportField.CHECK_OUT), count)
        for record in records
        if (count := parse_count(record.get_text(ImportField.NIGHT_COUNT)))
    }
    texts = {record.get_text(field) for record in records for field in DATE_FIELDS}
    proven_orders = infer_order_from_values(texts) | infer_order_from_nights(stays)
    return proven_orders.pop() if len(proven_orders) == 1 else None

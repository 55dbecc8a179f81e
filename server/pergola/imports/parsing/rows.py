"""Turns a record into a booking's values, through the validators of the booking form."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal

from pydantic import TypeAdapter, ValidationError

from pergola.access import Caller
from pergola.bookings.models import BookingStatus, CancellationReason, Channel
from pergola.bookings.rules.validation import validate_room_revenue, validate_stay_dates
from pergola.bookings.schemas import AdultCount, ChildCount, PhoneNumber
from pergola.errors import FieldError
from pergola.imports.files.records import Record
from pergola.imports.formats.currencies import SHARED_SIGNS, normalize_mark
from pergola.imports.formats.dates import is_swappable, parse_date
from pergola.imports.formats.numbers import parse_party
from pergola.imports.formats.phones import clean_phone, parse_phone
from pergola.imports.formats.statuses import derive_status, parse_channel, parse_status
from pergola.imports.parsing.cells import (
    create_cell_error,
    list_amount_marks,
    read_amount,
    read_count,
    read_date,
    read_stay_dates,
)
from pergola.imports.parsing.dialects import Dialect
from pergola.imports.responses import NoticeCode
from pergola.imports.schemas import ImportField
from pergola.schemas import Amount, CalendarDate, EmailAddress, Name, Note

EMAIL_ADAPTER = TypeAdapter[str](EmailAddress)


# A slotted dataclass takes a tenth of a model's memory.
@dataclass(slots=True)
class BookingValues:
    """The fields of `BookingCreate` with the same types, and those that only a file supplies."""

    guest_name: Name
    guest_phone: PhoneNumber | None
    # Validated beforehand, since an unreadable address does not refuse its row.
    guest_email: str | None
    adults: AdultCount
    children: ChildCount
    check_in: CalendarDate
    check_out: CalendarDate
    # None when the file has no amount for the row.
    room_revenue: Amount | None
    channel: Channel
    status: BookingStatus
    notes: Note
    reference: Name | None
    external_reference: Name | None
    booked_on: date | None
    cancelled_on: date | None
    cancellation_reason: CancellationReason | None


VALUES_ADAPTER = TypeAdapter(BookingValues)


@dataclass(frozen=True, slots=True)
class ParsedRow:
    record: Record
    values: BookingValues
    notices: list[NoticeCode]

    @property
    def number(self) -> int:
        return self.record.row_number


@dataclass
class RowParser:
    """Parses one record, and collects what the owner should know about its reading."""

    record: Record
    dialect: Dialect
    caller: Caller
    notices: list[NoticeCode] = field(default_factory=list)
    unread_texts: list[str] = field(default_factory=list)

    def parse_row(self) -> ParsedRow:
        self.validate_shape()
        status, cancellation_reason = self.read_status()
        check_in, check_out = dates = read_stay_dates(self.record, self.dialect)
        validate_stay_dates(check_in, check_out)
        if self.dialect.has_converted_dates and any(map(is_swappable, dates)):
            self.notices.append("date_may_be_swapped")
        is_cancelled = status == BookingStatus.CANCELLED
        adults, children = self.read_party()
        values = validate_values(
            guest_name=self.record.get_guest_name(),
            guest_phone=self.read_phone(),
            guest_email=self.read_email(),
            adults=adults,
            children=children,
            check_in=check_in,
            check_out=check_out,
            room_revenue=self.read_revenue(dates.night_count, is_cancelled=is_cancelled),
            channel=parse_channel(self.record.get_text(ImportField.CHANNEL)),
            status=derive_status(
                status, check_in=check_in, check_out=check_out, today=self.caller.today
            ),
            notes="\n".join([self.record.get_text(ImportField.NOTES), *self.unread_texts]),
            reference=self.record.get_reference(ImportField.REFERENCE),
            external_reference=self.record.get_reference(ImportField.EXTERNAL_REFERENCE),
            booked_on=read_date(self.record, ImportField.BOOKED_ON, self.dialect),
            cancelled_on=(
                read_date(self.record, ImportField.CANCELLED_ON, self.dialect)
                if is_cancelled
                else None
            ),
            cancellation_reason=cancellation_reason,
        )
        if values.room_revenue is not None:
            validate_room_revenue(values.room_revenue, self.caller.currency_precision)
        return ParsedRow(self.record, values, self.notices)

    def validate_shape(self) -> None:
        if self.record.has_other_header:
            raise FieldError(
                "row", "other_header", "row is below a header whose columns differ from the first"
            )
        if self.record.has_extra_cells:
            raise FieldError(
                "row", "extra_cells", "row has more cells than the header; quote any separator"
            )
        room_count = read_count(self.record, ImportField.ROOM_COUNT) or 1
        if room_count > 1:
            raise FieldError(
                "room_count", "multiple_rooms", f"room_count ({room_count}) must be 1 in each row"
            )
        if not self.record.get_guest_name():
            raise FieldError("guest_name", "missing", "guest_name is required")

    def validate_no_cancellation_date(self) -> None:
        text = self.record.get_text(ImportField.CANCELLED_ON)
        if any(parse_date(text)):
            problem = "contradicts a status that is not cancelled"
            raise create_cell_error(ImportField.CANCELLED_ON, "status_mismatch", text, problem)

    def read_status(self) -> tuple[BookingStatus, CancellationReason | None]:
        status = self.dialect.get_status(self.record)
        if status == "no_show":
            return BookingStatus.CANCELLED, CancellationReason.NO_SHOW
        if not isinstance(status, BookingStatus):
            word = self.record.get_text(ImportField.STATUS)
            problem = "is not a known status; add it to status_mapping"
            raise create_cell_error(ImportField.STATUS, "unknown_status", word, problem)
        if status != BookingStatus.CANCELLED:
            self.validate_no_cancellation_date()
            return status, None
        if parse_status(self.record.get_text(ImportField.CANCELLATION_REASON)) == "no_show":
            return status, CancellationReason.NO_SHOW
        return status, CancellationReason.CANCELLED

    def read_party(self) -> tuple[int, int]:
        adults = read_count(self.record, ImportField.ADULTS)
        children = read_count(self.record, ImportField.CHILDREN) or 0
        if adults is not None:
            return adults, children
        if party := parse_party(self.record.get_text(ImportField.GUEST_COUNT)):
            return party
        if (guest_count := read_count(self.record, ImportField.GUEST_COUNT)) is not None:
            return guest_count - children, children
        self.notices.append("adults_assumed")
        return 1, children

    def read_revenue(self, night_count: int, *, is_cancelled: bool) -> Decimal | None:
        has_total = ImportField.ROOM_REVENUE in self.record.values
        column = ImportField.ROOM_REVENUE if has_total else ImportField.NIGHTLY_RATE
        amount = read_amount(self.record, column, self.dialect, currency=self.caller.currency)
        if amount is None:
            return None
        if amount < 0:
            if not is_cancelled:
                text = self.record.get_text(column)
                raise create_cell_error(column, "negative_amount", text, "must not be negative")
            self.notices.append("cancelled_amount_zeroed")
            return Decimal(0)
        marks = set(map(normalize_mark, list_amount_marks(self.record, self.dialect)))
        if marks and marks <= SHARED_SIGNS:
            self.notices.append("currency_sign_assumed")
        if not has_total:
            self.notices.append("amount_from_nightly_rate")
            return amount * night_count
        if self.dialect.source == "airbnb":
            self.notices.append("amount_is_payout")
        return amount

    def read_phone(self) -> str | None:
        text = self.record.get_text(ImportField.GUEST_PHONE)
        phone = text and parse_phone(
            clean_phone(text),
            country=self.dialect.phone_country,
            lacks_plus=self.dialect.phones_lack_plus,
        )
        if text and not phone:
            self.keep_unread_text(ImportField.GUEST_PHONE, "phone_not_read")
        return phone or None

    def read_email(self) -> str | None:
        text = self.record.get_text(ImportField.GUEST_EMAIL)
        try:
            return EMAIL_ADAPTER.validate_python(text) if text else None
        except ValidationError:
            self.keep_unread_text(ImportField.GUEST_EMAIL, "email_not_read")
            return None

    def keep_unread_text(self, column: ImportField, notice: NoticeCode) -> None:
        """Move a contact detail to the notes: refusing its row would leave the nights on sale."""
        header = self.dialect.column_mapping[column]
        self.unread_texts.append(f"{header}: {self.record.get_text(column)}")
        self.notices.append(notice)


def validate_values(**values: object) -> BookingValues:
    try:
        return VALUES_ADAPTER.validate_python(values)
    except ValidationError as error:
        detail = error.errors()[0]
        name = str(detail["loc"][0])
        raise FieldError(name, detail["type"], f"{name}: {detail['msg']}") from error

"""The options of `POST /imports`."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from pergola.bookings.models import BookingStatus
from pergola.properties.schemas import MaxGuests
from pergola.schemas import Name, RequestModel

MAX_MAPPING_COUNT = 5000
MAX_SOURCE_TEXT_LENGTH = 1000


class ImportField(StrEnum):
    """What a column can hold."""

    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    GUEST_NAME = "guest_name"
    GUEST_LAST_NAME = "guest_last_name"
    BOOKED_BY = "booked_by"
    UNIT = "unit"
    PROPERTY = "property"
    ROOM_REVENUE = "room_revenue"
    NIGHTLY_RATE = "nightly_rate"
    CURRENCY = "currency"
    STATUS = "status"
    REFERENCE = "reference"
    EXTERNAL_REFERENCE = "external_reference"
    GUEST_PHONE = "guest_phone"
    GUEST_EMAIL = "guest_email"
    ADULTS = "adults"
    CHILDREN = "children"
    GUEST_COUNT = "guest_count"
    NIGHT_COUNT = "night_count"
    ROOM_COUNT = "room_count"
    CHANNEL = "channel"
    BOOKED_ON = "booked_on"
    CANCELLED_ON = "cancelled_on"
    CANCELLATION_REASON = "cancellation_reason"
    NOTES = "notes"


DateOrder = Literal["dmy", "mdy"]
DecimalSeparator = Literal[".", ","]
SourceStatus = BookingStatus | Literal["no_show", "skip"]
SourceText = Annotated[str, StringConstraints(max_length=MAX_SOURCE_TEXT_LENGTH)]
UnitIds = Annotated[list[UUID], Field(max_length=MAX_MAPPING_COUNT)]


class PlannedUnit(RequestModel):
    """A unit that the import creates, with its property if no property has `property_id`."""

    id: UUID
    name: Name
    max_guests: MaxGuests
    property_id: UUID
    property_name: Name


class ImportOptions(RequestModel):
    """The owner's answers. Each mapping is merged over the detected one."""

    dry_run: bool = False
    sheet_name: SourceText | None = None
    column_mapping: dict[ImportField, SourceText | None] = Field(
        {}, description="Headers by field. Null leaves a field without a column."
    )
    unit_mapping: dict[SourceText, UnitIds] = Field(
        {},
        max_length=MAX_MAPPING_COUNT,
        description="Unit ids by source name. A row takes the first free unit of its list, and "
        "an empty list skips the rows.",
    )
    new_units: list[PlannedUnit] = Field(
        [],
        max_length=MAX_MAPPING_COUNT,
        description="Units that `unit_mapping` may name. Those that no row maps to are ignored.",
    )
    status_mapping: dict[SourceText, SourceStatus] = Field({}, max_length=MAX_MAPPING_COUNT)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    phone_country: str | None = Field(
        None, pattern="^[A-Z]{2}$", description="ISO 3166 code for numbers in national format."
    )
    allow_missing_amount: bool | None = Field(
        None, description="True imports rows without an amount at zero, and false refuses them."
    )

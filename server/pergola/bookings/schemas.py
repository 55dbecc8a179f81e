"""Request bodies and query parameters of the booking routes."""

import re
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field
from pydantic_core import PydanticCustomError

from pergola.access import Scope
from pergola.bookings.models import BookingStatus, CancellationReason, Channel
from pergola.schemas import (
    Amount,
    CalendarDate,
    EmailAddress,
    Name,
    Note,
    RequestModel,
    SingleLineText,
    create_omittable_field,
    create_read_only_field,
)

E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")
MAX_GUEST_COUNT = 999
MAX_CURSOR_LENGTH = 100
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


def require_e164(value: str) -> str:
    if E164_PATTERN.fullmatch(value):
        return value
    raise PydanticCustomError("invalid_phone", "must be an E.164 number such as +447400123456")


PhoneNumber = Annotated[str, AfterValidator(require_e164), Field(examples=["+447400123456"])]
AdultCount = Annotated[int, Field(strict=True, ge=1, le=MAX_GUEST_COUNT)]
ChildCount = Annotated[int, Field(strict=True, ge=0, le=MAX_GUEST_COUNT)]
Version = Annotated[int, Field(strict=True, ge=1, description="The version that was read.")]


class BookingCreate(RequestModel):
    id: UUID | None = None
    property_id: UUID
    unit_id: UUID
    guest_name: Name
    guest_phone: PhoneNumber
    guest_email: EmailAddress | None = None
    adults: AdultCount = 1
    children: ChildCount = 0
    check_in: CalendarDate
    check_out: CalendarDate
    room_revenue: Amount
    channel: Channel = Channel.DIRECT
    status: Literal[BookingStatus.PENDING, BookingStatus.CONFIRMED] = BookingStatus.CONFIRMED
    notes: Note = ""


class BookingUpdate(RequestModel):
    version: Version
    property_id: UUID = create_omittable_field()
    unit_id: UUID = create_omittable_field()
    guest_name: Name = create_omittable_field()
    # Null is accepted only while the booking has no phone, as an imported one may.
    guest_phone: PhoneNumber | None = create_omittable_field()
    guest_email: EmailAddress | None = create_omittable_field()
    adults: AdultCount = create_omittable_field()
    children: ChildCount = create_omittable_field()
    check_in: CalendarDate = create_omittable_field()
    check_out: CalendarDate = create_omittable_field()
    room_revenue: Amount = create_omittable_field()
    channel: Channel = create_omittable_field()
    status: BookingStatus | None = create_read_only_field()
    notes: Note = create_omittable_field()


class TransitionRequest(RequestModel):
    to_status: BookingStatus
    cancellation_reason: CancellationReason | None = None
    room_revenue: Amount | None = Field(None, description="The final amount, at check-out.")


class UndoRequest(RequestModel):
    version: Version


class MoveRequest(RequestModel):
    unit_id: UUID
    from_date: CalendarDate | None = Field(
        None,
        description="The first night in the new unit. By default it is today when a guest is "
        "in-house, and otherwise the whole stay moves.",
    )
    swap_booking_id: UUID | None = Field(
        None, description="A booking in `unit_id`, which takes this booking's unit in exchange."
    )


class FeedQuery(BaseModel):
    scope: Scope = Field("all", description='"all" or a property id.')
    check_in_from: CalendarDate | None = Field(None, alias="from")
    check_in_to: CalendarDate | None = Field(None, alias="to", description="Exclusive.")
    check_out_from: CalendarDate | None = Field(
        None, description="Leaves out the stays whose `check_out` is earlier."
    )
    status: list[BookingStatus] = Field([], max_length=len(BookingStatus))
    search_query: SingleLineText = ""
    stay_date: CalendarDate | None = Field(None, description="Lists this night's counted stays.")
    order: Literal["asc", "desc"] = "asc"
    cursor: str | None = Field(None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

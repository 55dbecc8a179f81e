from datetime import date as Date  # noqa: N812  (a field is named `date`)
from uuid import UUID

from pydantic import Field

from pergola.blocks.models import BlockReason
from pergola.blocks.schemas import BlockResponse
from pergola.bookings.models import BookingStatus
from pergola.schemas import ResponseModel


class AvailableUnit(ResponseModel):
    id: UUID
    name: str
    max_guests: int
    property_id: UUID
    property_name: str


class CalendarRange(ResponseModel):
    start_date: Date
    end_date: Date


class CalendarStay(CalendarRange):
    """A booking's consecutive nights in one unit. The dates are not clipped to the request."""

    booking_id: UUID
    guest_name: str
    status: BookingStatus
    overdue: bool
    check_in: Date = Field(description="Before `start_date` when the guest moved to this unit.")
    check_out: Date = Field(description="After `end_date` when the guest moved from this unit.")


class CalendarBlock(CalendarRange):
    id: UUID
    reason: BlockReason


class CalendarUnit(AvailableUnit):
    active: bool = Field(description="False when the unit or its property is inactive.")
    service_periods: list[CalendarRange] = Field(description="Clipped to the requested range.")
    stays: list[CalendarStay]
    blocks: list[CalendarBlock] = Field(description="Whole-property blocks included.")


class CalendarDay(ResponseModel):
    date: Date
    unit_count: int = Field(description="Units that are in service or booked on this night.")
    booked_count: int = Field(description="Pending bookings included.")
    blocked_count: int


class CalendarResponse(ResponseModel):
    today: Date
    days: list[CalendarDay]
    units: list[CalendarUnit]
    blocks: list[BlockResponse] = Field(description="Each block that holds a night in the range.")

"""Response bodies of the booking routes."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from pergola.bookings.models import BookingEventType, BookingStatus, CancellationReason, Channel
from pergola.bookings.rules.actions import BookingAction
from pergola.members.models import MemberRole
from pergola.schemas import FormattedAmount, ResponseModel


class BookingSummary(ResponseModel):
    id: UUID
    reference: str
    external_reference: str | None
    property_id: UUID
    property_name: str
    unit_id: UUID
    unit_name: str
    guest_name: str
    guest_phone: str | None
    guest_email: str | None
    adults: int
    children: int
    check_in: date
    check_out: date
    night_count: int
    room_revenue: FormattedAmount
    nightly_rate: FormattedAmount
    channel: Channel
    status: BookingStatus
    cancellation_reason: CancellationReason | None
    checked_in_at: datetime | None
    checked_out_at: datetime | None
    notes: str
    version: int
    overdue: bool = Field(description="The guest was due to arrive or leave before today.")
    allowed_actions: list[BookingAction]


class StayNight(ResponseModel):
    unit_id: UUID
    unit_name: str
    room_revenue: FormattedAmount


class FeedItem(BookingSummary):
    stay_night: StayNight | None = Field(None, description="The night of `stay_date`, if given.")


class FeedPage(ResponseModel):
    items: list[FeedItem]
    next_cursor: str | None


class FieldChange(ResponseModel):
    old: str | int | None
    new: str | int | None


class HistoryEvent(ResponseModel):
    id: UUID
    type: BookingEventType
    from_status: BookingStatus | None
    to_status: BookingStatus
    changes: dict[str, FieldChange] = Field(
        description="By field name. `unit_name` and `property_name` accompany the ids, and a "
        "mid-stay move adds `move_date`."
    )
    member_id: UUID
    member_name: str | None = Field(
        description="The member's name, or else their email, which staff see only for themselves. "
        "Null when there is neither, as after the account is deleted."
    )
    member_role: MemberRole
    at: datetime


class UnitSegment(ResponseModel):
    unit_id: UUID
    unit_name: str
    start_date: date
    end_date: date


class BookingDetail(BookingSummary):
    org_id: UUID
    booked_on: date | None
    cancelled_on: date | None
    created_by: UUID
    updated_at: datetime
    events: list[HistoryEvent] = Field(description="Oldest first.")
    segments: list[UnitSegment] = Field(description="Empty unless the stay was moved midway.")


class OwnerStay(ResponseModel):
    """A block for an owner's stay. `unit_id` and `unit_name` are null for a whole property."""

    id: UUID
    property_id: UUID
    property_name: str
    unit_id: UUID | None
    unit_name: str | None
    start_date: date
    end_date: date
    note: str


class FrontDesk(ResponseModel):
    """Each booking has the unit that its guest uses today, also when a later move is planned."""

    today: date
    arrivals: list[BookingSummary]
    departures: list[BookingSummary]
    in_house: list[BookingSummary]
    tomorrow_arrivals: list[BookingSummary]
    owner_arrivals: list[OwnerStay]
    owner_departures: list[OwnerStay]


class Guest(ResponseModel):
    guest_name: str
    guest_phone: str | None
    guest_email: str | None
    last_check_in: date

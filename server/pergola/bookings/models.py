from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pergola.database import Base
from pergola.dates import get_now


class BookingStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    IN_HOUSE = "in_house"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


# The statuses that count towards revenue and occupancy.
COUNTED_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.IN_HOUSE, BookingStatus.COMPLETED)


class Channel(StrEnum):
    DIRECT = "direct"
    OPERATOR = "operator"
    OTHER = "other"


class CancellationReason(StrEnum):
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class BookingEventType(StrEnum):
    CREATE = "create"
    IMPORT = "import"
    TRANSITION = "transition"
    EDIT = "edit"
    MOVE = "move"
    UNDO = "undo"


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint("check_out > check_in", name="date_order"),
        CheckConstraint("room_revenue >= 0", name="room_revenue"),
        UniqueConstraint("org_id", "reference"),
        Index(None, "org_id", "check_in", "id"),
        Index(None, "property_id", "check_in", "id"),
        # `check_out` lets the front desk skip ended stays without reading their rows.
        Index(None, "org_id", "status", "check_in", "id", "check_out"),
        Index(
            None,
            "org_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            # Every search scans the whole pending list, whose default limit is 4096 kB.
            postgresql_with={"gin_pending_list_limit": 128},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"))
    # The current unit; `BookingMove` records the earlier ones.
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)
    reference: Mapped[str]
    external_reference: Mapped[str | None]
    guest_name: Mapped[str]
    guest_phone: Mapped[str | None]
    guest_email: Mapped[str | None]
    adults: Mapped[int]
    children: Mapped[int]
    check_in: Mapped[date]
    check_out: Mapped[date]
    room_revenue: Mapped[Decimal]
    channel: Mapped[Channel]
    status: Mapped[BookingStatus]
    notes: Mapped[str] = mapped_column(default="")
    # Null when an imported file lacks the date, as is `cancelled_on`.
    booked_on: Mapped[date | None]
    cancelled_on: Mapped[date | None]
    cancellation_reason: Mapped[CancellationReason | None]
    checked_in_at: Mapped[datetime | None]
    checked_out_at: Mapped[datetime | None]
    # Set while the latest event is a transition.
    undoable_until: Mapped[datetime | None]
    # The result of `search_text.build_search_text`.
    search_text: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    updated_at: Mapped[datetime] = mapped_column(default=get_now)


class BookingMove(Base):
    """A mid-stay unit change: the nights before `from_date` were spent in `previous_unit_id`."""

    __tablename__ = "booking_moves"

    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("bookings.id", ondelete="CASCADE"), primary_key=True
    )
    from_date: Mapped[date] = mapped_column(primary_key=True)
    previous_unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"), index=True)


class BookingEvent(Base):
    __tablename__ = "booking_events"
    __table_args__ = (UniqueConstraint("booking_id", "version"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"))
    # The booking's version after this event, which orders its history.
    version: Mapped[int]
    type: Mapped[BookingEventType]
    from_status: Mapped[BookingStatus | None]
    to_status: Mapped[BookingStatus]
    # {field name: {"old": value, "new": value}}
    changes: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime] = mapped_column(default=get_now)

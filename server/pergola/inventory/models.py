"""Tables derived from units, bookings and blocks. Only this package writes them."""

from datetime import date as Date  # noqa: N812  (the columns are named `date`)
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column

from pergola.bookings.models import Channel
from pergola.database import Base


class UnitNight(Base):
    """A night that a booking or a block holds. The primary key forbids a double booking."""

    __tablename__ = "unit_nights"
    __table_args__ = (
        CheckConstraint("num_nonnulls(booking_id, block_id) = 1", name="one_holder"),
        Index(None, "property_id", "date"),
        Index(None, "booking_id", postgresql_where=text("booking_id IS NOT NULL")),
        Index(None, "block_id", postgresql_where=text("block_id IS NOT NULL")),
    )

    unit_id: Mapped[UUID] = mapped_column(
        ForeignKey("units.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[Date] = mapped_column(primary_key=True)
    property_id: Mapped[UUID]
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id", ondelete="CASCADE"))
    block_id: Mapped[UUID | None] = mapped_column(ForeignKey("blocks.id", ondelete="CASCADE"))
    # Null when the night is held but not sold: by a block or a pending booking.
    sold_channel: Mapped[Channel | None]
    room_revenue: Mapped[Decimal]
    # The booking's whole amount on its first night if that is sold, and zero otherwise.
    gbv: Mapped[Decimal] = mapped_column(server_default="0")


class UnitServicePeriod(Base):
    """Dates on which a unit counts as available. A unit's periods never overlap."""

    __tablename__ = "unit_service_periods"
    __table_args__ = (CheckConstraint("end_date > start_date", name="date_order"),)

    unit_id: Mapped[UUID] = mapped_column(
        ForeignKey("units.id", ondelete="CASCADE"), primary_key=True
    )
    start_date: Mapped[Date] = mapped_column(primary_key=True)
    end_date: Mapped[Date]
    property_id: Mapped[UUID] = mapped_column(index=True)


class PropertyDailyTotal(Base):
    """`unit_nights` summed per property and date, in the transaction that changes them."""

    __tablename__ = "property_daily_totals"

    property_id: Mapped[UUID] = mapped_column(
        ForeignKey("properties.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[Date] = mapped_column(primary_key=True)
    nights_blocked: Mapped[int]
    direct_nights: Mapped[int]
    operator_nights: Mapped[int]
    other_nights: Mapped[int]
    direct_revenue: Mapped[Decimal] = mapped_column(Numeric)
    operator_revenue: Mapped[Decimal] = mapped_column(Numeric)
    other_revenue: Mapped[Decimal] = mapped_column(Numeric)
    gbv: Mapped[Decimal] = mapped_column(Numeric, server_default="0")

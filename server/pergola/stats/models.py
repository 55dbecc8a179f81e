from sqlalchemy import Column, Date, Index, Integer, Numeric, Table, Uuid, column, table

from pergola.bookings.models import Booking
from pergola.database import Base

# Covers every analytics query on bookings, so that none reads the table's rows.
Index(
    "bookings_analytics_idx",
    Booking.property_id,
    Booking.check_in,
    Booking.check_out,
    postgresql_include=["status", "room_revenue", "booked_on", "cancelled_on"],
)

# Every supported date. Joining it lets a date filter on `daily_stats` reach the service periods.
calendar_dates = Table("calendar_dates", Base.metadata, Column("date", Date, primary_key=True))

# A view, defined in the migrations, with one row per property and date.
daily_stats = table(
    "daily_stats",
    column("property_id", Uuid),
    column("date", Date),
    column("units_available", Integer),
    column("nights_sold", Integer),
    column("room_revenue", Numeric),
    column("nights_blocked", Integer),
    column("gbv", Numeric),
)

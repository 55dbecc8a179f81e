"""Index bookings for analytics."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "bookings_analytics_idx",
        "bookings",
        ["property_id", "check_in", "check_out"],
        postgresql_include=["status", "room_revenue", "booked_on", "cancelled_on"],
    )

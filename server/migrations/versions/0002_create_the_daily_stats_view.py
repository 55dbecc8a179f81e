"""Create the daily_stats view."""

from alembic import op

revision = "0002"
down_revision = "0001"

FILL_CALENDAR_DATES = """
INSERT INTO calendar_dates
SELECT date '2000-01-01' + generate_series(0, date '2099-12-31' - date '2000-01-01')
"""

# At most one part of each group has amounts, and max is cheaper than sum on numeric values.
CREATE_VIEW = """
CREATE VIEW daily_stats AS
SELECT
    property_id,
    date,
    sum(units_in_service - nights_blocked)::integer AS units_available,
    sum(nights_sold)::integer AS nights_sold,
    coalesce(max(room_revenue), 0) AS room_revenue,
    sum(nights_blocked)::integer AS nights_blocked,
    coalesce(max(gbv), 0) AS gbv
FROM (
    SELECT
        property_id,
        date,
        0 AS units_in_service,
        nights_blocked,
        direct_nights + operator_nights + other_nights AS nights_sold,
        direct_revenue + operator_revenue + other_revenue AS room_revenue,
        gbv
    FROM property_daily_totals
    UNION ALL
    SELECT property_id, calendar_dates.date, unit_count, 0, 0, NULL::numeric, NULL::numeric
    FROM (
        SELECT property_id, start_date, end_date, count(*)::integer AS unit_count
        FROM unit_service_periods
        GROUP BY property_id, start_date, end_date
    ) AS periods
    JOIN calendar_dates
        ON calendar_dates.date >= periods.start_date AND calendar_dates.date < periods.end_date
) AS parts
GROUP BY property_id, date
"""


def upgrade() -> None:
    op.execute(FILL_CALENDAR_DATES)
    op.execute("ANALYZE calendar_dates")
    op.execute(CREATE_VIEW)

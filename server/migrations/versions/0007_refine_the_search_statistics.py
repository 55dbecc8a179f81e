"""Refine the planner's statistics on the search text."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    # With the default of 100 samples, a rare term that matches one of them counts as 1% of the
    # table, and the planner then reads bookings in date order instead of using the trigram index.
    op.execute("ALTER TABLE bookings ALTER COLUMN search_text SET STATISTICS 1000")

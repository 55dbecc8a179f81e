"""Add the columns and indexes for booking search, undo and the front desk."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

STATUS_INDEX_NAME = "bookings_org_id_status_check_in_id_check_out_idx"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.add_column("bookings", sa.Column("undoable_until", sa.DateTime(timezone=True)))
    op.add_column("bookings", sa.Column("search_text", sa.Text(), nullable=False))
    op.create_index(
        STATUS_INDEX_NAME, "bookings", ["org_id", "status", "check_in", "id", "check_out"]
    )
    op.create_index(
        "bookings_org_id_search_text_idx",
        "bookings",
        ["org_id", "search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 128},
    )


def downgrade() -> None:
    op.drop_index(STATUS_INDEX_NAME)
    op.drop_column("bookings", "search_text")
    op.drop_column("bookings", "undoable_until")

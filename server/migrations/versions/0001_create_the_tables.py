"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "calendar_dates",
        sa.Column("date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("calendar_dates_pkey")),
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.CHAR(length=3), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("organisations_pkey")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_limit_events_pkey")),
    )
    op.create_index(
        op.f("rate_limit_events_key_expires_at_idx"),
        "rate_limit_events",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("email_code_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("authorization_code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_requests_pkey")),
        sa.UniqueConstraint(
            "authorization_code_hash", name=op.f("sign_in_requests_authorization_code_hash_key")
        ),
    )
    op.create_table(
        "users",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_subject", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("owner", "staff", name="memberrole"), nullable=False),
        sa.Column("property_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status", sa.Enum("invited", "active", "revoked", name="memberstatus"), nullable=False
        ),
        sa.Column("next_statement_month", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("members_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_subject"], ["users.subject"], name=op.f("members_user_subject_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint("org_id", "email", name=op.f("members_org_id_email_key")),
        sa.UniqueConstraint("user_subject", "org_id", name=op.f("members_user_subject_org_id_key")),
    )
    op.create_index(op.f("members_email_idx"), "members", ["email"], unique=False)
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("locality", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"],
            ["organisations.id"],
            name=op.f("properties_org_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("properties_pkey")),
    )
    op.create_index(op.f("properties_org_id_idx"), "properties", ["org_id"], unique=False)
    op.create_table(
        "token_families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_subject", sa.Text(), nullable=False),
        sa.Column("latest_generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_subject"],
            ["users.subject"],
            name=op.f("token_families_user_subject_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("token_families_pkey")),
    )
    op.create_index(
        op.f("token_families_user_subject_idx"), "token_families", ["user_subject"], unique=False
    )
    op.create_table(
        "property_daily_totals",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("nights_blocked", sa.Integer(), nullable=False),
        sa.Column("direct_nights", sa.Integer(), nullable=False),
        sa.Column("operator_nights", sa.Integer(), nullable=False),
        sa.Column("other_nights", sa.Integer(), nullable=False),
        sa.Column("direct_revenue", sa.Numeric(), nullable=False),
        sa.Column("operator_revenue", sa.Numeric(), nullable=False),
        sa.Column("other_revenue", sa.Numeric(), nullable=False),
        sa.Column("gbv", sa.Numeric(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("property_daily_totals_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("property_id", "date", name=op.f("property_daily_totals_pkey")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["token_families.id"],
            name=op.f("refresh_tokens_family_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("refresh_tokens_pkey")),
    )
    op.create_index(
        op.f("refresh_tokens_expires_at_idx"), "refresh_tokens", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("refresh_tokens_family_id_idx"), "refresh_tokens", ["family_id"], unique=False
    )
    op.create_table(
        "units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("max_guests", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("in_service_from", sa.Date(), nullable=False),
        sa.Column("calendar_feed_secret_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("units_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("units_pkey")),
        sa.UniqueConstraint(
            "calendar_feed_secret_hash", name=op.f("units_calendar_feed_secret_hash_key")
        ),
    )
    op.create_index(op.f("units_property_id_idx"), "units", ["property_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("owner_stay", "maintenance", "enhancement", name="blockreason"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("end_date > start_date", name=op.f("blocks_date_order_check")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("blocks_created_by_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("blocks_property_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("blocks_unit_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("blocks_pkey")),
    )
    op.create_index(
        op.f("blocks_property_id_end_date_idx"), "blocks", ["property_id", "end_date"], unique=False
    )
    op.create_index(op.f("blocks_unit_id_idx"), "blocks", ["unit_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("external_reference", sa.Text(), nullable=True),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("guest_phone", sa.Text(), nullable=True),
        sa.Column("guest_email", sa.Text(), nullable=True),
        sa.Column("adults", sa.Integer(), nullable=False),
        sa.Column("children", sa.Integer(), nullable=False),
        sa.Column("check_in", sa.Date(), nullable=False),
        sa.Column("check_out", sa.Date(), nullable=False),
        sa.Column("room_revenue", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column(
            "channel", sa.Enum("direct", "operator", "other", name="channel"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "confirmed", "in_house", "completed", "cancelled", name="bookingstatus"
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("booked_on", sa.Date(), nullable=True),
        sa.Column("cancelled_on", sa.Date(), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum("cancelled", "no_show", name="cancellationreason"),
            nullable=True,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undoable_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("check_out > check_in", name=op.f("bookings_date_order_check")),
        sa.CheckConstraint("room_revenue >= 0", name=op.f("bookings_room_revenue_check")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("bookings_created_by_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("bookings_org_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("bookings_property_id_fkey")
        ),
        sa.ForeignKeyConstraint(["unit_id"], ["units.id"], name=op.f("bookings_unit_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("bookings_pkey")),
        sa.UniqueConstraint("org_id", "reference", name=op.f("bookings_org_id_reference_key")),
    )
    op.create_index(
        "bookings_analytics_idx",
        "bookings",
        ["property_id", "check_in", "check_out"],
        unique=False,
        postgresql_include=["status", "room_revenue", "booked_on", "cancelled_on"],
    )
    op.create_index(
        op.f("bookings_org_id_check_in_id_idx"),
        "bookings",
        ["org_id", "check_in", "id"],
        unique=False,
    )
    op.create_index(
        op.f("bookings_org_id_search_text_idx"),
        "bookings",
        ["org_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 128},
    )
    op.create_index(
        op.f("bookings_org_id_status_check_in_id_check_out_idx"),
        "bookings",
        ["org_id", "status", "check_in", "id", "check_out"],
        unique=False,
    )
    op.create_index(
        op.f("bookings_property_id_check_in_id_idx"),
        "bookings",
        ["property_id", "check_in", "id"],
        unique=False,
    )
    op.create_index(op.f("bookings_unit_id_idx"), "bookings", ["unit_id"], unique=False)
    op.create_table(
        "unit_service_periods",
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "end_date > start_date", name=op.f("unit_service_periods_date_order_check")
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"],
            ["units.id"],
            name=op.f("unit_service_periods_unit_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("unit_id", "start_date", name=op.f("unit_service_periods_pkey")),
    )
    op.create_index(
        op.f("unit_service_periods_property_id_idx"),
        "unit_service_periods",
        ["property_id"],
        unique=False,
    )
    op.create_table(
        "booking_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "create", "import", "transition", "edit", "move", "undo", name="bookingeventtype"
            ),
            nullable=False,
        ),
        sa.Column(
            "from_status",
            sa.Enum(
                "pending", "confirmed", "in_house", "completed", "cancelled", name="bookingstatus"
            ),
            nullable=True,
        ),
        sa.Column(
            "to_status",
            sa.Enum(
                "pending", "confirmed", "in_house", "completed", "cancelled", name="bookingstatus"
            ),
            nullable=False,
        ),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("booking_events_booking_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("booking_events_member_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("booking_events_pkey")),
        sa.UniqueConstraint(
            "booking_id", "version", name=op.f("booking_events_booking_id_version_key")
        ),
    )
    op.create_table(
        "booking_moves",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("previous_unit_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("booking_moves_booking_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["previous_unit_id"], ["units.id"], name=op.f("booking_moves_previous_unit_id_fkey")
        ),
        sa.PrimaryKeyConstraint("booking_id", "from_date", name=op.f("booking_moves_pkey")),
    )
    op.create_index(
        op.f("booking_moves_previous_unit_id_idx"),
        "booking_moves",
        ["previous_unit_id"],
        unique=False,
    )
    op.create_table(
        "unit_nights",
        sa.Column("unit_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("block_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sold_channel", sa.Enum("direct", "operator", "other", name="channel"), nullable=True
        ),
        sa.Column("room_revenue", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("gbv", sa.Numeric(precision=15, scale=3), server_default="0", nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(booking_id, block_id) = 1", name=op.f("unit_nights_one_holder_check")
        ),
        sa.ForeignKeyConstraint(
            ["block_id"], ["blocks.id"], name=op.f("unit_nights_block_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("unit_nights_booking_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["unit_id"], ["units.id"], name=op.f("unit_nights_unit_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("unit_id", "date", name=op.f("unit_nights_pkey")),
    )
    op.create_index(
        op.f("unit_nights_block_id_idx"),
        "unit_nights",
        ["block_id"],
        unique=False,
        postgresql_where=sa.text("block_id IS NOT NULL"),
    )
    op.create_index(
        op.f("unit_nights_booking_id_idx"),
        "unit_nights",
        ["booking_id"],
        unique=False,
        postgresql_where=sa.text("booking_id IS NOT NULL"),
    )
    op.create_index(
        op.f("unit_nights_property_id_date_idx"),
        "unit_nights",
        ["property_id", "date"],
        unique=False,
    )
    # With the default of 100 samples, a rare term that matches one of them counts as 1% of the
    # table, and the planner then reads bookings in date order instead of using the trigram index.
    op.execute("ALTER TABLE bookings ALTER COLUMN search_text SET STATISTICS 1000")

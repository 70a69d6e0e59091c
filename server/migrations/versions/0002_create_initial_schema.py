"""Create initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("code", name=op.f("uq_companies_code")),
    )
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_outbox")),
    )
    op.create_index(
        op.f("ix_mail_outbox_next_attempt_at"), "mail_outbox", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("subject_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("truck", "trailer", "float", name="assettype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("unit_number", sa.Text(), nullable=False),
        sa.Column(
            "sort_text",
            sa.Text(),
            sa.Computed(
                "REGEXP_REPLACE((REGEXP_REPLACE(lower(unit_number), '(?<![0-9])(?=[0-9])', '0000000', 'g')), '(?<![0-9])0*(?=[0-9]{8})', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("length_ft", sa.Double(), nullable=False),
        sa.Column("width_ft", sa.Double(), nullable=False),
        sa.Column("height_ft", sa.Double(), nullable=False),
        sa.Column("axles", sa.Integer(), nullable=False),
        sa.Column("empty_weight_lb", sa.Integer(), nullable=False),
        sa.Column("is_retired", sa.Boolean(), nullable=False),
        sa.Column("out_of_service_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("out_of_service_reason", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_assets_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
        sa.UniqueConstraint("company_id", "client_id", name=op.f("uq_assets_company_id_client_id")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_assets_company_id_id")),
    )
    op.create_index(
        "uq_assets_unit_number",
        "assets",
        ["company_id", sa.literal_column("lower(unit_number)")],
        unique=True,
    )
    op.create_table(
        "blanket_permits",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("TX", "NM", name="blanketstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("max_length_ft", sa.Double(), nullable=False),
        sa.Column("max_width_ft", sa.Double(), nullable=False),
        sa.Column("max_height_ft", sa.Double(), nullable=False),
        sa.Column("max_weight_lb", sa.Integer(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("pdf_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_blanket_permits_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "state", name=op.f("pk_blanket_permits")),
    )
    op.create_table(
        "ticket_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("next_ticket_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_ticket_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_ticket_counters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("auth_subject", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "office", "driver", name="userrole", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "inactive", name="userstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("biometric_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status <> 'active' OR (company_id IS NOT NULL AND role IS NOT NULL)",
            name=op.f("ck_users_active_user_has_company_and_role"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_users_company_id_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_company_id_name_id"), "users", ["company_id", "name", "id"], unique=False
    )
    op.create_table(
        "driver_positions",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_driver_positions_company_id_driver_id"),
        ),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_driver_positions")),
    )
    op.create_table(
        "hazard_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hazard", "closure", "accident", name="hazardkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_hazard_alerts_company_id_driver_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hazard_alerts")),
        sa.UniqueConstraint(
            "driver_id", "client_id", name=op.f("uq_hazard_alerts_driver_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_hazard_alerts_company_id_created_at_id"),
        "hazard_alerts",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("created_job_count", sa.Integer(), nullable=True),
        sa.Column("ticket_number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("customer", sa.Text(), nullable=False),
        sa.Column("po_number", sa.Text(), nullable=True),
        sa.Column("pickup", sa.Text(), nullable=False),
        sa.Column("pickup_lat", sa.Double(), nullable=True),
        sa.Column("pickup_lng", sa.Double(), nullable=True),
        sa.Column("dropoff", sa.Text(), nullable=False),
        sa.Column("route_states", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("rate", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("load_desc", sa.Text(), nullable=False),
        sa.Column("load_length_ft", sa.Double(), nullable=False),
        sa.Column("load_width_ft", sa.Double(), nullable=False),
        sa.Column("load_height_ft", sa.Double(), nullable=False),
        sa.Column("load_weight_lb", sa.Double(), nullable=False),
        sa.Column("is_flagged_oversize", sa.Boolean(), nullable=False),
        sa.Column("oversize", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "assigned",
                "in_progress",
                "awaiting_approval",
                "approved",
                "rejected",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unseen_email_queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_asset_conflict", sa.Boolean(), nullable=False),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("return_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "CAST(ticket_number AS TEXT) || ' ' || coalesce(customer, '') || ' ' || coalesce(pickup, '') || ' ' || coalesce(dropoff, '') || ' ' || coalesce(load_desc, '') || ' ' || coalesce(po_number, '')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("truck_id", sa.Uuid(), nullable=True),
        sa.Column("trailer_id", sa.Uuid(), nullable=True),
        sa.Column("measured_length_ft", sa.Double(), nullable=True),
        sa.Column("measured_width_ft", sa.Double(), nullable=True),
        sa.Column("measured_height_ft", sa.Double(), nullable=True),
        sa.Column("measured_weight_lb", sa.Double(), nullable=True),
        sa.Column("measured_axles", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_jobs_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "trailer_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_jobs_company_id_trailer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "truck_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_jobs_company_id_truck_id"),
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_jobs_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("company_id", "client_id", name=op.f("uq_jobs_company_id_client_id")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_jobs_company_id_id")),
        sa.UniqueConstraint(
            "company_id", "ticket_number", name=op.f("uq_jobs_company_id_ticket_number")
        ),
    )
    op.create_index(
        op.f("ix_jobs_company_id_scheduled_at_ticket_number"),
        "jobs",
        ["company_id", "scheduled_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_company_id_status_scheduled_at_ticket_number"),
        "jobs",
        ["company_id", "status", "scheduled_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_driver_id_scheduled_at_ticket_number"),
        "jobs",
        ["driver_id", "scheduled_at", "ticket_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_search_text"),
        "jobs",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_jobs_unfinished",
        "jobs",
        ["company_id", "scheduled_at", "ticket_number"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_jobs_unfinished_by_driver",
        "jobs",
        ["driver_id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_jobs_unseen",
        "jobs",
        ["assigned_at"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'assigned' AND first_viewed_at IS NULL AND unseen_email_queued_at IS NULL"
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "job_assigned",
                "job_updated",
                "permit_status",
                "hazard",
                "safety",
                "waybill_submitted",
                "waybill_reviewed",
                "join_requested",
                name="notificationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("deep_link", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_source_id"),
        "notifications",
        ["source_id"],
        unique=False,
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_sequence_number"),
        "notifications",
        ["user_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_reset_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_table(
        "presets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("trailer_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_presets_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "trailer_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_presets_company_id_trailer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "truck_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_presets_company_id_truck_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_presets")),
        sa.UniqueConstraint("driver_id", "client_id", name=op.f("uq_presets_driver_id_client_id")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_refresh_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_family_id"), "refresh_tokens", ["family_id"], unique=False
    )
    op.create_index(op.f("ix_refresh_tokens_user_id"), "refresh_tokens", ["user_id"], unique=False)
    op.create_table(
        "asset_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("asset_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "asset_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_asset_assignments_company_id_asset_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_asset_assignments_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_asset_assignments_company_id_job_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_asset_assignments")),
    )
    op.create_index(
        op.f("ix_asset_assignments_asset_id_start_at_sequence_number"),
        "asset_assignments",
        ["asset_id", "start_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "uq_asset_assignments_open",
        "asset_assignments",
        ["asset_id"],
        unique=True,
        postgresql_where=sa.text("end_at IS NULL"),
    )
    op.create_table(
        "job_acceptances",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("truck_id", sa.Uuid(), nullable=True),
        sa.Column("trailer_id", sa.Uuid(), nullable=True),
        sa.Column("measured_length_ft", sa.Double(), nullable=True),
        sa.Column("measured_width_ft", sa.Double(), nullable=True),
        sa.Column("measured_height_ft", sa.Double(), nullable=True),
        sa.Column("measured_weight_lb", sa.Double(), nullable=True),
        sa.Column("measured_axles", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_job_acceptances_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_acceptances_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "trailer_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_job_acceptances_company_id_trailer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "truck_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_job_acceptances_company_id_truck_id"),
        ),
        sa.PrimaryKeyConstraint(
            "job_id", "driver_id", "client_id", name=op.f("pk_job_acceptances")
        ),
    )
    op.create_table(
        "permits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("TX", "NM", "other", name="routestate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("blanket", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "submitted",
                "approved",
                "issued",
                "delivered",
                "blocked",
                name="permitstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("blocked_reason", sa.Text(), nullable=True),
        sa.Column("pdf_key", sa.Text(), nullable=True),
        sa.Column("max_length_ft", sa.Double(), nullable=True),
        sa.Column("max_width_ft", sa.Double(), nullable=True),
        sa.Column("max_height_ft", sa.Double(), nullable=True),
        sa.Column("max_weight_lb", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_permits_company_id_job_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_permits")),
        sa.UniqueConstraint("job_id", "state", name=op.f("uq_permits_job_id_state")),
    )
    op.create_index(op.f("ix_permits_pdf_key"), "permits", ["pdf_key"], unique=False)
    op.create_table(
        "safety_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("asset_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "incident",
                "near_miss",
                "defect",
                name="safetycategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("catalog_version", sa.Integer(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "asset_id"],
            ["assets.company_id", "assets.id"],
            name=op.f("fk_safety_reports_company_id_asset_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_safety_reports_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_safety_reports_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "reviewer_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_safety_reports_company_id_reviewer_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_reports")),
        sa.UniqueConstraint(
            "driver_id", "client_id", name=op.f("uq_safety_reports_driver_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_safety_reports_company_id_sequence_number"),
        "safety_reports",
        ["company_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_safety_reports_driver_id_sequence_number"),
        "safety_reports",
        ["driver_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_safety_reports_unreviewed",
        "safety_reports",
        ["company_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
    op.create_table(
        "timeline_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "created",
                "edited",
                "assigned",
                "unassigned",
                "declined",
                "accepted",
                "oversize_acknowledged",
                "asset_conflict",
                "asset_released",
                "signed",
                "approved",
                "returned",
                "rejected",
                "cancelled",
                "permit_added",
                "permit_status_changed",
                "permit_edited",
                "permit_deleted",
                name="timelineaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("unit_number", sa.Text(), nullable=True),
        sa.Column(
            "permit_state",
            sa.Enum("TX", "NM", "other", name="routestate", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "permit_status",
            sa.Enum(
                "pending",
                "submitted",
                "approved",
                "issued",
                "delivered",
                "blocked",
                name="permitstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "author_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_timeline_entries_company_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_timeline_entries_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_timeline_entries_company_id_job_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeline_entries")),
    )
    op.create_index(
        op.f("ix_timeline_entries_job_id_sequence_number"),
        "timeline_entries",
        ["job_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "waybills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signature_client_id", sa.Uuid(), nullable=True),
        sa.Column("signer_name", sa.Text(), nullable=True),
        sa.Column("signature_key", sa.Text(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "driver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_waybills_company_id_driver_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_waybills_company_id_job_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waybills")),
        sa.UniqueConstraint("driver_id", "client_id", name=op.f("uq_waybills_driver_id_client_id")),
    )
    op.create_index(op.f("ix_waybills_job_id"), "waybills", ["job_id"], unique=False)
    op.create_index(op.f("ix_waybills_signature_key"), "waybills", ["signature_key"], unique=False)
    op.create_table(
        "safety_photos",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["report_id"], ["safety_reports.id"], name=op.f("fk_safety_photos_report_id")
        ),
        sa.PrimaryKeyConstraint("report_id", "id", name=op.f("pk_safety_photos")),
    )
    op.create_index(op.f("ix_safety_photos_key"), "safety_photos", ["key"], unique=False)
    op.create_table(
        "waybill_photos",
        sa.Column("waybill_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["waybill_id"], ["waybills.id"], name=op.f("fk_waybill_photos_waybill_id")
        ),
        sa.PrimaryKeyConstraint("waybill_id", "id", name=op.f("pk_waybill_photos")),
    )
    op.create_index(op.f("ix_waybill_photos_key"), "waybill_photos", ["key"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_waybill_photos_key"), table_name="waybill_photos")
    op.drop_table("waybill_photos")
    op.drop_index(op.f("ix_safety_photos_key"), table_name="safety_photos")
    op.drop_table("safety_photos")
    op.drop_index(op.f("ix_waybills_signature_key"), table_name="waybills")
    op.drop_index(op.f("ix_waybills_job_id"), table_name="waybills")
    op.drop_table("waybills")
    op.drop_index(op.f("ix_timeline_entries_job_id_sequence_number"), table_name="timeline_entries")
    op.drop_table("timeline_entries")
    op.drop_index(
        "ix_safety_reports_unreviewed",
        table_name="safety_reports",
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
    op.drop_index(op.f("ix_safety_reports_driver_id_sequence_number"), table_name="safety_reports")
    op.drop_index(op.f("ix_safety_reports_company_id_sequence_number"), table_name="safety_reports")
    op.drop_table("safety_reports")
    op.drop_index(op.f("ix_permits_pdf_key"), table_name="permits")
    op.drop_table("permits")
    op.drop_table("job_acceptances")
    op.drop_index(
        "uq_asset_assignments_open",
        table_name="asset_assignments",
        postgresql_where=sa.text("end_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_asset_assignments_asset_id_start_at_sequence_number"),
        table_name="asset_assignments",
    )
    op.drop_table("asset_assignments")
    op.drop_index(op.f("ix_refresh_tokens_user_id"), table_name="refresh_tokens")
    op.drop_index(op.f("ix_refresh_tokens_family_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_table("presets")
    op.drop_table("password_reset_codes")
    op.drop_index(
        op.f("ix_notifications_user_id_created_at_sequence_number"), table_name="notifications"
    )
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_source_id"),
        table_name="notifications",
        postgresql_where=sa.text("source_id IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(
        "ix_jobs_unseen",
        table_name="jobs",
        postgresql_where=sa.text(
            "status = 'assigned' AND first_viewed_at IS NULL AND unseen_email_queued_at IS NULL"
        ),
    )
    op.drop_index(
        "ix_jobs_unfinished_by_driver",
        table_name="jobs",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(
        "ix_jobs_unfinished", table_name="jobs", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(
        op.f("ix_jobs_search_text"),
        table_name="jobs",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_jobs_driver_id_scheduled_at_ticket_number"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_company_id_status_scheduled_at_ticket_number"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_company_id_scheduled_at_ticket_number"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_hazard_alerts_company_id_created_at_id"), table_name="hazard_alerts")
    op.drop_table("hazard_alerts")
    op.drop_table("driver_positions")
    op.drop_index(op.f("ix_users_company_id_name_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("ticket_counters")
    op.drop_table("blanket_permits")
    op.drop_index("uq_assets_unit_number", table_name="assets")
    op.drop_table("assets")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_mail_outbox_next_attempt_at"), table_name="mail_outbox")
    op.drop_table("mail_outbox")
    op.drop_table("companies")

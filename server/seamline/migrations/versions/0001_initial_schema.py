"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

TIMESTAMP = postgresql.TIMESTAMP(timezone=True, precision=3)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # `translate` covers the letters that do not decompose.
    op.execute(
        r"""
        CREATE FUNCTION remove_accents(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN translate(
            normalize(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g'), NFC),
            'łŁøØđĐ',
            'lLoOdD'
        )
        """
    )
    op.execute("CREATE SEQUENCE product_row_versions")
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
    )
    op.create_index(
        "uq_departments_name", "departments", [sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "idempotency_records",
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("job_version", sa.Integer(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.PrimaryKeyConstraint("actor_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_number", sa.Text(), nullable=False),
        sa.Column("customer_ref", sa.Text(), nullable=False),
        sa.Column(
            "unaccented_customer_ref",
            sa.Text(),
            sa.Computed("remove_accents(customer_ref)", persisted=True),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index("ix_orders_created_at", "orders", ["created_at", "id"])
    op.create_index(
        "ix_orders_customer_ref_search",
        "orders",
        [sa.literal_column("lower(unaccented_customer_ref)").label("text")],
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_orders_order_number_search",
        "orders",
        [sa.literal_column("lower(order_number)").label("text")],
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
    )
    op.create_index(
        "uq_orders_order_number", "orders", [sa.literal_column("lower(order_number)")], unique=True
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("used_at", TIMESTAMP, nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"])
    op.create_table(
        "employees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("push_tokens", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_employees_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employees")),
    )
    op.create_index(op.f("ix_employees_department_id"), "employees", ["department_id"])
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_teams_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_index(op.f("ix_teams_department_id"), "teams", ["department_id"])
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("supervisor", "manager", "admin", name="role"), nullable=True),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "role <> 'supervisor' OR department_id IS NOT NULL",
            name=op.f("ck_users_supervisor_has_department"),
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_users_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "pairing_codes",
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_pairing_codes_employee_id")
        ),
        sa.PrimaryKeyConstraint("employee_id", name=op.f("pk_pairing_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_pairing_codes_code_hash")),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("garment_type", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column(
            "priority", sa.Enum("low", "normal", "high", "urgent", name="priority"), nullable=False
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("targets", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("current_job_id", sa.Uuid(), nullable=True),
        sa.Column("approved_at", TIMESTAMP, nullable=True),
        sa.Column("cancelled_at", TIMESTAMP, nullable=True),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "row_version",
            sa.BigInteger(),
            server_default=sa.text("nextval('product_row_versions')"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(cancelled_at IS NULL) = (cancellation_reason IS NULL)",
            name=op.f("ck_products_cancellation_has_reason"),
        ),
        sa.CheckConstraint(
            "approved_at IS NULL OR (current_job_id IS NOT NULL AND cancelled_at IS NULL)",
            name=op.f("ck_products_approval_has_job"),
        ),
        sa.CheckConstraint("char_length(id) BETWEEN 1 AND 64", name=op.f("ck_products_id_length")),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"], ["users.id"], name=op.f("fk_products_cancelled_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_products_department_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_products_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        "ix_products_approved",
        "products",
        ["approved_at", "id"],
        postgresql_where=sa.text("approved_at IS NOT NULL"),
    )
    op.create_index(
        "ix_products_cancelled",
        "products",
        ["due_date", "id"],
        postgresql_where=sa.text("cancelled_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_products_current_job_id"), "products", ["current_job_id"])
    op.create_index("ix_products_due_date", "products", ["due_date", "id"])
    op.create_index(
        "ix_products_garment_type",
        "products",
        [sa.literal_column("lower(garment_type)"), "created_at"],
    )
    op.create_index(
        "ix_products_id_search",
        "products",
        [sa.literal_column("lower(id)").label("text")],
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_products_open",
        "products",
        ["due_date", "id"],
        postgresql_where=sa.text("approved_at IS NULL AND cancelled_at IS NULL"),
    )
    op.create_index("ix_products_order_id", "products", ["order_id", "department_id"])
    op.create_table(
        "team_members",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_team_members_employee_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_team_members_team_id")),
        sa.PrimaryKeyConstraint("team_id", "employee_id", name=op.f("pk_team_members")),
    )
    op.create_index(op.f("ix_team_members_employee_id"), "team_members", ["employee_id"])
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"])
    op.create_table(
        "worker_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_worker_sessions_employee_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_worker_sessions")),
    )
    op.create_index(op.f("ix_worker_sessions_employee_id"), "worker_sessions", ["employee_id"])
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_by_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("in_progress", "paused", "completed", "approved", "rejected", name="jobstatus"),
            nullable=False,
        ),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "waiting_for_materials",
                "waiting_for_fitting",
                "machine_fault",
                "urgent_job_first",
                "tailor_away",
                "other",
                name="pausereason",
            ),
            nullable=True,
        ),
        sa.Column("pending_form_id", sa.Uuid(), nullable=True),
        sa.Column("assigned_at", TIMESTAMP, nullable=False),
        sa.Column("completed_at", TIMESTAMP, nullable=True),
        sa.Column("approved_at", TIMESTAMP, nullable=True),
        sa.Column("rework_count", sa.Integer(), nullable=False),
        sa.Column("credited_employee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("status_version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'approved') = (approved_at IS NOT NULL)", name=op.f("ck_jobs_approved_at")
        ),
        sa.CheckConstraint(
            "(status = 'completed') = (pending_form_id IS NOT NULL)",
            name=op.f("ck_jobs_pending_form"),
        ),
        sa.CheckConstraint(
            "(status IN ('completed', 'approved')) = (completed_at IS NOT NULL)",
            name=op.f("ck_jobs_completed_at"),
        ),
        sa.CheckConstraint("status <> 'rejected'", name=op.f("ck_jobs_never_rests_in_rejected")),
        sa.CheckConstraint(
            "status = 'paused' OR pause_reason IS NULL", name=op.f("ck_jobs_pause_reason")
        ),
        sa.CheckConstraint(
            "num_nonnulls(employee_id, team_id) = 1", name=op.f("ck_jobs_one_assignee")
        ),
        sa.CheckConstraint(
            "status_version BETWEEN 1 AND version", name=op.f("ck_jobs_status_version")
        ),
        sa.ForeignKeyConstraint(
            ["assigned_by_id"], ["users.id"], name=op.f("fk_jobs_assigned_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_jobs_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_jobs_employee_id")
        ),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_jobs_product_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_jobs_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index("ix_jobs_approved_at", "jobs", ["approved_at"])
    op.create_index(
        "ix_jobs_open_period",
        "jobs",
        [sa.literal_column("tstzrange(least(assigned_at, approved_at), approved_at, '[]')")],
        postgresql_using="gist",
    )
    op.create_index(
        "ix_jobs_reworked",
        "jobs",
        ["approved_at"],
        postgresql_include=["id", "department_id"],
        postgresql_where=sa.text("rework_count > 0"),
    )
    op.create_index(op.f("ix_jobs_employee_id"), "jobs", ["employee_id"])
    op.create_index(op.f("ix_jobs_product_id"), "jobs", ["product_id"])
    op.create_index(op.f("ix_jobs_team_id"), "jobs", ["team_id"])
    op.create_index(
        "uq_jobs_open_product",
        "jobs",
        ["product_id"],
        unique=True,
        postgresql_where=sa.text("approved_at IS NULL"),
    )
    op.create_table(
        "tailoring_forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("attempt", sa.Integer(), nullable=False),
        sa.Column("submitted_by_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", TIMESTAMP, nullable=False),
        sa.Column("measurements", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("alterations", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_tailoring_forms_job_id")),
        sa.ForeignKeyConstraint(
            ["submitted_by_id"], ["employees.id"], name=op.f("fk_tailoring_forms_submitted_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tailoring_forms")),
        sa.UniqueConstraint("job_id", "attempt", name=op.f("uq_tailoring_forms_job_id_attempt")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", sa.Enum("job_completed", "sync_error", name="notificationtype"), nullable=False
        ),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("at", TIMESTAMP, nullable=False),
        sa.ForeignKeyConstraint(
            ["form_id"], ["tailoring_forms.id"], name=op.f("fk_notifications_form_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_notifications_job_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("form_id", "user_id", name=op.f("uq_notifications_form_id_user_id")),
    )
    op.create_index("ix_notifications_user_id", "notifications", ["user_id", "at"])
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic", sa.Enum("job_completed", "job_assigned", name="outboxtopic"), nullable=False
        ),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", TIMESTAMP, nullable=True),
        sa.CheckConstraint(
            "(topic = 'job_completed') = (form_id IS NOT NULL)",
            name=op.f("ck_outbox_messages_form"),
        ),
        sa.ForeignKeyConstraint(
            ["form_id"], ["tailoring_forms.id"], name=op.f("fk_outbox_messages_form_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_outbox_messages_job_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        "ix_outbox_messages_pending",
        "outbox_messages",
        ["topic", "next_attempt_at"],
        postgresql_where=sa.text("sent_at IS NULL"),
    )
    op.create_table(
        "photos",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["form_id"], ["tailoring_forms.id"], name=op.f("fk_photos_form_id")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_photos")),
        sa.UniqueConstraint("form_id", "position", name=op.f("uq_photos_form_id_position")),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("decision", sa.Enum("approved", "rejected", name="decision"), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "reasons",
            postgresql.ARRAY(
                sa.Enum(
                    "measurement",
                    "stitching",
                    "fabric_fault",
                    "stain",
                    "buttons_or_zip",
                    "pressing",
                    "instruction_missed",
                    "other",
                    name="rejectionreason",
                )
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("at", TIMESTAMP, nullable=False),
        sa.CheckConstraint(
            "decision = 'approved' OR char_length(comment) >= 5",
            name=op.f("ck_reviews_rejection_has_comment"),
        ),
        sa.ForeignKeyConstraint(
            ["form_id"], ["tailoring_forms.id"], name=op.f("fk_reviews_form_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_reviews_job_id")),
        sa.ForeignKeyConstraint(["reviewer_id"], ["users.id"], name=op.f("fk_reviews_reviewer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("form_id", name=op.f("uq_reviews_form_id")),
    )
    op.create_index(op.f("ix_reviews_job_id"), "reviews", ["job_id"])
    op.create_index(
        "ix_reviews_rejected",
        "reviews",
        ["job_id"],
        postgresql_include=["reasons"],
        postgresql_where=sa.text("decision = 'rejected'"),
    )
    op.create_table(
        "status_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column(
            "from_status",
            sa.Enum("in_progress", "paused", "completed", "approved", "rejected", name="jobstatus"),
            nullable=True,
        ),
        sa.Column(
            "to_status",
            sa.Enum("in_progress", "paused", "completed", "approved", "rejected", name="jobstatus"),
            nullable=False,
        ),
        sa.Column("at", TIMESTAMP, nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
        sa.Column("actor_employee_id", sa.Uuid(), nullable=True),
        sa.Column("employee_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("previous_employee_id", sa.Uuid(), nullable=True),
        sa.Column("previous_team_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "waiting_for_materials",
                "waiting_for_fitting",
                "machine_fault",
                "urgent_job_first",
                "tailor_away",
                "other",
                name="pausereason",
            ),
            nullable=True,
        ),
        sa.Column("form_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(actor_user_id, actor_employee_id) = 1",
            name=op.f("ck_status_events_one_actor"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(employee_id, team_id) = 1", name=op.f("ck_status_events_one_assignee")
        ),
        sa.ForeignKeyConstraint(
            ["actor_employee_id"], ["employees.id"], name=op.f("fk_status_events_actor_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_status_events_actor_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["employees.id"], name=op.f("fk_status_events_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["form_id"], ["tailoring_forms.id"], name=op.f("fk_status_events_form_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_status_events_job_id")),
        sa.ForeignKeyConstraint(
            ["previous_employee_id"],
            ["employees.id"],
            name=op.f("fk_status_events_previous_employee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["previous_team_id"], ["teams.id"], name=op.f("fk_status_events_previous_team_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_status_events_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
    )
    op.create_index("ix_status_events_job_id", "status_events", ["job_id", "sequence_number"])
    # These foreign keys close cycles, so both of their tables must exist first.
    op.create_foreign_key(
        op.f("fk_products_current_job_id"),
        "products",
        "jobs",
        ["current_job_id"],
        ["id"],
        deferrable=True,
        initially="DEFERRED",
    )
    op.create_foreign_key(
        op.f("fk_jobs_pending_form_id"),
        "jobs",
        "tailoring_forms",
        ["pending_form_id"],
        ["id"],
        deferrable=True,
        initially="DEFERRED",
    )

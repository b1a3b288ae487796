"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "email",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=254),
            nullable=True,
        ),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("erased_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("invite_code", sa.String(length=8), nullable=False),
        sa.Column("mileage_rates", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("invite_code", name=op.f("uq_companies_invite_code")),
    )
    op.create_table(
        "company_daily_totals",
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("visits_planned", sa.Integer(), nullable=False),
        sa.Column("visits_completed", sa.Integer(), nullable=False),
        sa.Column("visits_unplanned", sa.Integer(), nullable=False),
        sa.Column("visits_with_order", sa.Integer(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("order_value", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("order_value_primary", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("order_value_secondary", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("order_value_direct", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_count", sa.Integer(), nullable=False),
        sa.Column("payment_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_total_cash", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_total_cheque", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_total_transfer", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("products_audited", sa.Integer(), nullable=False),
        sa.Column("products_in_stock", sa.Integer(), nullable=False),
        sa.Column("worked_ms", sa.BigInteger(), nullable=False),
        sa.Column("expenses_travel", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("expenses_food", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("expenses_lodging", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("expenses_other", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tasks_due", sa.Integer(), nullable=False),
        sa.Column("tasks_done", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("company_id", "date"),
    )
    op.create_table(
        "revoked_sign_ins",
        sa.Column("sign_in_id", sa.BINARY(16), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("sign_in_id"),
    )
    op.create_index(
        op.f("ix_revoked_sign_ins_expires_at"), "revoked_sign_ins", ["expires_at"], unique=False
    )
    op.create_table(
        "audit_templates",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "client_type",
            sa.Enum(
                "retailer",
                "distributor",
                "clinic",
                "other",
                name="clienttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("product_ids", sa.JSON(), nullable=False),
        sa.Column("questions", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_audit_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "company_id", "client_type", name=op.f("uq_audit_templates_company_id_client_type")
        ),
    )
    op.create_index(
        op.f("ix_audit_templates_company_id_revision"),
        "audit_templates",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("account_id", sa.BINARY(16), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_password_resets_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id"),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("sku", sa.String(length=40), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("category", sa.String(length=60), nullable=True),
        sa.Column("unit_price", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tax_pct", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_products_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "sku", name=op.f("uq_products_company_id_sku")),
    )
    op.create_index(
        op.f("ix_products_company_id_name"), "products", ["company_id", "name"], unique=False
    )
    op.create_index(
        op.f("ix_products_company_id_revision"),
        "products",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.BINARY(16), nullable=False),
        sa.Column("sign_in_id", sa.BINARY(16), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_refresh_tokens_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash"),
    )
    op.create_index(
        op.f("ix_refresh_tokens_expires_at"), "refresh_tokens", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_refresh_tokens_sign_in_id"), "refresh_tokens", ["sign_in_id"], unique=False
    )
    op.create_table(
        "revision_counters",
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_revision_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id"),
    )
    op.create_table(
        "territories",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_territories_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_territories_company_id_revision"),
        "territories",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("account_id", sa.BINARY(16), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("phone", sa.String(length=32), nullable=True),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "rep", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("territory_id", sa.BINARY(16), nullable=True),
        sa.Column("manager_id", sa.BINARY(16), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.String(length=512), nullable=True),
        sa.Column("is_former", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_members_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_members_company_id")
        ),
        sa.ForeignKeyConstraint(["manager_id"], ["members.id"], name=op.f("fk_members_manager_id")),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_members_territory_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("account_id", name=op.f("uq_members_account_id")),
    )
    op.create_index(
        op.f("ix_members_company_id_name"), "members", ["company_id", "name"], unique=False
    )
    op.create_index(
        op.f("ix_members_company_id_revision"), "members", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "attendance",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "closed",
                "auto_closed",
                "corrected",
                name="attendancestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "open_flag",
            sa.Integer(),
            sa.Computed("CASE WHEN status = 'open' THEN 1 END", persisted=True),
            nullable=True,
        ),
        sa.Column("check_in_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_in_mocked", sa.Boolean(), nullable=False),
        sa.Column("check_out_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("check_out_lat", sa.Double(), nullable=True),
        sa.Column("check_out_lng", sa.Double(), nullable=True),
        sa.Column("check_out_received_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reported_check_out_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("hours_worked", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("correction_note", sa.Text(), nullable=True),
        sa.Column("history", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_attendance_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_attendance_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "member_id", "date", "open_flag", name=op.f("uq_attendance_member_id_date_open_flag")
        ),
    )
    op.create_index(
        op.f("ix_attendance_company_id_check_in_mocked_date"),
        "attendance",
        ["company_id", "check_in_mocked", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_company_id_date_check_in_at"),
        "attendance",
        ["company_id", "date", "check_in_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_company_id_revision"),
        "attendance",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_company_id_status_date"),
        "attendance",
        ["company_id", "status", "date"],
        unique=False,
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("code", sa.String(length=40), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "retailer",
                "distributor",
                "clinic",
                "other",
                name="clienttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.String(length=300), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("territory_id", sa.BINARY(16), nullable=True),
        sa.Column("distributor_id", sa.BINARY(16), nullable=True),
        sa.Column("contact_name", sa.String(length=120), nullable=True),
        sa.Column("phone", sa.String(length=32), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "approved", "rejected", name="clientstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.BINARY(16), nullable=True),
        sa.Column("summary", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("last_visit_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "unvisited_since",
            mysql.DATETIME(fsp=6),
            sa.Computed("COALESCE(last_visit_at, entered_at)", persisted=True),
            nullable=True,
        ),
        sa.Column("opening_balance", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("credit_limit", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("ledger_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "balance_due",
            sa.Numeric(precision=20, scale=2),
            sa.Computed("opening_balance + ledger_total", persisted=True),
            nullable=True,
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_clients_company_id")
        ),
        sa.ForeignKeyConstraint(["created_by"], ["members.id"], name=op.f("fk_clients_created_by")),
        sa.ForeignKeyConstraint(
            ["distributor_id"], ["clients.id"], name=op.f("fk_clients_distributor_id")
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_clients_territory_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "code", name=op.f("uq_clients_company_id_code")),
    )
    op.create_index(
        "ix_clients_debtors",
        "clients",
        ["company_id", "balance_due", "id", "credit_limit"],
        unique=False,
    )
    op.create_index(
        "ix_clients_unvisited",
        "clients",
        ["company_id", "status", "archived", "unvisited_since", "name", "territory_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clients_company_id_name"), "clients", ["company_id", "name"], unique=False
    )
    op.create_index(
        op.f("ix_clients_company_id_revision"), "clients", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "daily_product_sales",
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("product_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("value", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_daily_product_sales_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("company_id", "date", "member_id", "product_id"),
    )
    op.create_index(
        op.f("ix_daily_product_sales_member_id_date"),
        "daily_product_sales",
        ["member_id", "date"],
        unique=False,
    )
    op.create_table(
        "daily_totals",
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("visits_planned", sa.Integer(), nullable=False),
        sa.Column("visits_completed", sa.Integer(), nullable=False),
        sa.Column("visits_unplanned", sa.Integer(), nullable=False),
        sa.Column("visits_with_order", sa.Integer(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("order_value", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("order_value_primary", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("order_value_secondary", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("order_value_direct", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_count", sa.Integer(), nullable=False),
        sa.Column("payment_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_total_cash", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_total_cheque", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("payment_total_transfer", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("products_audited", sa.Integer(), nullable=False),
        sa.Column("products_in_stock", sa.Integer(), nullable=False),
        sa.Column("worked_ms", sa.BigInteger(), nullable=False),
        sa.Column("expenses_travel", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("expenses_food", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("expenses_lodging", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("expenses_other", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tasks_due", sa.Integer(), nullable=False),
        sa.Column("tasks_done", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_daily_totals_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("company_id", "date", "member_id"),
    )
    op.create_index(
        op.f("ix_daily_totals_member_id_date"), "daily_totals", ["member_id", "date"], unique=False
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "done",
                "refused",
                name="deletionrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("refusal_reason", sa.Text(), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deletion_requests_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_deletion_requests_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_deletion_requests_company_id_entered_at"),
        "deletion_requests",
        ["company_id", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deletion_requests_company_id_revision"),
        "deletion_requests",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "erasure_jobs",
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("deletes_company", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_erasure_jobs_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id"),
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "rejected",
                name="expensestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "travel",
                "food",
                "lodging",
                "other",
                name="expensecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("receipt_url", sa.String(length=64), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "motorbike",
                "car",
                "bicycle",
                "bus",
                "train",
                "taxi",
                name="travelmode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("distance_km", sa.Numeric(precision=7, scale=2), nullable=True),
        sa.Column("tracked_distance_km", sa.Double(), nullable=True),
        sa.Column("tracked_ping_count", sa.Integer(), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("submit_received_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("decision_by", sa.BINARY(16), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_expenses_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decision_by"], ["members.id"], name=op.f("fk_expenses_decision_by")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_expenses_member_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_expenses_company_id_category_date_entered_at"),
        "expenses",
        ["company_id", "category", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_company_id_date_entered_at"),
        "expenses",
        ["company_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_company_id_revision"),
        "expenses",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_company_id_status_date_entered_at"),
        "expenses",
        ["company_id", "status", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_member_id_date_entered_at"),
        "expenses",
        ["member_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_expenses_member_id_status_date_entered_at"),
        "expenses",
        ["member_id", "status", "date", "entered_at"],
        unique=False,
    )
    op.create_table(
        "idempotent_responses",
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "idempotency_key",
            mysql.VARCHAR(charset="utf8mb4", collation="utf8mb4_bin", length=128),
            nullable=False,
        ),
        sa.Column("operation", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", mysql.LONGTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_idempotent_responses_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "idempotency_key"),
    )
    op.create_index(
        op.f("ix_idempotent_responses_created_at"),
        "idempotent_responses",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "rep", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("territory_id", sa.BINARY(16), nullable=True),
        sa.Column("manager_id", sa.BINARY(16), nullable=True),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invitations_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["manager_id"],
            ["members.id"],
            name=op.f("fk_invitations_manager_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["territory_id"], ["territories.id"], name=op.f("fk_invitations_territory_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
    )
    op.create_index(
        op.f("ix_invitations_company_id_revision"),
        "invitations",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "latest_positions",
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attendance_id", sa.BINARY(16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("battery", sa.SmallInteger(), nullable=True),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_latest_positions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("file_name", sa.String(length=32), nullable=False),
        sa.Column("content_type", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_media_company_id")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_media_member_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "task_assigned",
                "task_commented",
                "task_completed",
                "task_cancelled",
                "plan_changed",
                "order_submitted",
                "order_confirmed",
                "order_cancelled",
                "payment_voided",
                "expense_submitted",
                "expense_approved",
                "expense_rejected",
                "client_submitted",
                "attendance_corrected",
                "deletion_requested",
                "deletion_refused",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("actor_id", sa.BINARY(16), nullable=True),
        sa.Column("record_id", sa.BINARY(16), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["members.id"], name=op.f("fk_notifications_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_notifications_company_id_revision"),
        "notifications",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_member_id_received_at"),
        "notifications",
        ["member_id", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_member_id_revision"),
        "notifications",
        ["member_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_received_at"), "notifications", ["received_at"], unique=False
    )
    op.create_table(
        "pings",
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attendance_id", sa.BINARY(16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("battery", sa.SmallInteger(), nullable=True),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_pings_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "at"),
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("client_ids", sa.JSON(), nullable=False),
        sa.Column("weekdays", sa.JSON(), nullable=False),
        sa.Column("interval_weeks", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("generated_through", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_schedules_company_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_schedules_member_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_schedules_company_id_revision"),
        "schedules",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "targets",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("order_value", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("visit_count", sa.Integer(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_targets_company_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_targets_member_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("member_id", "month", name=op.f("uq_targets_member_id_month")),
    )
    op.create_index(
        op.f("ix_targets_company_id_month"), "targets", ["company_id", "month"], unique=False
    )
    op.create_index(
        op.f("ix_targets_company_id_revision"), "targets", ["company_id", "revision"], unique=False
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.BINARY(16), nullable=False),
        sa.Column("assigner_id", sa.BINARY(16), nullable=False),
        sa.Column("due", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("low", "normal", "high", name="taskpriority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "done",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("former_assignee_ids", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(["assignee_id"], ["members.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(["assigner_id"], ["members.id"], name=op.f("fk_tasks_assigner_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tasks_company_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_status_due"),
        "tasks",
        ["assignee_id", "status", "due"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_company_id_due"), "tasks", ["company_id", "due"], unique=False)
    op.create_index(
        op.f("ix_tasks_company_id_revision"), "tasks", ["company_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_company_id_status_due"),
        "tasks",
        ["company_id", "status", "due"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=True),
        sa.Column("entity", sa.String(length=64), nullable=False),
        sa.Column("record_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_tombstones_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_tombstones_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_tombstones_company_id_revision"),
        "tombstones",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(op.f("ix_tombstones_created_at"), "tombstones", ["created_at"], unique=False)
    op.create_table(
        "field_reports",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "market",
                "competitor",
                "stock",
                "issue",
                name="fieldreporttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", sa.JSON(), nullable=False),
        sa.Column("client_id", sa.BINARY(16), nullable=True),
        sa.Column("client_name", sa.String(length=120), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_field_reports_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_field_reports_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_field_reports_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_field_reports_client_id_date_entered_at"),
        "field_reports",
        ["client_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_field_reports_company_id_date_entered_at"),
        "field_reports",
        ["company_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_field_reports_company_id_revision"),
        "field_reports",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_field_reports_member_id_date_entered_at"),
        "field_reports",
        ["member_id", "date", "entered_at"],
        unique=False,
    )
    op.create_table(
        "media_attachments",
        sa.Column("media_id", sa.BINARY(16), nullable=False),
        sa.Column("entity", sa.String(length=64), nullable=False),
        sa.Column("record_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"],
            ["media.id"],
            name=op.f("fk_media_attachments_media_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("media_id", "entity", "record_id"),
    )
    op.create_index(
        op.f("ix_media_attachments_entity_record_id"),
        "media_attachments",
        ["entity", "record_id"],
        unique=False,
    )
    op.create_table(
        "task_comments",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("task_id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", sa.JSON(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_task_comments_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_comments_task_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("client_id", sa.BINARY(16), nullable=False),
        sa.Column("planned_date", sa.Date(), nullable=False),
        sa.Column("planned_time", sa.String(length=5), nullable=True),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned",
                "in_progress",
                "completed",
                "missed",
                "cancelled",
                name="visitstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_unplanned", sa.Boolean(), nullable=False),
        sa.Column("grants_client_access", sa.Boolean(), nullable=False),
        sa.Column("former_member_ids", sa.JSON(), nullable=False),
        sa.Column("source_visit_id", sa.BINARY(16), nullable=True),
        sa.Column("schedule_id", sa.BINARY(16), nullable=True),
        sa.Column("scheduled_date", sa.Date(), nullable=True),
        sa.Column("start_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("start_received_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("start_lat", sa.Double(), nullable=True),
        sa.Column("start_lng", sa.Double(), nullable=True),
        sa.Column("start_accuracy_m", sa.Double(), nullable=True),
        sa.Column("start_mocked", sa.Boolean(), nullable=False),
        sa.Column("start_distance_m", sa.Integer(), nullable=True),
        sa.Column("is_off_site", sa.Boolean(), nullable=True),
        sa.Column("end_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("end_received_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "ordered",
                "no_order",
                "closed",
                "rescheduled",
                name="visitoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("rescheduled_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("photo_urls", sa.JSON(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_visits_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_visits_company_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_visits_member_id")),
        sa.ForeignKeyConstraint(
            ["schedule_id"],
            ["schedules.id"],
            name=op.f("fk_visits_schedule_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "schedule_id",
            "scheduled_date",
            "client_id",
            name=op.f("uq_visits_schedule_id_scheduled_date_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_visits_client_id_status_start_at"),
        "visits",
        ["client_id", "status", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_company_id_is_off_site_planned_date"),
        "visits",
        ["company_id", "is_off_site", "planned_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_company_id_start_mocked_planned_date"),
        "visits",
        ["company_id", "start_mocked", "planned_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_company_id_planned_date_sequence"),
        "visits",
        ["company_id", "planned_date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_company_id_revision"), "visits", ["company_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_visits_company_id_status_planned_date_sequence"),
        "visits",
        ["company_id", "status", "planned_date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_member_id_planned_date_sequence"),
        "visits",
        ["member_id", "planned_date", "sequence"],
        unique=False,
    )
    op.create_index(op.f("ix_visits_source_visit_id"), "visits", ["source_visit_id"], unique=False)
    op.create_table(
        "audits",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("client_id", sa.BINARY(16), nullable=False),
        sa.Column("client_name", sa.String(length=120), nullable=False),
        sa.Column("visit_id", sa.BINARY(16), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category_facings", sa.Integer(), nullable=False),
        sa.Column("answers", sa.JSON(), nullable=False),
        sa.Column("photo_urls", sa.JSON(), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.Column("in_stock_count", sa.Integer(), nullable=False),
        sa.Column("own_facings", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_audits_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_audits_company_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_audits_member_id")),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_audits_visit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_audits_client_id_date_entered_at"),
        "audits",
        ["client_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audits_company_id_date_entered_at"),
        "audits",
        ["company_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audits_company_id_revision"), "audits", ["company_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_audits_member_id_date_entered_at"),
        "audits",
        ["member_id", "date", "entered_at"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("client_id", sa.BINARY(16), nullable=False),
        sa.Column("client_name", sa.String(length=120), nullable=False),
        sa.Column("visit_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "confirmed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("ordered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("submit_received_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "channel",
            sa.Enum(
                "primary", "secondary", "direct", name="orderchannel", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("distributor_id", sa.BINARY(16), nullable=True),
        sa.Column("distributor_name", sa.String(length=120), nullable=True),
        sa.Column("delivered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("delivery_received_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("subtotal", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("decision_by", sa.BINARY(16), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_orders_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_orders_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["decision_by"], ["members.id"], name=op.f("fk_orders_decision_by")
        ),
        sa.ForeignKeyConstraint(
            ["distributor_id"], ["clients.id"], name=op.f("fk_orders_distributor_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_orders_member_id")),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_orders_visit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_orders_company_id_number")),
    )
    op.create_index(
        op.f("ix_orders_client_id_date_ordered_at"),
        "orders",
        ["client_id", "date", "ordered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_channel_date_ordered_at"),
        "orders",
        ["company_id", "channel", "date", "ordered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_client_name"),
        "orders",
        ["company_id", "client_name"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_date_ordered_at"),
        "orders",
        ["company_id", "date", "ordered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_revision"), "orders", ["company_id", "revision"], unique=False
    )
    op.create_index(
        op.f("ix_orders_company_id_status_date_member_id_client_id_total"),
        "orders",
        ["company_id", "status", "date", "member_id", "client_id", "total"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_status_date_ordered_at"),
        "orders",
        ["company_id", "status", "date", "ordered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_distributor_id_delivered_at_status_channel"),
        "orders",
        ["distributor_id", "delivered_at", "status", "channel"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_member_id_date_ordered_at"),
        "orders",
        ["member_id", "date", "ordered_at"],
        unique=False,
    )
    op.create_index(
        "ix_orders_sales",
        "orders",
        ["distributor_id", "date", "status", "channel", "member_id", "total"],
        unique=False,
    )
    op.create_index("ix_orders_visit", "orders", ["visit_id", "status"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("client_id", sa.BINARY(16), nullable=False),
        sa.Column("client_name", sa.String(length=120), nullable=False),
        sa.Column("visit_id", sa.BINARY(16), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash", "cheque", "transfer", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.String(length=60), nullable=False),
        sa.Column("photo_url", sa.String(length=64), nullable=True),
        sa.Column(
            "status",
            sa.Enum("recorded", "voided", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("voided_by", sa.BINARY(16), nullable=True),
        sa.Column("voided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_payments_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payments_company_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_payments_member_id")),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_payments_visit_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["voided_by"], ["members.id"], name=op.f("fk_payments_voided_by")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_payments_client_id_date_entered_at"),
        "payments",
        ["client_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_company_id_date_entered_at"),
        "payments",
        ["company_id", "date", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_company_id_revision"),
        "payments",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_member_id_date_entered_at"),
        "payments",
        ["member_id", "date", "entered_at"],
        unique=False,
    )
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("company_id", sa.BINARY(16), nullable=False),
        sa.Column("client_id", sa.BINARY(16), nullable=False),
        sa.Column("visit_id", sa.BINARY(16), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("entered_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("field_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_stock_counts_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stock_counts_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_stock_counts_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_stock_counts_visit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_stock_counts_client_id_entered_at"),
        "stock_counts",
        ["client_id", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_counts_company_id_entered_at"),
        "stock_counts",
        ["company_id", "entered_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_counts_company_id_revision"),
        "stock_counts",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_counts_member_id_date"), "stock_counts", ["member_id", "date"], unique=False
    )
    op.create_table(
        "audit_lines",
        sa.Column("audit_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("product_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("in_stock", sa.Boolean(), nullable=False),
        sa.Column("facings", sa.Integer(), nullable=False),
        sa.Column("shelf_price", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["audit_id"], ["audits.id"], name=op.f("fk_audit_lines_audit_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_audit_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("audit_id", "position"),
    )
    op.create_table(
        "order_lines",
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("product_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("tax_pct", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("catalog_entry", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_lines_product_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "position"),
    )
    op.create_table(
        "stock_count_lines",
        sa.Column("stock_count_id", sa.BINARY(16), nullable=False),
        sa.Column("product_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("expected_qty", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_stock_count_lines_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["stock_count_id"],
            ["stock_counts.id"],
            name=op.f("fk_stock_count_lines_stock_count_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("stock_count_id", "product_id"),
    )


def downgrade() -> None:
    op.drop_table("stock_count_lines")
    op.drop_table("order_lines")
    op.drop_table("audit_lines")
    op.drop_table("stock_counts")
    op.drop_table("payments")
    op.drop_table("orders")
    op.drop_table("audits")
    op.drop_table("visits")
    op.drop_table("task_comments")
    op.drop_table("media_attachments")
    op.drop_table("field_reports")
    op.drop_table("tombstones")
    op.drop_table("tasks")
    op.drop_table("targets")
    op.drop_table("schedules")
    op.drop_table("pings")
    op.drop_table("notifications")
    op.drop_table("media")
    op.drop_table("latest_positions")
    op.drop_table("invitations")
    op.drop_table("idempotent_responses")
    op.drop_table("expenses")
    op.drop_table("erasure_jobs")
    op.drop_table("deletion_requests")
    op.drop_table("daily_totals")
    op.drop_table("daily_product_sales")
    op.drop_table("clients")
    op.drop_table("attendance")
    op.drop_table("members")
    op.drop_table("territories")
    op.drop_table("revision_counters")
    op.drop_table("refresh_tokens")
    op.drop_table("products")
    op.drop_table("password_resets")
    op.drop_table("audit_templates")
    op.drop_table("revoked_sign_ins")
    op.drop_table("company_daily_totals")
    op.drop_table("companies")
    op.drop_table("accounts")

"""Create the tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "banners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("alt_text", sa.Text(), nullable=False),
        sa.Column("link_url", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_banners")),
    )
    op.create_table(
        "checkouts",
        sa.Column("account_token", sa.Uuid(), nullable=False),
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("account_token", name=op.f("pk_checkouts")),
    )
    with op.batch_alter_table("checkouts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_checkouts_created_at"), ["created_at"], unique=False)

    op.create_table(
        "operators",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("session_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
        sa.UniqueConstraint("session_token", name=op.f("uq_operators_session_token")),
    )
    op.create_table(
        "processed_notifications",
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="storename", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("notification_id", sa.Text(), nullable=False),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint(
            "store", "notification_id", name=op.f("pk_processed_notifications")
        ),
    )
    with op.batch_alter_table("processed_notifications", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_processed_notifications_processed_at"), ["processed_at"], unique=False
        )

    op.create_table(
        "restore_codes",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("window_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_code_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", name=op.f("pk_restore_codes")),
    )
    with op.batch_alter_table("restore_codes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_restore_codes_expires_at"), ["expires_at"], unique=False
        )

    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="storename", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("subscription_ref", sa.Text(), nullable=False),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("replaced_ref", sa.Text(), nullable=True),
        sa.Column("install_id", sa.Uuid(), nullable=True),
        sa.Column("customer_ref", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "none",
                "active",
                "grace",
                "expired",
                name="entitlementstatus",
                native_enum=False,
                length=16,
            ),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum("monthly", "annual", name="plan", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_renews", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "subscription_ref",
            "store",
            "is_sandbox",
            name=op.f("uq_subscriptions_subscription_ref"),
        ),
    )
    with op.batch_alter_table("subscriptions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_subscriptions_email"),
            ["email"],
            unique=False,
            sqlite_where=sa.text("email IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_subscriptions_install_id"),
            ["install_id"],
            unique=False,
            sqlite_where=sa.text("install_id IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_subscriptions_replaced_ref"),
            ["replaced_ref"],
            unique=False,
            sqlite_where=sa.text("replaced_ref IS NOT NULL"),
        )
        batch_op.create_index(
            batch_op.f("ix_subscriptions_status"), ["status", "current_period_end"], unique=False
        )

    op.create_table(
        "install_links",
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_install_links_subscription_id")
        ),
        sa.PrimaryKeyConstraint("install_id", "subscription_id", name=op.f("pk_install_links")),
    )
    with op.batch_alter_table("install_links", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_install_links_subscription_id"), ["subscription_id"], unique=False
        )

    op.create_table(
        "subscription_events",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "notification",
                "purchase",
                "recheck",
                "operator_recheck",
                "replacement",
                "restore",
                "email_correction",
                "email_erasure",
                name="eventkind",
                native_enum=False,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "none",
                "active",
                "grace",
                "expired",
                name="entitlementstatus",
                native_enum=False,
                length=16,
            ),
            nullable=False,
        ),
        sa.Column(
            "plan",
            sa.Enum("monthly", "annual", name="plan", native_enum=False, length=16),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_renews", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_events_subscription_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscription_events")),
    )
    with op.batch_alter_table("subscription_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_subscription_events_subscription_id"), ["subscription_id"], unique=False
        )


def downgrade() -> None:
    with op.batch_alter_table("subscription_events", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_subscription_events_subscription_id"))

    op.drop_table("subscription_events")
    with op.batch_alter_table("install_links", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_install_links_subscription_id"))

    op.drop_table("install_links")
    with op.batch_alter_table("subscriptions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_subscriptions_status"))
        batch_op.drop_index(batch_op.f("ix_subscriptions_replaced_ref"))
        batch_op.drop_index(batch_op.f("ix_subscriptions_install_id"))
        batch_op.drop_index(batch_op.f("ix_subscriptions_email"))

    op.drop_table("subscriptions")
    with op.batch_alter_table("restore_codes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_restore_codes_expires_at"))

    op.drop_table("restore_codes")
    with op.batch_alter_table("processed_notifications", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_processed_notifications_processed_at"))

    op.drop_table("processed_notifications")
    op.drop_table("operators")
    with op.batch_alter_table("checkouts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_checkouts_created_at"))

    op.drop_table("checkouts")
    op.drop_table("banners")

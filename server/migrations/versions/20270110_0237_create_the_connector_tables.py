"""create the connector tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "91adf6d34125"
down_revision = "b164235e2282"


def upgrade() -> None:
    op.create_table(
        "connectors",
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("key_created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("key_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("endpoint_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("endpoint_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_import_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_import_rejection_count", sa.Integer(), nullable=False),
        sa.Column("last_export_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("scanned_rev", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_connectors_practice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("practice_id", name=op.f("pk_connectors")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_connectors_key_hash")),
    )
    op.create_table(
        "export_items",
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "practice",
                "practitioner",
                "patient",
                "carePlanItem",
                "visit",
                "visitSeries",
                "note",
                "document",
                "medicalPhoto",
                "measurement",
                "conflict",
                name="entityname",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("delivered_version", sa.Integer(), nullable=False),
        sa.Column("confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("failure_status_code", sa.Integer(), nullable=True),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_export_items_practice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("practice_id", "entity", "entity_id", name=op.f("pk_export_items")),
        sa.UniqueConstraint("export_id", name=op.f("uq_export_items_export_id")),
    )
    op.create_index(
        "ix_export_items_unconfirmed",
        "export_items",
        ["practice_id", "received_at"],
        unique=False,
        postgresql_where=sa.text("confirmed_at IS NULL"),
    )
    op.create_table(
        "import_links",
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "practice",
                "practitioner",
                "patient",
                "carePlanItem",
                "visit",
                "visitSeries",
                "note",
                "document",
                "medicalPhoto",
                "measurement",
                "conflict",
                name="entityname",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("imported_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_import_links_practice_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("practice_id", "entity", "entity_id", name=op.f("pk_import_links")),
    )


def downgrade() -> None:
    op.drop_table("import_links")
    op.drop_index(
        "ix_export_items_unconfirmed",
        table_name="export_items",
        postgresql_where=sa.text("confirmed_at IS NULL"),
    )
    op.drop_table("export_items")
    op.drop_table("connectors")

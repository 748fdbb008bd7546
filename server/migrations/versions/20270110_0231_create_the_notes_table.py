"""Create the notes table"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "b44fa49e2886"
down_revision = "128370869871"


def upgrade() -> None:
    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rev", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("field_writes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("practice_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("for_next_visit", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("acknowledged_by_visit_id", sa.Uuid(), nullable=True),
        sa.Column(
            "export_state",
            sa.Enum("pending", "exported", name="exportstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "acknowledged_by_visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_notes_practice_id_acknowledged_by_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "author_id"],
            ["practitioners.practice_id", "practitioners.id"],
            name=op.f("fk_notes_practice_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "patient_id"],
            ["patients.practice_id", "patients.id"],
            name=op.f("fk_notes_practice_id_patient_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id", "visit_id"],
            ["visits.practice_id", "visits.id"],
            name=op.f("fk_notes_practice_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["practice_id"],
            ["practices.id"],
            name=op.f("fk_notes_practice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("practice_id", "id", name=op.f("pk_notes")),
    )
    op.create_index(op.f("ix_notes_practice_id_rev"), "notes", ["practice_id", "rev"], unique=False)
    op.create_index(
        op.f("ix_notes_practice_id_visit_id"), "notes", ["practice_id", "visit_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_notes_practice_id_visit_id"), table_name="notes")
    op.drop_index(op.f("ix_notes_practice_id_rev"), table_name="notes")
    op.drop_table("notes")

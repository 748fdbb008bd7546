"""Add the address tables"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "d8e8c9b3a148"
down_revision = "b44fa49e2886"


def upgrade() -> None:
    op.create_table(
        "address_localities",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("insee_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("postcode", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("former_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address_localities")),
    )
    op.create_index(
        op.f("ix_address_localities_insee_code"), "address_localities", ["insee_code"], unique=False
    )
    op.create_table(
        "address_streets",
        sa.Column("locality_id", sa.Integer(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("house_numbers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["locality_id"],
            ["address_localities.id"],
            name=op.f("fk_address_streets_locality_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("locality_id", "name", name=op.f("pk_address_streets")),
    )
    op.add_column(
        "patients", sa.Column("located_address", sqlmodel.sql.sqltypes.AutoString(), nullable=True)
    )


def downgrade() -> None:
    op.drop_column("patients", "located_address")
    op.drop_table("address_streets")
    op.drop_index(op.f("ix_address_localities_insee_code"), table_name="address_localities")
    op.drop_table("address_localities")

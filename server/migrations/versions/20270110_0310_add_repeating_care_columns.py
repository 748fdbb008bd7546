"""Add the repeating care columns"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "5c1f7e0a94b2"
down_revision = "91adf6d34125"


def upgrade() -> None:
    op.add_column(
        "care_plan_items", sa.Column("instructions_changed_at", sa.DateTime(timezone=True))
    )
    for name, default in (("earlier_rules", "[]"), ("kept_orders", "{}")):
        op.add_column(
            "visit_series", sa.Column(name, JSONB, nullable=False, server_default=default)
        )
        op.alter_column("visit_series", name, server_default=None)


def downgrade() -> None:
    op.drop_column("visit_series", "kept_orders")
    op.drop_column("visit_series", "earlier_rules")
    op.drop_column("care_plan_items", "instructions_changed_at")

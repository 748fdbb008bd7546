"""Add the member review flag"""

import sqlalchemy as sa
from alembic import op

revision = "b83d2c61f7a9"
down_revision = "5c1f7e0a94b2"


def upgrade() -> None:
    op.add_column(
        "practices",
        sa.Column("needs_member_review", sa.Boolean, nullable=False, server_default=sa.false()),
    )
    op.alter_column("practices", "needs_member_review", server_default=None)


def downgrade() -> None:
    op.drop_column("practices", "needs_member_review")

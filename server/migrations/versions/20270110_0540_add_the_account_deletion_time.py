"""Add the account deletion time"""

import sqlalchemy as sa
from alembic import op

revision = "4e9a07c3d215"
down_revision = "b83d2c61f7a9"


def upgrade() -> None:
    op.add_column("practitioners", sa.Column("account_deleted_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("practitioners", "account_deleted_at")

"""Add the visit comment"""

import sqlalchemy as sa
from alembic import op

revision = "c71b5e28a6f0"
down_revision = "4e9a07c3d215"


def upgrade() -> None:
    op.add_column("visits", sa.Column("comment", sa.String))


def downgrade() -> None:
    op.drop_column("visits", "comment")

"""Applies the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def migrate_database() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")

"""The suite runs on a database of its own, which it creates, migrates and drops.

DATABASE_URL names the PostgreSQL server. Each module in `tests/fixtures/` is loaded as a plugin.
"""

import os
import secrets
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlmodel import SQLModel

from tournelle.database import create_session, get_engine
from tournelle.main import create_app
from tournelle.migration import migrate_database

pytest.register_assert_rewrite("tests.fixtures")
pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in Path(__file__).parent.glob("fixtures/[!_]*.py")
]

SERVER_URL = make_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
).set(drivername="postgresql+psycopg", database="postgres")
DATABASE_NAME = f"tournelle_test_{secrets.token_hex(6)}"
MEDIA_DIRECTORY = TemporaryDirectory(prefix="tournelle_test_")

os.environ["DATABASE_URL"] = SERVER_URL.set(database=DATABASE_NAME).render_as_string(False)
os.environ["MAIL_FROM"] = "no-reply@example.com"
os.environ["MEDIA_DIRECTORY"] = MEDIA_DIRECTORY.name
os.environ["REDIS_KEY_PREFIX"] = f"{DATABASE_NAME}:"
os.environ["SECRET_KEY"] = secrets.token_hex(32)
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")


@pytest.fixture(scope="session")
def migrated_engine():
    server = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with server.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {DATABASE_NAME}"))
    try:
        migrate_database()
        yield get_engine()
    finally:
        get_engine().dispose()
        with server.connect() as connection:
            connection.execute(text(f"DROP DATABASE {DATABASE_NAME} WITH (FORCE)"))


@pytest.fixture
def engine(migrated_engine):
    """The engine of an empty database. Tests really commit, so the tables are emptied after."""
    yield migrated_engine
    with migrated_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def session(engine):
    with create_session() as session:
        yield session


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture
def client(app, engine):
    """An HTTP client without credentials, on a started application."""
    with TestClient(app) as client:
        yield client
    app.dependency_overrides.clear()

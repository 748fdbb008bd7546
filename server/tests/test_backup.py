import os
import subprocess
import sys

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests import factories


def run_command(*arguments, **environment):
    return subprocess.run(
        [sys.executable, "-c", "from tournelle.cli import app; app()", *map(str, arguments)],
        env=os.environ | {name: str(value) for name, value in environment.items()},
        capture_output=True,
        text=True,
    )


@pytest.fixture
def empty_engine(engine):
    database_name = f"{engine.url.database}_restored"
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        yield create_engine(engine.url.set(database=database_name), poolclass=NullPool)
        connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture
def backup_directory(session, practice, nurse_client, tmp_path):
    """A backup with one patient, one signed-in device and one image."""
    factories.create_patient(session, practice, last_name="Cœur")
    (tmp_path / "media/practice").mkdir(parents=True)
    (tmp_path / "media/practice/page-01.jpg").write_bytes(b"page")
    result = run_command("backup", tmp_path / "backup", MEDIA_DIRECTORY=tmp_path / "media")
    result.check_returncode()
    return tmp_path / "backup"


@pytest.fixture
def restored_connection(backup_directory, empty_engine, tmp_path):
    run_command(
        "restore",
        backup_directory,
        DATABASE_URL=empty_engine.url.render_as_string(hide_password=False),
        MEDIA_DIRECTORY=tmp_path / "restored-media",
    ).check_returncode()
    with empty_engine.connect() as connection:
        yield connection


def test_restore_brings_back_the_records_and_the_images(restored_connection, tmp_path):
    assert restored_connection.scalar(text("SELECT last_name FROM patients")) == "Cœur"
    assert (tmp_path / "restored-media/practice/page-01.jpg").read_bytes() == b"page"


def test_restore_signs_every_device_out(restored_connection):
    assert restored_connection.scalars(text("SELECT session_id FROM devices")).all() == [None]


def test_restore_refuses_a_database_that_is_not_empty(backup_directory):
    result = run_command("restore", backup_directory)

    assert result.returncode == 1
    assert "is not empty" in result.stderr


def test_backup_never_overwrites_a_directory(tmp_path):
    result = run_command("backup", tmp_path)

    assert result.returncode == 1
    assert "already exists" in result.stderr

"""The operator commands that back up and restore the database together with the media files."""

import os
import shutil
import subprocess
from pathlib import Path

import typer
from sqlalchemy import inspect, make_url

from tournelle.accounts.invalidation import invalidate_tokens
from tournelle.config import get_settings
from tournelle.database import get_engine
from tournelle.migration import migrate_database

DUMP_FILE_NAME = "database.dump"
MEDIA_DIRECTORY_NAME = "media"

app = typer.Typer()


@app.command("backup")
def create_backup(output_directory: Path) -> None:
    """Save the database and the media in OUTPUT_DIRECTORY, which must be new. The API may run."""
    if output_directory.exists():
        raise SystemExit(f"output_directory {output_directory} already exists")
    # Only a finished backup gets the final name.
    partial_directory = output_directory.with_name(f"{output_directory.name}.partial")
    shutil.rmtree(partial_directory, ignore_errors=True)
    partial_directory.mkdir(mode=0o700, parents=True)
    # The dump comes first: a file is stored before its row says so, and then never changes.
    run_postgres_tool("pg_dump", "--format=custom", f"--file={partial_directory / DUMP_FILE_NAME}")
    copy_media(get_settings().media_directory, partial_directory / MEDIA_DIRECTORY_NAME)
    os.sync()
    partial_directory.rename(output_directory)
    typer.echo(f"Saved the backup in {output_directory}")


@app.command("restore")
def restore_backup(backup_directory: Path) -> None:
    """With the API stopped, load BACKUP_DIRECTORY into an empty database and end all sessions."""
    dump_path = backup_directory / DUMP_FILE_NAME
    if not dump_path.is_file():
        raise SystemExit(f"backup_directory {backup_directory} has no {DUMP_FILE_NAME}")
    if inspect(get_engine()).get_table_names():
        raise SystemExit("The database at DATABASE_URL is not empty: create a new one to restore")
    copy_media(backup_directory / MEDIA_DIRECTORY_NAME, get_settings().media_directory)
    run_postgres_tool(
        "pg_restore", "--single-transaction", "--no-owner", "--no-acl", str(dump_path)
    )
    migrate_database()
    typer.echo(f"Restored {backup_directory}")
    invalidate_tokens()


def copy_media(source_directory: Path, target_directory: Path) -> None:
    source_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    temporary_files = shutil.ignore_patterns("*.tmp")
    try:
        shutil.copytree(
            source_directory, target_directory, ignore=temporary_files, dirs_exist_ok=True
        )
    except shutil.Error as error:
        # A job may erase the files of a deleted item during the copy.
        if any(Path(source).exists() for source, _target, _reason in error.args[0]):
            raise


def run_postgres_tool(program: str, *arguments: str) -> None:
    """Run `program` on DATABASE_URL. The password stays out of the process list."""
    if shutil.which(program) is None:
        raise SystemExit(f"{program} is not on PATH: install PostgreSQL's client tools")
    url = make_url(get_settings().database_url).set(drivername="postgresql")
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    public_url = url._replace(password=None).render_as_string()
    result = subprocess.run([program, f"--dbname={public_url}", *arguments], env=environment)
    if result.returncode != 0:
        raise SystemExit(f"{program} exited with status {result.returncode}")

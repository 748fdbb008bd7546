"""Operator commands: `tournelle --help`."""

import json
from pathlib import Path

import typer
from sqlalchemy.exc import OperationalError

from tournelle.accounts.commands import app as account_commands
from tournelle.accounts.invalidation import app as invalidation_commands
from tournelle.backup import app as backup_commands
from tournelle.connector.commands import app as connector_commands
from tournelle.geocoding.commands import load_addresses
from tournelle.main import create_app
from tournelle.migration import migrate_database
from tournelle.practices.commands import app as practice_commands

# Local variables in a traceback could hold secrets or patient data.
app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(account_commands)
app.add_typer(practice_commands)
app.add_typer(backup_commands)
app.add_typer(invalidation_commands)
app.add_typer(connector_commands, name="connector")
app.command("load-addresses")(load_addresses)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    try:
        migrate_database()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Cannot migrate the database at DATABASE_URL: {reason}") from None


@app.command("export-openapi")
def export_openapi(path: Path) -> None:
    """Write the API's OpenAPI document to PATH."""
    document = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    path.write_text(f"{document}\n", encoding="utf-8")

"""Operator commands: `tournelle connector --help`."""

from pathlib import Path
from typing import Annotated
from uuid import UUID

import httpx
import typer
from sqlmodel import Session

from tournelle.connector.access import set_endpoint
from tournelle.connector.imports.report import describe_problem
from tournelle.connector.imports.service import MAX_IMPORT_BYTES, import_file
from tournelle.connector.problems import FileError
from tournelle.database import create_session
from tournelle.practices.models import Practice

app = typer.Typer(no_args_is_help=True, help="Link a practice to its software.")


def _check_practice(session: Session, practice_id: UUID) -> None:
    if session.get(Practice, practice_id) is None:
        raise SystemExit(f"No practice has the id {practice_id}")


@app.command("import")
def run_import(
    practice_id: UUID,
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Write nothing.")] = False,
) -> None:
    """Import a FHIR R4, CSV or XLSX file. Print the report; exit with 1 if anything is rejected."""
    if path.stat().st_size > MAX_IMPORT_BYTES:
        raise SystemExit(f"{path} exceeds {MAX_IMPORT_BYTES} bytes")
    with create_session() as session:
        _check_practice(session, practice_id)
        try:
            report = import_file(
                session, practice_id=practice_id, content=path.read_bytes(), is_dry_run=is_dry_run
            )
        except FileError as error:
            problem = describe_problem(error.problem).model_dump_json(exclude_none=True)
            raise SystemExit(f"{path} is refused: {problem}") from None
    typer.echo(report.model_dump_json(indent=2, exclude_none=True))
    raise typer.Exit(1 if report.rejection_count else 0)


@app.command("set-endpoint")
def set_hosted_endpoint(
    practice_id: UUID,
    url: str,
    token: Annotated[str, typer.Option(envvar="ENDPOINT_TOKEN", prompt=True, hide_input=True)] = "",
) -> None:
    """Post the practice's exports to the HTTPS address URL, with the bearer token if any."""
    try:
        endpoint = httpx.URL(url)
    except httpx.InvalidURL as error:
        raise SystemExit(f"URL is invalid: {error}") from None
    if endpoint.scheme != "https" or not endpoint.host:
        raise SystemExit("URL must start with https://")
    with create_session() as session:
        _check_practice(session, practice_id)
        set_endpoint(session, practice_id=practice_id, url=url, token=token.strip() or None)


@app.command("remove-endpoint")
def remove_hosted_endpoint(practice_id: UUID) -> None:
    """Stop posting the practice's exports. They wait for a caller with the practice key."""
    with create_session() as session:
        _check_practice(session, practice_id)
        set_endpoint(session, practice_id=practice_id, url=None, token=None)

"""Operator commands for practices."""

from uuid import UUID

import typer
from sqlmodel import col, select

from tournelle.accounts.commands import get_account
from tournelle.accounts.notifications import list_coordinator_accounts
from tournelle.database import create_session
from tournelle.errors import TournelleError
from tournelle.practices.members import activate_member, get_practitioner
from tournelle.practices.models import Practice
from tournelle.practices.service import join_practice
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

app = typer.Typer()


@app.command("list-practices")
def list_practices() -> None:
    """Print the id, name and coordinators of each practice."""
    with create_session() as session:
        for practice in session.exec(select(Practice).order_by(col(Practice.name))).all():
            coordinators = list_coordinator_accounts(session, practice_id=practice.id)
            emails = ", ".join(account.email for account in coordinators)
            typer.echo(f"{practice.id}\t{practice.name!r}\t{emails}")


@app.command("add-coordinator")
def add_coordinator(practice_id: UUID, email: str) -> None:
    """Make an account a coordinator of a practice whose coordinators are unreachable."""
    with create_session() as session:
        practice = session.get(Practice, practice_id)
        if practice is None:
            raise SystemExit(f"No practice has the id {practice_id}")
        try:
            joined, _ = join_practice(
                session, account=get_account(session, email), practice=practice
            )
        except TournelleError as error:
            raise SystemExit(error.message) from None
        with open_writer(session, practice_id=practice_id) as writer:
            practitioner = get_practitioner(writer, joined.id)
            activate_member(writer, practitioner, author=Author())
            values = {"can_plan": True, "access_end_date": None}
            writer.update_row(practitioner, values, author=Author())
        session.commit()
    typer.echo(f"{email} is a coordinator of {practice.name!r}")

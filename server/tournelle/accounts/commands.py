"""Operator commands for accounts and practices."""

from typing import Annotated
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import delete
from sqlmodel import Session, col, select

from tournelle.accounts import service
from tournelle.accounts.devices import revoke_device
from tournelle.accounts.models import Account, Device, EmailCode
from tournelle.accounts.notifications import list_coordinator_accounts
from tournelle.accounts.schemas import Email, NewPassword
from tournelle.accounts.sessions import end_sessions
from tournelle.connector.access import revoke_all_keys
from tournelle.database import create_session
from tournelle.errors import ServiceUnavailableError, TournelleError
from tournelle.mail.tasks import enqueue_task, send_mail
from tournelle.practices.members import activate_member, get_practitioner
from tournelle.practices.models import Practice
from tournelle.practices.service import join_practice
from tournelle.schemas import Name
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

app = typer.Typer()

PasswordPrompt = Annotated[
    str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)
]


@app.command("create-account")
def create_account(email: str, display_name: str, password: PasswordPrompt) -> None:
    """Create an account without mailing a verification code."""
    email = validate_argument("EMAIL", TypeAdapter(Email), email)
    with create_session() as session:
        if service.find_account(session, email=email):
            raise SystemExit(f"{email} already has an account")
        service.create_account(
            session,
            email=email,
            password=validate_argument("password", TypeAdapter(NewPassword), password),
            display_name=validate_argument("DISPLAY_NAME", TypeAdapter(Name), display_name),
        )
        session.commit()
    typer.echo(f"Created the account of {email}")


@app.command("set-password")
def set_password(email: str, password: PasswordPrompt) -> None:
    """Replace an account's password and sign its devices out."""
    password = validate_argument("password", TypeAdapter(NewPassword), password)
    with create_session() as session:
        service.set_password(session, account=get_account(session, email), password=password)
        session.commit()
    typer.echo(f"Changed the password of {email}")


@app.command("revoke-devices")
def revoke_devices(email: str) -> None:
    """Revoke every device of an account. Each erases its cache when it next connects."""
    with create_session() as session:
        account = get_account(session, email)
        devices = session.exec(select(Device).where(Device.account_id == account.id)).all()
        for device in devices:
            revoke_device(session, device)
        session.commit()
    typer.echo(f"Revoked {len(devices)} devices of {email}")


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


@app.command("invalidate-tokens")
def invalidate_tokens() -> None:
    """After a restore: sign every device out, and ask coordinators to review their members."""
    with create_session() as session:
        device_count = end_sessions(session)
        session.exec(delete(EmailCode))
        revoke_all_keys(session)
        session.commit()
        flag_member_reviews(session)
        typer.echo(f"Signed out {device_count} devices, and revoked the practice keys")
        try:
            mail_count = mail_member_reviews(session)
        except ServiceUnavailableError as error:
            typer.echo(f"{error.message}: coordinators get the review request in the app only")
            return
    typer.echo(f"Asked {mail_count} coordinators to review their members")


def flag_member_reviews(session: Session) -> None:
    for practice in session.exec(select(Practice)).all():
        with open_writer(session, practice_id=practice.id) as writer:
            writer.update_row(practice, {"needs_member_review": True}, author=Author())
        session.commit()


def mail_member_reviews(session: Session) -> int:
    mail_count = 0
    for practice in session.exec(select(Practice)).all():
        for account in list_coordinator_accounts(session, practice_id=practice.id):
            values = {"practice_name": practice.name}
            enqueue_task(send_mail, account.email, account.language, "review_members", values)
            mail_count += 1
    return mail_count


def get_account(session: Session, email: str) -> Account:
    account = service.find_account(session, email=email)
    if account is None:
        raise SystemExit(f"{email} has no account")
    return account


def validate_argument(name: str, adapter: TypeAdapter[str], value: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise SystemExit(f"Invalid {name}: {error.errors()[0]['msg']}") from None

"""Operator commands for accounts."""

from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError
from sqlmodel import Session, select

from tournelle.accounts import service
from tournelle.accounts.devices import revoke_device
from tournelle.accounts.models import Account, Device
from tournelle.accounts.schemas import Email, NewPassword
from tournelle.database import create_session
from tournelle.schemas import Name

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

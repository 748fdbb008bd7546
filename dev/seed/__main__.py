"""Seeds the database at DATABASE_URL: `python -m dev.seed --help`."""

import json
import secrets
from typing import Annotated

import typer
from sqlmodel import Session, select

from dev.seed.members import LOGINS, Team, create_accounts, create_team
from dev.seed.rounds import seed_rounds
from tournelle.accounts.service import find_account
from tournelle.clock import get_civil_date, get_current_time
from tournelle.database import create_session
from tournelle.practices.models import Practice, Practitioner
from tournelle.practices.service import create_practice
from tournelle.sync.writer import open_writer

NURSE_COUNT = 3

app = typer.Typer(pretty_exceptions_enable=False)


def create_development_practices(session: Session) -> None:
    *team_accounts, other_account = create_accounts(session, LOGINS.accounts, language="fr")
    create_team(session, team_accounts, time_zone="Europe/Paris", join_code=LOGINS.join_code)
    create_practice(
        session,
        account=other_account,
        name="Cabinet du Lagon",
        time_zone="Indian/Reunion",
        phone_region="RE",
        postcode="97434",
    )


def read_development_team(session: Session) -> Team:
    statement = select(Practitioner)
    nurses = [
        session.exec(statement.where(Practitioner.email == login.email)).all()[0]
        for login in LOGINS.accounts[:NURSE_COUNT]
    ]
    return Team(session.get_one(Practice, nurses[0].practice_id), nurses)


def seed_team_rounds(session: Session, team: Team) -> None:
    with open_writer(session, practice_id=team.practice.id) as writer:
        seed_rounds(writer, practice=team.practice, nurses=team.practitioners[:NURSE_COUNT])


@app.command("development")
def seed_development_practice() -> None:
    """Create the logins of dev/accounts.json once, and the rounds of the days around today."""
    with create_session() as session:
        if find_account(session, email=LOGINS.accounts[0].email) is None:
            create_development_practices(session)
        seed_team_rounds(session, read_development_team(session))
        session.commit()


@app.command("test")
def seed_test_practice(
    time_zone: str, has_rounds: Annotated[bool, typer.Option("--seeded/--empty")] = False
) -> None:
    """Create a practice with addresses of its own, and print it as JSON."""
    domain = f"@{secrets.token_hex(3)}."
    logins = [
        login.model_copy(update={"email": login.email.replace("@", domain)})
        for login in LOGINS.accounts
        if login.account_type != "otherPractice"
    ]
    with create_session() as session:
        accounts = create_accounts(session, logins, language="en")
        team = create_team(session, accounts, time_zone=time_zone)
        if has_rounds:
            seed_team_rounds(session, team)
        session.commit()

    coordinator, *practitioners, invited, inactive = (
        {"email": login.email, "password": login.password, "practitionerId": practitioner.id}
        for login, practitioner in zip(logins, team.practitioners, strict=True)
    )
    description = {
        "id": team.practice.id,
        "joinCode": team.practice.join_code,
        "timeZone": time_zone,
        "today": get_civil_date(get_current_time(), time_zone),
        "coordinator": coordinator,
        "practitioners": practitioners,
        "invited": invited,
        "inactive": inactive,
    }
    typer.echo(json.dumps(description, default=str))


app()

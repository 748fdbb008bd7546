"""An HTTP service that gives each test or benchmark a practice of its own."""

import secrets
from typing import Any

from fastapi import FastAPI

from dev.seed.members import LOGINS, create_accounts, create_team
from dev.seed.rounds import seed_rounds
from tournelle.clock import get_civil_date, get_current_time
from tournelle.database import create_session

app = FastAPI()


@app.post("/practices")
def create_test_practice(time_zone: str, has_rounds: bool) -> dict[str, Any]:
    """Create the team of `dev/accounts.json` under addresses that no other practice has."""
    subdomain = f"@{secrets.token_hex(3)}."
    logins = [
        login.model_copy(update={"email": login.email.replace("@", subdomain)})
        for login in LOGINS.accounts
        if login.account_type != "otherPractice"
    ]
    with create_session() as session:
        accounts = create_accounts(session, logins, language="en")
        team = create_team(session, accounts, time_zone=time_zone)
        if has_rounds:
            seed_rounds(session, team)
        session.commit()

    coordinator, *practitioners, invited, inactive = (
        {"email": login.email, "password": login.password, "practitionerId": practitioner.id}
        for login, practitioner in zip(logins, team.practitioners, strict=True)
    )
    return {
        "id": team.practice.id,
        "joinCode": team.practice.join_code,
        "timeZone": time_zone,
        "today": get_civil_date(get_current_time(), time_zone),
        "coordinator": coordinator,
        "practitioners": practitioners,
        "invited": invited,
        "inactive": inactive,
    }

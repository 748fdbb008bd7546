"""Seeds the database at DATABASE_URL for `npm run dev`. It can run again on any day."""

import json
from pathlib import Path

from sqlmodel import Session, select

from dev.seed.media import seed_media
from dev.seed.members import LOGINS, Team, create_accounts, create_team
from dev.seed.rounds import NURSE_COUNT, seed_rounds
from dev.seed.series import seed_series
from tournelle.accounts.service import find_account
from tournelle.connector.access import set_key
from tournelle.database import create_session
from tournelle.practices.models import Practice, Practitioner
from tournelle.practices.service import create_practice

PRACTICE_KEY_PATH = Path(__file__).parents[1] / "practiceSoftware/key.json"


def create_practices(session: Session) -> None:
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


def read_team(session: Session) -> Team:
    nurses = [
        session.exec(select(Practitioner).where(Practitioner.email == login.email)).all()[0]
        for login in LOGINS.accounts[:NURSE_COUNT]
    ]
    return Team(session.get_one(Practice, nurses[0].practice_id), nurses)


def seed_database() -> None:
    with create_session() as session:
        if find_account(session, email=LOGINS.accounts[0].email) is None:
            create_practices(session)
        team = read_team(session)
        seed_rounds(session, team)
        seed_series(session, team)
        seed_media(session, team.practice)
        session.commit()
        key = json.loads(PRACTICE_KEY_PATH.read_text())["key"]
        set_key(session, practice_id=team.practice.id, key=key)


seed_database()

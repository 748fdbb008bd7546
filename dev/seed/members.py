"""Creates the practices and the accounts of the logins in `dev/accounts.json`."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pwdlib.hashers.argon2 import Argon2Hasher
from sqlmodel import Session

from tournelle.accounts.models import Account
from tournelle.languages import Language
from tournelle.practices.invitations import invite_member
from tournelle.practices.models import Practice, Practitioner
from tournelle.practices.service import create_practice, join_practice
from tournelle.schemas import ApiModel
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

# In the order of the logins.
DISPLAY_NAMES = [
    "Camille Durand",
    "Léa Martin",
    "Karim Diallo",
    "Inès Robert",
    "Bruno Faure",
    "Maëlle Payet",
]
# The French regulator reserves the numbers that start with 06 39 98 for fiction.
PHONE_PREFIX = "+3363998000"


class Login(ApiModel):
    email: str
    password: str
    account_type: str


class Logins(ApiModel):
    join_code: str
    accounts: list[Login]


LOGINS = Logins.model_validate_json((Path(__file__).parent.parent / "accounts.json").read_bytes())


@dataclass(frozen=True)
class Team:
    practice: Practice
    # In the order of the logins.
    practitioners: list[Practitioner]


@cache
def get_password_hash(password: str) -> str:
    """Hash with the lowest cost, since these passwords are public and tests sign in often."""
    return Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1).hash(password)


def create_accounts(session: Session, logins: list[Login], *, language: Language) -> list[Account]:
    accounts = [
        Account(
            email=login.email,
            password_hash=get_password_hash(login.password),
            display_name=display_name,
            language=language,
        )
        for login, display_name in zip(logins, DISPLAY_NAMES, strict=False)
    ]
    session.add_all(accounts)
    session.flush()
    return accounts


def create_team(
    session: Session, accounts: list[Account], *, time_zone: str, join_code: str | None = None
) -> Team:
    """Create a practice of three nurses, an invited one and a deactivated one."""
    coordinator_account, *nurse_accounts, invited_account, inactive_account = accounts
    practice, coordinator = create_practice(
        session,
        account=coordinator_account,
        name="Cabinet des Lilas",
        time_zone=time_zone,
        postcode="44000",
        join_code=join_code,
    )
    author = Author(practitioner_id=coordinator.id)
    with open_writer(session, practice_id=practice.id) as writer:
        practitioners = [coordinator] + [
            invite_member(
                writer, email=account.email, display_name=account.display_name, author=author
            )
            for account in [*nurse_accounts, invited_account, inactive_account]
        ]
    for account in [*nurse_accounts, inactive_account]:
        join_practice(session, account=account, practice=practice)
    with open_writer(session, practice_id=practice.id) as writer:
        for index, practitioner in enumerate(practitioners):
            writer.update_row(practitioner, {"phone": f"{PHONE_PREFIX}{index}"}, author=author)
        writer.update_row(practitioners[-1], {"active": False}, author=author)
    return Team(practice, practitioners)

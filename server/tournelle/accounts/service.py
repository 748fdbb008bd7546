"""The creation of accounts and the check of their credentials. The caller commits."""

from sqlmodel import Session, select

from tournelle.accounts.models import Account
from tournelle.accounts.passwords import hash_password, verify_password
from tournelle.errors import ErrorCode, UnauthorizedError
from tournelle.languages import DEFAULT_LANGUAGE, Language


def find_account(session: Session, *, email: str) -> Account | None:
    return session.exec(select(Account).where(Account.email == email.lower())).first()


def create_account(
    session: Session,
    *,
    email: str,
    password: str,
    display_name: str,
    language: Language = DEFAULT_LANGUAGE,
) -> Account:
    """Create the account of an address that the caller has verified."""
    account = Account(
        email=email.lower(),
        password_hash=hash_password(password),
        display_name=display_name,
        language=language,
    )
    session.add(account)
    session.flush()
    return account


def authenticate_account(session: Session, *, email: str, password: str) -> Account:
    """An unknown `email` and a wrong `password` give the same error in the same time."""
    account = find_account(session, email=email)
    is_match = verify_password(password, account.password_hash if account else None)
    if account is None or not is_match:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "Wrong email or password")
    return account

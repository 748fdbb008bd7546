"""Accounts and their passwords. The caller commits."""

from uuid import UUID

from sqlmodel import Session, col, select

from tournelle.accounts.models import Account, Device
from tournelle.accounts.passwords import hash_password, verify_password
from tournelle.accounts.sessions import end_sessions
from tournelle.errors import ErrorCode, ForbiddenError, UnauthorizedError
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


def confirm_password(account: Account, password: str) -> None:
    """Raise 403 on a mismatch. A 401 would make the app refresh its tokens."""
    if not verify_password(password, account.password_hash):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "The current password is wrong")


def set_password(
    session: Session, *, account: Account, password: str, kept_device_id: UUID | None = None
) -> None:
    """Replace the password, and sign out every device except `kept_device_id`."""
    account.password_hash = hash_password(password)
    end_sessions(session, col(Device.account_id) == account.id, col(Device.id) != kept_device_id)

"""Mailed codes that prove control of an address: expiring, single-use, with an attempt limit."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from tournelle.accounts.models import CodePurpose, EmailCode
from tournelle.clock import get_current_time
from tournelle.config import get_settings
from tournelle.errors import ErrorCode, InvalidInputError

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def issue_code(session: Session, *, email: str, purpose: CodePurpose) -> str:
    """Return a new code, which replaces the previous one. The caller commits."""
    now = get_current_time()
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    session.exec(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
    )
    return code


def redeem_code(session: Session, *, email: str, purpose: CodePurpose, code: str) -> None:
    """Delete the code if it matches. A failed attempt is committed before the error is raised."""
    stored = session.get(EmailCode, (email, purpose), with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_current_time()
        or stored.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise build_code_error()
    if not hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
        stored.attempt_count += 1
        session.commit()
        raise build_code_error()
    session.delete(stored)


def delete_expired_codes(session: Session) -> None:
    session.exec(delete(EmailCode).where(col(EmailCode.expires_at) <= get_current_time()))


def build_code_error() -> InvalidInputError:
    return InvalidInputError(
        ErrorCode.INVALID_CODE, "The code is wrong, expired, used or past its attempt limit"
    )


def _hash_code(email: str, code: str) -> str:
    # A plain hash of six digits is reversed by enumeration.
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), f"{email}:{code}".encode(), "sha256").hex()

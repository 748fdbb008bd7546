"""Password hashing with argon2id."""

import unicodedata
from functools import cache

from pwdlib import PasswordHash

_hasher = PasswordHash.recommended()


def hash_password(password: str) -> str:
    return _hasher.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None takes as long as a mismatch, and is False."""
    is_match = _hasher.verify(_normalize_password(password), password_hash or _get_dummy_hash())
    return is_match and password_hash is not None


def _normalize_password(password: str) -> str:
    # Keyboards encode an accented letter as either one or two code points.
    return unicodedata.normalize("NFKC", password)


@cache
def _get_dummy_hash() -> str:
    return _hasher.hash("dummy")

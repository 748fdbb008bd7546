"""Encoding and decoding of access and refresh tokens, which are JWTs signed with SECRET_KEY."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import Literal
from uuid import UUID

import jwt

from tournelle.clock import get_current_time
from tournelle.config import get_settings
from tournelle.errors import ErrorCode, UnauthorizedError

TokenType = Literal["access", "refresh"]

ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 8192
LIFETIMES: dict[TokenType, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=90),
}
ERROR_CODES: dict[TokenType, ErrorCode] = {
    "access": ErrorCode.INVALID_TOKEN,
    "refresh": ErrorCode.INVALID_REFRESH_TOKEN,
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Claims:
    token_type: TokenType
    account_id: UUID
    device_id: UUID
    session_id: UUID
    # Counts the refreshes since the sign-in.
    generation: int
    expires_at: datetime


def encode_token(
    token_type: TokenType, *, account_id: UUID, device_id: UUID, session_id: UUID, generation: int
) -> str:
    payload = {
        "aud": token_type,
        "sub": str(account_id),
        "did": str(device_id),
        "sid": str(session_id),
        "gen": generation,
        "exp": get_current_time() + LIFETIMES[token_type],
    }
    return jwt.encode(payload, _get_signing_key(), ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_token(token_type: TokenType, token: str) -> Claims:
    """Verify the signature and the type, whose result never changes for a token.

    `access.check_device` checks the expiry, after the revocation: a lost device must learn that
    it is revoked however long it stayed offline.
    """
    try:
        payload = jwt.decode(
            token,
            _get_signing_key(),
            [ALGORITHM],
            audience=token_type,
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise build_token_error(token_type, "is malformed or has a wrong signature") from None
    return Claims(
        token_type=token_type,
        account_id=UUID(payload["sub"]),
        device_id=UUID(payload["did"]),
        session_id=UUID(payload["sid"]),
        generation=payload["gen"],
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def build_token_error(token_type: TokenType, reason: str) -> UnauthorizedError:
    return UnauthorizedError(
        ERROR_CODES[token_type],
        f"The {token_type} token {reason}",
        headers={"WWW-Authenticate": "Bearer"},
    )


@cache
def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)

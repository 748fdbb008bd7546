"""How a practice's software is reached: the practice key, and the hosted endpoint."""

import base64
import hashlib
import hmac
import logging
import secrets
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from sqlmodel import Session, col, update

from tournelle.clock import get_current_time
from tournelle.config import get_settings
from tournelle.connector.models import Connector, lock_connector
from tournelle.errors import ErrorCode, UnauthorizedError
from tournelle.practices.models import Practice, SoftwareMode
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

logger = logging.getLogger(__name__)

KEY_PREFIX = "trn_"


def _hash_key(key: str) -> str:
    """A key is random and long, so a fast hash protects it."""
    return hashlib.sha256(key.encode()).hexdigest()


def _create_cipher() -> Fernet:
    """Derive the key from SECRET_KEY, so that a database dump alone reveals no endpoint token."""
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return Fernet(base64.urlsafe_b64encode(hmac.digest(secret_key, b"endpoint token", "sha256")))


def decrypt_endpoint_token(connector: Connector) -> str | None:
    """Return None if SECRET_KEY has changed. The endpoint's 401 then shows in Settings."""
    if connector.endpoint_token is None:
        return None
    try:
        return _create_cipher().decrypt(connector.endpoint_token).decode()
    except InvalidToken:
        message = "SECRET_KEY has changed: run `tournelle connector set-endpoint` for practice %s"
        logger.error(message, connector.practice_id)
        return None


def _update_software_mode(session: Session, connector: Connector) -> None:
    mode = SoftwareMode.HOSTED if connector.endpoint_url else SoftwareMode.ON_PREMISE
    with open_writer(session, practice_id=connector.practice_id) as writer:
        practice = session.get_one(Practice, connector.practice_id)
        writer.update_row(practice, {"software_mode": mode}, author=Author())


def generate_key() -> str:
    return KEY_PREFIX + secrets.token_hex(20)


def set_key(session: Session, *, practice_id: UUID, key: str | None) -> None:
    """Replace the practice's key, or revoke it with None, and commit."""
    connector = lock_connector(session, practice_id=practice_id)
    connector.key_hash = _hash_key(key) if key else None
    connector.key_created_at = get_current_time() if key else None
    connector.key_used_at = None
    _update_software_mode(session, connector)
    session.commit()


def revoke_all_keys(session: Session) -> None:
    """For a restored database, which can hold a key revoked since. The caller commits."""
    session.exec(update(Connector).values(key_hash=None, key_created_at=None, key_used_at=None))


def set_endpoint(
    session: Session, *, practice_id: UUID, url: str | None, token: str | None
) -> None:
    """Make the practice hosted, or on-premise with None, and commit."""
    connector = lock_connector(session, practice_id=practice_id)
    connector.endpoint_url = url
    connector.endpoint_token = _create_cipher().encrypt(token.encode()).decode() if token else None
    _update_software_mode(session, connector)
    session.commit()


def authenticate_key(session: Session, *, key: str) -> UUID:
    """Return the id of the key's practice, and commit the time of this use."""
    statement = (
        update(Connector)
        .where(col(Connector.key_hash) == _hash_key(key))
        .values(key_used_at=get_current_time())
        .returning(col(Connector.practice_id))
    )
    practice_id = session.connection().execute(statement).scalar()
    session.commit()
    if practice_id is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The practice key is unknown or revoked")
    return practice_id

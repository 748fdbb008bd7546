"""How a practice's software is reached: the practice key, and the hosted endpoint."""

import hashlib
import secrets
from uuid import UUID

from sqlmodel import Session, col, update

from tournelle.clock import get_current_time
from tournelle.connector.models import Connector, lock_connector
from tournelle.errors import ErrorCode, UnauthorizedError
from tournelle.practices.models import Practice, SoftwareMode
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

KEY_PREFIX = "trn_"


def _hash_key(key: str) -> str:
    """A key is random and long, so a fast hash protects it."""
    return hashlib.sha256(key.encode()).hexdigest()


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
    connector.endpoint_token = token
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

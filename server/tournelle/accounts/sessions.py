"""The session of a device: its start, the rotation of its refresh token, and its end."""

from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from tournelle.accounts.access import check_device
from tournelle.accounts.models import Account, Device
from tournelle.accounts.schemas import DeviceDescription, TokenPair
from tournelle.accounts.tokens import TokenType, build_token_error, decode_token, encode_token
from tournelle.clock import get_current_time
from tournelle.practices.models import Practitioner
from tournelle.sync.notifications import notify_access_change


def start_session(
    session: Session, *, account: Account, description: DeviceDescription
) -> TokenPair:
    """Replace the installation's session, or add a device. The caller authenticates `account`."""
    session_id = uuid4()
    values = {
        "name": description.device_name,
        "session_id": session_id,
        "refresh_generation": 0,
        "signed_in_at": get_current_time(),
        "revoked_at": None,
        # The cache may have been erased since the last session.
        "last_synced_rev": None,
        "last_synced_at": None,
    }
    installation_id = description.device_id or uuid4()
    device_id = session.exec(
        insert(Device)
        .values(id=uuid4(), account_id=account.id, installation_id=installation_id, **values)
        .on_conflict_do_update(index_elements=["account_id", "installation_id"], set_=values)
        .returning(col(Device.id))
    ).scalar_one()
    account.language = description.language or account.language
    return _issue_tokens(account.id, device_id, session_id, generation=0)


def refresh_session(session: Session, *, refresh_token: str) -> TokenPair:
    """Issue the next generation. `refresh_token` stays valid until that one is redeemed."""
    claims = decode_token("refresh", refresh_token)
    device = check_device(session.get(Device, claims.device_id, with_for_update=True), claims)
    if claims.generation < device.refresh_generation:
        raise build_token_error("refresh", "was replaced by one that has been used")
    device.refresh_generation = claims.generation
    return _issue_tokens(
        device.account_id, device.id, claims.session_id, generation=claims.generation + 1
    )


def end_session(session: Session, *, refresh_token: str) -> None:
    claims = decode_token("refresh", refresh_token)
    end_sessions(
        session, col(Device.id) == claims.device_id, col(Device.session_id) == claims.session_id
    )


def end_sessions(session: Session, *conditions: ColumnElement[bool]) -> int:
    """Invalidate the tokens and close the streams of the matching devices. Return their count."""
    statement = update(Device).where(col(Device.session_id).is_not(None), *conditions)
    account_ids = (
        session.exec(statement.values(session_id=None).returning(col(Device.account_id)))
        .scalars()
        .all()
    )
    practice_ids = session.exec(
        select(Practitioner.practice_id)
        .join(Account, col(Account.practitioner_id) == Practitioner.id)
        .where(col(Account.id) == any_(literal(account_ids, ARRAY(Uuid))))
        .distinct()
    )
    for practice_id in practice_ids.all():
        notify_access_change(session, practice_id=practice_id)
    return len(account_ids)


def _issue_tokens(
    account_id: UUID, device_id: UUID, session_id: UUID, *, generation: int
) -> TokenPair:
    def issue_token(token_type: TokenType) -> str:
        return encode_token(
            token_type,
            account_id=account_id,
            device_id=device_id,
            session_id=session_id,
            generation=generation,
        )

    return TokenPair(access_token=issue_token("access"), refresh_token=issue_token("refresh"))

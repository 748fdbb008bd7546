"""How far each practitioner's devices have synced, which shows a hand-over as received."""

from uuid import UUID

from psycopg.errors import SerializationFailure
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col, func, select

from tournelle.accounts.devices import record_device_sync
from tournelle.accounts.models import Account, Device
from tournelle.practices.models import Practitioner
from tournelle.sync.schemas import SyncProgress


def commit_progress(session: Session, *, device_id: UUID, rev: int) -> None:
    """Record the device's `rev`, and end the snapshot of its pull."""
    try:
        record_device_sync(session, device_id=device_id, rev=rev)
    except OperationalError as error:
        if not isinstance(error.orig, SerializationFailure):
            raise
        # Another request has written the device since the snapshot began.
        session.rollback()
        record_device_sync(session, device_id=device_id, rev=rev)
    session.commit()


def list_progress(session: Session, *, practice_id: UUID) -> list[SyncProgress]:
    """A device that is signed out or revoked holds no data, so it does not count."""
    statement = (
        select(Practitioner.id, func.max(Device.last_synced_rev), func.max(Device.last_synced_at))
        .join(Account, col(Account.practitioner_id) == Practitioner.id)
        .join(Device, col(Device.account_id) == Account.id)
        .where(
            Practitioner.practice_id == practice_id,
            col(Device.session_id).is_not(None),
            col(Device.revoked_at).is_(None),
        )
        .group_by(col(Practitioner.id))
    )
    return [
        SyncProgress(practitioner_id=practitioner_id, last_synced_rev=rev, last_synced_at=synced_at)
        for practitioner_id, rev, synced_at in session.exec(statement)
        if rev is not None and synced_at is not None
    ]

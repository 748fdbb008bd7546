"""An account's devices: their last sync and their revocation."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import Session, col

from tournelle.accounts.models import Device
from tournelle.clock import get_current_time


def record_device_sync(session: Session, *, device_id: UUID, rev: int) -> None:
    session.exec(
        update(Device)
        .where(col(Device.id) == device_id)
        .values(last_synced_rev=rev, last_synced_at=get_current_time())
        .execution_options(synchronize_session=False)
    )

"""An account's devices: their last sync and their revocation."""

from uuid import UUID

from sqlalchemy import bindparam, func, update
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from tournelle.accounts.access import Caller, MembershipStatus
from tournelle.accounts.models import Account, Device, JoinRequest
from tournelle.accounts.schemas import DeviceSummary
from tournelle.accounts.sessions import end_sessions
from tournelle.clock import get_current_time
from tournelle.errors import ErrorCode, NotFoundError
from tournelle.practices.models import Practitioner

UPDATE_LAST_SYNC = (
    update(Device)
    .where(col(Device.id) == bindparam("device_id"))
    .values(last_synced_rev=bindparam("rev"), last_synced_at=bindparam("synced_at"))
    # Every pull reports its progress again, so its commit need not wait for the disk.
    .returning(func.set_config("synchronous_commit", "off", True))
)


def record_device_sync(session: Session, *, device_id: UUID, rev: int) -> None:
    parameters = {"device_id": device_id, "rev": rev, "synced_at": get_current_time()}
    session.connection().execute(UPDATE_LAST_SYNC, parameters)


def list_devices(
    session: Session, *, account_id: UUID, current_device_id: UUID
) -> list[DeviceSummary]:
    """Return the account's devices, most recently used first."""
    last_use = func.greatest(Device.last_synced_at, Device.signed_in_at)
    statement = select(Device).where(Device.account_id == account_id).order_by(last_use.desc())
    return [
        DeviceSummary(
            id=device.id,
            name=device.name,
            is_current=device.id == current_device_id,
            is_signed_in=device.session_id is not None,
            signed_in_at=device.signed_in_at,
            last_synced_at=device.last_synced_at,
            revoked_at=device.revoked_at,
        )
        for device in session.exec(statement)
    ]


def select_member_account_ids(practice_id: UUID) -> SelectOfScalar[UUID]:
    """Select the accounts that the practice has admitted and that have not moved to another."""
    return (
        select(Account.id)
        .join(Practitioner, col(Practitioner.id) == Account.practitioner_id)
        .where(
            Practitioner.practice_id == practice_id,
            col(Practitioner.deleted_at).is_(None),
            col(Practitioner.id).not_in(select(JoinRequest.practitioner_id)),
        )
    )


def get_managed_device(session: Session, *, caller: Caller, device_id: UUID) -> Device:
    """Return a device of the caller or, for a coordinator, of a member of her practice."""
    is_managed = col(Device.account_id) == caller.account.id
    member = caller.member
    if member and member.status is MembershipStatus.ACTIVE and member.practitioner.can_plan:
        is_managed |= col(Device.account_id).in_(select_member_account_ids(member.practice.id))
    device = session.exec(select(Device).where(Device.id == device_id, is_managed)).first()
    if device is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"The caller manages no device {device_id}")
    return device


def revoke_device(session: Session, device: Device) -> None:
    """The device is refused on its next request, upon which it erases its cache."""
    device.revoked_at = device.revoked_at or get_current_time()
    end_sessions(session, col(Device.id) == device.id)

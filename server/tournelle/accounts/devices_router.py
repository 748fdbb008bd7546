from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tournelle.accounts import devices
from tournelle.accounts.dependencies import CurrentAccount, CurrentCoordinator
from tournelle.accounts.models import Account
from tournelle.accounts.schemas import DeviceSummary
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorCode, NotFoundError

router = APIRouter(tags=["devices"])


@router.get("/devices")
def list_own_devices(caller: CurrentAccount, session: DatabaseSession) -> list[DeviceSummary]:
    return devices.list_devices(
        session, account_id=caller.account.id, current_device_id=caller.device_id
    )


@router.get("/practices/members/{practitioner_id}/devices")
def list_member_devices(
    practitioner_id: UUID, member: CurrentCoordinator, session: DatabaseSession
) -> list[DeviceSummary]:
    statement = devices.select_member_account_ids(member.practice.id)
    account_id = session.exec(statement.where(Account.practitioner_id == practitioner_id)).first()
    if account_id is None:
        message = f"Practitioner {practitioner_id} has no account in this practice"
        raise NotFoundError(ErrorCode.NOT_FOUND, message)
    return devices.list_devices(session, account_id=account_id, current_device_id=member.device_id)


@router.post("/devices/{device_id}/revoke", status_code=HTTPStatus.NO_CONTENT)
def revoke_device(device_id: UUID, caller: CurrentAccount, session: DatabaseSession) -> None:
    """Revoke one of the caller's devices or, for a coordinator, one of any member."""
    device = devices.get_managed_device(session, caller=caller, device_id=device_id)
    devices.revoke_device(session, device)
    session.commit()

"""Who a token belongs to and what she may do. It is read from PostgreSQL on every request."""

from collections.abc import Sequence, Set
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import Session, col

from tournelle.accounts.models import Account, Device, JoinRequest
from tournelle.accounts.tokens import Claims, build_token_error
from tournelle.clock import get_civil_date, get_current_time
from tournelle.errors import ErrorCode, ForbiddenError, UnauthorizedError
from tournelle.practices.models import Practice, Practitioner
from tournelle.sync.authorship import Author
from tournelle.sync.bulk import format_ids, get_table, match_ids

PUSH_GRACE_PERIOD = timedelta(days=7)


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    AWAITING_APPROVAL = "awaitingApproval"
    INACTIVE = "inactive"
    # A locum in the grace period that follows her end date.
    PUSH_ONLY = "pushOnly"
    ACCESS_ENDED = "accessEnded"


ERROR_CODES_BY_STATUS = {
    MembershipStatus.AWAITING_APPROVAL: ErrorCode.AWAITING_APPROVAL,
    MembershipStatus.INACTIVE: ErrorCode.MEMBER_INACTIVE,
    MembershipStatus.PUSH_ONLY: ErrorCode.ACCESS_ENDED,
    MembershipStatus.ACCESS_ENDED: ErrorCode.ACCESS_ENDED,
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Member:
    """An account with its membership of a practice, on one device."""

    account: Account
    device_id: UUID
    practitioner: Practitioner
    practice: Practice
    status: MembershipStatus

    @property
    def is_push_only(self) -> bool:
        return self.status is MembershipStatus.PUSH_ONLY

    def build_author(self) -> Author:
        """Return the author of a write made by a route. The device has not seen that write."""
        return Author(practitioner_id=self.practitioner.id)


@dataclass(frozen=True, slots=True, kw_only=True)
class Caller:
    """A signed-in account. `member` is None until it creates or joins a practice."""

    account: Account
    device_id: UUID
    member: Member | None


SELECT_CALLERS = (
    select(Device, Account, Practitioner, Practice, col(JoinRequest.practitioner_id).is_not(None))
    .join(Account, col(Account.id) == Device.account_id)
    .outerjoin(Practitioner, col(Practitioner.id) == Account.practitioner_id)
    .outerjoin(Practice, col(Practice.id) == Practitioner.practice_id)
    .outerjoin(JoinRequest, col(JoinRequest.practitioner_id) == Practitioner.id)
    .execution_options(populate_existing=True)
)
SELECT_CALLER = SELECT_CALLERS.where(col(Device.id) == bindparam("device_id"))


def load_caller(session: Session, claims: Claims) -> Caller:
    row = session.execute(SELECT_CALLER, {"device_id": claims.device_id}).first()
    return build_caller(row, claims)


def build_caller(row: Sequence[Any] | None, claims: Claims) -> Caller:
    """`row` is the result of `SELECT_CALLERS` for the device of `claims`."""
    if row is None:
        raise build_revocation_error(claims)
    device, account, practitioner, practice, has_join_request = row
    check_device(device, claims)
    member = practitioner and Member(
        account=account,
        device_id=claims.device_id,
        practitioner=practitioner,
        practice=practice,
        status=get_membership_status(practitioner, practice, has_join_request=has_join_request),
    )
    return Caller(account=account, device_id=claims.device_id, member=member)


def load_member(session: Session, claims: Claims, *, allows_push_only: bool = False) -> Member:
    """Return the token's active member, or raise the 401 or 403 that says why there is none."""
    member = load_caller(session, claims).member
    if member is None:
        raise ForbiddenError(ErrorCode.NOT_A_MEMBER, "The account has not joined a practice")
    if not (allows_push_only and member.is_push_only):
        check_active_status(member.status)
    return member


def load_active_members(session: Session, all_claims: Set[Claims]) -> dict[Claims, Member]:
    """Like `load_member` for many tokens, in one query. Tokens without access are left out."""
    statement = SELECT_CALLERS.where(match_ids(get_table(Device).columns.id))
    parameters = {"ids": format_ids(claims.device_id for claims in all_claims)}
    rows = {row.Device.id: row for row in session.execute(statement, parameters)}
    members: dict[Claims, Member] = {}
    for claims in all_claims:
        with suppress(UnauthorizedError):
            member = build_caller(rows.get(claims.device_id), claims).member
            if member and member.status is MembershipStatus.ACTIVE:
                members[claims] = member
    return members


def check_device(device: Device | None, claims: Claims) -> Device:
    """Return `device` if `claims` belong to its current session. A deleted device is revoked."""
    if device is None or device.revoked_at:
        raise build_revocation_error(claims)
    if device.session_id != claims.session_id:
        raise build_token_error(claims.token_type, "belongs to a session that has ended")
    if claims.expires_at <= get_current_time():
        raise build_token_error(claims.token_type, "has expired")
    return device


def build_revocation_error(claims: Claims) -> UnauthorizedError:
    return UnauthorizedError(ErrorCode.DEVICE_REVOKED, f"Device {claims.device_id} is revoked")


def check_active_status(status: MembershipStatus) -> None:
    if status is not MembershipStatus.ACTIVE:
        raise ForbiddenError(ERROR_CODES_BY_STATUS[status], f"The membership status is {status}")


def check_planning_right(practitioner: Practitioner) -> None:
    if not practitioner.can_plan:
        raise ForbiddenError(ErrorCode.PLANNING_RIGHT_REQUIRED, "Planning right required")


def get_membership_status(
    practitioner: Practitioner, practice: Practice, *, has_join_request: bool
) -> MembershipStatus:
    """`access_end_date` is the last day of access, in the practice's time zone."""
    if has_join_request:
        return MembershipStatus.AWAITING_APPROVAL
    if not practitioner.active or practitioner.deleted_at:
        return MembershipStatus.INACTIVE
    end_date = practitioner.access_end_date
    today = get_civil_date(get_current_time(), practice.time_zone)
    if end_date is None or today <= end_date:
        return MembershipStatus.ACTIVE
    if today <= end_date + PUSH_GRACE_PERIOD:
        return MembershipStatus.PUSH_ONLY
    return MembershipStatus.ACCESS_ENDED

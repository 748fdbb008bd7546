"""Changes to who has access to a practice. The caller commits."""

from datetime import date
from uuid import UUID

from sqlmodel import Session, select

from tournelle.accounts.access import MembershipStatus
from tournelle.accounts.models import Account, JoinRequest
from tournelle.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from tournelle.practices.handover import hand_over_work
from tournelle.practices.invitations import cancel_invitation
from tournelle.practices.models import Practitioner
from tournelle.practices.service import (
    check_account_not_deleted,
    read_membership_status,
    remove_join_request,
)
from tournelle.sync.authorship import Author
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer


def get_practitioner(writer: Writer, practitioner_id: UUID) -> Practitioner:
    practitioner = writer.get_row(Practitioner, practitioner_id)
    if practitioner is None or practitioner.deleted_at:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No practitioner {practitioner_id}")
    return practitioner


def update_member(
    writer: Writer, practitioner: Practitioner, values: Values, *, author: Author
) -> None:
    """Write `values`, unless the practice would lose its last permanent coordinator."""
    was_permanent_coordinator = _is_permanent_coordinator(practitioner)
    writer.update_row(practitioner, values, author=author)
    if was_permanent_coordinator and not any(
        _is_permanent_coordinator(other) and _is_current_membership(writer.session, other)
        for other in writer.find_rows(Practitioner)
    ):
        raise ConflictError(
            ErrorCode.LAST_COORDINATOR,
            "The practice must keep one active coordinator without an end date",
        )


def activate_member(writer: Writer, practitioner: Practitioner, *, author: Author) -> bool:
    """Approve a join request or reactivate a member. Return whether a request was approved."""
    check_account_not_deleted(practitioner)
    join_request = writer.session.get(JoinRequest, practitioner.id)
    if join_request:
        writer.session.delete(join_request)
    writer.update_row(practitioner, {"active": True}, author=author)
    return join_request is not None


def deactivate_member(
    writer: Writer,
    practitioner: Practitioner,
    *,
    successor_id: UUID | None,
    today: date,
    author: Author,
) -> None:
    """End a member's access, cancel her invitation or decline her request."""
    update_member(writer, practitioner, {"active": False}, author=author)
    cancel_invitation(writer, practitioner)
    remove_join_request(writer, practitioner, author=author)
    if successor_id:
        hand_over_member(
            writer, practitioner, successor_id=successor_id, today=today, author=author
        )


def hand_over_member(
    writer: Writer, practitioner: Practitioner, *, successor_id: UUID, today: date, author: Author
) -> None:
    """Give the member's upcoming visits and series to an active colleague."""
    successor = get_practitioner(writer, successor_id)
    if read_membership_status(writer.session, successor) is not MembershipStatus.ACTIVE:
        message = f"successorId {successor_id} is not active"
        raise InvalidInputError(ErrorCode.PRACTITIONER_INACTIVE, message)
    hand_over_work(writer, source=practitioner, successor=successor, today=today, author=author)


def _is_current_membership(session: Session, practitioner: Practitioner) -> bool:
    """False for a reactivated member whose account has moved to another practice."""
    statement = select(Account.id).where(Account.practitioner_id == practitioner.id)
    return session.exec(statement).first() is not None


def _is_permanent_coordinator(practitioner: Practitioner) -> bool:
    return (
        practitioner.can_plan
        and practitioner.active
        and practitioner.auth_subject is not None
        and practitioner.access_end_date is None
    )

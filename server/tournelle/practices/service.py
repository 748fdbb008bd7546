"""How an account gets a practice: it creates one, or enters a join code. The caller commits."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import Session, col, select

from tournelle.accounts.access import MembershipStatus, get_membership_status
from tournelle.accounts.models import Account, Device, Invitation, JoinRequest
from tournelle.errors import ConflictError, ErrorCode, NotFoundError
from tournelle.practices.join_codes import generate_join_code, normalize_join_code
from tournelle.practices.models import Practice, Practitioner
from tournelle.sync.authorship import Author
from tournelle.sync.writer import Writer, open_writer


def create_practice(
    session: Session,
    *,
    account: Account,
    name: str,
    time_zone: str = "Europe/Paris",
    phone_region: str = "FR",
    postcode: str = "",
    join_code: str | None = None,
) -> tuple[Practice, Practitioner]:
    """Create a practice whose first coordinator is `account`."""
    practice = Practice(
        name=name,
        join_code=join_code or generate_join_code(),
        time_zone=time_zone,
        phone_region=phone_region,
        postcode=postcode,
    )
    _leave_previous_practice(session, account, next_practice_id=practice.id)
    practitioner = _build_practitioner(account, practice.id, active=True, can_plan=True)
    author = Author(practitioner_id=practitioner.id)
    with open_writer(session, practice_id=practice.id) as writer:
        writer.create_row(practice, author=author)
        writer.create_row(practitioner, author=author)
    account.practitioner_id = practitioner.id
    return practice, practitioner


def find_practice(session: Session, *, join_code: str) -> Practice:
    statement = select(Practice).where(Practice.join_code == normalize_join_code(join_code))
    practice = session.exec(statement).first()
    if practice is None:
        raise NotFoundError(ErrorCode.UNKNOWN_JOIN_CODE, "No practice has this joinCode")
    return practice


def join_practice(
    session: Session, *, account: Account, practice: Practice
) -> tuple[Practitioner, bool]:
    """Make `practice` the account's practice. Only an invitation gives access to it.

    Return the practitioner, and whether this call created a join request.
    """
    _leave_previous_practice(session, account, next_practice_id=practice.id)
    with open_writer(session, practice_id=practice.id) as writer:
        practitioner = _find_practitioner(writer, account) or _accept_invitation(writer, account)
        is_new_request = practitioner is None
        if practitioner is None:
            practitioner = _build_practitioner(account, practice.id, active=False, can_plan=False)
            writer.create_row(practitioner, author=Author(practitioner_id=practitioner.id))
    if is_new_request:
        session.add(JoinRequest(practitioner_id=practitioner.id))
    account.practitioner_id = practitioner.id
    return practitioner, is_new_request


def read_membership_status(session: Session, practitioner: Practitioner) -> MembershipStatus:
    return get_membership_status(
        practitioner,
        session.get_one(Practice, practitioner.practice_id),
        has_join_request=session.get(JoinRequest, practitioner.id) is not None,
    )


def find_current_practitioner(session: Session, account: Account) -> Practitioner | None:
    statement = select(Practitioner).where(Practitioner.id == account.practitioner_id)
    return session.exec(statement).first()


def remove_join_request(writer: Writer, practitioner: Practitioner, *, author: Author) -> None:
    """Delete the request and its practitioner, if it is still pending."""
    join_request = writer.session.get(JoinRequest, practitioner.id, populate_existing=True)
    if join_request:
        writer.session.delete(join_request)
        writer.delete_row(practitioner, author=author)


def _leave_previous_practice(session: Session, account: Account, *, next_practice_id: UUID) -> None:
    """An account has one practice at a time. It can leave one that it has no access to."""
    session.refresh(account, with_for_update=True)
    previous = find_current_practitioner(session, account)
    if previous is None or previous.practice_id == next_practice_id:
        return
    if read_membership_status(session, previous) is MembershipStatus.ACTIVE:
        raise ConflictError(ErrorCode.ALREADY_MEMBER, "The account is active in another practice")
    with open_writer(session, practice_id=previous.practice_id) as writer:
        remove_join_request(writer, previous, author=Author(practitioner_id=previous.id))
    # Revisions are counted per practice.
    devices = update(Device).where(col(Device.account_id) == account.id)
    session.exec(devices.values(last_synced_rev=None, last_synced_at=None))


def _find_practitioner(writer: Writer, account: Account) -> Practitioner | None:
    practitioners = writer.find_rows(
        Practitioner,
        Practitioner.auth_subject == str(account.id),
        col(Practitioner.deleted_at).is_(None),
    )
    return next(iter(practitioners), None)


def _accept_invitation(writer: Writer, account: Account) -> Practitioner | None:
    invitation = writer.session.exec(
        select(Invitation).where(
            Invitation.practice_id == writer.practice_id, Invitation.email == account.email
        )
    ).first()
    if invitation is None:
        return None
    writer.session.delete(invitation)
    [practitioner] = writer.find_rows(Practitioner, Practitioner.id == invitation.practitioner_id)
    return writer.update_row(
        practitioner,
        {"auth_subject": str(account.id), "display_name": account.display_name},
        author=Author(practitioner_id=practitioner.id),
    )


def _build_practitioner(
    account: Account, practice_id: UUID, *, active: bool, can_plan: bool
) -> Practitioner:
    return Practitioner(
        practice_id=practice_id,
        display_name=account.display_name,
        email=account.email,
        auth_subject=str(account.id),
        active=active,
        can_plan=can_plan,
    )


def check_account_not_deleted(practitioner: Practitioner) -> None:
    """Whoever took over the row of a deleted account would become the author of its care."""
    if practitioner.account_deleted_at:
        message = f"The account of practitioner {practitioner.id} is deleted"
        raise ConflictError(ErrorCode.RECORD_DELETED, message)

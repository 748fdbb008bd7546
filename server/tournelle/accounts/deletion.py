"""The deletion of an account. Its practitioners stay, by name, as the authors of their care."""

from sqlalchemy import ARRAY, Text, literal, update
from sqlmodel import Session, col, select

from tournelle.accounts.access import MembershipStatus
from tournelle.accounts.models import Account
from tournelle.practices.invitations import cancel_invitation
from tournelle.practices.members import update_member
from tournelle.practices.models import Practitioner
from tournelle.practices.service import read_membership_status, remove_join_request
from tournelle.sync.authorship import Author
from tournelle.sync.base import Values
from tournelle.sync.models import ChangeLogEntry
from tournelle.sync.writer import Writer, open_writer

ERASED_CONTACT_VALUES: Values = {"email": "", "phone": None}


def delete_account(session: Session, *, account: Account) -> None:
    """Delete `account` and its devices, and close its memberships. The caller commits."""
    session.refresh(account, with_for_update=True)
    memberships = session.exec(
        select(Practitioner.practice_id, Practitioner.id)
        .where(Practitioner.auth_subject == str(account.id))
        .order_by(col(Practitioner.practice_id))
    ).all()
    for practice_id, practitioner_id in memberships:
        with open_writer(session, practice_id=practice_id) as writer:
            [practitioner] = writer.find_rows(Practitioner, Practitioner.id == practitioner_id)
            _close_membership(writer, practitioner)
        _erase_logged_contact_values(session, practitioner)
    session.delete(account)


def _close_membership(writer: Writer, practitioner: Practitioner) -> None:
    """The last coordinator can leave only if no colleague has access."""
    author = Author(practitioner_id=practitioner.id)
    values = ERASED_CONTACT_VALUES | {
        "active": False,
        "can_plan": False,
        "auth_subject": None,
        "account_deleted_at": writer.received_at,
    }
    colleagues = writer.find_rows(Practitioner, Practitioner.id != practitioner.id)
    if any(_has_access(writer.session, colleague) for colleague in colleagues):
        update_member(writer, practitioner, values, author=author)
    else:
        writer.update_row(practitioner, values, author=author)
        # No coordinator would supervise the access that these invitations give.
        for colleague in colleagues:
            cancel_invitation(writer, colleague)
    remove_join_request(writer, practitioner, author=author)


def _has_access(session: Session, practitioner: Practitioner) -> bool:
    status = read_membership_status(session, practitioner)
    return practitioner.auth_subject is not None and status is MembershipStatus.ACTIVE


def _erase_logged_contact_values(session: Session, practitioner: Practitioner) -> None:
    column_names = literal(list(ERASED_CONTACT_VALUES), ARRAY(Text))
    session.exec(
        update(ChangeLogEntry)
        .where(
            col(ChangeLogEntry.practice_id) == practitioner.practice_id,
            col(ChangeLogEntry.entity) == practitioner.entity_name,
            col(ChangeLogEntry.entity_id) == practitioner.id,
        )
        .values(
            old_values=col(ChangeLogEntry.old_values).op("-")(column_names),
            new_values=col(ChangeLogEntry.new_values).op("-")(column_names),
        )
    )

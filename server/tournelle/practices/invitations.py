"""Invitations. An invited person is a practitioner at once, so her round can be planned."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlmodel import col

from tournelle.accounts.models import Invitation
from tournelle.errors import ConflictError, ErrorCode, NotFoundError
from tournelle.practices.models import Practitioner
from tournelle.practices.service import check_account_not_deleted
from tournelle.sync.authorship import Author
from tournelle.sync.base import Values
from tournelle.sync.writer import Writer


def invite_member(
    writer: Writer,
    *,
    email: str,
    display_name: str,
    can_plan: bool = False,
    access_end_date: date | None = None,
    practitioner_id: UUID | None = None,
    author: Author,
) -> Practitioner:
    """Invite `email`. A practitioner with `practitioner_id` or that address keeps her visits."""
    values: Values = {
        "email": email,
        "display_name": display_name,
        "can_plan": can_plan,
        "access_end_date": access_end_date,
        "active": True,
    }
    if practitioner := _find_invitee(writer, email, practitioner_id):
        check_account_not_deleted(practitioner)
        writer.update_row(practitioner, values, author=author)
    else:
        practitioner = Practitioner(practice_id=writer.practice_id, **values)
        writer.create_row(practitioner, author=author)
    writer.flush()
    writer.session.merge(
        Invitation(practitioner_id=practitioner.id, practice_id=writer.practice_id, email=email)
    )
    return practitioner


def cancel_invitation(writer: Writer, practitioner: Practitioner) -> None:
    writer.session.exec(
        delete(Invitation).where(col(Invitation.practitioner_id) == practitioner.id)
    )


def _find_invitee(writer: Writer, email: str, practitioner_id: UUID | None) -> Practitioner | None:
    matches = writer.find_rows(
        Practitioner,
        (col(Practitioner.email) == email) | (col(Practitioner.id) == practitioner_id),
        col(Practitioner.deleted_at).is_(None),
    )
    if practitioner_id and all(match.id != practitioner_id for match in matches):
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No practitioner {practitioner_id}")
    if len(matches) > 1 or any(match.auth_subject for match in matches):
        raise ConflictError(ErrorCode.ALREADY_MEMBER, "This email belongs to a listed member")
    return next(iter(matches), None)

"""Invitations. An invited person is a practitioner at once, so her round can be planned."""

from datetime import date

from sqlmodel import col

from tournelle.accounts.models import Invitation
from tournelle.errors import ConflictError, ErrorCode
from tournelle.practices.models import Practitioner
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
    author: Author,
) -> Practitioner:
    """Invite `email`. A practitioner with that address and no account keeps her id and visits."""
    values: Values = {
        "display_name": display_name,
        "can_plan": can_plan,
        "access_end_date": access_end_date,
        "active": True,
    }
    matches = writer.find_rows(
        Practitioner, Practitioner.email == email, col(Practitioner.deleted_at).is_(None)
    )
    if any(practitioner.auth_subject for practitioner in matches):
        raise ConflictError(ErrorCode.ALREADY_MEMBER, "This email belongs to a listed member")
    if matches:
        practitioner = writer.update_row(matches[0], values, author=author)
    else:
        practitioner = Practitioner(practice_id=writer.practice_id, email=email, **values)
        writer.create_row(practitioner, author=author)
    writer.flush()
    writer.session.merge(
        Invitation(practitioner_id=practitioner.id, practice_id=writer.practice_id, email=email)
    )
    return practitioner

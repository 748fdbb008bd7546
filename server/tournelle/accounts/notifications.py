"""Mail that reports a committed change. A failure to enqueue it does not fail the request."""

from contextlib import suppress
from uuid import UUID

from sqlmodel import Session, col, select

from tournelle.accounts.access import MembershipStatus, get_membership_status
from tournelle.accounts.models import Account
from tournelle.errors import ServiceUnavailableError
from tournelle.mail.tasks import enqueue_task, send_mail
from tournelle.mail.templates import TemplateName
from tournelle.practices.models import Practice, Practitioner


def notify_account(account: Account, template_name: TemplateName, **values: str) -> None:
    with suppress(ServiceUnavailableError):
        enqueue_task(send_mail, account.email, account.language, template_name, values)


def list_coordinator_accounts(session: Session, *, practice_id: UUID) -> list[Account]:
    rows = session.exec(
        select(Account, Practitioner, Practice)
        .join(Practitioner, col(Practitioner.id) == Account.practitioner_id)
        .join(Practice, col(Practice.id) == Practitioner.practice_id)
        .where(Practice.id == practice_id, Practitioner.can_plan)
    )
    return [
        account
        for account, practitioner, practice in rows
        if get_membership_status(practitioner, practice, has_join_request=False)
        is MembershipStatus.ACTIVE
    ]

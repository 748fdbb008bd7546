"""The operator command that withdraws the access which a restored database gives back."""

import typer
from sqlalchemy import delete
from sqlmodel import Session, select

from tournelle.accounts.models import EmailCode
from tournelle.accounts.notifications import list_coordinator_accounts
from tournelle.accounts.sessions import end_sessions
from tournelle.connector.access import revoke_all_keys
from tournelle.database import create_session
from tournelle.errors import ServiceUnavailableError
from tournelle.mail.tasks import enqueue_task, send_mail
from tournelle.practices.models import Practice
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

app = typer.Typer()


@app.command("invalidate-tokens")
def invalidate_tokens() -> None:
    """After a restore: sign every device out, and ask coordinators to review their members."""
    with create_session() as session:
        device_count = end_sessions(session)
        session.exec(delete(EmailCode))
        revoke_all_keys(session)
        session.commit()
        flag_member_reviews(session)
        typer.echo(f"Signed out {device_count} devices, and revoked the practice keys")
        try:
            mail_count = mail_member_reviews(session)
        except ServiceUnavailableError as error:
            typer.echo(f"{error.message}: coordinators get the review request in the app only")
            return
    typer.echo(f"Asked {mail_count} coordinators to review their members")


def flag_member_reviews(session: Session) -> None:
    for practice in session.exec(select(Practice)).all():
        with open_writer(session, practice_id=practice.id) as writer:
            writer.update_row(practice, {"needs_member_review": True}, author=Author())
        session.commit()


def mail_member_reviews(session: Session) -> int:
    mail_count = 0
    for practice in session.exec(select(Practice)).all():
        for account in list_coordinator_accounts(session, practice_id=practice.id):
            values = {"practice_name": practice.name}
            enqueue_task(send_mail, account.email, account.language, "review_members", values)
            mail_count += 1
    return mail_count

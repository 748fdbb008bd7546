from tournelle.accounts.email_codes import CODE_LIFETIME_MINUTES, delete_expired_codes, issue_code
from tournelle.accounts.models import CodePurpose
from tournelle.accounts.service import find_account
from tournelle.database import create_session
from tournelle.languages import Language
from tournelle.mail.smtp import deliver_mail
from tournelle.mail.tasks import DELIVERY_ERRORS
from tournelle.worker import app


@app.task(autoretry_for=DELIVERY_ERRORS, retry_backoff=5, max_retries=5)
def send_code(email: str, purpose: str, language: Language) -> None:
    """Issue a code and mail it, if the address can use it.

    The account is looked up here, and a code is stored even when it is not mailed, so that no
    response or response time depends on whether the address has an account.
    """
    with create_session() as session:
        has_account = find_account(session, email=email) is not None
        code = issue_code(session, email=email, purpose=CodePurpose(purpose))
        session.commit()

    values = {"code": code, "minute_count": CODE_LIFETIME_MINUTES}
    if purpose == CodePurpose.SIGN_UP:
        deliver_mail(email, language, "account_exists" if has_account else "verify_email", values)
    elif has_account:
        deliver_mail(email, language, "reset_password", values)


@app.task
def purge_codes() -> None:
    with create_session() as session:
        delete_expired_codes(session)
        session.commit()

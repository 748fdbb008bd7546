"""Sign-up, password reset and change, and account deletion.

No answer of a route that takes an address depends on whether that address has an account.
"""

from http import HTTPStatus

from fastapi import APIRouter

from tournelle.accounts import deletion, service
from tournelle.accounts.dependencies import CurrentAccount
from tournelle.accounts.email_codes import build_code_error, redeem_code
from tournelle.accounts.models import CodePurpose
from tournelle.accounts.notifications import notify_account
from tournelle.accounts.quotas import build_address_quota, build_mail_quotas, build_password_quota
from tournelle.accounts.schemas import (
    ChangePasswordRequest,
    CodeRequest,
    DeleteAccountRequest,
    ResetPasswordRequest,
    TokenPair,
    VerifyEmailRequest,
)
from tournelle.accounts.sessions import start_session
from tournelle.accounts.tasks import send_code
from tournelle.database import DatabaseSession
from tournelle.mail.tasks import enqueue_task
from tournelle.rate_limits import ClientAddress, limit_calls, limit_failures

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/sign-up", status_code=HTTPStatus.NO_CONTENT)
def request_sign_up_code(body: CodeRequest, address: ClientAddress) -> None:
    """Mail the code that `POST /auth/verify-email` takes."""
    request_code(body, CodePurpose.SIGN_UP, address)


@router.post("/verify-email", status_code=HTTPStatus.CREATED)
def verify_email(
    body: VerifyEmailRequest, session: DatabaseSession, address: ClientAddress
) -> TokenPair:
    """Create the account and sign it in.

    The password comes with the code, so nobody can preset one for another person's address.
    """
    with limit_failures(build_address_quota(address)):
        redeem_code(session, email=body.email, purpose=CodePurpose.SIGN_UP, code=body.code)
    if service.find_account(session, email=body.email):
        raise build_code_error()
    account = service.create_account(
        session, email=body.email, password=body.password, display_name=body.display_name
    )
    tokens = start_session(session, account=account, description=body)
    session.commit()
    return tokens


@router.post("/forgot-password", status_code=HTTPStatus.NO_CONTENT)
def request_reset_code(body: CodeRequest, address: ClientAddress) -> None:
    """Mail the code that `POST /auth/reset-password` takes, if the address has an account."""
    request_code(body, CodePurpose.PASSWORD_RESET, address)


@router.post("/reset-password")
def reset_password(
    body: ResetPasswordRequest, session: DatabaseSession, address: ClientAddress
) -> TokenPair:
    """Set the password, sign every other device out and sign this one in."""
    with limit_failures(build_address_quota(address)):
        redeem_code(session, email=body.email, purpose=CodePurpose.PASSWORD_RESET, code=body.code)
    account = service.find_account(session, email=body.email)
    if account is None:
        raise build_code_error()
    service.set_password(session, account=account, password=body.password)
    tokens = start_session(session, account=account, description=body)
    session.commit()
    notify_account(account, "password_changed")
    return tokens


@router.post("/change-password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: ChangePasswordRequest, caller: CurrentAccount, session: DatabaseSession
) -> None:
    """Set the password and sign every other device out."""
    with limit_failures(build_password_quota(caller.account.email)):
        service.confirm_password(caller.account, body.current_password)
    service.set_password(
        session, account=caller.account, password=body.new_password, kept_device_id=caller.device_id
    )
    session.commit()
    notify_account(caller.account, "password_changed")


@router.post("/delete-account", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    body: DeleteAccountRequest, caller: CurrentAccount, session: DatabaseSession
) -> None:
    """Delete the account and revoke its devices. Care records keep their author's name."""
    with limit_failures(build_password_quota(caller.account.email)):
        service.confirm_password(caller.account, body.password)
    deletion.delete_account(session, account=caller.account)
    session.commit()


def request_code(body: CodeRequest, purpose: CodePurpose, address: str) -> None:
    limit_calls(*build_mail_quotas(recipient=f"{purpose}:{body.email}", sender=address))
    enqueue_task(send_code, body.email, purpose, body.language)

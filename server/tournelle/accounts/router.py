"""Sign-in, refresh, sign-out and the identity of the caller."""

from http import HTTPStatus

from fastapi import APIRouter

from tournelle.accounts.access import Member, MembershipStatus
from tournelle.accounts.dependencies import CurrentAccount
from tournelle.accounts.quotas import build_address_quota, build_password_quota
from tournelle.accounts.schemas import (
    AccountSummary,
    Identity,
    Membership,
    RefreshRequest,
    SignInRequest,
    TokenPair,
)
from tournelle.accounts.service import authenticate_account
from tournelle.accounts.sessions import end_session, refresh_session, start_session
from tournelle.database import DatabaseSession
from tournelle.practices.schemas import build_joined_practice
from tournelle.rate_limits import ClientAddress, limit_failures

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/sign-in")
def sign_in(body: SignInRequest, session: DatabaseSession, address: ClientAddress) -> TokenPair:
    """Succeeds whatever the state of the membership, which `GET /auth/me` reports."""
    with limit_failures(build_address_quota(address), build_password_quota(body.email)):
        account = authenticate_account(session, email=body.email, password=body.password)
    tokens = start_session(session, account=account, description=body)
    session.commit()
    return tokens


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, session: DatabaseSession) -> TokenPair:
    """A refresh token stays redeemable until its successor is used."""
    tokens = refresh_session(session, refresh_token=body.refresh_token)
    session.commit()
    return tokens


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(body: RefreshRequest, session: DatabaseSession) -> None:
    end_session(session, refresh_token=body.refresh_token)
    session.commit()


@router.get("/me")
def get_identity(caller: CurrentAccount) -> Identity:
    return Identity(
        account=AccountSummary.model_validate(caller.account),
        device_id=caller.device_id,
        membership=build_membership(caller.member) if caller.member else None,
    )


def build_membership(member: Member) -> Membership:
    records = build_joined_practice(member.practice, member.practitioner)
    is_active = member.status is MembershipStatus.ACTIVE
    return Membership(
        status=member.status,
        practice_id=member.practice.id,
        practice_name=member.practice.name,
        practitioner_id=member.practitioner.id,
        time_zone=member.practice.time_zone,
        practice=records.practice if is_active else None,
        practitioner=records.practitioner if is_active else None,
    )

"""Joining and creating a practice."""

from http import HTTPStatus

from fastapi import APIRouter

from tournelle.accounts.access import check_active_status
from tournelle.accounts.dependencies import CurrentAccount
from tournelle.accounts.quotas import build_address_quota, build_join_quota
from tournelle.database import DatabaseSession
from tournelle.practices import service
from tournelle.practices.schemas import (
    CreatePracticeRequest,
    JoinedPractice,
    JoinPracticeRequest,
    build_joined_practice,
)
from tournelle.rate_limits import ClientAddress, limit_failures

router = APIRouter(prefix="/practices", tags=["practices"])


@router.post("/join")
def join_practice(
    body: JoinPracticeRequest,
    caller: CurrentAccount,
    session: DatabaseSession,
    address: ClientAddress,
) -> JoinedPractice:
    """An invited address joins at once. Any other gets 403 until a coordinator approves it."""
    with limit_failures(build_address_quota(address), build_join_quota(caller.account)):
        practice = service.find_practice(session, join_code=body.join_code)
    practitioner, _ = service.join_practice(session, account=caller.account, practice=practice)
    session.commit()
    check_active_status(service.read_membership_status(session, practitioner))
    return build_joined_practice(practice, practitioner)


@router.post("", status_code=HTTPStatus.CREATED)
def create_practice(
    body: CreatePracticeRequest, caller: CurrentAccount, session: DatabaseSession
) -> JoinedPractice:
    """The caller becomes the first coordinator."""
    practice, practitioner = service.create_practice(
        session, account=caller.account, **body.model_dump(by_alias=False)
    )
    session.commit()
    return build_joined_practice(practice, practitioner)

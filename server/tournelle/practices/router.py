"""Joining, creating and editing a practice, and the caller's profile in it."""

from http import HTTPStatus

from fastapi import APIRouter

from tournelle.accounts.access import check_active_status
from tournelle.accounts.dependencies import CurrentAccount, CurrentCoordinator, CurrentMember
from tournelle.accounts.notifications import list_coordinator_accounts, notify_account
from tournelle.accounts.quotas import build_address_quota, build_join_quota
from tournelle.database import DatabaseSession
from tournelle.practices import service
from tournelle.practices.join_codes import generate_join_code
from tournelle.practices.schemas import (
    CreatePracticeRequest,
    JoinedPractice,
    JoinPracticeRequest,
    UpdatePracticeRequest,
    UpdateProfileRequest,
    build_joined_practice,
)
from tournelle.rate_limits import ClientAddress, limit_calls, limit_failures
from tournelle.sync.writer import open_writer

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
    practitioner, is_new_request = service.join_practice(
        session, account=caller.account, practice=practice
    )
    if is_new_request:
        limit_calls(build_join_quota(caller.account))
    session.commit()
    if is_new_request:
        for coordinator in list_coordinator_accounts(session, practice_id=practice.id):
            notify_account(
                coordinator,
                "join_request",
                requester_name=caller.account.display_name,
                requester_email=caller.account.email,
                practice_name=practice.name,
            )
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


@router.patch("/current")
def update_practice(
    body: UpdatePracticeRequest, member: CurrentCoordinator, session: DatabaseSession
) -> JoinedPractice:
    with open_writer(session, practice_id=member.practice.id) as writer:
        practice = writer.update_row(
            member.practice, body.get_values(), author=member.build_author()
        )
    session.commit()
    return build_joined_practice(practice, member.practitioner)


@router.post("/join-code")
def rotate_join_code(member: CurrentCoordinator, session: DatabaseSession) -> JoinedPractice:
    """The previous code stops working. Members and invitations are not affected."""
    with open_writer(session, practice_id=member.practice.id) as writer:
        values = {"join_code": generate_join_code()}
        practice = writer.update_row(member.practice, values, author=member.build_author())
    session.commit()
    return build_joined_practice(practice, member.practitioner)


@router.patch("/profile")
def update_profile(
    body: UpdateProfileRequest, member: CurrentMember, session: DatabaseSession
) -> JoinedPractice:
    with open_writer(session, practice_id=member.practice.id) as writer:
        practitioner = writer.update_row(
            member.practitioner, body.get_values(), author=member.build_author()
        )
    member.account.display_name = practitioner.display_name
    session.commit()
    return build_joined_practice(member.practice, practitioner)

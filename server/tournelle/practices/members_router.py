"""The routes with which coordinators manage members."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tournelle.accounts.dependencies import CurrentCoordinator
from tournelle.accounts.notifications import notify_account
from tournelle.accounts.quotas import build_mail_quotas
from tournelle.accounts.service import find_account
from tournelle.clock import get_civil_date, get_current_time
from tournelle.database import DatabaseSession
from tournelle.mail.tasks import enqueue_task, send_mail
from tournelle.practices import invitations, member_list, members
from tournelle.practices.records import PractitionerRecord
from tournelle.practices.schemas import (
    DeactivateMemberRequest,
    HandOverMemberRequest,
    InviteMemberRequest,
    MemberList,
    UpdateMemberRequest,
)
from tournelle.rate_limits import limit_calls
from tournelle.sync.writer import open_writer

router = APIRouter(prefix="/practices", tags=["members"])


@router.get("/members")
def list_members(member: CurrentCoordinator, session: DatabaseSession) -> MemberList:
    return MemberList(
        join_code=member.practice.join_code,
        members=member_list.list_members(session, practice=member.practice),
    )


@router.post("/invitations", status_code=HTTPStatus.CREATED)
def invite_member(
    body: InviteMemberRequest, member: CurrentCoordinator, session: DatabaseSession
) -> PractitionerRecord:
    """Mail the join code to an address, which then joins at once. Repeat it to mail it again."""
    limit_calls(*build_mail_quotas(recipient=body.email, sender=str(member.account.id)))
    with open_writer(session, practice_id=member.practice.id) as writer:
        practitioner = invitations.invite_member(
            writer, **body.model_dump(by_alias=False), author=member.build_author()
        )
    session.commit()
    recipient_account = find_account(session, email=body.email)
    values = {
        "inviter_name": member.practitioner.display_name,
        "practice_name": member.practice.name,
        "email": body.email,
        "join_code": member.practice.join_code,
    }
    language = (recipient_account or member.account).language
    enqueue_task(send_mail, body.email, language, "invitation", values)
    return PractitionerRecord.model_validate(practitioner)


@router.patch("/members/{practitioner_id}")
def update_member(
    practitioner_id: UUID,
    body: UpdateMemberRequest,
    member: CurrentCoordinator,
    session: DatabaseSession,
) -> PractitionerRecord:
    with open_writer(session, practice_id=member.practice.id) as writer:
        practitioner = members.get_practitioner(writer, practitioner_id)
        members.update_member(writer, practitioner, body.get_values(), author=member.build_author())
    session.commit()
    return PractitionerRecord.model_validate(practitioner)


@router.post("/members/{practitioner_id}/activate")
def activate_member(
    practitioner_id: UUID, member: CurrentCoordinator, session: DatabaseSession
) -> PractitionerRecord:
    """Approve a join request, or reactivate a former member."""
    with open_writer(session, practice_id=member.practice.id) as writer:
        practitioner = members.get_practitioner(writer, practitioner_id)
        is_approval = members.activate_member(writer, practitioner, author=member.build_author())
    session.commit()
    if is_approval and (account := find_account(session, email=practitioner.email)):
        notify_account(account, "request_approved", practice_name=member.practice.name)
    return PractitionerRecord.model_validate(practitioner)


@router.post("/members/{practitioner_id}/deactivate")
def deactivate_member(
    practitioner_id: UUID,
    body: DeactivateMemberRequest,
    member: CurrentCoordinator,
    session: DatabaseSession,
) -> PractitionerRecord:
    """End a member's access, cancel an invitation or decline a join request."""
    with open_writer(session, practice_id=member.practice.id) as writer:
        practitioner = members.get_practitioner(writer, practitioner_id)
        members.deactivate_member(
            writer,
            practitioner,
            successor_id=body.successor_id,
            today=get_civil_date(get_current_time(), member.practice.time_zone),
            author=member.build_author(),
        )
    session.commit()
    return PractitionerRecord.model_validate(practitioner)


@router.post("/members/{practitioner_id}/hand-over", status_code=HTTPStatus.NO_CONTENT)
def hand_over_member(
    practitioner_id: UUID,
    body: HandOverMemberRequest,
    member: CurrentCoordinator,
    session: DatabaseSession,
) -> None:
    """Reassign a member's upcoming work. Her access, and a locum's grace period, do not change."""
    with open_writer(session, practice_id=member.practice.id) as writer:
        members.hand_over_member(
            writer,
            members.get_practitioner(writer, practitioner_id),
            successor_id=body.successor_id,
            today=get_civil_date(get_current_time(), member.practice.time_zone),
            author=member.build_author(),
        )
    session.commit()

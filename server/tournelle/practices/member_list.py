"""The members of a practice, as its coordinators see them."""

from sqlalchemy import func
from sqlmodel import Session, col, select

from tournelle.accounts.access import MembershipStatus, get_membership_status
from tournelle.accounts.models import Invitation, JoinRequest
from tournelle.clock import get_civil_date, get_current_time
from tournelle.practices.handover import build_upcoming_condition
from tournelle.practices.models import Practice, Practitioner
from tournelle.practices.records import PractitionerRecord
from tournelle.practices.schemas import MemberStatus, MemberSummary
from tournelle.visits.models import Visit

MEMBER_STATUSES = {
    MembershipStatus.ACTIVE: MemberStatus.ACTIVE,
    MembershipStatus.AWAITING_APPROVAL: MemberStatus.AWAITING_APPROVAL,
    MembershipStatus.INACTIVE: MemberStatus.INACTIVE,
    MembershipStatus.PUSH_ONLY: MemberStatus.ACCESS_ENDED,
    MembershipStatus.ACCESS_ENDED: MemberStatus.ACCESS_ENDED,
}


def list_members(session: Session, *, practice: Practice) -> list[MemberSummary]:
    """Deleted accounts and cancelled invitations are listed only while they have visits."""
    today = get_civil_date(get_current_time(), practice.time_zone)
    visit_counts = dict(
        session.exec(
            select(Visit.practitioner_id, func.count())
            .where(Visit.practice_id == practice.id, build_upcoming_condition(today))
            .group_by(col(Visit.practitioner_id))
        ).all()
    )
    rows = session.exec(
        select(Practitioner, Invitation, JoinRequest)
        .outerjoin(Invitation, col(Invitation.practitioner_id) == Practitioner.id)
        .outerjoin(JoinRequest, col(JoinRequest.practitioner_id) == Practitioner.id)
        .where(Practitioner.practice_id == practice.id, col(Practitioner.deleted_at).is_(None))
        .order_by(col(Practitioner.display_name))
    )
    return [
        MemberSummary(
            practitioner=PractitionerRecord.model_validate(practitioner),
            status=_get_member_status(practitioner, practice, invitation, join_request),
            upcoming_visit_count=visit_counts.get(practitioner.id, 0),
        )
        for practitioner, invitation, join_request in rows
        if practitioner.active or practitioner.auth_subject or practitioner.id in visit_counts
    ]


def _get_member_status(
    practitioner: Practitioner,
    practice: Practice,
    invitation: Invitation | None,
    join_request: JoinRequest | None,
) -> MemberStatus:
    if practitioner.account_deleted_at:
        return MemberStatus.ACCOUNT_DELETED
    has_join_request = join_request is not None
    status = get_membership_status(practitioner, practice, has_join_request=has_join_request)
    if status is MembershipStatus.ACTIVE and practitioner.auth_subject is None:
        return MemberStatus.INVITED if invitation else MemberStatus.NOT_INVITED
    return MEMBER_STATUSES[status]

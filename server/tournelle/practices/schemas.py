from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

import phonenumbers
from pydantic import AfterValidator, Field, StringConstraints

from tournelle.accounts.schemas import Email
from tournelle.practices.models import Practice, Practitioner
from tournelle.practices.records import PracticeRecord, PractitionerRecord, Profession
from tournelle.schemas import ApiModel, CivilDate, Name, PhoneNumber, ShortText
from tournelle.sync.base import OMITTED, ChangedFields

MAX_EXPORT_DELAY_MIN = 24 * 60
TIME_ZONES = available_timezones() - {"localtime"}


def check_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("expected an IANA time zone, such as Europe/Paris")
    return time_zone


def check_phone_region(phone_region: str) -> str:
    if phone_region not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError("expected an ISO 3166 region code, such as FR or RE")
    return phone_region


TimeZone = Annotated[str, AfterValidator(check_time_zone)]
PhoneRegion = Annotated[str, AfterValidator(check_phone_region)]
Postcode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^([0-9]{5})?$")]


class JoinPracticeRequest(ApiModel):
    join_code: ShortText = Field(description="Case, spaces and hyphens are ignored.")


class CreatePracticeRequest(ApiModel):
    name: Name
    time_zone: TimeZone = "Europe/Paris"
    phone_region: PhoneRegion = "FR"
    postcode: Postcode = ""


class UpdatePracticeRequest(ChangedFields):
    name: Name = OMITTED
    time_zone: TimeZone = OMITTED
    phone_region: PhoneRegion = OMITTED
    postcode: Postcode = OMITTED
    export_delay_min: Annotated[int, Field(ge=0, le=MAX_EXPORT_DELAY_MIN)] = OMITTED
    needs_member_review: bool = OMITTED


class UpdateProfileRequest(ChangedFields):
    display_name: Name = OMITTED
    profession: Profession = OMITTED
    phone: PhoneNumber | None = OMITTED


class JoinedPractice(ApiModel):
    practice: PracticeRecord
    practitioner: PractitionerRecord


def build_joined_practice(practice: Practice, practitioner: Practitioner) -> JoinedPractice:
    practice_record = PracticeRecord.model_validate(practice)
    if not practitioner.can_plan:
        practice_record.join_code = None
    return JoinedPractice(
        practice=practice_record, practitioner=PractitionerRecord.model_validate(practitioner)
    )


class InviteMemberRequest(ApiModel):
    email: Email
    display_name: Name
    can_plan: bool = False
    access_end_date: CivilDate | None = None
    practitioner_id: UUID | None = Field(
        default=None, description="A listed practitioner without an account, whom to invite."
    )


class UpdateMemberRequest(ChangedFields):
    can_plan: bool = OMITTED
    access_end_date: CivilDate | None = OMITTED


class DeactivateMemberRequest(ApiModel):
    successor_id: UUID | None = Field(
        default=None, description="The practitioner who takes over the upcoming visits and series."
    )


class HandOverMemberRequest(ApiModel):
    successor_id: UUID


class MemberStatus(StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    # Imported from the practice software.
    NOT_INVITED = "notInvited"
    AWAITING_APPROVAL = "awaitingApproval"
    ACCESS_ENDED = "accessEnded"
    INACTIVE = "inactive"
    ACCOUNT_DELETED = "accountDeleted"


class MemberSummary(ApiModel):
    practitioner: PractitionerRecord
    status: MemberStatus
    upcoming_visit_count: int = Field(description="Planned visits, from today on.")


class MemberList(ApiModel):
    join_code: str
    members: list[MemberSummary]

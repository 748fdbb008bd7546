from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tournelle.practices.models import SoftwareMode
from tournelle.sync.base import SyncedRecord


class Profession(StrEnum):
    NURSE = "nurse"
    NURSING_ASSISTANT = "nursingAssistant"
    PHYSIOTHERAPIST = "physiotherapist"
    MIDWIFE = "midwife"
    DOCTOR = "doctor"
    OTHER = "other"


class PracticeRecord(SyncedRecord):
    name: str
    join_code: str | None = Field(description="Null unless the recipient is a coordinator.")
    software_mode: SoftwareMode
    time_zone: str
    phone_region: str
    postcode: str
    export_delay_min: int
    needs_member_review: bool = Field(
        description="True from a server restore until a coordinator has reviewed the members."
    )


class PractitionerRecord(SyncedRecord):
    practice_id: UUID
    display_name: str
    profession: Profession
    can_plan: bool
    active: bool
    auth_subject: str | None
    email: str
    phone: str | None
    access_end_date: date | None

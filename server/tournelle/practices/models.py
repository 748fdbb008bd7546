from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import PrimaryKeyConstraint, UniqueConstraint
from sqlmodel import Field

from tournelle.database import build_enum_type
from tournelle.sync.base import EntityName, PracticeRow, SyncedRow, build_table_args


class SoftwareMode(StrEnum):
    ON_PREMISE = "onPremise"
    HOSTED = "hosted"


class Practice(SyncedRow, table=True):
    __tablename__ = "practices"
    __table_args__ = (PrimaryKeyConstraint("id"),)
    entity_name = EntityName.PRACTICE

    name: str
    join_code: str = Field(unique=True)
    software_mode: SoftwareMode = Field(
        default=SoftwareMode.HOSTED, sa_type=build_enum_type(SoftwareMode)
    )
    time_zone: str = "Europe/Paris"
    phone_region: str = "FR"
    postcode: str = ""
    export_delay_min: int = 30
    needs_member_review: bool = False


class Practitioner(PracticeRow, table=True):
    __tablename__ = "practitioners"
    __table_args__ = build_table_args(UniqueConstraint("id"))
    entity_name = EntityName.PRACTITIONER

    display_name: str
    profession: str = "nurse"
    can_plan: bool = False
    active: bool = True
    # The id of the account, or None until an invited person joins.
    auth_subject: str | None = Field(default=None, index=True)
    email: str
    phone: str | None = None
    access_end_date: date | None = None
    # Server only. Once it is set, the row only names the author of past care.
    account_deleted_at: datetime | None = None

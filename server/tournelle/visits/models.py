import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, String, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from tournelle.database import build_enum_type
from tournelle.schemas import JsonObject
from tournelle.sync.base import EntityName, ExportState, PracticeRow, Values, build_table_args

SCHEDULE_COLUMNS = ("date", "time")
ASSIGNMENT_COLUMNS = ("practitioner_id", *SCHEDULE_COLUMNS)
NOT_COMPLETED_VALUES: Values = {
    "completed_at": None,
    "completion_key": None,
    "performed_care": None,
    "is_late_entry": False,
}
STATUS_COLUMNS = ("status", "started_at", *NOT_COMPLETED_VALUES)


class VisitStatus(StrEnum):
    PLANNED = "planned"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    MISSED = "missed"
    CANCELLED = "cancelled"


class VisitOrigin(StrEnum):
    PLANNED = "planned"
    UNPLANNED = "unplanned"


class Visit(PracticeRow, table=True):
    __tablename__ = "visits"
    __table_args__ = build_table_args(
        Index(None, "practice_id", "date"),
        Index(None, "practice_id", "patient_id", "date"),
        Index(
            "ix_visits_planned",
            "practice_id",
            "date",
            postgresql_where=text("status = 'planned' AND deleted_at IS NULL"),
        ),
        patient_id="patients",
        practitioner_id="practitioners",
        series_id="visit_series",
    )
    entity_name = EntityName.VISIT
    merge_groups = dict.fromkeys(SCHEDULE_COLUMNS, "schedule") | dict.fromkeys(
        STATUS_COLUMNS, "status"
    )
    conflict_free_columns = frozenset({"order", "started_at"})

    patient_id: UUID
    practitioner_id: UUID
    # `date` and `time` (HH:mm) are civil values in the practice's time zone.
    date: dt.date
    time: str
    duration_min: int
    order: int = Field(default=0, sa_type=BigInteger)
    care_items: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    care_plan_item_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    status: VisitStatus = Field(default=VisitStatus.PLANNED, sa_type=build_enum_type(VisitStatus))
    origin: VisitOrigin = Field(default=VisitOrigin.PLANNED, sa_type=build_enum_type(VisitOrigin))
    started_at: dt.datetime | None = None
    completed_at: dt.datetime | None = None
    # `PerformedCareItem` objects in their JSON form.
    performed_care: list[JsonObject] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    is_late_entry: bool = False
    series_id: UUID | None = None
    external_ref: str | None = None
    # Written by the practice software only.
    comment: str | None = None
    export_state: ExportState = Field(
        default=ExportState.PENDING, sa_type=build_enum_type(ExportState)
    )

    # Server only. `completedAt` as the device sent it, which names the completion in a reopen.
    # It differs from `completed_at` when the device's clock was ahead.
    completion_key: dt.datetime | None = None
    # Server only. The moves that lost to the completion, by merge group. A reopen applies them.
    overridden_moves: JsonObject = Field(default_factory=dict, sa_type=JSONB)

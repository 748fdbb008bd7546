import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, Index, Integer, String, Uuid, text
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
SERIES_RULE_COLUMNS = (
    "start_date",
    "practitioner_id",
    "care_items",
    "care_plan_item_ids",
    "times",
    "duration_min",
    "interval_days",
    "weekdays",
    "earlier_rules",
)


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
    export_state: ExportState = Field(
        default=ExportState.PENDING, sa_type=build_enum_type(ExportState)
    )

    # Server only. `completedAt` as the device sent it, which names the completion in a reopen.
    # It differs from `completed_at` when the device's clock was ahead.
    completion_key: dt.datetime | None = None
    # Server only. The moves that lost to the completion, by merge group. A reopen applies them.
    overridden_moves: JsonObject = Field(default_factory=dict, sa_type=JSONB)


class VisitSeries(PracticeRow, table=True):
    """Its own columns are the newest `SeriesRule`, which applies from `start_date`."""

    __tablename__ = "visit_series"
    __table_args__ = build_table_args(patient_id="patients", practitioner_id="practitioners")
    entity_name = EntityName.VISIT_SERIES
    merge_groups = dict.fromkeys(SERIES_RULE_COLUMNS, "rule")
    conflict_free_columns = frozenset({"kept_orders"})

    patient_id: UUID
    practitioner_id: UUID
    care_items: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    care_plan_item_ids: list[UUID] = Field(default_factory=list, sa_type=ARRAY(Uuid))
    times: list[str | None] = Field(sa_type=ARRAY(String))
    duration_min: int
    interval_days: int | None = None
    # ISO weekdays: 1 is Monday.
    weekdays: list[int] | None = Field(default=None, sa_type=ARRAY(Integer))
    start_date: dt.date
    end_date: dt.date | None = None
    # `SeriesRule` objects in their JSON form, oldest first.
    earlier_rules: list[JsonObject] = Field(default_factory=list, sa_type=JSONB)
    # The `order` that the visits take, by time of day.
    kept_orders: dict[str, int] = Field(default_factory=dict, sa_type=JSONB)

import datetime as dt
from uuid import UUID

from sqlalchemy import ARRAY, Integer, String, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from tournelle.schemas import JsonObject
from tournelle.sync.base import EntityName, PracticeRow, build_table_args

RULE_COLUMNS = (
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


class VisitSeries(PracticeRow, table=True):
    """Its own columns are the newest `SeriesRule`, which applies from `start_date`."""

    __tablename__ = "visit_series"
    __table_args__ = build_table_args(patient_id="patients", practitioner_id="practitioners")
    entity_name = EntityName.VISIT_SERIES
    merge_groups = dict.fromkeys(RULE_COLUMNS, "rule")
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

import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.schemas import ApiModel, CivilDate, CivilTime, Instant, LongText, ShortText
from tournelle.sync.base import OMITTED, ChangedFields, ExportState, SyncedRecord
from tournelle.visits.models import VisitOrigin, VisitStatus

MAX_CARE_ITEM_COUNT = 50
MAX_SAFE_INTEGER = 2**53 - 1
MAX_TIME_COUNT = 6
MAX_EARLIER_RULE_COUNT = 120

DurationMin = Annotated[int, Field(ge=5, le=240)]
CareItems = Annotated[list[LongText], Field(max_length=MAX_CARE_ITEM_COUNT)]
CarePlanItemIds = Annotated[list[UUID], Field(max_length=MAX_CARE_ITEM_COUNT)]
Order = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
SeriesTimes = Annotated[list[CivilTime | None], Field(min_length=1, max_length=MAX_TIME_COUNT)]
# Unlike a list's, a dictionary's length is checked after all of its items.
KeptOrders = Annotated[dict[CivilTime, Order], Field(max_length=MAX_TIME_COUNT, fail_fast=True)]
IntervalDays = Annotated[int, Field(ge=1, le=365)]
Weekdays = Annotated[list[Annotated[int, Field(ge=1, le=7)]], Field(min_length=1, max_length=7)]


class PerformedCareItem(ApiModel):
    """A care item as the practitioner saw it when she completed the visit."""

    label: LongText
    act_code: ShortText | None
    instructions: LongText | None
    is_performed: bool


class VisitRecord(SyncedRecord):
    practice_id: UUID
    patient_id: UUID
    practitioner_id: UUID
    date: dt.date
    time: str
    duration_min: int
    order: int
    care_items: list[str]
    care_plan_item_ids: list[UUID]
    status: VisitStatus
    origin: VisitOrigin
    started_at: Instant | None
    completed_at: Instant | None
    performed_care: list[PerformedCareItem] | None
    is_late_entry: bool
    series_id: UUID | None
    external_ref: str | None
    export_state: ExportState


class VisitPage(ApiModel):
    visits: list[VisitRecord]
    next_cursor: UUID | None = Field(description="The `cursor` of the next page, if there is one.")


class VisitFields(ChangedFields):
    patient_id: UUID = OMITTED
    practitioner_id: UUID = OMITTED
    date: CivilDate = OMITTED
    time: CivilTime = OMITTED
    duration_min: DurationMin = OMITTED
    order: Order = OMITTED
    care_items: CareItems = OMITTED
    care_plan_item_ids: CarePlanItemIds = OMITTED
    status: VisitStatus = OMITTED
    origin: VisitOrigin = OMITTED
    started_at: Instant | None = OMITTED
    completed_at: Instant | None = OMITTED
    performed_care: (
        Annotated[list[PerformedCareItem], Field(max_length=2 * MAX_CARE_ITEM_COUNT)] | None
    ) = OMITTED
    is_late_entry: bool = OMITTED
    series_id: UUID | None = OMITTED
    undone_completed_at: Instant = Field(
        default=OMITTED, description="In a reopen, the `completedAt` of the completion it undoes."
    )


class SeriesRule(ApiModel):
    """What a series plans from `startDate` until the start of its next rule."""

    start_date: CivilDate
    practitioner_id: UUID
    care_items: CareItems
    care_plan_item_ids: CarePlanItemIds
    times: SeriesTimes = Field(
        description="The index of a time is part of its visits' ids. A removed time leaves null."
    )
    duration_min: DurationMin
    interval_days: IntervalDays | None
    weekdays: Weekdays | None = Field(description="ISO weekdays: 1 is Monday.")


class VisitSeriesRecord(SeriesRule, SyncedRecord):
    patient_id: UUID
    end_date: dt.date | None
    earlier_rules: list[SeriesRule] = Field(description="Oldest first.")
    kept_orders: dict[str, int] = Field(description="The `order` of the visits, by time of day.")


class VisitSeriesFields(ChangedFields):
    patient_id: UUID = OMITTED
    practitioner_id: UUID = OMITTED
    care_items: CareItems = OMITTED
    care_plan_item_ids: CarePlanItemIds = OMITTED
    times: SeriesTimes = OMITTED
    duration_min: DurationMin = OMITTED
    interval_days: IntervalDays | None = OMITTED
    weekdays: Weekdays | None = OMITTED
    start_date: CivilDate = OMITTED
    end_date: CivilDate | None = OMITTED
    earlier_rules: Annotated[list[SeriesRule], Field(max_length=MAX_EARLIER_RULE_COUNT)] = OMITTED
    kept_orders: KeptOrders = OMITTED

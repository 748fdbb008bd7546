import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.schemas import ApiModel, CivilDate, CivilTime
from tournelle.sync.base import OMITTED, ChangedFields, SyncedRecord
from tournelle.visits.schemas import CareItems, CarePlanItemIds, DurationMin, Order

MAX_TIME_COUNT = 6
MAX_EARLIER_RULE_COUNT = 120

SeriesTimes = Annotated[list[CivilTime | None], Field(min_length=1, max_length=MAX_TIME_COUNT)]
# Unlike a list's, a dictionary's length is checked after all of its items.
KeptOrders = Annotated[dict[CivilTime, Order], Field(max_length=MAX_TIME_COUNT, fail_fast=True)]
IntervalDays = Annotated[int, Field(ge=1, le=365)]
Weekdays = Annotated[list[Annotated[int, Field(ge=1, le=7)]], Field(min_length=1, max_length=7)]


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

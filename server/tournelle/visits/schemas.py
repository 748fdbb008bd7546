import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.schemas import ApiModel, CivilDate, CivilTime, Instant, LongText, ShortText
from tournelle.sync.base import OMITTED, ChangedFields, ExportState, SyncedRecord
from tournelle.visits.models import VisitOrigin, VisitStatus

MIN_DURATION_MIN = 5
MAX_DURATION_MIN = 240
MAX_CARE_ITEM_COUNT = 50
MAX_SAFE_INTEGER = 2**53 - 1

DurationMin = Annotated[int, Field(ge=MIN_DURATION_MIN, le=MAX_DURATION_MIN)]
CareItems = Annotated[list[LongText], Field(max_length=MAX_CARE_ITEM_COUNT)]
CarePlanItemIds = Annotated[list[UUID], Field(max_length=MAX_CARE_ITEM_COUNT)]
Order = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]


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
    comment: str | None = Field(description="The comment imported from the practice software.")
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

"""The bodies of pull, push and events."""

from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field, ValidationError
from pydantic.json_schema import SkipJsonSchema

from tournelle.errors import ErrorCode, describe_validation_issues
from tournelle.media.records import (
    DocumentFields,
    DocumentRecord,
    MedicalPhotoFields,
    MedicalPhotoRecord,
)
from tournelle.notes.schemas import NoteFields, NoteRecord
from tournelle.patients.schemas import (
    CarePlanItemFields,
    CarePlanItemRecord,
    MeasurementFields,
    MeasurementRecord,
    PatientFields,
    PatientRecord,
)
from tournelle.practices.records import PracticeRecord, PractitionerRecord
from tournelle.schemas import ApiModel, Instant, JsonObject, Revision
from tournelle.series.schemas import VisitSeriesFields, VisitSeriesRecord
from tournelle.sync.base import OMITTED, ChangedFields, EntityName, SyncedRecord
from tournelle.sync.models import ConflictType, Operation
from tournelle.visits.schemas import VisitFields, VisitRecord

MAX_CHANGE_COUNT = 500
MAX_PUSH_BYTES = 10 * 1024 * 1024


class ConflictRecord(SyncedRecord):
    """The values are record fields, or `{"isDeleted": true}` for a deletion."""

    type: ConflictType
    entity: EntityName
    entity_id: UUID
    recipient_id: UUID
    losing_values: JsonObject
    losing_author_id: UUID | None
    losing_updated_at: Instant
    winning_values: JsonObject
    winning_author_id: UUID | None
    winning_updated_at: Instant
    separate_visit_id: UUID | None
    created_at: Instant
    dismissed_at: Instant | None


class ConflictFields(ChangedFields):
    dismissed_at: Instant = OMITTED


class Deletion(ApiModel):
    entity: EntityName
    entity_id: UUID


class PullResponse(ApiModel):
    rev: Revision
    has_more: bool
    checkpoint: UUID | None
    server_time: Instant
    practices: list[PracticeRecord]
    practitioners: list[PractitionerRecord]
    patients: list[PatientRecord]
    care_plan_items: list[CarePlanItemRecord]
    visits: list[VisitRecord]
    visit_series: list[VisitSeriesRecord]
    notes: list[NoteRecord]
    documents: list[DocumentRecord]
    medical_photos: list[MedicalPhotoRecord]
    measurements: list[MeasurementRecord]
    conflicts: list[ConflictRecord]
    deletions: list[Deletion]


AnyFields = (
    PatientFields
    | CarePlanItemFields
    | VisitFields
    | VisitSeriesFields
    | NoteFields
    | DocumentFields
    | MedicalPhotoFields
    | MeasurementFields
    | ConflictFields
)

AnyRecord = (
    PatientRecord
    | CarePlanItemRecord
    | VisitRecord
    | VisitSeriesRecord
    | NoteRecord
    | DocumentRecord
    | MedicalPhotoRecord
    | MeasurementRecord
    | ConflictRecord
)


class SyncChange(ApiModel):
    id: UUID
    entity: EntityName
    entity_id: UUID
    op: Operation
    rev: Revision | None
    updated_at: Instant
    # The entity's policy validates the fields, so that an invalid change fails alone.
    changed_fields: Annotated[
        JsonObject, BeforeValidator(lambda fields: fields or {}, json_schema_input_type=AnyFields)
    ] = Field(default_factory=dict)


class MalformedChange(ApiModel):
    """A change that is not a valid `SyncChange`. It gets a 422 of its own."""

    model_config = ConfigDict(extra="allow")

    id: UUID

    def describe_issues(self) -> str:
        try:
            SyncChange.model_validate({"id": self.id, **(self.model_extra or {})})
        except ValidationError as error:
            return describe_validation_issues(error.errors())
        return "The change is invalid"


class PushRequest(ApiModel):
    device_id: UUID | None = Field(
        default=None, description="Informative: the access token identifies the device."
    )
    changes: list[
        Annotated[SyncChange | SkipJsonSchema[MalformedChange], Field(union_mode="left_to_right")]
    ] = Field(max_length=MAX_CHANGE_COUNT)


class ChangeResult(ApiModel):
    change_id: UUID
    status_code: int
    error_code: ErrorCode | None
    message: str | None
    record: AnyRecord | None = Field(description="Null if the record is absent or deleted.")


class PushResponse(ApiModel):
    results: list[ChangeResult]
    rev: Revision | None = Field(
        description="The next `since`, if `results` hold every record that changed after `since`."
    )
    checkpoint: UUID | None
    server_time: Instant


class DeltaItem(ApiModel):
    entity: EntityName
    record: AnyRecord


class Delta(ApiModel):
    """Every record that one commit wrote. A device that holds its base state needs no pull."""

    base_rev: Revision
    base_checkpoint: UUID | None
    checkpoint: UUID
    items: list[DeltaItem]


class ChangeEvent(ApiModel):
    rev: Revision
    delta: Delta | None


class SyncProgress(ApiModel):
    """The highest revision that one of a practitioner's devices has stored."""

    practitioner_id: UUID
    last_synced_rev: Revision
    last_synced_at: Instant

from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.schemas import Instant, NonBlankText
from tournelle.sync.base import OMITTED, ChangedFields, ExportState, SyncedRecord


class NoteRecord(SyncedRecord):
    patient_id: UUID
    visit_id: UUID | None
    author_id: UUID
    text: str
    for_next_visit: bool
    created_at: Instant
    acknowledged_by_visit_id: UUID | None
    export_state: ExportState


class NoteFields(ChangedFields):
    patient_id: UUID = OMITTED
    visit_id: UUID | None = OMITTED
    text: Annotated[NonBlankText, Field(max_length=2000)] = OMITTED
    for_next_visit: bool = OMITTED
    created_at: Instant = OMITTED
    acknowledged_by_visit_id: UUID | None = OMITTED

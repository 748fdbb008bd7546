from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.media.models import MAX_PAGE_COUNT, DocumentType, UploadState
from tournelle.schemas import Instant, LongText, ShortText
from tournelle.sync.base import OMITTED, ChangedFields, SyncedRecord


class DocumentRecord(SyncedRecord):
    patient_id: UUID
    visit_id: UUID
    author_id: UUID
    type: DocumentType
    image_blob_ref: str
    pages: int
    format: str
    created_at: Instant
    upload_state: UploadState


class DocumentFields(ChangedFields):
    patient_id: UUID = OMITTED
    visit_id: UUID = OMITTED
    type: DocumentType = OMITTED
    image_blob_ref: ShortText = OMITTED
    pages: Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT)] = OMITTED
    created_at: Instant = OMITTED


class MedicalPhotoRecord(SyncedRecord):
    patient_id: UUID
    visit_id: UUID | None
    author_id: UUID
    body_site: str
    comment: str
    image_blob_ref: str
    taken_at: Instant
    upload_state: UploadState


class MedicalPhotoFields(ChangedFields):
    patient_id: UUID = OMITTED
    visit_id: UUID | None = OMITTED
    body_site: ShortText = OMITTED
    comment: LongText = OMITTED
    image_blob_ref: ShortText = OMITTED
    taken_at: Instant = OMITTED

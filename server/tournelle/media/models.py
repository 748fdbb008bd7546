from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from tournelle.database import build_enum_type
from tournelle.sync.base import EntityName, PracticeRow, build_table_args

MAX_PAGE_COUNT = 10


class UploadState(StrEnum):
    LOCAL = "local"
    UPLOADED = "uploaded"
    EXPORTED = "exported"


class DocumentType(StrEnum):
    PRESCRIPTION = "prescription"
    CARE_AGREEMENT = "careAgreement"
    OTHER = "other"


class Document(PracticeRow, table=True):
    __tablename__ = "documents"
    __table_args__ = build_table_args(
        patient_id="patients", visit_id="visits", author_id="practitioners"
    )
    entity_name = EntityName.DOCUMENT

    patient_id: UUID
    visit_id: UUID
    author_id: UUID
    type: DocumentType = Field(sa_type=build_enum_type(DocumentType))
    image_blob_ref: str = ""
    pages: int
    format: str = "SCOR-PDF"
    created_at: datetime
    upload_state: UploadState = Field(
        default=UploadState.LOCAL, sa_type=build_enum_type(UploadState)
    )


class MedicalPhoto(PracticeRow, table=True):
    __tablename__ = "medical_photos"
    __table_args__ = build_table_args(
        patient_id="patients", visit_id="visits", author_id="practitioners"
    )
    entity_name = EntityName.MEDICAL_PHOTO

    patient_id: UUID
    visit_id: UUID | None = None
    author_id: UUID
    body_site: str
    comment: str = ""
    image_blob_ref: str = ""
    taken_at: datetime
    upload_state: UploadState = Field(
        default=UploadState.LOCAL, sa_type=build_enum_type(UploadState)
    )


class MediaJob(SQLModel, table=True):
    """Pending work on the files of a document or photo, committed with the change that needs it."""

    __tablename__ = "media_jobs"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    practice_id: UUID = Field(foreign_key="practices.id", ondelete="CASCADE")
    entity_id: UUID

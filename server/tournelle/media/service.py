"""The life cycle of a document's or photo's files. Callers commit."""

from uuid import UUID

from sqlmodel import Session

from tournelle.config import get_settings
from tournelle.errors import (
    ConflictError,
    ErrorCode,
    ForbiddenError,
    InvalidInputError,
    MissingReferenceError,
    NotFoundError,
)
from tournelle.media.models import Document, MediaJob, MedicalPhoto, UploadState
from tournelle.media.scor import build_scor_document
from tournelle.media.storage import MediaFiles
from tournelle.practices.models import Practitioner
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

MediaRow = Document | MedicalPhoto


def locate_files(row: MediaRow) -> MediaFiles:
    return MediaFiles(get_settings().media_directory / str(row.practice_id) / str(row.id))


def find_media_row(session: Session, *, practice_id: UUID, entity_id: UUID) -> MediaRow | None:
    """Return the document or photo `entity_id`, even if it is deleted."""
    key = {"practice_id": practice_id, "id": entity_id}
    return session.get(Document, key) or session.get(MedicalPhoto, key)


def get_media_row(session: Session, *, practice_id: UUID, entity_id: UUID) -> MediaRow:
    row = find_media_row(session, practice_id=practice_id, entity_id=entity_id)
    if row is None or row.deleted_at:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No document or photo has id {entity_id}")
    return row


def get_page_count(row: MediaRow) -> int:
    return row.pages if isinstance(row, Document) else 1


def check_author(row: MediaRow, practitioner: Practitioner) -> None:
    if row.author_id != practitioner.id:
        raise ForbiddenError(ErrorCode.NOT_AUTHOR, f"{row.entity_name} {row.id} has another author")


def get_upload_target(
    session: Session, *, practitioner: Practitioner, entity_id: UUID, page_number: int
) -> MediaRow:
    """Return the row `entity_id` if `practitioner` may upload its page `page_number`."""
    row = find_media_row(session, practice_id=practitioner.practice_id, entity_id=entity_id)
    if row is None:
        message = f"No document or photo has id {entity_id}; push its record first"
        raise MissingReferenceError(ErrorCode.MISSING_REFERENCE, message)
    check_author(row, practitioner)
    if row.deleted_at:
        raise ConflictError(ErrorCode.RECORD_DELETED, f"{row.entity_name} {row.id} is deleted")
    if page_number > get_page_count(row):
        message = f"pageNumber {page_number} exceeds the page count {get_page_count(row)}"
        raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
    return row


def complete_upload(session: Session, *, row: MediaRow) -> tuple[UploadState, MediaJob | None]:
    """Mark `row` as uploaded once every page is stored. Return its state and any job to run."""
    files = locate_files(row)
    with open_writer(session, practice_id=row.practice_id) as writer:
        # Reads the row again under the lock: it may have been deleted during the upload.
        row = writer.get_row(type(row), row.id) or row
        if row.deleted_at:
            return row.upload_state, add_job(session, row)
        if len(files.list_page_paths()) < get_page_count(row):
            return row.upload_state, None
        if row.upload_state == UploadState.LOCAL:
            author = Author(practitioner_id=row.author_id, is_generated=True)
            row = writer.update_row(row, {"upload_state": UploadState.UPLOADED}, author=author)
    needs_scor_files = isinstance(row, Document) and not files.list_scor_paths()
    return row.upload_state, add_job(session, row) if needs_scor_files else None


def delete_media(session: Session, *, practitioner: Practitioner, entity_id: UUID) -> None:
    with open_writer(session, practice_id=practitioner.practice_id) as writer:
        row = writer.get_row(Document, entity_id) or writer.get_row(MedicalPhoto, entity_id)
        if row is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, f"No document or photo has id {entity_id}")
        check_deletion(row, practitioner)
        writer.delete_row(row, author=Author(practitioner_id=practitioner.id))
        add_job(session, row)


def check_deletion(row: MediaRow, practitioner: Practitioner) -> None:
    check_author(row, practitioner)
    if row.upload_state == UploadState.EXPORTED:
        raise ConflictError(ErrorCode.ALREADY_EXPORTED, f"{row.entity_name} {row.id} is exported")


def add_job(session: Session, row: MediaRow) -> MediaJob:
    job = MediaJob(practice_id=row.practice_id, entity_id=row.id)
    session.add(job)
    return job


def run_job(session: Session, job: MediaJob) -> None:
    """Erase the files of a deleted row, or build the missing SCOR files of a document."""
    row = find_media_row(session, practice_id=job.practice_id, entity_id=job.entity_id)
    if row is not None:
        files = locate_files(row)
        if row.deleted_at:
            files.delete()
        elif isinstance(row, Document) and not files.list_scor_paths():
            pages = [files.get_page_path(n).read_bytes() for n in range(1, row.pages + 1)]
            document = build_scor_document(pages)
            files.write_scor_files(files=document.files, previews=document.previews)
    session.delete(job)

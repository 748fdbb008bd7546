import errno
import logging
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Response
from fastapi import Path as PathParameter
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from tournelle.accounts.dependencies import CurrentMember, PushingMember
from tournelle.database import DatabaseSession
from tournelle.errors import ConflictError, ErrorCode, InsufficientStorageError, NotFoundError
from tournelle.media import service
from tournelle.media.jpeg import MAX_JPEG_BYTES, create_thumbnail, validate_jpeg
from tournelle.media.models import MAX_PAGE_COUNT
from tournelle.media.schemas import PageUpload, UploadResult
from tournelle.media.storage import MediaFiles
from tournelle.media.tasks import enqueue_media_job

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/media", tags=["media"])

# Patient images must not stay in a proxy's or a phone's HTTP cache.
DOWNLOAD_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

EntityId = Annotated[UUID, PathParameter(alias="entityId")]
PageNumber = Annotated[int, PathParameter(alias="pageNumber", ge=1, le=MAX_PAGE_COUNT)]
PartNumber = Annotated[int, PathParameter(alias="partNumber", ge=1, le=MAX_PAGE_COUNT)]


def provide_files(
    entity_id: EntityId, member: CurrentMember, session: DatabaseSession
) -> MediaFiles:
    row = service.get_media_row(session, practice_id=member.practice.id, entity_id=entity_id)
    return service.locate_files(row)


PracticeFiles = Annotated[MediaFiles, Depends(provide_files)]


def describe_download(media_type: str) -> dict[str, Any]:
    return {"response_class": FileResponse, "responses": {200: {"content": {media_type: {}}}}}


def check_file_exists(path: Path) -> None:
    if not path.exists():
        raise NotFoundError(ErrorCode.MEDIA_NOT_READY, f"{path.name} is not uploaded or built yet")


def build_file_response(path: Path) -> FileResponse:
    check_file_exists(path)
    return FileResponse(path, headers=DOWNLOAD_HEADERS)


async def store_page(files: MediaFiles, page_number: int, jpeg: bytes) -> None:
    try:
        await files.write_page(page_number, jpeg)
    except FileExistsError:
        message = f"pageNumber {page_number} is already stored with other content"
        raise ConflictError(ErrorCode.EDIT_CONFLICT, message) from None
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        message = "The volume of MEDIA_DIRECTORY is full"
        logger.error(message)
        raise InsufficientStorageError(ErrorCode.MEDIA_STORAGE_FULL, message) from None


@router.post("")
async def upload_page(
    upload: Annotated[PageUpload, Form(media_type="multipart/form-data")],
    member: PushingMember,
    session: DatabaseSession,
    background_tasks: BackgroundTasks,
) -> UploadResult:
    """Store one JPEG page durably. Sending the same page again changes nothing."""
    row = await run_in_threadpool(
        service.get_upload_target,
        session,
        practitioner=member.practitioner,
        entity_id=upload.entity_id,
        page_number=upload.page_number,
    )
    jpeg = await upload.file.read(MAX_JPEG_BYTES)
    await run_in_threadpool(validate_jpeg, jpeg)
    await store_page(service.locate_files(row), upload.page_number, jpeg)
    state, job = await run_in_threadpool(service.complete_upload, session, row=row)
    await run_in_threadpool(session.commit)
    if job is not None:
        background_tasks.add_task(enqueue_media_job, job.id)
    return UploadResult(id=row.id, state=state)


@router.get("/{entityId}/pages/{pageNumber}", **describe_download("image/jpeg"))
def download_page(files: PracticeFiles, page_number: PageNumber) -> FileResponse:
    return build_file_response(files.get_page_path(page_number))


@router.get("/{entityId}/pages/{pageNumber}/thumbnail", **describe_download("image/jpeg"))
def download_thumbnail(files: PracticeFiles, page_number: PageNumber) -> Response:
    path = files.get_page_path(page_number)
    check_file_exists(path)
    return Response(create_thumbnail(path), media_type="image/jpeg", headers=DOWNLOAD_HEADERS)


@router.get("/{entityId}/pages/{pageNumber}/scor", **describe_download("image/png"))
def download_scor_preview(files: PracticeFiles, page_number: PageNumber) -> FileResponse:
    """The page in black and white, exactly as the SCOR file holds it."""
    return build_file_response(files.get_preview_path(page_number))


@router.get("/{entityId}/scor/{partNumber}", **describe_download("application/pdf"))
def download_scor_file(files: PracticeFiles, part_number: PartNumber) -> FileResponse:
    return build_file_response(files.get_scor_path(part_number))


@router.delete("/{entityId}", status_code=204)
def delete_media(entity_id: EntityId, member: CurrentMember, session: DatabaseSession) -> None:
    service.delete_media(session, practitioner=member.practitioner, entity_id=entity_id)
    session.commit()

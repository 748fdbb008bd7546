from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from tournelle.media.models import MAX_PAGE_COUNT, UploadState
from tournelle.schemas import ApiModel


class PageUpload(ApiModel):
    entity_id: UUID
    page_number: Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT)] = 1
    file: UploadFile


class UploadResult(ApiModel):
    id: UUID
    state: UploadState
    """`local` until the server holds every page of the document."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tournelle.errors import ErrorCode, ServiceUnavailableError
from tournelle.schemas import CivilDate, Revision
from tournelle.sync.schemas import PullResponse, PushRequest, PushResponse, SyncProgress, VisitPage

router = APIRouter(tags=["sync"])

NOT_IMPLEMENTED = ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Not implemented")


@router.get("/sync")
def pull_records(
    since: Annotated[Revision, Query()], limit: int = 2000, checkpoint: UUID | None = None
) -> PullResponse:
    raise NOT_IMPLEMENTED


@router.post("/sync/changes")
def push_changes(body: PushRequest, checkpoint: UUID | None = None) -> PushResponse:
    raise NOT_IMPLEMENTED


@router.get("/sync/progress")
def list_sync_progress() -> list[SyncProgress]:
    raise NOT_IMPLEMENTED


@router.get("/visits")
def list_visits(
    start_date: Annotated[CivilDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CivilDate | None, Query(alias="endDate")] = None,
    patient_id: Annotated[UUID | None, Query(alias="patientId")] = None,
    cursor: UUID | None = None,
    limit: int = 500,
) -> VisitPage:
    raise NOT_IMPLEMENTED

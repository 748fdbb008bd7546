"""The routes that the practice software, or the agent, calls with the practice key."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tournelle.connector.access import authenticate_key
from tournelle.connector.exports import queue
from tournelle.connector.exports.hosted import FHIR_MEDIA_TYPE
from tournelle.connector.imports.http import (
    IMPORT_ROUTE_OPTIONS,
    FileContent,
    IsDryRun,
    build_import_response,
)
from tournelle.connector.imports.report import ImportReport
from tournelle.connector.models import Connector
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorCode, NotFoundError
from tournelle.schemas import ApiModel, Instant
from tournelle.sync.base import EntityName
from tournelle.sync.serialization import encode_json

router = APIRouter(prefix="/software", tags=["software"])
key_scheme = HTTPBearer(scheme_name="PracticeKey")


class DueExport(ApiModel):
    export_id: UUID
    entity: EntityName
    entity_id: UUID
    version: int
    received_at: Instant


def provide_practice_id(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(key_scheme)],
    session: DatabaseSession,
) -> UUID:
    return authenticate_key(session, key=credentials.credentials)


KeyPracticeId = Annotated[UUID, Depends(provide_practice_id)]


@router.post("/imports", **IMPORT_ROUTE_OPTIONS)
def import_software_file(
    practice_id: KeyPracticeId,
    content: FileContent,
    session: DatabaseSession,
    is_dry_run: IsDryRun = False,
) -> ImportReport | Response:
    return build_import_response(
        session, practice_id=practice_id, content=content, is_dry_run=is_dry_run
    )


@router.get("/exports")
def list_exports(practice_id: KeyPracticeId, session: DatabaseSession) -> list[DueExport]:
    """List the oldest unconfirmed exports. A hosted practice's are posted instead."""
    if session.get_one(Connector, practice_id).endpoint_url:
        return []
    items = queue.list_due_items(session, practice_id=practice_id)
    return [DueExport.model_validate(item) for item in items]


@router.get(
    "/exports/{export_id}",
    response_class=Response,
    responses={200: {"content": {FHIR_MEDIA_TYPE: {"schema": {"type": "object"}}}}},
)
def get_export(export_id: UUID, practice_id: KeyPracticeId, session: DatabaseSession) -> Response:
    """Return the export as a FHIR R4 transaction bundle."""
    bundle = queue.deliver_item(session, practice_id=practice_id, export_id=export_id)
    if bundle is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Export {export_id} is not due, or was replaced")
    return Response(encode_json(bundle), media_type=FHIR_MEDIA_TYPE)


@router.post("/exports/{export_id}/confirmation", status_code=204)
def confirm_export(export_id: UUID, practice_id: KeyPracticeId, session: DatabaseSession) -> None:
    """Confirm that the software holds the export. A repeated or outdated call changes nothing."""
    queue.confirm_item(session, practice_id=practice_id, export_id=export_id)


@router.post("/exports/{export_id}/failure", status_code=204)
def report_export_failure(
    export_id: UUID, practice_id: KeyPracticeId, session: DatabaseSession
) -> None:
    """Report that the software refused the export, which is listed again after a delay."""
    queue.record_failure(session, practice_id=practice_id, export_id=export_id, status_code=422)

"""What the coordinator's import route and the software's have in common."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Query, Request, Response
from sqlmodel import Session

from tournelle.connector.imports.report import ImportReport, RefusedFileBody, describe_problem
from tournelle.connector.imports.service import import_file
from tournelle.connector.problems import FileError
from tournelle.database import DatabaseSession, suspend_session
from tournelle.errors import ErrorCode
from tournelle.sync.serialization import build_json_response

IMPORT_ROUTE_OPTIONS: dict[str, Any] = {
    "response_model": ImportReport,
    "responses": {422: {"model": RefusedFileBody}},
    "openapi_extra": {
        "requestBody": {
            "description": "A FHIR R4 JSON, CSV or XLSX file.",
            "required": True,
            "content": {
                "application/octet-stream": {"schema": {"type": "string", "format": "binary"}}
            },
        }
    },
}


async def read_body(request: Request, session: DatabaseSession) -> bytes:
    async with suspend_session(request, session):
        return await request.body()


# Unlike a `Body` parameter, a dependency reads the file after the caller is authenticated.
FileContent = Annotated[bytes, Depends(read_body)]
IsDryRun = Annotated[bool, Query(alias="dryRun")]


def build_import_response(
    session: Session, *, practice_id: UUID, content: bytes, is_dry_run: bool
) -> ImportReport | Response:
    try:
        return import_file(session, practice_id=practice_id, content=content, is_dry_run=is_dry_run)
    except FileError as error:
        body = RefusedFileBody(
            error_code=ErrorCode.INVALID_INPUT,
            message=f"The file is refused: {error}",
            problem=describe_problem(error.problem),
        )
        return build_json_response(body.model_dump(mode="json"), 422)

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sse_starlette import EventSourceResponse

from tournelle.accounts.access import load_member
from tournelle.accounts.dependencies import AccessClaims, CurrentMember, PushingMember
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorBody
from tournelle.schemas import Revision
from tournelle.sync import events, progress, pull, push
from tournelle.sync.schemas import (
    ChangeEvent,
    PullResponse,
    PushRequest,
    PushResponse,
    SyncProgress,
)
from tournelle.sync.serialization import build_json_response

router = APIRouter(tags=["sync"])

DEFAULT_PAGE_SIZE = 2000
MAX_PAGE_SIZE = 10_000
# A stream whose client has stopped reading is closed after this time.
SEND_TIMEOUT_SECONDS = 30


@router.get("/sync", response_model=PullResponse)
def pull_records(
    session: DatabaseSession,
    claims: AccessClaims,
    since: Annotated[Revision, Query()],
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    checkpoint: UUID | None = None,
) -> Response:
    """Return the records that changed after `since`. 410 means that the server was restored."""
    # The member is read here, not in a dependency, so that it is part of the page's snapshot.
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    member = load_member(session, claims)
    page = pull.pull_records(
        session, member=member, since=since, limit=limit, checkpoint=checkpoint
    )
    progress.commit_progress(session, device_id=member.device_id, rev=since)
    return build_json_response(page)


@router.post(
    "/sync/changes",
    response_model=PushResponse,
    responses={"4XX": {"model": PushResponse | ErrorBody}},
)
def push_changes(
    session: DatabaseSession,
    member: PushingMember,
    body: PushRequest,
    since: Annotated[Revision | None, Query()] = None,
    checkpoint: UUID | None = None,
) -> Response:
    """Apply changes in order. The status is that of the first change not applied, or 200."""
    content = push.push_changes(
        session, member=member, changes=body.changes, since=since, checkpoint=checkpoint
    )
    session.commit()
    status_codes = (result["statusCode"] for result in content["results"])
    status_code = next((code for code in status_codes if code != HTTPStatus.OK), HTTPStatus.OK)
    return build_json_response(content, status_code)


@router.get("/sync/progress")
def list_sync_progress(session: DatabaseSession, member: CurrentMember) -> list[SyncProgress]:
    """List the highest revision that each practitioner's devices have stored."""
    return progress.list_progress(session, practice_id=member.practice.id)


@router.get("/events", response_class=EventSourceResponse, responses={200: {"model": ChangeEvent}})
async def stream_events(
    request: Request, claims: AccessClaims, member: CurrentMember
) -> EventSourceResponse:
    """Send a `change` event on connection, after each commit, and every 15 seconds."""
    stream = events.stream_events(request.app, claims=claims, practice_id=member.practice.id)
    return EventSourceResponse(stream, ping=0, send_timeout=SEND_TIMEOUT_SECONDS)

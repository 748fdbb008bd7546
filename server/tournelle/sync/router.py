from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from sse_starlette import EventSourceResponse

from tournelle.accounts.access import Member, load_member
from tournelle.accounts.dependencies import AccessClaims, CurrentMember
from tournelle.async_database import AsyncDatabaseSession, run_in_session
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


async def provide_async_pushing_member(
    claims: AccessClaims, session: AsyncDatabaseSession
) -> Member:
    return await run_in_session(session, partial(load_member, claims=claims, allows_push_only=True))


@router.get("/sync", response_model=PullResponse)
async def pull_records(
    session: AsyncDatabaseSession,
    claims: AccessClaims,
    since: Annotated[Revision, Query()],
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    checkpoint: UUID | None = None,
) -> Response:
    """Return the records that changed after `since`. 410 means that the server was restored."""
    # The member is read here, not in a dependency, so that it is part of the page's snapshot.
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    member = await run_in_session(session, partial(load_member, claims=claims))
    page = await run_in_session(
        session,
        partial(pull.pull_records, member=member, since=since, limit=limit, checkpoint=checkpoint),
    )
    await run_in_session(
        session, partial(progress.commit_progress, device_id=member.device_id, rev=since)
    )
    return build_json_response(page)


@router.post(
    "/sync/changes",
    response_model=PushResponse,
    responses={"4XX": {"model": PushResponse | ErrorBody}},
)
async def push_changes(
    session: AsyncDatabaseSession,
    member: Annotated[Member, Depends(provide_async_pushing_member)],
    body: PushRequest,
    since: Annotated[Revision | None, Query()] = None,
    checkpoint: UUID | None = None,
) -> Response:
    """Apply changes in order. The status is that of the first change not applied, or 200."""
    apply_batch = partial(
        push.push_changes, member=member, changes=body.changes, since=since, checkpoint=checkpoint
    )
    content = await run_in_session(session, apply_batch)
    await session.commit()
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

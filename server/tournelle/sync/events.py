"""The stream that prompts a device to pull. It holds no database connection while it waits."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from time import monotonic
from uuid import UUID

import anyio
from fastapi import FastAPI
from sqlalchemy.exc import OperationalError
from sse_starlette import ServerSentEvent

from tournelle.accounts.access import load_member
from tournelle.accounts.tokens import Claims
from tournelle.database import create_session
from tournelle.errors import TournelleError
from tournelle.sync.notifications import NotificationListener
from tournelle.sync.revisions import check_cursor
from tournelle.sync.schemas import ChangeEvent

HEARTBEAT_INTERVAL_SECONDS = 15.0


def read_revision(claims: Claims, practice_id: UUID) -> int | None:
    """Return the practice's latest `rev`, or None if the caller's access cannot be confirmed."""
    try:
        with create_session() as session:
            if load_member(session, claims).practice.id != practice_id:
                return None
            rev, _checkpoint = check_cursor(session, practice_id=practice_id)
            # A rollback would make psycopg discard the connection's prepared statements.
            session.commit()
            return rev
    except (TournelleError, OperationalError):
        return None


async def stream_events(
    app: FastAPI, *, claims: Claims, practice_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    """Yield the latest `rev` on connection, after each commit and at each heartbeat.

    Access is checked at each heartbeat and when a member or a device changes. The stream ends
    with the access; the device learns the reason when it reconnects.
    """
    listener: NotificationListener = app.state.notification_listener
    with listener.subscribe(practice_id) as subscription:
        heartbeat_time = monotonic()
        while True:
            subscription.wakeup.clear()
            if subscription.needs_refresh or monotonic() >= heartbeat_time:
                subscription.needs_refresh = False
                async with app.state.session_semaphore:
                    rev = await anyio.to_thread.run_sync(read_revision, claims, practice_id)
                if rev is None:
                    return
                subscription.rev = max(subscription.rev, rev)
                heartbeat_time = monotonic() + HEARTBEAT_INTERVAL_SECONDS

            data = ChangeEvent(rev=subscription.rev).model_dump_json()
            yield ServerSentEvent(data, event="change")
            with suppress(TimeoutError):
                async with asyncio.timeout(heartbeat_time - monotonic()):
                    await subscription.wakeup.wait()

"""The stream of a practice's commits. It holds no database connection while it waits."""

import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from uuid import UUID

import anyio
from fastapi import FastAPI
from orjson import Fragment
from sqlalchemy.exc import OperationalError
from sse_starlette import ServerSentEvent

from tournelle.accounts.access import load_active_members
from tournelle.accounts.tokens import Claims
from tournelle.database import create_session
from tournelle.sync.notifications import forward_notifications
from tournelle.sync.revisions import read_latest_revs
from tournelle.sync.serialization import encode_json
from tournelle.sync.subscriptions import Subscription, SubscriptionRegistry

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 15.0


@asynccontextmanager
async def run_stream_tasks(app: FastAPI) -> AsyncIterator[None]:
    """Run the tasks that the process's streams share."""
    app.state.subscriptions = SubscriptionRegistry()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(forward_notifications, app.state.subscriptions)
        tasks.start_soon(run_heartbeats, app)
        yield
        tasks.cancel_scope.cancel()


async def stream_events(
    app: FastAPI, *, claims: Claims, practice_id: UUID
) -> AsyncIterator[ServerSentEvent]:
    """Yield the latest `rev` on connection, after each commit and at each heartbeat.

    Access is checked at each heartbeat and when a member or a device changes. The stream ends
    with the access; the device learns the reason when it reconnects.
    """
    registry: SubscriptionRegistry = app.state.subscriptions
    with registry.subscribe(claims, practice_id) as subscription:
        while True:
            # Access can end during a check, and an event may hold patient data.
            while subscription.needs_access_check:
                subscription.needs_access_check = False
                if not await confirm_access(app, subscription):
                    return
            yield pop_event(subscription)
            await subscription.wakeup.wait()


def pop_event(subscription: Subscription) -> ServerSentEvent:
    """Return the subscription's `ChangeEvent`, and mark it as sent."""
    event = {"rev": str(subscription.rev), "delta": Fragment(subscription.delta_json or "null")}
    subscription.delta_json = ""
    subscription.wakeup.clear()
    return ServerSentEvent(encode_json(event).decode(), event="change")


async def confirm_access(app: FastAPI, subscription: Subscription) -> bool:
    """Return whether the stream may continue, and publish the latest `rev` to it if so."""
    try:
        revs = await load_permitted_revs(app, [subscription])
    except OperationalError:
        return False
    if subscription in revs:
        subscription.publish_revision(revs[subscription])
    return subscription in revs


async def run_heartbeats(app: FastAPI) -> None:
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        try:
            await send_heartbeats(app)
        except Exception:
            # Devices poll once their stream is silent.
            logger.exception("Heartbeats were not sent")


async def send_heartbeats(app: FastAPI) -> None:
    """Check all the streams together, which costs far less than one check for each."""
    registry: SubscriptionRegistry = app.state.subscriptions
    subscriptions = registry.list_all()
    revs = await load_permitted_revs(app, subscriptions) if subscriptions else {}
    for subscription in subscriptions:
        if subscription in revs:
            subscription.publish_revision(revs[subscription])
        else:
            subscription.request_access_check()


async def load_permitted_revs(
    app: FastAPI, subscriptions: Sequence[Subscription]
) -> dict[Subscription, int]:
    """Return the practice's latest `rev` for each subscription that still has access."""
    async with app.state.session_semaphore:
        return await anyio.to_thread.run_sync(read_permitted_revs, subscriptions)


def read_permitted_revs(subscriptions: Sequence[Subscription]) -> dict[Subscription, int]:
    with create_session() as session:
        members = load_active_members(session, {item.claims for item in subscriptions})
        revs = read_latest_revs(session, {member.practice.id for member in members.values()})
        # A rollback would make psycopg discard the connection's prepared statements.
        session.commit()
    return {
        item: revs[item.practice_id]
        for item in subscriptions
        if item.claims in members and members[item.claims].practice.id == item.practice_id
    }

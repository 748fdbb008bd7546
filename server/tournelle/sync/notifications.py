"""Carries commits from any process to the event streams of every API process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlmodel import Session

from tournelle.database import CONNECT_TIMEOUT_SECONDS, get_engine

logger = logging.getLogger(__name__)

# The payload is "<practice id> <rev>".
REVISION_CHANNEL = "revisions"
# The payload is "<practice id>".
ACCESS_CHANNEL = "access"
RECONNECT_DELAY_SECONDS = 1


def notify_access_change(session: Session, *, practice_id: UUID) -> None:
    """Make the practice's streams check their member's access once `session` commits."""
    session.connection().execute(select(func.pg_notify(ACCESS_CHANNEL, str(practice_id))))


@dataclass(eq=False)
class Subscription:
    """One stream's pending news. Commits that it has not yet read collapse into the latest."""

    rev: int = 0
    needs_refresh: bool = True
    wakeup: asyncio.Event = field(default_factory=asyncio.Event)

    def publish_revision(self, rev: int) -> None:
        self.rev = max(self.rev, rev)
        self.wakeup.set()

    def request_refresh(self) -> None:
        self.needs_refresh = True
        self.wakeup.set()


class NotificationListener:
    """The one LISTEN connection of an API process, and the streams that it feeds."""

    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, practice_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions[practice_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[practice_id].remove(subscription)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection lost: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        url = get_engine().url.set(drivername="postgresql").render_as_string(hide_password=False)
        async with await psycopg.AsyncConnection.connect(
            url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}; LISTEN {ACCESS_CHANNEL}")
            # Notifications sent while the connection was down are lost.
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.request_refresh()
            async for notification in connection.notifies():
                self._dispatch_notification(notification)

    def _dispatch_notification(self, notification: psycopg.Notify) -> None:
        practice_id, _, rev = notification.payload.partition(" ")
        for subscription in self._subscriptions.get(UUID(practice_id), ()):
            if notification.channel == REVISION_CHANNEL:
                subscription.publish_revision(int(rev))
            else:
                subscription.request_refresh()


@asynccontextmanager
async def run_listener() -> AsyncIterator[NotificationListener]:
    listener = NotificationListener()
    task = asyncio.create_task(listener.listen_forever())
    try:
        yield listener
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task

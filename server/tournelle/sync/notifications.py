"""Carries commits from any process to the event streams of every API process."""

import asyncio
import logging
from uuid import UUID

import psycopg
from sqlalchemy import text
from sqlmodel import Session

from tournelle.database import CONNECT_TIMEOUT_SECONDS, get_engine
from tournelle.schemas import JsonObject
from tournelle.sync.serialization import encode_json
from tournelle.sync.subscriptions import SubscriptionRegistry

logger = logging.getLogger(__name__)

# The payload is "<practice id> <rev> <delta>", where the delta is JSON or empty.
REVISION_CHANNEL = "revisions"
# The payload is "<practice id>".
ACCESS_CHANNEL = "access"
RECONNECT_DELAY_SECONDS = 1
# PostgreSQL refuses a payload of 8,000 bytes.
MAX_DELTA_BYTES = 7900

# PostgreSQL delivers notifications at the commit, in commit order.
NOTIFY = text("SELECT pg_notify(:channel, :payload)")


def notify_revision(
    session: Session, *, practice_id: UUID, rev: int, delta: JsonObject | None
) -> None:
    """Send `rev` to the practice's streams once `session` commits, with `delta` if it fits."""
    delta_json = encode_json(delta) if delta else b""
    if len(delta_json) > MAX_DELTA_BYTES:
        delta_json = b""
    payload = f"{practice_id} {rev} {delta_json.decode()}"
    session.connection().execute(NOTIFY, {"channel": REVISION_CHANNEL, "payload": payload})


def notify_access_change(session: Session, *, practice_id: UUID) -> None:
    """Make the practice's streams check their member's access once `session` commits."""
    session.connection().execute(NOTIFY, {"channel": ACCESS_CHANNEL, "payload": str(practice_id)})


async def forward_notifications(registry: SubscriptionRegistry) -> None:
    """Hold the process's one LISTEN connection, and feed its streams until cancelled."""
    while True:
        try:
            await _listen(registry)
        except psycopg.OperationalError as error:
            logger.warning("LISTEN connection lost: %s", error)
        except Exception:
            logger.exception("A notification was not forwarded")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen(registry: SubscriptionRegistry) -> None:
    url = get_engine().url.set(drivername="postgresql").render_as_string(hide_password=False)
    async with await psycopg.AsyncConnection.connect(
        url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS, keepalives_idle=30
    ) as connection:
        await connection.execute(f"LISTEN {REVISION_CHANNEL}; LISTEN {ACCESS_CHANNEL}")
        # Notifications sent while the connection was down are lost.
        for subscription in registry.list_all():
            subscription.request_access_check()
        async for notification in connection.notifies():
            _dispatch_notification(registry, notification)


def _dispatch_notification(registry: SubscriptionRegistry, notification: psycopg.Notify) -> None:
    practice_id, _, revision = notification.payload.partition(" ")
    rev, _, delta_json = revision.partition(" ")
    for subscription in registry.list_by_practice(UUID(practice_id)):
        if notification.channel == REVISION_CHANNEL:
            subscription.publish_revision(int(rev), delta_json)
        else:
            subscription.request_access_check()

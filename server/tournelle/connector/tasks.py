from uuid import UUID

import httpx
from sqlmodel import col, select

from tournelle.connector.exports.hosted import post_due_items
from tournelle.connector.models import Connector
from tournelle.database import create_session
from tournelle.worker import app


@app.task
def schedule_exports() -> None:
    """Start one task for each hosted practice, so that a slow endpoint delays no other."""
    statement = select(Connector.practice_id).where(col(Connector.endpoint_url).is_not(None))
    with create_session() as session:
        practice_ids = session.exec(statement).all()
    for practice_id in practice_ids:
        export_practice.apply_async((str(practice_id),), expires=60)


@app.task
def export_practice(practice_id: str) -> None:
    with create_session() as session, httpx.Client() as client:
        post_due_items(session, client, practice_id=UUID(practice_id))

"""The export queue, which both modes share. Each function commits."""

from datetime import timedelta
from typing import cast
from uuid import UUID

from sqlmodel import Session, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from tournelle.clock import get_current_time
from tournelle.connector.exports.bundles import build_bundle
from tournelle.connector.exports.records import (
    MODELS_BY_ENTITY,
    ExportedRecord,
    get_exported_state,
    hash_content,
)
from tournelle.connector.exports.scan import scan_changes
from tournelle.connector.models import ExportItem, lock_connector
from tournelle.practices.models import Practice
from tournelle.schemas import JsonObject
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

MAX_LISTED_ITEM_COUNT = 500
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)


def _select_due_items(session: Session, practice_id: UUID) -> SelectOfScalar[ExportItem]:
    now = get_current_time()
    delay_min = session.exec(select(Practice.export_delay_min).where(Practice.id == practice_id))
    next_attempt_at = col(ExportItem.next_attempt_at)
    return select(ExportItem).where(
        ExportItem.practice_id == practice_id,
        col(ExportItem.confirmed_at).is_(None),
        ExportItem.received_at <= now - timedelta(minutes=delay_min.one()),
        or_(next_attempt_at.is_(None), next_attempt_at <= now),
    )


def _find_unconfirmed_item(
    session: Session, practice_id: UUID, export_id: UUID
) -> ExportItem | None:
    """Return the delivered item that `export_id` names, unless a newer version replaced it."""
    statement = select(ExportItem).where(
        ExportItem.practice_id == practice_id,
        ExportItem.export_id == export_id,
        ExportItem.delivered_version == ExportItem.version,
        col(ExportItem.confirmed_at).is_(None),
    )
    return session.exec(statement.execution_options(populate_existing=True)).one_or_none()


def list_due_items(session: Session, *, practice_id: UUID) -> list[ExportItem]:
    """Return the oldest unconfirmed items whose hold and retry delay have passed."""
    scan_changes(session, practice_id=practice_id)
    statement = _select_due_items(session, practice_id).order_by(col(ExportItem.received_at))
    items = list(session.exec(statement.limit(MAX_LISTED_ITEM_COUNT)))
    session.commit()
    return items


def deliver_item(
    session: Session, *, practice_id: UUID, export_id: UUID, lease: timedelta | None = None
) -> JsonObject | None:
    """Return the item's FHIR bundle, or None if it is not due, is outdated or lacks its files.

    The delivery is committed before the bundle leaves, so a later change is always followed up.
    For the duration of `lease`, the item is not due again.
    """
    lock_connector(session, practice_id=practice_id)
    statement = _select_due_items(session, practice_id).where(ExportItem.export_id == export_id)
    item = session.exec(statement.execution_options(populate_existing=True)).one_or_none()
    bundle = None
    if item:
        model = MODELS_BY_ENTITY[item.entity]
        row = session.get_one(model, (practice_id, item.entity_id), populate_existing=True)
        record = cast("ExportedRecord", row)
        if hash_content(record) == item.content_hash:
            bundle = build_bundle(session, item, record)
        if bundle:
            item.delivered_version = item.version
            item.next_attempt_at = get_current_time() + lease if lease else None
    session.commit()
    return bundle


def confirm_item(session: Session, *, practice_id: UUID, export_id: UUID) -> None:
    """Mark the record as exported, unless it has changed since its delivery.

    Pushes take the same practice lock, so a concurrent delete either comes first and is then
    exported as a retraction, or comes second and is refused.
    """
    connector = lock_connector(session, practice_id=practice_id)
    if item := _find_unconfirmed_item(session, practice_id, export_id):
        item.confirmed_at = connector.last_export_at = get_current_time()
        item.failure_count = 0
        with open_writer(session, practice_id=practice_id) as writer:
            record = writer.get_row(MODELS_BY_ENTITY[item.entity], item.entity_id)
            if record and item.content_hash and hash_content(record) == item.content_hash:
                writer.update_row(record, get_exported_state(record), author=Author())
    session.commit()


def record_failure(
    session: Session, *, practice_id: UUID, export_id: UUID, status_code: int | None
) -> None:
    """Delay the item's next attempt, twice as long after each failure."""
    lock_connector(session, practice_id=practice_id)
    if item := _find_unconfirmed_item(session, practice_id, export_id):
        delay = FIRST_RETRY_DELAY * 2 ** min(item.failure_count, 10)
        item.next_attempt_at = get_current_time() + min(delay, MAX_RETRY_DELAY)
        item.failure_count += 1
        item.failure_status_code = status_code
    session.commit()

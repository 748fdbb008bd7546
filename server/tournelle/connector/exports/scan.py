"""Brings the export queue up to date with a practice's writes, without blocking them."""

from datetime import datetime
from typing import cast
from uuid import UUID, uuid5

from sqlmodel import Session, and_, col, or_, select

from tournelle.connector.exports.records import EXPORTED_COLUMNS, ExportedRecord, hash_content
from tournelle.connector.models import ExportItem, lock_connector
from tournelle.sync.authorship import Author
from tournelle.sync.base import ExportState
from tournelle.sync.models import ChangeLogEntry, RevisionCounter
from tournelle.sync.writer import open_writer
from tournelle.visits.models import Visit, VisitStatus

# The number of revisions that one transaction scans.
SCAN_WINDOW_SIZE = 5000


def _queue_version(
    session: Session, record: ExportedRecord, item: ExportItem | None, received_at: datetime
) -> bool:
    """Queue the record's current content, and return whether it differs from the queued one."""
    content_hash = hash_content(record)
    if content_hash == (item.content_hash if item else None):
        return False
    if item and content_hash is None and item.delivered_version == 0:
        session.delete(item)
        return True

    delivered_version = item.delivered_version if item else 0
    new_item = ExportItem(
        practice_id=record.practice_id,
        entity=record.entity_name,
        entity_id=record.id,
        # Revisions repeat after a database restore, so the id also depends on the content.
        export_id=uuid5(record.practice_id, f"{record.id}/{record.rev}/{content_hash}"),
        patient_id=record.patient_id,
        version=delivered_version + 1,
        delivered_version=delivered_version,
        content_hash=content_hash,
        received_at=received_at,
    )
    if item:
        item.sqlmodel_update(new_item.model_dump())
    else:
        session.add(new_item)
    return True


def _scan_table(
    session: Session, model: type[ExportedRecord], *, practice_id: UUID, revs: range
) -> list[ExportedRecord]:
    """Return the records written at `revs` whose exported content has changed."""
    log_condition = and_(
        ChangeLogEntry.practice_id == practice_id,
        ChangeLogEntry.entity_id == model.id,
        ChangeLogEntry.rev == model.rev,
    )
    item_condition = and_(
        ExportItem.practice_id == practice_id,
        ExportItem.entity == model.entity_name,
        ExportItem.entity_id == model.id,
    )
    statement = (
        select(model, ExportItem, ChangeLogEntry.received_at)
        .select_from(model)
        .outerjoin(ChangeLogEntry, log_condition)
        .outerjoin(ExportItem, item_condition)
        .where(model.practice_id == practice_id, model.rev >= revs.start, model.rev < revs.stop)
        .execution_options(populate_existing=True)
    )
    if model is Visit:
        statement = statement.where(
            or_(Visit.status == VisitStatus.DONE, col(ExportItem.entity_id).is_not(None))
        )
    rows = cast("list[tuple[ExportedRecord, ExportItem, datetime]]", session.exec(statement).all())
    return [
        record
        for record, item, received_at in rows
        if _queue_version(session, record, item, received_at or record.updated_at)
    ]


def scan_changes(session: Session, *, practice_id: UUID) -> None:
    """Queue, amend and retract items for every committed write, and commit."""
    last_rev = session.exec(
        select(RevisionCounter.rev).where(RevisionCounter.practice_id == practice_id)
    ).one()
    while (connector := lock_connector(session, practice_id=practice_id)).scanned_rev < last_rev:
        end_rev = min(last_rev, connector.scanned_rev + SCAN_WINDOW_SIZE)
        revs = range(connector.scanned_rev + 1, end_rev + 1)
        outdated_visits = [
            record
            for model in EXPORTED_COLUMNS
            for record in _scan_table(session, model, practice_id=practice_id, revs=revs)
            if isinstance(record, Visit) and record.export_state == ExportState.EXPORTED
        ]
        if outdated_visits:
            with open_writer(session, practice_id=practice_id) as writer:
                for visit in outdated_visits:
                    writer.update_row(visit, {"export_state": ExportState.PENDING}, author=Author())
        connector.scanned_rev = end_rev
        session.commit()
    session.commit()

"""A practice's newest revision, and the check that detects a restored server."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from tournelle.errors import ErrorCode, GoneError
from tournelle.sync.bulk import format_ids

SELECT_COUNTER = text("""
    SELECT rev, checkpoint, EXISTS (
        SELECT FROM change_log WHERE id = :checkpoint AND practice_id = :practice_id
    ) AS has_checkpoint
    FROM revision_counters WHERE practice_id = :practice_id
""")
SELECT_LATEST_REVS = text("""
    SELECT practice_id, rev FROM revision_counters WHERE practice_id = ANY(CAST(:ids AS uuid[]))
""")


def check_cursor(
    session: Session, *, practice_id: UUID, since: int = 0, checkpoint: UUID | None = None
) -> tuple[int, UUID | None]:
    """Return the practice's newest `rev` and its checkpoint.

    Raise 410 if the device has seen a state that this database never reached.
    """
    parameters = {"practice_id": practice_id, "checkpoint": checkpoint}
    counter = session.connection().execute(SELECT_COUNTER, parameters).one()
    if checkpoint and not counter.has_checkpoint:
        message = f"checkpoint {checkpoint} is not in the change log; pull again from since=0"
        raise GoneError(ErrorCode.CHECKPOINT_UNKNOWN, message)
    if since > counter.rev:
        message = f"since {since} is after the latest rev {counter.rev}; pull again from since=0"
        raise GoneError(ErrorCode.CHECKPOINT_UNKNOWN, message)
    return counter.rev, counter.checkpoint


def read_latest_revs(session: Session, practice_ids: Iterable[UUID]) -> dict[UUID, int]:
    rows = session.connection().execute(SELECT_LATEST_REVS, {"ids": format_ids(practice_ids)})
    return {row.practice_id: row.rev for row in rows}

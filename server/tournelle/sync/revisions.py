"""A practice's newest revision, and the check that detects a restored server."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from tournelle.errors import ErrorCode, GoneError

SELECT_COUNTER = text("SELECT rev, checkpoint FROM revision_counters WHERE practice_id = :id")
SELECT_LOG_ENTRY = text("SELECT 1 FROM change_log WHERE id = :id AND practice_id = :practice_id")


def get_latest_revision(session: Session, *, practice_id: UUID) -> tuple[int, UUID | None]:
    """Return the practice's newest `rev` and its checkpoint."""
    counter = session.connection().execute(SELECT_COUNTER, {"id": practice_id}).first()
    return (counter.rev, counter.checkpoint) if counter else (0, None)


def check_cursor(
    session: Session, *, practice_id: UUID, since: int, checkpoint: UUID | None
) -> None:
    """Raise 410 if a pull starts from a state that this database never reached."""
    latest_rev, latest_checkpoint = get_latest_revision(session, practice_id=practice_id)
    if checkpoint != latest_checkpoint:
        check_checkpoint(session, practice_id=practice_id, checkpoint=checkpoint)
    if since > latest_rev:
        message = f"since {since} is after the latest rev {latest_rev}; pull again from since=0"
        raise GoneError(ErrorCode.CHECKPOINT_UNKNOWN, message)


def check_checkpoint(session: Session, *, practice_id: UUID, checkpoint: UUID | None) -> None:
    """Raise 410 if the device has seen a write that this database does not have."""
    parameters = {"id": checkpoint, "practice_id": practice_id}
    if checkpoint and session.connection().scalar(SELECT_LOG_ENTRY, parameters) is None:
        message = f"checkpoint {checkpoint} is not in the change log; pull again from since=0"
        raise GoneError(ErrorCode.CHECKPOINT_UNKNOWN, message)

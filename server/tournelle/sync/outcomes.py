"""Idempotency: each change id keeps its first outcome, and a retry gets that outcome again."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, delete, text
from sqlmodel import select

from tournelle.errors import ErrorCode
from tournelle.sync.bulk import format_ids, get_table, insert_rows, match_ids
from tournelle.sync.models import ChangeOutcome
from tournelle.sync.writer import Writer

OUTCOME_COLUMNS = get_table(ChangeOutcome).columns
ID_CONDITIONS = (
    OUTCOME_COLUMNS.practice_id == bindparam("practice_id"),
    match_ids(OUTCOME_COLUMNS.change_id),
)
SELECT_OUTCOMES = select(ChangeOutcome).where(*ID_CONDITIONS)
DELETE_OUTCOMES = delete(ChangeOutcome).where(*ID_CONDITIONS)
# Returns the ids that already had an outcome.
INSERT_SUCCESSES = text("""
    WITH ids AS (SELECT unnest(CAST(:ids AS uuid[])) AS change_id),
    inserted AS (
        INSERT INTO change_outcomes (practice_id, change_id, status_code)
        SELECT :practice_id, change_id, 200 FROM ids
        ON CONFLICT DO NOTHING RETURNING change_id
    )
    SELECT change_id FROM ids EXCEPT SELECT change_id FROM inserted
""")


@dataclass(frozen=True, slots=True)
class Outcome:
    status_code: int = HTTPStatus.OK
    error_code: ErrorCode | None = None
    message: str | None = None


def claim_change_ids(writer: Writer, change_ids: Set[UUID]) -> dict[UUID, Outcome]:
    """Store a success for each new id, and return the outcomes of the ids that are not new.

    Call `store_failures` in the same transaction, once the new changes are applied.
    """
    connection = writer.session.connection()
    parameters = {"practice_id": writer.practice_id, "ids": format_ids(change_ids)}
    known_ids = connection.execute(INSERT_SUCCESSES, parameters).scalars().all()
    if not known_ids:
        return {}
    return {
        row.change_id: Outcome(row.status_code, row.error_code, row.message)
        for row in connection.execute(SELECT_OUTCOMES, parameters | {"ids": format_ids(known_ids)})
    }


def store_failures(writer: Writer, outcomes: Mapping[UUID, Outcome]) -> None:
    """Replace the claimed successes that `outcomes` contradict. A 424 is not remembered."""
    failures = {
        change_id: outcome
        for change_id, outcome in outcomes.items()
        if outcome.status_code != HTTPStatus.OK
    }
    if not failures:
        return
    parameters = {"practice_id": writer.practice_id, "ids": format_ids(failures)}
    writer.session.connection().execute(DELETE_OUTCOMES, parameters)
    rows = [
        {
            "practice_id": writer.practice_id,
            "change_id": change_id,
            "status_code": outcome.status_code,
            "error_code": outcome.error_code,
            "message": outcome.message,
        }
        for change_id, outcome in failures.items()
        if outcome.status_code != HTTPStatus.FAILED_DEPENDENCY
    ]
    insert_rows(writer.session, ChangeOutcome, rows)

"""The only way to write a synced row, for pushes, routes, jobs and the connector alike.

with open_writer(session, practice_id=practice_id) as writer:
    for visit in writer.find_rows(Visit, Visit.status == VisitStatus.PLANNED):
        writer.update_row(visit, {"status": VisitStatus.MISSED}, author=author)
session.commit()
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import TypeVar, cast
from uuid import UUID, uuid4

from sqlalchemy import Column, ColumnElement, TextClause, bindparam, text
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from tournelle.clock import get_current_time
from tournelle.practices.models import Practitioner
from tournelle.schemas import JsonObject
from tournelle.sync.authorship import Author, FieldWrite
from tournelle.sync.base import SyncedRow, Values
from tournelle.sync.bulk import (
    build_insert_sql,
    format_ids,
    format_rows,
    get_table,
    match_ids,
)
from tournelle.sync.models import ChangeLogEntry, Operation
from tournelle.sync.notifications import notify_access_change, notify_revision

Row = TypeVar("Row", bound=SyncedRow)
RowKey = tuple[type[SyncedRow], UUID]

BOOKKEEPING_COLUMNS = frozenset(SyncedRow.model_fields) | {"practice_id"}

LOCK_COUNTER = text("""
    INSERT INTO revision_counters (practice_id, rev) VALUES (:practice_id, 0)
    ON CONFLICT (practice_id) DO UPDATE SET rev = revision_counters.rev
    RETURNING rev, checkpoint
""")


@cache
def build_flush_statement(models: frozenset[type[SyncedRow]]) -> TextClause:
    """Write the rows of `models`, append to the change log and advance the counter."""
    inserts = [build_insert_sql(get_table(model), replaces_existing=True) for model in models]
    inserts.append(build_insert_sql(get_table(ChangeLogEntry), replaces_existing=False))
    clauses = ", ".join(f"insert_{index} AS ({sql})" for index, sql in enumerate(inserts))
    return text(f"""
        WITH {clauses}
        UPDATE revision_counters SET rev = :rev, checkpoint = :checkpoint
        WHERE practice_id = :practice_id
    """)


def get_practice_column(model: type[SyncedRow]) -> Column[UUID]:
    columns = get_table(model).columns
    return cast("Column[UUID]", columns.get("practice_id", columns["id"]))


def build_practice_statement(model: type[Row]) -> SelectOfScalar[Row]:
    statement = select(model).where(get_practice_column(model) == bindparam("practice_id"))
    # The session may hold a copy that it read before the lock was taken.
    return statement.execution_options(populate_existing=True)


@cache
def build_id_statement(model: type[SyncedRow]) -> SelectOfScalar[SyncedRow]:
    return build_practice_statement(model).where(match_ids(get_table(model).columns.id))


def get_column_values(row: SyncedRow) -> Values:
    values = vars(row)
    return {name: values[name] for name in type(row).model_fields}


class Writer:
    """Stages one practice's writes in memory, and sends them in one statement.

    Each write takes the practice's next revision and appends to the change log. Without
    `open_writer`, call `close` before the commit, or devices hear of it only at a heartbeat.
    """

    def __init__(self, session: Session, *, practice_id: UUID) -> None:
        """Lock the practice's revision counter, so that revision order is commit order."""
        counter = session.connection().execute(LOCK_COUNTER, {"practice_id": practice_id}).one()
        self.session = session
        self.practice_id = practice_id
        # The practice's state before the first write.
        self.base_rev: int = counter.rev
        self.base_checkpoint: UUID | None = counter.checkpoint
        self.rev = self.base_rev
        self.checkpoint = self.base_checkpoint
        self.written_keys: set[RowKey] = set()
        self.received_at = get_current_time()
        self._rows: dict[RowKey, SyncedRow | None] = {}
        self._staged_rows: dict[type[SyncedRow], dict[UUID, SyncedRow]] = defaultdict(dict)
        self._staged_log_entries: list[Values] = []

    def load_rows(self, model: type[Row], row_ids: Iterable[UUID]) -> None:
        """Read the rows in one query, so that `get_row` needs none for them."""
        unknown_ids = [row_id for row_id in row_ids if (model, row_id) not in self._rows]
        if unknown_ids:
            parameters = {"practice_id": self.practice_id, "ids": format_ids(unknown_ids)}
            rows = self.session.exec(build_id_statement(model), params=parameters).all()
            self._rows.update({(model, row_id): None for row_id in unknown_ids})
            self._rows.update({(model, row.id): row for row in rows})

    def get_row(self, model: type[Row], row_id: UUID) -> Row | None:
        """Return the practice's row with the staged writes applied, even if it is deleted."""
        if (model, row_id) not in self._rows:
            self.load_rows(model, [row_id])
        return cast("Row | None", self._rows[model, row_id])

    def find_rows(self, model: type[Row], *conditions: ColumnElement[bool] | bool) -> list[Row]:
        """Return the practice's rows that match `conditions`, deleted ones included."""
        self.flush()
        statement = build_practice_statement(model).where(*conditions)
        rows = self.session.exec(statement, params={"practice_id": self.practice_id})
        return [cast("Row", self._rows.setdefault((model, row.id), row)) for row in rows]

    def list_log_entries(self, row: SyncedRow, *, after_rev: int) -> list[ChangeLogEntry]:
        """Return the writes of `row` after `after_rev`, oldest first."""
        self.flush()
        statement = select(ChangeLogEntry).where(
            ChangeLogEntry.practice_id == self.practice_id,
            ChangeLogEntry.entity == row.entity_name,
            ChangeLogEntry.entity_id == row.id,
            ChangeLogEntry.rev > after_rev,
        )
        return list(self.session.exec(statement.order_by(col(ChangeLogEntry.rev))))

    def create_row(self, row: Row, *, author: Author) -> Row:
        """Stage `row`, whose id must be new to the practice. Do not add it to the session."""
        model = type(row)
        if getattr(row, get_practice_column(model).name) != self.practice_id:
            raise ValueError(f"{row.entity_name} {row.id} is not in practice {self.practice_id}")
        new_values = {
            name: value
            for name, value in get_column_values(row).items()
            if name not in BOOKKEEPING_COLUMNS
        }
        self._rows[model, row.id] = row
        self._stage_write(row, Operation.CREATE, {}, new_values, author)
        return row

    def update_row(
        self, row: Row, values: Values, *, author: Author, writes_equal_values: bool = False
    ) -> Row:
        """Stage `values`, keyed by column name, and return the current row.

        A value equal to the current one is not a write unless `writes_equal_values` is set.
        """
        row = self._get_locked_row(row)
        new_values = {name: value for name, value in values.items() if getattr(row, name) != value}
        written_names = values if writes_equal_values else new_values
        if not written_names:
            return row

        old_values = {name: getattr(row, name) for name in new_values}
        write = FieldWrite(self.rev + 1, author).to_json()
        field_writes = row.field_writes | {
            row.get_merge_group(name): write for name in written_names
        }
        self._assign_values(row, new_values | {"field_writes": field_writes})
        operation = Operation.DELETE if new_values.get("deleted_at") else Operation.UPDATE
        self._stage_write(row, operation, old_values, new_values, author)
        return row

    def delete_row(self, row: Row, *, author: Author) -> Row:
        """Mark `row` as deleted. It stays in its table, and devices receive a deletion."""
        row = self._get_locked_row(row)
        deleted_at = row.deleted_at or self.received_at
        return self.update_row(row, {"deleted_at": deleted_at}, author=author)

    def flush(self) -> None:
        """Send the staged writes to PostgreSQL, without committing."""
        if not self._staged_log_entries:
            return
        parameters = {
            "practice_id": self.practice_id,
            "rev": self.rev,
            "checkpoint": self.checkpoint,
            get_table(ChangeLogEntry).name: format_rows(self._staged_log_entries),
        }
        for model, rows in self._staged_rows.items():
            row_values = [get_column_values(row) for row in rows.values()]
            parameters[get_table(model).name] = format_rows(row_values)
            self.written_keys.update((model, row_id) for row_id in rows)
        statement = build_flush_statement(frozenset(self._staged_rows))
        self.session.connection().execute(statement, parameters)
        if Practitioner in self._staged_rows:
            notify_access_change(self.session, practice_id=self.practice_id)
        self._staged_rows.clear()
        self._staged_log_entries.clear()

    def close(self, *, delta: JsonObject | None = None) -> None:
        """Flush, and notify the practice's streams once the session commits."""
        self.flush()
        if self.rev > self.base_rev:
            notify_revision(self.session, practice_id=self.practice_id, rev=self.rev, delta=delta)

    def _get_locked_row(self, row: Row) -> Row:
        locked_row = self.get_row(type(row), row.id)
        if locked_row is None:
            raise ValueError(f"{row.entity_name} {row.id} is not in practice {self.practice_id}")
        return locked_row

    def _assign_values(self, row: SyncedRow, values: Values) -> None:
        # A plain assignment would make the session issue an UPDATE of its own for each row.
        vars(row).update(values)

    def _stage_write(
        self,
        row: SyncedRow,
        operation: Operation,
        old_values: Values,
        new_values: Values,
        author: Author,
    ) -> None:
        self.rev += 1
        self.checkpoint = uuid4()
        self._assign_values(
            row,
            {
                "rev": self.rev,
                "updated_at": author.updated_at,
                "updated_by": author.practitioner_id,
            },
        )
        self._staged_rows[type(row)][row.id] = row
        self._staged_log_entries.append(
            {
                "id": self.checkpoint,
                "practice_id": self.practice_id,
                "rev": self.rev,
                "entity": row.entity_name,
                "entity_id": row.id,
                "op": operation,
                "old_values": old_values,
                "new_values": new_values,
                "author_id": author.practitioner_id,
                "device_id": author.device_id,
                "updated_at": author.updated_at,
                "received_at": self.received_at,
            }
        )


@contextmanager
def open_writer(session: Session, *, practice_id: UUID) -> Iterator[Writer]:
    """Yield a `Writer` and close it. The practice stays locked until the caller commits."""
    writer = Writer(session, practice_id=practice_id)
    yield writer
    writer.close()

"""What a policy receives: one validated change, and the push that it belongs to."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from tournelle.clock import get_civil_date
from tournelle.practices.models import Practice, Practitioner
from tournelle.sync.authorship import Author, FieldWrite, get_last_write
from tournelle.sync.base import EntityName, SyncedRow, Values
from tournelle.sync.models import Operation
from tournelle.sync.writer import Writer


@dataclass(frozen=True, slots=True, kw_only=True)
class Edit:
    entity: EntityName
    entity_id: UUID
    op: Operation
    # The revision that the user was looking at; 0 if the server had not sent her the record.
    base_rev: int
    values: Values
    author: Author

    def get_concurrent_write(self, row: SyncedRow, column_name: str) -> FieldWrite | None:
        """Return the write of the column that makes this edit stale, if there is one."""
        if row.rev <= self.base_rev:
            return None
        write = get_last_write(row, column_name)
        if write and write.rev > self.base_rev and write.author.device_id != self.author.device_id:
            return write
        return None


@dataclass(frozen=True, slots=True, kw_only=True)
class PushContext:
    writer: Writer
    practice: Practice
    practitioner: Practitioner
    edits: Sequence[Edit]

    def get_civil_date(self, instant: datetime) -> date:
        return get_civil_date(instant, self.practice.time_zone)

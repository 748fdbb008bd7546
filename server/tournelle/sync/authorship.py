"""Who wrote a value, and when."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from tournelle.clock import format_instant, get_current_time
from tournelle.schemas import JsonObject
from tournelle.sync.base import SyncedRow

# A device whose `updatedAt` is further ahead of the server's clock loses its conflicts.
MAX_CLOCK_LEAD = timedelta(minutes=5)


@dataclass(frozen=True, slots=True, kw_only=True)
class Author:
    """The origin of a write.

    A route passes `practitioner_id`, the connector passes nothing, and a job passes
    `is_generated=True`: its values then lose to any user's change and make no conflict.
    """

    practitioner_id: UUID | None = None
    device_id: UUID | None = None
    updated_at: datetime = field(default_factory=get_current_time)
    is_generated: bool = False
    is_clock_ahead: bool = False


@dataclass(frozen=True, slots=True)
class FieldWrite:
    """The last write of a merge group, stored in `SyncedRow.field_writes`."""

    rev: int
    author: Author

    def to_json(self) -> JsonObject:
        author = self.author
        return {
            "rev": self.rev,
            "practitioner_id": author.practitioner_id and str(author.practitioner_id),
            "device_id": author.device_id and str(author.device_id),
            "updated_at": format_instant(author.updated_at),
            "is_generated": author.is_generated,
            "is_clock_ahead": author.is_clock_ahead,
        }

    @classmethod
    def from_json(cls, stored: JsonObject) -> Self:
        author = Author(
            practitioner_id=stored["practitioner_id"] and UUID(stored["practitioner_id"]),
            device_id=stored["device_id"] and UUID(stored["device_id"]),
            updated_at=datetime.fromisoformat(stored["updated_at"]),
            is_generated=stored["is_generated"],
            is_clock_ahead=stored["is_clock_ahead"],
        )
        return cls(stored["rev"], author)


def get_last_write(row: SyncedRow, column_name: str) -> FieldWrite | None:
    """Return the last write of the column's merge group, or None if it is as created."""
    stored = row.field_writes.get(row.get_merge_group(column_name))
    return FieldWrite.from_json(stored) if stored else None

"""Conflict records: what lost, what was kept, and who is told."""

from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_camel

from tournelle.schemas import JsonObject
from tournelle.sync.authorship import Author
from tournelle.sync.base import SyncedRow, Values
from tournelle.sync.models import Conflict, ConflictType
from tournelle.sync.serialization import convert_to_json
from tournelle.sync.writer import Writer


@dataclass(frozen=True, slots=True)
class AuthoredValues:
    author: Author
    values: Values


def convert_to_record_fields(values: Values) -> JsonObject:
    fields = {to_camel(name): value for name, value in values.items() if name != "deleted_at"}
    if "deleted_at" in values:
        fields["isDeleted"] = values["deleted_at"] is not None
    return convert_to_json(fields)


def create_conflict(
    writer: Writer,
    row: SyncedRow,
    *,
    recipient_id: UUID,
    loser: AuthoredValues,
    winner: AuthoredValues,
    separate_visit_id: UUID | None = None,
) -> None:
    conflict = Conflict(
        practice_id=writer.practice_id,
        type=ConflictType.DOUBLE_CARE if separate_visit_id else ConflictType.EDIT,
        entity=row.entity_name,
        entity_id=row.id,
        recipient_id=recipient_id,
        losing_values=convert_to_record_fields(loser.values),
        losing_author_id=loser.author.practitioner_id,
        losing_updated_at=loser.author.updated_at,
        winning_values=convert_to_record_fields(winner.values),
        winning_author_id=winner.author.practitioner_id,
        winning_updated_at=winner.author.updated_at,
        separate_visit_id=separate_visit_id,
        created_at=writer.received_at,
    )
    writer.create_row(conflict, author=Author(is_generated=True))

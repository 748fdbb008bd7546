"""What a device may do to an entity. Each pushed entity has a policy in `entities.py`.

A policy refuses a change by raising a `TournelleError`, which becomes the change's result. Nothing
is rolled back, so every check comes before the first write.
"""

from collections.abc import Iterator
from functools import cache
from typing import ClassVar, Generic, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel

from tournelle.errors import ErrorCode, ForbiddenError, InvalidInputError
from tournelle.sync.authorship import Author, get_last_write
from tournelle.sync.base import ChangedFields, PracticeRow, SyncedRow, Values
from tournelle.sync.bulk import get_table
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.merge import Merge
from tournelle.sync.models import Operation

Row = TypeVar("Row", bound=PracticeRow)
# The name of a synced table, and the id of one of its rows.
Reference = tuple[str, UUID]


@cache
def get_referenced_tables(model: type[SyncedRow]) -> dict[str, str]:
    """Map each referring column of `model` to the name of the table that it refers to."""
    return {
        key.parent.name: key.column.table.name
        for key in get_table(model).foreign_keys
        if key.parent.name != "practice_id"
    }


@cache
def get_required_columns(model: type[SyncedRow]) -> frozenset[str]:
    return frozenset(name for name, field in model.model_fields.items() if field.is_required())


def format_field_names(column_names: set[str] | frozenset[str]) -> str:
    return ", ".join(sorted(map(to_camel, column_names)))


class Policy(Generic[Row]):
    """By default any member may create, update and delete. Override the `check_*` methods."""

    model: type[Row]
    fields_schema: ClassVar[type[ChangedFields]]
    operations: ClassVar[frozenset[Operation]] = frozenset(Operation)
    create_only_columns: ClassVar[frozenset[str]] = frozenset()

    def list_references(self, values: Values) -> Iterator[Reference]:
        """Yield the rows that `values` refers to. The change gets 424 while one is missing."""
        for column_name, table_name in get_referenced_tables(self.model).items():
            if values.get(column_name):
                yield table_name, values[column_name]

    def get_server_values(self, context: PushContext, edit: Edit) -> Values:
        """Return the columns of a new row that do not come from the device."""
        return {}

    def check_create(self, context: PushContext, edit: Edit, row: Row) -> None:
        """Raise unless the user may create `row`, which is not written yet."""

    def check_update(self, context: PushContext, edit: Edit, row: Row) -> None:
        """Raise unless the user may apply `edit.values` to `row`."""

    def check_delete(self, context: PushContext, edit: Edit, row: Row) -> None:
        """Raise unless the user may delete `row`."""

    def create_row(self, context: PushContext, edit: Edit) -> Row:
        values = edit.values | self.get_server_values(context, edit)
        values |= {"id": edit.entity_id, "practice_id": context.practice.id}
        if missing_columns := get_required_columns(self.model) - set(values):
            message = f"Missing fields: {format_field_names(missing_columns)}"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)
        row = self.model.build_row(values)
        self.check_create(context, edit, row)
        return context.writer.create_row(row, author=edit.author)

    def update_row(self, context: PushContext, edit: Edit, row: Row) -> None:
        self.check_create_only_columns(edit, row)
        self.check_update(context, edit, row)
        merge = Merge(context.writer, edit, row)
        if row.deleted_at:
            merge.discard_values(edit.values, winner=get_last_author(row, "deleted_at"))
        else:
            merge.merge_values(edit.values)
        merge.finish()

    def delete_row(self, context: PushContext, edit: Edit, row: Row) -> None:
        """Delete `row`. A deletion beats concurrent edits, whose authors are told."""
        self.check_delete(context, edit, row)
        merge = Merge(context.writer, edit, row)
        merge.force_values({"deleted_at": context.writer.received_at})
        for name in self.fields_schema.model_fields.keys() - row.conflict_free_columns:
            if write := edit.get_concurrent_write(row, name):
                merge.overwritten_values[write.author][name] = getattr(row, name)
        merge.finish()

    def check_operation(self, operation: Operation) -> None:
        if operation not in self.operations:
            message = f"A device cannot {operation} a {self.model.entity_name}"
            raise ForbiddenError(ErrorCode.OPERATION_NOT_ALLOWED, message)

    def check_create_only_columns(self, edit: Edit, row: Row) -> None:
        changed_columns = {
            name
            for name in self.create_only_columns.intersection(edit.values)
            if edit.values[name] != getattr(row, name)
        }
        if changed_columns:
            message = f"Fields cannot change after creation: {format_field_names(changed_columns)}"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)


def get_last_author(row: SyncedRow, column_name: str) -> Author:
    write = get_last_write(row, column_name)
    if write:
        return write.author
    return Author(practitioner_id=row.updated_by, updated_at=row.updated_at)


def check_date_range(row: SyncedRow, edit: Edit, start_column: str, end_column: str) -> None:
    """Raise if the edit leaves the row with an end date before its start date."""
    if start_column not in edit.values and end_column not in edit.values:
        return
    start_date = edit.values.get(start_column, getattr(row, start_column))
    end_date = edit.values.get(end_column, getattr(row, end_column))
    if start_date and end_date and end_date < start_date:
        message = f"{to_camel(end_column)} is before {to_camel(start_column)}"
        raise InvalidInputError(ErrorCode.INVALID_INPUT, message)

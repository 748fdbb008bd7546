"""The base classes of synced tables, of their records and of their `changedFields`."""

from collections.abc import Callable, Mapping
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Any, ClassVar, Self, cast
from uuid import UUID, uuid4

from pydantic.fields import FieldInfo
from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import class_mapper
from sqlalchemy.schema import SchemaItem
from sqlmodel import Field, SQLModel

from tournelle.clock import get_current_time
from tournelle.schemas import ApiModel, Instant, JsonObject, Revision

# Column values by column name.
Values = dict[str, Any]


class EntityName(StrEnum):
    PRACTICE = "practice"
    PRACTITIONER = "practitioner"
    PATIENT = "patient"
    CARE_PLAN_ITEM = "carePlanItem"
    VISIT = "visit"
    VISIT_SERIES = "visitSeries"
    NOTE = "note"
    DOCUMENT = "document"
    MEDICAL_PHOTO = "medicalPhoto"
    MEASUREMENT = "measurement"
    CONFLICT = "conflict"


class ExportState(StrEnum):
    """Only the practice software's confirmation sets `exported`."""

    PENDING = "pending"
    EXPORTED = "exported"


@cache
def _list_fields(model: type[SQLModel]) -> list[tuple[str, FieldInfo, bool]]:
    """Return each field's name, its definition and whether it is required."""
    return [(name, field, field.is_required()) for name, field in model.model_fields.items()]


class SyncedRow(SQLModel):
    """A row that devices hold. Write it only through `tournelle.sync.writer`."""

    entity_name: ClassVar[EntityName]
    # Maps the columns that merge as a whole to the name of their group.
    merge_groups: ClassVar[Mapping[str, str]] = {}
    # The columns whose losing edits make no conflict record.
    conflict_free_columns: ClassVar[frozenset[str]] = frozenset()

    id: UUID = Field(default_factory=uuid4)
    rev: int = Field(default=0, sa_type=BigInteger)
    updated_at: datetime = Field(default_factory=get_current_time)
    updated_by: UUID | None = None
    deleted_at: datetime | None = None
    # The last write of each merge group since the creation: see `FieldWrite`.
    field_writes: JsonObject = Field(default_factory=dict, sa_type=JSONB)

    @classmethod
    def build_row(cls, values: Values) -> Self:
        """Like the constructor, without its per-attribute events: use it for many rows."""
        row: Self = class_mapper(cls).class_manager.new_instance()
        attributes = vars(row)
        for name, field, is_required in _list_fields(cls):
            if name in values:
                attributes[name] = values[name]
            elif is_required:
                raise ValueError(f"{cls.entity_name} requires a value for {name}")
            elif field.default_factory:
                attributes[name] = cast("Callable[[], object]", field.default_factory)()
            else:
                attributes[name] = field.default
        return row

    @classmethod
    def get_merge_group(cls, column_name: str) -> str:
        return cls.merge_groups.get(column_name, column_name)


class PracticeRow(SyncedRow):
    """A synced row that belongs to a practice.

    Its primary key and its references include `practice_id`. An id from another practice
    therefore neither collides with a row nor refers to one.
    """

    practice_id: UUID


def build_table_args(*items: SchemaItem, **references: str) -> tuple[SchemaItem, ...]:
    """Return the `__table_args__` of a `PracticeRow`.

    `references` maps a column to the table that it refers to. The constraints are deferred, so
    the rows of one transaction can be written in any order.
    """
    return (
        PrimaryKeyConstraint("practice_id", "id"),
        Index(None, "practice_id", "rev"),
        ForeignKeyConstraint(
            ["practice_id"], ["practices.id"], deferrable=True, initially="DEFERRED"
        ),
        *(
            ForeignKeyConstraint(
                ["practice_id", column_name],
                [f"{table_name}.practice_id", f"{table_name}.id"],
                deferrable=True,
                initially="DEFERRED",
            )
            for column_name, table_name in references.items()
        ),
        *items,
    )


class SyncedRecord(ApiModel):
    """What a device receives of a row. Each field is a column of the same name."""

    id: UUID
    rev: Revision
    updated_at: Instant
    updated_by: UUID | None


# The default of a field that a change may leave out. It does not make the field nullable.
OMITTED: Any = None


class ChangedFields(ApiModel):
    """The fields that a device may write. Any other field in a change is ignored."""

    def get_values(self) -> Values:
        """Return the fields that the change holds. Nested objects keep their JSON form."""
        dumped_fields = self.model_dump(exclude_unset=True)
        fields = type(self).model_fields
        return {name: dumped_fields[fields[name].alias or name] for name in self.model_fields_set}

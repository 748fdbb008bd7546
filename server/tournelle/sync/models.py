from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from tournelle.database import build_enum_type
from tournelle.errors import ErrorCode
from tournelle.schemas import JsonObject
from tournelle.sync.base import EntityName, PracticeRow, build_table_args


class Operation(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


class RevisionCounter(SQLModel, table=True):
    """A practice's newest revision. A writer locks this row until it commits."""

    __tablename__ = "revision_counters"

    practice_id: UUID = Field(primary_key=True)
    rev: int = Field(sa_type=BigInteger)
    # The id of the change log entry at `rev`.
    checkpoint: UUID | None = None


class ChangeLogEntry(SQLModel, table=True):
    """One write of one row. `old_values` and `new_values` are keyed by column name."""

    __tablename__ = "change_log"
    __table_args__ = (Index(None, "practice_id", "entity_id", "rev"),)

    id: UUID = Field(primary_key=True)
    practice_id: UUID
    rev: int = Field(sa_type=BigInteger)
    entity: EntityName = Field(sa_type=build_enum_type(EntityName))
    entity_id: UUID
    op: Operation = Field(sa_type=build_enum_type(Operation))
    old_values: JsonObject = Field(sa_type=JSONB)
    new_values: JsonObject = Field(sa_type=JSONB)
    author_id: UUID | None
    device_id: UUID | None
    updated_at: datetime
    received_at: datetime


class ChangeOutcome(SQLModel, table=True):
    """The answer that a pushed change got, and that each retry of it gets."""

    __tablename__ = "change_outcomes"

    practice_id: UUID = Field(primary_key=True)
    change_id: UUID = Field(primary_key=True)
    status_code: int
    error_code: ErrorCode | None = Field(sa_type=build_enum_type(ErrorCode))
    message: str | None


class ConflictType(StrEnum):
    EDIT = "edit"
    DOUBLE_CARE = "doubleCare"


class Conflict(PracticeRow, table=True):
    """A losing edit or a possible double care. Only its recipient receives it."""

    __tablename__ = "conflicts"
    __table_args__ = build_table_args(recipient_id="practitioners")
    entity_name = EntityName.CONFLICT
    conflict_free_columns = frozenset({"dismissed_at"})

    type: ConflictType = Field(sa_type=build_enum_type(ConflictType))
    entity: EntityName = Field(sa_type=build_enum_type(EntityName))
    entity_id: UUID
    recipient_id: UUID
    losing_values: JsonObject = Field(sa_type=JSONB)
    losing_author_id: UUID | None
    losing_updated_at: datetime
    winning_values: JsonObject = Field(sa_type=JSONB)
    winning_author_id: UUID | None
    winning_updated_at: datetime
    # The unplanned visit that holds the completion which could not apply to `entity_id`.
    separate_visit_id: UUID | None = None
    created_at: datetime
    dismissed_at: datetime | None = None

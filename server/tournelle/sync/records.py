"""Selects records as JSON text. PostgreSQL renders them several times faster than Python."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from orjson import Fragment
from sqlalchemy import (
    Column,
    ColumnElement,
    Executable,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlmodel import Session
from sqlmodel.sql.sqltypes import UTCDateTime

from tournelle.accounts.access import Member
from tournelle.sync.base import EntityName
from tournelle.sync.bulk import format_ids, get_table, match_ids
from tournelle.sync.entities import ENTITIES_BY_NAME, Entity
from tournelle.sync.models import Conflict
from tournelle.sync.writer import get_practice_column

# The same format as `format_instant`. Connections use the UTC time zone.
INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    if column.name == "rev":
        return cast(column, Text)
    if isinstance(column.type, UTCDateTime):
        return func.to_char(column, INSTANT_FORMAT)
    return column


def build_record_json(entity: Entity) -> ColumnElement[str]:
    """Return the expression that renders a row of the entity's table as its record."""
    table = get_table(entity.model)
    fields = (
        format_column(table.columns[name]).label(field.alias)
        for name, field in entity.record_schema.model_fields.items()
    )
    record = select(*fields).correlate(table).subquery("record")
    return select(cast(func.row_to_json(record.table_valued()), Text)).scalar_subquery()


def build_visibility_conditions(entity: Entity) -> list[ColumnElement[bool]]:
    """Match the rows that the member in `build_member_parameters` may read."""
    conditions = [get_practice_column(entity.model) == bindparam("practice_id")]
    if entity.model is Conflict:
        conditions.append(get_table(Conflict).columns.recipient_id == bindparam("practitioner_id"))
    return conditions


def build_member_parameters(member: Member) -> dict[str, Any]:
    return {"practice_id": member.practice.id, "practitioner_id": member.practitioner.id}


@cache
def build_id_statement(entity: Entity) -> Executable:
    columns = get_table(entity.model).columns
    return select(columns.id, build_record_json(entity)).where(
        *build_visibility_conditions(entity),
        match_ids(columns.id),
        columns.deleted_at.is_(None),
    )


def select_records_by_id(
    session: Session, member: Member, entity_name: EntityName, row_ids: Sequence[UUID]
) -> dict[UUID, Fragment]:
    statement = build_id_statement(ENTITIES_BY_NAME[entity_name])
    parameters = build_member_parameters(member) | {"ids": format_ids(row_ids)}
    rows = session.connection().execute(statement, parameters).all()
    return {row_id: Fragment(record) for row_id, record in rows}

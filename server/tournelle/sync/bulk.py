"""Reads or inserts any number of rows in one statement with one parameter."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ColumnElement, Table, any_, text
from sqlmodel import Session, SQLModel


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def match_ids(id_column: ColumnElement[UUID]) -> ColumnElement[bool]:
    """Match the ids in the `ids` parameter, whose value comes from `format_ids`."""
    # The parameter has no type, so PostgreSQL parses it once. A cast from text is repeated for
    # each row when a table has no statistics yet, as during a practice's first import.
    return id_column == any_(text("(CAST(:ids AS uuid[]))"))


def format_ids(ids: Iterable[UUID]) -> str:
    """Return an array literal, which is much faster to send than a list."""
    return "{" + ",".join(row_id.hex for row_id in ids) + "}"


def format_rows(rows: Sequence[Mapping[str, Any]]) -> str:
    return orjson.dumps(rows, option=orjson.OPT_UTC_Z).decode()


@cache
def build_insert_sql(table: Table, replaces_existing: bool) -> str:
    """Insert the rows in the parameter named after `table`, which comes from `format_rows`."""
    sql = (
        f"INSERT INTO {table.name} "
        f"SELECT * FROM json_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS json))"
    )
    if replaces_existing:
        assignments = ", ".join(
            f'"{column.name}" = excluded."{column.name}"'
            for column in table.columns
            if not column.primary_key
        )
        sql += f" ON CONFLICT ON CONSTRAINT pk_{table.name} DO UPDATE SET {assignments}"
    return sql


def insert_rows(
    session: Session,
    model: type[SQLModel],
    rows: Sequence[Mapping[str, Any]],
    *,
    replaces_existing: bool = False,
) -> None:
    """Insert `rows`, each of which maps every column's name to its value."""
    if rows:
        table = get_table(model)
        statement = text(build_insert_sql(table, replaces_existing))
        session.connection().execute(statement, {table.name: format_rows(rows)})

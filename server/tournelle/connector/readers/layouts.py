"""Decides what a table holds, and which of its columns are read."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

from tournelle.connector.problems import FileError, ImportField, ProblemCode, Source
from tournelle.connector.readers.cells import Cell, parse_time
from tournelle.connector.readers.columns import Header
from tournelle.connector.readers.spreadsheets import Table


class TableKind(Enum):
    PATIENTS = auto()
    CARE_ITEMS = auto()
    VISITS = auto()


_ROW_FIELDS = {
    ImportField.PATIENT,
    ImportField.STATUS,
    ImportField.IS_ACTIVE,
    ImportField.IS_CLOSED,
}
_PATIENT_FIELDS = {
    ImportField.LAST_NAME,
    ImportField.FIRST_NAME,
    ImportField.BIRTH_DATE,
    ImportField.DEATH_DATE,
    ImportField.PHONE,
    ImportField.MOBILE_PHONE,
    ImportField.ADDRESS,
    ImportField.POSTCODE,
    ImportField.CITY,
    ImportField.ACCESS_INFO,
    ImportField.ALERTS,
}
_FIELDS_BY_KIND = {
    TableKind.PATIENTS: _PATIENT_FIELDS,
    TableKind.CARE_ITEMS: {
        ImportField.REFERENCE,
        ImportField.CARE,
        ImportField.ACT_CODE,
        ImportField.INSTRUCTIONS,
        ImportField.FREQUENCY,
        ImportField.START_DATE,
        ImportField.END_DATE,
    },
    TableKind.VISITS: {
        ImportField.REFERENCE,
        ImportField.CARE,
        ImportField.PRACTITIONER,
        ImportField.DATE,
        ImportField.TIME,
        ImportField.END_TIME,
        ImportField.DURATION,
        ImportField.INSTRUCTIONS,
    },
}
_REQUIRED_FIELDS_BY_KIND = {
    TableKind.PATIENTS: (ImportField.PATIENT, ImportField.LAST_NAME),
    TableKind.CARE_ITEMS: (ImportField.PATIENT,),
    TableKind.VISITS: (ImportField.PATIENT, ImportField.DATE),
}
# Of several such columns, a row's first filled one is read: a man has no "Nom d'usage".
_FALLBACK_FIELDS = {
    ImportField.LAST_NAME,
    ImportField.PHONE,
    ImportField.MOBILE_PHONE,
    ImportField.PRACTITIONER,
}
# Several such columns, such as "Alertes" and "Allergies", are all read.
_JOINED_FIELDS = {ImportField.ACCESS_INFO, ImportField.ALERTS, ImportField.INSTRUCTIONS}

ColumnIndexes = dict[ImportField, list[int]]


@dataclass(frozen=True)
class Layout:
    kind: TableKind
    # A table of visits or of care items also describes its patients if it has their two names.
    has_patients: bool
    column_names: list[str]
    column_indexes: ColumnIndexes

    def list_ignored_columns(self) -> list[str]:
        read_indexes = {index for indexes in self.column_indexes.values() for index in indexes}
        return [
            name
            for index, name in enumerate(self.column_names)
            if name and index not in read_indexes
        ]

    def read_values(self, row: Sequence[Cell]) -> dict[ImportField, Cell]:
        values: dict[ImportField, Cell] = {}
        for field, indexes in self.column_indexes.items():
            for index in indexes:
                if index >= len(row) or not row[index]:
                    continue
                if len(indexes) > 1 and field in _JOINED_FIELDS:
                    line = f"{self.column_names[index]} : {row[index]}"
                    values[field] = f"{values[field]}\n{line}" if field in values else line
                else:
                    values.setdefault(field, row[index])
        return values


def _is_time_of_day(cell: Cell) -> bool:
    try:
        return parse_time(cell) != dt.time.min
    except ValueError:
        return False


def _assign_time_columns(table: Table, columns: ColumnIndexes) -> None:
    """Read "Début" and "Fin" as a visit's times if they hold times, as in a calendar's export."""

    def has_times(field: ImportField) -> bool:
        cells = (row[i] for i in columns.get(field, []) for row in table.rows if i < len(row))
        return any(map(_is_time_of_day, cells))

    if ImportField.FREQUENCY in columns:
        return
    if ImportField.TIME not in columns and has_times(ImportField.START_DATE):
        start_field = ImportField.TIME if ImportField.DATE in columns else ImportField.DATE
        columns[start_field] = columns.pop(ImportField.START_DATE)
    if ImportField.DATE in columns and has_times(ImportField.END_DATE):
        columns.setdefault(ImportField.END_TIME, columns.pop(ImportField.END_DATE))


def _get_kind(columns: ColumnIndexes) -> TableKind:
    if ImportField.DATE in columns or ImportField.TIME in columns:
        return TableKind.VISITS
    return TableKind.CARE_ITEMS if ImportField.CARE in columns else TableKind.PATIENTS


def find_layout(table: Table, header: Header) -> Layout:
    """Raise FileError if the table lacks a required column."""
    columns = dict(header.column_indexes)
    _assign_time_columns(table, columns)
    kind = _get_kind(columns)
    if kind is TableKind.PATIENTS and ImportField.REFERENCE in columns:
        columns.setdefault(ImportField.PATIENT, columns[ImportField.REFERENCE])
    for field in _REQUIRED_FIELDS_BY_KIND[kind]:
        if field not in columns:
            source = Source(table.sheet, header.row_index + 1)
            raise FileError(ProblemCode.MISSING_COLUMN, source, field)

    has_names = ImportField.LAST_NAME in columns and ImportField.FIRST_NAME in columns
    has_patients = has_names or kind is TableKind.PATIENTS
    fields = _ROW_FIELDS | _FIELDS_BY_KIND[kind] | (_PATIENT_FIELDS if has_patients else set())
    column_indexes = {
        field: indexes if field in _FALLBACK_FIELDS | _JOINED_FIELDS else indexes[:1]
        for field, indexes in columns.items()
        if field in fields
    }
    return Layout(kind, has_patients, header.column_names, column_indexes)

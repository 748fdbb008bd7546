"""Reads a table of patients, of care plan items or of visits."""

import datetime as dt
import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypeVar

from tournelle.connector.problems import (
    FileError,
    ImportField,
    ProblemCode,
    RecordError,
    Source,
)
from tournelle.connector.readers import cells, statuses
from tournelle.connector.readers.cells import Cell
from tournelle.connector.readers.columns import Header
from tournelle.connector.readers.layouts import Layout, TableKind, find_layout
from tournelle.connector.readers.rows import (
    CareRow,
    ClosedVisitRow,
    ImportRows,
    PatientRow,
    ReadContext,
    VisitRow,
)
from tournelle.connector.readers.serial_dates import convert_serial_dates
from tournelle.connector.readers.spreadsheets import Table
from tournelle.connector.readers.text import fold_text, normalize_key

Value = TypeVar("Value")

_DATE_FIELDS = (
    ImportField.BIRTH_DATE,
    ImportField.DATE,
    ImportField.START_DATE,
    ImportField.END_DATE,
)
# A comma can be part of a label, so it separates only the names of care plan items.
_CARE_SEPARATOR = re.compile(r"[;|\n]")
# What a spreadsheet saves for a failed formula, such as a text that starts with "-" or "+".
_FORMULA_ERROR = re.compile(r"#(?:NOM\?|NAME\?|REF!|VALEUR!|VALUE!|DIV/0!|NOMBRE!|NUM!|##+)")


@dataclass(frozen=True, slots=True)
class _Record:
    source: Source
    values: Mapping[ImportField, Cell]

    def get_text(self, field: ImportField) -> str | None:
        return self.parse_field(field, str)

    def parse_field(self, field: ImportField, parser: Callable[[Cell], Value]) -> Value | None:
        cell = self.values.get(field)
        if not cell:
            return None
        if isinstance(cell, str) and _FORMULA_ERROR.fullmatch(cell):
            raise RecordError(ProblemCode.INVALID_VALUE, field, cell)
        try:
            return parser(cell)
        except cells.AmbiguousYearError as error:
            raise RecordError(ProblemCode.AMBIGUOUS_YEAR, field, cell) from error
        except ValueError as error:
            raise RecordError(ProblemCode.INVALID_VALUE, field, cell) from error

    def require_field(self, field: ImportField, parser: Callable[[Cell], Value]) -> Value:
        value = self.parse_field(field, parser)
        if value is None:
            raise RecordError(ProblemCode.MISSING_VALUE, field)
        return value

    def parse_is_closed(self) -> bool | None:
        """Return whether any status column closes the row, or None if they are all empty."""
        is_closed = self.parse_field(ImportField.IS_CLOSED, statuses.parse_flag)
        for field in (ImportField.STATUS, ImportField.IS_ACTIVE):
            if (is_open := self.parse_field(field, statuses.parse_is_open)) is not None:
                is_closed = is_closed or not is_open
        return is_closed


def _read_phone(record: _Record, context: ReadContext, result: ImportRows) -> str | None:
    for field in (ImportField.MOBILE_PHONE, ImportField.PHONE):
        if text := str(record.values.get(field, "")):
            try:
                return cells.parse_phone(text, context.phone_region)
            except ValueError:
                error = RecordError(ProblemCode.PHONE_IGNORED, field, text)
                result.warnings.append(error.to_problem(record.source))
    return None


def _read_address(record: _Record) -> str | None:
    street = record.get_text(ImportField.ADDRESS)
    if not street:
        return None
    postcode = record.get_text(ImportField.POSTCODE)
    if postcode and postcode.isdecimal():
        postcode = postcode.zfill(5)
    locality = " ".join(filter(None, [postcode, record.get_text(ImportField.CITY)]))
    return ", ".join(filter(None, [*street.split("\n"), locality]))


def _read_patient(record: _Record, context: ReadContext, result: ImportRows) -> PatientRow:
    is_deceased = record.parse_field(
        ImportField.DEATH_DATE, statuses.parse_flag
    ) or record.parse_field(ImportField.STATUS, statuses.is_deceased_status)
    return PatientRow(
        source=record.source,
        external_ref=record.require_field(ImportField.PATIENT, cells.parse_reference),
        last_name=record.require_field(ImportField.LAST_NAME, str),
        first_name=record.get_text(ImportField.FIRST_NAME),
        birth_date=record.parse_field(
            ImportField.BIRTH_DATE, lambda cell: cells.parse_birth_date(cell, context.today)
        ),
        phone=_read_phone(record, context, result),
        address=_read_address(record),
        access_info=record.get_text(ImportField.ACCESS_INFO),
        alerts=record.get_text(ImportField.ALERTS),
        is_active=False if is_deceased else None,
    )


def _read_care_item(record: _Record) -> CareRow:
    patient_key = record.require_field(ImportField.PATIENT, cells.parse_reference)
    label = record.require_field(ImportField.CARE, str)
    start_date = record.parse_field(ImportField.START_DATE, cells.parse_date)
    derived_ref = f"{normalize_key(patient_key)}/{fold_text(label)}/{start_date or ''}"
    return CareRow(
        source=record.source,
        external_ref=record.parse_field(ImportField.REFERENCE, cells.parse_reference)
        or derived_ref,
        patient_key=patient_key,
        label=label,
        act_code=record.get_text(ImportField.ACT_CODE),
        instructions=record.get_text(ImportField.INSTRUCTIONS),
        frequency=record.get_text(ImportField.FREQUENCY),
        start_date=start_date,
        end_date=record.parse_field(ImportField.END_DATE, cells.parse_date),
        is_ended=record.parse_is_closed(),
    )


def _read_time(record: _Record) -> dt.time:
    if time := record.parse_field(ImportField.TIME, cells.parse_time):
        return time
    if cells.split_date_and_time(record.values[ImportField.DATE])[1] is None:
        raise RecordError(ProblemCode.MISSING_VALUE, ImportField.TIME)
    return record.require_field(ImportField.DATE, cells.parse_time)


def _read_duration_min(record: _Record, start_time: dt.time) -> int | None:
    duration_min = record.parse_field(ImportField.DURATION, cells.parse_duration_min)
    if duration_min is None and (
        end_time := record.parse_field(ImportField.END_TIME, cells.parse_time)
    ):
        return (end_time.hour - start_time.hour) * 60 + end_time.minute - start_time.minute
    return duration_min


def _read_visit_reference(record: _Record, patient_key: str) -> str:
    if reference := record.parse_field(ImportField.REFERENCE, cells.parse_reference):
        return reference
    date = record.require_field(ImportField.DATE, cells.parse_date)
    return f"{normalize_key(patient_key)}/{date}T{_read_time(record):%H:%M}"


def _read_visit(record: _Record, layout: Layout) -> VisitRow | ClosedVisitRow:
    patient_key = record.require_field(ImportField.PATIENT, cells.parse_reference)
    reference = _read_visit_reference(record, patient_key)
    is_closed = record.parse_is_closed()
    if is_closed:
        return ClosedVisitRow(source=record.source, external_ref=reference, patient_key=patient_key)
    date = record.require_field(ImportField.DATE, cells.parse_date)
    start_time = _read_time(record)
    practitioner_key = record.get_text(ImportField.PRACTITIONER)
    labels = _CARE_SEPARATOR.split(record.get_text(ImportField.CARE) or "")
    has_comments = ImportField.INSTRUCTIONS in layout.column_indexes
    return VisitRow(
        source=record.source,
        external_ref=reference,
        patient_key=patient_key,
        practitioner_keys=(practitioner_key,) if practitioner_key else (),
        date=date,
        time=start_time.isoformat("minutes"),
        duration_min=_read_duration_min(record, start_time),
        care_items=[label.strip() for label in labels if label.strip()] or None,
        comment=(record.get_text(ImportField.INSTRUCTIONS) or "") if has_comments else None,
        is_confirmed=True if is_closed is False else None,
    )


def _check_date_order(records: list[_Record]) -> None:
    """Refuse a table that has dates such as 01/31/2027 and none such as 31/01/2027."""
    month_first_error = None
    for record in records:
        for field in _DATE_FIELDS:
            day, month = cells.get_day_and_month(record.values.get(field, "")) or (0, 0)
            if day > 12 >= month:
                return
            if month > 12 >= day and month_first_error is None:
                value = str(record.values[field])
                code = ProblemCode.MONTH_FIRST_DATES
                month_first_error = FileError(code, record.source, field, value)
    if month_first_error:
        raise month_first_error


def _read_records(
    table: Table, header: Header, layout: Layout, result: ImportRows
) -> list[_Record]:
    records = []
    for index in range(header.row_index + 1, len(table.rows)):
        row = table.rows[index]
        if not row or row == table.rows[header.row_index]:
            continue
        source = Source(table.sheet, index + 1)
        # In a CSV file, an unquoted delimiter shifts the following values into other columns.
        if table.sheet is None and any(row[len(header.column_names) :]):
            result.rejections.append(RecordError(ProblemCode.EXTRA_CELLS).to_problem(source))
            continue
        records.append(_Record(source, layout.read_values(row)))
    return records


def _read_record(record: _Record, layout: Layout, context: ReadContext, result: ImportRows) -> None:
    if layout.kind is TableKind.PATIENTS:
        is_closed = record.parse_is_closed()
        patient = _read_patient(record, context, result)
        if patient.is_active is None and is_closed is not None:
            patient.is_active = not is_closed
        result.patients.append(patient)
        return
    if layout.has_patients and ImportField.LAST_NAME in record.values:
        result.patients.append(_read_patient(record, context, result))
    if layout.kind is TableKind.VISITS:
        result.visits.append(_read_visit(record, layout))
    else:
        result.care_items.append(_read_care_item(record))


def read_table(table: Table, header: Header, context: ReadContext, result: ImportRows) -> None:
    """Add the table's rows, and the columns that are not read, to `result`."""
    convert_serial_dates(table, header)
    layout = find_layout(table, header)
    records = _read_records(table, header, layout, result)
    _check_date_order(records)
    result.ignored_columns += layout.list_ignored_columns()
    for record in records:
        try:
            _read_record(record, layout, context, result)
        except RecordError as error:
            result.rejections.append(error.to_problem(record.source))

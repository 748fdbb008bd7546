"""Turns CSV and XLSX files into tables of cells."""

import csv
import datetime as dt
import io
import re
import zipfile
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

import openpyxl

from tournelle.connector.problems import FileError, ProblemCode, Source
from tournelle.connector.readers.cells import Cell
from tournelle.connector.readers.columns import MAX_TITLE_ROW_COUNT, count_known_headers
from tournelle.connector.readers.rows import MAX_RECORD_COUNT
from tournelle.connector.readers.text import clean_text

MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024
MAX_COLUMN_COUNT = 256
MAX_WORKSHEET_ROW_COUNT = 1_048_576

# Exports write ="0612345678" or '0612345678 to keep a leading zero.
_TEXT_FORMULA = re.compile(r"""="(.*)"|'([\d+].*)""")
_NULL_MARKERS = {"-", "null", "NULL", "N/A", "n/a", "#N/A"}


@dataclass(frozen=True)
class Table:
    sheet: str | None
    rows: list[list[Cell]]


def _convert_cell(value: object) -> Cell:
    if value is None:
        return ""
    if isinstance(value, dt.date | dt.time | dt.timedelta):
        return value
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    text = clean_text(str(value))
    if match := _TEXT_FORMULA.fullmatch(text):
        return match[1] or match[2] or ""
    return "" if text in _NULL_MARKERS else text


def _convert_rows(rows: Iterable[Iterable[object]]) -> list[list[Cell]]:
    """Keep empty rows, as empty lists, so that an index gives the row number that users see."""
    converted_rows: list[list[Cell]] = []
    record_count = 0
    for values in rows:
        cells = [_convert_cell(value) for value in islice(values, MAX_COLUMN_COUNT)]
        converted_rows.append(cells if any(cells) else [])
        record_count += any(cells)
        if record_count > MAX_RECORD_COUNT or len(converted_rows) > MAX_WORKSHEET_ROW_COUNT:
            raise FileError(ProblemCode.TOO_MANY_RECORDS, value=str(MAX_RECORD_COUNT))
    return converted_rows


def _find_delimiter(text: str) -> str:
    """Return the delimiter that splits a line into the most known headers."""
    lines = list(islice(io.StringIO(text, newline=""), MAX_TITLE_ROW_COUNT))

    def count_headers(delimiter: str) -> int:
        rows = (line.split(delimiter, MAX_COLUMN_COUNT) for line in lines)
        return max(map(count_known_headers, rows), default=0)

    return max(";,\t|", key=count_headers)


def read_csv_table(text: str) -> Table:
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=_find_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    try:
        return Table(None, _convert_rows(reader))
    except csv.Error as error:
        raise FileError(ProblemCode.UNREADABLE_FILE, Source(row_number=reader.line_num)) from error


def read_workbook_tables(content: bytes) -> list[Table]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if "xl/workbook.xml" not in archive.namelist():
                raise FileError(ProblemCode.UNSUPPORTED_FORMAT)
            if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise FileError(ProblemCode.TOO_MANY_RECORDS, value=str(MAX_RECORD_COUNT))
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        tables = []
        for sheet in workbook.worksheets:
            # Some exports declare a smaller range than they fill.
            sheet.reset_dimensions()
            tables.append(Table(sheet.title, _convert_rows(sheet.iter_rows(values_only=True))))
    except FileError:
        raise
    except Exception as error:  # openpyxl raises many unrelated types for a damaged workbook.
        raise FileError(ProblemCode.UNREADABLE_FILE) from error
    return tables

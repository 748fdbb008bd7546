"""Turns CSV and XLSX files into tables of cells."""

import csv
import datetime as dt
import io
import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice

from python_calamine import CalamineSheet, CalamineWorkbook, CellError

from tournelle.connector.problems import FileError, ProblemCode, Source
from tournelle.connector.readers.cells import Cell
from tournelle.connector.readers.columns import MAX_TITLE_ROW_COUNT, count_known_headers
from tournelle.connector.readers.rows import MAX_RECORD_COUNT
from tournelle.connector.readers.text import clean_text
from tournelle.connector.readers.workbook_size import check_workbook_size

MAX_COLUMN_COUNT = 256
# The height of a worksheet, empty rows included.
MAX_LINE_COUNT = 1_048_576

# Exports write ="0612345678" or '0612345678 to keep a leading zero.
_TEXT_FORMULA = re.compile(r"""="(.*)"|'([\d+].*)""")
_NULL_MARKERS = {"-", "null", "NULL", "N/A", "n/a", "#N/A", "00/00/0000", "0000-00-00"}


@dataclass(frozen=True)
class Table:
    sheet: str | None
    rows: list[list[Cell]]


def _convert_cell(value: object) -> Cell:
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
    # Most cells of a schedule repeat. `typed` keeps True apart from 1.
    convert_cell = lru_cache(maxsize=None, typed=True)(_convert_cell)
    for values in rows:
        cells = list(map(convert_cell, islice(values, MAX_COLUMN_COUNT)))
        converted_rows.append(cells if any(cells) else [])
        record_count += any(cells)
        if record_count > MAX_RECORD_COUNT or len(converted_rows) > MAX_LINE_COUNT:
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


def _read_sheet(sheet: CalamineSheet) -> Table:
    rows = _convert_rows(
        [value.value if isinstance(value, CellError) else value for value in values]
        for values in sheet.to_python(skip_empty_area=False, preserve_errors=True)
    )
    # A cell merged over several rows, such as the date of a day's visits, applies to each.
    for (first_row_index, column_index), (last_row_index, _) in sheet.merged_cell_ranges:
        first_row, *other_rows = rows[first_row_index : last_row_index + 1] or [[]]
        for row in other_rows:
            if column_index < min(len(row), len(first_row)):
                row[column_index] = first_row[column_index]
    return Table(sheet.name, rows)


def read_workbook_tables(content: bytes) -> list[Table]:
    try:
        check_workbook_size(content)
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            return [
                _read_sheet(workbook.get_sheet_by_name(name, load_merged_cells=True))
                for name in workbook.sheet_names
            ]
    except FileError:
        raise
    except Exception as error:  # A damaged archive raises many unrelated types.
        raise FileError(ProblemCode.UNREADABLE_FILE) from error

"""Converts the numbers that a spreadsheet saves for dates and times that lost their format."""

import datetime as dt
import math
import re

from tournelle.connector.problems import ImportField
from tournelle.connector.readers.cells import Cell
from tournelle.connector.readers.columns import Header
from tournelle.connector.readers.spreadsheets import Table

_EPOCH = dt.date(1899, 12, 30)
_MINUTES_PER_DAY = 24 * 60
_FIELDS = (
    ImportField.BIRTH_DATE,
    ImportField.DEATH_DATE,
    ImportField.DATE,
    ImportField.TIME,
    ImportField.END_TIME,
    ImportField.START_DATE,
    ImportField.END_DATE,
)
# Days since the epoch, with the time as a fraction. A number from 1 to 2999 could be a year.
_SERIAL_NUMBER = re.compile(r"(?:[3-9]\d{3}|[1-9]\d{4})(?:[.,]\d+)?|0[.,]\d+")
# What remains of 3/4/41, typed as 3441 or 030441, once a spreadsheet has stored it as a number.
_UNSEPARATED_DATE = re.compile(r"\d{4}|\d(?:0[1-9]|1[0-2])\d\d")
# With fewer decimals, a fraction may be rounded, as 8:30 is to 0.35, unless it is a whole hour.
_MIN_EXACT_DECIMAL_COUNT = 4
_MAX_ROUNDING_ERROR_MIN = 0.1


def _convert_serial_number(text: str) -> Cell:
    """Return `text` itself if it gives no exact minute, so that its row is rejected."""
    number = text.replace(",", ".")
    minute_count = float(number) * _MINUTES_PER_DAY
    step_min = 1 if len(number.partition(".")[2]) >= _MIN_EXACT_DECIMAL_COUNT else 60
    if abs(math.remainder(minute_count, step_min)) > _MAX_ROUNDING_ERROR_MIN:
        return text
    value = dt.datetime.combine(_EPOCH, dt.time.min) + dt.timedelta(minutes=round(minute_count))
    return value.time() if minute_count < _MINUTES_PER_DAY else value


def convert_serial_dates(table: Table, header: Header) -> None:
    """Convert in place each column that has a number which can only be a serial number."""
    for field in _FIELDS:
        for index in header.column_indexes.get(field, []):
            serial_rows = [
                row
                for row in table.rows
                if index < len(row) and _SERIAL_NUMBER.fullmatch(str(row[index]))
            ]
            if not all(_UNSEPARATED_DATE.fullmatch(str(row[index])) for row in serial_rows):
                for row in serial_rows:
                    row[index] = _convert_serial_number(str(row[index]))

"""Parses spreadsheet cells as French users type them. Each parser raises ValueError."""

import datetime as dt
import re
from functools import lru_cache

import phonenumbers

from tournelle.connector.readers.text import fold_text

# Text, or the value of a workbook cell that has a date or time format.
Cell = str | dt.datetime | dt.date | dt.time | dt.timedelta

MAX_AGE_YEARS = 115

_MONTH_NAMES = (
    "janvier janv jan january",
    "fevrier fevr fev feb february",
    "mars mar march",
    "avril avr apr april",
    "mai may",
    "juin jun june",
    "juillet juil jul july",
    "aout aug august",
    "septembre sept sep september",
    "octobre oct october",
    "novembre nov november",
    "decembre dec december",
)
_MONTHS = {name: index + 1 for index, names in enumerate(_MONTH_NAMES) for name in names.split()}

_YEAR_FIRST_DATE = re.compile(r"(?P<year>\d{4})([-/.]?)(?P<month>\d\d?)\2(?P<day>\d\d?)")
_DAY_FIRST_DATE = re.compile(r"(?P<day>\d\d?)([-/. ])(?P<month>\d\d?)\2(?P<year>\d{4}|\d\d)")
_NAMED_MONTH_DATES = (
    re.compile(r"(?:[a-z]+ )?(?P<day>\d\d?)(?:er)? (?P<month>[a-z]+) (?P<year>\d{4}|\d\d)"),
    re.compile(r"(?:[a-z]+ )?(?P<month>[a-z]+) (?P<day>\d\d?) (?P<year>\d{4})"),
)
_TIME = re.compile(
    r"(?P<hour>\d\d?) ?(?:h ?|:(?=\d))(?P<minute>\d\d)?(?::\d\d(?:\.\d+)?)? ?(?P<period>[ap]m)?",
    re.IGNORECASE,
)
# An instant such as 1941-04-02T23:00Z does not match: its civil date is not the one written.
_DATE_AND_TIME = re.compile(
    r"(?P<date>.{6,}?)(?:T|,? (?:à )?)(?P<time>\d\d? ?[hH:][\d:. ]*(?:[apAP][mM])?)"
)
_MINUTES = re.compile(r"(\d{1,4})(?:[.,]0+)? ?(?:min|mn|minutes?)?", re.IGNORECASE)
_SCIENTIFIC_NUMBER = re.compile(r"\d[.,]\d+E\+\d+", re.IGNORECASE)


class AmbiguousYearError(ValueError):
    """A two-digit birth year fits both a child and a centenarian."""


def split_date_and_time(cell: Cell) -> tuple[Cell, Cell | None]:
    if isinstance(cell, dt.datetime):
        return cell.date(), (cell.time() if cell.time() != dt.time.min else None)
    if isinstance(cell, str) and (match := _DATE_AND_TIME.fullmatch(cell)):
        return match["date"], match["time"]
    return cell, None


def get_day_and_month(cell: Cell) -> tuple[int, int] | None:
    """Return the first two numbers of a date such as `12/01/2027`, whose order is a convention."""
    date_cell, _ = split_date_and_time(cell)
    match = _DAY_FIRST_DATE.fullmatch(date_cell) if isinstance(date_cell, str) else None
    return (int(match["day"]), int(match["month"])) if match else None


def _split_date(cell: Cell) -> tuple[int, int, int]:
    """Return the year as written, the month and the day."""
    date_cell, _ = split_date_and_time(cell)
    if isinstance(date_cell, dt.date):
        return date_cell.year, date_cell.month, date_cell.day
    text = str(date_cell)
    match = _DAY_FIRST_DATE.fullmatch(text) or _YEAR_FIRST_DATE.fullmatch(text)
    if match and (match[2] or len(text) == len("yyyymmdd")):
        return int(match["year"]), int(match["month"]), int(match["day"])
    for pattern in _NAMED_MONTH_DATES:
        if (match := pattern.fullmatch(fold_text(text))) and match["month"] in _MONTHS:
            return int(match["year"]), _MONTHS[match["month"]], int(match["day"])
    raise ValueError("cell is not a date")


@lru_cache(maxsize=1024)
def parse_date(cell: Cell) -> dt.date:
    year, month, day = _split_date(cell)
    date = dt.date(year + 2000 if year < 100 else year, month, day)
    if not 1900 <= date.year < 2100:
        raise ValueError("year must be between 1900 and 2099")
    return date


def parse_birth_date(cell: Cell, today: dt.date) -> dt.date:
    year, month, day = _split_date(cell)
    years = [year] if year >= 100 else [year + 1900, year + 2000]
    dates = [dt.date(candidate, month, day) for candidate in years]
    plausible_dates = [
        date for date in dates if date <= today and today.year - date.year <= MAX_AGE_YEARS
    ]
    if len(plausible_dates) > 1:
        raise AmbiguousYearError
    if not plausible_dates:
        raise ValueError(f"birth date must be within the last {MAX_AGE_YEARS} years")
    return plausible_dates[0]


@lru_cache(maxsize=1024)
def parse_time(cell: Cell) -> dt.time:
    _, time_cell = split_date_and_time(cell)
    value = time_cell or cell
    if isinstance(value, dt.time):
        # A workbook stores a time as a fraction of a day, which can fall just under the minute.
        seconds = value.hour * 3600 + value.minute * 60 + value.second + value.microsecond / 1e6
        return dt.time(*divmod(round(seconds) // 60, 60))
    match = _TIME.fullmatch(str(value))
    if not match:
        raise ValueError("cell is not a time")
    hour = int(match["hour"])
    if match["period"]:
        hour = hour % 12 + (12 if match["period"].lower() == "pm" else 0)
    return dt.time(hour, int(match["minute"] or 0))


def parse_duration_min(cell: Cell) -> int:
    if match := _MINUTES.fullmatch(str(cell)):
        return int(match[1])
    duration = parse_time(cell)
    return duration.hour * 60 + duration.minute


def parse_reference(cell: Cell) -> str:
    """Refuse a reference that a spreadsheet has turned into a date or rounded to `1,85E+14`."""
    if not isinstance(cell, str) or _SCIENTIFIC_NUMBER.fullmatch(cell):
        raise ValueError("reference was reformatted by a spreadsheet")
    return cell


def parse_phone(text: str, region: str | None) -> str:
    """Return the E.164 form. A national number needs `region`, but not its leading zero."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException as error:
        raise ValueError("text is not a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError(f"phone number is not valid in region {region}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

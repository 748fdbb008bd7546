"""Reads the CSV files of the Base Adresse Nationale (BAN)."""

import csv
import gzip
import io
import zlib
from collections.abc import Callable, Iterator
from operator import itemgetter
from pathlib import Path
from typing import NamedTuple

from tournelle.geocoding.normalization import normalize_suffix

REQUIRED_COLUMNS = (
    "code_insee",
    "code_postal",
    "nom_commune",
    "nom_ancienne_commune",
    "nom_voie",
    "numero",
    "rep",
    "lat",
    "lon",
)
PROGRESS_INTERVAL_ROWS = 5_000


class BanFileError(Exception):
    """A file cannot be read as BAN addresses. The message names the file and the cause."""


class BanAddress(NamedTuple):
    insee_code: str
    postcode: str
    town_name: str
    former_town_name: str
    street_name: str
    number: int
    suffix: str
    lat: float
    lng: float


def read_ban_file(
    path: Path, report_progress: Callable[[int], None]
) -> Iterator[BanAddress | None]:
    """Yield each row's address, or None for a row without a street, postcode or position.

    `report_progress` receives the number of bytes of `path` read since its last call.
    """
    with path.open("rb") as file:
        stream = gzip.GzipFile(fileobj=file) if path.suffix.lower() == ".gz" else file
        rows = csv.reader(
            io.TextIOWrapper(stream, encoding="utf-8-sig", newline=""), delimiter=";", strict=True
        )
        reported_byte_count = 0
        try:
            header = [name.strip().lower() for name in next(rows, [])]
            get_values = _create_column_getter(header)
            for row in rows:
                if any(map(str.strip, row)):
                    if len(row) != len(header):
                        raise ValueError(f"expected {len(header)} columns, found {len(row)}")
                    yield _parse_address(*map(str.strip, get_values(row)))
                if rows.line_num % PROGRESS_INTERVAL_ROWS == 0:
                    report_progress(file.tell() - reported_byte_count)
                    reported_byte_count = file.tell()
        except UnicodeDecodeError as error:
            raise BanFileError(
                f"{path}: expected UTF-8 CSV text, or a name ending in .gz"
            ) from error
        except (gzip.BadGzipFile, EOFError, zlib.error) as error:
            raise BanFileError(f"{path}: invalid or truncated gzip data ({error})") from error
        except (ValueError, csv.Error) as error:
            raise BanFileError(f"{path}, line {max(rows.line_num, 1)}: {error}") from error
        report_progress(path.stat().st_size - reported_byte_count)


def _create_column_getter(header: list[str]) -> Callable[[list[str]], tuple[str, ...]]:
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in header]:
        raise ValueError(
            f"missing columns {', '.join(missing_columns)}; expected the semicolon-separated "
            "header of a Base Adresse Nationale file such as adresses-75.csv.gz"
        )
    return itemgetter(*map(header.index, REQUIRED_COLUMNS))


def _parse_address(
    insee_code: str,
    postcode: str,
    town_name: str,
    former_town_name: str,
    street_name: str,
    number: str,
    suffix: str,
    lat: str,
    lng: str,
) -> BanAddress | None:
    if not (insee_code and postcode and town_name and street_name and lat and lng):
        return None
    if "\0" in f"{insee_code}{town_name}{former_town_name}{street_name}{suffix}":
        raise ValueError("a value contains a NUL character")
    if not (postcode.isdecimal() and len(postcode) in (4, 5)):
        raise ValueError(f"code_postal is {postcode!r}, expected 5 digits")
    if number and not (number.isdecimal() and len(number) <= 5):
        raise ValueError(f"numero is {number!r}, expected an integer of at most 5 digits")
    return BanAddress(
        # Spreadsheets remove the leading zero of departments 01 to 09.
        insee_code.zfill(5),
        postcode.zfill(5),
        town_name,
        former_town_name,
        street_name,
        int(number or 0),
        suffix and normalize_suffix(suffix),
        _parse_degrees("lat", lat, 90),
        _parse_degrees("lon", lng, 180),
    )


def _parse_degrees(column: str, text: str, limit: int) -> float:
    try:
        degrees = float(text.replace(",", "."))
    except ValueError:
        degrees = None
    if degrees is None or not -limit <= degrees <= limit:
        raise ValueError(f"{column} is {text!r}, expected degrees from -{limit} to {limit}")
    return degrees

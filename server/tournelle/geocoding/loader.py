"""Replaces the address data of the municipalities that a set of BAN files contains."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import cast

import psycopg
from sqlmodel import Session

from tournelle.geocoding.ban_files import BanFileError, read_ban_file

# Concurrent loads run one after the other, while requests keep reading the previous data.
_LOCK_TABLE = "LOCK TABLE address_localities IN SHARE ROW EXCLUSIVE MODE"
_CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_address (
        insee_code text COLLATE "C", postcode text COLLATE "C", name text,
        former_name text COLLATE "C", street_name text COLLATE "C",
        number integer, suffix text, lat float8, lng float8
    )
"""
_DELETE_LOCALITIES = """
    DELETE FROM address_localities WHERE insee_code IN (SELECT insee_code FROM staged_address)
"""
_INSERT_LOCALITIES = """
    INSERT INTO address_localities (insee_code, postcode, former_name, name, lat, lng)
    SELECT insee_code, postcode, former_name, min(name), avg(lat), avg(lng)
    FROM staged_address
    GROUP BY insee_code, postcode, former_name
"""
_INSERT_STREETS = """
    INSERT INTO address_streets (locality_id, name, house_numbers)
    SELECT locality.id, street.street_name, street.house_numbers
    FROM (
        SELECT insee_code, postcode, former_name, street_name,
            jsonb_agg(jsonb_build_array(number, suffix, lat, lng)) AS house_numbers
        FROM staged_address
        GROUP BY insee_code, postcode, former_name, street_name
    ) AS street
    JOIN address_localities AS locality USING (insee_code, postcode, former_name)
"""


@dataclass
class LoadSummary:
    address_count: int = 0
    street_count: int = 0
    skipped_row_count: int = 0


def load_ban_files(
    session: Session,
    *,
    paths: Sequence[Path],
    report_progress: Callable[[int], None] = lambda byte_count: None,
) -> LoadSummary:
    """Load `paths` in the session's transaction, which the caller commits."""
    summary = LoadSummary()
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        cursor.execute(_LOCK_TABLE)
        cursor.execute(_CREATE_STAGING_TABLE)
        with cursor.copy("COPY staged_address FROM STDIN") as copy:
            for path in paths:
                previous_address_count = summary.address_count
                for address in read_ban_file(path, report_progress):
                    if address is None:
                        summary.skipped_row_count += 1
                    else:
                        copy.write_row(address)
                        summary.address_count += 1
                if summary.address_count == previous_address_count:
                    raise BanFileError(f"{path}: no row has a street, a postcode and a position")
        cursor.execute("ANALYZE staged_address")
        cursor.execute(_DELETE_LOCALITIES)
        cursor.execute(_INSERT_LOCALITIES)
        summary.street_count = cursor.execute(_INSERT_STREETS).rowcount
        cursor.execute("DROP TABLE staged_address")
        cursor.execute("ANALYZE address_localities, address_streets")
    return summary

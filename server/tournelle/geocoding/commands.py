from pathlib import Path
from typing import Annotated

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError

from tournelle.database import create_session
from tournelle.geocoding.ban_files import BanFileError
from tournelle.geocoding.loader import load_ban_files
from tournelle.geocoding.patient_locations import reset_unlocated_patients


def load_addresses(
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Load Base Adresse Nationale CSV files (.csv or .csv.gz) for geocoding.

    The municipalities in PATHS replace their previous data. The others are kept.
    """
    byte_count = sum(path.stat().st_size for path in paths)
    with create_session() as session:
        try:
            with typer.progressbar(length=byte_count, label="Reading addresses") as progress_bar:
                summary = load_ban_files(session, paths=paths, report_progress=progress_bar.update)
        except BanFileError as error:
            raise SystemExit(f"{error}. Nothing was changed.") from None
        except UndefinedTable:
            raise SystemExit(
                "The database has no address tables; run `tournelle migrate`"
            ) from None
        except OperationalError as error:
            reason = str(error.orig).splitlines()[0]
            raise SystemExit(f"Cannot use the database at DATABASE_URL: {reason}") from None
        session.commit()
        patient_count = reset_unlocated_patients(session)

    typer.echo(f"Loaded {summary.address_count} addresses in {summary.street_count} streets.")
    if summary.skipped_row_count:
        typer.echo(
            f"Skipped {summary.skipped_row_count} rows without a street, postcode or position."
        )
    if patient_count:
        typer.echo(f"{patient_count} patients that were not located will be geocoded again.")

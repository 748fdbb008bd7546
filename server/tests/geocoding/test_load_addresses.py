import gzip

import pytest
from sqlmodel import func, select
from typer.testing import CliRunner

from tests import factories
from tests.fixtures.addresses import HEADER, format_ban_file, get_position
from tournelle.cli import app
from tournelle.geocoding.geocoder import locate_address
from tournelle.geocoding.models import Street
from tournelle.geocoding.repository import AddressRepository
from tournelle.patients.models import LocationSource

OBERKAMPF = "12 rue Oberkampf, Paris"


@pytest.fixture
def load_file(engine, tmp_path):
    def run_command(content, name="adresses.csv"):
        path = tmp_path / name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return CliRunner().invoke(app, ["load-addresses", str(path)])

    return run_command


def geocode_address(session, address):
    return locate_address(AddressRepository(session), address=address, practice_postcode="")


def test_reports_the_loaded_counts(load_file):
    result = load_file(format_ban_file(["oberkampf", "oberkampf bis", "amiens"]))

    assert "Loaded 3 addresses in 2 streets." in result.output


def test_reads_gzip(session, load_file):
    load_file(gzip.compress(format_ban_file().encode()), "adresses.csv.gz")

    assert geocode_address(session, OBERKAMPF) == get_position("oberkampf")


def test_reads_a_file_saved_by_a_spreadsheet(session, load_file):
    load_file(f"\ufeff{HEADER}\r\n1;7;;Rue Neuve;1000;1053;Bourg-en-Bresse;;5,22;46,2\r\n;;;\r\n")

    assert geocode_address(session, "7 rue Neuve 01000") == (46.2, 5.22)


def test_loading_twice_adds_nothing(session, load_file):
    load_file(format_ban_file(["oberkampf"]))
    load_file(format_ban_file(["oberkampf"]))

    assert session.exec(select(func.count()).select_from(Street)).one() == 1


def test_a_reload_removes_the_streets_that_its_municipality_lost(session, load_file):
    load_file(format_ban_file())
    assert geocode_address(session, OBERKAMPF)

    load_file(format_ban_file(["faubourg"]))

    assert geocode_address(session, OBERKAMPF) is None


def test_a_load_keeps_the_other_municipalities(session, load_file):
    load_file(format_ban_file(["oberkampf"]))
    load_file(format_ban_file(["amiens"]))

    assert geocode_address(session, OBERKAMPF) == get_position("oberkampf")


def test_counts_the_rows_without_a_position(load_file):
    result = load_file(format_ban_file() + "1;7;;Rue Neuve;01000;01053;Bourg-en-Bresse;;;\n")

    assert "Skipped 1 rows" in result.output


@pytest.mark.parametrize(
    ("content", "name", "expected_message"),
    [
        ("nom,prenom\nRoux,Anne\n", "patients.csv", "line 1: missing columns code_insee"),
        ("", "empty.csv", "missing columns"),
        (f"{HEADER}\n", "header.csv", "no row has a street"),
        (format_ban_file().encode("cp1252"), "excel.csv", "expected UTF-8"),
        (gzip.compress(format_ban_file().encode())[:-40], "cut.csv.gz", "truncated gzip"),
        (format_ban_file(["faubourg"]) + "1;7;;Rue", "cut.csv", "line 3: expected 10 columns"),
        (format_ban_file(["faubourg"]).replace("48.852", "6862571"), "x.csv", "lat is '6862571'"),
    ],
    ids=["other CSV", "empty", "no rows", "encoding", "truncated gzip", "truncated row", "degrees"],
)
def test_a_wrong_file_is_explained_and_changes_nothing(
    session, load_file, content, name, expected_message
):
    load_file(format_ban_file())

    result = load_file(content, name)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert geocode_address(session, OBERKAMPF) == get_position("oberkampf")


def test_a_load_makes_unlocated_patients_eligible_again(session, practice, load_file):
    patient = factories.create_patient(
        session, practice, location_source=LocationSource.NOT_LOCATED, located_address=OBERKAMPF
    )

    load_file(format_ban_file())

    assert factories.reload_row(session, patient).located_address is None

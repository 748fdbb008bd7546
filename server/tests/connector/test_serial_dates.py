import datetime as dt

import pytest

from tests.connector.samples import build_workbook, list_codes, read_content


def read_birth_dates(*cells):
    lines = [f"P{index};Roux;{cell}" for index, cell in enumerate(cells)]
    return read_content("\n".join(["Dossier;Nom;Date de naissance", *lines]))


def test_a_serial_number_is_a_birth_date():
    assert read_birth_dates("15069").patients[0].birth_date == dt.date(1941, 4, 3)


@pytest.mark.parametrize("cell", ["30441", "9441", "1941"])
def test_a_number_that_has_another_reading_is_rejected(cell):
    assert list_codes(read_birth_dates(cell).rejections) == ["invalid_value"]


def test_one_unambiguous_serial_number_settles_its_column():
    patients = read_birth_dates("10140", "9441", "15069").patients

    assert [str(patient.birth_date) for patient in patients] == [
        "1927-10-05",
        "1925-11-05",
        "1941-04-03",
    ]


def test_a_year_is_rejected_in_a_column_of_serial_numbers():
    rows = read_content("Dossier;Soin;Début\nP1;Toilette;46399\nP2;Toilette;2026")

    assert [rejection.value for rejection in rows.rejections] == ["2026"]


@pytest.mark.parametrize(
    "content",
    [
        "Dossier;Date;Heure;Durée\nP1;46399;0,354166667;40",
        "Dossier;Date;Durée\nP1;46399.35416;40",
        "Dossier;Soins;Début;Fin\nP1;Toilette;46399,35417;46399,38194",
        pytest.param(
            build_workbook(
                Planning=[["Dossier", "Date", "Début", "Fin"], ["P1", 46399, 8.5 / 24, 0.3819444]]
            ),
            id="workbook",
        ),
    ],
)
def test_the_fraction_of_a_serial_number_is_the_time(content):
    [visit] = read_content(content).visits

    assert (str(visit.date), visit.time, visit.duration_min) == ("2027-01-12", "08:30", 40)


@pytest.mark.parametrize(
    ("header", "cells"), [("Heure", "0,35"), ("Heure", "46399"), ("Heure;Durée", "8h;0,15")]
)
def test_a_number_that_gives_no_certain_minute_is_rejected(header, cells):
    rows = read_content(f"Dossier;Date;{header}\nP1;12/01/2027;{cells}")

    assert list_codes(rows.rejections) == ["invalid_value"]

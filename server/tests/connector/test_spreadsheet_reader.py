import datetime as dt

import pytest
from openpyxl import Workbook

from tests.connector.samples import (
    PATIENTS_CSV,
    build_schedule,
    build_workbook,
    list_codes,
    read_content,
    save_workbook,
)
from tournelle.connector.problems import FileError, Problem, Source


def read_refusal(content):
    with pytest.raises(FileError) as error:
        read_content(content)
    return error.value.problem


def read_patient_cell(header, cell, **options):
    return read_content(f"Réf;Nom;{header}\nP1;Roux;{cell}", **options)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(PATIENTS_CSV.encode(), id="utf-8"),
        pytest.param(PATIENTS_CSV.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(PATIENTS_CSV.replace("\n", "\r\n").encode("cp1252"), id="windows-1252"),
        pytest.param(PATIENTS_CSV.replace(";", "\t").encode("utf-16"), id="utf-16 with tabs"),
        pytest.param(PATIENTS_CSV.replace(";", ","), id="commas"),
        pytest.param(f"Patients, au 12/01/2027\n;;\n\n{PATIENTS_CSV};;;\n", id="title"),
        pytest.param(PATIENTS_CSV.replace("Prénom", " PRENOM "), id="upper case header"),
        pytest.param(PATIENTS_CSV.replace("Date de naissance", "birth_date"), id="english header"),
        pytest.param(PATIENTS_CSV.replace("06 70 00 12 34", "670001234"), id="phone without zero"),
        pytest.param(PATIENTS_CSV.replace("01000", "1000"), id="postcode without zero"),
        pytest.param(PATIENTS_CSV.replace(";01000", ';="01000"'), id="text formula"),
    ],
)
def test_every_way_of_saving_a_csv_gives_the_same_patient(content):
    [patient] = read_content(content).patients

    assert (patient.external_ref, patient.last_name, patient.first_name) == (
        "P1",
        "Lefèvre",
        "Hélène",
    )
    assert patient.birth_date == dt.date(1941, 4, 3)
    assert patient.phone == "+33670001234"
    assert patient.address == "4 rue du Cœur, 01000 Bourg-en-Bresse"


@pytest.mark.parametrize(
    "cell", ["03/04/1941", "3.4.1941", "03-04-41", "1941-04-03", "19410403", "3 avril 1941"]
)
def test_birth_dates_are_day_first(cell):
    assert read_patient_cell("Né(e) le", cell).patients[0].birth_date == dt.date(1941, 4, 3)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("8h30", "08:30"), ("8 H", "08:00"), ("08:30:00", "08:30"), ("6:15 PM", "18:15")],
)
def test_times_are_read_as_typed(cell, expected):
    assert read_content(build_schedule(f"V1;P1;12/01/2027;{cell}")).visits[0].time == expected


def test_a_date_column_can_hold_the_time():
    [visit] = read_content("Patient;Date\nP1;12/01/2027 à 8h30").visits

    assert (visit.date, visit.time) == (dt.date(2027, 1, 12), "08:30")


def test_a_decimal_time_is_rejected_with_its_row_and_value():
    rows = read_content("Planning\n\n" + build_schedule("V1;P1;12/01/2027;8,5"))

    assert rows.rejections == [Problem("invalid_value", Source(row_number=4), "time", "8,5")]


def test_a_birth_year_that_fits_a_child_and_a_centenarian_is_rejected():
    assert list_codes(read_patient_cell("DDN", "03/04/24").rejections) == ["ambiguous_year"]


@pytest.mark.parametrize(("cell", "patient_count"), [("03/04/1912", 1), ("03/04/1911", 0)])
def test_a_patient_is_at_most_115_years_old(cell, patient_count):
    assert len(read_patient_cell("DDN", cell).patients) == patient_count


@pytest.mark.parametrize(("year", "visit_count"), [(1899, 0), (1900, 1), (2099, 1), (2100, 0)])
def test_a_date_is_between_1900_and_2099(year, visit_count):
    assert len(read_content(build_schedule(f"V1;P1;12/01/{year};8h")).visits) == visit_count


def test_month_first_dates_refuse_the_file():
    problem = read_refusal(build_schedule("V1;P1;01/02/2027;8h", "V2;P1;01/13/2027;8h"))

    assert (problem.code, problem.source.row_number) == ("month_first_dates", 3)


def test_a_national_number_belongs_to_the_practice_region():
    rows = read_patient_cell("Tél.", "692 12 34 56", phone_region="RE")

    assert rows.patients[0].phone == "+262692123456"


def test_an_invalid_phone_number_is_reported_and_the_patient_is_kept():
    rows = read_patient_cell("Tél.", "voir fille")

    assert (rows.patients[0].phone, list_codes(rows.warnings)) == (None, ["phone_ignored"])


def test_a_reference_rounded_by_a_spreadsheet_is_rejected():
    assert list_codes(read_content("Réf;Nom\n2,41047E+14;Roux").rejections) == ["invalid_value"]


def test_a_row_with_an_unquoted_delimiter_is_rejected():
    assert list_codes(read_patient_cell("Adresse", "4; rue Haute").rejections) == ["extra_cells"]


def test_rows_that_disagree_on_one_reference_are_all_rejected():
    rows = read_content("Réf;Nom\nP1;Roux\nP1;Petit")

    assert (rows.patients, list_codes(rows.rejections)) == ([], ["contradictory_rows"] * 2)


def test_the_visits_of_two_patients_with_one_reference_are_not_read():
    rows = read_content(
        "Dossier;Nom;Prénom;Date;Heure\nP1;Roux;Marcel;12/01/2027;8h\nP1;Petit;Anne;12/01/2027;9h"
    )

    assert (rows.visits, list_codes(rows.rejections)) == ([], ["contradictory_rows"] * 2)


def test_one_row_for_each_act_makes_one_visit():
    rows = read_content(
        build_schedule(";P1;12/01/2027;8h;;Glycémie", ";P1;12/01/2027;8h;;Lovenox 0,4 ml")
    )

    assert [visit.care_items for visit in rows.visits] == [["Glycémie", "Lovenox 0,4 ml"]]


def test_unknown_columns_are_listed():
    assert read_patient_cell("Mutuelle", "MGEN").ignored_columns == ["Mutuelle"]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Nom;Prénom\nRoux;Marcel", "missing_column"),
        ("Réf;Nom;Nom\nP1;Roux;Petit", "duplicate_column"),
        ("P1;Roux;Marcel", "header_not_found"),
        ("", "header_not_found"),
        ('Réf;Nom\nP1;"Roux\nP2;Petit', "unreadable_file"),
        (b"PK\x03\x04truncated", "unreadable_file"),
        (b"\xd0\xcf\x11\xe0", "unsupported_format"),
        pytest.param("Réf;Nom\n" + "P1;Roux\n" * 100_001, "too_many_records", id="too long"),
    ],
)
def test_a_file_that_cannot_be_read_is_refused_with_the_cause(content, code):
    assert read_refusal(content).code == code


@pytest.mark.parametrize("cell", ["#NOM?", "#REF!", "########"])
def test_a_formula_error_is_not_imported_as_text(cell):
    assert list_codes(read_patient_cell("Alertes", cell).rejections) == ["invalid_value"]


def test_a_birth_date_saved_as_an_instant_is_rejected():
    rows = read_patient_cell("DDN", "1941-04-02T23:00:00.000Z")

    assert list_codes(rows.rejections) == ["invalid_value"]


def test_a_workbook_gives_each_sheet_with_typed_cells():
    rows = read_content(
        build_workbook(
            Patients=[["Liste"], [], ["Dossier", "Nom", "Portable"], [42, "Roux", 670001234]],
            Planning=[
                ["Dossier", "Date", "Heure", "Durée"],
                [42, dt.date(2027, 1, 12), dt.time(8, 30), 20],
            ],
            Notes=[["À rappeler"]],
        )
    )

    [patient], [visit] = rows.patients, rows.visits
    assert (patient.source, patient.phone) == (Source("Patients", 4), "+33670001234")
    assert (visit.patient_key, visit.date) == ("42", dt.date(2027, 1, 12))
    assert (visit.time, visit.duration_min) == ("08:30", 20)
    assert rows.ignored_sheets == ["Notes"]


def test_a_date_merged_over_several_rows_applies_to_each():
    workbook = Workbook()
    for row in [["Date", "Heure", "Dossier"], ["12/01/2027", "8h", "P1"], [None, "9h", "P2"]]:
        workbook.active.append(row)
    workbook.active.merge_cells("A2:A3")

    visits = read_content(save_workbook(workbook)).visits

    assert [visit.date for visit in visits] == [dt.date(2027, 1, 12)] * 2


def test_a_workbook_formula_error_is_not_read_as_an_empty_cell():
    content = build_workbook(Patients=[["Réf", "Nom", "Alertes"], ["P1", "Roux", "#REF!"]])

    assert list_codes(read_content(content).rejections) == ["invalid_value"]


def test_a_stray_cell_far_from_the_table_is_refused():
    workbook = Workbook()
    workbook.active.append(["Réf", "Nom"])
    workbook.active["ZZ100000"] = "x"

    assert read_refusal(save_workbook(workbook)).code == "too_many_cells"

import datetime as dt

import pytest

from tests import factories
from tests.connector.samples import (
    PATIENTS_CSV,
    build_appointment,
    build_patient,
    build_service_request,
    list_codes,
    list_rows,
)
from tournelle.patients.models import Patient
from tournelle.practices.models import Practitioner
from tournelle.sync.models import ChangeLogEntry
from tournelle.visits.models import Visit


def test_a_patient_is_created_with_the_values_of_the_file(session, run_import):
    report = run_import(PATIENTS_CSV)

    [patient] = list_rows(session, Patient)
    assert report.patients.created == 1
    assert (patient.external_ref, patient.birth_date) == ("P1", dt.date(1941, 4, 3))


def test_importing_twice_writes_nothing(session, run_import, nurse):
    resources = (build_patient(), build_service_request(status="completed"), build_appointment())
    run_import(*resources)
    write_count = len(list_rows(session, ChangeLogEntry))

    report = run_import(*resources)

    assert len(list_rows(session, ChangeLogEntry)) == write_count
    counts = (report.patients, report.care_plan_items, report.visits)
    assert [count.unchanged for count in counts] == [1, 1, 1]


def test_a_dry_run_reports_what_the_import_does_and_writes_nothing(session, run_import, nurse):
    resources = (build_patient(), build_appointment(), build_appointment("Patient/9", id="a2"))

    preview = run_import(*resources, is_dry_run=True)

    assert list_rows(session, Patient) == list_rows(session, Visit) == []
    assert preview.model_copy(update={"is_dry_run": False}) == run_import(*resources)


def test_a_change_in_the_software_updates_the_patient(session, run_import):
    run_import(PATIENTS_CSV)

    report = run_import(PATIENTS_CSV.replace("Lefèvre", "Marchand"))

    assert (report.patients.updated, list_rows(session, Patient)[0].last_name) == (1, "Marchand")


def test_an_edit_made_in_the_app_survives_a_change_in_the_software(session, run_import):
    run_import(PATIENTS_CSV)
    factories.update_row(session, list_rows(session, Patient)[0], phone="+33670000000")

    report = run_import(PATIENTS_CSV.replace("12 34", "56 78").replace("4 rue", "6 rue"))

    [patient] = list_rows(session, Patient)
    assert (patient.phone, patient.address[:5]) == ("+33670000000", "6 rue")
    assert [(warning.code, warning.field) for warning in report.warnings] == [
        ("app_edit_kept", "phone")
    ]


def test_a_missing_column_or_an_empty_cell_blanks_nothing(session, run_import):
    run_import(PATIENTS_CSV)

    run_import("Réf;Nom;Téléphone\nP1;Lefèvre;")

    [patient] = list_rows(session, Patient)
    assert (patient.first_name, patient.phone) == ("Hélène", "+33670001234")


def test_a_namesake_is_reported_and_never_matched(session, practice, run_import):
    values = {"last_name": "Lefèvre", "birth_date": dt.date(1941, 4, 3)}
    factories.create_patient(session, practice, **values)

    report = run_import(PATIENTS_CSV)

    assert len(list_rows(session, Patient)) == 2
    assert list_codes(report.warnings) == ["possible_duplicate_patient"]


@pytest.mark.parametrize("reference", ["1041", "1\u202f041", "1041,00", "1041.0"])
def test_a_reference_matches_after_a_spreadsheet_formats_it_as_a_number(run_import, reference):
    run_import(PATIENTS_CSV.replace("P1", "01041"))

    assert run_import(PATIENTS_CSV.replace("P1", reference)).patients.unchanged == 1


def test_a_reference_reused_for_someone_else_is_rejected_with_her_visits(run_import, nurse):
    run_import(PATIENTS_CSV.replace("P1", "P7"))

    report = run_import("Patient;Nom;Prénom;Date;Heure\nP7;Roux;Marcel;12/01/2037;8h")

    assert list_codes(report.rejections) == ["different_patient"]
    assert (report.patients.updated, report.visits.created) == (0, 0)


def test_a_value_that_the_app_would_refuse_is_rejected(run_import):
    [rejection] = run_import(PATIENTS_CSV.replace("Lefèvre", "L" * 201)).rejections

    assert (rejection.code, rejection.field) == ("invalid_value", "lastName")


def test_another_practice_with_the_same_reference_is_untouched(session, run_import):
    other = factories.create_patient(session, factories.create_practice(session), external_ref="P1")

    run_import(PATIENTS_CSV)

    assert factories.reload_row(session, other).last_name == "Garnier"


def test_an_imported_practitioner_gets_no_access(session, run_import):
    telecom = [{"system": "email", "value": "paul@example.com"}]
    name = [{"family": "Faure", "given": ["Paul"]}]

    run_import({"resourceType": "Practitioner", "id": "3", "name": name, "telecom": telecom})

    [practitioner] = list_rows(session, Practitioner)
    assert (practitioner.display_name, practitioner.active) == ("Paul Faure", False)


def test_a_birth_date_in_the_future_is_rejected(run_import):
    [rejection] = run_import(build_patient(birthDate="2138-11-02")).rejections

    assert (rejection.code, rejection.field) == ("invalid_value", "birthDate")

import datetime as dt

import pytest

from tests import factories
from tests.changes import build_update, push_change
from tests.connector.samples import (
    PATIENTS_CSV,
    build_appointment,
    build_patient,
    build_schedule,
    build_service_request,
    list_codes,
    list_rows,
)
from tournelle.clock import format_instant, get_current_time
from tournelle.connector.imports import base
from tournelle.patients.models import CarePlanItem, Patient
from tournelle.sync.authorship import Author
from tournelle.sync.writer import Writer, open_writer
from tournelle.visits.models import Visit, VisitStatus

VISIT_LINE = "V1;P1;12/01/2037;8h30;MARTIN Lea;Glycémie"


@pytest.fixture(autouse=True)
def imported_patient(run_import, nurse, coordinator):
    run_import(PATIENTS_CSV)


@pytest.fixture
def visit(session, run_import):
    run_import(build_schedule(VISIT_LINE))
    return list_rows(session, Visit)[0]


def edit_in_app(session, visit, **values):
    with open_writer(session, practice_id=visit.practice_id) as writer:
        writer.update_row(visit, values, author=Author(practitioner_id=visit.practitioner_id))
    session.commit()


def test_a_visit_is_planned_for_the_named_practitioner(visit, nurse):
    assert (visit.practitioner_id, visit.status) == (nurse.id, VisitStatus.PLANNED)
    assert (visit.date, visit.time, visit.care_items) == (
        dt.date(2037, 1, 12),
        "08:30",
        ["Glycémie"],
    )


def test_references_resolve_across_fhir_files(session, run_import, nurse):
    telecom = [{"system": "email", "value": nurse.email.upper()}]
    practitioner = {"resourceType": "Practitioner", "id": "3", "name": [{"text": "L. M."}]}
    run_import(build_patient(), build_service_request(), practitioner | {"telecom": telecom})

    actors = ("https://software.example/fhir/Patient/7", "Practitioner/3")
    run_import(build_appointment(*actors, basedOn=[{"reference": "ServiceRequest/s1"}]))

    [visit], [item] = list_rows(session, Visit), list_rows(session, CarePlanItem)
    assert (visit.practitioner_id, visit.patient_id) == (nurse.id, item.patient_id)
    assert (visit.care_items, visit.care_plan_item_ids) == (["Insuline"], [item.id])


def test_a_care_label_links_the_plan_item_of_that_name(session, run_import):
    run_import("Patient;Soin;Consignes\nP1;GLYCEMIE;À jeun")

    run_import(build_schedule(VISIT_LINE))

    [visit], [item] = list_rows(session, Visit), list_rows(session, CarePlanItem)
    assert visit.care_plan_item_ids == [item.id]


def test_a_plan_item_renamed_in_the_app_stays_linked(session, run_import):
    run_import("Patient;Soin\nP1;Glycémie")
    run_import(build_schedule(VISIT_LINE))
    item = factories.update_row(session, list_rows(session, CarePlanItem)[0], label="Dextro")

    run_import(build_schedule(VISIT_LINE))

    assert list_rows(session, Visit)[0].care_plan_item_ids == [item.id]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Glycémie, insuline", ["Glycémie", "insuline"]),
        ("Pansement, ne pas mouiller", ["Pansement, ne pas mouiller"]),
        ("Glycémie + Insuline 10 UI + 2 UI", ["Glycémie", "Insuline 10 UI + 2 UI"]),
    ],
)
def test_punctuation_separates_acts_only_beside_a_plan_item(session, run_import, cell, expected):
    run_import("Patient;Soin\nP1;Glycémie")

    run_import(build_schedule(VISIT_LINE.replace("Glycémie", cell)))

    assert list_rows(session, Visit)[0].care_items == expected


@pytest.mark.parametrize(
    ("line", "code"),
    [
        (VISIT_LINE.replace("P1", "P2"), "unknown_patient"),
        (VISIT_LINE.replace("MARTIN Lea", "Martin"), "unknown_practitioner"),
        (VISIT_LINE.replace("MARTIN Lea", ""), "missing_value"),
        (VISIT_LINE.replace("8h30", "3h30"), "time_out_of_range"),
    ],
)
def test_an_invalid_visit_is_rejected_and_the_next_is_imported(run_import, line, code):
    report = run_import(build_schedule(line, VISIT_LINE.replace("V1", "V2")))

    assert [(problem.code, problem.row_number) for problem in report.rejections] == [(code, 2)]
    assert report.visits.created == 1


def test_a_name_that_two_practitioners_share_is_rejected(session, practice, run_import):
    factories.create_practitioner(session, practice, display_name="Léa Martin")

    report = run_import(build_schedule(VISIT_LINE))

    assert list_codes(report.rejections) == ["ambiguous_practitioner"]


def test_a_name_shared_with_a_deleted_account_is_the_current_member(
    session, practice, run_import, nurse
):
    factories.create_practitioner(
        session, practice, display_name="Léa Martin", account_deleted_at=get_current_time()
    )
    run_import(build_schedule(VISIT_LINE))

    assert list_rows(session, Visit)[0].practitioner_id == nurse.id


def test_a_visit_moved_in_the_software_moves(session, run_import, visit):
    run_import(build_schedule(VISIT_LINE.replace("8h30", "9h")))

    assert factories.reload_row(session, visit).time == "09:00"


def test_a_visit_moved_in_the_app_keeps_its_date_and_time(session, run_import, visit):
    edit_in_app(session, visit, time="10:00")

    run_import(build_schedule(VISIT_LINE.replace("12/01", "13/01")))

    visit = factories.reload_row(session, visit)
    assert (visit.date.day, visit.time) == (12, "10:00")


@pytest.mark.parametrize("status", [VisitStatus.DONE, VisitStatus.IN_PROGRESS, "cancelled"])
@pytest.mark.parametrize("line", [VISIT_LINE.replace("8h30", "9h"), f"{VISIT_LINE};Annulé"])
def test_a_visit_started_or_cancelled_in_the_app_is_never_altered(
    session, run_import, visit, status, line
):
    edit_in_app(session, visit, status=status)
    rev = visit.rev

    run_import(build_schedule(line))

    assert factories.reload_row(session, visit).rev == rev


def test_a_visit_cancelled_in_the_software_is_cancelled(session, run_import, visit):
    run_import(build_schedule(f"{VISIT_LINE};Annulé"))

    assert factories.reload_row(session, visit).status == VisitStatus.CANCELLED


@pytest.mark.parametrize(("status", "expected"), [("Prévu", "planned"), ("", "cancelled")])
def test_only_an_open_status_restores_a_visit_cancelled_in_the_software(
    session, run_import, visit, status, expected
):
    run_import(build_schedule(f"{VISIT_LINE};Annulé"))

    run_import(build_schedule(f"{VISIT_LINE};{status}"))

    assert factories.reload_row(session, visit).status == expected


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_schedule("V1;P1;;;;;Annulé"), id="spreadsheet"),
        pytest.param(
            build_appointment(
                id="V1",
                status="cancelled",
                start=None,
                end=None,
                participant=[{"actor": {"type": "Patient", "identifier": {"value": "P1"}}}],
            ),
            id="FHIR",
        ),
    ],
)
def test_a_cancellation_needs_no_date(session, run_import, visit, content):
    run_import(content)

    assert factories.reload_row(session, visit).status == VisitStatus.CANCELLED


def test_the_cancellation_of_an_unknown_visit_is_ignored(session, run_import):
    report = run_import(build_schedule("V1;P1;;;;;Annulé"))

    assert (report.rejections, list_rows(session, Visit)) == ([], [])


@pytest.fixture
def paused_visit(session, visit, nurse_client):
    """The visit, withdrawn by a pause that ends on its date."""
    [patient] = list_rows(session, Patient)
    now = format_instant(get_current_time())
    push_change(
        nurse_client, build_update(patient, now, pauseStartDate=visit.date, pauseEndDate=visit.date)
    )
    return visit


@pytest.mark.parametrize(("day", "is_restored"), [("12", False), ("13", True)])
def test_a_paused_visit_returns_if_the_software_moves_it_past_the_pause(
    session, run_import, paused_visit, day, is_restored
):
    report = run_import(build_schedule(VISIT_LINE.replace("12/01", f"{day}/01")))

    assert report.rejections == []
    assert (factories.reload_row(session, paused_visit).deleted_at is None) == is_restored


def test_a_visit_cancelled_during_a_pause_is_no_longer_planned(session, run_import, paused_visit):
    run_import(build_schedule(f"{VISIT_LINE};Annulé"))

    assert factories.reload_row(session, paused_visit).status == VisitStatus.CANCELLED


def test_a_deceased_patient_loses_her_upcoming_visits(session, run_import, visit):
    run_import("Réf;Nom;Date de décès\nP1;Lefèvre;09/01/2027")

    assert list_rows(session, Patient)[0].archived_at is not None
    assert factories.reload_row(session, visit).deleted_at is not None


def test_a_reactivated_patient_gets_her_visits_back(session, run_import, visit):
    run_import("Réf;Nom;Actif\nP1;Lefèvre;non")

    run_import("Réf;Nom;Actif\nP1;Lefèvre;oui")

    assert factories.reload_row(session, visit).deleted_at is None


@pytest.mark.parametrize("elements", [{"deceasedBoolean": True}, {"active": False}])
def test_a_deceased_or_inactive_patient_gets_no_visits(run_import, elements):
    report = run_import(build_patient(**elements), build_appointment())

    assert list_codes(report.rejections) == ["inactive_patient"]


def test_a_new_visit_is_inserted_by_time_in_a_reordered_round(session, run_import, nurse):
    patient = list_rows(session, Patient)[0]
    for time, order in [("08:00", 10), ("09:00", 20)]:
        values = {"date": dt.date(2037, 1, 12), "time": time, "order": order}
        factories.create_visit(session, patient, nurse, **values)

    run_import(build_schedule(VISIT_LINE))

    visits = sorted(list_rows(session, Visit), key=lambda visit: visit.order)
    assert [visit.time for visit in visits] == ["08:00", "08:30", "09:00"]


def test_a_retimed_visit_without_a_reference_is_reported_as_a_possible_duplicate(run_import):
    run_import(build_schedule(VISIT_LINE.removeprefix("V1")))

    report = run_import(build_schedule(VISIT_LINE.removeprefix("V1").replace("8h30", "9h")))

    assert [(item.code, item.value) for item in report.warnings] == [
        ("possible_duplicate_visit", "08:30")
    ]


def test_an_interrupted_import_can_be_run_again(session, run_import, monkeypatch):
    schedule = build_schedule(*(VISIT_LINE.replace("V1", f"V{index}") for index in range(3)))
    monkeypatch.setattr(base, "BATCH_SIZE", 2)
    flush = Writer.flush

    def flush_once(writer):
        monkeypatch.setattr(Writer, "flush", raise_interruption)
        flush(writer)

    def raise_interruption(_writer):
        raise InterruptedError

    monkeypatch.setattr(Writer, "flush", flush_once)
    with pytest.raises(InterruptedError):
        run_import(schedule)
    monkeypatch.undo()

    report = run_import(schedule)

    assert (report.visits.unchanged, report.visits.created) == (2, 1)
    assert len(list_rows(session, Visit)) == 3

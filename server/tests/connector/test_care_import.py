from tests import factories
from tests.connector.samples import (
    build_care_plan,
    build_patient,
    build_service_request,
    list_rows,
)
from tournelle.patients.models import CarePlanItem


def list_current_labels(session):
    return sorted(item.label for item in list_rows(session, CarePlanItem) if not item.end_date)


def test_revoked_care_ends(session, run_import):
    run_import(build_patient(), build_service_request())

    run_import(build_service_request(status="revoked"))

    assert list_rows(session, CarePlanItem)[0].end_date < factories.get_today()


def test_suspended_care_resumes(session, run_import):
    run_import(build_patient(), build_service_request(status="on-hold"))

    run_import(build_service_request(status="active"))

    assert list_rows(session, CarePlanItem)[0].end_date is None


def test_suspended_care_stays_ended_if_the_next_file_has_no_status(session, run_import):
    run_import(build_patient())
    run_import("Patient;Soin;Statut\nP7;Insuline;Suspendu")

    run_import("Patient;Soin\nP7;Insuline")

    assert list_current_labels(session) == []


def test_an_activity_dropped_from_its_care_plan_ends(session, run_import):
    run_import(build_patient(), build_care_plan("Glycémie", "Insuline"))

    report = run_import(build_care_plan("Glycémie"))

    assert (report.care_plan_items.updated, list_current_labels(session)) == (1, ["Glycémie"])


def test_a_dropped_activity_is_ended_once(run_import):
    run_import(build_patient(), build_care_plan("Glycémie", "Insuline"))
    run_import(build_care_plan("Glycémie"))

    assert run_import(build_care_plan("Glycémie")).care_plan_items.updated == 0


def test_a_dropped_activity_resumes_when_its_care_plan_has_it_again(session, run_import):
    run_import(build_patient(), build_care_plan("Glycémie", "Insuline"))
    run_import(build_care_plan("Glycémie"))

    run_import(build_care_plan("Glycémie", "Insuline"))

    assert list_current_labels(session) == ["Glycémie", "Insuline"]


def test_a_care_plan_ends_no_activity_of_another(session, run_import):
    run_import(build_patient(), build_care_plan("Insuline"))

    run_import(build_care_plan("Glycémie", id="c2"))

    assert list_current_labels(session) == ["Glycémie", "Insuline"]


def test_a_care_plan_of_an_unknown_patient_is_rejected_once(run_import):
    report = run_import(build_care_plan("Glycémie", "Insuline"))

    assert [rejection.resource for rejection in report.rejections] == ["CarePlan/c1"]

import pytest

from tests import factories
from tests.changes import (
    build_cancellation,
    build_delete,
    build_start,
    build_update,
    build_visit_create,
    get_outcome,
    push_change,
    push_changes,
)
from tournelle.visits.models import VisitStatus

PLANNING_RIGHT_REQUIRED = (403, "planning_right_required")


def test_nurse_creates_her_own_visit(patient, nurse, nurse_client):
    record = push_change(nurse_client, build_visit_create(patient, nurse))["record"]

    assert (record["status"], record["origin"]) == ("planned", "unplanned")
    assert record["updatedBy"] == str(nurse.id)


def test_nurse_cannot_create_a_visit_for_a_colleague(patient, colleague, nurse_client):
    result = push_change(nurse_client, build_visit_create(patient, colleague))

    assert get_outcome(result) == PLANNING_RIGHT_REQUIRED


@pytest.mark.parametrize("fields", [{"time": "09:00"}, {"order": 5}, {"durationMin": 30}], ids=str)
def test_nurse_cannot_edit_the_visit_of_a_colleague(visit, colleague_client, fields):
    result = push_change(colleague_client, build_update(visit, **fields))

    assert get_outcome(result) == PLANNING_RIGHT_REQUIRED


def test_nurse_cannot_take_the_visit_of_a_colleague(visit, colleague, colleague_client):
    result = push_change(colleague_client, build_update(visit, practitionerId=colleague.id))

    assert get_outcome(result) == PLANNING_RIGHT_REQUIRED


def test_nurse_cannot_cancel_the_visit_of_a_colleague(visit, colleague_client):
    results = push_changes(colleague_client, *build_cancellation(visit))

    assert get_outcome(results[1]) == PLANNING_RIGHT_REQUIRED


def test_nurse_cannot_delete_the_visit_of_a_colleague(visit, colleague_client):
    assert (
        get_outcome(push_change(colleague_client, build_delete(visit))) == PLANNING_RIGHT_REQUIRED
    )


def test_coordinator_cannot_start_the_visit_of_a_colleague(visit, coordinator_client):
    assert get_outcome(push_change(coordinator_client, build_start(visit))) == (403, "not_assigned")


@pytest.mark.parametrize(
    ("undo_time", "expected_outcome"), [("07:01", (200, None)), ("07:30", PLANNING_RIGHT_REQUIRED)]
)
def test_nurse_undoes_her_synced_handover_within_ten_minutes(
    visit, nurse, colleague, nurse_client, undo_time, expected_outcome
):
    handover = push_change(nurse_client, build_update(visit, "07:00", practitionerId=colleague.id))
    undo = build_update(visit, undo_time, practitionerId=nurse.id)

    result = push_change(nurse_client, undo | {"rev": handover["record"]["rev"]})

    assert get_outcome(result) == expected_outcome


@pytest.mark.parametrize("status", [VisitStatus.DONE, VisitStatus.CANCELLED])
def test_finished_visit_cannot_be_moved(session, visit, coordinator_client, status):
    visit = factories.update_row(session, visit, status=status)

    result = push_change(coordinator_client, build_update(visit, time="09:00"))

    assert get_outcome(result) == (403, "visit_not_movable")


def test_done_visit_cannot_be_deleted(session, visit, coordinator_client):
    visit = factories.update_row(session, visit, status=VisitStatus.DONE)

    result = push_change(coordinator_client, build_delete(visit))

    assert get_outcome(result) == (403, "visit_not_movable")


@pytest.mark.parametrize(
    ("from_status", "to_status"),
    [("cancelled", "inProgress"), ("done", "planned"), ("planned", "missed")],
)
def test_invalid_transition_is_refused(session, visit, nurse_client, from_status, to_status):
    visit = factories.update_row(session, visit, status=VisitStatus(from_status))

    result = push_change(nurse_client, build_update(visit, status=to_status))

    assert get_outcome(result) == (422, "invalid_transition")


def test_undoing_a_start_clears_started_at(visit, nurse_client):
    undo = build_update(visit, status="planned", startedAt=None)

    record = push_changes(nurse_client, build_start(visit), undo)[1]["record"]

    assert (record["status"], record["startedAt"]) == ("planned", None)


def test_cancellation_needs_a_note(visit, nurse_client):
    result = push_change(nurse_client, build_update(visit, status="cancelled"))

    assert get_outcome(result) == (422, "cancellation_note_required")


def test_cancellation_note_may_arrive_in_an_earlier_batch(visit, nurse_client):
    note, cancellation = build_cancellation(visit)
    push_change(nurse_client, note)

    assert push_change(nurse_client, cancellation)["record"]["status"] == "cancelled"


@pytest.mark.parametrize(
    ("time", "expected_code"),
    [
        ("04:59", "time_out_of_range"),
        ("05:00", None),
        ("23:00", None),
        ("23:01", "time_out_of_range"),
        ("9:00", "invalid_input"),
    ],
)
def test_time_range(visit, nurse_client, time, expected_code):
    assert push_change(nurse_client, build_update(visit, time=time))["errorCode"] == expected_code


@pytest.mark.parametrize(
    ("duration", "expected_status"), [(4, 422), (5, 200), (240, 200), (241, 422)]
)
def test_duration_range(patient, nurse, nurse_client, duration, expected_status):
    result = push_change(nurse_client, build_visit_create(patient, nurse, durationMin=duration))

    assert result["statusCode"] == expected_status


def test_visit_cannot_go_to_an_inactive_practitioner(session, practice, visit, coordinator_client):
    inactive = factories.create_practitioner(session, practice, active=False)

    result = push_change(coordinator_client, build_update(visit, practitionerId=inactive.id))

    assert get_outcome(result) == (422, "practitioner_inactive")


def test_visit_cannot_change_patient(session, practice, visit, nurse_client):
    other_patient = factories.create_patient(session, practice)

    result = push_change(nurse_client, build_update(visit, patientId=other_patient.id))

    assert get_outcome(result) == (422, "invalid_input")


def test_visit_cannot_use_the_care_plan_of_another_patient(session, practice, visit, nurse_client):
    item = factories.create_care_plan_item(session, factories.create_patient(session, practice))

    result = push_change(nurse_client, build_update(visit, carePlanItemIds=[item.id]))

    assert get_outcome(result) == (422, "invalid_input")

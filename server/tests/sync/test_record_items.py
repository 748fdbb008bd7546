"""Notes, measurements, patients and care plan items."""

import pytest

from tests import factories
from tests.changes import (
    build_change,
    build_create,
    build_delete,
    build_instant,
    build_note_create,
    build_update,
    get_outcome,
    pull_page,
    push_change,
    push_changes,
)
from tournelle.sync.base import ExportState


@pytest.fixture
def note(session, patient, nurse):
    return factories.create_note(session, patient, nurse, for_next_visit=True)


def build_measurement_create(patient, **fields):
    defaults = {
        "patientId": patient.id,
        "type": "bloodGlucose",
        "value": 1.25,
        "unit": "g/L",
        "measuredAt": build_instant("08:05"),
    }
    return build_create("measurement", **defaults | fields)


def test_author_and_export_state_do_not_come_from_the_device(
    patient, nurse, colleague, nurse_client
):
    change = build_note_create(patient, authorId=colleague.id, exportState="exported")

    record = push_change(nurse_client, change)["record"]

    assert (record["authorId"], record["exportState"]) == (str(nurse.id), "pending")


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (2000, 200), (2001, 422)])
def test_note_length(patient, nurse_client, length, expected_status):
    result = push_change(nurse_client, build_note_create(patient, text="é" * length))

    assert result["statusCode"] == expected_status


def test_note_cannot_name_the_visit_of_another_patient(session, practice, visit, nurse_client):
    change = build_note_create(factories.create_patient(session, practice), visitId=visit.id)

    assert get_outcome(push_change(nurse_client, change)) == (422, "invalid_input")


def test_author_deletes_her_note(note, nurse_client):
    push_change(nurse_client, build_delete(note))

    page = pull_page(nurse_client, since=note.rev)
    assert (page["notes"], page["deletions"]) == (
        [],
        [{"entity": "note", "entityId": str(note.id)}],
    )


def test_coordinator_cannot_delete_the_note_of_a_colleague(note, coordinator_client):
    assert get_outcome(push_change(coordinator_client, build_delete(note))) == (403, "not_author")


def test_exported_note_cannot_be_deleted(session, note, nurse_client):
    change = build_delete(note)
    factories.update_row(session, note, export_state=ExportState.EXPORTED)

    result = push_change(nurse_client, change)

    assert get_outcome(result) == (409, "already_exported")
    assert result["record"]["exportState"] == "exported"


def test_note_cannot_be_rewritten(note, nurse_client):
    assert push_change(nurse_client, build_update(note, text="Autre"))["statusCode"] == 422


def test_colleague_acknowledges_a_note(note, visit, colleague_client):
    result = push_change(colleague_client, build_update(note, acknowledgedByVisitId=visit.id))

    assert result["record"]["acknowledgedByVisitId"] == str(visit.id)


def test_acknowledging_a_deleted_note_makes_no_conflict(
    push_in_either_order, note, visit, nurse_client, colleague_client
):
    push_in_either_order(
        (nurse_client, [build_delete(note)]),
        (colleague_client, [build_update(note, acknowledgedByVisitId=visit.id)]),
    )

    page = pull_page(colleague_client)
    assert (page["notes"], page["conflicts"]) == ([], [])


def test_measurement_keeps_its_decimals(patient, nurse_client):
    push_change(nurse_client, build_measurement_create(patient))

    assert pull_page(nurse_client)["measurements"][0]["value"] == 1.25


def test_blood_pressure_needs_two_values(patient, nurse_client):
    change = build_measurement_create(patient, type="bloodPressure", value=130, unit="mmHg")

    assert get_outcome(push_change(nurse_client, change)) == (422, "invalid_input")


def test_measurement_cannot_be_edited(patient, nurse_client):
    create = build_measurement_create(patient)
    update = build_change("measurement", create["entityId"], "update", {"value": 2})

    results = push_changes(nurse_client, create, update)

    assert get_outcome(results[1]) == (403, "operation_not_allowed")


def test_patient_cannot_be_deleted(patient, coordinator_client):
    result = push_change(coordinator_client, build_delete(patient))

    assert get_outcome(result) == (403, "operation_not_allowed")


def test_care_plan_item_cannot_end_before_it_starts(session, patient, nurse_client):
    item = factories.create_care_plan_item(session, patient)

    result = push_change(nurse_client, build_update(item, endDate="2020-01-01"))

    assert result["message"] == "endDate is before startDate"

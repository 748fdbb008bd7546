import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import Engine, event
from sqlmodel import select

from tests import factories
from tests.changes import (
    ROUND_DATE,
    build_change,
    build_completion,
    build_create,
    build_instant,
    build_note_create,
    build_start,
    build_update,
    build_visit_create,
    get_outcome,
    pull_page,
    push_change,
    push_changes,
)
from tournelle.sync.models import ChangeLogEntry
from tournelle.sync.schemas import MAX_PUSH_BYTES, PushResponse

PATIENT_FIELDS = {"lastName": "Cœur", "firstName": "Jeanne", "birthDate": "1938-05-02"}


def post_changes(client, *changes, **parameters):
    return client.post("/sync/changes", json={"changes": changes}, params=parameters)


def list_log_entries(session, row):
    statement = select(ChangeLogEntry).where(ChangeLogEntry.entity_id == row.id)
    return session.exec(statement.order_by(ChangeLogEntry.rev)).all()


def test_response_matches_its_schema(visit, nurse_client):
    body = post_changes(nurse_client, build_start(visit), build_completion(visit)).json()

    assert PushResponse.model_validate(body).model_dump(mode="json") == body


def test_change_may_refer_to_a_record_created_in_the_same_batch(nurse_client):
    patient_create = build_create("patient", **PATIENT_FIELDS)
    note_fields = {"text": "Bonjour", "createdAt": build_instant("08:00")}
    note_create = build_create("note", patientId=patient_create["entityId"], **note_fields)

    assert post_changes(nurse_client, patient_create, note_create).status_code == 200


def test_log_holds_the_old_and_new_values_with_their_author(session, visit, nurse, nurse_client):
    push_change(nurse_client, build_update(visit, time="09:15"))

    entry = list_log_entries(session, visit)[-1]
    assert (entry.old_values, entry.new_values) == ({"time": "08:00"}, {"time": "09:15"})
    assert (entry.author_id, entry.device_id) == (nurse.id, nurse_client.device_id)


def test_retry_after_a_lost_response_does_not_undo_a_later_change(visit, nurse_client):
    change = build_update(visit, "07:00", time="09:00")
    push_changes(nurse_client, change, build_update(visit, "07:05", time="10:00"))

    result = push_change(nurse_client, change)

    assert (result["statusCode"], result["record"]["time"]) == (200, "10:00")


def test_batch_sent_twice_at_once_is_applied_once(session, visit, nurse_client):
    changes = [build_start(visit), build_completion(visit)]

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda _: push_changes(nurse_client, *changes), range(4)))

    assert results == [results[0]] * 4
    assert [entry.op for entry in list_log_entries(session, visit)] == [
        "create",
        "update",
        "update",
    ]


def test_change_repeated_in_one_batch_is_applied_once(session, visit, nurse_client):
    change = build_update(visit, time="09:00")

    push_changes(nurse_client, change, change)

    assert len(list_log_entries(session, visit)) == 2


def test_refusal_is_remembered(session, visit, colleague, colleague_client):
    change = build_update(visit, time="09:00")
    push_change(colleague_client, change)
    factories.update_row(session, colleague, can_plan=True)

    assert get_outcome(push_change(colleague_client, change)) == (403, "planning_right_required")


def test_retry_of_a_losing_change_makes_no_second_conflict(visit, nurse_client, coordinator_client):
    push_change(coordinator_client, build_update(visit, "07:20", time="10:00"))
    change = build_update(visit, "07:10", time="09:00")

    status_codes = [push_change(nurse_client, change)["statusCode"] for _ in range(2)]

    assert status_codes == [409, 409]
    assert len(pull_page(nurse_client)["conflicts"]) == 1


def test_change_with_a_missing_reference_applies_on_retry(nurse_client):
    patient_create = build_create("patient", **PATIENT_FIELDS)
    patient_update = build_change("patient", patient_create["entityId"], "update", {"alerts": "X"})

    results = push_changes(nurse_client, patient_update, patient_create)

    assert get_outcome(results[0]) == (424, "missing_reference")
    assert push_change(nurse_client, patient_update)["record"]["alerts"] == "X"


def test_invalid_first_change_does_not_block_199_others(patient, nurse, nurse_client):
    changes = [build_visit_create(patient, nurse) for _ in range(199)]

    response = post_changes(
        nurse_client, build_visit_create(patient, nurse, time="03:30"), *changes
    )

    assert response.status_code == 422
    assert [result["statusCode"] for result in response.json()["results"]] == [422] + [200] * 199
    assert len(pull_page(nurse_client)["visits"]) == 199


@pytest.mark.parametrize(
    "overrides",
    [
        {"entity": "invoice"},
        {"op": "merge"},
        {"entityId": "12"},
        {"entityId": "\x00"},
        {"rev": "-1"},
        {"updatedAt": "0001-01-01T00:00:00+14:00"},
        {"changedFields": [1]},
    ],
    ids=str,
)
def test_malformed_change_fails_alone(visit, nurse_client, overrides):
    results = push_changes(nurse_client, build_start(visit) | overrides, build_start(visit))

    assert [result["statusCode"] for result in results] == [422, 200]
    assert results[0]["message"].startswith(next(iter(overrides)))


@pytest.mark.parametrize(
    "fields",
    [
        {"lastName": "a\x00b"},
        {"lastName": "\ud83d"},
        {"lastName": "  "},
        {"lastName": None},
        {"lastName": "a" * 201},
        {"alerts": "a\x00b"},
        {"address": "a\x00b"},
        {"address": "a" * 501},
        {"contacts": [{"role": "Fille", "name": "a\x00b", "phone": None}]},
        {"phone": "06 12 34 56 78"},
        {"birthDate": "2199-01-01"},
        {"lat": float("nan"), "lng": 2.0},
        {"lat": 48.0},
        {"pauseStartDate": "2027-01-12", "pauseEndDate": "2027-01-11"},
    ],
    ids=lambda fields: ascii(fields)[:50],
)
def test_invalid_patient_field_is_refused(patient, nurse_client, fields):
    response = nurse_client.post(
        "/sync/changes",
        content=json.dumps({"changes": [build_update(patient, **fields)]}),
        headers={"Content-Type": "application/json"},
    )

    assert get_outcome(response.json()["results"][0]) == (422, "invalid_input")


def test_create_names_its_missing_fields(nurse_client):
    result = push_change(nurse_client, build_create("patient", lastName="Garnier"))

    assert result["message"] == "Missing fields: birthDate, firstName"


def test_text_is_stored_unchanged(patient, nurse_client):
    text = 'D’Arc\'); DROP TABLE notes; -- \\u0000 %s :rows "é" 🩹\n<b>'
    push_change(nurse_client, build_note_create(patient, text=text))

    assert pull_page(nurse_client)["notes"][0]["text"] == text


def test_batch_of_501_changes_is_refused(visit, nurse_client):
    response = post_changes(nurse_client, *[build_start(visit)] * 501)

    assert (response.status_code, response.json()["errorCode"]) == (422, "invalid_input")


@pytest.mark.parametrize("wrap_body", [bytes, lambda body: iter([body])], ids=["sized", "chunked"])
def test_oversized_body_is_refused(nurse_client, wrap_body):
    response = nurse_client.post("/sync/changes", content=wrap_body(b" " * (MAX_PUSH_BYTES + 1)))

    assert (response.status_code, response.json()["errorCode"]) == (413, "payload_too_large")


def test_nurse_cannot_give_herself_the_planning_right(nurse, nurse_client):
    result = push_change(nurse_client, build_update(nurse, canPlan=True))

    assert get_outcome(result) == (403, "operation_not_allowed")


def test_result_never_holds_the_join_code(practice, nurse_client):
    assert push_change(nurse_client, build_update(practice, name="Autre"))["record"] is None


def test_unknown_checkpoint_answers_410_and_applies_nothing(session, visit, nurse_client):
    response = post_changes(nurse_client, build_start(visit), checkpoint=uuid4())

    assert (response.status_code, response.json()["errorCode"]) == (410, "checkpoint_unknown")
    assert factories.reload_row(session, visit).status == "planned"


def test_expired_locum_pushes_her_earlier_work_but_reads_nothing(
    session, visit, nurse, nurse_client
):
    factories.update_row(session, nurse, access_end_date=ROUND_DATE)

    result = push_change(nurse_client, build_completion(visit))

    assert (result["statusCode"], result["record"]) == (200, None)


def test_expired_locum_cannot_push_later_work(session, visit, nurse, nurse_client):
    factories.update_row(session, nurse, access_end_date=ROUND_DATE - timedelta(days=1))

    assert get_outcome(push_change(nurse_client, build_start(visit))) == (403, "access_ended")


def test_statement_count_does_not_grow_with_the_batch(session, patient, nurse, nurse_client):
    def count_statements(visit_count):
        visits = [factories.create_visit(session, patient, nurse) for _ in range(visit_count)]
        changes = [build(visit) for visit in visits for build in (build_start, build_completion)]
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        push_changes(nurse_client, *changes)
        event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_statements(20) == count_statements(1) > 0

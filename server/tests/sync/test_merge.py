"""Merge rules 1, 5 and 6."""

from datetime import timedelta

import pytest

from tests import factories
from tests.changes import (
    ROUND_DATE,
    build_cancellation,
    build_change,
    build_delete,
    build_instant,
    build_start,
    build_update,
    get_outcome,
    pull_page,
    pull_record,
    push_change,
    push_changes,
)
from tournelle.clock import format_instant, get_current_time
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

NEXT_DATE = ROUND_DATE + timedelta(days=1)


@pytest.fixture
def merge_visit(push_in_either_order, nurse_client, coordinator_client, visit):
    """Return a function that pushes two concurrent changes, and returns the merged record."""

    def push_and_pull(*, by_nurse, by_coordinator):
        push_in_either_order((nurse_client, [by_nurse]), (coordinator_client, [by_coordinator]))
        return pull_record(nurse_client, "visits", visit)

    return push_and_pull


def test_later_edit_wins(merge_visit, visit):
    record = merge_visit(
        by_nurse=build_update(visit, "07:10", time="09:00"),
        by_coordinator=build_update(visit, "07:20", time="10:00"),
    )

    assert record["time"] == "10:00"


def test_losing_edit_becomes_a_conflict_of_its_author(
    merge_visit, visit, nurse_client, nurse, coordinator
):
    merge_visit(
        by_nurse=build_update(visit, "07:10", time="09:00"),
        by_coordinator=build_update(visit, "07:20", time="10:00"),
    )

    [conflict] = pull_page(nurse_client)["conflicts"]
    expected_fields = {
        "type": "edit",
        "entity": "visit",
        "entityId": str(visit.id),
        "losingValues": {"date": str(ROUND_DATE), "time": "09:00"},
        "losingAuthorId": str(nurse.id),
        "losingUpdatedAt": build_instant("07:10"),
        "winningValues": {"date": str(ROUND_DATE), "time": "10:00"},
        "winningAuthorId": str(coordinator.id),
        "winningUpdatedAt": build_instant("07:20"),
    }
    assert {name: conflict[name] for name in expected_fields} == expected_fields


def test_winner_receives_no_conflict(merge_visit, visit, coordinator_client):
    merge_visit(
        by_nurse=build_update(visit, "07:10", time="09:00"),
        by_coordinator=build_update(visit, "07:20", time="10:00"),
    )

    assert pull_page(coordinator_client)["conflicts"] == []


def test_losing_change_answers_409_with_the_winning_record(visit, nurse_client, coordinator_client):
    push_change(coordinator_client, build_update(visit, "07:20", time="10:00"))

    result = push_change(nurse_client, build_update(visit, "07:10", time="09:00"))

    assert get_outcome(result) == (409, "edit_conflict")
    assert result["record"]["time"] == "10:00"


def test_stored_value_wins_a_tie(visit, nurse_client, coordinator_client):
    push_change(coordinator_client, build_update(visit, "07:10", time="10:00"))

    result = push_change(nurse_client, build_update(visit, "07:10", time="09:00"))

    assert result["record"]["time"] == "10:00"


def test_edit_of_the_current_revision_applies_whatever_its_time(
    visit, nurse_client, coordinator_client
):
    first = push_change(coordinator_client, build_update(visit, "07:20", time="10:00"))
    change = build_update(visit, "07:10", time="09:00") | {"rev": first["record"]["rev"]}

    assert push_change(nurse_client, change)["record"]["time"] == "09:00"


def test_device_does_not_conflict_with_its_own_earlier_change(visit, nurse_client):
    push_change(nurse_client, build_update(visit, "07:20", time="10:00"))

    result = push_change(nurse_client, build_update(visit, "07:10", time="09:00"))

    assert get_outcome(result) == (200, None)


def test_reorder_and_time_change_both_survive(merge_visit, visit):
    record = merge_visit(
        by_nurse=build_update(visit, "07:10", order=4096),
        by_coordinator=build_update(visit, "07:20", time="10:00"),
    )

    assert (record["order"], record["time"]) == (4096, "10:00")


def test_time_change_and_reassignment_both_survive(merge_visit, visit, colleague):
    record = merge_visit(
        by_nurse=build_update(visit, "07:10", time="09:00"),
        by_coordinator=build_update(visit, "07:20", practitionerId=colleague.id),
    )

    assert (record["time"], record["practitionerId"]) == ("09:00", str(colleague.id))


def test_date_and_time_move_together(merge_visit, visit):
    record = merge_visit(
        by_nurse=build_update(visit, "07:20", time="09:00"),
        by_coordinator=build_update(visit, "07:10", date=NEXT_DATE, time="18:00"),
    )

    assert (record["date"], record["time"]) == (str(ROUND_DATE), "09:00")


def test_status_moves_with_its_fields(
    push_in_either_order, visit, nurse_client, coordinator_client
):
    push_in_either_order(
        (nurse_client, [build_start(visit, "08:00")]),
        (coordinator_client, build_cancellation(visit, "08:05")),
    )

    record = pull_record(nurse_client, "visits", visit)
    assert (record["status"], record["startedAt"]) == ("cancelled", None)


@pytest.mark.parametrize(
    ("nurse_fields", "coordinator_fields"),
    [({"time": "09:00"}, {"time": "09:00"}), ({"order": 1}, {"order": 2})],
    ids=["equal values", "order"],
)
def test_no_conflict_is_recorded_for(
    merge_visit, visit, nurse_client, nurse_fields, coordinator_fields
):
    merge_visit(
        by_nurse=build_update(visit, "07:10", **nurse_fields),
        by_coordinator=build_update(visit, "07:20", **coordinator_fields),
    )

    assert pull_page(nurse_client)["conflicts"] == []


@pytest.mark.parametrize(
    "wrong_time",
    ["1970-01-01T00:00:00.000Z", format_instant(get_current_time() + timedelta(days=365))],
    ids=["1970", "a year ahead"],
)
def test_device_with_a_wrong_clock_loses(merge_visit, visit, wrong_time):
    record = merge_visit(
        by_nurse=build_update(visit, wrong_time, time="09:00"),
        by_coordinator=build_update(visit, "07:10", time="10:00"),
    )

    assert record["time"] == "10:00"


def test_updated_at_is_capped_at_the_time_of_receipt(visit, nurse_client):
    result = push_change(nurse_client, build_update(visit, "2999-01-01T00:00:00Z", time="09:00"))

    assert result["record"]["updatedAt"] <= format_instant(get_current_time())


def test_patient_fields_merge_one_by_one(
    push_in_either_order, patient, nurse_client, colleague_client
):
    push_in_either_order(
        (nurse_client, [build_update(patient, "07:10", accessInfo="Code 1234", alerts="Iode")]),
        (colleague_client, [build_update(patient, "07:20", accessInfo="Code 9876")]),
    )

    record = pull_record(nurse_client, "patients", patient)
    assert (record["accessInfo"], record["alerts"]) == ("Code 9876", "Iode")


def test_deletion_beats_a_concurrent_edit_and_tells_its_author(merge_visit, visit, nurse_client):
    record = merge_visit(
        by_nurse=build_update(visit, "07:20", durationMin=30),
        by_coordinator=build_delete(visit, "07:10"),
    )

    [conflict] = pull_page(nurse_client)["conflicts"]
    assert record is None
    assert conflict["losingValues"] == {"durationMin": 30}
    assert conflict["winningValues"] == {"isDeleted": True}


def test_generated_value_loses_to_an_earlier_edit_without_conflict(session, visit, nurse_client):
    change = build_update(visit, "07:10", time="09:00")
    with open_writer(session, practice_id=visit.practice_id) as writer:
        writer.update_row(visit, {"time": "11:00"}, author=Author(is_generated=True))
    session.commit()

    assert push_change(nurse_client, change)["record"]["time"] == "09:00"
    assert pull_page(nurse_client)["conflicts"] == []


def test_later_connector_edit_wins(session, visit, nurse_client):
    change = build_update(visit, "07:10", time="09:00")
    factories.update_row(session, visit, time="11:00")

    assert push_change(nurse_client, change)["record"]["time"] == "11:00"


def test_creating_an_existing_id_changes_nothing(patient, nurse_client):
    fields = {"lastName": "Autre", "firstName": "Nom", "birthDate": "1950-01-01"}

    result = push_change(nurse_client, build_change("patient", patient.id, "create", fields))

    assert get_outcome(result) == (200, None)
    assert (result["record"]["lastName"], result["record"]["rev"]) == ("Garnier", str(patient.rev))


@pytest.fixture
def conflict_dismissal(visit, nurse_client, coordinator_client):
    push_changes(coordinator_client, build_update(visit, "07:20", time="10:00"))
    push_changes(nurse_client, build_update(visit, "07:10", time="09:00"))
    [conflict] = pull_page(nurse_client)["conflicts"]
    fields = {"dismissedAt": build_instant("09:00")}
    return build_change("conflict", conflict["id"], "update", fields, rev=conflict["rev"])


def test_recipient_dismisses_a_conflict(conflict_dismissal, nurse_client):
    result = push_change(nurse_client, conflict_dismissal)

    assert result["record"]["dismissedAt"] == build_instant("09:00")


def test_colleague_neither_dismisses_nor_reads_a_conflict(conflict_dismissal, colleague_client):
    result = push_change(colleague_client, conflict_dismissal)

    assert (result["statusCode"], result["record"]) == (403, None)

"""Merge rule 2: a completion beats concurrent changes."""

import pytest

from tests import factories
from tests.changes import (
    NEXT_DATE,
    PERFORMED_CARE,
    ROUND_DATE,
    build_cancellation,
    build_completion,
    build_delete,
    build_instant,
    build_start,
    build_update,
    list_done_visits,
    pull_page,
    push_change,
    push_changes,
)
from tournelle.clock import format_instant, get_current_time
from tournelle.visits.models import VisitStatus


@pytest.fixture(params=["reassigned", "moved", "cancelled", "deleted"])
def later_changes(request, visit, colleague):
    """What the coordinator does at 09:00, after the nurse has completed the visit offline."""
    return {
        "reassigned": [build_update(visit, "09:00", practitionerId=colleague.id, order=7)],
        "moved": [build_update(visit, "09:00", date=NEXT_DATE, time="18:00", order=7)],
        "cancelled": build_cancellation(visit, "09:00"),
        "deleted": [build_delete(visit, "09:00")],
    }[request.param]


@pytest.fixture
def complete_concurrently(
    push_in_either_order, later_changes, visit, nurse_client, coordinator_client
):
    push_in_either_order(
        (nurse_client, [build_start(visit), build_completion(visit)]),
        (coordinator_client, later_changes),
    )


@pytest.mark.usefixtures("complete_concurrently")
def test_completion_beats_a_later_change(visit, nurse, nurse_client):
    [record] = pull_page(nurse_client)["visits"]

    expected_fields = {
        "id": str(visit.id),
        "status": "done",
        "practitionerId": str(nurse.id),
        "date": str(ROUND_DATE),
        "time": "08:00",
        "order": 0,
        "startedAt": build_instant("08:00"),
        "completedAt": build_instant("08:15"),
        "performedCare": PERFORMED_CARE,
    }
    assert {name: record[name] for name in expected_fields} == expected_fields


@pytest.mark.usefixtures("complete_concurrently")
def test_author_of_a_change_beaten_by_a_completion_is_told(nurse, coordinator_client):
    [conflict] = pull_page(coordinator_client)["conflicts"]

    assert (conflict["type"], conflict["winningAuthorId"]) == ("edit", str(nurse.id))


@pytest.mark.usefixtures("complete_concurrently")
def test_author_of_a_winning_completion_gets_no_conflict(nurse_client):
    assert pull_page(nurse_client)["conflicts"] == []


def test_completion_applies_without_its_start(visit, nurse_client):
    assert push_change(nurse_client, build_completion(visit))["record"]["status"] == "done"


def test_late_entry_completes_a_missed_visit(session, visit, nurse_client):
    visit = factories.update_row(session, visit, status=VisitStatus.MISSED)

    record = push_change(nurse_client, build_completion(visit, isLateEntry=True))["record"]

    assert (record["status"], record["isLateEntry"]) == ("done", True)


def test_completion_resent_under_a_new_change_id_is_stored_once(visit, nurse_client):
    push_changes(nurse_client, build_completion(visit), build_completion(visit))

    assert len(pull_page(nurse_client)["visits"]) == 1


def test_completion_from_a_clock_ahead_is_not_dated_in_the_future(visit, nurse_client):
    record = push_change(nurse_client, build_completion(visit, "2099-01-01T08:00:00Z"))["record"]

    assert record["completedAt"] <= format_instant(get_current_time())


def test_completion_withdraws_the_conflict_of_its_deleted_start(
    visit, nurse_client, coordinator_client
):
    push_change(nurse_client, build_start(visit))
    push_change(coordinator_client, build_delete(visit))

    push_change(nurse_client, build_completion(visit))

    assert pull_page(nurse_client)["conflicts"] == []


def test_completion_keeps_the_conflict_of_a_cancellation_on_a_second_device(
    visit, nurse, nurse_client, sign_in_as
):
    push_changes(sign_in_as(nurse), *build_cancellation(visit, "07:00"))

    push_changes(nurse_client, build_start(visit), build_completion(visit))

    [conflict] = pull_page(nurse_client)["conflicts"]
    assert conflict["losingValues"]["status"] == "cancelled"


def test_start_that_arrives_after_its_completion_does_not_reopen_the_visit(visit, nurse_client):
    push_change(nurse_client, build_completion(visit))

    result = push_change(nurse_client, build_start(visit))

    assert result["record"]["status"] == "done"


def test_completion_applies_when_its_author_took_the_visit_and_that_move_lost(
    visit, coordinator, colleague, nurse_client, coordinator_client
):
    push_change(nurse_client, build_update(visit, "09:00", practitionerId=colleague.id))

    push_changes(
        coordinator_client,
        build_update(visit, "07:00", practitionerId=coordinator.id),
        build_start(visit),
        build_completion(visit, practitionerId=coordinator.id),
    )

    assert [record["id"] for record in list_done_visits(nurse_client)] == [str(visit.id)]

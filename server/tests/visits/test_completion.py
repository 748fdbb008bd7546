"""Merge rules 2, 3 and 4."""

from datetime import timedelta

import pytest

from tests import factories
from tests.changes import (
    PERFORMED_CARE,
    ROUND_DATE,
    build_cancellation,
    build_completion,
    build_delete,
    build_instant,
    build_reopen,
    build_start,
    build_update,
    get_outcome,
    pull_page,
    pull_record,
    push_change,
    push_changes,
)
from tournelle.clock import format_instant, get_current_time
from tournelle.visits.models import VisitStatus

NEXT_DATE = ROUND_DATE + timedelta(days=1)


def list_done_visits(client):
    return [record for record in pull_page(client)["visits"] if record["status"] == "done"]


def list_alerts(client):
    return [record for record in pull_page(client)["conflicts"] if record["type"] == "doubleCare"]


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


def test_completion_by_a_nurse_who_was_never_assigned_is_stored_apart(
    visit, colleague, colleague_client
):
    result = push_change(colleague_client, build_completion(visit))

    [record] = list_done_visits(colleague_client)
    assert get_outcome(result) == (409, "double_care")
    assert result["record"]["status"] == "planned"
    assert (record["practitionerId"], record["origin"]) == (str(colleague.id), "unplanned")


def test_completion_by_a_nurse_who_saw_the_reassignment_is_stored_apart(
    session, visit, colleague, nurse_client
):
    visit = factories.update_row(session, visit, practitioner_id=colleague.id)

    assert get_outcome(push_change(nurse_client, build_completion(visit))) == (409, "double_care")


@pytest.fixture
def completions(session, visit, colleague):
    """The nurse's completion, and that of the colleague to whom the visit was then handed."""
    nurse_completion = build_completion(visit, "08:15")
    visit = factories.update_row(session, visit, practitioner_id=colleague.id)
    return nurse_completion, build_completion(visit, "08:40")


@pytest.fixture
def complete_twice(push_in_either_order, completions, nurse_client, colleague_client, coordinator):
    push_in_either_order((nurse_client, completions[:1]), (colleague_client, completions[1:]))


@pytest.mark.usefixtures("complete_twice")
def test_both_completions_of_one_visit_survive(nurse, colleague, nurse_client):
    records = list_done_visits(nurse_client)

    assert {record["practitionerId"]: record["completedAt"] for record in records} == {
        str(nurse.id): build_instant("08:15"),
        str(colleague.id): build_instant("08:40"),
    }
    assert sorted(record["origin"] for record in records) == ["planned", "unplanned"]


@pytest.mark.usefixtures("complete_twice")
def test_both_nurses_and_the_coordinator_are_warned_of_double_care(
    nurse_client, colleague_client, coordinator_client
):
    clients = (nurse_client, colleague_client, coordinator_client)

    assert [len(list_alerts(client)) for client in clients] == [1, 1, 1]


@pytest.mark.usefixtures("complete_twice")
def test_reopen_leaves_the_completion_of_a_colleague(completions, visit, colleague, nurse_client):
    reopen = build_reopen(visit, completions[0]) | {"rev": completions[0]["rev"]}

    result = push_change(nurse_client, reopen)

    assert get_outcome(result) == (200, None)
    assert [record["practitionerId"] for record in list_done_visits(nurse_client)] == [
        str(colleague.id)
    ]


def test_reopen_of_a_separate_completion_withdraws_the_alerts(
    completions, visit, nurse_client, colleague_client
):
    push_change(colleague_client, completions[1])
    push_changes(nurse_client, completions[0], build_reopen(visit, completions[0]))

    assert list_alerts(colleague_client) == []


def test_separate_completion_entered_again_with_the_same_time_is_kept(visit, colleague_client):
    completion = build_completion(visit)

    push_changes(
        colleague_client, completion, build_reopen(visit, completion), build_completion(visit)
    )

    assert len(list_done_visits(colleague_client)) == 1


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


def test_reopen_returns_the_visit_to_in_progress(visit, nurse_client):
    completion = build_completion(visit)

    record = push_changes(nurse_client, completion, build_reopen(visit, completion))[1]["record"]

    assert (record["status"], record["startedAt"]) == ("inProgress", build_instant("08:00"))
    assert (record["completedAt"], record["performedCare"]) == (None, None)


@pytest.mark.parametrize("move_index", [0, 1, 2], ids=["move first", "move between", "move last"])
def test_reopen_restores_the_overridden_assignment(
    move_index, visit, colleague, nurse_client, coordinator_client
):
    completion = build_completion(visit)
    move = build_update(visit, "07:30", practitionerId=colleague.id, time="11:00", order=7)
    pushes = [(nurse_client, completion), (nurse_client, build_reopen(visit, completion))]
    pushes.insert(move_index, (coordinator_client, move))

    for client, change in pushes:
        push_change(client, change)

    record = pull_record(nurse_client, "visits", visit)
    assert record["status"] == "inProgress"
    assert (record["practitionerId"], record["time"], record["order"]) == (
        str(colleague.id),
        "11:00",
        7,
    )


def test_reopen_of_an_older_completion_leaves_the_newer_one(visit, nurse, nurse_client, sign_in_as):
    first = build_completion(visit, "08:15")
    push_changes(nurse_client, first, build_reopen(visit, first), build_completion(visit, "08:30"))

    result = push_change(sign_in_as(nurse), build_reopen(visit, first, "08:45"))

    assert get_outcome(result) == (409, "edit_conflict")
    assert result["record"]["completedAt"] == build_instant("08:30")


def test_reopen_on_the_next_day_is_refused(visit, nurse_client):
    completion = build_completion(visit)
    reopen = build_reopen(visit, completion, build_instant("00:00", NEXT_DATE))

    assert get_outcome(push_changes(nurse_client, completion, reopen)[1]) == (403, "reopen_expired")


def test_late_entry_is_undone_on_the_day_it_was_entered(visit, nurse_client):
    entered_at = build_instant("00:00", NEXT_DATE)
    completion = build_completion(visit, isLateEntry=True) | {"updatedAt": entered_at}

    results = push_changes(nurse_client, completion, build_reopen(visit, completion, entered_at))

    assert get_outcome(results[1]) == (200, None)


def test_completion_from_a_clock_ahead_can_be_undone(visit, nurse_client):
    completion = build_completion(visit, "2099-01-01T08:00:00Z")
    reopen = build_reopen(visit, completion, "2099-01-01T08:00:05Z")

    assert push_changes(nurse_client, completion, reopen)[1]["record"]["status"] == "inProgress"


def test_coordinator_cannot_reopen_the_visit_of_a_colleague(
    visit, nurse_client, coordinator_client
):
    completion = build_completion(visit)
    push_change(nurse_client, completion)

    result = push_change(coordinator_client, build_reopen(visit, completion))

    assert get_outcome(result) == (403, "not_assigned")

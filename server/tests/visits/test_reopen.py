"""Merge rule 4: a reopen undoes the completion that it names."""

import pytest

from tests.changes import (
    NEXT_DATE,
    build_completion,
    build_instant,
    build_reopen,
    build_update,
    get_outcome,
    pull_page,
    pull_record,
    push_change,
    push_changes,
)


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


def test_reopen_restores_the_last_of_two_moves_with_the_same_time(
    visit, nurse_client, coordinator_client
):
    completion = build_completion(visit)
    push_change(nurse_client, completion)
    moves = [build_update(visit, "07:30", time=time) for time in ("11:00", "12:00")]
    push_changes(coordinator_client, *moves)

    record = push_change(nurse_client, build_reopen(visit, completion))["record"]

    assert record["time"] == "12:00"


def test_restored_move_that_changed_no_value_is_reported_when_it_loses(
    visit, nurse_client, coordinator_client
):
    completion = build_completion(visit)
    push_change(nurse_client, completion)
    push_change(coordinator_client, build_update(visit, "07:30", time=visit.time))

    push_changes(
        nurse_client, build_reopen(visit, completion), build_update(visit, "08:30", time="11:00")
    )

    conflicts = pull_page(coordinator_client)["conflicts"]
    assert [conflict["losingValues"]["time"] for conflict in conflicts] == [visit.time]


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

"""Merge rule 3: a completion that cannot apply to its visit is stored as a separate visit."""

import pytest

from tests import factories
from tests.changes import (
    build_completion,
    build_instant,
    build_reopen,
    get_outcome,
    list_done_visits,
    pull_page,
    push_change,
    push_changes,
)


def list_alerts(client):
    return [record for record in pull_page(client)["conflicts"] if record["type"] == "doubleCare"]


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

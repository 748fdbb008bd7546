import pytest

from tests.changes import (
    build_cancellation,
    build_completion,
    build_start,
    build_update,
    get_outcome,
    pull_page,
    push_change,
    push_changes,
)
from tests.factories import get_today, open_row_writer
from tests.series.plans import (
    build_pause,
    build_rule_edit,
    get_date,
    get_now,
    get_past_instant,
    list_values,
    list_visits,
    pull_occurrence,
)
from tournelle.practices.handover import hand_over_work
from tournelle.sync.authorship import Author


def test_edit_changes_this_and_the_following_visits_only(nurse_client, series):
    push_change(nurse_client, build_rule_edit(series, 3, times=["07:30", "18:00"]))

    assert [list_values(nurse_client, offset)[0] for offset in (2, 3, 55)] == [
        "08:00",
        "07:30",
        "07:30",
    ]


def test_removing_the_done_morning_time_keeps_the_evening_visit(nurse_client, series):
    push_change(nurse_client, build_completion(pull_occurrence(nurse_client, series, 0), get_now()))

    push_change(nurse_client, build_rule_edit(series, 0, times=[None, "18:00"]))

    assert list_values(nurse_client, 0, "status") == ["done", "planned"]
    assert list_values(nurse_client, 1) == ["18:00"]


def test_moved_visit_keeps_its_time_and_takes_the_new_care(nurse_client, series):
    visit = pull_occurrence(nurse_client, series, 2)
    push_change(nurse_client, build_update(visit, get_now(), date=visit.date, time="10:00"))

    push_change(nurse_client, build_rule_edit(series, 1, times=["07:30"], careItems=["Glycémie"]))

    [moved_visit] = list_visits(nurse_client, 2)
    assert (moved_visit["time"], moved_visit["careItems"]) == ("10:00", ["Glycémie"])


def test_visit_whose_move_was_undone_follows_the_series(nurse_client, series):
    visit = pull_occurrence(nurse_client, series, 2)
    moves = [build_update(visit, get_now(), date=visit.date, time=t) for t in ("10:00", "08:00")]
    push_changes(nurse_client, *moves)

    push_change(nurse_client, build_rule_edit(series, 1, times=["07:30"]))

    assert list_values(nurse_client, 2) == ["07:30"]


def test_time_edit_does_not_let_an_older_move_beat_a_hand_back(
    nurse_client, coordinator_client, series, nurse, colleague
):
    visit = pull_occurrence(nurse_client, series, 2)
    older_move = build_update(visit, get_past_instant(-1), practitionerId=colleague.id)
    moves = [build_update(visit, get_now(), practitionerId=row.id) for row in (colleague, nurse)]
    push_changes(nurse_client, *moves)
    push_change(nurse_client, build_rule_edit(series, 1, times=["07:30"]))

    push_change(coordinator_client, older_move)

    assert list_values(nurse_client, 2, "practitionerId") == [str(nurse.id)]


def test_reassigned_visit_keeps_its_practitioner(nurse_client, series, colleague):
    visit = pull_occurrence(nurse_client, series, 2)
    push_change(nurse_client, build_update(visit, get_now(), practitionerId=colleague.id))

    push_change(nurse_client, build_rule_edit(series, 1, times=["07:30"]))

    assert list_values(nurse_client, 2, "practitionerId") == [str(colleague.id)]


def test_cancelled_visit_is_not_regenerated(nurse_client, series):
    push_changes(nurse_client, *build_cancellation(pull_occurrence(nurse_client, series, 2)))

    push_change(nurse_client, build_rule_edit(series, 1, times=["07:30"]))

    [visit] = list_visits(nurse_client, 2)
    assert (visit["time"], visit["status"]) == ("08:00", "cancelled")


def test_ending_removes_the_later_visits_even_if_retimed(nurse_client, series):
    visit = pull_occurrence(nurse_client, series, 5)
    push_change(nurse_client, build_update(visit, get_now(), date=visit.date, time="10:00"))

    push_change(nurse_client, build_update(series, get_now(), endDate=get_date(1)))

    assert len(list_visits(nurse_client)) == 4


def test_last_visit_postponed_past_the_end_stays(nurse_client, series):
    visit = pull_occurrence(nurse_client, series, 1)
    push_change(nurse_client, build_update(visit, get_now(), date=get_date(2), time="10:00"))

    push_change(nurse_client, build_update(series, get_now(), endDate=get_date(1)))

    assert list_values(nurse_client, 2) == ["10:00"]


def test_two_edits_converge_on_the_later_one(
    nurse_client, coordinator_client, series, push_in_either_order
):
    earlier = build_rule_edit(series, 1, times=["07:00", "18:00"], at=get_past_instant(-1))
    later = build_rule_edit(series, 3, times=["09:00", "18:00"])

    push_in_either_order((nurse_client, [earlier]), (coordinator_client, [later]))

    assert [list_values(nurse_client, offset) for offset in (2, 3)] == [
        ["08:00", "18:00"],
        ["09:00", "18:00"],
    ]
    assert len(pull_page(nurse_client)["conflicts"]) == 1


def test_concurrent_edit_and_end_both_apply(
    nurse_client, coordinator_client, series, push_in_either_order
):
    push_in_either_order(
        (nurse_client, [build_rule_edit(series, 1, times=["09:00"])]),
        (coordinator_client, [build_update(series, get_now(), endDate=get_date(1))]),
    )

    assert [visit["time"] for visit in list_visits(nurse_client)] == ["08:00", "18:00", "09:00"]


def test_two_ends_converge_on_the_later_one(
    nurse_client, coordinator_client, series, push_in_either_order
):
    push_in_either_order(
        (nurse_client, [build_update(series, get_past_instant(-1), endDate=get_date(1))]),
        (coordinator_client, [build_update(series, get_now(), endDate=get_date(4))]),
    )

    assert len(list_visits(nurse_client)) == 10


@pytest.fixture(params=["edit", "end", "pause", "archive"])
def removal(request, series, patient):
    """A change that removes today's morning visit."""
    return {
        "edit": build_rule_edit(series, 0, times=[None, "18:00"]),
        "end": build_update(series, get_now(), endDate=get_date(-1)),
        "pause": build_pause(patient, 0),
        "archive": build_update(patient, get_now(), archivedAt=get_now()),
    }[request.param]


@pytest.mark.parametrize(
    ("build_progress", "status"), [(build_start, "inProgress"), (build_completion, "done")]
)
def test_care_given_offline_survives_the_removal_of_its_visit(
    nurse_client, coordinator_client, series, removal, push_in_either_order, build_progress, status
):
    progress = build_progress(pull_occurrence(nurse_client, series, 0))

    push_in_either_order((coordinator_client, [removal]), (nurse_client, [progress]))

    morning_visits = [visit for visit in list_visits(nurse_client, 0) if visit["time"] == "08:00"]
    assert [visit["status"] for visit in morning_visits] == [status]
    assert pull_page(nurse_client)["conflicts"] == []


def test_visit_moved_offline_survives_an_edit_that_removed_it(
    nurse_client, coordinator_client, series, push_in_either_order
):
    visit = pull_occurrence(nurse_client, series, 2)

    push_in_either_order(
        (coordinator_client, [build_rule_edit(series, 1, times=[None, "18:00"])]),
        (nurse_client, [build_update(visit, get_now(), date=visit.date, time="10:00")]),
    )

    assert list_values(nurse_client, 2) == ["10:00", "18:00"]


def test_editing_a_colleagues_series_needs_the_planning_right(colleague_client, series):
    result = push_change(colleague_client, build_update(series, get_now(), endDate=get_date(1)))

    assert get_outcome(result) == (403, "planning_right_required")


def test_visits_handed_to_a_successor_still_follow_their_series(
    session, coordinator_client, series, nurse, colleague, coordinator
):
    with open_row_writer(session, nurse) as writer:
        hand_over_work(
            writer, source=nurse, successor=colleague, today=get_today(), author=Author()
        )
    session.commit()

    push_change(coordinator_client, build_update(series, get_now(), practitionerId=coordinator.id))

    assert list_values(coordinator_client, 2, "practitionerId") == [str(coordinator.id)] * 2


@pytest.mark.parametrize("rival_entity", ["visitSeries", "visit"])
def test_completion_by_who_took_the_series_beats_a_concurrent_edit(
    nurse_client, coordinator_client, series, colleague, coordinator, rival_entity
):
    visit = pull_occurrence(nurse_client, series, 0)
    takeover = build_update(series, get_now(), practitionerId=coordinator.id)
    rival_row = series if rival_entity == "visitSeries" else visit
    push_change(nurse_client, build_update(rival_row, get_now(), practitionerId=colleague.id))

    push_changes(coordinator_client, takeover, build_completion(visit, get_now()))

    assert list_values(coordinator_client, 0, "status") == ["done", "planned"]

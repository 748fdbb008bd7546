from tests import factories
from tests.changes import build_update, build_visit_create, push_change, push_changes
from tests.series.plans import (
    build_pause,
    build_resume,
    build_rule_edit,
    build_series_create,
    get_date,
    get_now,
    get_past_instant,
    list_values,
    list_visits,
    pull_occurrence,
)
from tournelle.clock import get_current_time
from tournelle.visits.missed import mark_missed_visits


def test_pause_removes_the_visits_of_its_dates_only(colleague_client, series, patient):
    push_change(colleague_client, build_pause(patient, 1, 7))

    counts = [len(list_visits(colleague_client, offset)) for offset in (0, 1, 7, 8)]
    assert counts == [2, 0, 0, 2]


def test_resume_restores_the_same_visits_with_their_moves(nurse_client, series, patient):
    visit = pull_occurrence(nurse_client, series, 2)
    push_change(nurse_client, build_update(visit, get_now(), date=get_date(3), time="12:00"))

    def list_slots():
        return [(visit["id"], visit["date"], visit["time"]) for visit in list_visits(nurse_client)]

    expected_slots = list_slots()
    push_changes(nurse_client, build_pause(patient, 1), build_resume(patient))

    assert list_slots() == expected_slots


def test_resume_applies_an_edit_made_during_the_pause(nurse_client, series, patient):
    edit = build_rule_edit(series, 3, times=["09:00"])

    push_changes(nurse_client, build_pause(patient, 1), edit, build_resume(patient))

    assert [list_values(nurse_client, offset) for offset in (2, 3)] == [
        ["08:00", "18:00"],
        ["09:00"],
    ]


def test_one_off_visit_is_removed_and_restored(session, nurse_client, patient, nurse):
    factories.create_visit(session, patient, nurse, date=get_date(2))

    push_change(nurse_client, build_pause(patient, 1))
    paused_visits = list_visits(nurse_client)
    push_change(nurse_client, build_resume(patient))

    assert (len(paused_visits), len(list_visits(nurse_client))) == (0, 1)


def test_appointment_added_during_a_pause_stays(nurse_client, series, patient, nurse):
    appointment = build_visit_create(patient, nurse, date=get_date(2))

    push_changes(
        nurse_client,
        build_pause(patient, 1),
        appointment,
        build_rule_edit(series, 1, times=["09:00"]),
    )

    assert list_values(nurse_client, 2, "origin") == ["unplanned"]


def test_appointment_added_during_a_pause_survives_its_extension(nurse_client, patient, nurse):
    appointment = build_visit_create(patient, nurse, date=get_date(2))

    push_changes(nurse_client, build_pause(patient, 1, 3), appointment, build_pause(patient, 1, 7))

    assert list_values(nurse_client, 2, "origin") == ["unplanned"]


def test_archiving_removes_an_appointment_added_during_a_pause(nurse_client, patient, nurse):
    appointment = build_visit_create(patient, nurse, date=get_date(2))
    archiving = build_update(patient, get_now(), archivedAt=get_now())

    push_changes(nurse_client, build_pause(patient, 1), appointment, archiving)

    assert list_visits(nurse_client) == []


def test_hand_over_made_offline_does_not_undo_a_pause(
    nurse_client, coordinator_client, series, patient, colleague, push_in_either_order
):
    visit = pull_occurrence(nurse_client, series, 2)

    push_in_either_order(
        (coordinator_client, [build_pause(patient, 1)]),
        (nurse_client, [build_update(visit, get_now(), practitionerId=colleague.id)]),
    )
    paused_visits = list_visits(nurse_client, 2)
    push_change(coordinator_client, build_resume(patient))

    assert paused_visits == []
    assert list_values(nurse_client, 2, "practitionerId")[0] == str(colleague.id)


def test_pause_made_offline_leaves_no_missed_visit(session, nurse_client, patient, nurse):
    create = build_series_create(patient, nurse, startDate=get_date(-3), at=get_past_instant(-3))
    push_change(nurse_client, create)
    mark_missed_visits(session, now=get_current_time())

    push_change(nurse_client, build_pause(patient, -2, at=get_past_instant(-2)))

    assert {visit["date"] for visit in list_visits(nurse_client)} == {str(get_date(-3))}


def test_two_pauses_converge_on_the_later_one(
    nurse_client, colleague_client, series, patient, push_in_either_order
):
    push_in_either_order(
        (nurse_client, [build_pause(patient, 1, at=get_past_instant(-1))]),
        (colleague_client, [build_pause(patient, 3, 4)]),
    )

    assert len(list_visits(nurse_client)) == 2 * (56 - 2)


def test_archiving_removes_every_planned_visit(colleague_client, series, patient):
    push_change(colleague_client, build_update(patient, get_now(), archivedAt=get_now()))

    assert list_visits(colleague_client) == []

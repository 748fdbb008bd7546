from datetime import timedelta

import pytest

from tests import factories
from tests.accounts.requests import get_membership
from tests.responses import get_error
from tournelle.series.models import VisitSeries
from tournelle.visits.models import VisitStatus


@pytest.fixture
def deactivate_with_successor(coordinator_client, nurse, colleague):
    body = {"successorId": str(colleague.id)}
    return lambda: coordinator_client.post(f"/practices/members/{nurse.id}/deactivate", json=body)


@pytest.mark.parametrize(
    ("day_offset", "status", "is_moved"),
    [
        (0, VisitStatus.PLANNED, True),
        (30, VisitStatus.PLANNED, True),
        (-1, VisitStatus.PLANNED, False),
        (0, VisitStatus.IN_PROGRESS, False),
        (0, VisitStatus.DONE, False),
        (1, VisitStatus.CANCELLED, False),
    ],
)
def test_only_upcoming_planned_visits_move(
    session, deactivate_with_successor, patient, nurse, colleague, day_offset, status, is_moved
):
    date = factories.get_today() + timedelta(days=day_offset)
    visit = factories.create_visit(session, patient, nurse, date=date, status=status)

    deactivate_with_successor()

    assert (factories.reload_row(session, visit).practitioner_id == colleague.id) == is_moved


def test_visit_is_inserted_by_time(session, deactivate_with_successor, patient, nurse, colleague):
    factories.create_visit(session, patient, colleague, time="07:00", order=1000)
    factories.create_visit(session, patient, colleague, time="09:00", order=2000)
    visit = factories.create_visit(session, patient, nurse, time="08:00", order=5)

    deactivate_with_successor()

    assert 1000 < factories.reload_row(session, visit).order < 2000


def test_round_keeps_its_sequence_on_a_free_day(session, deactivate_with_successor, patient, nurse):
    first = factories.create_visit(session, patient, nurse, time="09:00", order=1)
    second = factories.create_visit(session, patient, nurse, time="08:00", order=2)

    deactivate_with_successor()

    assert factories.reload_row(session, first).order < factories.reload_row(session, second).order


def test_series_moves_with_the_visits(
    session, deactivate_with_successor, patient, nurse, colleague
):
    series = VisitSeries(
        practice_id=patient.practice_id,
        patient_id=patient.id,
        practitioner_id=nurse.id,
        times=["08:00"],
        duration_min=15,
        interval_days=1,
        start_date=factories.get_today(),
    )
    factories.create_row(session, series)

    deactivate_with_successor()

    assert factories.reload_row(session, series).practitioner_id == colleague.id


def test_inactive_successor_cancels_the_whole_request(
    session, deactivate_with_successor, nurse, colleague
):
    factories.update_row(session, colleague, active=False)

    assert get_error(deactivate_with_successor()) == (422, "practitioner_inactive")
    assert factories.reload_row(session, nurse).active


def test_member_list_counts_upcoming_visits(session, coordinator_client, patient, nurse):
    factories.create_visit(session, patient, nurse)
    factories.create_visit(session, patient, nurse, status=VisitStatus.DONE)

    members = coordinator_client.get("/practices/members").json()["members"]

    assert [member["upcomingVisitCount"] for member in members] == [0, 1]


@pytest.fixture
def hand_over_locum_visits(session, coordinator_client, nurse, colleague):
    factories.update_row(session, nurse, access_end_date=factories.get_today() - timedelta(days=1))
    body = {"successorId": str(colleague.id)}
    return lambda: coordinator_client.post(f"/practices/members/{nurse.id}/hand-over", json=body)


def test_visits_of_an_expired_locum_move(
    session, hand_over_locum_visits, patient, nurse, colleague
):
    visit = factories.create_visit(session, patient, nurse)

    hand_over_locum_visits()

    assert factories.reload_row(session, visit).practitioner_id == colleague.id


def test_locum_keeps_her_grace_period_after_a_hand_over(nurse_client, hand_over_locum_visits):
    hand_over_locum_visits().raise_for_status()

    assert get_membership(nurse_client)["status"] == "pushOnly"

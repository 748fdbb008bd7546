from datetime import date, datetime, timedelta

import pytest

from tests import factories
from tests.changes import (
    ROUND_DATE,
    build_completion,
    build_start,
    build_update,
    pull_page,
    pull_record,
    push_changes,
)
from tournelle.visits.missed import mark_missed_visits
from tournelle.visits.models import VisitStatus
from tournelle.visits.tasks import run_missed_job
from tournelle.worker import BEAT_SCHEDULE


@pytest.mark.parametrize(
    ("time_zone", "visit_date", "closing_instant"),
    [
        ("Europe/Paris", date(2027, 1, 12), "2027-01-12T22:59:00Z"),
        ("Europe/Paris", date(2027, 3, 28), "2027-03-28T21:59:00Z"),
        ("Europe/Paris", date(2027, 10, 31), "2027-10-31T22:59:00Z"),
        ("Indian/Reunion", date(2027, 1, 12), "2027-01-12T19:59:00Z"),
        ("America/Guadeloupe", date(2027, 1, 12), "2027-01-13T03:59:00Z"),
    ],
)
def test_visit_is_missed_from_23_59_local_time(session, time_zone, visit_date, closing_instant):
    practice = factories.create_practice(session, time_zone=time_zone)
    patient = factories.create_patient(session, practice)
    nurse = factories.create_practitioner(session, practice)
    visit = factories.create_visit(session, patient, nurse, date=visit_date)
    closing_time = datetime.fromisoformat(closing_instant)

    statuses = []
    for now in (closing_time - timedelta(seconds=1), closing_time):
        mark_missed_visits(session, now=now)
        statuses.append(factories.reload_row(session, visit).status)

    assert statuses == ["planned", "missed"]


def test_job_catches_up_after_downtime(session, patient, nurse):
    visit = factories.create_visit(session, patient, nurse, date=ROUND_DATE - timedelta(days=3))

    run_missed_job()

    assert factories.reload_row(session, visit).status == "missed"


def test_visit_in_progress_is_never_closed(session, visit):
    factories.update_row(session, visit, status=VisitStatus.IN_PROGRESS)

    run_missed_job()

    assert factories.reload_row(session, visit).status == "inProgress"


def test_job_is_scheduled():
    assert run_missed_job.name in [entry["task"] for entry in BEAT_SCHEDULE.values()]


@pytest.fixture(params=["job first", "device first"])
def push_around_job(request, nurse_client):
    def push_and_run_job(*changes):
        if request.param == "job first":
            run_missed_job()
        push_changes(nurse_client, *changes)
        run_missed_job()

    return push_and_run_job


def test_visit_completed_offline_at_22_00_is_done(push_around_job, visit, nurse_client):
    push_around_job(build_start(visit, "21:45"), build_completion(visit, "22:00"))

    record = pull_record(nurse_client, "visits", visit)
    assert (record["status"], record["isLateEntry"]) == ("done", False)
    assert pull_page(nurse_client)["conflicts"] == []


def test_visit_started_offline_is_in_progress(push_around_job, visit, nurse_client):
    push_around_job(build_start(visit, "21:45"))

    assert pull_record(nurse_client, "visits", visit)["status"] == "inProgress"


def test_visit_moved_offline_is_planned(push_around_job, visit, nurse_client):
    push_around_job(build_update(visit, "21:45", date=ROUND_DATE + timedelta(days=3), time="08:00"))

    assert pull_record(nurse_client, "visits", visit)["status"] == "planned"

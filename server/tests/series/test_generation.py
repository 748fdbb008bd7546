from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from tests import factories
from tests.changes import (
    build_change,
    build_update,
    get_outcome,
    pull_page,
    push_change,
    push_changes,
)
from tests.series.plans import (
    build_pause,
    build_series_create,
    get_date,
    get_now,
    get_past_instant,
    list_values,
    list_visits,
    pull_occurrence,
)
from tournelle.clock import get_current_time
from tournelle.series.generation import generate_visits
from tournelle.series.recurrence import get_occurrence_id
from tournelle.series.tasks import run_generation_job
from tournelle.worker import BEAT_SCHEDULE


def run_job(session, *, day_offset):
    # Noon UTC is on the same date in Paris.
    now = get_current_time().replace(hour=12)
    generate_visits(session, now=now + (get_date(day_offset) - now.date()))


def build_occurrence_create(series_id, patient, nurse, day_offset):
    fields = {
        "patientId": patient.id,
        "practitionerId": nurse.id,
        "seriesId": series_id,
        "date": get_date(day_offset),
        "time": "08:00",
        "durationMin": 10,
    }
    visit_id = get_occurrence_id(UUID(str(series_id)), get_date(day_offset), 0)
    return build_change("visit", visit_id, "create", fields, at=get_now())


def test_twice_a_day_for_30_days_makes_60_visits(nurse_client, patient, nurse):
    push_change(nurse_client, build_series_create(patient, nurse, endDate=get_date(29)))

    visits = list_visits(nurse_client)
    assert len(visits) == len({(visit["date"], visit["time"]) for visit in visits}) == 60


def test_open_ended_series_covers_8_weeks(nurse_client, series):
    assert list_visits(nurse_client)[-1]["date"] == str(get_date(55))


def test_occurrence_created_by_the_device_is_not_doubled(nurse_client, series, patient, nurse):
    result = push_change(nurse_client, build_occurrence_create(series.id, patient, nurse, 1))

    assert get_outcome(result) == (200, None)
    assert list_values(nurse_client, 1) == ["08:00", "18:00"]


def test_occurrence_that_the_series_does_not_have_is_withdrawn(nurse_client, patient, nurse):
    create = build_series_create(patient, nurse, endDate=get_date(1))

    push_changes(
        nurse_client, create, build_occurrence_create(create["entityId"], patient, nurse, 2)
    )

    assert list_visits(nurse_client, 2) == []


def test_series_made_offline_starts_on_the_day_it_was_made(nurse_client, patient, nurse):
    create = build_series_create(patient, nurse, startDate=get_date(-10), at=get_past_instant(-3))

    push_change(nurse_client, create)

    assert list_visits(nurse_client)[0]["date"] == str(get_date(-3))


def test_series_resent_after_a_restore_makes_no_second_visit(nurse_client, patient, nurse):
    create = build_series_create(patient, nurse, endDate=get_date(1))

    push_changes(nurse_client, create, create | {"id": str(uuid4())})

    assert len(list_visits(nurse_client)) == 4


def test_job_catches_up_to_the_horizon(session, nurse_client, series):
    run_job(session, day_offset=3)

    assert len(list_visits(nurse_client)) == 2 * (56 + 3)


def test_job_writes_nothing_when_no_visit_is_missing(nurse_client, series):
    rev = pull_page(nurse_client)["rev"]

    run_generation_job()

    assert pull_page(nurse_client)["rev"] == rev


def test_job_is_scheduled():
    assert BEAT_SCHEDULE["run-generation-job"]["task"] == run_generation_job.name


def test_job_does_not_regenerate_a_moved_visit(session, nurse_client, series):
    visit = pull_occurrence(nurse_client, series, 2)
    push_change(nurse_client, build_update(visit, get_now(), date=get_date(3), time="12:00"))

    run_job(session, day_offset=1)

    assert list_values(nurse_client, 2) == ["18:00"]
    assert list_values(nurse_client, 3) == ["08:00", "12:00", "18:00"]


def test_job_generates_nothing_during_a_pause(session, nurse_client, series, patient):
    push_change(nurse_client, build_pause(patient, 0))

    run_job(session, day_offset=3)

    assert list_visits(nurse_client) == []


def test_series_of_a_deactivated_practitioner_keeps_its_visits(
    session, coordinator_client, series, nurse
):
    factories.update_row(session, nurse, active=False)

    run_job(session, day_offset=1)

    assert list_values(coordinator_client, 56, "practitionerId") == [str(nurse.id)] * 2


def test_visit_is_inserted_into_its_round_by_time(session, nurse_client, patient, nurse):
    factories.create_visit(session, patient, nurse, time="12:00", order=5000)

    push_change(nurse_client, build_series_create(patient, nurse))

    orders = list_values(nurse_client, 0, "order")
    assert orders[0] < orders[1] < orders[2]


def test_kept_order_applies_from_tomorrow_and_to_new_visits(session, nurse_client, series):
    push_change(nurse_client, build_update(series, get_now(), keptOrders={"18:00": 7}))
    run_job(session, day_offset=1)

    orders = [list_values(nurse_client, offset, "order")[1] for offset in (0, 1, 56)]
    assert [order == 7 for order in orders] == [False, True, True]


@pytest.mark.parametrize(
    ("fields", "error_code"),
    [
        ({"times": ["03:30"]}, "time_out_of_range"),
        ({"times": ["08:00", "08:00"]}, "invalid_input"),
        ({"times": [None]}, "invalid_input"),
        ({"weekdays": [1]}, "invalid_input"),
        ({"intervalDays": None}, "invalid_input"),
    ],
)
def test_invalid_rule_is_refused(nurse_client, patient, nurse, fields, error_code):
    result = push_change(nurse_client, build_series_create(patient, nurse, **fields))

    assert get_outcome(result) == (422, error_code)


def test_series_for_a_colleague_needs_the_planning_right(nurse_client, patient, colleague):
    result = push_change(nurse_client, build_series_create(patient, colleague))

    assert get_outcome(result) == (403, "planning_right_required")


def test_series_beyond_the_horizon_waits_for_the_job(session, nurse_client, patient, nurse):
    start_date = get_date(0) + timedelta(weeks=9)
    push_change(nurse_client, build_series_create(patient, nurse, startDate=start_date))
    initial_visits = list_visits(nurse_client)

    run_job(session, day_offset=8)

    assert (len(initial_visits), len(list_visits(nurse_client))) == (0, 2)

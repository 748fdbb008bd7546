from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from tests import factories
from tests.changes import (
    build_completion,
    build_note_create,
    build_update,
    pull_page,
    pull_record,
    push_change,
    push_changes,
)
from tournelle.accounts.devices import record_device_sync
from tournelle.database import create_session
from tournelle.sync import pull
from tournelle.sync.authorship import Author
from tournelle.sync.entities import ENTITIES
from tournelle.sync.schemas import PullResponse
from tournelle.sync.writer import open_writer


def list_record_ids(page):
    return [record["id"] for entity in ENTITIES for record in page[entity.collection_name]]


def test_page_matches_its_schema(session, patient, visit, nurse_client):
    factories.create_care_plan_item(session, patient)
    push_changes(nurse_client, build_completion(visit), build_note_create(patient))

    page = pull_page(nurse_client)

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_pull_and_push_give_the_same_record(visit, nurse_client):
    result = push_change(nurse_client, build_completion(visit))

    assert pull_record(nurse_client, "visits", visit) == result["record"]


def test_page_holds_only_what_changed(session, visit, nurse_client):
    since = pull_page(nurse_client)["rev"]
    factories.update_row(session, visit, time="09:00")

    assert list_record_ids(pull_page(nurse_client, since)) == [str(visit.id)]


def test_page_is_empty_when_nothing_changed(nurse_client):
    since = pull_page(nurse_client)["rev"]

    page = pull_page(nurse_client, since)

    assert (list_record_ids(page), page["rev"], page["hasMore"]) == ([], since, False)


@pytest.mark.parametrize("limit", [1, 3, 8])
def test_pages_hold_every_record(session, patient, nurse, nurse_client, limit):
    for _ in range(3):
        factories.create_visit(session, patient, nurse)
        factories.create_note(session, patient, nurse)

    pages = [pull_page(nurse_client, limit=limit)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(nurse_client, pages[-1]["rev"], limit=limit))

    paged_ids = {record_id for page in pages for record_id in list_record_ids(page)}
    assert len(pages) > 1
    assert paged_ids == set(list_record_ids(pull_page(nurse_client)))


def test_overlapping_writers_make_a_pull_skip_no_row(session, patient, visit, nurse_client):
    with ThreadPoolExecutor() as executor:
        with open_writer(session, practice_id=visit.practice_id) as writer:
            writer.update_row(visit, {"time": "09:00"}, author=Author())
        second_write = executor.submit(push_change, nurse_client, build_note_create(patient))
        with pytest.raises(TimeoutError):
            second_write.result(timeout=0.2)
        since = pull_page(nurse_client)["rev"]
        session.commit()

    page = pull_page(nurse_client, since)
    assert (len(page["visits"]), len(page["notes"])) == (1, 1)


def test_page_is_one_snapshot(monkeypatch, visit, nurse_client):
    add_records = pull.add_records

    def write_then_add_records(*arguments):
        with create_session() as other_session:
            factories.update_row(other_session, visit, time="09:00")
        add_records(*arguments)

    monkeypatch.setattr(pull, "add_records", write_then_add_records)

    assert pull_record(nurse_client, "visits", visit)["time"] == "08:00"


def test_progress_is_recorded_despite_a_concurrent_write_of_the_device(
    monkeypatch, visit, nurse_client
):
    add_records = pull.add_records

    def write_device_then_add_records(*arguments):
        with create_session() as other_session:
            record_device_sync(other_session, device_id=nurse_client.device_id, rev=0)
            other_session.commit()
        add_records(*arguments)

    monkeypatch.setattr(pull, "add_records", write_device_then_add_records)

    pull_page(nurse_client, since=1)

    assert nurse_client.get("/sync/progress").json()[0]["lastSyncedRev"] == "1"


@pytest.mark.parametrize(("age_in_days", "expected_count"), [(60, 1), (61, 0)])
def test_old_visits_are_left_out(
    session, patient, nurse, nurse_client, age_in_days, expected_count
):
    date = factories.get_today() - timedelta(days=age_in_days)
    factories.create_visit(session, patient, nurse, date=date)

    assert len(pull_page(nurse_client)["visits"]) == expected_count


def test_visit_moved_out_of_the_window_is_sent(visit, nurse_client):
    push_change(nurse_client, build_update(visit, date="2020-01-06", time="08:00"))

    assert pull_record(nurse_client, "visits", visit)["date"] == "2020-01-06"


def test_only_coordinators_receive_the_join_code(practice, nurse_client, coordinator_client):
    assert pull_record(nurse_client, "practices", practice)["joinCode"] is None
    assert pull_record(coordinator_client, "practices", practice)["joinCode"] == practice.join_code


def test_new_coordinator_receives_the_join_code(session, practice, nurse, nurse_client):
    since = pull_page(nurse_client)["rev"]
    factories.update_row(session, nurse, can_plan=True)

    assert pull_page(nurse_client, since)["practices"][0]["joinCode"] == practice.join_code


def test_older_checkpoint_is_accepted(session, visit, nurse_client):
    page = pull_page(nurse_client)
    factories.update_row(session, visit, time="09:00")

    assert len(pull_page(nurse_client, page["rev"], checkpoint=page["checkpoint"])["visits"]) == 1


@pytest.mark.parametrize("parameters", [{"since": 0, "checkpoint": uuid4()}, {"since": 999}])
def test_cursor_from_before_a_restore_answers_410(nurse_client, parameters):
    response = nurse_client.get("/sync", params=parameters)

    assert (response.status_code, response.json()["errorCode"]) == (410, "checkpoint_unknown")


@pytest.mark.parametrize("query", ["since=x", "since=-1", f"since={10**30}", "since=0&limit=10001"])
def test_invalid_query_is_refused(nurse_client, query):
    assert nurse_client.get(f"/sync?{query}").json()["errorCode"] == "invalid_input"


def test_page_is_compressed(visit, nurse_client):
    assert nurse_client.get("/sync?since=0").headers["Content-Encoding"] == "gzip"


def get_synced_rev(client, practitioner):
    entries = client.get("/sync/progress").json()
    revs = {entry["practitionerId"]: entry["lastSyncedRev"] for entry in entries}
    return revs.get(str(practitioner.id))


def test_page_that_was_only_sent_does_not_count_as_received(
    nurse, nurse_client, coordinator_client
):
    pull_page(nurse_client)

    assert get_synced_rev(coordinator_client, nurse) == "0"


def test_progress_is_the_highest_of_a_practitioners_devices(
    nurse, nurse_client, coordinator_client, sign_in_as
):
    rev = pull_page(nurse_client)["rev"]
    pull_page(nurse_client, rev)
    pull_page(sign_in_as(nurse))

    assert get_synced_rev(coordinator_client, nurse) == rev

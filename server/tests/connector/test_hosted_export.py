import json
from datetime import timedelta

import httpx
import pytest
import time_machine
from pydantic import SecretStr

from tests import factories
from tests.connector.samples import build_appointment, build_patient, list_rows
from tests.fixtures.connector import get_resource
from tournelle.clock import get_current_time
from tournelle.config import get_settings
from tournelle.connector import tasks
from tournelle.connector.access import set_endpoint
from tournelle.connector.exports.hosted import post_due_items
from tournelle.connector.models import Connector
from tournelle.connector.state import load_state
from tournelle.database import create_session
from tournelle.visits.models import Visit, VisitStatus

ENDPOINT_URL = "https://software.example/fhir"


@pytest.fixture
def run_export(session, software, practice):
    """Return a function that runs one export against `answer`, and returns the requests made."""
    set_endpoint(session, practice_id=practice.id, url=ENDPOINT_URL, token="secret")

    def export_items(answer=lambda: 200, *, after_minutes=0, body=""):
        requests = []

        def handle_request(request):
            requests.append(request)
            return httpx.Response(answer(), headers={"Location": ENDPOINT_URL}, text=body)

        with (
            time_machine.travel(get_current_time() + timedelta(minutes=after_minutes, seconds=1)),
            httpx.Client(transport=httpx.MockTransport(handle_request)) as client,
            create_session() as job_session,
        ):
            post_due_items(job_session, client, practice_id=practice.id)
        return requests

    return export_items


def refuse_connection():
    raise httpx.ConnectError("Connection refused")


def test_an_imported_visit_returns_to_the_software_once_done(session, software, run_export, nurse):
    resources = [build_patient(), build_appointment()]
    software.send_request("POST", "imports", json=resources).raise_for_status()
    [visit] = list_rows(session, Visit)
    factories.update_row(session, visit, status=VisitStatus.DONE, completed_at=get_current_time())

    [request] = run_export()

    encounter = get_resource(json.loads(request.content))
    assert (request.url, request.headers["Authorization"]) == (ENDPOINT_URL, "Bearer secret")
    assert encounter["subject"]["reference"] == "Patient/7"
    assert encounter["appointment"] == [{"identifier": {"value": "a1"}}]
    assert factories.reload_row(session, visit).export_state == "exported"


@pytest.mark.parametrize("answer", [refuse_connection, lambda: 503, lambda: 302, lambda: 202])
def test_only_a_success_confirms(session, run_export, note, answer):
    run_export(answer)

    assert factories.reload_row(session, note).export_state == "pending"


def test_a_web_page_with_the_status_200_confirms_nothing(session, run_export, note):
    run_export(body="<!DOCTYPE html><title>Maintenance</title>")

    assert factories.reload_row(session, note).export_state == "pending"


def test_the_endpoint_token_is_stored_encrypted(session, run_export):
    assert "secret" not in list_rows(session, Connector)[0].endpoint_token


def test_a_token_encrypted_with_another_secret_key_is_not_sent(run_export, note, monkeypatch):
    monkeypatch.setattr(get_settings(), "secret_key", SecretStr("another" * 5))

    [request] = run_export(lambda: 401)

    assert "Authorization" not in request.headers


def test_the_retry_delay_doubles_while_the_software_is_down(run_export, note):
    request_counts = [
        len(run_export(refuse_connection, after_minutes=minutes))
        for minutes in (0, 0.5, 1.1, 2.5, 3.2)
    ]

    assert request_counts == [1, 0, 1, 0, 1]


def test_the_same_bundle_is_confirmed_once_the_software_is_back(session, run_export, note):
    [failed_request] = run_export(refuse_connection)

    [request] = run_export(after_minutes=2)

    assert request.content == failed_request.content
    assert factories.reload_row(session, note).export_state == "exported"


def test_a_refused_item_is_shown_as_failed_and_blocks_no_other(
    session, run_export, practice, patient, nurse, note
):
    factories.create_note(session, patient, nurse)
    answers = iter([422, 200])

    run_export(lambda: next(answers))

    state = load_state(session, practice_id=practice.id)
    assert (state.waiting_count, state.failed_count) == (0, 1)
    assert state.failed_exports[0].failure_status_code == 422


def test_an_item_in_flight_is_not_posted_by_a_second_worker(run_export, note):
    concurrent_requests = []

    def run_second_worker():
        concurrent_requests.extend(run_export())
        return 200

    assert len(run_export(run_second_worker)) == 1
    assert concurrent_requests == []


def test_a_delete_during_the_post_is_retracted(session, run_export, note):
    def delete_note():
        factories.update_row(session, note, deleted_at=get_current_time())
        return 200

    run_export(delete_note)

    [request] = run_export(after_minutes=1)
    assert get_resource(json.loads(request.content))["status"] == "entered-in-error"


def test_a_hosted_practice_lists_no_export_to_its_key(software, run_export, note):
    assert software.list_exports() == []


def test_the_schedule_starts_a_task_for_hosted_practices_only(
    session, run_export, practice, monkeypatch
):
    other_practice = factories.create_practice(session)
    set_endpoint(session, practice_id=other_practice.id, url=None, token=None)
    calls = []
    monkeypatch.setattr(tasks.export_practice, "apply_async", lambda args, **_: calls.append(args))

    tasks.schedule_exports()

    assert calls == [(str(practice.id),)]

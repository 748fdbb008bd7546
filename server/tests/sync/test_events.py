"""The stream needs a real server: the test client buffers whole responses."""

import json
from contextlib import ExitStack

import httpx
import pytest
from sqlalchemy import text

from tests import factories
from tests.changes import (
    build_change,
    build_delete,
    build_instant,
    build_note_create,
    build_start,
    build_update,
    pull_page,
    push_change,
    push_changes,
)
from tests.connector.samples import PATIENTS_CSV
from tests.fixtures.accounts import PASSWORD
from tests.live_server import serve_app
from tournelle.accounts.tokens import LIFETIMES
from tournelle.clock import get_current_time
from tournelle.config import get_settings
from tournelle.sync import events
from tournelle.sync.schemas import ChangeEvent


@pytest.fixture
def server_url(engine):
    """A second application, which shares only PostgreSQL with the one behind `client`."""
    with serve_app() as url:
        yield url


@pytest.fixture
def open_event_stream(server_url):
    """Return a function that connects a device, and returns its events."""
    with ExitStack() as stack:
        http_client = stack.enter_context(httpx.Client(base_url=server_url, timeout=10))

        def connect(device_client):
            headers = {"Authorization": device_client.headers["Authorization"]}
            response = stack.enter_context(http_client.stream("GET", "/events", headers=headers))
            lines = (line for line in response.iter_lines() if line.startswith("data: "))
            return (json.loads(line.removeprefix("data: ")) for line in lines)

        yield connect


@pytest.fixture
def open_stream(open_event_stream):
    """Return a function that connects a device, and returns the `rev` of each of its events."""
    return lambda device_client: (event["rev"] for event in open_event_stream(device_client))


@pytest.fixture
def fast_heartbeat(monkeypatch):
    monkeypatch.setattr(events, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


def wait_for_next_rev(stream, current_rev):
    return next(rev for rev in stream if rev != current_rev)


def wait_for_next_event(stream, current_rev):
    return next(event for event in stream if event["rev"] != current_rev)


def test_stream_starts_with_the_latest_rev(open_stream, nurse_client):
    assert next(open_stream(nurse_client)) == pull_page(nurse_client)["rev"]


def test_commit_in_another_application_reaches_the_stream(
    open_stream, visit, nurse_client, colleague_client
):
    stream = open_stream(colleague_client)
    first_rev = next(stream)

    result = push_change(nurse_client, build_start(visit))

    assert wait_for_next_rev(stream, first_rev) == result["record"]["rev"]


def test_import_reaches_the_stream(open_stream, run_import, nurse_client):
    stream = open_stream(nurse_client)
    first_rev = next(stream)

    run_import(PATIENTS_CSV)

    assert int(wait_for_next_rev(stream, first_rev)) > int(first_rev)


def test_commit_in_another_practice_is_not_sent(open_stream, session, visit, nurse_client):
    stream = open_stream(nurse_client)
    first_rev = next(stream)
    other_practice = factories.create_practice(session)
    for _ in range(10):
        factories.create_patient(session, other_practice)

    visit = factories.update_row(session, visit, time="09:00")

    assert wait_for_next_rev(stream, first_rev) == str(visit.rev)


def test_heartbeat_repeats_the_rev(fast_heartbeat, open_stream, nurse_client):
    stream = open_stream(nurse_client)

    assert len({next(stream) for _ in range(4)}) == 1


def test_heartbeats_continue_after_an_error(fast_heartbeat, monkeypatch, open_stream, nurse_client):
    stream = open_stream(nurse_client)
    first_rev = next(stream)
    send_heartbeats = events.send_heartbeats

    async def fail_once(app):
        monkeypatch.setattr(events, "send_heartbeats", send_heartbeats)
        raise RuntimeError

    monkeypatch.setattr(events, "send_heartbeats", fail_once)

    assert {next(stream) for _ in range(10)} == {first_rev}


def test_commit_after_a_malformed_notification_is_sent(open_stream, session, visit, nurse_client):
    stream = open_stream(nurse_client)
    first_rev = next(stream)
    session.execute(text("NOTIFY revisions, 'malformed'"))

    visit = factories.update_row(session, visit, time="09:00")

    assert wait_for_next_rev(stream, first_rev) == str(visit.rev)


def test_deactivation_closes_the_stream(open_stream, session, nurse, nurse_client):
    stream = open_stream(nurse_client)
    next(stream)

    factories.update_row(session, nurse, active=False)

    assert len(list(stream)) <= 2


def test_device_revocation_closes_the_stream(open_stream, coordinator_client, nurse_client):
    stream = open_stream(nurse_client)
    next(stream)

    coordinator_client.post(f"/devices/{nurse_client.device_id}/revoke")

    assert len(list(stream)) <= 1


def test_password_change_closes_the_stream_of_another_device(
    open_stream, sign_in_as, nurse, nurse_client
):
    stream = open_stream(nurse_client)
    next(stream)

    body = {"currentPassword": PASSWORD, "newPassword": "un tout autre secret"}
    sign_in_as(nurse).post("/auth/change-password", json=body)

    assert len(list(stream)) <= 1


def test_heartbeat_closes_the_stream_of_an_expired_token(
    fast_heartbeat, open_stream, time_machine, nurse_client
):
    stream = open_stream(nurse_client)
    first_rev = next(stream)

    time_machine.move_to(get_current_time() + LIFETIMES["access"])

    assert set(stream) <= {first_rev}


def test_event_holds_the_records_of_a_push(
    open_event_stream, visit, nurse_client, colleague_client
):
    page = pull_page(colleague_client)
    stream = open_event_stream(colleague_client)
    next(stream)

    result = push_change(nurse_client, build_start(visit))

    event = wait_for_next_event(stream, page["rev"])
    assert ChangeEvent.model_validate(event).rev == int(result["record"]["rev"])
    assert event["delta"] == {
        "baseRev": page["rev"],
        "baseCheckpoint": page["checkpoint"],
        "checkpoint": pull_page(colleague_client)["checkpoint"],
        "items": [{"entity": "visit", "record": result["record"]}],
    }


def test_event_of_a_deletion_holds_no_delta(open_event_stream, visit, nurse_client):
    stream = open_event_stream(nurse_client)
    first_rev = next(stream)["rev"]

    push_change(nurse_client, build_delete(visit))

    assert wait_for_next_event(stream, first_rev)["delta"] is None


def test_event_of_a_large_push_holds_no_delta(open_event_stream, patient, nurse_client):
    stream = open_event_stream(nurse_client)
    first_rev = next(stream)["rev"]

    push_changes(nurse_client, *(build_note_create(patient, text="é" * 2000) for _ in range(2)))

    assert wait_for_next_event(stream, first_rev)["delta"] is None


def test_conflict_of_another_member_is_not_sent(
    open_event_stream, visit, nurse_client, coordinator_client, colleague_client
):
    push_change(coordinator_client, build_update(visit, "08:05", time="11:00"))
    push_change(nurse_client, build_update(visit, "08:00", time="10:00"))
    conflict_id = pull_page(nurse_client)["conflicts"][0]["id"]
    stream = open_event_stream(colleague_client)
    first_rev = next(stream)["rev"]

    fields = {"dismissedAt": build_instant("09:00")}
    push_change(nurse_client, build_change("conflict", conflict_id, "update", fields))

    assert wait_for_next_event(stream, first_rev)["delta"] is None


def test_revoked_device_gets_no_later_record(
    open_event_stream, visit, coordinator_client, nurse_client, colleague_client
):
    stream = open_event_stream(colleague_client)
    next(stream)

    coordinator_client.post(f"/devices/{colleague_client.device_id}/revoke")
    push_change(nurse_client, build_start(visit))

    assert [event for event in stream if event["delta"]] == []


def test_api_answers_while_streams_outnumber_connections(open_stream, server_url, nurse_client):
    streams = [open_stream(nurse_client) for _ in range(2 * get_settings().database_pool_size)]
    for stream in streams:
        next(stream)

    assert httpx.get(f"{server_url}/health").status_code == 200


def test_commit_made_while_the_listener_was_disconnected_is_sent(
    open_stream, session, visit, nurse_client
):
    stream = open_stream(nurse_client)
    first_rev = next(stream)
    session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND query LIKE 'LISTEN %'
        """)
    )

    visit = factories.update_row(session, visit, time="09:00")

    assert wait_for_next_rev(stream, first_rev) == str(visit.rev)

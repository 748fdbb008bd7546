"""A push answers with the next `since` only if its results leave the device nothing to pull."""

from tests import factories
from tests.changes import build_delete, build_start, build_update, pull_page, push_change


def push_since(client, since, change):
    response = client.post("/sync/changes", params={"since": since}, json={"changes": [change]})
    return response.json()["rev"]


def test_current_device_gets_the_latest_rev(visit, nurse_client):
    since = pull_page(nurse_client)["rev"]

    rev = push_since(nurse_client, since, build_start(visit))

    assert rev == pull_page(nurse_client)["rev"] != since


def test_device_that_missed_a_write_gets_no_rev(session, practice, visit, nurse_client):
    since = pull_page(nurse_client)["rev"]
    factories.create_patient(session, practice)

    assert push_since(nurse_client, since, build_start(visit)) is None


def test_push_that_writes_a_conflict_gets_no_rev(visit, nurse_client, coordinator_client):
    push_change(coordinator_client, build_update(visit, "08:05", time="11:00"))
    since = pull_page(nurse_client)["rev"]

    assert push_since(nurse_client, since, build_update(visit, "08:00", time="10:00")) is None


def test_push_that_deletes_gets_no_rev(visit, nurse_client):
    since = pull_page(nurse_client)["rev"]

    assert push_since(nurse_client, since, build_delete(visit)) is None

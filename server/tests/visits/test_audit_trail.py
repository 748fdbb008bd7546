from uuid import uuid4

import pytest

from tests import factories
from tournelle.sync.authorship import Author


@pytest.fixture
def visit(session, practice, nurse):
    return factories.create_visit(session, factories.create_patient(session, practice), nurse)


def test_an_entry_names_the_author_and_both_values(session, visit, coordinator, nurse_client):
    with factories.open_row_writer(session, visit) as writer:
        writer.update_row(visit, {"time": "09:15"}, author=Author(practitioner_id=coordinator.id))
    session.commit()

    entry = nurse_client.get(f"/visits/{visit.id}/history").json()[0]

    assert entry["authorId"] == str(coordinator.id)
    assert (entry["oldValues"]["time"], entry["newValues"]["time"]) == ("08:00", "09:15")


def test_entries_come_newest_first(session, visit, nurse_client):
    factories.update_row(session, visit, time="09:15")

    entries = nurse_client.get(f"/visits/{visit.id}/history").json()

    assert [entry["op"] for entry in entries] == ["update", "create"]


def test_a_reorder_is_left_out(session, visit, nurse_client):
    factories.update_row(session, visit, order=7)

    entries = nurse_client.get(f"/visits/{visit.id}/history").json()

    assert [entry["op"] for entry in entries] == ["create"]


def test_an_unknown_visit_is_not_found(nurse_client):
    assert nurse_client.get(f"/visits/{uuid4()}/history").status_code == 404

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine

from tests import factories
from tests.changes import build_delete, push_change
from tests.factories import create_done_visit
from tests.fixtures.connector import SoftwareClient, get_resource
from tournelle.clock import get_current_time
from tournelle.connector import state
from tournelle.connector.access import set_key
from tournelle.connector.exports import queue
from tournelle.visits.models import VisitStatus


def push_note_deletion(client, note):
    return push_change(client, build_delete(note))["statusCode"]


def list_statuses(resources):
    return [resource["status"] for resource in resources]


def test_an_item_is_held_for_the_practice_delay(session, software, practice, note):
    factories.update_row(session, practice, export_delay_min=30)

    with time_machine.travel(get_current_time() + timedelta(minutes=29)):
        assert software.list_exports() == []
    with time_machine.travel(get_current_time() + timedelta(minutes=31)):
        assert len(software.list_exports()) == 1


def test_a_planned_visit_is_not_exported(session, software, patient, nurse):
    factories.create_visit(session, patient, nurse)

    assert software.list_exports() == []


def test_an_unconfirmed_item_is_delivered_again_with_the_same_ids(session, software, note):
    assert software.fetch_bundles() == software.fetch_bundles() != []
    assert factories.reload_row(session, note).export_state == "pending"


def test_confirmation_reaches_devices_as_exported(software, nurse_client, note):
    software.consume_exports()

    [record] = nurse_client.get("/sync", params={"since": 0}).json()["notes"]
    assert record["exportState"] == "exported"
    assert software.list_exports() == []


def test_confirming_twice_writes_once(session, software, note):
    [bundle] = software.fetch_bundles()
    software.confirm_bundle(bundle)
    rev = factories.reload_row(session, note).rev

    software.confirm_bundle(bundle)

    assert factories.reload_row(session, note).rev == rev


def test_an_item_that_was_never_fetched_cannot_be_confirmed(session, software, note):
    software.confirm_bundle({"id": software.list_exports()[0]["exportId"]})

    assert factories.reload_row(session, note).export_state == "pending"


def test_a_note_deleted_before_delivery_never_leaves(software, nurse_client, note):
    [export] = software.list_exports()
    push_note_deletion(nurse_client, note)

    assert software.send_request("GET", f"exports/{export['exportId']}").status_code == 404
    assert software.list_exports() == []


def test_a_delete_after_the_confirmation_is_refused(software, nurse_client, note):
    software.consume_exports()

    assert push_note_deletion(nurse_client, note) == 409


def test_a_delete_between_delivery_and_confirmation_is_retracted(software, nurse_client, note):
    [bundle] = software.fetch_bundles()

    assert push_note_deletion(nurse_client, note) == 200
    software.confirm_bundle(bundle)

    assert list_statuses(software.consume_exports()) == ["entered-in-error"]


def test_a_delete_that_races_the_confirmation_is_refused_or_retracted(
    session, software, nurse_client, patient, nurse
):
    outcomes = set()
    for _ in range(10):
        note = factories.create_note(session, patient, nurse)
        [bundle] = software.fetch_bundles()
        with ThreadPoolExecutor() as executor:
            deletion = executor.submit(push_note_deletion, nurse_client, note)
            executor.submit(software.confirm_bundle, bundle).result()
        outcomes.add((deletion.result(), *list_statuses(software.consume_exports())))

    assert outcomes <= {(409,), (200, "entered-in-error")}


def test_a_reopened_visit_is_retracted_and_no_longer_exported(session, software, patient, nurse):
    visit = create_done_visit(session, patient, nurse)
    software.consume_exports()

    factories.update_row(session, visit, status=VisitStatus.IN_PROGRESS)

    assert list_statuses(software.consume_exports()) == ["entered-in-error"]
    assert factories.reload_row(session, visit).export_state == "pending"


def test_a_change_after_delivery_is_an_amendment_of_the_same_resource(session, software, note):
    [first_bundle] = software.fetch_bundles()

    factories.update_row(session, note, text="Plaie rouge.")

    [bundle] = software.fetch_bundles()
    assert bundle["id"] != first_bundle["id"]
    assert get_resource(bundle)["id"] == get_resource(first_bundle)["id"]
    assert get_resource(bundle)["docStatus"] == "amended"


def test_reordering_an_exported_visit_exports_nothing(session, software, patient, nurse):
    visit = create_done_visit(session, patient, nurse)
    software.consume_exports()

    factories.update_row(session, visit, order=5)

    assert software.list_exports() == []


def test_another_practice_key_reaches_no_export(client, session, software, note):
    set_key(session, practice_id=factories.create_practice(session).id, key="other-key")
    other_software = SoftwareClient(client, "other-key")
    [bundle] = software.fetch_bundles()

    other_software.confirm_bundle(bundle)

    assert other_software.send_request("GET", f"exports/{bundle['id']}").status_code == 404
    assert factories.reload_row(session, note).export_state == "pending"


def test_items_beyond_the_list_limit_come_in_the_next_list(
    session, software, patient, nurse, monkeypatch
):
    monkeypatch.setattr(queue, "MAX_LISTED_ITEM_COUNT", 2)
    for _ in range(3):
        factories.create_note(session, patient, nurse)

    assert [len(software.consume_exports()) for _ in range(2)] == [2, 1]


def test_failures_beyond_the_list_limit_are_only_counted(
    session, software, practice, patient, nurse, monkeypatch
):
    monkeypatch.setattr(state, "MAX_LISTED_FAILURE_COUNT", 2)
    for _ in range(3):
        factories.create_note(session, patient, nurse)
    for bundle in software.fetch_bundles():
        software.send_request("POST", f"exports/{bundle['id']}/failure")

    connector_state = state.load_state(session, practice_id=practice.id)

    assert (len(connector_state.failed_exports), connector_state.failed_count) == (2, 3)

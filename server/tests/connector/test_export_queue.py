from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import time_machine

from tests import factories
from tests.fixtures.connector import Software, create_done_visit, get_resource
from tournelle.clock import format_instant, get_current_time
from tournelle.connector.access import set_key
from tournelle.visits.models import VisitStatus


def push_note_deletion(client, note):
    change = {
        "id": str(uuid4()),
        "entity": "note",
        "entityId": str(note.id),
        "op": "delete",
        "rev": str(note.rev),
        "updatedAt": format_instant(get_current_time()),
        "changedFields": {},
    }
    body = {"deviceId": str(client.device_id), "changes": [change]}
    return client.post("/sync/changes", json=body).status_code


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
    software.take_resources()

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
    software.take_resources()

    assert push_note_deletion(nurse_client, note) == 409


def test_a_delete_between_delivery_and_confirmation_is_retracted(software, nurse_client, note):
    [bundle] = software.fetch_bundles()

    assert push_note_deletion(nurse_client, note) == 200
    software.confirm_bundle(bundle)

    assert list_statuses(software.take_resources()) == ["entered-in-error"]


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
        outcomes.add((deletion.result(), *list_statuses(software.take_resources())))

    assert outcomes <= {(409,), (200, "entered-in-error")}


def test_a_reopened_visit_is_retracted_and_no_longer_exported(session, software, patient, nurse):
    visit = create_done_visit(session, patient, nurse)
    software.take_resources()

    factories.update_row(session, visit, status=VisitStatus.IN_PROGRESS)

    assert list_statuses(software.take_resources()) == ["entered-in-error"]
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
    software.take_resources()

    factories.update_row(session, visit, order=5)

    assert software.list_exports() == []


def test_another_practice_key_reaches_no_export(client, session, software, note):
    set_key(session, practice_id=factories.create_practice(session).id, key="other-key")
    other_software = Software(client, "other-key")
    [bundle] = software.fetch_bundles()

    other_software.confirm_bundle(bundle)

    assert other_software.send_request("GET", f"exports/{bundle['id']}").status_code == 404
    assert factories.reload_row(session, note).export_state == "pending"

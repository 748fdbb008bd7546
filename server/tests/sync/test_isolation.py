"""A member of another practice neither reads nor writes this practice's rows."""

import pytest

from tests import factories
from tests.changes import (
    build_change,
    build_completion,
    build_delete,
    build_note_create,
    build_update,
    build_visit_create,
    pull_page,
    push_change,
)
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer


@pytest.fixture
def other_practice(session):
    return factories.create_practice(session)


@pytest.fixture
def outsider(session, other_practice):
    return factories.create_practitioner(session, other_practice, can_plan=True)


@pytest.fixture
def outsider_client(sign_in_as, outsider):
    return sign_in_as(outsider)


@pytest.fixture
def other_patient(session, other_practice):
    return factories.create_patient(session, other_practice)


def test_pull_holds_no_foreign_row(session, patient, visit, nurse, outsider_client):
    factories.create_note(session, patient, nurse)

    body = outsider_client.get("/sync?since=0").text

    assert [row for row in (patient, visit, nurse) if str(row.id) in body] == []


def test_visit_list_holds_no_foreign_row(visit, outsider_client):
    response = outsider_client.get("/visits", params={"patientId": visit.patient_id})

    assert response.json()["visits"] == []


def test_progress_holds_no_foreign_practitioner(nurse_client, outsider_client):
    pull_page(nurse_client)

    assert outsider_client.get("/sync/progress").json() == []


def test_foreign_checkpoint_is_unknown(nurse_client, outsider_client):
    parameters = {"since": 0, "checkpoint": pull_page(nurse_client)["checkpoint"]}

    assert outsider_client.get("/sync", params=parameters).status_code == 410


@pytest.mark.parametrize("build", [build_completion, build_delete])
def test_foreign_row_cannot_be_changed(session, visit, outsider_client, build):
    rev = visit.rev

    result = push_change(outsider_client, build(visit))

    assert (result["statusCode"], result["record"]) == (424, None)
    assert factories.reload_row(session, visit).rev == rev


def test_create_with_a_foreign_id_leaves_the_foreign_row(session, patient, outsider_client):
    fields = {"lastName": "Autre", "firstName": "Nom", "birthDate": "1950-01-01"}

    result = push_change(outsider_client, build_change("patient", patient.id, "create", fields))

    assert result["record"]["lastName"] == "Autre"
    assert factories.reload_row(session, patient).last_name == "Garnier"


def test_practice_id_does_not_come_from_the_device(
    practice, other_patient, outsider, outsider_client
):
    change = build_visit_create(other_patient, outsider, practiceId=practice.id)

    record = push_change(outsider_client, change)["record"]

    assert record["practiceId"] == str(outsider.practice_id)


@pytest.mark.parametrize("reference", ["patient", "practitioner", "care plan item", "visit"])
def test_foreign_row_cannot_be_referred_to(
    session, patient, nurse, visit, other_patient, outsider, outsider_client, reference
):
    item = factories.create_care_plan_item(session, patient)
    change = {
        "patient": build_visit_create(patient, outsider),
        "practitioner": build_visit_create(other_patient, nurse),
        "care plan item": build_visit_create(other_patient, outsider, carePlanItemIds=[item.id]),
        "visit": build_note_create(other_patient, visitId=visit.id),
    }[reference]

    assert push_change(outsider_client, change)["statusCode"] == 424


def test_foreign_change_id_does_not_suppress_a_change(
    patient, other_patient, nurse_client, outsider_client
):
    change = build_update(patient, alerts="Iode")
    push_change(outsider_client, build_update(other_patient, alerts="X") | {"id": change["id"]})

    assert push_change(nurse_client, change)["record"]["alerts"] == "Iode"


def test_writer_refuses_a_foreign_row(session, patient, other_practice):
    with (
        open_writer(session, practice_id=other_practice.id) as writer,
        pytest.raises(ValueError, match="is not in practice"),
    ):
        writer.update_row(patient, {"alerts": "X"}, author=Author())


@pytest.mark.parametrize(
    "route",
    ["GET /sync?since=0", "POST /sync/changes", "GET /sync/progress", "GET /visits", "GET /events"],
)
def test_route_needs_a_membership(client, account_client, route):
    status_codes = [
        caller.request(*route.split()).status_code for caller in (client, account_client)
    ]

    assert status_codes == [401, 403]

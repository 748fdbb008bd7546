import pytest

from tests import factories
from tests.fixtures.addresses import get_position
from tournelle.patients.models import LocationSource

pytestmark = pytest.mark.usefixtures("loaded_addresses")


def geocode_patient(client, patient, address=None):
    body = {"address": address or patient.address, "patientId": str(patient.id)}
    return client.post("/geocode", json=body)


def get_location(session, patient):
    row = factories.reload_row(session, patient)
    return row.location_source, row.lat, row.lng


def test_answers_the_position_near_the_practice(nurse_client):
    response = nurse_client.post("/geocode", json={"address": "4 rue Pasteur"})

    lat, lng = get_position("pasteur paris")
    assert response.json() == {"lat": lat, "lng": lng}


def test_answers_404_for_an_unknown_address(nurse_client):
    response = nurse_client.post("/geocode", json={"address": "4 rue Pasteur, Nantes"})

    assert (response.status_code, response.json()["errorCode"]) == (404, "address_not_located")


def test_requires_a_token(client):
    assert client.post("/geocode", json={"address": "4 rue Pasteur"}).status_code == 401


def test_refuses_an_address_over_500_characters(nurse_client):
    assert nurse_client.post("/geocode", json={"address": "a" * 501}).status_code == 422


def test_stores_the_position_on_the_patient(session, practice, nurse_client):
    patient = factories.create_patient(session, practice)

    geocode_patient(nurse_client, patient)

    assert get_location(session, patient) == (LocationSource.GEOCODED, *get_position("oberkampf"))


def test_removes_the_previous_position_when_the_new_address_is_unknown(
    session, practice, nurse_client
):
    patient = factories.create_patient(session, practice)
    geocode_patient(nurse_client, patient)
    patient = factories.update_row(session, patient, address="4 rue Pasteur, Nantes")

    geocode_patient(nurse_client, patient)

    assert get_location(session, patient) == (LocationSource.NOT_LOCATED, None, None)


def test_keeps_a_manual_pin(session, practice, nurse_client):
    patient = factories.create_patient(
        session, practice, location_source=LocationSource.MANUAL, lat=48.5, lng=2.5
    )

    geocode_patient(nurse_client, patient)

    assert get_location(session, patient) == (LocationSource.MANUAL, 48.5, 2.5)


def test_ignores_an_address_that_the_patient_no_longer_has(session, practice, nurse_client):
    patient = factories.create_patient(session, practice)

    geocode_patient(nurse_client, patient, "4 rue Pasteur, Bondy")

    assert get_location(session, patient) == (None, None, None)


def test_ignores_the_patient_of_another_practice(session, nurse_client):
    patient = factories.create_patient(session, factories.create_practice(session))

    geocode_patient(nurse_client, patient)

    assert get_location(session, patient) == (None, None, None)


def test_a_second_device_writes_no_new_revision(
    session, practice, nurse_client, coordinator_client
):
    patient = factories.create_patient(session, practice)
    geocode_patient(nurse_client, patient)
    rev = factories.reload_row(session, patient).rev

    geocode_patient(coordinator_client, patient)

    assert factories.reload_row(session, patient).rev == rev

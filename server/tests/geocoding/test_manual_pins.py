"""A nurse sets a pin offline while a colleague's device has the same patient geocoded."""

import pytest

from tests import factories
from tests.changes import build_update, get_outcome, push_change


@pytest.fixture(params=["pin first", "geocoding first"])
def race_result(request, loaded_addresses, patient, nurse_client, colleague_client):
    pin = build_update(
        patient, lat=48.5, lng=2.5, locationSource="manual", locatedAddress=patient.address
    )
    body = {"address": patient.address, "patientId": str(patient.id)}
    if request.param == "geocoding first":
        colleague_client.post("/geocode", json=body).raise_for_status()
    result = push_change(nurse_client, pin)
    if request.param == "pin first":
        colleague_client.post("/geocode", json=body).raise_for_status()
    return result


def test_the_manual_pin_wins(session, patient, race_result):
    row = factories.reload_row(session, patient)

    assert get_outcome(race_result) == (200, None)
    assert (row.location_source, row.lat, row.lng) == ("manual", 48.5, 2.5)


@pytest.mark.usefixtures("race_result")
def test_no_one_sees_a_conflict(nurse_client, colleague_client):
    for client in (nurse_client, colleague_client):
        assert client.get("/sync", params={"since": 0}).json()["conflicts"] == []

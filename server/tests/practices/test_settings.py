"""The practice's settings and the member's own profile."""

import pytest

from tests import factories


def test_profile_change_reaches_colleagues(session, nurse, nurse_client):
    nurse_client.patch("/practices/profile", json={"phone": "+262692123456"})

    assert factories.reload_row(session, nurse).phone == "+262692123456"


def test_member_chooses_her_profession(session, nurse, nurse_client):
    nurse_client.patch("/practices/profile", json={"profession": "nursingAssistant"})

    assert factories.reload_row(session, nurse).profession == "nursingAssistant"


def test_unknown_profession_is_refused(nurse_client):
    response = nurse_client.patch("/practices/profile", json={"profession": "pilot"})

    assert response.status_code == 422


def test_profile_change_grants_no_right(nurse_client):
    response = nurse_client.patch("/practices/profile", json={"canPlan": True})

    assert response.json()["practitioner"]["canPlan"] is False


def test_coordinator_moves_the_practice_overseas(session, coordinator_client, practice):
    fields = {"timeZone": "Indian/Reunion", "phoneRegion": "RE"}

    coordinator_client.patch("/practices/current", json=fields)

    assert factories.reload_row(session, practice).time_zone == "Indian/Reunion"


@pytest.mark.parametrize(("delay_min", "expected_min"), [(0, 0), (120, 120), (-1, 30), (1441, 30)])
def test_export_delay_is_at_most_a_day(
    session, coordinator_client, practice, delay_min, expected_min
):
    coordinator_client.patch("/practices/current", json={"exportDelayMin": delay_min})

    assert factories.reload_row(session, practice).export_delay_min == expected_min

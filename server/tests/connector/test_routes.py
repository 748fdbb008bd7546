import pytest
from typer.testing import CliRunner

from tests.connector.samples import PATIENTS_CSV, list_rows
from tests.fixtures.connector import SoftwareClient
from tournelle.cli import app as cli
from tournelle.connector.models import Connector
from tournelle.patients.models import Patient


def create_key(coordinator_client):
    return coordinator_client.post("/connector/key").json()["key"]


def get_status_code(client, key):
    return SoftwareClient(client, key).send_request("GET", "exports").status_code


def test_a_new_key_replaces_the_previous_one(client, coordinator_client):
    keys = [create_key(coordinator_client), create_key(coordinator_client)]

    assert [get_status_code(client, key) for key in keys] == [401, 200]


def test_a_revoked_key_is_refused(client, coordinator_client):
    key = create_key(coordinator_client)

    coordinator_client.delete("/connector/key")

    assert get_status_code(client, key) == 401


def test_a_restore_revokes_the_key(client, coordinator_client, monkeypatch):
    monkeypatch.setattr("tournelle.accounts.invalidation.enqueue_task", lambda *_: None)
    key = create_key(coordinator_client)

    CliRunner().invoke(cli, ["invalidate-tokens"])

    assert get_status_code(client, key) == 401


def test_the_key_is_not_stored(session, coordinator_client):
    key = create_key(coordinator_client)

    assert key not in list_rows(session, Connector)[0].model_dump_json()


def test_the_state_of_a_new_practice_has_no_mode(coordinator_client):
    assert coordinator_client.get("/connector").json()["mode"] is None


def test_the_state_counts_waiting_items_until_they_are_confirmed(
    coordinator_client, software, note
):
    waiting_state = coordinator_client.get("/connector").json()
    software.consume_exports()
    state = coordinator_client.get("/connector").json()

    assert (waiting_state["waitingCount"], waiting_state["lastExportAt"]) == (1, None)
    assert (state["mode"], state["waitingCount"]) == ("onPremise", 0)
    assert state["lastExportAt"] is not None


@pytest.mark.parametrize(("is_dry_run", "patient_count"), [(True, 0), (False, 1)])
def test_a_coordinator_previews_or_imports_a_file(
    session, coordinator_client, is_dry_run, patient_count
):
    response = coordinator_client.post(
        "/connector/imports", params={"dryRun": is_dry_run}, content=PATIENTS_CSV
    )

    assert response.json()["patients"] == {"created": 1, "updated": 0, "unchanged": 0}
    assert len(list_rows(session, Patient)) == patient_count
    assert (coordinator_client.get("/connector").json()["lastImportAt"] is None) == is_dry_run


def test_a_refused_file_is_answered_with_its_problem(coordinator_client):
    response = coordinator_client.post("/connector/imports", content="Nom;Prénom")

    problem = response.json()["problem"]
    assert (response.status_code, problem["code"]) == (422, "missing_column")
    assert (problem["field"], problem["rowNumber"]) == ("patient", 1)


def test_the_operator_imports_a_file(session, practice, tmp_path):
    path = tmp_path / "patients.csv"
    path.write_text(PATIENTS_CSV, encoding="utf-8")

    result = CliRunner().invoke(cli, ["connector", "import", str(practice.id), str(path)])

    assert (result.exit_code, len(list_rows(session, Patient))) == (0, 1)


@pytest.mark.parametrize(("scheme", "mode"), [("https", "hosted"), ("http", None)])
def test_the_operator_sets_only_an_https_endpoint(coordinator_client, practice, scheme, mode):
    arguments = ["connector", "set-endpoint", str(practice.id), f"{scheme}://software.example"]

    CliRunner().invoke(cli, arguments, env={"ENDPOINT_TOKEN": "secret"})

    assert coordinator_client.get("/connector").json()["mode"] == mode

"""The agent runs against the real API, on a local port."""

import json
import os

import pytest

from tests import factories
from tests.connector.samples import PATIENTS_CSV, build_schedule, list_rows
from tests.fixtures.connector import get_resource
from tests.live_server import serve_app
from tournelle.clock import get_current_time
from tournelle.connector import agent
from tournelle.connector.access import set_key
from tournelle.connector.imports.service import MAX_IMPORT_BYTES
from tournelle.connector.state import load_state
from tournelle.patients.models import Patient
from tournelle.visits.models import Visit, VisitStatus


@pytest.fixture(scope="module")
def server_url(migrated_engine):
    with serve_app() as url:
        yield url


@pytest.fixture
def input_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("input")


@pytest.fixture
def output_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("output")


@pytest.fixture
def run_agent(server_url, software, input_directory, output_directory, monkeypatch):
    """Return a function that runs one cycle and returns its exit code."""
    monkeypatch.setenv(agent.KEY_VARIABLE, software.key)
    monkeypatch.setenv("no_proxy", "127.0.0.1")

    def run_once(url=server_url):
        directories = [f"--input-directory={input_directory}"]
        directories.append(f"--output-directory={output_directory}")
        with pytest.raises(SystemExit) as exit_info:
            agent.main([f"--server-url={url}", *directories, "--once"])
        return exit_info.value.code

    return run_once


def write_old_file(path, text):
    path.write_text(text, encoding="cp1252")
    os.utime(path, (0, 0))


def consume_exports(output_directory):
    paths = sorted(output_directory.glob("*.json"))
    resources = [get_resource(json.loads(path.read_bytes())) for path in paths]
    for path in paths:
        path.unlink()
    return resources


def test_an_imported_visit_returns_to_the_software_once_done(
    session, run_agent, input_directory, output_directory, nurse
):
    write_old_file(input_directory / "patients.csv", PATIENTS_CSV)
    write_old_file(input_directory / "planning.csv", build_schedule("V1;P1;12/01/2037;8h"))
    run_agent()
    [visit] = list_rows(session, Visit)
    factories.update_row(session, visit, status=VisitStatus.DONE, completed_at=get_current_time())

    run_agent()
    [encounter] = consume_exports(output_directory)
    run_agent()

    assert encounter["subject"]["identifier"] == {"value": "P1"}
    assert factories.reload_row(session, visit).export_state == "exported"
    assert [path.name for path in input_directory.iterdir()] == ["imported"]


def test_a_refused_file_is_moved_aside_with_the_cause(run_agent, input_directory):
    write_old_file(input_directory / "patients.csv", "Nom;Prénom\nRoux;Marcel")

    run_agent()

    [report_path] = input_directory.glob("rejected/*.report.json")
    assert json.loads(report_path.read_bytes())["problem"]["code"] == "missing_column"


def test_an_oversized_file_is_rejected_without_a_request(
    run_agent, closed_address, input_directory
):
    write_old_file(input_directory / "patients.csv", " " * (MAX_IMPORT_BYTES + 1))

    run_agent(f"http://{closed_address}")

    [report_path] = input_directory.glob("rejected/*.report.json")
    assert json.loads(report_path.read_bytes())["errorCode"] == "payload_too_large"


def test_a_file_that_is_being_written_waits(session, run_agent, input_directory):
    (input_directory / "patients.csv").write_text(PATIENTS_CSV, encoding="utf-8")

    run_agent()

    assert list_rows(session, Patient) == []


def test_nothing_is_confirmed_while_the_software_leaves_the_file(
    session, run_agent, output_directory, note
):
    run_agent()
    run_agent()

    assert len(list(output_directory.glob("*.json"))) == 1
    assert factories.reload_row(session, note).export_state == "pending"


def test_a_crash_before_the_file_appears_confirms_nothing(
    session, run_agent, output_directory, note
):
    run_agent()
    [path] = output_directory.glob("*.json")
    path.rename(output_directory / ".tournelle" / f"{path.stem}.staged")

    run_agent()

    assert path.exists()
    assert factories.reload_row(session, note).export_state == "pending"


def test_a_confirmation_survives_a_server_outage(
    session, run_agent, closed_address, output_directory, note
):
    run_agent()
    consume_exports(output_directory)

    assert run_agent(f"http://{closed_address}") == 1
    assert run_agent() == 0
    assert factories.reload_row(session, note).export_state == "exported"


def test_a_delete_while_the_file_waits_is_followed_by_its_retraction(
    session, run_agent, output_directory, note
):
    run_agent()
    factories.update_row(session, note, deleted_at=get_current_time())

    run_agent()

    statuses = [resource["status"] for resource in consume_exports(output_directory)]
    assert statuses == ["current", "entered-in-error"]


def test_an_export_that_the_software_rejects_is_shown_as_failed(
    session, run_agent, output_directory, practice, note
):
    run_agent()
    [path] = output_directory.glob("*.json")
    (output_directory / "rejected").mkdir()
    path.rename(output_directory / "rejected" / path.name)

    run_agent()

    assert load_state(session, practice_id=practice.id).failed_count == 1


def test_a_revoked_key_stops_the_agent(session, run_agent, practice):
    set_key(session, practice_id=practice.id, key=None)

    assert run_agent() == "The key in TOURNELLE_PRACTICE_KEY is unknown or revoked"

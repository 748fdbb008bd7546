"""The limits of docs/limits.md on imported files."""

import io
import json
import zipfile

import httpx
import pytest

from tests.connector.samples import (
    build_appointment,
    build_care_plan,
    build_patient,
    build_schedule,
    read_content,
)
from tournelle.config import get_settings
from tournelle.connector.imports.service import MAX_IMPORT_BYTES
from tournelle.connector.problems import FileError
from tournelle.connector.readers.rows import MAX_RECORD_COUNT
from tournelle.connector.readers.workbook_size import MAX_UNCOMPRESSED_BYTES


def get_refusal_code(client, content):
    return client.post("/connector/imports", content=content).json()["problem"]["code"]


def test_too_many_fhir_resources_are_refused(coordinator_client):
    content = json.dumps([{"resourceType": "Patient"}] * (MAX_RECORD_COUNT + 1))

    assert get_refusal_code(coordinator_client, content) == "too_many_records"


def test_workbook_that_expands_past_the_limit_is_refused(coordinator_client):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/workbook.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))

    assert get_refusal_code(coordinator_client, output.getvalue()) == "too_many_records"


def test_import_holds_no_database_connection_while_its_file_arrives(app, coordinator_client):
    free_connection_counts = []

    async def stream_file():
        free_connection_counts.append(app.state.session_semaphore.value)
        yield b"[]"

    async def send_import():
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(
            transport=transport, headers=coordinator_client.headers
        ) as api:
            return await api.post("http://testserver/connector/imports", content=stream_file())

    assert coordinator_client.portal.call(send_import).status_code == 200
    assert free_connection_counts == [get_settings().database_pool_size]


@pytest.mark.parametrize(("extra_byte_count", "status_code"), [(0, 200), (1, 413)])
def test_the_size_limit_is_exact(coordinator_client, extra_byte_count, status_code):
    content = b"[]".ljust(MAX_IMPORT_BYTES + extra_byte_count)

    assert coordinator_client.post("/connector/imports", content=content).status_code == status_code


def test_each_activity_of_a_care_plan_counts_as_a_record(coordinator_client):
    content = json.dumps(build_care_plan(activity=[{}] * (MAX_RECORD_COUNT + 1)))

    assert get_refusal_code(coordinator_client, content) == "too_many_records"


def test_more_empty_lines_than_a_worksheet_has_are_refused():
    with pytest.raises(FileError, match="too_many_records"):
        read_content("Dossier;Nom" + "\n" * 1_048_577)


def test_a_csv_cell_over_the_limit_refuses_the_file():
    with pytest.raises(FileError, match="unreadable_file"):
        read_content("Dossier;Nom\nP1;" + "a" * 131_073)


def test_a_header_on_row_30_is_found():
    assert len(read_content("\n" * 29 + "Dossier;Nom\nP1;Roux").patients) == 1


def test_a_header_on_row_31_is_not_found():
    with pytest.raises(FileError, match="header_not_found"):
        read_content("\n" * 30 + "Dossier;Nom\nP1;Roux")


@pytest.mark.parametrize(("column_number", "expected"), [(256, "Marcel"), (257, None)])
def test_256_columns_are_read(column_number, expected):
    gap = ";" * (column_number - 2)
    [patient] = read_content(f"Dossier;Nom{gap}Prénom\nP1;Roux{gap}Marcel").patients

    assert patient.first_name == expected


def build_practitioner(name="Faure", email=""):
    telecom = [{"system": "email", "value": email}]
    return {"resourceType": "Practitioner", "id": "3", "name": [{"text": name}], "telecom": telecom}


@pytest.mark.usefixtures("nurse")
@pytest.mark.parametrize(
    ("build_resource", "max_length"),
    [
        pytest.param(
            lambda text: build_patient(id="8", identifier=[{"value": text}]),
            200,
            id="patient reference",
        ),
        pytest.param(lambda text: build_appointment(id=text), 200, id="visit reference"),
        pytest.param(lambda text: build_appointment(comment=text), 2000, id="visit comment"),
        pytest.param(lambda text: build_practitioner(name=text), 200, id="practitioner name"),
        pytest.param(lambda text: build_practitioner(email=text), 254, id="practitioner email"),
    ],
)
def test_text_limit_is_exact(run_import, build_resource, max_length):
    run_import(build_patient())

    reports = [run_import(build_resource("a" * length)) for length in (max_length + 1, max_length)]

    assert [report.rejection_count for report in reports] == [1, 0]


def test_a_report_lists_200_rejections_and_counts_them_all(run_import):
    report = run_import(build_schedule(*(f"V{index};P9;12/01/2037;8h" for index in range(201))))

    assert (len(report.rejections), report.rejection_count) == (200, 201)
